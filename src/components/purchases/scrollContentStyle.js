import { SCREEN_MARGIN } from '../../theme/layout';

/** The content container of the four purchase screens. */
export const scrollContentStyle = {
  flexGrow: 1,
  gap: 12,
  paddingHorizontal: SCREEN_MARGIN,
  paddingBottom: 16,
};
