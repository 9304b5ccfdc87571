import { getMeterTicks } from '../notation/notationModel';
import { combineBarlines, deleteMeasure, getEndBarline, startsRepeat } from './editMeasures';
import {
  EMPTY_MEASURE,
  fitSpan,
  getFreeTicks,
  getMeasureTicks,
  removeBrokenTies,
  splitNote,
  updateMeasure,
} from './manuscriptModel';
import { getNoteTicks, sumNoteTicks } from './rhythm';

/**
 * Returns the notes and the barlines of a manuscript by their time from its start. A note that is
 * tied over a barline becomes one span, which has no written value of its own.
 */
function createTimeline(manuscript) {
  const spans = [];
  const barlines = [];
  let measureStart = 0;
  manuscript.measures.forEach(({ notes, barline }, measureIndex) => {
    let start = measureStart;
    notes.forEach((note, noteIndex) => {
      const ticks = getNoteTicks(note);
      const previous = spans.at(-1);
      if (noteIndex === 0 && previous?.note.tieNext && !note.chordSymbol) {
        previous.ticks += ticks;
        previous.note = { ...previous.note, duration: null, tieNext: note.tieNext };
      } else {
        spans.push({ start, ticks, note });
      }
      start += ticks;
    });
    if (startsRepeat(barline)) barlines.push({ tick: measureStart, barline: 'repeatStart' });
    measureStart += getMeasureTicks(manuscript, measureIndex);
    if (getEndBarline(barline) !== 'single') {
      barlines.push({ tick: measureStart - 1, barline: getEndBarline(barline) });
    }
  });
  return { spans, barlines, totalTicks: measureStart };
}

/** Returns the measure that holds `tick`, and the tick's offset in it. */
function locateTick({ timeSig, pickupTicks }, tick) {
  if (tick < pickupTicks) return { measureIndex: 0, offset: tick };
  const measureTicks = getMeterTicks(timeSig);
  return {
    measureIndex: Math.floor((tick - pickupTicks) / measureTicks) + (pickupTicks > 0 ? 1 : 0),
    offset: (tick - pickupTicks) % measureTicks,
  };
}

/** Appends a span to the `measures` under construction, after rests for any gap in its bar. */
function appendSpan(target, measures, { start, ticks, note }) {
  const { measureIndex, offset } = locateTick(target, start);
  const { notes } = measures[measureIndex];
  const writtenTicks = sumNoteTicks(notes);
  const gap = { measureIndex, offset: writtenTicks, ticks: offset - writtenTicks };
  notes.push(...splitNote(target, { pitch: null }, gap));

  const { notes: fittedNotes, remainder } = fitSpan(
    target,
    { note, ticks },
    { measureIndex, offset },
  );
  notes.push(...fittedNotes);
  if (remainder) {
    appendSpan(target, measures, { ...remainder, start: start + ticks - remainder.ticks });
  }
}

/** Rewrites every note, at the same time from the start, into the bars of another meter. */
function rebarManuscript(manuscript, changes) {
  const target = { ...manuscript, ...changes };
  const { spans, barlines, totalTicks } = createTimeline(manuscript);
  const lastWrittenIndex = manuscript.measures.findLastIndex(({ notes }) => notes.length > 0);
  const emptyTailCount = manuscript.measures.length - 1 - lastWrittenIndex;
  const lastSpan = spans.at(-1);
  const writtenCount = lastSpan
    ? locateTick(target, lastSpan.start + lastSpan.ticks - 1).measureIndex + 1
    : 0;
  const measureCount = Math.max(writtenCount + emptyTailCount, target.pickupTicks > 0 ? 2 : 1);
  const measures = Array.from({ length: measureCount }, () => ({ notes: [], barline: 'single' }));

  spans.forEach((span) => appendSpan(target, measures, span));
  for (const { tick, barline } of barlines) {
    const isAtEnd = tick === totalTicks - 1;
    const measure =
      (!isAtEnd && measures[locateTick(target, tick).measureIndex]) || measures.at(-1);
    measure.barline = combineBarlines(measure.barline, barline);
  }
  return { ...target, measures };
}

/**
 * Changes the time signature. Every note keeps its length, and is tied over the new barlines.
 *
 * @example setTimeSignature(manuscript, '3/4')
 */
export function setTimeSignature(manuscript, timeSig) {
  if (timeSig === manuscript.timeSig) return manuscript;
  const pickupTicks = manuscript.pickupTicks % getMeterTicks(timeSig);
  return rebarManuscript(manuscript, { timeSig, pickupTicks });
}

function removePickup(manuscript) {
  const { notes } = manuscript.measures[0];
  if (notes.length === 0) return deleteMeasure(manuscript, 0);
  const target = { ...manuscript, pickupTicks: 0 };
  const ticks = getMeasureTicks(target, 0) - manuscript.pickupTicks;
  const rests = splitNote(target, { pitch: null }, { measureIndex: 0, offset: 0, ticks });
  return updateMeasure(target, 0, { notes: [...rests, ...notes] });
}

/**
 * Adds, resizes or (with 0) removes the pickup bar. A removed pickup that has notes becomes a full
 * bar that opens with rests. One that becomes too short for its notes moves the music along.
 */
export function setPickup(manuscript, pickupTicks) {
  if (pickupTicks === manuscript.pickupTicks) return manuscript;
  if (manuscript.pickupTicks === 0) {
    return { ...manuscript, pickupTicks, measures: [EMPTY_MEASURE, ...manuscript.measures] };
  }
  if (pickupTicks === 0) return removePickup(manuscript);
  const resized = { ...manuscript, pickupTicks };
  return getFreeTicks(resized, 0) >= 0
    ? removeBrokenTies(resized, 0)
    : rebarManuscript(manuscript, { pickupTicks });
}
