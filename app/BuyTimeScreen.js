import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../src/components/common/Button';
import { Screen } from '../src/components/common/Screen';
import { ScreenHeader } from '../src/components/common/ScreenHeader';
import { PartnerWaitStrip } from '../src/components/conversation/PartnerWaitStrip';
import { BalancePanel } from '../src/components/purchases/BalancePanel';
import { PackList } from '../src/components/purchases/PackList';
import { PurchaseNotices } from '../src/components/purchases/PurchaseNotices';
import { RecoveryCodeOffer } from '../src/components/purchases/RecoveryCodeOffer';
import { scrollContentStyle } from '../src/components/purchases/scrollContentStyle';
import { SkeletonRows } from '../src/components/purchases/SkeletonRows';
import { usePackCatalog, usePurchaseStore } from '../src/hooks/usePurchases';
import { useShouldOfferRecoveryCode } from '../src/hooks/useRecoveryCode';

export function BuyTimeScreen({ navigation }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const catalog = usePackCatalog();
  const shouldOfferRecoveryCode = useShouldOfferRecoveryCode();
  const isCheckingOut = usePurchaseStore((state) => state.checkout !== null);
  const isStoreUnavailable = catalog.blocker === 'storeUnavailable';

  // A checkout's result shows above the packs, which may be out of view on a small screen.
  useEffect(() => {
    if (!isCheckingOut) scrollRef.current.scrollTo({ y: 0 });
  }, [isCheckingOut]);

  return (
    <Screen>
      <PartnerWaitStrip />
      <ScreenHeader isModal title={t('common.buyTime')} />
      <ScrollView ref={scrollRef} contentContainerStyle={scrollContentStyle}>
        <BalancePanel />
        <PurchaseNotices catalog={catalog} />
        {shouldOfferRecoveryCode && (
          <RecoveryCodeOffer onPress={() => navigation.navigate('RecoveryCode')} />
        )}
        {catalog.isLoading && <SkeletonRows />}
        {!isStoreUnavailable && (
          <PackList packs={catalog.packs} isDisabled={catalog.blocker !== null} />
        )}
        <Button
          label={t('purchases:buy.restore')}
          variant={isStoreUnavailable ? 'primary' : 'plain'}
          size={isStoreUnavailable ? 'medium' : 'small'}
          onPress={() => navigation.navigate('Restore')}
        />
      </ScrollView>
    </Screen>
  );
}
