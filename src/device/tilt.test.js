import { Accelerometer, DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';
import { tilt } from './tilt';

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    isAvailableAsync: jest.fn(async () => true),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  });
  return { Accelerometer: createSensor(), DeviceMotion: createSensor() };
});

const listener = jest.fn();

async function subscribeToTilt() {
  const unsubscribe = tilt.subscribe(listener);
  await jest.runAllTimersAsync();
  return unsubscribe;
}

function emitMeasurement(sensor, measurement) {
  const [sensorListener] = sensor.addListener.mock.lastCall;
  sensorListener(measurement);
}

beforeEach(() => jest.useFakeTimers());

describe.each([
  { position: 'raised', expectedDegrees: 30, beta: 0.524, y: { ios: -0.5, android: 0.5 } },
  { position: 'lowered', expectedDegrees: -30, beta: -0.524, y: { ios: 0.5, android: -0.5 } },
])('with the top edge $position by 30°', ({ expectedDegrees, beta, y }) => {
  test(`reports ${expectedDegrees}° from DeviceMotion`, async () => {
    await subscribeToTilt();

    emitMeasurement(DeviceMotion, { rotation: { beta } });

    expect(listener).toHaveBeenCalledWith(expect.closeTo(expectedDegrees, 1));
  });

  test(`reports ${expectedDegrees}° from the accelerometer without DeviceMotion`, async () => {
    DeviceMotion.isAvailableAsync.mockResolvedValueOnce(false);
    const z = Platform.select({ ios: -0.866, android: 0.866 });
    await subscribeToTilt();

    emitMeasurement(Accelerometer, { x: 0, y: Platform.select(y), z });

    expect(listener).toHaveBeenCalledWith(expect.closeTo(expectedDegrees, 1));
  });
});

test('skips a measurement without rotation', async () => {
  await subscribeToTilt();

  emitMeasurement(DeviceMotion, { orientation: 0 });

  expect(listener).not.toHaveBeenCalled();
});

test('sets the update interval, because Android otherwise emits on every frame', async () => {
  await subscribeToTilt();

  expect(DeviceMotion.setUpdateInterval).toHaveBeenCalledWith(100);
});

test('starts no sensor when none is available', async () => {
  DeviceMotion.isAvailableAsync.mockResolvedValueOnce(false);
  Accelerometer.isAvailableAsync.mockResolvedValueOnce(false);

  await subscribeToTilt();

  expect(DeviceMotion.addListener).not.toHaveBeenCalled();
  expect(Accelerometer.addListener).not.toHaveBeenCalled();
});

test('stops the sensor on unsubscribe', async () => {
  const unsubscribe = await subscribeToTilt();
  const [{ value: subscription }] = DeviceMotion.addListener.mock.results;

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test('starts no sensor when unsubscribed during the availability check', async () => {
  const unsubscribe = tilt.subscribe(listener);

  unsubscribe();
  await jest.runAllTimersAsync();

  expect(DeviceMotion.addListener).not.toHaveBeenCalled();
});
