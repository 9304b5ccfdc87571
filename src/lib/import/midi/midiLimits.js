import { ImportError } from '../ImportError';

// A symphony movement has about 30,000 notes, 700 bars and 30 tracks.
const MAX_COUNTS = {
  noteCount: 100_000,
  metaEventCount: 100_000,
  partCount: 128,
  measureCount: 10_000,
  // Parts multiplied by measures.
  partMeasureCount: 200_000,
  // A note counts once for each bar that it is held through.
  heldNoteCount: 300_000,
};

/** Throws an ImportError when one of `counts`, named as in MAX_COUNTS, exceeds its limit. */
export function assertMidiLimits(counts) {
  for (const [name, count] of Object.entries(counts)) {
    if (count > MAX_COUNTS[name]) {
      const message = `${name} must be at most ${MAX_COUNTS[name]}, received ${count}`;
      throw new ImportError('tooLarge', message);
    }
  }
}
