import { getKeyFifths, getKeyFromFifths, MAX_KEY_FIFTHS, transposeKey } from '../chords/keys';
import { getNoteFifths, getNoteFromFifths } from '../chords/notes';
import { formatChord, parseChord } from '../chords/parseChord';
import { getDiatonicIndex, getMidiNumber, getPitchAtDiatonicIndex, parsePitch } from './pitches';

const MAX_ALTER = 2;

/** Returns the transposition as a distance in semitones, in staff positions and in fifths. */
export function getInterval(keyFifths, { semitones, accidentalPref, isMinor }) {
  const targetKey = transposeKey(getKeyFromFifths(keyFifths, isMinor), semitones, accidentalPref);
  let targetFifths = getKeyFifths(targetKey);
  if (Math.abs(targetFifths) > MAX_KEY_FIFTHS) targetFifths -= 12 * Math.sign(targetFifths);
  const fifths = targetFifths - keyFifths;
  // A fifth is 7 semitones and 4 positions; an octave is 12 and 7.
  const octaves = (semitones - 7 * fifths) / 12;
  return { semitones, fifths, positions: 4 * fifths + 7 * octaves };
}

/** Moves a pitch by the result of `getInterval`. */
export function transposePitch(pitch, interval) {
  const midiNumber = getMidiNumber(pitch) + interval.semitones;
  const getAlter = (index) => midiNumber - getMidiNumber(getPitchAtDiatonicIndex(index));
  let diatonicIndex = getDiatonicIndex(pitch) + interval.positions;
  while (Math.abs(getAlter(diatonicIndex)) > MAX_ALTER) {
    diatonicIndex += Math.sign(getAlter(diatonicIndex));
  }
  return getPitchAtDiatonicIndex(diatonicIndex, getAlter(diatonicIndex));
}

function transposeAuxiliary({ alter, isBelow }, { heads }, interval) {
  const diatonicIndex = getDiatonicIndex(heads.at(-1).pitch) + (isBelow ? -1 : 1);
  const pitch = transposePitch(getPitchAtDiatonicIndex(diatonicIndex, alter), interval);
  return { alter: parsePitch(pitch).alter, isBelow };
}

function transposeNote(note, interval) {
  return {
    ...note,
    heads: note.heads?.map((head) =>
      head.shape === 'slash' ? head : { ...head, pitch: transposePitch(head.pitch, interval) },
    ),
    auxiliaries: note.auxiliaries?.map((auxiliary) =>
      transposeAuxiliary(auxiliary, note, interval),
    ),
    graceNotes: note.graceNotes?.map((graceNote) => transposeNote(graceNote, interval)),
  };
}

/** Moves a chord symbol by the notes' interval, so that the two are always spelled alike. */
export function transposeChordText(text, interval) {
  const chord = parseChord(text);
  if (!chord) return text;
  const transposeName = (name) => name && getNoteFromFifths(getNoteFifths(name) + interval.fifths);
  return formatChord({
    ...chord,
    root: transposeName(chord.root),
    bass: transposeName(chord.bass),
  });
}

function transposeMark(mark, interval) {
  return mark.type === 'chord' ? { ...mark, text: transposeChordText(mark.text, interval) } : mark;
}

/**
 * Transposes one staff of one measure: its key signature, notes and chord symbols. Every note moves
 * by the same interval, and is respelled only where it would need a triple accidental. On a
 * percussion staff only the chord symbols move.
 *
 * @example
 * transposeStaff({ clef: 'treble', keyFifths: 0, voices: [] }, { semitones: 3 }).keyFifths // -3
 */
export function transposeStaff(staff, { semitones, accidentalPref = 'auto', isMinor = false }) {
  if (semitones === 0) return staff;
  const interval = getInterval(staff.keyFifths, { semitones, accidentalPref, isMinor });
  const marks = staff.marks?.map((mark) => transposeMark(mark, interval));
  if (staff.clef === 'percussion') return { ...staff, marks };
  return {
    ...staff,
    marks,
    keyFifths: staff.keyFifths + interval.fifths,
    voices: staff.voices.map((voice) => voice.map((note) => transposeNote(note, interval))),
  };
}
