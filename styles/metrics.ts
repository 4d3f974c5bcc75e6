export const SCREEN_MARGIN = 16;
/** Vertical gap between the cards of a screen. */
export const SECTION_GAP = 12;
/** Horizontal padding inside a card. */
export const CARD_PADDING = 14;

export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 54;
export const ROW_HEIGHT = 50;
/** Height of a row with an icon tile or a subtitle. */
export const TALL_ROW_HEIGHT = 68;

/** Windows narrower than this get denser rows and cards. */
export const NARROW_WINDOW_WIDTH = 360;
/** In windows shorter than this, full-size hero artwork would push content out of view. */
export const SHORT_WINDOW_HEIGHT = 760;

export const RADII = {
  header: 32,
  sheet: 28,
  gradientCard: 24,
  card: 20,
  button: 16,
  field: 14,
  pill: 999,
};

export const DISABLED_OPACITY = 0.4;
export const TRANSITION_MS = 200;
