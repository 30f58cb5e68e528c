import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/PaletteContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/**
 * One row of the language picker.
 * @param {{option: import('../../hooks/useLanguageOptions').LanguageOption}} props
 */
export function LanguageOption({ option }) {
  const colors = useColors();
  return (
    <View style={[styles.row, { borderTopColor: colors.border }]}>
      <View style={styles.names}>
        <AppText variant="headline">{option.name}</AppText>
        {option.nativeName !== option.name && (
          <AppText color="textMuted" language={option.code}>
            {option.nativeName}
          </AppText>
        )}
      </View>
      {option.tag && (
        <AppText variant="caption" color="textMuted">
          {option.tag}
        </AppText>
      )}
      {option.isSelected && <Icon name="check" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderTopWidth: 1,
  },
  names: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
});
