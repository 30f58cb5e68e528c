import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTiltSplit } from '../../hooks/useTiltSplit';
import { OWNER, PARTNER } from '../../utils/speakers';
import { ControlBar } from './ControlBar';
import { CompactPaneContext, ReaderProvider } from './PaneContext';
import { SpeakerPane } from './SpeakerPane';

// The talk button, a two-line translation and half of the control bar.
const MIN_REGULAR_PANE_HEIGHT = 236;

/** The two halves, sized by the tilt, with the control bar on the line between them. */
export function SplitView() {
  const { height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { partnerShare, animatedPartnerShare, touchHandlers, setIsTouched } = useTiltSplit();
  const partnerHeightStyle = useAnimatedStyle(() => ({
    height: height * animatedPartnerShare.get(),
  }));
  const isCompact = (share, inset) => height * share - inset < MIN_REGULAR_PANE_HEIGHT;

  return (
    <View style={styles.split} {...touchHandlers}>
      <Animated.View style={partnerHeightStyle}>
        <View style={styles.rotated}>
          <ReaderProvider reader={PARTNER}>
            <CompactPaneContext value={isCompact(partnerShare, insets.top)}>
              <SpeakerPane reader={PARTNER} edgeInset={insets.top} onDragChange={setIsTouched} />
            </CompactPaneContext>
          </ReaderProvider>
        </View>
      </Animated.View>
      <ReaderProvider reader={OWNER}>
        <ControlBar />
        <CompactPaneContext value={isCompact(1 - partnerShare, insets.bottom)}>
          <SpeakerPane reader={OWNER} edgeInset={insets.bottom} onDragChange={setIsTouched} />
        </CompactPaneContext>
      </ReaderProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1 },
  // Static, because Pressable measures its area without animated transforms.
  rotated: { flex: 1, transform: [{ rotate: '180deg' }] },
});
