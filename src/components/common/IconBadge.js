import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { Icon } from './Icon';

const TONES = {
  accent: { background: 'accent', foreground: 'onAccent' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
  warning: { background: 'warningSurface', foreground: 'warning' },
};

/**
 * @param {object} props
 * @param {string} props.icon
 * @param {number} [props.size] The circle's diameter.
 * @param {keyof typeof TONES} [props.tone]
 */
export function IconBadge({ icon, size = 44, tone = 'accent' }) {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={Math.round(size * 0.44)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.capsule },
});
