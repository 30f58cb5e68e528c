import { encodeWav, MAX_AMPLITUDE, quantizeSample } from './encodeWav';
import { openMicrophone, SAMPLE_RATE } from './openMicrophone';

const METERING_SAMPLE_COUNT = SAMPLE_RATE / 10;
const MIN_LEVEL_DB = -160;

/** Returns the average power in dBFS, which is what iOS meters. */
function calculateLevelDb(samples) {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  if (energy === 0) return MIN_LEVEL_DB;
  return Math.max(MIN_LEVEL_DB, 10 * Math.log10(energy / samples.length / MAX_AMPLITUDE ** 2));
}

/**
 * Records WAV into memory. expo-audio's browser recorder produces WebM, which the server refuses.
 *
 * @returns {import('../../src/device/types').Recorder}
 */
export function createBrowserRecorder() {
  const filesByUri = new Map();

  async function prepareRecording() {
    const uri = `recording:${crypto.randomUUID()}`;
    const samples = [];
    let hasStarted = false;
    const microphone = await openMicrophone((newSamples) => {
      if (hasStarted) samples.push(...Int16Array.from(newSamples, quantizeSample));
    });
    const getDurationMs = () => Math.floor((samples.length * 1000) / SAMPLE_RATE);

    return {
      start() {
        hasStarted = true;
      },
      readStatus: () => ({
        isRecording: hasStarted && microphone.isOpen(),
        durationMs: getDurationMs(),
        levelDb: calculateLevelDb(samples.slice(-METERING_SAMPLE_COUNT)),
      }),
      async finish() {
        microphone.close();
        if (samples.length === 0) throw new Error(`The recording ${uri} has no samples`);
        const bytes = encodeWav(new Int16Array(samples), SAMPLE_RATE);
        filesByUri.set(uri, new File([bytes], 'recording.wav', { type: 'audio/wav' }));
        return { uri, durationMs: getDurationMs() };
      },
      discard() {
        microphone.close();
        samples.length = 0;
        filesByUri.delete(uri);
      },
    };
  }

  return {
    async requestPermission() {
      try {
        (await openMicrophone(() => {})).close();
        return true;
      } catch {
        return false;
      }
    },
    prepareRecording,
    async createUploadPart(uri) {
      if (!filesByUri.has(uri)) throw new Error(`The recording ${uri} does not exist`);
      return filesByUri.get(uri);
    },
    async deleteRecording(uri) {
      filesByUri.delete(uri);
    },
    deleteAllRecordings: async () => filesByUri.clear(),
  };
}
