const UPDATE_INTERVAL_MS = 100;

/**
 * Repeats the latest pitch at a sensor's rate. The dev panel sets it, and so does a
 * `deviceorientation` event, such as one from the Sensors tab of Chromium's DevTools.
 *
 * @returns {import('../../src/device/types').Tilt & {getPitch: () => number, setPitch: (degrees: number) => void}}
 */
export function createBrowserTilt() {
  let pitchDegrees = 0;

  function setPitch(degrees) {
    pitchDegrees = degrees;
  }

  window.addEventListener('deviceorientation', ({ beta }) => {
    // A computer without a sensor sends one event with null angles.
    if (beta !== null) setPitch(beta);
  });

  return {
    getPitch: () => pitchDegrees,
    setPitch,
    subscribe(listener) {
      const timer = setInterval(() => listener(pitchDegrees), UPDATE_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
