import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSettingsStore } from '../../hooks/useStores';
import { Banner } from '../common/Banner';
import { Sheet } from '../common/Sheet';
import { SettingsRow } from './SettingsRow';

/**
 * Withdraws consent or, without consent, leads to the screen that asks for it.
 * @param {object} props
 * @param {() => void} props.onGiveConsent
 */
export function ConsentRow({ onGiveConsent }) {
  const { t } = useTranslation('history');
  const hasConsent = useSettingsStore((settings) => settings.consentAt !== null);
  const updateSettings = useSettingsStore((settings) => settings.updateSettings);
  const [isConfirming, setIsConfirming] = useState(false);

  if (!hasConsent) {
    return (
      <>
        <SettingsRow
          icon="check-circle"
          label={t('settings.giveConsent')}
          onPress={onGiveConsent}
        />
        <Banner icon="mic-off" message={t('settings.noConsent')} style={styles.banner} />
      </>
    );
  }

  function withdrawConsent() {
    setIsConfirming(false);
    updateSettings({ consentAt: null });
  }

  return (
    <>
      <SettingsRow
        icon="slash"
        color="danger"
        label={t('settings.withdrawConsent')}
        trailingIcon={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Sheet
          isDestructive
          icon="mic-off"
          title={t('withdrawPrompt.title')}
          message={t('withdrawPrompt.body')}
          confirmLabel={t('withdrawPrompt.confirm')}
          dismissLabel={t('app:common.cancel')}
          onConfirm={withdrawConsent}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 8, marginBottom: 8 },
});
