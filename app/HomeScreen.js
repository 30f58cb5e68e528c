import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../src/components/common/Button';
import { Screen } from '../src/components/common/Screen';
import { SegmentedControl } from '../src/components/common/SegmentedControl';
import { BalanceCard } from '../src/components/home/BalanceCard';
import { HomeHeader } from '../src/components/home/HomeHeader';
import { LanguagePairCard } from '../src/components/home/LanguagePairCard';
import { MicrophoneSheet } from '../src/components/home/MicrophoneSheet';
import { StartHint } from '../src/components/home/StartHint';
import { useServices } from '../src/hooks/useServices';
import { useStartBlocker } from '../src/hooks/useStartBlocker';
import { useBalanceLevel, useSettingsStore } from '../src/hooks/useStores';
import { SCREEN_MARGIN } from '../src/theme/layout';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { conversation, accountQuery, networkStore } = useServices();
  const isBalanceUnknown = useBalanceLevel() === 'unknown';
  const outputMode = useSettingsStore((settings) => settings.outputMode);
  const blocker = useStartBlocker();
  const partnerPickerRef = useRef(null);
  const [isMicrophoneRefused, setIsMicrophoneRefused] = useState(false);

  const remediesByBlocker = {
    consent: () => navigation.navigate('ConsentReview'),
    sameLanguage: () => partnerPickerRef.current.open(),
    offline: networkStore.getState().refreshConnectivity,
    serverUnreachable: accountQuery.refreshAccount,
    balance: () => navigation.navigate('Restore'),
  };

  async function startConversation() {
    if (await conversation.startConversation()) navigation.navigate('Conversation');
    else setIsMicrophoneRefused(true);
  }

  return (
    <Screen>
      {/* The picker's list is a child of this view, which would take its first tap to close the keyboard. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <HomeHeader />
        <LanguagePairCard partnerPickerRef={partnerPickerRef} />
        <SegmentedControl
          label={t('home.outputMode')}
          options={[
            { value: 'voice_text', label: t('home.voiceAndText'), icon: 'volume-2' },
            { value: 'text', label: t('common.textOnly'), icon: 'type' },
          ]}
          value={outputMode}
          onChange={conversation.setOutputMode}
        />
        <BalanceCard />
      </ScrollView>
      <View style={styles.footer}>
        <Button
          label={t('home.start')}
          icon="mic"
          size="large"
          isDisabled={blocker !== null || isBalanceUnknown}
          onPress={startConversation}
        />
        <StartHint blocker={blocker} onRemedy={remediesByBlocker[blocker]} />
      </View>
      {isMicrophoneRefused && <MicrophoneSheet onDismiss={() => setIsMicrophoneRefused(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 16 },
});
