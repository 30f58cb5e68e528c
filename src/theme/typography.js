import { getLanguage } from '../utils/languages';

/** `maxScale` limits the system text size: styles that are already large grow less. */
export const textVariants = {
  display: { fontSize: 34, lineHeight: 40, weight: 800, maxScale: 1.3 },
  title: { fontSize: 24, lineHeight: 31, weight: 700, maxScale: 1.5 },
  headline: { fontSize: 17, lineHeight: 22, weight: 700, maxScale: 2 },
  body: { fontSize: 16, lineHeight: 22, weight: 500, maxScale: 2 },
  secondary: { fontSize: 15, lineHeight: 21, weight: 500, maxScale: 2 },
  label: { fontSize: 15, lineHeight: 20, weight: 700, maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, weight: 600, maxScale: 2 },
};

/** @typedef {keyof typeof textVariants} TextVariant */

const MANROPE_SCRIPTS = ['Latn', 'Cyrl', 'Grek'];
const MANROPE_FAMILIES = {
  500: 'Manrope_500Medium',
  600: 'Manrope_600SemiBold',
  700: 'Manrope_700Bold',
  800: 'Manrope_800ExtraBold',
};
// Android clips marks above and below a tight line, as in Thai, Hindi, Bengali and Arabic.
const TALL_LINE_HEIGHT_RATIO = 1.5;

/**
 * @param {TextVariant} variant
 * @param {string} languageCode Selects the font by the language's script.
 */
export function getFontStyle(variant, languageCode) {
  const { fontSize, lineHeight, weight } = textVariants[variant];
  const { script } = getLanguage(languageCode);
  if (MANROPE_SCRIPTS.includes(script)) {
    return { fontSize, lineHeight, fontFamily: MANROPE_FAMILIES[weight] };
  }
  const size = { fontSize, lineHeight: Math.round(fontSize * TALL_LINE_HEIGHT_RATIO) };
  if (script === 'Jpan') {
    return { ...size, fontFamily: 'NotoSansJP_600SemiBold' };
  }
  return { ...size, fontWeight: String(weight) };
}
