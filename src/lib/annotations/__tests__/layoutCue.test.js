import { mergeShapes } from '../../glyphs/mergeShapes';
import { CUE_SYMBOLS } from '../cueSymbols';
import { getCenter } from '../geometry';
import { layoutCue } from '../layoutCue';

const LABEL = { text: 'Watch the singer', cueSymbol: 'glasses', color: 'red', width: 20 };
const POSITION = { x: 500, y: 500 };

test.each(CUE_SYMBOLS.map(({ id }) => id))('draws the %s symbol', (cueSymbol) => {
  const { shapes } = layoutCue({ ...LABEL, text: null, cueSymbol }, POSITION);
  expect(mergeShapes(shapes).paths.length).toBeGreaterThan(0);
});

test('centres a symbol without text on its position', () => {
  const { bounds } = layoutCue({ ...LABEL, text: null }, POSITION);
  expect(getCenter(bounds)).toEqual({ x: expect.closeTo(500), y: expect.closeTo(500) });
});

test('puts a label above the music that it points at', () => {
  const { bounds } = layoutCue(LABEL, POSITION);
  expect(bounds.y + bounds.height).toBeLessThan(POSITION.y);
});

test('puts a label below its position at the top of the page', () => {
  expect(layoutCue(LABEL, { x: 500, y: 10 }).bounds.y).toBeGreaterThan(10);
});

test('keeps a long label inside the page', () => {
  const { bounds } = layoutCue({ ...LABEL, text: 'W'.repeat(60) }, { x: 990, y: 500 });
  expect(bounds.x).toBeGreaterThanOrEqual(0);
  expect(bounds.x + bounds.width).toBeLessThanOrEqual(1000);
});
