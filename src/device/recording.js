import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { deleteIfExists } from './deleteIfExists';

/**
 * Takes ownership of `nativeRecorder` and of its file.
 *
 * @param {import('expo-audio').AudioRecorder} nativeRecorder
 * @returns {import('./types').Recording}
 */
export function createRecording(nativeRecorder) {
  const { uri } = nativeRecorder;
  let isReleased = false;

  // release() ends capture synchronously. Without it, the native module would restart the
  // recorder when the app returns to the foreground.
  function releaseRecorder() {
    if (isReleased) return;
    isReleased = true;
    nativeRecorder.release();
  }

  function readStatus() {
    if (isReleased) return { isRecording: false, durationMs: 0, levelDb: undefined };
    const { durationMillis, metering } = nativeRecorder.getStatus();
    return {
      // On iOS, getStatus().isRecording is true even if the native recorder failed to start.
      isRecording: nativeRecorder.isRecording,
      durationMs: durationMillis,
      levelDb: metering,
    };
  }

  function discard() {
    releaseRecorder();
    deleteIfExists(new File(uri));
  }

  async function finish() {
    try {
      // stop() resets the duration.
      const { durationMs } = readStatus();
      const stopResult = await nativeRecorder.stop();
      if (isReleased) throw new Error(`The recording ${uri} was discarded while stopping`);
      // Android resolves stop() after a native failure, and only omits `url`.
      if (Platform.OS === 'android' && !stopResult.url) {
        throw new Error(`MediaRecorder failed to finalize ${uri}`);
      }
      releaseRecorder();
      return { uri, durationMs };
    } catch (error) {
      discard();
      throw error;
    }
  }

  return { start: () => nativeRecorder.record(), readStatus, finish, discard };
}
