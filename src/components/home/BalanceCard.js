import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccountStore } from '../../hooks/useStores';
import { radii } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { getBalanceLevel } from '../../utils/balanceLevel';
import { splitDuration } from '../../utils/durations';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

/** The time left and the link to Buy time, which is highlighted once no turn can start. */
export function BalanceCard() {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const balanceSec = useAccountStore((account) => account.balanceSec);
  const level = getBalanceLevel(balanceSec);
  const isHighlighted = level === 'exhausted';

  return (
    <Card style={[styles.card, { borderColor: isHighlighted ? colors.primary : colors.surface }]}>
      <View style={styles.text}>
        <AppText variant="caption" color={level === 'low' ? 'warning' : 'textMuted'}>
          {level === 'low' ? t('home.lowBalance') : t('common.speechTimeLeft')}
        </AppText>
        {level === 'unknown' ? (
          <View
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
            style={[styles.skeleton, { backgroundColor: colors.surfaceVariant }]}
          />
        ) : (
          <AppText testID="home-balance" variant="title">
            {t('common.duration', splitDuration(balanceSec))}
          </AppText>
        )}
      </View>
      <Button
        label={t('common.buyTime')}
        icon="plus"
        size="small"
        variant={isHighlighted ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('BuyTime')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    padding: 14,
    borderWidth: 2,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  skeleton: { width: 128, height: 23, marginVertical: 4, borderRadius: radii.capsule },
});
