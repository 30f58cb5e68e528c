import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { radii } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { getFontStyle, textVariants } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const CODE_PLACEHOLDER = 'XXXX-XXXX-XXXX-XXXX-XXXX';
// Latin letters and digits without suggestions, whatever the phone's language.
const KEYBOARD_TYPE = Platform.select({ ios: 'ascii-capable', android: 'visible-password' });

/**
 * @param {object} props
 * @param {string} props.value
 * @param {string|null} props.errorMessage Replaces the hint below the field.
 * @param {(text: string) => void} props.onChange
 * @param {() => void} props.onSubmit
 */
export function RecoveryCodeField({ value, errorMessage, onChange, onSubmit }) {
  const { t } = useTranslation('purchases');
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== null;
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const borderColor = hasError ? colors.danger : validBorderColor;
  const description = errorMessage ?? t('restore.fieldHint');

  return (
    <View style={styles.field}>
      <AppText variant="label">{t('restore.fieldLabel')}</AppText>
      <TextInput
        aria-label={t('restore.fieldLabel')}
        aria-invalid={hasError}
        accessibilityHint={description}
        placeholder={CODE_PLACEHOLDER}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        // With large text the code is wider than the field, so it wraps.
        multiline
        scrollEnabled={false}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType={KEYBOARD_TYPE}
        enterKeyHint="go"
        submitBehavior="submit"
        // Phones prefer submitBehavior; react-native-web submits a multiline field only with this.
        blurOnSubmit
        maxFontSizeMultiplier={textVariants.headline.maxScale}
        style={[styles.input, { borderColor, backgroundColor: colors.surface, color: colors.text }]}
      />
      <View style={styles.description}>
        {hasError && <Icon name="alert-circle" size={18} color="danger" />}
        <AppText
          variant="caption"
          color={hasError ? 'danger' : 'textMuted'}
          style={styles.descriptionText}
        >
          {description}
        </AppText>
      </View>
    </View>
  );
}

const { fontFamily, fontSize } = getFontStyle('headline', 'en');

const styles = StyleSheet.create({
  field: { gap: 8, marginVertical: 4 },
  input: {
    fontFamily,
    fontSize,
    letterSpacing: 0.5,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 14,
    // A phone sizes a multiline field to its text by default.
    fieldSizing: 'content',
    borderWidth: 2,
    borderRadius: radii.banner,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  description: { flexDirection: 'row', gap: 6 },
  descriptionText: { flex: 1 },
});
