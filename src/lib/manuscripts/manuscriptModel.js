/**
 * The stored form of a manuscript, and of the notes on an inserted stave.
 *
 *   manuscript: { clef: 'treble'|'bass', keyFifths: -7..7, isMinor, timeSig: '3/4',
 *                 pickupTicks, measures }
 *   measure:    { notes, barline }
 *   note:       { pitch: 'F#4'|null, duration, dotted, tieNext, chordSymbol? }
 *   position:   { measureIndex, noteIndex }
 *
 * - A null pitch is a rest. A pitch is absolute: it does not depend on the key or the clef.
 * - `notes` fill a bar from its start and never exceed it. The remainder is unwritten.
 * - `pickupTicks` is the length of the first measure in the notation model's ticks, or 0 when
 *   that is a full bar.
 * - `barline` is 'single', 'double', 'final' or 'repeatEnd' at the end of the bar, 'repeatStart'
 *   at its start, or 'repeatBoth' for a bar that is repeated alone.
 * - `tieNext` is set only where the next note follows at once and has the same pitch.
 *
 * Edits never mutate, and keep the identity of every measure that they do not change.
 */
import { getMeterTicks } from '../notation/notationModel';
import { splitIntoValues, sumNoteTicks } from './rhythm';

const DEFAULT_MEASURE_COUNT = 8;

export const EMPTY_MEASURE = { notes: [], barline: 'single' };

/**
 * Returns a manuscript with every field set. Absent fields take their defaults, and absent
 * measures become `measureCount` empty bars.
 *
 * @example createManuscript({ clef: 'bass' }).measures.length // 8
 */
export function createManuscript(fields = {}, measureCount = DEFAULT_MEASURE_COUNT) {
  return {
    clef: fields.clef ?? 'treble',
    keyFifths: fields.keyFifths ?? 0,
    isMinor: fields.isMinor ?? false,
    timeSig: fields.timeSig ?? '4/4',
    pickupTicks: fields.pickupTicks ?? 0,
    measures: fields.measures?.length
      ? fields.measures
      : [...Array(measureCount - 1).fill(EMPTY_MEASURE), { notes: [], barline: 'final' }],
  };
}

/** Returns whether the measure at `measureIndex` is the short opening bar. */
export function isPickupMeasure(manuscript, measureIndex) {
  return measureIndex === 0 && manuscript.pickupTicks > 0;
}

/** Returns the number that a musician gives the bar. A pickup is bar 0. */
export function getMeasureNumber(manuscript, measureIndex) {
  return manuscript.pickupTicks > 0 ? measureIndex : measureIndex + 1;
}

/** Returns the length of the measure at `measureIndex`. */
export function getMeasureTicks(manuscript, measureIndex) {
  return isPickupMeasure(manuscript, measureIndex)
    ? manuscript.pickupTicks
    : getMeterTicks(manuscript.timeSig);
}

/** Returns the length of the measure's unwritten remainder. */
export function getFreeTicks(manuscript, measureIndex) {
  const writtenTicks = sumNoteTicks(manuscript.measures[measureIndex].notes);
  return getMeasureTicks(manuscript, measureIndex) - writtenTicks;
}

/** Returns the note at `position`, or undefined. */
export function getNote(manuscript, { measureIndex, noteIndex }) {
  return manuscript.measures[measureIndex]?.notes[noteIndex];
}

/** Returns the position of the note that sounds right after `position`, or null before a gap. */
export function getAdjacentPosition(manuscript, { measureIndex, noteIndex }) {
  if (noteIndex + 1 < manuscript.measures[measureIndex].notes.length) {
    return { measureIndex, noteIndex: noteIndex + 1 };
  }
  const nextPosition = { measureIndex: measureIndex + 1, noteIndex: 0 };
  const isAdjacent =
    getFreeTicks(manuscript, measureIndex) === 0 && getNote(manuscript, nextPosition);
  return isAdjacent ? nextPosition : null;
}

/** Returns the position before `position`, looking back as far as the previous bar, or null. */
export function getPreviousPosition(manuscript, { measureIndex, noteIndex }) {
  if (noteIndex > 0) return { measureIndex, noteIndex: noteIndex - 1 };
  const noteCount = manuscript.measures[measureIndex - 1]?.notes.length;
  return noteCount ? { measureIndex: measureIndex - 1, noteIndex: noteCount - 1 } : null;
}

/** Returns the ticks from the downbeat to `offset` in a measure. A pickup is the end of a bar. */
export function getMetricOffset(manuscript, measureIndex, offset) {
  return offset + getMeterTicks(manuscript.timeSig) - getMeasureTicks(manuscript, measureIndex);
}

/**
 * Returns the tied notes, or the rests, that hold `note` for `ticks` from `offset` in a measure.
 * The first takes the chord symbol and the last takes `note.tieNext`.
 */
export function splitNote(manuscript, note, { measureIndex, offset, ticks }) {
  const { pitch, chordSymbol, tieNext = false } = note;
  const values = splitIntoValues({
    offset: getMetricOffset(manuscript, measureIndex, offset),
    ticks,
    timeSig: manuscript.timeSig,
    isRest: pitch === null,
  });
  return values.map((value, valueIndex) => ({
    pitch,
    ...value,
    tieNext: pitch !== null && (tieNext || valueIndex < values.length - 1),
    ...(chordSymbol && valueIndex === 0 && { chordSymbol }),
  }));
}

/**
 * Fits a span `{ note, ticks }` into a measure from `offset`. A `note` without a `duration` gets
 * the values that suit its beat.
 *
 * @returns {{ notes, remainder }} `remainder` is the span that overflows the measure, or null.
 */
export function fitSpan(manuscript, span, { measureIndex, offset }) {
  const { note } = span;
  const ticks = Math.min(span.ticks, getMeasureTicks(manuscript, measureIndex) - offset);
  const range = { measureIndex, offset, ticks };
  if (ticks === 0) return { notes: [], remainder: span };
  if (ticks === span.ticks) {
    return { notes: note.duration ? [note] : splitNote(manuscript, note, range), remainder: null };
  }
  return {
    notes: splitNote(manuscript, { ...note, tieNext: true }, range),
    remainder: { note: { pitch: note.pitch, tieNext: note.tieNext }, ticks: span.ticks - ticks },
  };
}

/** Returns the rests that would complete the measure. */
export function listFillerRests(manuscript, measureIndex) {
  const offset = sumNoteTicks(manuscript.measures[measureIndex].notes);
  const ticks = getFreeTicks(manuscript, measureIndex);
  return splitNote(manuscript, { pitch: null }, { measureIndex, offset, ticks });
}

/** Returns the manuscript with `changes` merged into one measure. */
export function updateMeasure(manuscript, measureIndex, changes) {
  const measures = [...manuscript.measures];
  measures[measureIndex] = { ...measures[measureIndex], ...changes };
  return { ...manuscript, measures };
}

/** Returns the manuscript with the note at `position` replaced. */
export function replaceNote(manuscript, { measureIndex, noteIndex }, note) {
  const notes = [...manuscript.measures[measureIndex].notes];
  notes[noteIndex] = note;
  return updateMeasure(manuscript, measureIndex, { notes });
}

/** Returns whether the note at `position` is followed at once by one of the same pitch. */
export function isFollowedBySamePitch(manuscript, position) {
  const { pitch } = getNote(manuscript, position);
  const nextPosition = getAdjacentPosition(manuscript, position);
  return Boolean(pitch && nextPosition && getNote(manuscript, nextPosition).pitch === pitch);
}

/** Removes the ties that an edit of measures `firstIndex` to `lastIndex` left without an end. */
export function removeBrokenTies(manuscript, firstIndex, lastIndex = firstIndex) {
  let result = manuscript;
  for (let measureIndex = firstIndex - 1; measureIndex <= lastIndex; measureIndex += 1) {
    const notes = manuscript.measures[measureIndex]?.notes ?? [];
    for (const [noteIndex, note] of notes.entries()) {
      const position = { measureIndex, noteIndex };
      if (note.tieNext && !isFollowedBySamePitch(manuscript, position)) {
        result = replaceNote(result, position, { ...note, tieNext: false });
      }
    }
  }
  return result;
}
