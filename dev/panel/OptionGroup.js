import { Pressable, StyleSheet, Text, View } from 'react-native';
import { panelColors } from './panelColors';

/**
 * @template Value
 * @param {object} props
 * @param {string} props.title
 * @param {{value: Value, label: string}[]} props.options
 * @param {Value} [props.selectedValue]
 * @param {(value: Value) => void} props.onSelect
 */
export function OptionGroup({ title, options, selectedValue, onSelect }) {
  return (
    <View role="group" aria-label={title}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.options}>
        {options.map(({ value, label }) => (
          <Pressable
            key={label}
            role="button"
            accessibilityState={{ selected: value === selectedValue }}
            onPress={() => onSelect(value)}
            style={({ pressed }) => [
              styles.option,
              value === selectedValue && styles.selectedOption,
              pressed && styles.pressedOption,
            ]}
          >
            <Text style={[styles.label, value === selectedValue && styles.selectedLabel]}>
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: 6, fontSize: 13, fontWeight: '600', color: panelColors.secondaryText },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    minWidth: 44,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: 8,
    backgroundColor: panelColors.option,
  },
  selectedOption: { backgroundColor: panelColors.text },
  pressedOption: { opacity: 0.7 },
  label: { fontSize: 14, color: panelColors.text },
  selectedLabel: { color: panelColors.background },
});
