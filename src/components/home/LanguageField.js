import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { PaletteContext, useColors } from '../../theme/PaletteContext';
import { partnerPalette } from '../../theme/palettes';
import { getLanguage } from '../../utils/languages';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/**
 * One half of the language card. The whole half opens its picker.
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.code
 * @param {boolean} props.isPartner
 * @param {() => void} props.onPress
 */
export function LanguageField({ label, code, isPartner, onPress }) {
  const { t } = useTranslation();
  const ownerPalette = useColors();
  const palette = isPartner ? partnerPalette : ownerPalette;
  const idleColor = isPartner ? palette.background : palette.surface;
  const name = t(`languages.${code}`);
  const { nativeName, ttsAvailable } = getLanguage(code);

  return (
    <PaletteContext value={palette}>
      <Pressable
        role="button"
        aria-label={`${label}: ${name}`}
        onPress={onPress}
        style={({ pressed }) => [
          styles.field,
          { backgroundColor: pressed ? palette.surfaceVariant : idleColor },
        ]}
      >
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <View style={styles.row}>
          <AppText variant="display" style={styles.name}>
            {name}
          </AppText>
          <Icon name="chevron-down" size={24} />
        </View>
        <View style={styles.row}>
          {nativeName !== name && (
            <AppText variant="headline" color="textMuted" language={code}>
              {nativeName}
            </AppText>
          )}
          {!ttsAvailable && (
            <AppText variant="caption" color="textMuted">
              {t('common.textOnly')}
            </AppText>
          )}
        </View>
      </Pressable>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 2,
    minHeight: 128,
    paddingHorizontal: 24,
    paddingVertical: 12,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flexShrink: 1 },
});
