import turnLimits from '../generated/turnLimits.json';
import { getLanguage } from './languages';

/**
 * @typedef {object} TurnRoute
 * @property {string} sourceLang
 * @property {string} targetLang
 * @property {'voice_text'|'text'} outputMode
 */

/**
 * The seconds charged for 100 s of speech.
 * @param {TurnRoute} route
 */
export function getRatePercent({ sourceLang, targetLang, outputMode }) {
  const hasAudio = outputMode === 'voice_text' && getLanguage(targetLang).ttsAvailable;
  const surchargePercent = hasAudio ? turnLimits.synthesisSurchargePercent : 0;
  return getLanguage(sourceLang).rateFactorPercent + surchargePercent;
}

/** Speech is charged in whole tenths of a second, rounded down. */
export function roundSpeechMs(speechMs) {
  return Math.floor(speechMs / 100) * 100;
}

/**
 * Mirrors the server's charge. It multiplies integers, because ceil(50 * 1.1) is 56.
 * @param {number} speechMs
 * @param {TurnRoute} route
 */
export function estimateChargeSec(speechMs, route) {
  return Math.max(1, Math.ceil((roundSpeechMs(speechMs) * getRatePercent(route)) / 100_000));
}
