import { getFreeTicks } from './manuscriptModel';
import { MAX_STAFF_POSITION } from './staffPositions';

// In staff spaces from the centre of a notehead: about 44 points across.
const NOTE_REACH = 1.5;

/**
 * Returns what a tap at `{ x, y }` on an engraved editor system means:
 *
 * - `{ kind: 'note', position, staffPosition }` in the column of a note or rest;
 * - `{ kind: 'gap', position, staffPosition }` where a note of `noteTicks` can be placed;
 * - `{ kind: 'measure', position }` on the clef and key, or beyond the ledger lines.
 */
export function findTapTarget(manuscript, system, { x, y }, noteTicks) {
  const { staffSpace, middleLineY } = system;
  const measure = system.measures.findLast((candidate) => candidate.x <= x) ?? system.measures[0];
  const { measureIndex, noteBoxes, fillerBox } = measure;
  const staffPosition = Math.round((2 * (middleLineY - y)) / staffSpace);
  const isOnSignature = measure === system.measures[0] && x < measure.notesX - staffSpace;
  if (isOnSignature || Math.abs(staffPosition) > MAX_STAFF_POSITION) {
    return { kind: 'measure', position: { measureIndex, noteIndex: null } };
  }

  const getOffset = (box) => x - (box.x + box.width / 2);
  const offsets = noteBoxes.map(getOffset);
  const distances = offsets.map(Math.abs);
  const nearestDistance = Math.min(...distances);
  const gapIndex = offsets.filter((offset) => offset > 0).length;
  const freeTicks = getFreeTicks(manuscript, measureIndex);
  // Between two notes, a new one has to fit, so that a stray tap never overwrites music.
  const hasFreeTicks = gapIndex === noteBoxes.length ? freeTicks > 0 : freeTicks >= noteTicks;
  const fillerDistance = fillerBox ? Math.abs(getOffset(fillerBox)) : Infinity;
  const isGap = hasFreeTicks && nearestDistance > Math.min(NOTE_REACH * staffSpace, fillerDistance);
  const noteIndex = isGap ? gapIndex : distances.indexOf(nearestDistance);
  return { kind: isGap ? 'gap' : 'note', position: { measureIndex, noteIndex }, staffPosition };
}
