import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useConversationStore, useIsOnline } from '../../hooks/useStores';
import { usePaneTranslation } from '../../i18n/TextLanguageContext';
import { CONTROL_MAX_FONT_SCALE } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { getBubbleStyle } from './bubbleStyle';

/** @param {{turn: import('../../services/conversation/conversationStore').FailedTurn}} props */
export function FailedBubble({ turn }) {
  const t = usePaneTranslation();
  const colors = useColors();
  const { conversation } = useServices();
  const isOnline = useIsOnline();
  const hasActiveTurn = useConversationStore((state) => state.activeTurn !== null);
  const message = t(`failure.${turn.failureReason}`);
  useAnnouncement(message);

  return (
    <View
      testID="failed-bubble"
      style={[getBubbleStyle(true, colors), styles.row, { backgroundColor: colors.dangerSurface }]}
    >
      <View style={styles.text}>
        <AppText variant="label" color="danger">
          {message}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('failure.noCharge')}
        </AppText>
      </View>
      <Button
        label={t('failure.retry')}
        icon="rotate-cw"
        size="small"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        isDisabled={!isOnline || hasActiveTurn}
        onPress={() => conversation.retryTurn(turn)}
        style={styles.retry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, maxWidth: '100%', paddingRight: 12 },
  text: { flexShrink: 1 },
  retry: { maxWidth: 190 },
});
