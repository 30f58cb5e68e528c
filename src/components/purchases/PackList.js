import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePurchaseStore } from '../../hooks/usePurchases';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../common/AppText';
import { PackRow } from './PackRow';

/**
 * The packs, followed by what their minutes and prices mean.
 * @param {object} props
 * @param {import('../../storage/packRepository').PricedPack[]} props.packs
 * @param {boolean} props.isDisabled
 */
export function PackList({ packs, isDisabled }) {
  const { t } = useTranslation('purchases');
  const { buyPack } = useServices().purchases;
  const checkout = usePurchaseStore((state) => state.checkout);
  const fallbackPack = packs.find(({ priceSource }) => priceSource === 'server');

  return (
    <View style={styles.list}>
      {packs.map((pack) => (
        <PackRow
          key={pack.id}
          pack={pack}
          checkoutStage={checkout?.packId === pack.id ? checkout.stage : null}
          isDisabled={isDisabled || checkout !== null}
          onPress={() => buyPack(pack.id)}
        />
      ))}
      <View style={styles.footnotes}>
        <AppText variant="caption" color="textMuted">
          {t('buy.terms')}
        </AppText>
        {packs.length > 0 && (
          <AppText variant="caption" color="textMuted">
            {fallbackPack
              ? t('buy.fallbackPrices', { currency: fallbackPack.currency })
              : t('buy.storePrices', { currency: packs[0].currency })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  footnotes: { paddingHorizontal: 16, paddingTop: 4 },
});
