import { sumValues } from '../numbers';
import { getModulo, getNoteFifths, getPitchClass } from './notes';
import { MAJOR_KEYS, MINOR_KEYS, getKeyFifths, getTonic, isMinorKey } from './keys';
import { isMinorQuality } from './parseChord';

// How strongly each chord suggests a key, by the chord's family and its semitones above the tonic.
const MAJOR_WEIGHTS = {
  major: { 0: 3, 5: 2, 7: 2, 2: 0.5, 10: 0.5 },
  dominant: { 0: 1.5, 7: 2.5, 2: 1, 5: 1, 9: 1, 4: 0.5 },
  minor: { 2: 2, 4: 1.5, 9: 1.5, 5: 0.5 },
  diminished: { 11: 1, 6: 0.5, 4: 0.5 },
};
const MINOR_WEIGHTS = {
  major: { 3: 1.5, 7: 2, 8: 1.5, 10: 1.5, 5: 0.5 },
  dominant: { 7: 2.5, 10: 1, 8: 1, 5: 0.5, 0: 0.5, 2: 0.5 },
  minor: { 0: 3, 5: 1.5, 7: 1 },
  diminished: { 2: 2, 11: 1, 9: 0.5 },
};

// Bonuses for a tonic chord, on the scale of the mean weight above.
const FIRST_CHORD_BONUS = 0.35;
const LAST_CHORD_BONUS = 0.35;
// A chart that loops ends on the dominant, which leads back to a tonic at the top.
const TURNAROUND_BONUS = 0.3;
// The I7 of a blues would otherwise count as the dominant of its IV7.
const BLUES_BONUS = 0.6;

function getChordFamily(quality) {
  if (/^(?:dim|[o°ºøØh])|^m7?\(?b5/.test(quality)) return 'diminished';
  if (isMinorQuality(quality)) return 'minor';
  return /^\+?(?:7(?!M)|9|11|13)/.test(quality) ? 'dominant' : 'major';
}

function countChords(chords) {
  const entries = new Map();
  for (const { root, quality } of chords) {
    const entry = entries.get(root + quality);
    if (entry) entry.count += 1;
    else {
      const family = getChordFamily(quality);
      entries.set(root + quality, { count: 1, family, pitchClass: getPitchClass(root) });
    }
  }
  return [...entries.values()];
}

function isTonicChord({ root, quality }, key) {
  const family = getChordFamily(quality);
  return (
    getPitchClass(root) === getPitchClass(getTonic(key)) &&
    family !== 'diminished' &&
    (family === 'minor') === isMinorKey(key)
  );
}

/** Returns whether a chord is a dominant seventh whose root is `degreeSemitones` above the tonic. */
function isSeventhChord({ root, quality }, key, degreeSemitones) {
  const semitones = getModulo(getPitchClass(root) - getPitchClass(getTonic(key)), 12);
  return semitones === degreeSemitones && getChordFamily(quality) === 'dominant';
}

/** Returns whether the first three chord changes are the I7, IV7 and I7 of `key`. */
function hasBluesOpening(chords, key) {
  const changes = chords.filter(({ root }, index) => root !== chords[index - 1]?.root);
  return [0, 5, 0].every(
    (semitones, index) => index < changes.length && isSeventhChord(changes[index], key, semitones),
  );
}

function rateKey(key, chords, countedChords) {
  const weights = isMinorKey(key) ? MINOR_WEIGHTS : MAJOR_WEIGHTS;
  const tonicPitchClass = getPitchClass(getTonic(key));
  const startsOnTonic = isTonicChord(chords[0], key);
  let totalWeight = 0;
  for (const { count, family, pitchClass } of countedChords) {
    totalWeight += count * (weights[family][getModulo(pitchClass - tonicPitchClass, 12)] ?? 0);
  }
  return (
    totalWeight / chords.length +
    (startsOnTonic ? FIRST_CHORD_BONUS : 0) +
    (isTonicChord(chords.at(-1), key) ? LAST_CHORD_BONUS : 0) +
    (startsOnTonic && isSeventhChord(chords.at(-1), key, 7) ? TURNAROUND_BONUS : 0) +
    (startsOnTonic && hasBluesOpening(chords, key) ? BLUES_BONUS : 0)
  );
}

/**
 * Returns the key that best fits a sequence of parsed chords, or null when none has a root. Of two
 * enharmonic keys it takes the one that is spelled like the chords.
 *
 * @example inferKey(['Dm7', 'G7', 'C'].map(parseChord)) // 'C'
 */
export function inferKey(parsedChords) {
  const chords = parsedChords.filter(({ root }) => root);
  if (chords.length === 0) return null;
  const countedChords = countChords(chords);
  const meanFifths = sumValues(chords, ({ root }) => getNoteFifths(root)) / chords.length;
  const candidates = [...MAJOR_KEYS, ...MINOR_KEYS].map((key) => ({
    key,
    rating: rateKey(key, chords, countedChords),
    spellingDistance: Math.abs(getKeyFifths(key) - meanFifths),
  }));
  candidates.sort(
    (first, second) =>
      second.rating - first.rating || first.spellingDistance - second.spellingDistance,
  );
  return candidates[0].key;
}
