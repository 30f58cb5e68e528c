import { ActivityIndicator, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useConversationStore } from '../../hooks/useStores';
import { usePaneTranslation } from '../../i18n/TextLanguageContext';
import { useColors } from '../../theme/PaletteContext';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

/**
 * Shows the state of a turn's audio, and replays, stops or reloads it.
 * @param {object} props
 * @param {import('../../services/conversation/conversationStore').DoneTurn} props.turn
 * @param {import('../../theme/palettes').ColorName|null} [props.background]
 */
export function AudioControl({ turn, background = null }) {
  const t = usePaneTranslation();
  const colors = useColors();
  const { playTurn, stopPlayback, retryDownloads } = useServices().conversation;
  const isPlaying = useConversationStore((state) => state.playingTurnId === turn.id);

  if (turn.audioState === 'loading') {
    return (
      <View accessible role="progressbar" aria-label={t('bubble.audioLoading')}>
        <ActivityIndicator aria-hidden color={colors.textMuted} />
      </View>
    );
  }
  if (turn.audioState === 'unavailable') {
    return <Icon name="volume-x" color="textMuted" />;
  }

  let button = { icon: 'volume-2', label: t('bubble.replay'), onPress: () => playTurn(turn.id) };
  if (turn.audioState === 'interrupted') {
    button = { icon: 'download', label: t('bubble.audioInterrupted'), onPress: retryDownloads };
  } else if (isPlaying) {
    button = { icon: 'stop-circle', label: t('bubble.stop'), onPress: stopPlayback };
  }
  return (
    <IconButton color={isPlaying ? 'primary' : 'textMuted'} background={background} {...button} />
  );
}
