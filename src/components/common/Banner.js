import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  warning: { background: 'warningSurface', foreground: 'warning' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
  neutral: { background: 'surfaceVariant', foreground: 'text' },
};

/**
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.message
 * @param {keyof typeof TONES} [props.tone]
 * @param {object} [props.textProps] Passed to the message's AppText.
 */
export function Banner({ icon, message, tone = 'warning', textProps, style }) {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View
      accessible
      role="alert"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <AppText variant="caption" color={foreground} style={styles.message} {...textProps}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 12,
    borderRadius: radii.banner,
  },
  message: { flex: 1 },
});
