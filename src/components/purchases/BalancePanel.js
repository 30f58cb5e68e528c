import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccountStore } from '../../hooks/useStores';
import { splitDuration } from '../../utils/durations';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { BrandPanel } from './BrandPanel';
import { SkeletonBar } from './SkeletonBar';

export function BalancePanel() {
  const { t } = useTranslation();
  const balanceSec = useAccountStore((account) => account.balanceSec);

  return (
    <BrandPanel accessible testID="buy-time-balance">
      <AppText variant="caption" color="textMuted">
        {t('common.speechTimeLeft')}
      </AppText>
      <View style={styles.balance}>
        {balanceSec === null ? (
          <SkeletonBar width={170} height={28} />
        ) : (
          <AppText variant="display">{t('common.duration', splitDuration(balanceSec))}</AppText>
        )}
      </View>
      <View style={styles.terms}>
        <Icon name="check" size={16} color="accent" />
        <AppText variant="caption" color="accent" style={styles.termsText}>
          {t('purchases:buy.noSubscription')}
        </AppText>
      </View>
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  balance: { minHeight: 48, justifyContent: 'center' },
  terms: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 4 },
  termsText: { flex: 1 },
});
