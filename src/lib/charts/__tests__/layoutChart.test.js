import { measureText } from '../../glyphs/measureText';
import { layoutChart } from '../layoutChart';
import { layoutChordSymbol } from '../layoutChordSymbol';
import { getShapeBox } from './shapeBoxes';

const FOUR_BARS = '| C | Am | F | 4G7 S |';

const layoutPage = (source, options, score) => layoutChart({ source, ...score }, options).pages[0];
const findGlyph = (page, character) => page.shapes.find((shape) => shape.character === character);
const findText = (page, start) => page.shapes.find(({ text }) => text?.startsWith(start));
const countRows = (page) => new Set(page.anchors.map(({ y }) => y)).size;
const repeatLine = (line, count) => Array(count).fill(line).join('\n');

describe('what the page shows', () => {
  test.each([
    ['the chords as typed', {}, '| C | Am | F | quarter G7 space |'],
    ['a transposition', { transposeSemitones: 2 }, '| D | Bm | G | quarter A7 space |'],
    ['the shapes for a capo', { capoFret: 5 }, '| G | Em | C | quarter D7 space |'],
    ['an E flat part', { instrument: 'Eb' }, '| A | F♯m | D | quarter E7 space |'],
    [
      'Nashville numbers in any key',
      { showsNashvilleNumbers: true, transposeSemitones: 3 },
      '| 1 | 6m | 4 | quarter 57 space |',
    ],
  ])('shows %s', (_, options, expected) => {
    expect(layoutPage(FOUR_BARS, options).description).toBe(expected);
  });

  test('transposes neither sections nor signs', () => {
    const page = layoutPage('[Coda] | C Fine | [Bridge] G D.S. |', { transposeSemitones: 2 });
    expect(page.description).toBe('| [Coda] D Fine | [Bridge] A D.S. |');
  });

  test('shows imported shapes as typed when the capo and the transposition are equal', () => {
    expect(layoutPage('[E]la', {}, { capoFret: 2, transposeSemitones: 2 }).description).toBe(
      '[E]la',
    );
  });

  test('names the capo on the page', () => {
    expect(findText(layoutPage(FOUR_BARS, { capoFret: 3 }), 'Capo 3')).toBeDefined();
  });

  test('underlines an unknown token in red', () => {
    expect(layoutPage('| Fmja7 |').shapes.some(({ color }) => color === 'error')).toBe(true);
  });

  test('gives an empty chart one page', () => {
    expect(layoutChart({ source: '' }).pages).toHaveLength(1);
  });
});

describe('rows of bars', () => {
  test('puts four equal bars in a row', () => {
    const { anchors } = layoutPage(FOUR_BARS);
    expect(anchors.map(({ y, width }) => [y, width])).toEqual(Array(4).fill([anchors[0].y, 225]));
  });

  test('wraps a fifth bar without stretching it', () => {
    const { anchors } = layoutPage('C D E F G');
    expect(anchors[4]).toMatchObject({ x: anchors[0].x, width: anchors[0].width });
  });

  test('starts a row at a line break', () => {
    expect(countRows(layoutPage('| C |\n| G |'))).toBe(2);
  });

  test('puts two bars in a row at a large text size', () => {
    expect(countRows(layoutPage(FOUR_BARS, { textScale: 1.5 }))).toBe(2);
  });

  test('puts a second ending under the first', () => {
    const { anchors } = layoutPage('|: C | D | [1.] E | F :|\n| [2.] G | A |');
    expect(anchors[4].x).toBe(anchors[2].x);
  });

  test('condenses crowded chords before it shrinks them', () => {
    const glyph = findGlyph(layoutPage('| F#m7b5 Bb7b13 |'), 'F');
    expect([glyph.size, glyph.scaleX < 1]).toEqual([findGlyph(layoutPage('F'), 'F').size, true]);
  });

  test('condenses no further than 70%', () => {
    expect(findGlyph(layoutPage('| F#m7b5 B7b9 Ebmaj7 Ab7#11 |'), 'F').scaleX).toBe(0.7);
  });

  test('draws B flat 9 and B with a flat 9 differently', () => {
    const listCharacters = (symbol) =>
      layoutChordSymbol(symbol, { x: 0, y: 0, size: 1 }).shapes.map(({ character }) => character);
    expect(listCharacters('B(b9)')).not.toEqual(listCharacters('Bb9'));
  });
});

describe('alternate chords', () => {
  const listAlternateGlyphs = ({ shapes, anchors }) =>
    shapes.filter(({ font, y }) => font === 'chord' && y < anchors[0].y);

  test.each([
    ['over a repeat sign', '| % (Bbm7) (Eb7) | C |'],
    ['that are too many for it', '| C (Fm7) (F#m7) (Gm7) (Abmaj7) (A6) | C |'],
  ])('keeps chords %s within their bar', (_, source) => {
    const page = layoutPage(source);
    expect(getShapeBox(listAlternateGlyphs(page).at(-1)).right).toBeLessThan(page.anchors[1].x);
  });

  test('puts those of one bar in one pair of parentheses', () => {
    const glyphs = listAlternateGlyphs(layoutPage('| C (A) F (D) |'));
    expect(glyphs.map(({ character }) => character).join('')).toBe('(AD)');
  });

  test('puts one over the chord that it follows', () => {
    const page = layoutPage('| C F (D) |');
    expect(findGlyph(page, '(').x).toBe(findGlyph(page, 'F').x);
  });
});

describe('a tall page', () => {
  const TALL = { pageHeight: 1900 };

  test('is filled by a 32-bar tune', () => {
    const { y, height } = layoutPage(repeatLine(FOUR_BARS, 8), TALL).anchors.at(-1);
    expect((y + height) / TALL.pageHeight).toBeGreaterThan(0.85);
  });

  test('holds a tune that needs two standard pages', () => {
    expect(layoutChart({ source: repeatLine('| C | F | G | C |', 26) }, TALL).pages).toHaveLength(
      1,
    );
  });

  test('holds more lines of lyrics', () => {
    expect(layoutChart({ source: repeatLine('[C]la', 20) }, TALL).pages).toHaveLength(1);
  });

  test('leaves the words of a lyric at their x', () => {
    const getWordX = (options) => findText(layoutPage('fare[G]well', options), 'well').x;
    expect(getWordX(TALL)).toBe(getWordX({}));
  });
});

describe('pages', () => {
  test('fits a 32-bar tune with a section on each row on one page', () => {
    expect(layoutChart({ source: repeatLine('[A] | C | F | G | C |', 8) }).pages).toHaveLength(1);
  });

  test('shrinks a slightly longer tune to one page', () => {
    expect(layoutChart({ source: repeatLine('| C | F | G | C |', 14) }).pages).toHaveLength(1);
  });

  test('keeps a shrunken tune on one page at a smaller text size', () => {
    const source = repeatLine('| C | F | G | C |', 18);
    expect(layoutChart({ source }, { textScale: 0.9 }).pages).toHaveLength(1);
  });

  test('fits three verses of four lines on a page', () => {
    const source = repeatLine(`[Verse]\n${repeatLine('[C]la', 4)}`, 3);
    expect(layoutChart({ source }).pages).toHaveLength(1);
  });

  test('moves a verse of four lines whole to the next page', () => {
    const source = `${repeatLine('[C]la', 11)}\n[Verse]\n${repeatLine('[C]la', 4)}`;
    expect(layoutChart({ source }).pages.map(({ anchors }) => anchors.length)).toEqual([11, 4]);
  });

  test('counts anchors through every page', () => {
    const { pages } = layoutChart({ source: repeatLine('| C | F | G | C |', 30) });
    expect(pages.at(-1).anchors.at(-1).index).toBe(119);
  });

  test('never ends a page with a section label', () => {
    const { pages } = layoutChart({ source: repeatLine('[Verse]\n[C]one line', 40) });
    expect(pages.filter(({ description }) => description.endsWith('[Verse]'))).toEqual([]);
  });

  test('puts a system gap between two rows', () => {
    const { anchors, systemGaps } = layoutPage('| C |\n| G |');
    expect(systemGaps[0]).toBeGreaterThan(anchors[0].y + anchors[0].height);
    expect(systemGaps[0]).toBeLessThan(anchors[1].y);
  });
});

describe('lyrics', () => {
  test('keeps a chord over its syllable when the chord before it grows', () => {
    const page = layoutPage('[Cmaj7/E]A[G]mazing', { transposeSemitones: 1 }, { key: 'C' });
    expect(findGlyph(page, 'A').x).toBe(findText(page, 'mazing').x);
  });

  test('keeps a chord over its syllable on a wrapped row', () => {
    const page = layoutPage(`${'word '.repeat(30)}fare[G]well`);
    const [chord, syllable] = [findGlyph(page, 'G'), findText(page, 'well')];
    expect(chord.x).toBe(syllable.x);
    expect(syllable.y - chord.y).toBeCloseTo(35);
  });

  test('joins the syllables of a word that its chords do not pull apart', () => {
    const page = layoutPage('fare[G]well');
    expect(getShapeBox(findText(page, 'fare')).right).toBeCloseTo(findText(page, 'well').x);
  });

  test('puts a hyphen in a word that its chords pull slightly apart', () => {
    expect(findText(layoutPage('[G]re[D]ceive'), '-')).toBeDefined();
  });

  test('scales lyrics by textScale', () => {
    const getSize = (textScale) => findText(layoutPage('[C]la', { textScale }), 'la').size;
    expect(getSize(2)).toBe(2 * getSize(1));
  });

  test('keeps tablature monospaced and as typed when transposed', () => {
    const shape = findText(layoutPage('E|--0--2--|', { transposeSemitones: 2 }), 'E|');
    expect(shape).toMatchObject({ font: 'mono', text: 'E|--0--2--|' });
  });

  test('continues wide tablature below without losing a column', () => {
    const line = `e|${'--3-'.repeat(60)}|`;
    const shapes = layoutPage(line).shapes.filter(({ font }) => font === 'mono');
    expect(shapes.map(({ text }) => text).join('')).toBe(line);
    expect(measureText(shapes[0].text, 'mono', shapes[0].size)).toBeLessThanOrEqual(900);
  });
});
