import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useHistoryPlayback } from '../../hooks/useHistory';
import { useHistoryFormatters } from '../../hooks/useHistoryFormatters';
import { useTextActions } from '../../hooks/useTextActions';
import { SCREEN_MARGIN } from '../../theme/layout';
import { formatCharge } from '../../utils/durations';
import { AppText } from '../common/AppText';
import { SavedTurnBubble } from './SavedTurnBubble';

/**
 * @param {object} props
 * @param {import('../../storage/conversationRepository').SavedConversation} props.conversation
 */
export function SavedTurnList({ conversation }) {
  const { t } = useTranslation('history');
  const { copyText } = useTextActions();
  const { formatLanguagePair, formatTime } = useHistoryFormatters();
  const { playingTurnId, playTurn, stopPlayback } = useHistoryPlayback();
  const { turns } = conversation;
  const totalChargedSec = turns.reduce((sum, turn) => sum + turn.chargedSec, 0);

  function renderTurn({ item: turn }) {
    return (
      <SavedTurnBubble
        turn={turn}
        conversation={conversation}
        isPlaying={turn.id === playingTurnId}
        onPlay={() => playTurn(turn)}
        onStop={stopPlayback}
        onCopy={() => copyText(`${turn.sourceText}\n${turn.translatedText}`)}
      />
    );
  }

  return (
    <FlatList
      data={turns}
      extraData={playingTurnId}
      renderItem={renderTurn}
      ListHeaderComponent={
        <View accessible style={styles.summary}>
          <AppText variant="label" isCentered>
            {formatLanguagePair(conversation)}
          </AppText>
          <AppText variant="caption" color="textMuted" isCentered>
            {t('detail.summary', {
              time: formatTime(conversation.startedAt),
              turns: t('turnCount', { count: turns.length }),
              charge: formatCharge(totalChargedSec),
            })}
          </AppText>
        </View>
      }
      ListFooterComponent={
        <AppText variant="caption" color="textMuted" isCentered style={styles.disclaimer}>
          {t('detail.inaccurate')}
        </AppText>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
  summary: { gap: 2, marginBottom: 16 },
  disclaimer: { marginTop: 8 },
});
