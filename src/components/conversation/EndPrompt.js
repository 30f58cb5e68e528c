import { useServices } from '../../hooks/useServices';
import { usePaneTranslation } from '../../i18n/TextLanguageContext';
import { Sheet } from '../common/Sheet';

/**
 * Asks before Android's back button ends the conversation.
 * @param {{onDismiss: () => void}} props
 */
export function EndPrompt({ onDismiss }) {
  const t = usePaneTranslation();
  const { endConversation } = useServices().conversation;
  return (
    <Sheet
      isDestructive
      icon="log-out"
      title={t('endPrompt.title')}
      confirmLabel={t('controls.end')}
      dismissLabel={t('endPrompt.keepTalking')}
      onConfirm={endConversation}
      onDismiss={onDismiss}
    />
  );
}
