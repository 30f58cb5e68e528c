import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useConversationStore, useIsOnline } from '../../hooks/useStores';
import { usePaneTranslation } from '../../i18n/TextLanguageContext';
import { IconButton } from '../common/IconButton';
import { TalkButton } from './TalkButton';

function getTalkState(activeTurn, reader, isOnline) {
  if (!activeTurn) return isOnline ? 'idle' : 'offline';
  if (activeTurn.speaker === reader) return activeTurn.status;
  return activeTurn.status === 'processing' ? 'otherProcessing' : 'otherSpeaking';
}

/**
 * A reader's talk button, with Cancel beside it during their turn.
 * @param {{reader: import('../../utils/speakers').Speaker}} props
 */
export function TalkControls({ reader }) {
  const t = usePaneTranslation();
  const { conversation } = useServices();
  const isOnline = useIsOnline();
  const activeTurn = useConversationStore((state) => state.activeTurn);

  return (
    <View style={styles.row}>
      <TalkButton
        state={getTalkState(activeTurn, reader, isOnline)}
        onPress={() => conversation.pressTalk(reader)}
        onRelease={() => conversation.releaseTalk(reader)}
      />
      {activeTurn?.speaker === reader && (
        <IconButton icon="x" label={t('talk.cancel')} onPress={conversation.cancelTurn} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
});
