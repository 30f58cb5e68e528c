const SILENCE_TIMEOUT_MS = 1200;
const DIGITAL_SILENCE_DB = -120;
const MAX_QUIET_LEVEL_DB = -45;

/** Creates the end-of-speech detector for one recording. */
export function createSpeechEndDetector() {
  const samples = [];
  const listValidLevels = () =>
    samples.map(({ levelDb }) => levelDb).filter((levelDb) => levelDb > DIGITAL_SILENCE_DB);

  function addSample({ levelDb, elapsedMs }) {
    samples.push({ levelDb, elapsedMs });
    const levelsDb = listValidLevels().sort((left, right) => left - right);
    const noiseFloorDb = levelsDb[Math.floor(levelsDb.length * 0.2)];
    const peakDb = levelsDb[levelsDb.length - 1];
    const thresholdDb = Math.max(noiseFloorDb + 5, peakDb - 20);
    const speech = samples.filter(
      (sample, index) => sample.levelDb > thresholdDb && samples[index - 1]?.levelDb > thresholdDb,
    );
    if (speech.length === 0 || peakDb - noiseFloorDb < 12) {
      return { isEndOfSpeech: false, speechDurationMs: 0 };
    }
    const endMs = speech[speech.length - 1].elapsedMs;
    return {
      isEndOfSpeech: elapsedMs - endMs >= SILENCE_TIMEOUT_MS,
      speechDurationMs: endMs - speech[0].elapsedMs + 100,
    };
  }

  function isQuiet() {
    const levelsDb = listValidLevels();
    return levelsDb.length > 0 && Math.max(...levelsDb) < MAX_QUIET_LEVEL_DB;
  }

  return { addSample, isQuiet };
}
