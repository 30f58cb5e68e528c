import { radii } from '../../theme/layout';

/**
 * The reader's own words sit on the right and translations on the left, each with a tail.
 * @param {boolean} isOwn
 * @param {typeof import('../../theme/palettes').lightPalette} colors
 */
export function getBubbleStyle(isOwn, colors) {
  const side = isOwn
    ? { alignSelf: 'flex-end', borderBottomRightRadius: radii.tail }
    : { alignSelf: 'flex-start', borderBottomLeftRadius: radii.tail };
  return {
    ...side,
    maxWidth: '94%',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.card,
    backgroundColor: isOwn ? colors.surfaceVariant : colors.surface,
  };
}
