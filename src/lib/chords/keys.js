import {
  formatAccidentals,
  getModulo,
  getNoteFifths,
  getNoteFromFifths,
  getPitchClass,
  LOWEST_FIFTHS_BY_ACCIDENTAL_PREF,
  normalizeAccidentals,
  transposeNote,
} from './notes';

/** Every major key that has a key signature, in rising order. */
export const MAJOR_KEYS = 'C C# Db D Eb E F F# Gb G Ab A Bb B Cb'.split(' ');

/** Every minor key that has a key signature, in rising order. */
export const MINOR_KEYS = 'Cm C#m Dm D#m Ebm Em Fm F#m Gm G#m Abm Am A#m Bbm Bm'.split(' ');

/** A key signature has at most this many sharps or flats. */
export const MAX_KEY_FIFTHS = 7;

// A minor key's tonic lies three fifths above that of the major key with the same signature.
const RELATIVE_MINOR_FIFTHS = 3;

// The tonics with the fewest accidentals run from Db to F# in major and from Eb to G# in minor.
const LOWEST_MAJOR_TONIC_FIFTHS = -5;
const LOWEST_MINOR_TONIC_FIFTHS = -3;

const KEY_PATTERN = /^([a-g])[\s-]*(#|b|sharp|flat)?\s*(major|maj|minor|min|mi|m|-)?\.?$/i;
const ACCIDENTALS_BY_NAME = { '': '', '#': '#', sharp: '#', b: 'b', flat: 'b' };

/**
 * Returns whether a key is minor.
 *
 * @example isMinorKey('F#m') // true
 */
export function isMinorKey(key) {
  return key.endsWith('m');
}

/**
 * Returns a key's first note.
 *
 * @example getTonic('F#m') // 'F#'
 */
export function getTonic(key) {
  return isMinorKey(key) ? key.slice(0, -1) : key;
}

/**
 * Reads a key in any usual spelling. Returns null when `text` is not a key.
 *
 * @example parseKey('B flat minor') // 'Bbm'
 */
export function parseKey(text) {
  const keyText = normalizeAccidentals(text ?? '').trim();
  const match = KEY_PATTERN.exec(keyText);
  if (!match) return null;
  const [, letter, accidentalName = '', mode = ''] = match;
  const isMinor = keyText.endsWith('-') || mode === 'm' || /^mi/i.test(mode);
  const accidental = ACCIDENTALS_BY_NAME[accidentalName.toLowerCase()];
  return `${letter.toUpperCase()}${accidental}${isMinor ? 'm' : ''}`;
}

/**
 * Transposes a key. `auto` keeps the spelling at 0 semitones and otherwise takes the one with
 * fewer accidentals. `sharp` and `flat` force theirs, even for a key with no signature (A#).
 *
 * @example transposeKey('C', 3) // 'Eb'
 */
export function transposeKey(key, semitones = 0, accidentalPref = 'auto') {
  if (accidentalPref === 'auto' && semitones % 12 === 0) return key;
  const isMinor = isMinorKey(key);
  const lowestFifths =
    LOWEST_FIFTHS_BY_ACCIDENTAL_PREF[accidentalPref] ??
    (isMinor ? LOWEST_MINOR_TONIC_FIFTHS : LOWEST_MAJOR_TONIC_FIFTHS);
  return transposeNote(getTonic(key), semitones, lowestFifths) + (isMinor ? 'm' : '');
}

/**
 * Returns a key's signature: the count of sharps, or minus the count of flats. The result lies
 * outside -7 to 7 for a key with no signature (A#).
 *
 * @example getKeyFifths('Gm') // -2
 */
export function getKeyFifths(key) {
  return getNoteFifths(getTonic(key)) - (isMinorKey(key) ? RELATIVE_MINOR_FIFTHS : 0);
}

/**
 * Returns the key that has a signature.
 *
 * @example getKeyFromFifths(-2, true) // 'Gm'
 */
export function getKeyFromFifths(fifths, isMinor = false) {
  return isMinor
    ? `${getNoteFromFifths(fifths + RELATIVE_MINOR_FIFTHS)}m`
    : getNoteFromFifths(fifths);
}

/**
 * Returns the shortest transposition from one key's tonic to another's, -5 to 6.
 *
 * @example getSemitonesBetweenKeys('C', 'Bb') // -2
 */
export function getSemitonesBetweenKeys(fromKey, toKey) {
  const semitones = getPitchClass(getTonic(toKey)) - getPitchClass(getTonic(fromKey));
  return getModulo(semitones + 5, 12) - 5;
}

/**
 * Returns a transposition moved by `step`. An octave returns to the written key.
 *
 * @example stepSemitones(11, 1) // 0
 */
export function stepSemitones(semitones, step) {
  return Math.abs(semitones + step) >= 12 ? 0 : semitones + step;
}

/**
 * Returns the key that `calledKey` means for a song in `songKey`. A minor key that is called for a
 * song in major is its relative minor, and so is the song's own relative major for a song in minor.
 * Any other key names the tonic, as when a list leaves out the "m".
 *
 * @example resolveCalledKey('Eb', 'Dm') // 'F'
 */
export function resolveCalledKey(songKey, calledKey) {
  const isSongMinor = isMinorKey(songKey);
  if (isMinorKey(calledKey) === isSongMinor) return calledKey;
  const relativeKey = getKeyFromFifths(getKeyFifths(calledKey), isSongMinor);
  const isRelative = isSongMinor
    ? getSemitonesBetweenKeys(songKey, relativeKey) === 0
    : getSemitonesBetweenKeys(songKey, calledKey) !== 0;
  return isRelative ? relativeKey : getTonic(calledKey) + (isSongMinor ? 'm' : '');
}

/**
 * Returns a key as musicians write it.
 *
 * @example formatKey('Bbm') // 'B♭m'
 */
export function formatKey(key) {
  return formatAccidentals(key);
}
