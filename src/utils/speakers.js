/** @typedef {'A'|'B'} Speaker A is the owner, B the partner. */

export const OWNER = 'A';
export const PARTNER = 'B';

/**
 * @param {{langA: string, langB: string}} conversation
 * @param {Speaker} speaker
 */
export function getLanguagePair({ langA, langB }, speaker) {
  return speaker === OWNER
    ? { sourceLang: langA, targetLang: langB }
    : { sourceLang: langB, targetLang: langA };
}

/** The speaker reads their own words, and the listener the translation. */
export function getTextForReader(turn, reader) {
  return turn.speaker === reader ? turn.sourceText : turn.translatedText;
}
