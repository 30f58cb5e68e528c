import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { AppText } from '../common/AppText';

/**
 * @param {object} props
 * @param {import('../../utils/languages').Language} props.language With a translated `name`.
 * @param {string} props.rateLabel
 */
export function LanguageRateRow({ language, rateLabel }) {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View accessible testID="language-row" style={styles.row}>
      <View style={styles.description}>
        <View style={styles.names}>
          <AppText variant="headline">{language.name}</AppText>
          <AppText variant="caption" color="textMuted" language={language.code}>
            {language.nativeName}
          </AppText>
        </View>
        {!language.ttsAvailable && (
          <View style={[styles.badge, { backgroundColor: colors.surfaceVariant }]}>
            <AppText variant="caption">{t('common.textOnly')}</AppText>
          </View>
        )}
      </View>
      <AppText color="textMuted" style={styles.rate}>
        {rateLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  description: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  names: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  badge: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: radii.capsule },
  rate: { fontVariant: ['tabular-nums'] },
});
