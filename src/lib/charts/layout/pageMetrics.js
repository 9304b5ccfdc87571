// Every length is in page units. Rows scale the lengths of bars and chords by their `scale`.

export const BOTTOM_MARGIN = 24;

/** The left margin is wider, because it holds the time signature. */
export const CONTENT_LEFT = 68;
export const CONTENT_RIGHT = 968;
export const CONTENT_WIDTH = CONTENT_RIGHT - CONTENT_LEFT;

export const BAR_HEIGHT = 80;
export const CHORD_SIZE = 64;
export const CHORD_BASELINE = 62;

/** The distance from one row of bars to the next on a page that has room to spare. */
export const ROW_PITCH = 145;
