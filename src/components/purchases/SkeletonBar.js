import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii } from '../../theme/layout';
import { useColors } from '../../theme/PaletteContext';

/**
 * A pulsing placeholder for content that is loading.
 * @param {{width: number|string, height: number}} props
 */
export function SkeletonBar({ width, height }) {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  const shape = { width, height, borderRadius: radii.capsule, backgroundColor: colors.border };
  return <Animated.View style={[shape, pulseStyle]} />;
}
