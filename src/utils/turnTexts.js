import { getTextForReader, OWNER, PARTNER } from './speakers';

/** @typedef {{text: string, language: string}} TurnText */

/**
 * Pairs each reader's text of a turn with its language.
 * @param {{speaker: 'A'|'B', sourceText: string, translatedText: string}} turn
 * @param {{langA: string, langB: string}} conversation
 * @returns {{owner: TurnText, partner: TurnText}}
 */
export function getTurnTexts(turn, { langA, langB }) {
  return {
    owner: { text: getTextForReader(turn, OWNER), language: langA },
    partner: { text: getTextForReader(turn, PARTNER), language: langB },
  };
}
