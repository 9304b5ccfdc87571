// Each entry is [advance, xMin, xMax, yMin, yMax, outline] in GLYPH_UNITS_PER_EM. Outlines stay
// strings until they are drawn, so loading the table costs no parsing.
import GLYPH_TABLE from './glyphs.generated.json';

export const GLYPH_UNITS_PER_EM = 1000;

const glyphCache = { music: new Map(), chord: new Map() };

function createGlyph([advance, xMin, xMax, yMin, yMax, outline]) {
  return {
    advance: advance / GLYPH_UNITS_PER_EM,
    xMin: xMin / GLYPH_UNITS_PER_EM,
    xMax: xMax / GLYPH_UNITS_PER_EM,
    yMin: yMin / GLYPH_UNITS_PER_EM,
    yMax: yMax / GLYPH_UNITS_PER_EM,
    outline,
  };
}

/**
 * Returns one character of the `music` (Bravura) or `chord` (Barlow Condensed) font, or null when
 * the table lacks it; scripts/extractGlyphs.js lists the ranges. Metrics are in em, and `yMax` is
 * the height above the baseline. `outline` is SVG path data in GLYPH_UNITS_PER_EM with y down.
 *
 * @example getGlyph('music', '\uE0A4').advance // 0.295
 */
export function getGlyph(font, character) {
  const cachedGlyph = glyphCache[font].get(character);
  if (cachedGlyph) return cachedGlyph;
  const entry = GLYPH_TABLE[font][character];
  if (!entry) return null;
  const glyph = createGlyph(entry);
  glyphCache[font].set(character, glyph);
  return glyph;
}
