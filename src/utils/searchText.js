// Thai, Indic and kana marks are absent: they distinguish words, and nobody omits them.
const IGNORED_CHARACTERS = new RegExp(
  [
    '[\\u0300-\\u036F]', // Latin, Greek and Cyrillic accents
    '[\\u0591-\\u05BD\\u05BF-\\u05C7]', // Hebrew points
    '[\\u064B-\\u065F\\u0670\\u0640]', // Arabic vowel marks, hamza marks and tatweel
    '\\u093C', // Devanagari nukta
    '[\\u00AD\\u200B-\\u200F]', // Soft hyphen, zero-width characters and direction marks
  ].join('|'),
  'g',
);

// Variants that Unicode decomposition leaves distinct, keyed by the form that replaces them.
const VARIANTS_BY_REPLACEMENT = {
  ae: 'æ',
  d: 'đ',
  i: 'ı',
  l: 'ł',
  o: 'ø',
  oe: 'œ',
  ss: 'ß',
  σ: 'ς',
  '\u0647': '\u0629', // Heh for teh marbuta
  '\u064A': '\u0649', // Yeh for alef maksura
  "'": '‘’‚ʼ׳',
  '"': '“”„«»״',
  '-': '‐–—־',
};
const REPLACEMENTS = new Map(
  Object.entries(VARIANTS_BY_REPLACEMENT).flatMap(([replacement, variants]) =>
    [...variants].map((variant) => [variant, replacement]),
  ),
);

// Each term adds an SQL condition, and SQLite limits the depth of an expression.
const MAX_TERM_COUNT = 50;

/**
 * Folds case, accents, character width and typographic punctuation. Stored turns hold the result,
 * so a change here needs a migration of `turns.search_text`.
 * @param {string} text
 */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[^ -~]/g, (character) => REPLACEMENTS.get(character) ?? character)
    .normalize('NFC');
}

/**
 * @param {string} searchText As typed.
 * @returns {string[]} Its distinct normalized words.
 */
export function parseSearchTerms(searchText) {
  const words = normalizeSearchText(searchText).match(/\S+/g) ?? [];
  return [...new Set(words)].slice(0, MAX_TERM_COUNT);
}
