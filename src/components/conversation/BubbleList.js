import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { useBubbleScroll } from '../../hooks/useBubbleScroll';
import { useConversationStore } from '../../hooks/useStores';
import { OWNER, PARTNER } from '../../utils/speakers';
import { FailedBubble } from './FailedBubble';
import { PaneIntroduction } from './PaneIntroduction';
import { PendingBubble } from './PendingBubble';
import { TurnBubble } from './TurnBubble';

const PENDING_ROW_ID = 'pending';
const ROW_ENTRANCE = {
  animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: 16 }] } }),
  animationDuration: 180,
  animationTimingFunction: 'ease-out',
};

function BubbleRow({ rowId, onHeightChange, children }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={!isMotionReduced && ROW_ENTRANCE}
      onLayout={(event) => onHeightChange(rowId, event.nativeEvent.layout.height)}
    >
      {children}
    </Animated.View>
  );
}

const TurnRow = memo(function TurnRow({ turn, onHeightChange, ...bubbleProps }) {
  return (
    <BubbleRow rowId={turn.id} onHeightChange={onHeightChange}>
      {turn.status === 'done' ? (
        <TurnBubble turn={turn} {...bubbleProps} />
      ) : (
        <FailedBubble turn={turn} />
      )}
    </BubbleRow>
  );
});

/**
 * The turns in one reader's language, newest at the bottom. Only its speaker sees a failed turn.
 * @param {object} props
 * @param {import('../../utils/speakers').Speaker} props.reader
 * @param {(isDragging: boolean) => void} props.onDragChange
 */
export const BubbleList = memo(function BubbleList({ reader, onDragChange }) {
  const turns = useConversationStore((state) => state.turns);
  const pendingSpeaker = useConversationStore(({ activeTurn }) =>
    activeTurn?.status === 'processing' ? activeTurn.speaker : null,
  );
  const retriedTurnId = useConversationStore((state) => state.activeTurn?.retriedTurnId);
  const isInvitationVisible = useConversationStore(
    (state) => reader === PARTNER && !state.conversation.invitationShown,
  );

  const translations = turns.filter((turn) => turn.speaker !== reader && turn.status === 'done');
  const latestTranslation = translations.at(-1);
  const visibleTurns = turns.filter((turn) => {
    if (turn.speaker === reader) return turn.id !== retriedTurnId;
    return isInvitationVisible ? turn === latestTranslation : turn.status === 'done';
  });
  const newestRowId = pendingSpeaker ? PENDING_ROW_ID : visibleTurns.at(-1)?.id;
  const pendingRowCount = pendingSpeaker ? 1 : 0;
  const isEmpty = newestRowId === undefined;
  const { mountedRowCount, scrollViewProps, setRowHeight } = useBubbleScroll({
    newestRowId,
    totalRowCount: visibleTurns.length + pendingRowCount,
    onDragChange,
  });
  // The pending row counts, so the oldest row unmounts during the wait and not with the answer.
  const mountedTurns = visibleTurns.slice(-(mountedRowCount - pendingRowCount));

  return (
    <ScrollView testID="bubble-list" contentContainerStyle={styles.content} {...scrollViewProps}>
      {isInvitationVisible && <PaneIntroduction kind="invitation" isCondensed={!isEmpty} />}
      {reader === OWNER && isEmpty && <PaneIntroduction kind="guide" isCondensed />}
      {mountedTurns.map((turn) => (
        <TurnRow
          key={turn.id}
          turn={turn}
          reader={reader}
          isLatestTranslation={turn === latestTranslation}
          hasAccuracyHint={isInvitationVisible || turn === translations[0]}
          onHeightChange={setRowHeight}
        />
      ))}
      {pendingSpeaker && (
        <BubbleRow rowId={PENDING_ROW_ID} onHeightChange={setRowHeight}>
          <PendingBubble isOwn={pendingSpeaker === reader} />
        </BubbleRow>
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: 8 },
});
