import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useConversationStore } from '../../hooks/useStores';
import { contentColumnStyle } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { OWNER } from '../../utils/speakers';
import { BubbleList } from './BubbleList';
import { BuyTimePrompt } from './BuyTimePrompt';
import { CONTROL_BAR_HEIGHT } from './ControlBar';
import { EnlargedBubble } from './EnlargedBubble';
import { PaneNotice } from './PaneNotice';
import { TalkControls } from './TalkControls';
import { WaitRequest } from './WaitRequest';

/**
 * One reader's half, laid out with that reader's edge of the phone at the bottom.
 * @param {object} props
 * @param {import('../../utils/speakers').Speaker} props.reader
 * @param {number} props.edgeInset The safe-area inset at the reader's edge.
 * @param {(isDragging: boolean) => void} props.onDragChange For the bubble list.
 */
export const SpeakerPane = memo(function SpeakerPane({ reader, edgeInset, onDragChange }) {
  const colors = useColors();
  const isBuyPromptVisible = useConversationStore((state) => state.isBuyPromptVisible);
  const enlargedTurn = useConversationStore((state) =>
    state.turns.find((turn) => turn.id === state.enlargedTurnIds[reader]),
  );

  let overlay = null;
  if (isBuyPromptVisible) overlay = reader === OWNER ? <BuyTimePrompt /> : <WaitRequest />;
  else if (enlargedTurn) overlay = <EnlargedBubble turn={enlargedTurn} reader={reader} />;

  return (
    <View
      testID={reader === OWNER ? 'owner-pane' : 'partner-pane'}
      style={[
        styles.pane,
        { backgroundColor: colors.background, paddingBottom: Math.max(edgeInset + 4, 12) },
      ]}
    >
      <View style={styles.column}>
        {/* Stays mounted under an overlay, so that the list keeps the reader's position. */}
        <View style={[styles.content, overlay && styles.hidden]}>
          <BubbleList reader={reader} onDragChange={onDragChange} />
          <PaneNotice reader={reader} />
          <TalkControls reader={reader} />
        </View>
        {overlay}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  pane: { flex: 1, paddingHorizontal: 16, paddingTop: CONTROL_BAR_HEIGHT / 2 + 6 },
  column: { ...contentColumnStyle, flex: 1 },
  content: { flex: 1, gap: 10 },
  hidden: { display: 'none' },
});
