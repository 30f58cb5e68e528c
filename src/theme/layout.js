export const SCREEN_MARGIN = 20;
export const MAX_CONTENT_WIDTH = 800;
export const MIN_TOUCH_SIZE = 44;
export const LARGE_BUTTON_HEIGHT = 64;
/** Limits the system text size in controls that can neither wrap nor scroll. */
export const CONTROL_MAX_FONT_SCALE = 1.3;

export const radii = { tail: 6, banner: 16, card: 20, panel: 28, capsule: 999 };

export const pressedStyle = { opacity: 0.7 };

/** Centers a column and limits its width on tablets. */
export const contentColumnStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
};
