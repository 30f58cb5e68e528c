import { Platform } from 'react-native';
import { listCallOrder } from '../../test/listCallOrder';
import { createNativeRecorder, RECORDING_URI } from '../../test/nativeModules/createNativeRecorder';
import { storedUris } from '../../test/nativeModules/expoFileSystem';
import { createRecording } from './recording';

jest.mock('expo-file-system', () => jest.requireActual('../../test/nativeModules/expoFileSystem'));

let nativeRecorder;
let recording;

beforeEach(() => {
  storedUris.add(RECORDING_URI);
  nativeRecorder = createNativeRecorder();
  recording = createRecording(nativeRecorder);
});

afterEach(() => jest.restoreAllMocks());

describe('readStatus', () => {
  test('reports the duration and level', () => {
    expect(recording.readStatus()).toEqual({ isRecording: true, durationMs: 2500, levelDb: -23 });
  });

  test('reads the native status once, because each read resets the peak on Android', () => {
    recording.readStatus();

    expect(nativeRecorder.getStatus).toHaveBeenCalledTimes(1);
  });

  test('reports a recorder that failed to start although its status says recording', () => {
    nativeRecorder.isRecording = false;

    expect(recording.readStatus().isRecording).toBe(false);
  });

  test('reports a released recorder as stopped', () => {
    recording.discard();

    expect(recording.readStatus().isRecording).toBe(false);
  });
});

describe('finish', () => {
  test('returns the file and the duration from before the stop', async () => {
    await expect(recording.finish()).resolves.toEqual({ uri: RECORDING_URI, durationMs: 2500 });
  });

  test('stops the recorder before releasing it', async () => {
    const { stop, release } = nativeRecorder;

    await recording.finish();

    expect(listCallOrder({ stop, release })).toEqual(['stop', 'release']);
  });

  test('rejects when Android resolves the stop without a url', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    nativeRecorder.stop.mockResolvedValue({ durationMillis: 12 });

    await expect(recording.finish()).rejects.toThrow('failed to finalize');
  });

  test('discards the recording when the stop fails', async () => {
    nativeRecorder.stop.mockRejectedValue(new Error('permission revoked'));

    await expect(recording.finish()).rejects.toThrow('permission revoked');

    expect(nativeRecorder.release).toHaveBeenCalledTimes(1);
    expect(storedUris).not.toContain(RECORDING_URI);
  });

  test('rejects when the recording is discarded during the stop', async () => {
    const result = recording.finish();

    recording.discard();

    await expect(result).rejects.toThrow('discarded while stopping');
  });
});

describe('discard', () => {
  test('releases the recorder synchronously and only once', () => {
    recording.discard();
    recording.discard();

    expect(nativeRecorder.release).toHaveBeenCalledTimes(1);
  });

  test('deletes the file', () => {
    recording.discard();

    expect(storedUris).not.toContain(RECORDING_URI);
  });
});
