import { Pressable, StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useIsVoiceOn } from '../../hooks/useStores';
import { usePaneTranslation } from '../../i18n/TextLanguageContext';
import { MIN_TOUCH_SIZE, pressedStyle } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { getTextForReader } from '../../utils/speakers';
import { AppText } from '../common/AppText';
import { AudioControl } from './AudioControl';
import { getBubbleStyle } from './bubbleStyle';
import { useIsCompactPane } from './PaneContext';
import { TurnCaption } from './TurnCaption';

// Only this text reads the pane's size, so a new split renders no other bubble.
function LatestTranslationText({ children }) {
  return <AppText variant={useIsCompactPane() ? 'headline' : 'title'}>{children}</AppText>;
}

/**
 * A finished turn. A tap enlarges it.
 * @param {object} props
 * @param {import('../../services/conversation/conversationStore').DoneTurn} props.turn
 * @param {import('../../utils/speakers').Speaker} props.reader
 * @param {boolean} props.isLatestTranslation
 * @param {boolean} props.hasAccuracyHint
 */
export function TurnBubble({ turn, reader, isLatestTranslation, hasAccuracyHint }) {
  const t = usePaneTranslation();
  const colors = useColors();
  const { conversation } = useServices();
  const BubbleText = isLatestTranslation ? LatestTranslationText : AppText;
  const hasAudioControl = useIsVoiceOn() && turn.audioState !== 'none';

  return (
    <View testID="turn-bubble" style={getBubbleStyle(turn.speaker === reader, colors)}>
      <Pressable
        role="button"
        accessibilityHint={t('bubble.enlarge')}
        hitSlop={12}
        onPress={() => conversation.enlargeTurn(reader, turn.id)}
        style={({ pressed }) => [styles.content, pressed && pressedStyle]}
      >
        <BubbleText>{getTextForReader(turn, reader)}</BubbleText>
        <TurnCaption
          turn={turn}
          hasAccuracyHint={hasAccuracyHint}
          style={hasAudioControl && styles.captionBesideAudio}
        />
      </Pressable>
      {hasAudioControl && (
        <View style={styles.audioControl}>
          <AudioControl turn={turn} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 2 },
  captionBesideAudio: { marginRight: 36 },
  audioControl: {
    position: 'absolute',
    right: 4,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
