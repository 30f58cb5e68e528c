export const EVEN_SHARE = 0.5;
const LARGE_SHARE = 0.7;
const SMALL_SHARE = 0.3;
const TILT_THRESHOLD_DEGREES = 20;
const DEBOUNCE_MS = 250;

/** @param {number} pitchDegrees Positive when the screen faces the owner. */
function getPartnerShare(pitchDegrees) {
  if (pitchDegrees > TILT_THRESHOLD_DEGREES) return SMALL_SHARE;
  if (pitchDegrees < -TILT_THRESHOLD_DEGREES) return LARGE_SHARE;
  return EVEN_SHARE;
}

/**
 * Turns pitch samples into the partner's share of the screen height.
 * @param {(partnerShare: number) => void} onChange
 */
export function createTiltSplit(onChange) {
  let sampledShare = EVEN_SHARE;
  let stableShare = EVEN_SHARE;
  let appliedShare = EVEN_SHARE;
  let isTouched = false;
  let debounceTimer;

  function applyStableShare() {
    if (isTouched || stableShare === appliedShare) return;
    appliedShare = stableShare;
    onChange(appliedShare);
  }

  return {
    addPitch(pitchDegrees) {
      const share = getPartnerShare(pitchDegrees);
      if (share === sampledShare) return;
      sampledShare = share;
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(() => {
        stableShare = share;
        applyStableShare();
      }, DEBOUNCE_MS);
    },

    /** The split holds while a finger is down, so that no control moves under it. */
    setIsTouched(nextIsTouched) {
      isTouched = nextIsTouched;
      applyStableShare();
    },

    cancelDebounce: () => clearTimeout(debounceTimer),
  };
}
