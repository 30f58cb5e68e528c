import { normalizeSearchText, parseSearchTerms } from './searchText';
import { getTextForReader, OWNER, PARTNER } from './speakers';

/** @typedef {{text: string, isMatch: boolean}} PreviewSegment */

// A character with its combining marks; Hermes has no Intl.Segmenter.
const GRAPHEME_PATTERN = /\P{M}\p{M}*/gu;
const SENTENCE_END_PATTERN = /[.!?؟।]\s+|[。！？]/;
// CJK characters are twice as wide as others.
const WIDE_CHARACTER_PATTERN = /[\u3000-\uD7AF]/g;
// About one line of the preview, in narrow characters.
const MAX_CONTEXT_WIDTH = 30;

/** @returns {Set<number>} The indexes in `normalizedText` that an occurrence of a term covers. */
function findMatchedIndexes(normalizedText, searchTerms) {
  const matchedIndexes = new Set();
  for (const term of searchTerms) {
    let startIndex = normalizedText.indexOf(term);
    while (startIndex !== -1) {
      for (let offset = 0; offset < term.length; offset += 1) {
        matchedIndexes.add(startIndex + offset);
      }
      startIndex = normalizedText.indexOf(term, startIndex + term.length);
    }
  }
  return matchedIndexes;
}

/**
 * Normalization changes lengths, as from ß to ss, so matches are mapped back by grapheme.
 * @returns {PreviewSegment[]}
 */
function splitAtMatches(text, searchTerms) {
  const graphemes = text.match(GRAPHEME_PATTERN) ?? [];
  const normalizedGraphemes = graphemes.map(normalizeSearchText);
  const matchedIndexes = findMatchedIndexes(normalizedGraphemes.join(''), searchTerms);

  const segments = [{ text: '', isMatch: false }];
  let normalizedIndex = 0;
  graphemes.forEach((grapheme, graphemeIndex) => {
    const isMatch = matchedIndexes.has(normalizedIndex);
    if (segments.at(-1).isMatch !== isMatch) segments.push({ text: '', isMatch });
    segments.at(-1).text += grapheme;
    normalizedIndex += normalizedGraphemes[graphemeIndex].length;
  });
  return segments;
}

function measureWidth(text) {
  return text.length + (text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
}

/** Shortens the text before a match to the end of its own sentence, so that the match is visible. */
function trimLeadingContext(text) {
  const sentenceStart = text.split(SENTENCE_END_PATTERN).at(-1);
  if (measureWidth(sentenceStart) <= MAX_CONTEXT_WIDTH) return sentenceStart;

  const graphemes = sentenceStart.match(GRAPHEME_PATTERN).slice(-MAX_CONTEXT_WIDTH / 2);
  const partialWordPattern = /^\S*\s/;
  return `…${graphemes.join('').replace(partialWordPattern, '')}`;
}

/**
 * Builds a History row's preview: the first turn in the owner's language or, during a search,
 * the sentence that matched in the language that matched.
 * @param {import('../storage/conversationRepository').ConversationSummary} conversation
 * @param {string} searchText
 * @returns {{language: string, segments: PreviewSegment[]}}
 */
export function buildPreview({ previewTurn, langA, langB }, searchText) {
  const owner = { text: getTextForReader(previewTurn, OWNER), language: langA };
  const partner = { text: getTextForReader(previewTurn, PARTNER), language: langB };
  const searchTerms = parseSearchTerms(searchText);
  if (searchTerms.length === 0) {
    return { language: owner.language, segments: [{ text: owner.text, isMatch: false }] };
  }

  function countMatchedTerms({ text }) {
    const normalizedText = normalizeSearchText(text);
    return searchTerms.filter((term) => normalizedText.includes(term)).length;
  }

  const { text, language } =
    countMatchedTerms(partner) > countMatchedTerms(owner) ? partner : owner;
  // The whole phrase is a term too, so that its highlight covers the spaces.
  const highlightTerms = [...searchTerms, searchTerms.join(' ')];
  const [context, ...remainingSegments] = splitAtMatches(text, highlightTerms);
  const segments = [{ ...context, text: trimLeadingContext(context.text) }, ...remainingSegments];
  return { language, segments: segments.filter((segment) => segment.text !== '') };
}
