import { formatPitch, getKeyAlter, parsePitch } from '../notation/pitches';
import { insertNote } from './insertNote';
import {
  getAdjacentPosition,
  getNote,
  getPreviousPosition,
  isFollowedBySamePitch,
  removeBrokenTies,
  replaceNote,
  updateMeasure,
} from './manuscriptModel';
import { getNoteTicks } from './rhythm';
import { getImpliedPitch, getStaffPosition, MAX_STAFF_POSITION } from './staffPositions';

function removeNote(manuscript, { measureIndex, noteIndex }) {
  const notes = manuscript.measures[measureIndex].notes.filter((_, index) => index !== noteIndex);
  return updateMeasure(manuscript, measureIndex, { notes });
}

/** Returns the positions of all the notes that are tied to the one at `position`, in order. */
function listTiedPositions(manuscript, position) {
  const positions = [position];
  let previous = getPreviousPosition(manuscript, position);
  while (previous && getNote(manuscript, previous).tieNext) {
    positions.unshift(previous);
    previous = getPreviousPosition(manuscript, previous);
  }
  while (getNote(manuscript, positions.at(-1)).tieNext) {
    positions.push(getAdjacentPosition(manuscript, positions.at(-1)));
  }
  return positions;
}

function setPitch(manuscript, position, pitch) {
  if (getNote(manuscript, position).pitch === pitch) return manuscript;
  return listTiedPositions(manuscript, position).reduce(
    (result, tied) => replaceNote(result, tied, { ...getNote(result, tied), pitch }),
    manuscript,
  );
}

/**
 * Places a note, or a rest, before `position`. What overflows the bar is tied into the next one.
 *
 * @returns {{ manuscript, position }} `position` is that of the last notehead written.
 * @example
 * placeNote(manuscript, { measureIndex: 0, noteIndex: 0 }, { staffPosition: 0, duration: 'half' })
 */
export function placeNote(manuscript, position, { staffPosition, duration, dotted, isRest }) {
  const pitch = isRest ? null : getImpliedPitch(manuscript, position, staffPosition);
  const note = { pitch, duration, dotted: Boolean(dotted), tieNext: false };
  return insertNote(manuscript, position, note);
}

/** Changes the `duration` or `dotted` of a note. A longer one gets its time as in `insertNote`. */
export function setNoteValue(manuscript, position, changes) {
  const note = getNote(manuscript, position);
  const changedNote = { ...note, ...changes };
  if (getNoteTicks(changedNote) === getNoteTicks(note)) return manuscript;
  return insertNote(removeNote(manuscript, position), position, changedNote).manuscript;
}

/** Deletes a note. The later notes of its bar close up. */
export function deleteNote(manuscript, position) {
  return removeBrokenTies(removeNote(manuscript, position), position.measureIndex);
}

/** Moves a note, with the notes tied to it, to a line or space. A rest becomes a note there. */
export function moveNote(manuscript, position, staffPosition) {
  const { pitch } = getNote(manuscript, position);
  if (pitch !== null && getStaffPosition(pitch, manuscript.clef) === staffPosition) {
    return manuscript;
  }
  const [firstPosition] = listTiedPositions(manuscript, position);
  return setPitch(manuscript, position, getImpliedPitch(manuscript, firstPosition, staffPosition));
}

/** Moves a note one line or space up (`direction` 1) or down (-1), within the ledger lines. */
export function shiftNotePitch(manuscript, position, direction) {
  const { pitch } = getNote(manuscript, position);
  if (pitch === null) return manuscript;
  const staffPosition = getStaffPosition(pitch, manuscript.clef) + direction;
  if (staffPosition * direction > MAX_STAFF_POSITION) return manuscript;
  return moveNote(manuscript, position, staffPosition);
}

/**
 * Makes a note flat (`alter` -1), natural (0) or sharp (1). The alteration that it already has
 * returns it to the key signature.
 */
export function toggleAccidental(manuscript, position, alter) {
  const { pitch } = getNote(manuscript, position);
  if (pitch === null) return manuscript;
  const parts = parsePitch(pitch);
  const newAlter = parts.alter === alter ? getKeyAlter(parts.step, manuscript.keyFifths) : alter;
  return setPitch(manuscript, position, formatPitch({ ...parts, alter: newAlter }));
}

/** Turns a note into a rest of the same length, or a rest into a note on the middle line. */
export function toggleRest(manuscript, position) {
  const note = getNote(manuscript, position);
  if (note.pitch === null) return moveNote(manuscript, position, 0);
  const withRest = replaceNote(manuscript, position, { ...note, pitch: null });
  return removeBrokenTies(withRest, position.measureIndex);
}

/** Returns whether a note is followed by the same pitch, or by unwritten time. */
export function canTieNote(manuscript, position) {
  if (getNote(manuscript, position).pitch === null) return false;
  return !getAdjacentPosition(manuscript, position) || isFollowedBySamePitch(manuscript, position);
}

/**
 * Ties a note to the next one, or removes its tie. With nothing written after it, the note is
 * continued by a new one of `value`.
 *
 * @returns {{ manuscript, position }} `position` is that of the new note, if there is one.
 */
export function toggleTie(manuscript, position, { duration, dotted }) {
  if (!canTieNote(manuscript, position)) return { manuscript, position };
  const note = getNote(manuscript, position);
  const toggled = replaceNote(manuscript, position, { ...note, tieNext: !note.tieNext });
  if (getAdjacentPosition(manuscript, position)) return { manuscript: toggled, position };
  const nextPosition = { ...position, noteIndex: position.noteIndex + 1 };
  return insertNote(toggled, nextPosition, { pitch: note.pitch, duration, dotted, tieNext: false });
}

/** Sets the chord symbol above a note or rest. An empty `chordSymbol` removes it. */
export function setChordSymbol(manuscript, position, chordSymbol) {
  const { chordSymbol: currentSymbol = '', ...note } = getNote(manuscript, position);
  if (currentSymbol === chordSymbol) return manuscript;
  return replaceNote(manuscript, position, chordSymbol ? { ...note, chordSymbol } : note);
}
