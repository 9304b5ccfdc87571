import { formatRunningTime, listSetlistRows } from '../setlistItems';

const HEADING = { kind: 'heading' };

function createSong(durationSeconds) {
  return { kind: 'song', score: { durationSeconds } };
}

test('a heading sums the songs up to the next heading', () => {
  const [row] = listSetlistRows([HEADING, createSong(60), createSong(90), HEADING, createSong(30)]);
  expect(row.summary).toEqual({ songCount: 2, durationSeconds: 150, isDurationComplete: true });
});

test('song numbers run on across headings', () => {
  const rows = listSetlistRows([createSong(), HEADING, createSong()]);
  expect(rows.map(({ songNumber }) => songNumber)).toEqual([1, undefined, 2]);
});

test.each([
  [1260, true, '21 min'],
  [4500, false, '1 h 15+ min'],
  [0, false, null],
])('formats %d seconds (complete: %s) as %s', (durationSeconds, isDurationComplete, expected) => {
  expect(formatRunningTime({ durationSeconds, isDurationComplete })).toBe(expected);
});
