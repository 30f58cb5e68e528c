import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Logo } from '../common/Logo';

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <Logo size={34} />
      <AppText role="heading" variant="title" language="en" style={styles.name}>
        Twofold
      </AppText>
      <IconButton
        icon="message-square"
        label={t('home.history')}
        onPress={() => navigation.navigate('History')}
      />
      <IconButton
        icon="settings"
        label={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1, marginLeft: 2 },
});
