import { getGlyph } from '../glyphs/getGlyph';

// The drawn symbols are outlines in a square whose side is 1 and whose centre is the origin.
const FLAG_POLYGONS = [
  [
    [-0.4, -0.48],
    [-0.3, -0.48],
    [-0.3, 0.5],
    [-0.4, 0.5],
  ],
  [
    [-0.3, -0.44],
    [0.44, -0.44],
    [0.24, -0.16],
    [0.44, 0.12],
    [-0.3, 0.12],
  ],
];
const SCISSORS_POLYGONS = [
  [
    [-0.2, -0.2],
    [0.56, 0.3],
    [0.34, 0.3],
    [-0.25, -0.1],
  ],
  [
    [-0.25, 0.1],
    [0.34, -0.3],
    [0.56, -0.3],
    [-0.2, 0.2],
  ],
];
const SCISSORS_RINGS = [
  [-0.36, -0.25],
  [-0.36, 0.25],
];
const RING_RADIUS = 0.15;
const RING_THICKNESS = 0.08;
const RING_SIDE_COUNT = 16;
// The side of that square, as a fraction of the music font's em.
const DRAWN_SYMBOL_SIZE = 0.55;

/** The symbols that a cue can carry, in the order that the cue sheet offers them. */
export const CUE_SYMBOLS = [
  { id: 'flag', label: 'Flag', polygons: FLAG_POLYGONS },
  { id: 'glasses', label: 'Glasses', character: '\uEC62' },
  { id: 'breath', label: 'Breath', character: '\uE4CE' },
  { id: 'caesura', label: 'Caesura', character: '\uE4D1' },
  { id: 'fermata', label: 'Fermata', character: '\uE4C0' },
  { id: 'cut', label: 'Cut', polygons: SCISSORS_POLYGONS, rings: SCISSORS_RINGS },
  { id: 'pp', label: 'Pianissimo', character: '\uE52B' },
  { id: 'p', label: 'Piano', character: '\uE520' },
  { id: 'mp', label: 'Mezzo piano', character: '\uE52C' },
  { id: 'mf', label: 'Mezzo forte', character: '\uE52D' },
  { id: 'f', label: 'Forte', character: '\uE522' },
  { id: 'ff', label: 'Fortissimo', character: '\uE52F' },
  { id: 'flat', label: 'Flat', character: '\uE260' },
  { id: 'natural', label: 'Natural', character: '\uE261' },
  { id: 'sharp', label: 'Sharp', character: '\uE262' },
  { id: 'crescendo', label: 'Crescendo', character: '\uE53E' },
  { id: 'diminuendo', label: 'Diminuendo', character: '\uE53F' },
  { id: 'accent', label: 'Accent', character: '\uE4A0' },
  { id: 'segno', label: 'Segno', character: '\uE047' },
  { id: 'coda', label: 'Coda', character: '\uE048' },
  { id: 'downBow', label: 'Down bow', character: '\uE610' },
  { id: 'upBow', label: 'Up bow', character: '\uE612' },
  { id: 'trill', label: 'Trill', character: '\uE566' },
  { id: 'pedal', label: 'Pedal', character: '\uE650' },
];

/**
 * Returns the symbol with this id, or null when `symbolId` is null or unknown.
 *
 * @example findCueSymbol('fermata').label // 'Fermata'
 */
export function findCueSymbol(symbolId) {
  return CUE_SYMBOLS.find((symbol) => symbol.id === symbolId) ?? null;
}

/**
 * Returns the size of a symbol as a fraction of the music font's em.
 *
 * @example measureCueSymbol(findCueSymbol('flag')) // { width: 0.55, height: 0.55 }
 */
export function measureCueSymbol(symbol) {
  if (!symbol.character) return { width: DRAWN_SYMBOL_SIZE, height: DRAWN_SYMBOL_SIZE };
  const { xMin, xMax, yMin, yMax } = getGlyph('music', symbol.character);
  return { width: xMax - xMin, height: yMax - yMin };
}

function listRingVertices([centerX, centerY]) {
  return Array.from({ length: RING_SIDE_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / RING_SIDE_COUNT;
    return [centerX + RING_RADIUS * Math.cos(angle), centerY + RING_RADIUS * Math.sin(angle)];
  });
}

/**
 * Returns the shapes of a symbol, centred on `x` and `y`. `size` is the music font's em.
 *
 * @example createCueSymbolShapes(findCueSymbol('coda'), { x: 20, y: 20, size: 40, color: 'red' })
 */
export function createCueSymbolShapes(symbol, { x, y, size, color }) {
  if (symbol.character) {
    const { xMin, xMax, yMin, yMax } = getGlyph('music', symbol.character);
    const origin = { x: x - ((xMin + xMax) / 2) * size, y: y + ((yMin + yMax) / 2) * size };
    return [{ type: 'glyph', font: 'music', character: symbol.character, ...origin, size, color }];
  }

  const side = size * DRAWN_SYMBOL_SIZE;
  const formatVertex = ([unitX, unitY]) =>
    `${(x + unitX * side).toFixed(1)} ${(y + unitY * side).toFixed(1)}`;
  const createPath = (vertices) => ({
    type: 'path',
    d: `M${vertices.map(formatVertex).join('L')}Z`,
    color,
  });
  const rings = (symbol.rings ?? []).map((center) => ({
    ...createPath(listRingVertices(center)),
    strokeWidth: RING_THICKNESS * side,
  }));
  return [...symbol.polygons.map(createPath), ...rings];
}
