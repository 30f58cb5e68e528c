import { useTranslation } from 'react-i18next';

import { useSettingsStore } from '../../hooks/useStores';
import { Button } from '../common/Button';
import { EmptyPlaceholder } from '../common/EmptyPlaceholder';

/**
 * @param {object} props
 * @param {boolean} props.isSearching
 */
export function EmptyHistory({ isSearching }) {
  const { t } = useTranslation('history');
  const saveEnabled = useSettingsStore((settings) => settings.saveEnabled);
  const updateSettings = useSettingsStore((settings) => settings.updateSettings);

  if (isSearching) {
    return (
      <EmptyPlaceholder icon="search" title={t('noMatch.title')} message={t('noMatch.body')} />
    );
  }
  return (
    <EmptyPlaceholder
      icon="message-circle"
      title={t('empty.title')}
      message={saveEnabled ? t('empty.savingOn') : t('empty.savingOff')}
    >
      {!saveEnabled && (
        <Button
          label={t('empty.turnOnSaving')}
          variant="secondary"
          size="small"
          onPress={() => updateSettings({ saveEnabled: true })}
        />
      )}
    </EmptyPlaceholder>
  );
}
