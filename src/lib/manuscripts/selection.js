// A selection is a position whose `noteIndex` is null when a whole bar is selected.
import { formatAccidentals } from '../chords/notes';
import { getMeasureNumber, getMetricOffset, getNote, isPickupMeasure } from './manuscriptModel';
import { getPulse, sumNoteTicks } from './rhythm';

const DURATION_NAMES = { thirtySecond: 'thirty-second' };

/** Returns the nearest selection that exists in `manuscript`, with its other fields kept. */
export function clampSelection(manuscript, selection) {
  const measureIndex = Math.min(selection.measureIndex, manuscript.measures.length - 1);
  const noteCount = manuscript.measures[measureIndex].notes.length;
  const hasNote = selection.noteIndex !== null && noteCount > 0;
  const noteIndex = hasNote ? Math.min(selection.noteIndex, noteCount - 1) : null;
  if (measureIndex === selection.measureIndex && noteIndex === selection.noteIndex)
    return selection;
  return { ...selection, measureIndex, noteIndex };
}

/** Returns the next (`direction` 1) or previous (-1) note, or empty bar. It stops at the ends. */
export function stepSelection(manuscript, { measureIndex, noteIndex }, direction) {
  const inMeasure = { measureIndex, noteIndex: (noteIndex ?? -1) + direction };
  if (getNote(manuscript, inMeasure)) return inMeasure;
  if (!manuscript.measures[measureIndex + direction]) return { measureIndex, noteIndex };
  return clampSelection(manuscript, {
    measureIndex: measureIndex + direction,
    noteIndex: direction > 0 ? 0 : Infinity,
  });
}

/** @example describeMeasure(manuscript, 0) // 'Bar 1', or 'Pickup' */
export function describeMeasure(manuscript, measureIndex) {
  return isPickupMeasure(manuscript, measureIndex)
    ? 'Pickup'
    : `Bar ${getMeasureNumber(manuscript, measureIndex)}`;
}

/** @example describeSelection(manuscript, selection) // 'F♯4 · bar 11, beat 1' */
export function describeSelection(manuscript, selection) {
  const { measureIndex, noteIndex } = selection;
  const { notes } = manuscript.measures[measureIndex];
  const measureName = describeMeasure(manuscript, measureIndex);
  if (noteIndex === null) {
    return notes.length === 0 ? `${measureName} · tap the staff to add a note` : measureName;
  }
  const { pitch } = notes[noteIndex];
  const offset = getMetricOffset(manuscript, measureIndex, sumNoteTicks(notes.slice(0, noteIndex)));
  const beat = Math.floor(offset / getPulse(manuscript.timeSig).beatTicks) + 1;
  return `${pitch ? formatAccidentals(pitch) : 'Rest'} · ${measureName.toLowerCase()}, beat ${beat}`;
}

function describeNote({ pitch, duration, dotted, tieNext, chordSymbol }) {
  const words = [
    pitch && formatAccidentals(pitch),
    dotted && 'dotted',
    DURATION_NAMES[duration] ?? duration,
    !pitch && 'rest',
    tieNext && 'tied',
    chordSymbol && `under ${chordSymbol}`,
  ];
  return words.filter(Boolean).join(' ');
}

/**
 * Returns the contents of a range of bars for a screen reader.
 *
 * @example describeMeasures(manuscript, range) // 'Bar 1: G4 quarter, half rest. Bar 2: empty'
 */
export function describeMeasures(manuscript, { startIndex, endIndex }) {
  return manuscript.measures
    .slice(startIndex, endIndex)
    .map(({ notes }, offset) => {
      const contents = notes.map(describeNote).join(', ') || 'empty';
      return `${describeMeasure(manuscript, startIndex + offset)}: ${contents}`;
    })
    .join('. ');
}
