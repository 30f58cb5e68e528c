import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useSettingsStore } from '../../hooks/useStores';
import { MIN_TOUCH_SIZE, pressedStyle, radii } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { estimateSpeechMinutes, getPackMinutes } from '../../utils/packMinutes';
import { formatPrice } from '../../utils/prices';
import { AppText } from '../common/AppText';

/**
 * @param {object} props
 * @param {import('../../storage/packRepository').PricedPack} props.pack
 * @param {'paying'|'confirming'|null} props.checkoutStage Null unless this pack is being bought.
 * @param {boolean} props.isDisabled
 * @param {() => void} props.onPress
 */
export function PackRow({ pack, checkoutStage, isDisabled, onPress }) {
  const { t } = useTranslation('purchases');
  const colors = useColors();
  const { formatLocale } = useServices();
  const speechMinutes = useSettingsStore((settings) => estimateSpeechMinutes(pack, settings));
  const minutes = getPackMinutes(pack);
  const price = formatPrice(pack.priceMinor, pack.currency, formatLocale);
  const isBusy = checkoutStage !== null;
  const isMuted = isDisabled && !isBusy;
  const detail = isBusy
    ? t(`buy.${checkoutStage}`)
    : t('buy.packEstimate', { minutes: speechMinutes });

  return (
    <Pressable
      role="button"
      aria-label={t('buy.packAction', { count: minutes, price })}
      aria-busy={isBusy}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        { backgroundColor: colors.surface },
        pressed && pressedStyle,
      ]}
    >
      <View style={styles.text}>
        <AppText variant="title">{t('buy.packMinutes', { minutes })}</AppText>
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      </View>
      <View
        style={[
          styles.price,
          { backgroundColor: isMuted ? colors.surfaceVariant : colors.primary },
        ]}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.onPrimary} />
        ) : (
          <AppText variant="label" color={isMuted ? 'textMuted' : 'onPrimary'}>
            {price}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 18,
    paddingHorizontal: 16,
    borderRadius: radii.card,
  },
  // With large text or a long price, the price wraps below the text.
  text: { flexGrow: 1, flexBasis: 170 },
  price: {
    minWidth: 88,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: radii.capsule,
  },
});
