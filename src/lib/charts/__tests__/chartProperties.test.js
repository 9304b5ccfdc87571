import fc from 'fast-check';

import { layoutChart } from '../layoutChart';
import { listChartAnchorTexts } from '../listChartAnchorTexts';
import { findOverlaps, getShapeBox } from './shapeBoxes';

const RUN_OPTIONS = { seed: 20270110, numRuns: 300 };

const BAR_WORDS = [
  ...'| | | | | | || |: :| :|: :|x3 |. C Am F#m7b5 Bb7(b9,#11) Ebmaj7/Bb C^7 Dh7 /G N.C.'.split(
    ' ',
  ),
  ...'S / % %% 1 2. 8 4D7 16/ (Db7#11) [A] [1.] [2.] 3/4 12/8 segno coda tocoda fermata Xyz'.split(
    ' ',
  ),
  ...['[Verse 2]', 'D.S. al Coda', '"half-time feel until the bridge"'],
];
const LYRIC_PARTS = [
  'la ',
  'sing',
  'grace, ',
  'Кукушка ',
  '[G]',
  '[F#m7b5]',
  '[Bb/D]',
  '[*softly]',
];
const NOISE_PARTS = [...'|:.[]()"“/%>-#b \t\r\nCGm748Sx', 'e|--3--', '😀', '\u0301', '歌', 'D.S.'];

function joinRandomly(parts, separator, maxLength) {
  return fc
    .array(fc.constantFrom(...parts), { maxLength, size: 'max' })
    .map((words) => words.join(separator));
}

const chartArbitrary = fc
  .array(
    fc.oneof(
      joinRandomly(BAR_WORDS, ' ', 16).map((line) => `| ${line}`),
      joinRandomly(LYRIC_PARTS, '', 25),
    ),
    { maxLength: 8 },
  )
  .map((lines) => lines.join('\n'));
const anySourceArbitrary = fc.oneof(
  chartArbitrary,
  joinRandomly(NOISE_PARTS, '', 200),
  fc.string({ unit: 'binary' }),
);
const optionsArbitrary = fc.record({
  transposeSemitones: fc.integer({ min: -11, max: 11 }),
  showsNashvilleNumbers: fc.boolean(),
  textScale: fc.constantFrom(0.8, 1, 1.4, 2),
  pageHeight: fc.constantFrom(1300, 1600, 2100),
});

function assertForPages(sourceArbitrary, check) {
  fc.assert(
    fc.property(sourceArbitrary, optionsArbitrary, (source, options) => {
      check(layoutChart({ title: 'Tune', timeSig: '4/4', source }, options).pages, source);
    }),
    RUN_OPTIONS,
  );
}

test('keeps every shape of any text on its page', () => {
  assertForPages(anySourceArbitrary, (pages) => {
    for (const { shapes, width, height } of pages) {
      const isOnPage = ({ left, right, top, bottom }) =>
        left >= 0 && right <= width && top >= 0 && bottom <= height;
      expect(shapes.filter((shape) => !isOnPage(getShapeBox(shape)))).toEqual([]);
    }
  });
});

test('gives any text one anchor for each anchor text', () => {
  assertForPages(anySourceArbitrary, (pages, source) => {
    const indexes = pages.flatMap(({ anchors }) => anchors.map(({ index }) => index));
    expect(indexes).toEqual(listChartAnchorTexts(source).map((_, index) => index));
  });
});

test('lets no chord or word overlap another shape', () => {
  assertForPages(chartArbitrary, (pages) => {
    expect(pages.flatMap(({ shapes }) => findOverlaps(shapes))).toEqual([]);
  });
});
