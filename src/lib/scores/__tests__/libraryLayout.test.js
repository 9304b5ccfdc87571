import { createLibraryLayout, findScoreIndex, listRows } from '../libraryLayout';

const ROW_HEIGHTS = { letter: 30, score: 60 };
const SCORES = ['a', 'a', 'c'].map((titleInitial) => ({ titleInitial }));
const TITLE_LAYOUT = createLibraryLayout(SCORES, 'title', ROW_HEIGHTS);

test('starts a section at each letter', () => {
  expect(TITLE_LAYOUT.sections).toMatchObject([
    { letter: 'A', offset: 0 },
    { letter: 'C', offset: 150 },
  ]);
});

test('includes the headers in the height', () => {
  expect(TITLE_LAYOUT.height).toBe(240);
});

test('has no headers in an order by date', () => {
  const layout = createLibraryLayout(SCORES, 'added', ROW_HEIGHTS);
  expect(listRows(layout, 0, 3).map((row) => row.offset)).toEqual([0, 60, 120]);
});

test.each([
  [-10, 0],
  [89, 0],
  [90, 1],
  [150, 2],
  [500, 2],
])('finds the offset %d at score %d', (offset, expectedIndex) => {
  expect(findScoreIndex(TITLE_LAYOUT, offset)).toBe(expectedIndex);
});

test('lists a header before the first score of its letter', () => {
  expect(listRows(TITLE_LAYOUT, 1, 2)).toMatchObject([
    { scoreIndex: 1, offset: 90 },
    { letter: 'C', offset: 150 },
    { scoreIndex: 2, offset: 180 },
  ]);
});

test('marks the first and last row of a card', () => {
  expect(listRows(TITLE_LAYOUT, 0, 2).slice(1)).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
  ]);
});

test('moves a range that passes the end inside the list', () => {
  expect(listRows(TITLE_LAYOUT, 9, 2)).toEqual(listRows(TITLE_LAYOUT, 1, 2));
});
