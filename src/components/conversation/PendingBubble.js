import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { getBubbleStyle } from './bubbleStyle';

const DOT_DELAYS_MS = [0, 160, 320];

function PulsingDot({ delayMs }) {
  const colors = useColors();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(0.3, { duration: 480 }), -1, true)));
  }, [delayMs, opacity]);

  return <Animated.View style={[styles.dot, { backgroundColor: colors.textMuted, opacity }]} />;
}

/**
 * Marks where the turn that is being translated will appear. The talk button has the label.
 * @param {{isOwn: boolean}} props
 */
export function PendingBubble({ isOwn }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[getBubbleStyle(isOwn, colors), styles.row]}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <PulsingDot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5, paddingVertical: 16 },
  dot: { width: 7, height: 7, borderRadius: radii.capsule },
});
