import { useEffect } from 'react';
import { interpolate, useSharedValue, withTiming } from 'react-native-reanimated';

import { useServices } from './useServices';

const QUIET_LEVEL_DB = -55;
const LOUD_LEVEL_DB = -15;

/** Returns the microphone level from 0 to 1 as a shared value, so that metering renders nothing. */
export function useInputLevel() {
  const { conversation } = useServices();
  const level = useSharedValue(0);

  useEffect(
    () =>
      conversation.subscribeToLevel((levelDb = QUIET_LEVEL_DB) => {
        const fraction = interpolate(levelDb, [QUIET_LEVEL_DB, LOUD_LEVEL_DB], [0, 1], 'clamp');
        level.set(withTiming(fraction, { duration: 90 }));
      }),
    [conversation, level],
  );
  return level;
}
