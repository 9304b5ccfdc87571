import { renderClickTrack } from '../renderClickTrack';

/** Returns `{ startMs, endMs, peak }` for each run of sound that follows 20 ms of silence. */
function findClicks({ samples, sampleRate }) {
  const clicks = [];
  for (let sampleIndex = 0; sampleIndex < samples.length; sampleIndex += 1) {
    if (samples[sampleIndex] === 0) continue;
    const timeMs = (1000 * sampleIndex) / sampleRate;
    if (!(timeMs - clicks.at(-1)?.endMs < 20)) clicks.push({ startMs: timeMs, peak: 0 });
    const click = clicks.at(-1);
    click.endMs = timeMs;
    click.peak = Math.max(click.peak, samples[sampleIndex]);
  }
  return clicks;
}

describe.each([
  [20, 12],
  [97, 3],
  [133, 7],
  [300, 1],
])('at %i BPM with %i beats', (tempoBpm, beatsPerMeasure) => {
  const track = renderClickTrack({ tempoBpm, beatsPerMeasure });
  const clicks = findClicks(track);
  const beatMs = 60_000 / tempoBpm;

  test('starts every click within 1 ms of its beat', () => {
    const errorsMs = clicks.map(({ startMs }, beatIndex) => Math.abs(startMs - beatIndex * beatMs));

    expect(Math.max(...errorsMs)).toBeLessThan(1);
  });

  test('ends within 1 ms of the beat after the last click', () => {
    const durationMs = (1000 * track.samples.length) / track.sampleRate;

    expect(Math.abs(durationMs - clicks.length * beatMs)).toBeLessThan(1);
  });

  test('holds whole measures', () => {
    expect(clicks.length % beatsPerMeasure).toBe(0);
  });

  test('keeps each click within 50 ms', () => {
    expect(Math.max(...clicks.map(({ startMs, endMs }) => endMs - startMs))).toBeLessThan(50);
  });
});

const SHORT_WALTZ = { tempoBpm: 120, beatsPerMeasure: 3, minDurationSeconds: 3 };

test('makes beat 1 of each measure the loudest', () => {
  const peaks = findClicks(renderClickTrack(SHORT_WALTZ)).map(({ peak }) => peak);

  expect(peaks.map((peak) => peak > peaks[1])).toEqual([true, false, false, true, false, false]);
});

test('makes all clicks equal without the accent', () => {
  const clicks = findClicks(renderClickTrack({ ...SHORT_WALTZ, hasAccent: false }));

  expect(new Set(clicks.map(({ peak }) => peak)).size).toBe(1);
});

test.each([0, 301, NaN, undefined])('rejects a tempoBpm of %s', (tempoBpm) => {
  expect(() => renderClickTrack({ tempoBpm, beatsPerMeasure: 4 })).toThrow(
    `tempoBpm must be between 20 and 300, received ${tempoBpm}`,
  );
});

test.each([0, 13, 2.5])('rejects a beatsPerMeasure of %s', (beatsPerMeasure) => {
  expect(() => renderClickTrack({ tempoBpm: 100, beatsPerMeasure })).toThrow(RangeError);
});
