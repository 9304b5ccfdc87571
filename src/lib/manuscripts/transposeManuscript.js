import { getInterval, transposeChordText, transposePitch } from '../notation/transposeStaff';

function transposeNote(note, interval) {
  return {
    ...note,
    pitch: note.pitch && transposePitch(note.pitch, interval),
    ...(note.chordSymbol && { chordSymbol: transposeChordText(note.chordSymbol, interval) }),
  };
}

/**
 * Transposes the key signature, notes and chord symbols of a manuscript, spelled as the engraver
 * spells a transposed score.
 *
 * @example transposeManuscript(createManuscript(), { semitones: 2 }).keyFifths // 2
 */
export function transposeManuscript(manuscript, { semitones, accidentalPref = 'auto' }) {
  if (semitones === 0) return manuscript;
  const { keyFifths, isMinor, measures } = manuscript;
  const interval = getInterval(keyFifths, { semitones, accidentalPref, isMinor });
  return {
    ...manuscript,
    keyFifths: keyFifths + interval.fifths,
    measures: measures.map((measure) => ({
      ...measure,
      notes: measure.notes.map((note) => transposeNote(note, interval)),
    })),
  };
}
