import ADVANCE_TABLE from './advances.generated.json';
import { GLYPH_UNITS_PER_EM } from './getGlyph';

const FIRST_COMBINING_MARK = 0x300;
const LAST_COMBINING_MARK = 0x36f;
const FIRST_FULL_WIDTH_CHARACTER = 0x2e80;
// Wider than most letters, because a gap before a chord's syllable reads better than an overlap.
const ESTIMATED_ADVANCE = 700;

// The system font draws characters outside the table, so their advance is an estimate.
function getAdvance(ranges, codeUnit) {
  for (let index = 0; index < ranges.length; index += 1) {
    const advance = ranges[index].advances[codeUnit - ranges[index].firstCodePoint];
    if (advance !== undefined) return advance;
  }
  if (codeUnit >= FIRST_COMBINING_MARK && codeUnit <= LAST_COMBINING_MARK) return 0;
  return codeUnit >= FIRST_FULL_WIDTH_CHARACTER ? GLYPH_UNITS_PER_EM : ESTIMATED_ADVANCE;
}

/**
 * Returns the width of `text` without kerning, in the units of `size`. `font` is `regular`,
 * `bold`, `italic`, `chord` or `mono`.
 *
 * @example measureText('tab', 'mono', 10) // 18
 */
export function measureText(text, font, size) {
  const ranges = ADVANCE_TABLE[font];
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    width += getAdvance(ranges, text.charCodeAt(index));
  }
  return (width * size) / GLYPH_UNITS_PER_EM;
}
