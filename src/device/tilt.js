import { Accelerometer, DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

const UPDATE_INTERVAL_MS = 100;
const DEGREES_PER_RADIAN = 180 / Math.PI;
// Raising the top edge makes the accelerometer's y negative on iOS and positive on Android.
const ACCELEROMETER_Y_SIGN = Platform.OS === 'ios' ? -1 : 1;

// In order of preference. DeviceMotion is unavailable on Android phones without a gyroscope.
const PITCH_SOURCES = [
  // Android omits `rotation` until its sensor has reported.
  { sensor: DeviceMotion, getPitchRadians: ({ rotation }) => rotation?.beta },
  {
    sensor: Accelerometer,
    getPitchRadians: ({ x, y, z }) => Math.atan2(ACCELEROMETER_Y_SIGN * y, Math.hypot(x, z)),
  },
];

async function findPitchSource() {
  for (const source of PITCH_SOURCES) {
    if (await source.sensor.isAvailableAsync()) return source;
  }
  return null;
}

/** @type {import('./types').Tilt} */
export const tilt = {
  subscribe(listener) {
    let subscription;
    let isSubscribed = true;

    findPitchSource().then((source) => {
      if (!source || !isSubscribed) return;
      source.sensor.setUpdateInterval(UPDATE_INTERVAL_MS);
      subscription = source.sensor.addListener((measurement) => {
        const pitchRadians = source.getPitchRadians(measurement);
        if (Number.isFinite(pitchRadians)) listener(pitchRadians * DEGREES_PER_RADIAN);
      });
    });

    return () => {
      isSubscribed = false;
      subscription?.remove();
    };
  },
};
