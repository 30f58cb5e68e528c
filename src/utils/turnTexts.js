/** @typedef {{text: string, language: string}} TurnText */

/**
 * Sorts a turn's original and translation by reader.
 * @param {{speaker: 'A'|'B', sourceText: string, translatedText: string}} turn
 * @param {{langA: string, langB: string}} conversation
 * @returns {{owner: TurnText, partner: TurnText}}
 */
export function getTurnTexts({ speaker, sourceText, translatedText }, { langA, langB }) {
  const isOwnerSpeaking = speaker === 'A';
  return {
    owner: { text: isOwnerSpeaking ? sourceText : translatedText, language: langA },
    partner: { text: isOwnerSpeaking ? translatedText : sourceText, language: langB },
  };
}
