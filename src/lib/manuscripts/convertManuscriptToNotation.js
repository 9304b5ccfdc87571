import { createNotation } from '../notation/notationModel';
import { getEndBarline, startsRepeat } from './editMeasures';
import {
  createManuscript,
  getMeasureNumber,
  getMeasureTicks,
  isPickupMeasure,
  listFillerRests,
} from './manuscriptModel';
import { getNoteTicks, sumNoteTicks, getPrintedValue } from './rhythm';

const PARTS = [{ id: 'P1', name: '', staffCount: 1 }];
const LEAD_SHEET_MEASURES_PER_SYSTEM = 4;
const MEASURE_REST = { tick: 0, value: 1, isMeasureRest: true };

function convertNotes(notes, startTick) {
  let tick = startTick;
  return notes.map((note) => {
    const head = { pitch: note.pitch, ...(note.tieNext && { tie: true }) };
    const converted = { tick, ...getPrintedValue(note), ...(note.pitch && { heads: [head] }) };
    tick += getNoteTicks(note);
    return converted;
  });
}

function convertFillerRests(manuscript, measureIndex) {
  const { notes } = manuscript.measures[measureIndex];
  if (notes.length === 0 && !isPickupMeasure(manuscript, measureIndex)) return [MEASURE_REST];
  return convertNotes(listFillerRests(manuscript, measureIndex), sumNoteTicks(notes));
}

function convertStaff(manuscript, measureIndex, fillerFields) {
  const { notes } = manuscript.measures[measureIndex];
  const voice = convertNotes(notes, 0);
  const rests = convertFillerRests(manuscript, measureIndex);
  return {
    clef: manuscript.clef,
    keyFifths: manuscript.keyFifths,
    voices: [[...voice, ...rests.map((rest) => ({ ...rest, ...fillerFields }))]],
    marks: notes.flatMap(({ chordSymbol }, noteIndex) =>
      chordSymbol ? { type: 'chord', tick: voice[noteIndex].tick, text: chordSymbol } : [],
    ),
  };
}

function convertMeasure(manuscript, measureIndex, fillerFields) {
  const { barline } = manuscript.measures[measureIndex];
  const endBarline = getEndBarline(barline);
  return {
    duration: getMeasureTicks(manuscript, measureIndex),
    timeSig: manuscript.timeSig,
    number: getMeasureNumber(manuscript, measureIndex),
    ...(startsRepeat(barline) && { repeatStart: true }),
    ...(endBarline !== 'single' && { barline: endBarline }),
    staves: [convertStaff(manuscript, measureIndex, fillerFields)],
  };
}

/**
 * Returns the notation of the measures from `startIndex` up to `endIndex`, exclusive. Rests fill
 * the unwritten time, with `fillerFields` (such as a `color`) merged into each.
 */
export function convertMeasureRange(manuscript, { startIndex, endIndex, fillerFields }) {
  const measures = Array.from({ length: endIndex - startIndex }, (_, offset) =>
    convertMeasure(manuscript, startIndex + offset, fillerFields),
  );
  return createNotation({ parts: PARTS, measures });
}

/**
 * Returns the notation that a manuscript's pages show, with rests in all unwritten time. A
 * manuscript without a time signature of its own takes the score's.
 *
 * @example convertManuscriptToNotation(createManuscript()).measures.length // 8
 */
export function convertManuscriptToNotation(storedManuscript, score = {}) {
  const manuscript = createManuscript({ timeSig: score.timeSig, ...storedManuscript });
  const endIndex = manuscript.measures.length;
  const notation = convertMeasureRange(manuscript, { startIndex: 0, endIndex });
  return { ...notation, measuresPerSystem: LEAD_SHEET_MEASURES_PER_SYSTEM };
}
