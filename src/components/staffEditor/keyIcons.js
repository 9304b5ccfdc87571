import { layoutChordSymbol } from '../../lib/charts/layoutChordSymbol';
import { getGlyph } from '../../lib/glyphs/getGlyph';

export const KEY_ICON_SIZE = 40;

const CENTER = KEY_ICON_SIZE / 2;
const NOTE_SIZE = 27;
const BARLINE_SIZE = 24;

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
  single: [createGlyph('\uE030', BARLINE_SIZE)],
  double: [createGlyph('\uE031', BARLINE_SIZE)],
  repeatStart: [createGlyph('\uE040', BARLINE_SIZE)],
  repeatEnd: [createGlyph('\uE041', BARLINE_SIZE)],
  final: [createGlyph('\uE032', BARLINE_SIZE)],
  chord: createChordIcon(),
};
