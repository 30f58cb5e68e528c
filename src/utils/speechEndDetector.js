/** Polling interval that the constants below are tuned for; one sample covers this much audio. */
export const METERING_INTERVAL_MS = 50;

const SILENCE_TIMEOUT_MS = 1200;
// Three samples start speech and two continue it. Each limit allows half an interval of jitter.
const MIN_ONSET_MS = 125;
const MIN_CONTINUATION_MS = 75;
// The microphone records the tap on the talk button and its haptic.
const TAP_NOISE_END_MS = 175;

const DIGITAL_SILENCE_DB = -120;
const MIN_NOISE_FLOOR_DB = -65;
const NOISE_FLOOR_QUANTILE = 0.2;
const TROUGH_WINDOW_MS = 275;
const MAX_FLOOR_ABOVE_TROUGH_DB = 6;
const MIN_PEAK_ABOVE_FLOOR_DB = 12;
// Position of the speech threshold between the noise floor (0) and the peak (1).
const THRESHOLD_RATIO = 0.375;

const MAX_QUIET_PEAK_DB = -45;
const MIN_VALID_SAMPLE_RATIO = 0.9;

/** Creates the end-of-speech detector for one recording. See docs/speech-end-detection.md. */
export function createSpeechEndDetector() {
  const samples = [];
  const validSamples = [];
  let missingSampleCount = 0;
  // The highest and lowest sustained levels. A click or a dropout is too short to change them.
  let peakDb = -Infinity;
  let troughDb = Infinity;
  let speechDurationMs = 0;

  function storeSample(sample) {
    samples.push(sample);
    const peakLevelsDb = listLatestLevels(samples, MIN_ONSET_MS);
    if (peakLevelsDb && sample.endMs > TAP_NOISE_END_MS) {
      peakDb = Math.max(peakDb, Math.min(...peakLevelsDb));
    }
    if (sample.levelDb <= DIGITAL_SILENCE_DB) return;

    validSamples.push(sample);
    const troughLevelsDb = listLatestLevels(validSamples, TROUGH_WINDOW_MS);
    if (troughLevelsDb) troughDb = Math.min(troughDb, Math.max(...troughLevelsDb));
  }

  function findSpeech(elapsedMs) {
    if (validSamples.length === 0) return null;
    const speech = findSpeechInterval(samples, estimateNoiseFloor(validSamples, troughDb), peakDb);
    if (speech) return speech;

    // A noise gate outputs digital silence around speech, which leaves no noise to measure.
    const isGated = elapsedMs - validSamples.at(-1).endMs >= SILENCE_TIMEOUT_MS;
    return isGated ? findSpeechInterval(samples, MIN_NOISE_FLOOR_DB, peakDb) : null;
  }

  /**
   * Adds one metering sample and classifies the whole recording again, so speechDurationMs can
   * decrease. A missing levelDb is not silence and never ends the turn.
   *
   * @param {{levelDb: number|undefined, elapsedMs: number}} sample dBFS; time since the start.
   * @returns {{isEndOfSpeech: boolean, speechDurationMs: number}}
   */
  function addSample({ levelDb, elapsedMs }) {
    if (typeof levelDb !== 'number' || Number.isNaN(levelDb)) {
      missingSampleCount += 1;
      return { isEndOfSpeech: false, speechDurationMs };
    }
    storeSample({ levelDb, startMs: elapsedMs - METERING_INTERVAL_MS, endMs: elapsedMs });

    const speech = findSpeech(elapsedMs);
    speechDurationMs = speech ? getDurationMs(speech) : 0;
    // A level above the threshold may be the start of the next word.
    const isEndOfSpeech =
      speech !== null &&
      elapsedMs - speech.endMs >= SILENCE_TIMEOUT_MS &&
      levelDb <= speech.thresholdDb;
    return { isEndOfSpeech, speechDurationMs };
  }

  /** @returns {boolean} Whether metering works and is too low for anyone to have spoken. */
  function isQuiet() {
    const validSampleRatio = validSamples.length / (samples.length + missingSampleCount);
    return (
      validSampleRatio >= MIN_VALID_SAMPLE_RATIO &&
      Number.isFinite(peakDb) &&
      peakDb < MAX_QUIET_PEAK_DB &&
      speechDurationMs === 0
    );
  }

  return { addSample, isQuiet };
}

function getDurationMs({ startMs, endMs }) {
  return endMs - startMs;
}

/** Returns the levels that cover the last windowMs, or null if the samples cover less. */
function listLatestLevels(samples, windowMs) {
  const windowStartMs = samples.at(-1).endMs - windowMs;
  const startIndex = samples.findLastIndex(({ startMs }) => startMs <= windowStartMs);
  return startIndex === -1 ? null : samples.slice(startIndex).map(({ levelDb }) => levelDb);
}

function estimateNoiseFloor(validSamples, troughDb) {
  const sortedLevelsDb = new Float64Array(validSamples.map(({ levelDb }) => levelDb)).sort();
  const quantileDb = sortedLevelsDb[Math.floor((sortedLevelsDb.length - 1) * NOISE_FLOOR_QUANTILE)];
  // In a turn with few pauses the quantile is a speech level, so the trough limits it.
  const noiseFloorDb = Math.min(quantileDb, troughDb + MAX_FLOOR_ABOVE_TROUGH_DB);
  return Math.max(noiseFloorDb, MIN_NOISE_FLOOR_DB);
}

/** Returns the interval from the first to the last speech, or null if there is no speech. */
function findSpeechInterval(samples, noiseFloorDb, peakDb) {
  if (peakDb - noiseFloorDb < MIN_PEAK_ABOVE_FLOOR_DB) return null;

  const thresholdDb = noiseFloorDb + THRESHOLD_RATIO * (peakDb - noiseFloorDb);
  const segments = listSegmentsAbove(samples, thresholdDb);
  const firstSegment = segments.find(
    (segment) => getDurationMs(segment) >= MIN_ONSET_MS && segment.endMs > TAP_NOISE_END_MS,
  );
  if (!firstSegment) return null;

  const lastSegment = segments.findLast((segment) => getDurationMs(segment) >= MIN_CONTINUATION_MS);
  return { startMs: firstSegment.startMs, endMs: lastSegment.endMs, thresholdDb };
}

/** Returns the intervals of consecutive samples above thresholdDb. */
function listSegmentsAbove(samples, thresholdDb) {
  const segments = [];
  let wasAbove = false;
  for (const { levelDb, startMs, endMs } of samples) {
    const isAbove = levelDb > thresholdDb;
    if (isAbove && wasAbove) segments.at(-1).endMs = endMs;
    else if (isAbove) segments.push({ startMs, endMs });
    wasAbove = isAbove;
  }
  return segments;
}
