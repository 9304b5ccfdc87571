import { transposeKey } from '../chords/keys';

/**
 * Returns the key that a score is written in: the typed one, or the one inferred from its chords.
 *
 * @example getSourceKey({ key: null, inferredKey: 'C' }) // 'C'
 */
export function getSourceKey(score) {
  return score.key ?? score.inferredKey ?? null;
}

/**
 * Returns the concert key that the band hears, or null when the score has no key.
 *
 * @example getSoundingKey({ key: 'E', transposeSemitones: 2, accidentalPref: 'auto' }) // 'F#'
 */
export function getSoundingKey(score) {
  const sourceKey = getSourceKey(score);
  return sourceKey && transposeKey(sourceKey, score.transposeSemitones, score.accidentalPref);
}
