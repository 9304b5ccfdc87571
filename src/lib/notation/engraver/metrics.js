// The engraver works in VexFlow's units, with y = 0 on the top line of a staff and y growing down.
export const STAFF_SPACE = 10;
export const STAFF_HEIGHT = 4 * STAFF_SPACE;
export const MUSIC_FONT_SIZE = 4 * STAFF_SPACE;
export const NOTEHEAD_WIDTH = 11.8;

export const STAFF_LINE_THICKNESS = 1.1;
export const THIN_LINE_THICKNESS = 1.2;

export const LYRIC_SIZE = 17;
export const CHORD_SIZE = 28;
export const WORDS_SIZE = 16;

// A side of the staff, and a stem direction. Both are VexFlow's values.
export const UP = 1;
export const DOWN = -1;

/** Returns the y of a staff position, which counts lines and spaces up from the middle line. */
export function getPositionY(position) {
  return (STAFF_HEIGHT - position * STAFF_SPACE) / 2;
}

/** Returns whichever y lies further toward `side`. */
export function getOutermostY(side, firstY, secondY) {
  return side === UP ? Math.min(firstY, secondY) : Math.max(firstY, secondY);
}
