import { SIZE } from '../../../constants/theme';
import { getKeyPages } from '../chordKeys';

const LAYOUT_CASES = [
  [320, false],
  [390, false],
  [667, true],
  [750, true],
  [1024, true],
];

const listKeyNames = (pages) =>
  pages
    .flat(2)
    .map(({ name }) => name)
    .sort();

test.each(LAYOUT_CASES)('fits every row of keys in %i points', (width, isOneRow) => {
  const keyCounts = getKeyPages(isOneRow, width).flatMap((rows) =>
    rows.map((keys, rowIndex) => keys.length + (rowIndex === rows.length - 1 ? 1 : 0)),
  );
  expect(Math.max(...keyCounts) * SIZE.touchTarget).toBeLessThanOrEqual(width);
});

test.each(LAYOUT_CASES)('offers the same keys in %i points as on a phone', (width, isOneRow) => {
  expect(listKeyNames(getKeyPages(isOneRow, width))).toEqual(listKeyNames(getKeyPages(false, 390)));
});
