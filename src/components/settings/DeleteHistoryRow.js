import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavedConversationCount } from '../../hooks/useHistory';
import { useServices } from '../../hooks/useServices';
import { Sheet } from '../common/Sheet';
import { SettingsRow } from './SettingsRow';

export function DeleteHistoryRow() {
  const { t } = useTranslation('history');
  const { history } = useServices();
  const conversationCount = useSavedConversationCount();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteHistory() {
    setIsConfirming(false);
    history.deleteAllConversations();
  }

  return (
    <>
      <SettingsRow
        icon="trash-2"
        color="danger"
        label={t('settings.deleteAll')}
        value={conversationCount === 0 ? t('settings.nothingSaved') : undefined}
        trailingIcon={null}
        isDisabled={!conversationCount}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Sheet
          isDestructive
          icon="trash-2"
          title={t('deleteAllPrompt.title')}
          message={t('deleteAllPrompt.body', { count: conversationCount })}
          confirmLabel={t('deleteAllPrompt.confirm')}
          dismissLabel={t('app:common.cancel')}
          onConfirm={deleteHistory}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
