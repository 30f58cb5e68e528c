import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/layout';
import { PaletteContext, useColors } from '../../theme/PaletteContext';
import { partnerPalette } from '../../theme/palettes';
import { formatCharge } from '../../utils/durations';
import { getTextForReader, OWNER, PARTNER } from '../../utils/speakers';
import { AppText } from '../common/AppText';
import { CutOffMark } from '../common/CutOffMark';
import { IconButton } from '../common/IconButton';

/**
 * One saved turn: the owner's language first, the partner's below it.
 * @param {object} props
 * @param {import('../../storage/conversationRepository').SavedTurn & {audioUri: string|null}} props.turn
 * @param {{langA: string, langB: string}} props.conversation
 * @param {boolean} props.isPlaying
 * @param {() => void} props.onPlay
 * @param {() => void} props.onStop
 * @param {() => void} props.onCopy
 */
export function SavedTurnBubble({ turn, conversation, isPlaying, onPlay, onStop, onCopy }) {
  const { t } = useTranslation('history');
  const ownerPalette = useColors();
  const isOwner = turn.speaker === OWNER;
  const palette = isOwner ? ownerPalette : partnerPalette;
  const backgroundColor = isOwner ? palette.surface : palette.background;
  const charge = formatCharge(turn.chargedSec);

  return (
    <PaletteContext value={palette}>
      <View
        testID="saved-turn"
        style={[
          styles.bubble,
          isOwner ? styles.ownerBubble : styles.partnerBubble,
          { backgroundColor, borderColor: isPlaying ? palette.primary : backgroundColor },
        ]}
      >
        <View style={styles.texts}>
          <AppText selectable variant="headline" language={conversation.langA}>
            {getTextForReader(turn, OWNER)}
          </AppText>
          <AppText selectable color="textMuted" language={conversation.langB} variant="secondary">
            {getTextForReader(turn, PARTNER)}
          </AppText>
          {turn.isCutOff && <CutOffMark label={t('detail.cutOff')} />}
        </View>
        <View style={styles.footer}>
          <AppText variant="caption" color="textMuted" style={styles.caption}>
            {t(isOwner ? 'detail.ownerCaption' : 'detail.partnerCaption', { charge })}
          </AppText>
          <IconButton
            icon="copy"
            iconSize={16}
            color="textMuted"
            background={null}
            label={t('app:common.copy')}
            onPress={onCopy}
          />
          {turn.audioUri && (
            <IconButton
              icon={isPlaying ? 'stop-circle' : 'volume-2'}
              color={isPlaying ? 'primary' : 'textMuted'}
              background={null}
              label={isPlaying ? t('detail.stop') : t('detail.replay')}
              onPress={isPlaying ? onStop : onPlay}
            />
          )}
        </View>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '90%', marginBottom: 10, borderWidth: 2, borderRadius: radii.card },
  ownerBubble: { alignSelf: 'flex-end', borderBottomRightRadius: radii.tail },
  partnerBubble: { alignSelf: 'flex-start', borderBottomLeftRadius: radii.tail },
  texts: { gap: 4, paddingHorizontal: 14, paddingTop: 12 },
  footer: { flexDirection: 'row', alignItems: 'center', marginTop: -4, paddingLeft: 14 },
  caption: { flexGrow: 1, flexShrink: 1, marginRight: 8 },
});
