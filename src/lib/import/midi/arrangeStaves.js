import { CLEFS } from '../../notation/notationModel';
import { getMidiNumber } from '../../notation/pitches';
import { getProgramName } from './generalMidi';
import { getMedianNoteNumber } from './groupHands';
import { groupByMeasure } from './measureGrid';

const MIDDLE_C = 60;
// Candidates for the lowest note of the right hand, nearest to middle C first.
const SPLIT_NOTE_NUMBERS = [60, 59, 61, 58, 62, 57, 63, 64];
// Semitones from the middle line to the third ledger line, and to about the second.
const CLEF_CHANGE_DISTANCE = 17;
const CLEF_RETURN_DISTANCE = 14;
// Drummers and guitarists read one clef.
const FIXED_CLEFS = ['percussion', 'treble8vb'];

function isLow({ noteNumber }) {
  return noteNumber < MIDDLE_C - 4;
}

function isHigh({ noteNumber }) {
  return noteNumber > MIDDLE_C + 5;
}

function needsTwoStaves(notes, measureNotes, isOnlyKeyboard) {
  if (isOnlyKeyboard) {
    return [isLow, isHigh].every((isInRange) => notes.filter(isInRange).length > notes.length / 20);
  }
  const playedMeasures = measureNotes.filter((group) => group.length > 0);
  const wideMeasures = playedMeasures.filter(
    (group) => group.some(({ noteNumber }) => noteNumber < MIDDLE_C - 10) && group.some(isHigh),
  );
  return wideMeasures.length > playedMeasures.length / 2;
}

/** Returns the lowest note of the right hand: the one near middle C in the bar's widest gap. */
function findSplitNoteNumber(notes) {
  const getClearance = (splitNumber) =>
    notes.reduce(
      (clearance, { noteNumber }) => Math.min(clearance, Math.abs(noteNumber - splitNumber + 0.5)),
      2.5,
    );
  return SPLIT_NOTE_NUMBERS.reduce((best, candidate) =>
    getClearance(candidate) > getClearance(best) ? candidate : best,
  );
}

function chooseClef(source) {
  const median = getMedianNoteNumber(source);
  const programName = getProgramName(source.programNumber);
  if (programName === 'Viola') return 'alto';
  if (programName === 'Guitar' && median >= 50 && median < 66) return 'treble8vb';
  if (median < 43) return 'bass8vb';
  return median < MIDDLE_C + 1 ? 'bass' : 'treble';
}

/**
 * Returns the staves `{ clef, notes }` of a part's sources. Two hands get a treble and a bass staff.
 * So do the only keyboard in a file, and any source that keeps spanning both clefs.
 */
export function arrangeStaves([source, leftHand], { measures, isOnlyKeyboard }) {
  if (leftHand) {
    return [
      { clef: 'treble', notes: source.notes },
      { clef: 'bass', notes: leftHand.notes },
    ];
  }
  if (source.isDrums) return [{ clef: 'percussion', notes: source.notes }];
  const measureNotes = groupByMeasure(measures, source.notes);
  if (!needsTwoStaves(source.notes, measureNotes, isOnlyKeyboard)) {
    return [{ clef: chooseClef(source), notes: source.notes }];
  }
  const upperStaff = { clef: 'treble', notes: [] };
  const lowerStaff = { clef: 'bass', notes: [] };
  for (const notes of measureNotes) {
    const splitNumber = findSplitNoteNumber(notes);
    notes.forEach((note) =>
      (note.noteNumber < splitNumber ? lowerStaff : upperStaff).notes.push(note),
    );
  }
  return [upperStaff, lowerStaff];
}

function getFarthestDistance(noteNumbers, clef) {
  const middleNumber = getMidiNumber(CLEFS[clef]);
  return Math.max(0, ...noteNumbers.map((noteNumber) => Math.abs(noteNumber - middleNumber)));
}

/**
 * Returns a staff's clef in each bar, given the note numbers of each. It leaves `mainClef` only
 * for a passage that would need many ledger lines.
 */
export function listMeasureClefs(mainClef, measureNoteNumbers) {
  let clef = mainClef;
  return measureNoteNumbers.map((noteNumbers) => {
    if (FIXED_CLEFS.includes(mainClef) || noteNumbers.length === 0) return clef;
    const getDistance = (candidate) => getFarthestDistance(noteNumbers, candidate);
    if (getDistance(mainClef) <= CLEF_RETURN_DISTANCE) {
      clef = mainClef;
    } else if (getDistance(clef) > CLEF_CHANGE_DISTANCE) {
      const otherClef = getDistance('treble') < getDistance('bass') ? 'treble' : 'bass';
      if (getDistance(otherClef) < getDistance(clef) - 4) clef = otherClef;
    }
    return clef;
  });
}
