import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { AppText } from '../src/components/common/AppText';
import { Banner } from '../src/components/common/Banner';
import { Screen } from '../src/components/common/Screen';
import { ScreenHeader } from '../src/components/common/ScreenHeader';
import { PurchaseHistoryPlaceholder } from '../src/components/purchases/PurchaseHistoryPlaceholder';
import { PurchaseRow } from '../src/components/purchases/PurchaseRow';
import { scrollContentStyle } from '../src/components/purchases/scrollContentStyle';
import { usePurchaseHistory } from '../src/hooks/usePurchases';
import { useServices } from '../src/hooks/useServices';

const DATE_OPTIONS = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
};

export function PurchaseHistoryScreen() {
  const { t } = useTranslation('purchases');
  const { formatLocale } = useServices();
  const dateFormat = useMemo(
    () => new Intl.DateTimeFormat(formatLocale, DATE_OPTIONS),
    [formatLocale],
  );
  const history = usePurchaseHistory();
  const hasPurchases = history.purchases.length > 0;

  const staleBanner = <Banner icon="cloud-off" message={t('history.stale')} />;
  const footer = (
    <AppText variant="caption" color="textMuted" isCentered>
      {t('history.footer')}
    </AppText>
  );

  return (
    <Screen>
      <ScreenHeader title={t('history.title')} />
      <FlatList
        data={history.purchases}
        renderItem={({ item }) => <PurchaseRow purchase={item} dateFormat={dateFormat} />}
        ListHeaderComponent={hasPurchases && history.isStale ? staleBanner : null}
        ListFooterComponent={hasPurchases ? footer : null}
        ListEmptyComponent={<PurchaseHistoryPlaceholder history={history} />}
        contentContainerStyle={scrollContentStyle}
      />
    </Screen>
  );
}
