/** Minutes are not carried into hours: a balance reads "120 min 0 s". */
export function splitDuration(totalSec) {
  return { minutes: Math.floor(totalSec / 60), seconds: totalSec % 60 };
}

/** Formats a charge as "≈m:ss". */
export function formatCharge(chargedSec) {
  const { minutes, seconds } = splitDuration(chargedSec);
  return `≈${minutes}:${String(seconds).padStart(2, '0')}`;
}
