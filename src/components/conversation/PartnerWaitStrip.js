import { StyleSheet, View } from 'react-native';

import { useConversationStore } from '../../hooks/useStores';
import { radii, SCREEN_MARGIN } from '../../theme/layout';
import { partnerPalette } from '../../theme/palettes';
import { PARTNER } from '../../utils/speakers';
import { ReaderProvider } from './PaneContext';
import { WaitRequest } from './WaitRequest';

/** Faces the partner from the top of a screen that covers an open conversation. */
export function PartnerWaitStrip() {
  const isConversationOpen = useConversationStore((state) => state.conversation?.endedAt === null);
  if (!isConversationOpen) return null;
  return (
    <ReaderProvider reader={PARTNER}>
      <View style={styles.strip}>
        <WaitRequest />
      </View>
    </ReaderProvider>
  );
}

const styles = StyleSheet.create({
  strip: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 12,
    padding: 16,
    borderRadius: radii.card,
    backgroundColor: partnerPalette.background,
    transform: [{ rotate: '180deg' }],
  },
});
