import { CLEFS } from '../notation/notationModel';
import {
  getDiatonicIndex,
  getKeyAlter,
  getPitchAtDiatonicIndex,
  parsePitch,
} from '../notation/pitches';

/** A staff position counts lines and spaces up from the middle line. 11 is above three ledgers. */
export const MAX_STAFF_POSITION = 11;

/**
 * Returns the number of lines and spaces from the middle line up to `pitch`.
 *
 * @example getStaffPosition('E4', 'treble') // -4
 */
export function getStaffPosition(pitch, clef) {
  return getDiatonicIndex(pitch) - getDiatonicIndex(CLEFS[clef]);
}

/**
 * Returns the pitch that a notehead on `staffPosition` has with no accidental of its own: that of
 * the last note on the same line or space earlier in the bar, or else that of the key signature.
 */
export function getImpliedPitch(manuscript, { measureIndex, noteIndex }, staffPosition) {
  const { clef, keyFifths, measures } = manuscript;
  const earlierNote = measures[measureIndex].notes
    .slice(0, noteIndex)
    .findLast(({ pitch }) => pitch !== null && getStaffPosition(pitch, clef) === staffPosition);
  if (earlierNote) return earlierNote.pitch;
  const diatonicIndex = getDiatonicIndex(CLEFS[clef]) + staffPosition;
  const { step } = parsePitch(getPitchAtDiatonicIndex(diatonicIndex));
  return getPitchAtDiatonicIndex(diatonicIndex, getKeyAlter(step, keyFifths));
}
