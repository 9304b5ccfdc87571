import { formatPitch, getKeyAlter, parsePitch } from '../notation/pitches';
import { appendMeasures } from './editMeasures';
import {
  getAdjacentPosition,
  getFreeTicks,
  getMeasureTicks,
  getNote,
  getPreviousPosition,
  isFollowedBySamePitch,
  removeBrokenTies,
  replaceNote,
  splitNote,
  updateMeasure,
} from './manuscriptModel';
import { getNoteTicks, sumNoteTicks } from './rhythm';
import { getImpliedPitch, getStaffPosition, MAX_STAFF_POSITION } from './staffPositions';

/** Returns `notes` without their first `trimTicks`, to be written from `offset` in a measure. */
function trimNotes(manuscript, notes, { measureIndex, offset, trimTicks }) {
  if (trimTicks <= 0 || notes.length === 0) return notes;
  const [firstNote, ...laterNotes] = notes;
  const ticks = getNoteTicks(firstNote) - trimTicks;
  if (ticks <= 0) {
    return trimNotes(manuscript, laterNotes, { measureIndex, offset, trimTicks: -ticks });
  }
  return [...splitNote(manuscript, firstNote, { measureIndex, offset, ticks }), ...laterNotes];
}

/**
 * Writes `ticks` of `note` before `position`. The later notes of the bar move into its unwritten
 * remainder, and give up what time is still missing. No edit shifts the following bars.
 */
function writeNote(manuscript, { measureIndex, noteIndex }, note, ticks, isContinuation) {
  const { notes } = manuscript.measures[measureIndex];
  const earlierNotes = notes.slice(0, noteIndex);
  const offset = sumNoteTicks(earlierNotes);
  const fittingTicks = Math.min(ticks, getMeasureTicks(manuscript, measureIndex) - offset);
  const overflows = fittingTicks < ticks;
  const span = { measureIndex, offset, ticks: fittingTicks };
  const writtenNotes =
    overflows || isContinuation
      ? splitNote(manuscript, { ...note, tieNext: overflows || note.tieNext }, span)
      : [note];
  const laterNotes = trimNotes(manuscript, notes.slice(noteIndex), {
    measureIndex,
    offset: offset + fittingTicks,
    trimTicks: fittingTicks - getFreeTicks(manuscript, measureIndex),
  });
  const written = updateMeasure(manuscript, measureIndex, {
    notes: [...earlierNotes, ...writtenNotes, ...laterNotes],
  });
  if (!overflows) {
    const position = { measureIndex, noteIndex: noteIndex + writtenNotes.length - 1 };
    return { manuscript: written, position };
  }
  return writeNote(
    measureIndex === written.measures.length - 1 ? appendMeasures(written, 1) : written,
    { measureIndex: measureIndex + 1, noteIndex: 0 },
    { pitch: note.pitch, tieNext: note.tieNext },
    ticks - fittingTicks,
    true,
  );
}

function insertNote(manuscript, position, note) {
  const result = writeNote(manuscript, position, note, getNoteTicks(note), false);
  const lastIndex = result.position.measureIndex;
  return {
    manuscript: removeBrokenTies(result.manuscript, position.measureIndex, lastIndex),
    position: result.position,
  };
}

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

/**
 * Changes the `duration` or `dotted` of a note. A longer note first uses the unwritten remainder
 * of its bar, and then takes its time from the notes that follow it.
 */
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
export function nudgeNote(manuscript, position, direction) {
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
