import { useTranslation } from 'react-i18next';

import { Sheet } from '../common/Sheet';

/**
 * @param {object} props
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onDismiss
 */
export function DeleteConversationSheet({ onConfirm, onDismiss }) {
  const { t } = useTranslation('history');
  return (
    <Sheet
      isDestructive
      icon="trash-2"
      title={t('deletePrompt.title')}
      message={t('deletePrompt.body')}
      confirmLabel={t('deletePrompt.confirm')}
      dismissLabel={t('app:common.cancel')}
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />
  );
}
