import { createNotation } from '../notation/notationModel';
import { getEndBarline, startsRepeat } from './editMeasures';
import {
  createManuscript,
  getMeasureNumber,
  getMeasureTicks,
  isPickupMeasure,
  listFillerRests,
} from './manuscriptModel';
import { getNoteTicks, toPrintedValue } from './rhythm';

const PARTS = [{ id: 'P1', name: '', staffCount: 1 }];

function convertNotes({ clef, keyFifths }, notes) {
  const voice = [];
  const marks = [];
  let tick = 0;
  for (const note of notes) {
    const head = { pitch: note.pitch, ...(note.tieNext && { tie: true }) };
    voice.push({ tick, ...toPrintedValue(note), ...(note.pitch && { heads: [head] }) });
    if (note.chordSymbol) marks.push({ type: 'chord', tick, text: note.chordSymbol });
    tick += getNoteTicks(note);
  }
  return { clef, keyFifths, voices: voice.length > 0 ? [voice] : [], marks };
}

function convertMeasure(manuscript, measureIndex, hasFillerRests) {
  const { notes, barline } = manuscript.measures[measureIndex];
  // The engraver gives an empty full bar its own whole-bar rest.
  const isFilled =
    hasFillerRests && (notes.length > 0 || isPickupMeasure(manuscript, measureIndex));
  const rests = isFilled ? listFillerRests(manuscript, measureIndex) : [];
  const endBarline = getEndBarline(barline);
  return {
    duration: getMeasureTicks(manuscript, measureIndex),
    timeSig: manuscript.timeSig,
    number: getMeasureNumber(manuscript, measureIndex),
    ...(startsRepeat(barline) && { repeatStart: true }),
    ...(endBarline !== 'single' && { barline: endBarline }),
    staves: [convertNotes(manuscript, [...notes, ...rests])],
  };
}

/**
 * Returns the notation of the measures from `startIndex` up to `endIndex`, exclusive. Without
 * `hasFillerRests`, the unwritten remainder of a bar stays blank.
 */
export function convertMeasureRange(manuscript, { startIndex, endIndex, hasFillerRests }) {
  const measures = Array.from({ length: endIndex - startIndex }, (_, offset) =>
    convertMeasure(manuscript, startIndex + offset, hasFillerRests),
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
  return convertMeasureRange(manuscript, { startIndex: 0, endIndex, hasFillerRests: true });
}
