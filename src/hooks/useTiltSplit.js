import { useEffect, useState } from 'react';
import { useSharedValue, withSpring } from 'react-native-reanimated';

import { createTiltSplit, EVEN_SHARE } from '../utils/tiltSplit';
import { useServices } from './useServices';

const SPLIT_SPRING = { duration: 350, dampingRatio: 0.9 };

/**
 * Follows the tilt sensor. Samples render nothing; `partnerShare` changes once per new split,
 * and `animatedPartnerShare` springs to it on the UI thread.
 */
export function useTiltSplit() {
  const { tilt } = useServices().adapters;
  const [partnerShare, setPartnerShare] = useState(EVEN_SHARE);
  const animatedPartnerShare = useSharedValue(EVEN_SHARE);
  const [tiltSplit] = useState(() => createTiltSplit(setPartnerShare));

  useEffect(() => {
    const unsubscribe = tilt.subscribe(tiltSplit.addPitch);
    return () => {
      unsubscribe();
      tiltSplit.cancelDebounce();
    };
  }, [tilt, tiltSplit]);

  useEffect(() => {
    animatedPartnerShare.set(withSpring(partnerShare, SPLIT_SPRING));
  }, [animatedPartnerShare, partnerShare]);

  const touchHandlers = {
    onTouchStart: () => tiltSplit.setIsTouched(true),
    onTouchEnd: (event) => tiltSplit.setIsTouched(event.nativeEvent.touches.length > 0),
    onTouchCancel: () => tiltSplit.setIsTouched(false),
  };
  // Android cancels a touch once it scrolls, so a list reports its drag through `setIsTouched`.
  return {
    partnerShare,
    animatedPartnerShare,
    touchHandlers,
    setIsTouched: tiltSplit.setIsTouched,
  };
}
