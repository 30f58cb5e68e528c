import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';
import { holdNextCall } from '../../test/holdNextCall';
import { listCallOrder } from '../../test/listCallOrder';
import { createNativeRecorder, RECORDING_URI } from '../../test/nativeModules/createNativeRecorder';
import { File, storedUris } from '../../test/nativeModules/expoFileSystem';
import { waitUntilActive } from './appState';
import { recorder } from './recorder';

jest.mock('expo-file-system', () => jest.requireActual('../../test/nativeModules/expoFileSystem'));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  getRecordingPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: false })),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: jest.fn(async () => {}),
}));
jest.mock('./appState', () => ({ waitUntilActive: jest.fn(async () => {}) }));

const { AudioRecorder } = AudioModule;

function failNextPrepare() {
  const nativeRecorder = createNativeRecorder();
  nativeRecorder.prepareToRecordAsync.mockRejectedValue(new Error('Failed to prepare recorder'));
  AudioRecorder.mockImplementationOnce(() => nativeRecorder);
  return nativeRecorder;
}

beforeEach(() => {
  jest.useFakeTimers();
  storedUris.clear();
  AudioRecorder.mockImplementation(createNativeRecorder);
});

describe('requestPermission', () => {
  test('does not prompt when access is already granted', async () => {
    getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: true });

    await expect(recorder.requestPermission()).resolves.toBe(true);

    expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([true, false])(
    'resolves the answer %s even if canAskAgain is false',
    async (granted) => {
      requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted });

      await expect(recorder.requestPermission()).resolves.toBe(granted);
    },
  );

  test('stays pending until the app is active again', async () => {
    holdNextCall(waitUntilActive);
    const onResolved = jest.fn();

    recorder.requestPermission().then(onResolved);
    await jest.runAllTimersAsync();

    expect(onResolved).not.toHaveBeenCalled();
  });
});

describe('prepareRecording', () => {
  test('sets the whole audio mode', async () => {
    await recorder.prepareRecording();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      allowsRecording: true,
      playsInSilentMode: true,
      shouldRouteThroughEarpiece: false,
      shouldPlayInBackground: false,
      interruptionMode: 'doNotMix',
    });
  });

  test('sets the audio mode before creating the recorder', async () => {
    await recorder.prepareRecording();

    expect(listCallOrder({ AudioRecorder, setAudioModeAsync })).toEqual([
      'setAudioModeAsync',
      'AudioRecorder',
    ]);
  });

  test("passes the platform's AAC options flat", async () => {
    const expectedPlatformOptions = Platform.select({
      ios: { outputFormat: 'aac ', audioQuality: 96 },
      android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    });

    await recorder.prepareRecording();

    expect(AudioRecorder).toHaveBeenCalledWith({
      extension: '.m4a',
      sampleRate: 16_000,
      numberOfChannels: 1,
      bitRate: 32_000,
      isMeteringEnabled: true,
      ...expectedPlatformOptions,
    });
  });

  test('retries a failed prepare at 44.1 kHz and 64 kbit/s', async () => {
    failNextPrepare();

    await recorder.prepareRecording();

    expect(AudioRecorder).toHaveBeenLastCalledWith(
      expect.objectContaining({ sampleRate: 44_100, bitRate: 64_000 }),
    );
  });

  test('releases both recorders when the retry fails too', async () => {
    const firstRecorder = failNextPrepare();
    const secondRecorder = failNextPrepare();

    await expect(recorder.prepareRecording()).rejects.toThrow('Failed to prepare recorder');

    expect(firstRecorder.release).toHaveBeenCalledTimes(1);
    expect(secondRecorder.release).toHaveBeenCalledTimes(1);
  });
});

test('createUploadPart returns an expo-file-system File, which expo/fetch can read', async () => {
  await expect(recorder.createUploadPart(RECORDING_URI)).resolves.toStrictEqual(
    new File(RECORDING_URI),
  );
});

test('deleteRecording ignores a missing file', async () => {
  await expect(recorder.deleteRecording(RECORDING_URI)).resolves.toBeUndefined();
});

test("deleteAllRecordings deletes only the platform's recording directory", async () => {
  const directory = Platform.select({
    ios: 'file:///cache/ExpoAudio',
    android: 'file:///cache/Audio',
  });
  storedUris.add(directory).add(`${directory}/old.m4a`).add('file:///cache/translations/turn.mp3');

  await recorder.deleteAllRecordings();

  expect([...storedUris]).toEqual(['file:///cache/translations/turn.mp3']);
});
