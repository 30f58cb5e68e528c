import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { useColors } from '../../theme/PaletteContext';
import { buildPreview } from '../../utils/conversationPreview';
import { AppText } from '../common/AppText';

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
  const { fontScale } = useWindowDimensions();
  const previewLineCount = Math.round((searchText === '' ? 1 : 3) * Math.max(1, fontScale));
  const preview = buildPreview(conversation, searchText);
  const matchStyle = { backgroundColor: colors.accent, color: colors.onAccent };

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <AppText variant="headline" style={styles.fill}>
          {formatters.formatLanguagePair(conversation)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatters.formatTime(conversation.startedAt)}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText
          variant="secondary"
          color="textMuted"
          language={preview.language}
          numberOfLines={previewLineCount}
          style={styles.fill}
        >
          {preview.segments.map(({ text, isMatch }, index) => (
            <Text key={index} style={isMatch && matchStyle}>
              {text}
            </Text>
          ))}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('turnCount', { count: conversation.turnCount })}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: 16, paddingVertical: 14 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  fill: { flex: 1 },
});
