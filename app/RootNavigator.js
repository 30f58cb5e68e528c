import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ModalLayout } from '../src/components/common/ModalLayout';
import { useSettingsStore } from '../src/hooks/useStores';
import { useColors } from '../src/theme/PaletteContext';
import { BuyTimeScreen } from './BuyTimeScreen';
import { ConsentScreen } from './ConsentScreen';
import { ConversationDetailScreen } from './ConversationDetailScreen';
import { ConversationScreen } from './ConversationScreen';
import { HistoryScreen } from './HistoryScreen';
import { HomeScreen } from './HomeScreen';
import { LanguagesScreen } from './LanguagesScreen';
import { PurchaseHistoryScreen } from './PurchaseHistoryScreen';
import { RecoveryCodeScreen } from './RecoveryCodeScreen';
import { RestoreScreen } from './RestoreScreen';
import { SettingsScreen } from './SettingsScreen';

const Stack = createNativeStackNavigator();

const MODAL_OPTIONS = { presentation: 'modal', animation: 'slide_from_bottom' };
// A hand that passes the phone across the table must not swipe the conversation away.
const CONVERSATION_OPTIONS = { gestureEnabled: false, animation: 'fade' };

export function RootNavigator() {
  const { background } = useColors();
  const hasSeenConsent = useSettingsStore((settings) => settings.hasSeenConsent);
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        initialRouteName={hasSeenConsent ? 'Home' : 'Consent'}
        screenOptions={{ headerShown: false, title: 'Twofold' }}
      >
        <Stack.Screen name="Consent" component={ConsentScreen} />
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen
          name="Conversation"
          component={ConversationScreen}
          options={CONVERSATION_OPTIONS}
        />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="ConversationDetail" component={ConversationDetailScreen} />
        <Stack.Group screenOptions={MODAL_OPTIONS} screenLayout={ModalLayout}>
          <Stack.Screen name="ConsentReview" component={ConsentScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Languages" component={LanguagesScreen} />
          <Stack.Screen name="BuyTime" component={BuyTimeScreen} />
          <Stack.Screen name="PurchaseHistory" component={PurchaseHistoryScreen} />
          <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
