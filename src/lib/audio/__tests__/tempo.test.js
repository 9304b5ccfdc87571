import { addTap, getBeatsPerMeasure, getTapTempo, getTempoMarking } from '../tempo';

function getTempoAfterTaps(timesMs) {
  return getTapTempo(timesMs.reduce((tapTimesMs, timeMs) => addTap(tapTimesMs, timeMs), []));
}

test.each([
  ['4/4', 4],
  ['3/4', 3],
  ['2/2', 2],
  ['6/4', 6],
  ['3/8', 3],
  ['6/8', 2],
  ['7/8', 7],
  ['9/8', 3],
  ['12/8', 4],
  ['13/8', 1],
  [null, 4],
])('counts %s in %i', (timeSig, expectedBeatCount) => {
  expect(getBeatsPerMeasure(timeSig)).toBe(expectedBeatCount);
});

test.each([
  [20, 'Grave'],
  [132, 'Allegro'],
  [300, 'Prestissimo'],
])('marks %i BPM as %s', (tempoBpm, expectedMarking) => {
  expect(getTempoMarking(tempoBpm)).toBe(expectedMarking);
});

test('gives no tempo for one tap', () => {
  expect(getTempoAfterTaps([1000])).toBeNull();
});

test('averages uneven taps', () => {
  expect(getTempoAfterTaps([0, 520, 990, 1510, 2000])).toBe(120);
});

test('starts again after a pause', () => {
  expect(getTempoAfterTaps([0, 500, 1000, 9000])).toBeNull();
});

test('follows a change to half the tempo at once', () => {
  expect(getTempoAfterTaps([0, 500, 1000, 1500, 2500])).toBe(60);
});

test('limits a tapped tempo to 300', () => {
  expect(getTempoAfterTaps([0, 100, 200])).toBe(300);
});
