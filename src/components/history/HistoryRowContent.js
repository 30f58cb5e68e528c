import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { useColors } from '../../theme/PaletteContext';
import { buildPreview } from '../../utils/conversationPreview';
import { AppText } from '../common/AppText';

// From this text scale on, the time and the turn count move below the preview.
const STACKED_FONT_SCALE = 1.4;

/**
 * @param {object} props
 * @param {import('../../storage/conversationRepository').ConversationSummary} props.conversation
 * @param {string} props.searchText Its matches are highlighted in the preview.
 * @param {ReturnType<import('../../hooks/useHistoryFormatters').useHistoryFormatters>} props.formatters
 */
export const HistoryRowContent = memo(function HistoryRowContent({
  conversation,
  searchText,
  formatters,
}) {
  const { t } = useTranslation('history');
  const colors = useColors();
  const isStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
  const preview = buildPreview(conversation, searchText);
  const matchStyle = { backgroundColor: colors.accent, color: colors.onAccent };

  return (
    <View style={[styles.row, isStacked && styles.stackedRow]}>
      <View style={[styles.texts, !isStacked && styles.fill]}>
        <AppText variant="headline">{formatters.formatLanguagePair(conversation)}</AppText>
        <AppText
          variant="secondary"
          color="textMuted"
          language={preview.language}
          numberOfLines={searchText !== '' || isStacked ? 2 : 1}
        >
          {preview.segments.map(({ text, isMatch }, index) => (
            <Text key={index} style={isMatch && matchStyle}>
              {text}
            </Text>
          ))}
        </AppText>
      </View>
      <View style={isStacked ? styles.stackedDetails : styles.details}>
        <AppText variant="caption" color="textMuted">
          {formatters.formatTime(conversation.startedAt)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('turnCount', { count: conversation.turnCount })}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingVertical: 14 },
  stackedRow: { flexDirection: 'column', gap: 4 },
  texts: { gap: 2 },
  fill: { flex: 1 },
  details: { alignItems: 'flex-end', gap: 6, paddingTop: 3 },
  stackedDetails: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
});
