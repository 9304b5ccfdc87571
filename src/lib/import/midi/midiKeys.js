import { MAX_KEY_FIFTHS } from '../../chords/keys';
import { getModulo } from '../../chords/notes';
import { MAJOR_SCALE_SEMITONES } from '../../notation/pitches';
import { sumValues } from '../../numbers';

// How often each semitone above the tonic occurs in tonal music (Temperley's profiles).
const MAJOR_PROFILE = [0.75, 0.06, 0.49, 0.08, 0.67, 0.46, 0.1, 0.72, 0.1, 0.37, 0.06, 0.4];
const MINOR_PROFILE = [0.71, 0.08, 0.47, 0.62, 0.05, 0.46, 0.11, 0.75, 0.4, 0.07, 0.13, 0.33];

// Nearest to C first, so that an even score takes the simpler signature.
const CANDIDATE_KEYS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6].flatMap((keyFifths) => [
  { keyFifths, isMinor: false },
  { keyFifths, isMinor: true },
]);

function countPitchClasses(notes) {
  const counts = Array(12).fill(0);
  for (const { noteNumber } of notes) counts[noteNumber % 12] += 1;
  return counts;
}

function rateKey(counts, { keyFifths, isMinor }) {
  const tonic = keyFifths * 7 + (isMinor ? 9 : 0);
  return (isMinor ? MINOR_PROFILE : MAJOR_PROFILE).reduce(
    (sum, weight, interval) => sum + weight * counts[getModulo(tonic + interval, 12)],
    0,
  );
}

function findBestKey(counts, keys) {
  return keys.reduce((best, key) => (rateKey(counts, key) > rateKey(counts, best) ? key : best));
}

function countAccidentals(counts, keyFifths) {
  return sumValues(
    counts.filter(
      (_, pitchClass) => !MAJOR_SCALE_SEMITONES.includes(getModulo(pitchClass - keyFifths * 7, 12)),
    ),
  );
}

/**
 * Returns the keys `{ tick, keyFifths, isMinor }` of a file in time order, the first at tick 0.
 *
 * Sequencers write C major when nobody set a key, so that one is replaced when the notes need
 * clearly fewer accidentals in another. They also rarely mark a minor key, so the notes decide.
 */
export function listKeys(keySignatureEvents, notes) {
  const counts = countPitchClasses(notes);
  const keys = keySignatureEvents
    .filter(({ key }) => Math.abs(key) <= MAX_KEY_FIFTHS)
    .map(({ tick, key, scale }) => ({ tick, keyFifths: key, isMinor: scale === 1 }));
  if (keys.every(({ keyFifths, isMinor }) => keyFifths === 0 && !isMinor)) {
    const inferredKey = findBestKey(counts, CANDIDATE_KEYS);
    if (countAccidentals(counts, inferredKey.keyFifths) < 0.75 * countAccidentals(counts, 0)) {
      return [{ tick: 0, ...inferredKey }];
    }
  }
  const openingKey = keys.findLast(({ tick }) => tick === 0) ?? { tick: 0, keyFifths: 0 };
  const laterKeys = keys.filter(({ tick }) => tick > 0);
  if (openingKey.isMinor) return [openingKey, ...laterKeys];
  const openingEnd = laterKeys[0]?.tick ?? Infinity;
  const openingCounts = countPitchClasses(notes.filter(({ start }) => start < openingEnd));
  const modes = [false, true].map((isMinor) => ({ ...openingKey, isMinor }));
  return [findBestKey(openingCounts, modes), ...laterKeys];
}
