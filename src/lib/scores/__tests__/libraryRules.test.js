import { parseSettings } from '../../settings';
import { completeScore } from '../completeScore';
import { findRowIndex, listLibraryRows } from '../listLibraryRows';
import { parseDurationText, parseTempoText } from '../parseDetails';
import { getSoundingKey } from '../scoreKeys';
import { createSortKey, getIndexLetter } from '../sortKeys';

const ROW_HEIGHTS = { letter: 30, score: 60 };

test.each([
  ['Água de Beber', 'A'],
  ['The Way', 'W'],
  ['A', 'A'],
  ['’Round Midnight', 'R'],
  ['9 to 5', '#'],
  ['Кукушка', '#'],
])('files "%s" under %s', (title, expectedLetter) => {
  expect(getIndexLetter(createSortKey(title))).toBe(expectedLetter);
});

test('puts a header before the first score of each letter', () => {
  const scores = ['a', 'a', 'c'].map((titleInitial) => ({ titleInitial }));
  expect(listLibraryRows(scores, 'title', ROW_HEIGHTS).offsetByLetter).toEqual({ A: 0, C: 150 });
});

test('has no headers in an order by date', () => {
  const scores = ['a', 'c'].map((titleInitial) => ({ titleInitial }));
  expect(listLibraryRows(scores, 'added', ROW_HEIGHTS).rows).toHaveLength(2);
});

test.each([
  [-10, 0],
  [30, 1],
  [89, 1],
  [500, 2],
])('finds the offset %d in row %d', (offset, expectedIndex) => {
  expect(findRowIndex([{ offset: 0 }, { offset: 30 }, { offset: 90 }], offset)).toBe(expectedIndex);
});

test('gives E shapes with capo 2 the sounding key F#', () => {
  const score = completeScore({ type: 'pdf', key: 'E', capoFret: 2, transposeSemitones: 2 });
  expect(getSoundingKey(score)).toBe('F#');
});

test('names a score with a blank title "Untitled"', () => {
  expect(completeScore({ type: 'pdf', title: '  ' }).title).toBe('Untitled');
});

test.each(['19', '301', 'fast'])('rejects the tempo %s', (text) => {
  expect(parseTempoText(text)).toEqual({ error: 'Tempo can be 20 to 300.' });
});

test.each([
  ['3:40', 220],
  ['3.40', 220],
  ['4', 240],
  ['', null],
])('reads the length "%s" as %s seconds', (text, value) => {
  expect(parseDurationText(text)).toEqual({ value });
});

test('replaces only the invalid settings with their defaults', () => {
  expect(parseSettings({ a4Hz: 9000, accent: 'rose' })).toMatchObject({
    a4Hz: 440,
    accent: 'rose',
  });
});
