import { layoutChordSymbol } from '../../lib/charts/layoutChordSymbol';
import { getGlyph } from '../../lib/glyphs/getGlyph';
import { sumValues } from '../../lib/numbers';

export const KEY_ICON_SIZE = 40;

const CENTER = KEY_ICON_SIZE / 2;
const NOTE_SIZE = 27;
const BARLINE_HEIGHT = 24;
const BARLINE_GAP = 3;
const BARLINE_PART_WIDTHS = { thin: 1.6, thick: 4, dots: 3.6 };

/** Returns a SMuFL glyph whose ink is centred on `x` and `y`. */
function createGlyph(character, size, x = CENTER, y = CENTER) {
  const { xMin, xMax, yMin, yMax } = getGlyph('music', character);
  return {
    type: 'glyph',
    font: 'music',
    character,
    size,
    x: x - ((xMin + xMax) / 2) * size,
    y: y + ((yMin + yMax) / 2) * size,
  };
}

/** The font's barlines are too fine for a key, so these are built from `parts`, left to right. */
function createBarlineIcon(parts) {
  const advances = parts.map((part) => BARLINE_PART_WIDTHS[part] + BARLINE_GAP);
  const sumAdvances = (count) => sumValues(advances.slice(0, count));
  const left = CENTER - (sumAdvances(parts.length) - BARLINE_GAP) / 2;
  return parts.flatMap((part, index) => {
    const rect = { type: 'rect', x: left + sumAdvances(index), width: BARLINE_PART_WIDTHS[part] };
    if (part !== 'dots') return { ...rect, y: CENTER - BARLINE_HEIGHT / 2, height: BARLINE_HEIGHT };
    const dot = { ...rect, height: rect.width, radius: rect.width / 2 };
    return [-1.5, 0.5].map((offset) => ({ ...dot, y: CENTER + offset * rect.width }));
  });
}

function createChordIcon() {
  const options = { x: 0, y: CENTER + 7, size: 20 };
  const { width } = layoutChordSymbol('Cm7', options);
  return layoutChordSymbol('Cm7', { ...options, x: CENTER - width / 2 }).shapes;
}

/** The display list of each palette key, in a square of KEY_ICON_SIZE. */
export const KEY_ICONS = {
  whole: [createGlyph('\uE1D2', NOTE_SIZE + 3)],
  half: [createGlyph('\uE1D3', NOTE_SIZE)],
  quarter: [createGlyph('\uE1D5', NOTE_SIZE)],
  eighth: [createGlyph('\uE1D7', NOTE_SIZE)],
  sixteenth: [createGlyph('\uE1D9', NOTE_SIZE)],
  dot: [createGlyph('\uE1D5', NOTE_SIZE, 17), createGlyph('\uE1E7', 36, 27, 30)],
  rest: [createGlyph('\uE4E5', 32)],
  tie: [
    createGlyph('\uE1D5', 23, 10, 17),
    createGlyph('\uE1D5', 23, 30, 17),
    { type: 'path', d: 'M10 31Q20 39 30 31Q20 36 10 31Z' },
  ],
  flat: [createGlyph('\uE260', 34)],
  natural: [createGlyph('\uE261', 34)],
  sharp: [createGlyph('\uE262', 34)],
  single: createBarlineIcon(['thin']),
  double: createBarlineIcon(['thin', 'thin']),
  repeatStart: createBarlineIcon(['thick', 'thin', 'dots']),
  repeatEnd: createBarlineIcon(['dots', 'thin', 'thick']),
  final: createBarlineIcon(['thin', 'thick']),
  chord: createChordIcon(),
};
