import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { getPackMinutes } from '../../utils/packMinutes';
import { formatPrice } from '../../utils/prices';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconBadge } from '../common/IconBadge';

const APPEARANCE_BY_STATE = {
  pending: { icon: 'clock', tone: 'warning', color: 'warning' },
  paid: { icon: 'refresh-cw', tone: 'warning', color: 'warning' },
  credited: { icon: 'check', tone: 'accent', color: 'primary' },
  failed: { icon: 'x', tone: 'danger', color: 'danger' },
};

/**
 * @param {object} props
 * @param {import('../../storage/purchaseRepository').Purchase} props.purchase
 * @param {Intl.DateTimeFormat} props.dateFormat Shared by all rows; it is slow to create on Hermes.
 */
export function PurchaseRow({ purchase, dateFormat }) {
  const { t } = useTranslation('purchases');
  const { formatLocale } = useServices();
  const { state, amountMinor, currency, createdAt } = purchase;
  const { icon, tone, color } = APPEARANCE_BY_STATE[state];
  const hasFailed = state === 'failed';

  return (
    <Card accessible testID="purchase-row" style={styles.row}>
      <IconBadge icon={icon} tone={tone} size={40} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="headline">
            {t('history.minutes', { count: getPackMinutes(purchase) })}
          </AppText>
          <AppText
            variant="label"
            color={hasFailed ? 'textMuted' : 'text'}
            style={hasFailed && styles.unchargedPrice}
          >
            {formatPrice(amountMinor, currency, formatLocale)}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color="textMuted">
            {dateFormat.format(new Date(createdAt))}
          </AppText>
          <AppText variant="caption" color={color}>
            {t(`history.states.${state}`)}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16 },
  lines: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  unchargedPrice: { textDecorationLine: 'line-through' },
});
