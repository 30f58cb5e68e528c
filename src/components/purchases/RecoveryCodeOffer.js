import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { pressedStyle, radii } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** @param {{onPress: () => void}} props */
export function RecoveryCodeOffer({ onPress }) {
  const { t } = useTranslation('purchases');
  const colors = useColors();

  return (
    <Pressable
      role="button"
      aria-label={t('recovery.offerTitle')}
      accessibilityHint={t('recovery.offerBody')}
      onPress={onPress}
      style={({ pressed }) => [
        styles.card,
        { backgroundColor: colors.accent },
        pressed && pressedStyle,
      ]}
    >
      <Icon name="key" color="onAccent" />
      <View style={styles.text}>
        <AppText variant="label" color="onAccent">
          {t('recovery.offerTitle')}
        </AppText>
        <AppText variant="caption" color="onAccent">
          {t('recovery.offerBody')}
        </AppText>
      </View>
      <Icon name="chevron-right" color="onAccent" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 16,
    paddingRight: 12,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: 2 },
});
