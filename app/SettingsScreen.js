import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../src/components/common/AppText';
import { Screen } from '../src/components/common/Screen';
import { ScreenHeader } from '../src/components/common/ScreenHeader';
import { SwitchRow } from '../src/components/common/SwitchRow';
import { AutoDeleteRow } from '../src/components/settings/AutoDeleteRow';
import { ConsentRow } from '../src/components/settings/ConsentRow';
import { DeleteHistoryRow } from '../src/components/settings/DeleteHistoryRow';
import { SettingsRow } from '../src/components/settings/SettingsRow';
import { SettingsSection } from '../src/components/settings/SettingsSection';
import { SupportIdRow } from '../src/components/settings/SupportIdRow';
import { useServices } from '../src/hooks/useServices';
import { useSettingsStore } from '../src/hooks/useStores';
import { SCREEN_MARGIN } from '../src/theme/layout';
import { LANGUAGES } from '../src/utils/languages';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('history');
  const { appVersion } = useServices().adapters;
  const saveEnabled = useSettingsStore((settings) => settings.saveEnabled);
  const updateSettings = useSettingsStore((settings) => settings.updateSettings);
  const openConsent = () => navigation.navigate('ConsentReview');

  return (
    <Screen>
      <ScreenHeader isModal title={t('settings.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <SettingsSection title={t('settings.historySection')}>
          <SwitchRow
            icon="archive"
            label={t('settings.save')}
            description={t('settings.saveDescription')}
            isOn={saveEnabled}
            onChange={(isOn) => updateSettings({ saveEnabled: isOn })}
          />
          <AutoDeleteRow />
          <DeleteHistoryRow />
        </SettingsSection>

        <SettingsSection title={t('settings.timeSection')}>
          <SettingsRow
            icon="credit-card"
            label={t('settings.purchaseHistory')}
            onPress={() => navigation.navigate('PurchaseHistory')}
          />
          <SettingsRow
            icon="key"
            label={t('settings.recoveryCode')}
            onPress={() => navigation.navigate('RecoveryCode')}
          />
          <SettingsRow
            icon="rotate-ccw"
            label={t('settings.restore')}
            onPress={() => navigation.navigate('Restore')}
          />
        </SettingsSection>

        <SettingsSection title={t('settings.translationSection')}>
          <SettingsRow
            icon="globe"
            label={t('settings.languages')}
            value={String(LANGUAGES.length)}
            onPress={() => navigation.navigate('Languages')}
          />
          <SettingsRow icon="shield" label={t('settings.speechUse')} onPress={openConsent} />
          <ConsentRow onGiveConsent={openConsent} />
        </SettingsSection>

        <SettingsSection title={t('settings.supportSection')}>
          <SupportIdRow />
        </SettingsSection>

        <AppText variant="caption" color="textMuted" isCentered>
          {t('settings.version', { version: appVersion })}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
});
