import turnLimits from '../generated/turnLimits.json';
import { estimateChargeSec } from './chargeEstimate';

// A shorter recording is a double tap, and Android cannot stop a recorder that early.
const MIN_RECORDING_MS = 500;
const NO_SPEECH_TIMEOUT_MS = 6000;
const CAP_WARNING_MS = 5000;
// A handover between Wi-Fi and mobile data reads as a brief outage.
const OFFLINE_GRACE_MS = 2000;

/**
 * @typedef {'complete'|'nothingHeard'|'lengthCap'|'noSpeechAtCap'|'balanceCap'|'offline'} RecordingOutcome
 * @typedef {'tapToFinish'|'lengthCap'|'balanceCap'} RecordingWarning
 */

/**
 * Decides, for one metering sample, whether a recording closes and what its speaker is told.
 * @param {object} state
 * @param {number} state.durationMs
 * @param {number} state.speechDurationMs 0 while the detector has found no speech.
 * @param {number} state.offlineMs For how long the phone has been offline.
 * @param {boolean} state.isEndOfSpeech
 * @param {boolean} state.isQuiet The metering is valid and shows that nobody spoke.
 * @param {boolean} state.isFinishRequested The speaker tapped, or released a hold.
 * @param {import('./chargeEstimate').TurnRoute} state.route
 * @param {number} state.balanceSec
 * @returns {{speechMs: number, outcome?: RecordingOutcome, warning?: RecordingWarning}}
 */
export function assessRecording(state) {
  const { durationMs, speechDurationMs, isFinishRequested, route, balanceSec } = state;
  const hasSpeech = speechDurationMs > 0;
  const isAwaitingSpeech = !hasSpeech && durationMs < NO_SPEECH_TIMEOUT_MS;
  const isOffline = state.offlineMs >= OFFLINE_GRACE_MS;
  // Without usable metering, the whole recording counts as speech.
  const speechMs = hasSpeech ? speechDurationMs : durationMs;

  if (durationMs < MIN_RECORDING_MS || (!hasSpeech && state.isQuiet)) {
    const shouldClose = isFinishRequested || isOffline || durationMs >= NO_SPEECH_TIMEOUT_MS;
    return shouldClose ? { speechMs: 0, outcome: 'nothingHeard' } : { speechMs: 0 };
  }

  const chargedMs = Math.max(speechMs, durationMs - turnLimits.maxFreeSilenceMs);
  const reachesBalanceIn = (delayMs) => estimateChargeSec(chargedMs + delayMs, route) >= balanceSec;
  const reachesLengthIn = (delayMs) => durationMs + delayMs >= turnLimits.maxRecordingMs;

  if (isFinishRequested || state.isEndOfSpeech) return { speechMs, outcome: 'complete' };
  if (isOffline) return { speechMs, outcome: 'offline' };
  if (reachesBalanceIn(0) && !isAwaitingSpeech) return { speechMs, outcome: 'balanceCap' };
  if (reachesLengthIn(0)) return { speechMs, outcome: hasSpeech ? 'lengthCap' : 'noSpeechAtCap' };
  if (reachesBalanceIn(CAP_WARNING_MS)) return { speechMs, warning: 'balanceCap' };
  if (reachesLengthIn(CAP_WARNING_MS)) return { speechMs, warning: 'lengthCap' };
  if (!hasSpeech && !isAwaitingSpeech) return { speechMs, warning: 'tapToFinish' };
  return { speechMs };
}
