import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useIsVoiceOn } from '../../hooks/useStores';
import { usePaneTranslation } from '../../i18n/TextLanguageContext';
import { CONTROL_MAX_FONT_SCALE, radii } from '../../theme/layout';
import { getTextForReader } from '../../utils/speakers';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { AudioControl } from './AudioControl';
import { useIsCompactPane } from './PaneContext';
import { TurnCaption } from './TurnCaption';

/**
 * One turn filling its reader's half, with slow replay and copy.
 * @param {object} props
 * @param {import('../../services/conversation/conversationStore').DoneTurn} props.turn
 * @param {import('../../utils/speakers').Speaker} props.reader
 */
export function EnlargedBubble({ turn, reader }) {
  const t = usePaneTranslation();
  const isCompact = useIsCompactPane();
  const { adapters, conversation } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const canReplay = useIsVoiceOn() && turn.audioState === 'ready';
  const text = getTextForReader(turn, reader);

  async function copyText() {
    await adapters.system.copyText(text);
    adapters.system.announce(t('bubble.copied'));
    setIsCopied(true);
  }

  return (
    <Card testID="enlarged-bubble" style={styles.card}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.text}>
        <AppText variant={isCompact ? 'title' : 'display'}>{text}</AppText>
        <TurnCaption turn={turn} hasAccuracyHint={turn.speaker !== reader} />
      </ScrollView>
      <View style={styles.actions}>
        {canReplay && (
          <>
            <AudioControl turn={turn} background="surfaceVariant" />
            <Button
              label={t('bubble.replaySlowly')}
              variant="secondary"
              size="small"
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              onPress={() => conversation.playTurn(turn.id, { isSlow: true })}
              style={styles.slowReplay}
            />
          </>
        )}
        <IconButton
          icon={isCopied ? 'check' : 'copy'}
          label={isCopied ? t('bubble.copied') : t('bubble.copy')}
          background="surfaceVariant"
          onPress={copyText}
        />
        <IconButton
          icon="minimize-2"
          label={t('bubble.close')}
          color="onPrimary"
          background="primary"
          onPress={() => conversation.enlargeTurn(reader, null)}
          style={styles.close}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: radii.panel },
  text: { flexGrow: 1, justifyContent: 'center', gap: 8, paddingHorizontal: 20, paddingTop: 16 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 12 },
  slowReplay: { flexShrink: 1 },
  close: { marginLeft: 'auto' },
});
