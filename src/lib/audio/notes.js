import { getInstrumentOffset } from '../chords/instruments';

// Notes are MIDI note numbers at concert pitch.
export const A4_NOTE = 69;
export const LOWEST_NOTE = 23; // B0
export const HIGHEST_NOTE = 96; // C7

export const IN_TUNE_CENTS = 3;

const NOTE_NAMES = {
  sharp: ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'],
  flat: ['C', 'Db', 'D', 'Eb', 'E', 'F', 'Gb', 'G', 'Ab', 'A', 'Bb', 'B'],
  // The spelling that is commonest in charts.
  auto: ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'G#', 'A', 'Bb', 'B'],
};

/** @example getNoteFrequency(57, 440) // 220 */
export function getNoteFrequency(note, a4Hz) {
  return a4Hz * 2 ** ((note - A4_NOTE) / 12);
}

/**
 * Returns the nearest note and the offset from it, from -50 to 50 cents.
 *
 * @example findNearestNote(442, 440) // { note: 69, cents: 7.85 }
 */
export function findNearestNote(frequencyHz, a4Hz) {
  const exactNote = A4_NOTE + 12 * Math.log2(frequencyHz / a4Hz);
  const note = Math.round(exactNote);
  return { note, cents: 100 * (exactNote - note) };
}

/**
 * Names a concert-pitch note as the player of `instrument` reads it.
 *
 * @example spellNote(70) // { letter: 'B', accidental: '♭', octave: 4, pitchClass: 10 }
 */
export function spellNote(note, { instrument = 'C', accidentalPref = 'auto' } = {}) {
  const writtenNote = note + getInstrumentOffset(instrument);
  const pitchClass = writtenNote % 12;
  const [letter, sign] = NOTE_NAMES[accidentalPref][pitchClass];
  const accidental = { '#': '♯', b: '♭' }[sign] ?? '';
  return { letter, accidental, octave: Math.floor(writtenNote / 12) - 1, pitchClass };
}

/** @example formatNote(70) // 'B♭4' */
export function formatNote(note, spellingOptions) {
  const { letter, accidental, octave } = spellNote(note, spellingOptions);
  return `${letter}${accidental}${octave}`;
}

/** @example classifyIntonation(-12) // 'flat' */
export function classifyIntonation(cents) {
  if (Math.abs(Math.round(cents)) <= IN_TUNE_CENTS) return 'inTune';
  return cents < 0 ? 'flat' : 'sharp';
}
