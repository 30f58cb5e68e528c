import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useTextLanguage } from '../../i18n/TextLanguageContext';
import { CONTROL_MAX_FONT_SCALE, radii } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { getFontStyle } from '../../theme/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/**
 * @param {object} props
 * @param {string} props.label The placeholder, also read by screen readers.
 * @param {string} props.value
 * @param {(text: string) => void} props.onChange
 */
export function SearchField({ label, value, onChange, style }) {
  const { t } = useTranslation();
  const colors = useColors();
  // iOS draws a single-line input off-center when it has a line height.
  const { fontFamily, fontSize } = getFontStyle('body', useTextLanguage());

  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }, style]}>
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={[styles.input, { fontFamily, fontSize, color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="x-circle"
          iconSize={18}
          color="textMuted"
          background={null}
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: radii.capsule,
  },
  input: { flex: 1, minWidth: 0, minHeight: 46, outlineWidth: 0, outlineStyle: 'solid' },
});
