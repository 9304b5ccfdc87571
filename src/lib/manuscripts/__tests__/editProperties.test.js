import fc from 'fast-check';

import { getMeterTicks, TICKS_PER_QUARTER } from '../../notation/notationModel';
import { deleteMeasure, insertMeasure } from '../editMeasures';
import { setPickup, setTimeSignature } from '../editMeter';
import {
  deleteNote,
  shiftNotePitch,
  placeNote,
  setChordSymbol,
  setNoteValue,
  toggleAccidental,
  toggleRest,
  toggleTie,
} from '../editNotes';
import { createManuscript, getFreeTicks, getNote, isFollowedBySamePitch } from '../manuscriptModel';
import { getNoteTicks } from '../rhythm';

const RUN_OPTIONS = { seed: 5, numRuns: 200 };

function placeInput(manuscript, position, input) {
  return placeNote(manuscript, position, input).manuscript;
}

const MEASURE_EDITS = [
  placeInput,
  placeInput,
  placeInput,
  placeInput,
  (manuscript, { measureIndex }) => insertMeasure(manuscript, measureIndex),
  (manuscript, { measureIndex }) => deleteMeasure(manuscript, measureIndex),
  (manuscript, _, { timeSig }) => setTimeSignature(manuscript, timeSig),
  (manuscript, _, { pickupTicks }) =>
    setPickup(manuscript, pickupTicks % getMeterTicks(manuscript.timeSig)),
];

const NOTE_EDITS = [
  deleteNote,
  toggleRest,
  (manuscript, position, { duration, dotted }) =>
    setNoteValue(manuscript, position, { duration, dotted }),
  (manuscript, position, { direction }) => shiftNotePitch(manuscript, position, direction),
  (manuscript, position, { direction }) => toggleAccidental(manuscript, position, direction),
  (manuscript, position, input) => toggleTie(manuscript, position, input).manuscript,
  (manuscript, position) => setChordSymbol(manuscript, position, 'G7'),
];

const timeSigs = fc.constantFrom('2/4', '3/4', '4/4', '5/4', '2/2', '3/8', '6/8', '7/8', '12/8');
const pickups = fc.nat(7).map((eighthCount) => (eighthCount * TICKS_PER_QUARTER) / 2);
const steps = fc.record({
  edit: fc.constantFrom(...MEASURE_EDITS, ...NOTE_EDITS),
  measureChoice: fc.nat(),
  noteChoice: fc.nat(),
  duration: fc.constantFrom('whole', 'half', 'quarter', 'eighth', 'sixteenth'),
  dotted: fc.boolean(),
  isRest: fc.nat(5).map((choice) => choice === 0),
  staffPosition: fc.integer({ min: -1, max: 1 }),
  direction: fc.constantFrom(-1, 1),
  timeSig: timeSigs,
  pickupTicks: pickups,
});

function applyStep(manuscript, step) {
  const measureIndex = step.measureChoice % manuscript.measures.length;
  const noteIndex = step.noteChoice % (manuscript.measures[measureIndex].notes.length + 1);
  const position = { measureIndex, noteIndex };
  if (NOTE_EDITS.includes(step.edit) && !getNote(manuscript, position)) return manuscript;
  return step.edit(manuscript, position, step);
}

const manuscripts = fc
  .array(steps, { minLength: 10, maxLength: 60, size: 'max' })
  .map((stepList) => stepList.reduce(applyStep, createManuscript({}, 2)));

/** Returns each sounding note, with its tied notes joined. */
function listSoundingNotes(manuscript) {
  const soundingNotes = [];
  let isTied = false;
  for (const note of manuscript.measures.flatMap(({ notes }) => notes)) {
    if (isTied) soundingNotes.at(-1).ticks += getNoteTicks(note);
    else if (note.pitch) soundingNotes.push({ pitch: note.pitch, ticks: getNoteTicks(note) });
    isTied = note.tieNext;
  }
  return soundingNotes;
}

function listChordSymbols(manuscript) {
  return manuscript.measures.flatMap(({ notes }) =>
    notes.flatMap((note) => note.chordSymbol ?? []),
  );
}

function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), RUN_OPTIONS);
}

test('no sequence of edits overfills a bar', () => {
  assertProperty(manuscripts, (manuscript) =>
    manuscript.measures.every((_, measureIndex) => getFreeTicks(manuscript, measureIndex) >= 0),
  );
});

test('every tie ends on the next note, at the same pitch', () => {
  assertProperty(manuscripts, (manuscript) =>
    manuscript.measures.every(({ notes }, measureIndex) =>
      notes.every(
        ({ tieNext }, noteIndex) =>
          !tieNext || isFollowedBySamePitch(manuscript, { measureIndex, noteIndex }),
      ),
    ),
  );
});

test('an edit does not mutate its input', () => {
  assertProperty(manuscripts, steps, (manuscript, step) => {
    const snapshot = JSON.stringify(manuscript);
    applyStep(manuscript, step);
    return JSON.stringify(manuscript) === snapshot;
  });
});

describe('a new note value', () => {
  function applyNoteValue(manuscript, { duration, dotted, ...step }) {
    const edit = (_, position) =>
      getNote(manuscript, position)
        ? setNoteValue(manuscript, position, { duration, dotted })
        : manuscript;
    return applyStep(manuscript, { ...step, edit });
  }

  // A shorter note leaves a gap in its bar, which ends a tie over the barline.
  test('loses no note', () => {
    assertProperty(
      manuscripts,
      steps,
      (manuscript, step) =>
        listSoundingNotes(applyNoteValue(manuscript, step)).length >=
        listSoundingNotes(manuscript).length,
    );
  });

  test('keeps every chord symbol', () => {
    assertProperty(manuscripts, steps, (manuscript, step) => {
      const changed = applyNoteValue(manuscript, step);
      expect(listChordSymbols(changed)).toEqual(listChordSymbols(manuscript));
    });
  });
});

test('a new time signature keeps the pitch and length of every note', () => {
  assertProperty(manuscripts, timeSigs, (manuscript, timeSig) => {
    const changed = setTimeSignature(manuscript, timeSig);
    expect(listSoundingNotes(changed)).toEqual(listSoundingNotes(manuscript));
  });
});

test('a new time signature keeps every chord symbol', () => {
  assertProperty(manuscripts, timeSigs, (manuscript, timeSig) => {
    const changed = setTimeSignature(manuscript, timeSig);
    expect(listChordSymbols(changed)).toEqual(listChordSymbols(manuscript));
  });
});

test('a new pickup keeps the total length of the notes', () => {
  const sumTicks = (notes) => notes.reduce((sum, { ticks }) => sum + ticks, 0);
  assertProperty(manuscripts, pickups, (manuscript, pickupTicks) => {
    const changed = setPickup(manuscript, pickupTicks % getMeterTicks(manuscript.timeSig));
    return sumTicks(listSoundingNotes(changed)) === sumTicks(listSoundingNotes(manuscript));
  });
});
