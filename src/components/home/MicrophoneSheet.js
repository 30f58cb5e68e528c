import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { Sheet } from '../common/Sheet';

/**
 * Offers the system settings after the microphone was refused.
 * @param {{onDismiss: () => void}} props
 */
export function MicrophoneSheet({ onDismiss }) {
  const { t } = useTranslation();
  const { system } = useServices().adapters;

  function openSettings() {
    onDismiss();
    system.openSettings();
  }

  return (
    <Sheet
      icon="mic-off"
      title={t('microphone.title')}
      message={t('microphone.body')}
      confirmLabel={t('microphone.openSettings')}
      dismissLabel={t('common.notNow')}
      onConfirm={openSettings}
      onDismiss={onDismiss}
    />
  );
}
