import { Platform } from 'react-native';

export const RECORDING_URI = 'file:///cache/recording.m4a';

/** A running expo-audio `AudioRecorder`, with the current platform's `stop()` result. */
export function createNativeRecorder() {
  return {
    uri: RECORDING_URI,
    isRecording: true,
    prepareToRecordAsync: jest.fn(async () => {}),
    record: jest.fn(),
    getStatus: jest.fn(() => ({ isRecording: true, durationMillis: 2500, metering: -23 })),
    stop: jest.fn(async function () {
      this.getStatus.mockReturnValue({ isRecording: false, durationMillis: 0 });
      return Platform.OS === 'android' ? { url: RECORDING_URI } : undefined;
    }),
    release: jest.fn(),
  };
}
