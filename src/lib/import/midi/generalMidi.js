// General MIDI has 16 families of 8 programs.
const FAMILY_NAMES = [
  ...['Piano', 'Mallets', 'Organ', 'Guitar', 'Bass', 'Strings', 'Strings', 'Brass'],
  ...['Reeds', 'Pipes', 'Synth lead', 'Synth pad', 'Synth', 'Folk', 'Percussion', 'Effects'],
];

// The programs that a family's name would describe badly.
const PROGRAM_NAMES = {
  6: 'Harpsichord',
  21: 'Accordion',
  22: 'Harmonica',
  40: 'Violin',
  41: 'Viola',
  42: 'Cello',
  43: 'Double bass',
  46: 'Harp',
  47: 'Timpani',
  52: 'Choir',
  53: 'Voice',
  54: 'Voice',
  56: 'Trumpet',
  57: 'Trombone',
  58: 'Tuba',
  59: 'Trumpet',
  60: 'Horn',
  64: 'Soprano sax',
  65: 'Alto sax',
  66: 'Tenor sax',
  67: 'Baritone sax',
  68: 'Oboe',
  69: 'English horn',
  70: 'Bassoon',
  71: 'Clarinet',
  72: 'Piccolo',
  73: 'Flute',
  74: 'Recorder',
  105: 'Banjo',
  109: 'Bagpipes',
  110: 'Fiddle',
};

// The usual drum-set staff, in treble-clef positions.
const DRUM_HEADS = [
  { noteNumbers: [35, 36], pitch: 'F4' }, // bass drums
  { noteNumbers: [38, 40], pitch: 'C5' }, // snares
  { noteNumbers: [37, 39], pitch: 'C5', shape: 'x' }, // side stick, clap
  { noteNumbers: [41], pitch: 'G4' }, // toms, from low to high
  { noteNumbers: [43], pitch: 'A4' },
  { noteNumbers: [45], pitch: 'B4' },
  { noteNumbers: [47], pitch: 'D5' },
  { noteNumbers: [48, 50], pitch: 'E5' },
  { noteNumbers: [42], pitch: 'G5', shape: 'x' }, // hi-hat: closed, open, pedal
  { noteNumbers: [46], pitch: 'G5', shape: 'circleX' },
  { noteNumbers: [44], pitch: 'D4', shape: 'x' },
  { noteNumbers: [51, 59], pitch: 'F5', shape: 'x' }, // rides, ride bell
  { noteNumbers: [53], pitch: 'F5', shape: 'diamond' },
  { noteNumbers: [49], pitch: 'A5', shape: 'x' }, // crashes, china and splash
  { noteNumbers: [52, 55, 57], pitch: 'B5', shape: 'x' },
];
const OTHER_PERCUSSION_PITCHES = ['E4', 'G4', 'B4', 'D5', 'E5'];

/** @example getProgramName(73) // 'Flute' */
export function getProgramName(programNumber) {
  return PROGRAM_NAMES[programNumber] ?? FAMILY_NAMES[Math.floor(programNumber / 8)] ?? 'Part';
}

/** Returns whether a program's music is written on two staves. */
export function isKeyboardProgram(programNumber) {
  return ['Piano', 'Harpsichord', 'Organ', 'Harp'].includes(getProgramName(programNumber));
}

/** Returns the notehead of a drum. Percussion outside the drum set is a triangle. */
export function getDrumHead(noteNumber) {
  const { pitch, shape } = DRUM_HEADS.find(({ noteNumbers }) =>
    noteNumbers.includes(noteNumber),
  ) ?? {
    pitch: OTHER_PERCUSSION_PITCHES[noteNumber % OTHER_PERCUSSION_PITCHES.length],
    shape: 'triangle',
  };
  return { pitch, ...(shape && { shape }) };
}
