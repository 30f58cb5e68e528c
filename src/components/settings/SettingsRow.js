import { Pressable, StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/PaletteContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/**
 * Other props go to Pressable.
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {string} [props.value] Shown after the label, or below it when both do not fit.
 * @param {string|null} [props.trailingIcon] Null for a row that opens no screen.
 * @param {import('../../theme/palettes').ColorName} [props.color]
 * @param {boolean} [props.isDisabled]
 */
export function SettingsRow({
  icon,
  label,
  value,
  trailingIcon = 'chevron-right',
  color = 'text',
  isDisabled = false,
  ...pressableProps
}) {
  const colors = useColors();
  const labelColor = isDisabled ? 'textMuted' : color;

  return (
    <Pressable
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      disabled={isDisabled}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceVariant }]}
      {...pressableProps}
    >
      <Icon name={icon} color={labelColor} />
      <View style={styles.texts}>
        <AppText color={labelColor} style={styles.text}>
          {label}
        </AppText>
        {value && (
          <AppText color="textMuted" style={styles.text}>
            {value}
          </AppText>
        )}
      </View>
      {trailingIcon && !isDisabled && <Icon name={trailingIcon} size={18} color="textMuted" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: { maxWidth: '100%' },
});
