/** Polling interval that the constants below are tuned for; one sample covers this much audio. */
export const METERING_INTERVAL_MS = 50;

const SILENCE_TIMEOUT_MS = 1200;
// Windows of three and six samples, less half an interval for timer jitter.
const SYLLABLE_WINDOW_MS = 125;
const PAUSE_WINDOW_MS = 275;
// The microphone records the tap on the talk button and its haptic.
const TAP_NOISE_END_MS = 175;

const DIGITAL_SILENCE_DB = -120;
const MIN_NOISE_FLOOR_DB = -65;
const NOISE_FLOOR_QUANTILE = 0.2;
const MAX_FLOOR_ABOVE_PAUSE_DB = 5;
const MIN_PEAK_ABOVE_FLOOR_DB = 12;
// Position of the speech threshold between the noise floor (0) and the peak (1).
const THRESHOLD_RATIO = 0.31;
// Less than 2 * THRESHOLD_RATIO, so two samples at the noise floor outweigh one click.
const MAX_MARGIN_RATIO = 0.6;

const MAX_QUIET_PEAK_DB = -48;
const MIN_VALID_SAMPLE_RATIO = 0.9;

/** Creates the end-of-speech detector for one recording. See docs/speech-end-detection.md. */
export function createSpeechEndDetector() {
  const samples = [];
  const validSamples = [];
  const syllableWindows = [];
  let missingSampleCount = 0;
  // The highest and lowest sustained levels. A click or a dropout is too short to change them.
  let peakDb = -Infinity;
  let pauseDb = Infinity;
  let speechDurationMs = 0;

  function storeSample(sample) {
    samples.push(sample);
    const syllableWindow = getLatestWindow(samples, SYLLABLE_WINDOW_MS);
    if (syllableWindow && sample.elapsedMs > TAP_NOISE_END_MS) {
      syllableWindows.push(syllableWindow);
      peakDb = Math.max(peakDb, Math.min(...listLevels(syllableWindow)));
    }
    if (sample.levelDb <= DIGITAL_SILENCE_DB) return;

    validSamples.push(sample);
    const pauseWindow = getLatestWindow(validSamples, PAUSE_WINDOW_MS);
    if (pauseWindow) pauseDb = Math.min(pauseDb, Math.max(...listLevels(pauseWindow)));
  }

  function findSpeech(elapsedMs) {
    if (validSamples.length === 0) return null;
    const noiseFloorDb = estimateNoiseFloor(validSamples, pauseDb);
    const speech = findSpeechInterval(syllableWindows, noiseFloorDb, peakDb);
    if (speech) return speech;

    // A noise gate outputs digital silence around speech, which leaves no noise to measure.
    const isGated = elapsedMs - validSamples.at(-1).elapsedMs >= SILENCE_TIMEOUT_MS;
    return isGated ? findSpeechInterval(syllableWindows, MIN_NOISE_FLOOR_DB, peakDb) : null;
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
    storeSample({ levelDb, elapsedMs });

    const speech = findSpeech(elapsedMs);
    speechDurationMs = speech ? speech.endMs - speech.startMs : 0;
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
      syllableWindows.length > 0 &&
      peakDb < MAX_QUIET_PEAK_DB &&
      speechDurationMs === 0
    );
  }

  return { addSample, isQuiet };
}

function listLevels(samples) {
  return samples.map(({ levelDb }) => levelDb);
}

function getStartMs(sample) {
  return sample.elapsedMs - METERING_INTERVAL_MS;
}

/** Returns the samples that cover the last windowMs, or null if all samples cover less. */
function getLatestWindow(samples, windowMs) {
  const windowStartMs = samples.at(-1).elapsedMs - windowMs;
  const startIndex = samples.findLastIndex((sample) => getStartMs(sample) <= windowStartMs);
  return startIndex === -1 ? null : samples.slice(startIndex);
}

function estimateNoiseFloor(validSamples, pauseDb) {
  const sortedLevelsDb = new Float64Array(listLevels(validSamples)).sort();
  const quantileDb = sortedLevelsDb[Math.floor((sortedLevelsDb.length - 1) * NOISE_FLOOR_QUANTILE)];
  // In a turn with few pauses the quantile is a speech level, so pauseDb limits it.
  const noiseFloorDb = Math.min(quantileDb, pauseDb + MAX_FLOOR_ABOVE_PAUSE_DB);
  return Math.max(noiseFloorDb, MIN_NOISE_FLOOR_DB);
}

/** Returns the interval from the first to the last speech, or null if there is no speech. */
function findSpeechInterval(syllableWindows, noiseFloorDb, peakDb) {
  const rangeDb = peakDb - noiseFloorDb;
  if (rangeDb < MIN_PEAK_ABOVE_FLOOR_DB) return null;

  const thresholdDb = noiseFloorDb + THRESHOLD_RATIO * rangeDb;
  const maxMarginDb = MAX_MARGIN_RATIO * rangeDb;
  const isSustained = (samples) => samples.every(({ levelDb }) => levelDb > thresholdDb);
  const isActive = (samples) => sumMargins(samples, thresholdDb, maxMarginDb) > 0;

  // Hysteresis: a whole window above the threshold starts speech; its mean alone continues it.
  const firstWindow = syllableWindows.find(isSustained);
  const lastWindow = syllableWindows.findLast(isActive);
  // A window that is only partly above the threshold is centered on the end of the speech.
  const endIndex = isSustained(lastWindow) ? -1 : Math.floor((lastWindow.length - 1) / 2);
  // Speech that begins at the second sample had its first one dropped as tap noise.
  const onsetMs = getStartMs(firstWindow[0]);
  const startMs = onsetMs <= METERING_INTERVAL_MS ? 0 : onsetMs;
  return { startMs, endMs: lastWindow.at(endIndex).elapsedMs, thresholdDb };
}

/** Sums levelDb - thresholdDb, clamped so that one click or dropout cannot dominate the sum. */
function sumMargins(samples, thresholdDb, maxMarginDb) {
  return listLevels(samples)
    .map((levelDb) => Math.max(-maxMarginDb, Math.min(maxMarginDb, levelDb - thresholdDb)))
    .reduce((sumDb, marginDb) => sumDb + marginDb);
}
