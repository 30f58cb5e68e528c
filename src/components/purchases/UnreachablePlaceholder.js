import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { EmptyPlaceholder } from '../common/EmptyPlaceholder';

/**
 * Replaces content that only the server has.
 * @param {{title: string, message: string, onRetry: () => void}} props
 */
export function UnreachablePlaceholder({ title, message, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyPlaceholder icon="cloud-off" tone="warning" title={title} message={message}>
      <Button label={t('common.tryAgain')} variant="secondary" size="small" onPress={onRetry} />
    </EmptyPlaceholder>
  );
}
