import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { useInputLevel } from '../../hooks/useInputLevel';
import { radii } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';

const BAR_GAINS = [0.35, 0.7, 1, 0.55, 0.85, 0.4];
const MIN_BAR_SCALE = 0.2;

/** A halo behind the talk button that grows with the microphone level. */
export function LevelPulse() {
  const colors = useColors();
  const level = useInputLevel();
  const isMotionReduced = useReducedMotion();
  const scaleStyle = useAnimatedStyle(() => {
    const growth = isMotionReduced ? 0 : level.get();
    return { transform: [{ scaleX: 1 + growth * 0.035 }, { scaleY: 1 + growth * 0.15 }] };
  });
  return (
    <Animated.View style={[styles.pulse, { backgroundColor: colors.recording }, scaleStyle]} />
  );
}

function LevelBar({ level, gain }) {
  const colors = useColors();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: MIN_BAR_SCALE + (1 - MIN_BAR_SCALE) * gain * level.get() }],
  }));
  return (
    <Animated.View style={[styles.bar, { backgroundColor: colors.onRecording }, scaleStyle]} />
  );
}

export function LevelBars() {
  const level = useInputLevel();
  return (
    <View testID="level-bars" style={styles.bars}>
      {BAR_GAINS.map((gain) => (
        <LevelBar key={gain} level={level} gain={gain} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pulse: { position: 'absolute', inset: -3, opacity: 0.28, borderRadius: radii.capsule },
  bars: { flexDirection: 'row', gap: 4 },
  bar: { width: 3, height: 26, borderRadius: 2 },
});
