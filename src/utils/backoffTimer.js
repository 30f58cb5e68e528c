/**
 * A timer whose delay doubles with each call to `schedule`, up to `maxDelayMs`.
 * @param {() => void} callback
 * @param {{initialDelayMs: number, maxDelayMs: number}} options
 */
export function createBackoffTimer(callback, { initialDelayMs, maxDelayMs }) {
  let timer;
  let delayMs = initialDelayMs;

  return {
    schedule() {
      clearTimeout(timer);
      // Jitter keeps all phones from returning at the same instant after an outage.
      timer = setTimeout(callback, delayMs * (1 - Math.random() / 4));
      delayMs = Math.min(delayMs * 2, maxDelayMs);
    },

    /** Cancels the scheduled call and returns to `initialDelayMs`. */
    reset() {
      clearTimeout(timer);
      delayMs = initialDelayMs;
    },
  };
}
