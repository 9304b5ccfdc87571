import { createTone } from '../../../../testing/audioSignals';
import { createPitchSmoother, createPitchTracker } from '../createPitchTracker';

const HELD_NOTE = [440, 440, 440];

function smoothAll(detections) {
  return detections.map(createPitchSmoother());
}

test('shows a note once three detections agree', () => {
  expect(smoothAll(HELD_NOTE)).toEqual([null, null, 440]);
});

test('shows no note for detections that disagree', () => {
  expect(smoothAll([300, 180, 520, 95]).at(-1)).toBeNull();
});

test('ignores one detection in the wrong octave', () => {
  expect(smoothAll([...HELD_NOTE, 880, 440, 440]).slice(2)).toEqual([440, 440, 440, 440]);
});

test('holds the note through a short dropout', () => {
  expect(smoothAll([...HELD_NOTE, ...Array(8).fill(null)]).at(-1)).toBe(440);
});

test('clears the note after a second of silence', () => {
  expect(smoothAll([...HELD_NOTE, ...Array(23).fill(null)]).at(-1)).toBeNull();
});

test('moves straight to a new note', () => {
  expect(smoothAll([...HELD_NOTE, 330, 330, 330]).slice(-2)).toEqual([440, 330]);
});

test('reduces jitter on a held note to less than a quarter', () => {
  const detections = Array.from({ length: 40 }, (_, index) => (index % 2 ? 441 : 439));

  const frequenciesHz = smoothAll(detections).slice(20);

  expect(Math.max(...frequenciesHz) - Math.min(...frequenciesHz)).toBeLessThan(0.5);
});

test('joins buffers that are each too short for a low note', () => {
  const samples = createTone({ frequencyHz: 30.87, sampleCount: 8 * 2048 });
  const trackPitch = createPitchTracker();

  const frequenciesHz = Array.from({ length: 8 }, (_, index) =>
    trackPitch(samples.subarray(index * 2048, (index + 1) * 2048), 48000),
  );

  expect(frequenciesHz.at(-1)).toBeCloseTo(30.87, 1);
});
