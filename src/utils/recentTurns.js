import turnLimits from '../generated/turnLimits.json';
import { getLanguagePair } from './speakers';

function countCharacters(turns) {
  return turns.reduce((sum, turn) => sum + turn.sourceText.length + turn.translatedText.length, 0);
}

/** Selects the newest finished turns that fit the API's limits on `recentTurns`, oldest first. */
export function selectRecentTurns(conversation, turns) {
  const recentTurns = turns
    .filter((turn) => turn.status === 'done')
    .slice(-turnLimits.maxRecentTurnCount);
  while (countCharacters(recentTurns) > turnLimits.maxRecentTurnCharacters) recentTurns.shift();

  return recentTurns.map(({ speaker, sourceText, translatedText }) => ({
    sourceLang: getLanguagePair(conversation, speaker).sourceLang,
    sourceText,
    translatedText,
  }));
}
