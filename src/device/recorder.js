import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { waitUntilActive } from './appState';
import { applyAudioMode } from './audioMode';
import { deleteIfExists } from './deleteIfExists';
import { createRecording } from './recording';

// expo-audio writes into this subdirectory of the cache and never deletes its files.
const RECORDING_DIRECTORY_NAME = Platform.select({ ios: 'ExpoAudio', android: 'Audio' });

// The AudioRecorder constructor takes the platform's options flat, not under `ios` or `android`.
const MONO_AAC_OPTIONS = {
  extension: '.m4a',
  numberOfChannels: 1,
  isMeteringEnabled: true,
  ...Platform.select({
    ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
    android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  }),
};
const PREFERRED_RATES = { sampleRate: 16_000, bitRate: 32_000 };
const FALLBACK_RATES = { sampleRate: 44_100, bitRate: 64_000 };

async function prepareRecordingAtRates(rates) {
  const nativeRecorder = new AudioModule.AudioRecorder({ ...MONO_AAC_OPTIONS, ...rates });
  try {
    await nativeRecorder.prepareToRecordAsync();
  } catch (error) {
    nativeRecorder.release();
    throw error;
  }
  return createRecording(nativeRecorder);
}

/** @type {import('./types').Recorder} */
export const recorder = {
  async requestPermission() {
    if ((await getRecordingPermissionsAsync()).granted) return true;
    const { granted } = await requestRecordingPermissionsAsync();
    // The system dialog takes the app out of the foreground, and can resolve before it is back.
    await waitUntilActive();
    return granted;
  },

  async prepareRecording() {
    await applyAudioMode();
    try {
      return await prepareRecordingAtRates(PREFERRED_RATES);
    } catch {
      // The AAC encoder may refuse the preferred combination of sample rate and bit rate.
      return prepareRecordingAtRates(FALLBACK_RATES);
    }
  },

  // expo/fetch reads a part through bytes(), and throws on React Native's {uri, name, type} form.
  createUploadPart: async (uri) => new File(uri),

  deleteRecording: async (uri) => deleteIfExists(new File(uri)),

  deleteAllRecordings: async () =>
    deleteIfExists(new Directory(Paths.cache, RECORDING_DIRECTORY_NAME)),
};
