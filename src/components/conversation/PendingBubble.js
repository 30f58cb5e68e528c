import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { radii } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';
import { getBubbleStyle } from './bubbleStyle';

const DOT_DELAYS_MS = [0, 160, 320];
const DOT_PULSE = {
  animationName: css.keyframes({ to: { opacity: 0.3 } }),
  animationDuration: 480,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/**
 * Marks where the turn that is being translated will appear. The talk button has the label.
 * @param {{isOwn: boolean}} props
 */
export function PendingBubble({ isOwn }) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={[getBubbleStyle(isOwn, colors), styles.row]}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <Animated.View
          key={delayMs}
          style={[
            styles.dot,
            { backgroundColor: colors.textMuted },
            !isMotionReduced && { ...DOT_PULSE, animationDelay: delayMs },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5, paddingVertical: 16 },
  dot: { width: 7, height: 7, borderRadius: radii.capsule },
});
