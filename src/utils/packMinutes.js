import { getRatePercent } from './chargeEstimate';

/** @param {{seconds: number}} pack A pack or a purchase. */
export function getPackMinutes({ seconds }) {
  return Math.floor(seconds / 60);
}

/**
 * The whole minutes of speech that a pack pays for, if both people speak equally long.
 * @param {{seconds: number}} pack
 * @param {{langA: string, langB: string, outputMode: 'voice_text'|'text'}} settings
 */
export function estimateSpeechMinutes({ seconds }, { langA, langB, outputMode }) {
  const ownerPercent = getRatePercent({ sourceLang: langA, targetLang: langB, outputMode });
  const partnerPercent = getRatePercent({ sourceLang: langB, targetLang: langA, outputMode });
  const averagePercent = (ownerPercent + partnerPercent) / 2;
  return Math.floor((seconds * 100) / (averagePercent * 60));
}
