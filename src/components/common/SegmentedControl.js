import { Pressable, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, pressedStyle, radii } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * Segments wrap onto a second row when large text does not fit.
 * @param {object} props
 * @param {string} props.label Names the group for screen readers.
 * @param {{value: string|number, label: string, icon?: string}[]} props.options
 * @param {string|number} props.value
 * @param {(value: string|number) => void} props.onChange
 */
export function SegmentedControl({ label, options, value, onChange }) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              isSelected && [styles.selected, { backgroundColor: colors.surfaceSelected }],
              pressed && pressedStyle,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <AppText variant="label" color={color}>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 4, borderRadius: radii.panel },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
    borderRadius: radii.capsule,
  },
  selected: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
});
