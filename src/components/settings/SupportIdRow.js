import { useTranslation } from 'react-i18next';

import { useAccountStore } from '../../hooks/useStores';
import { useTextActions } from '../../hooks/useTextActions';
import { SettingsRow } from './SettingsRow';

export function SupportIdRow() {
  const { t } = useTranslation('history');
  const { copyText } = useTextActions();
  const supportId = useAccountStore((account) => account.supportId);
  const rowProps = { icon: 'life-buoy', label: t('settings.supportId') };

  if (!supportId) {
    return <SettingsRow {...rowProps} isDisabled value={t('settings.supportIdPending')} />;
  }
  return (
    <SettingsRow
      {...rowProps}
      value={supportId}
      trailingIcon="copy"
      aria-label={t('settings.copySupportId', { supportId })}
      onPress={() => copyText(supportId)}
    />
  );
}
