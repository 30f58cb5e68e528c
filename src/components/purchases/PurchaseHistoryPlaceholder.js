import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { EmptyPlaceholder } from '../common/EmptyPlaceholder';
import { SkeletonRows } from './SkeletonRows';
import { UnreachablePlaceholder } from './UnreachablePlaceholder';

/**
 * Shown in place of an empty list: loading, unreachable, or nothing bought yet.
 * @param {{history: ReturnType<typeof import('../../hooks/usePurchases').usePurchaseHistory>}} props
 */
export function PurchaseHistoryPlaceholder({ history }) {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();

  if (history.isLoading) return <SkeletonRows />;
  if (history.isStale) {
    return (
      <UnreachablePlaceholder
        title={t('history.errorTitle')}
        message={t('history.errorBody')}
        onRetry={history.refreshHistory}
      />
    );
  }
  return (
    <EmptyPlaceholder
      icon="credit-card"
      title={t('history.emptyTitle')}
      message={t('history.emptyBody')}
    >
      <Button
        label={t('app:common.buyTime')}
        icon="plus"
        size="small"
        onPress={() => navigation.navigate('BuyTime')}
      />
      <Button
        label={t('buy.restore')}
        variant="plain"
        size="small"
        onPress={() => navigation.navigate('Restore')}
      />
    </EmptyPlaceholder>
  );
}
