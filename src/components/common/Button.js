import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { LARGE_BUTTON_HEIGHT, MIN_TOUCH_SIZE, pressedStyle, radii } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceVariant', foreground: 'text' },
  surface: { background: 'surface', foreground: 'text' },
  danger: { background: 'recording', foreground: 'onRecording' },
  plain: { foreground: 'text' },
};
const DISABLED_COLORS = { background: 'surfaceVariant', foreground: 'textMuted' };

const SIZES = {
  small: { minHeight: MIN_TOUCH_SIZE, textVariant: 'label', iconSize: 18 },
  medium: { minHeight: 56, textVariant: 'headline', iconSize: 20 },
  large: { minHeight: LARGE_BUTTON_HEIGHT, textVariant: 'headline', iconSize: 22 },
};

/**
 * Other props go to Pressable.
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {string} [props.icon]
 * @param {keyof typeof VARIANTS} [props.variant]
 * @param {keyof typeof SIZES} [props.size]
 * @param {boolean} [props.isDisabled]
 * @param {boolean} [props.isBusy] Shows a spinner and ignores presses.
 * @param {number} [props.maxFontSizeMultiplier]
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  isDisabled = false,
  isBusy = false,
  maxFontSizeMultiplier,
  style,
  ...pressableProps
}) {
  const colors = useColors();
  const { background, foreground } = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  const { minHeight, textVariant, iconSize } = SIZES[size];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={({ pressed }) => [
        styles.button,
        { minHeight, backgroundColor: colors[background] },
        pressed && pressedStyle,
        style,
      ]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} color={foreground} />}
      <AppText
        variant={textVariant}
        color={foreground}
        isCentered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: radii.capsule,
  },
  label: { flexShrink: 1 },
});
