import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, pressedStyle, radii } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { Icon } from './Icon';

/**
 * A round button. Other props go to Pressable.
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.label Read by screen readers.
 * @param {() => void} props.onPress
 * @param {import('../../theme/palettes').ColorName} [props.color]
 * @param {import('../../theme/palettes').ColorName|null} [props.background] Null for none.
 * @param {number} [props.size]
 * @param {number} [props.iconSize]
 */
export function IconButton({
  icon,
  label,
  color = 'text',
  background = 'surface',
  size = MIN_TOUCH_SIZE,
  iconSize = 20,
  style,
  ...pressableProps
}) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.button,
        { width: size, height: size, backgroundColor: colors[background] },
        pressed && pressedStyle,
        style,
      ]}
      {...pressableProps}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.capsule },
});
