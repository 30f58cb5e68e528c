import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { pressedStyle, radii } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

const THUMB_TRAVEL = 20;
// Beside the switch, a larger size splits long words on a 375 pt screen.
const LABEL_MAX_FONT_SCALE = 1.7;

/**
 * A row that is one switch, so that the whole row can be tapped.
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.description]
 * @param {string} [props.icon]
 * @param {boolean} props.isOn
 * @param {(isOn: boolean) => void} props.onChange
 */
export function SwitchRow({ label, description, icon, isOn, onChange }) {
  const colors = useColors();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  const trackColors = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.border };
  const thumbColor = { backgroundColor: isOn ? colors.onPrimary : colors.textMuted };

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => [styles.row, pressed && pressedStyle]}
    >
      {icon && <Icon name={icon} />}
      <View style={styles.text}>
        <AppText maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}>{label}</AppText>
        {description && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      <View style={[styles.track, trackColors]}>
        <Animated.View style={[styles.thumb, thumbColor, thumbPosition]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  text: { flex: 1, gap: 2 },
  track: { width: 52, padding: 3, borderWidth: 1, borderRadius: radii.capsule },
  thumb: { width: 24, height: 24, borderRadius: radii.capsule },
});
