// SMuFL characters of the signs that the engraver places itself.

export const GLYPHS = {
  brace: '\uE000',
  bracketTop: '\uE003',
  bracketBottom: '\uE004',
  repeatDot: '\uE044',
  segno: '\uE047',
  coda: '\uE048',
  measureRepeat: '\uE500',
  pedal: '\uE650',
  pedalUp: '\uE655',
  trillWiggle: '\uEAA4',
  metronomeDot: '\uECB7',
};

export const TREMOLO_GLYPHS = ['\uE220', '\uE221', '\uE222'];
export const OCTAVE_GLYPHS = { 1: '\uE511', 2: '\uE515', '-1': '\uE51C', '-2': '\uE51D' };
export const METRONOME_GLYPHS = {
  1: '\uECA2',
  2: '\uECA3',
  4: '\uECA5',
  8: '\uECA7',
  16: '\uECA9',
};

/** Articulations that sit next to the notehead, innermost first: [above, below]. */
export const ARTICULATION_GLYPHS = {
  staccato: ['\uE4A2', '\uE4A3'],
  staccatissimo: ['\uE4A6', '\uE4A7'],
  tenuto: ['\uE4A4', '\uE4A5'],
  accent: ['\uE4A0', '\uE4A1'],
};

/** Signs that sit outside the staff and outside slurs, innermost first: [above, below]. */
export const OUTER_SYMBOL_GLYPHS = {
  marcato: ['\uE4AC', '\uE4AD'],
  harmonic: ['\uE614', '\uE614'],
  stopped: ['\uE633', '\uE633'],
  snapPizzicato: ['\uE631', '\uE630'],
  downBow: ['\uE610', '\uE610'],
  upBow: ['\uE612', '\uE612'],
  trill: ['\uE566', '\uE566'],
  turn: ['\uE567', '\uE567'],
  invertedTurn: ['\uE568', '\uE568'],
  mordent: ['\uE56D', '\uE56D'],
  shortTrill: ['\uE56C', '\uE56C'],
};

export const FERMATA_GLYPHS = ['\uE4C0', '\uE4C1'];
export const AUXILIARY_GLYPHS = {
  '-2': '\uE264',
  '-1': '\uE260',
  0: '\uE261',
  1: '\uE262',
  2: '\uE263',
};

/** Signs that follow their note, above the staff. */
export const PAUSE_GLYPHS = { breath: '\uE4CE', caesura: '\uE4D1' };

const DYNAMIC_LIGATURES = {
  ppp: '\uE52A',
  pp: '\uE52B',
  mp: '\uE52C',
  mf: '\uE52D',
  ff: '\uE52F',
  fff: '\uE530',
  fp: '\uE534',
  fz: '\uE535',
  sf: '\uE536',
  sfp: '\uE537',
  sfz: '\uE539',
  rfz: '\uE53D',
};
const DYNAMIC_LETTERS = 'pmfrszn';

function mapCharacters(text, alphabet, firstCodePoint) {
  return [...text]
    .map((character) => String.fromCharCode(firstCodePoint + alphabet.indexOf(character)))
    .join('');
}

/** Returns the glyphs of a dynamic, or null when `text` has other letters. */
export function formatDynamic(text) {
  if (!/^[pmfrszn]+$/.test(text)) return null;
  return DYNAMIC_LIGATURES[text] ?? mapCharacters(text, DYNAMIC_LETTERS, 0xe520);
}

/** Returns the glyphs of a tuplet's label, such as '3' or '5:4'. */
export function formatTupletLabel(label) {
  return mapCharacters(label, '0123456789:', 0xe880);
}

/** Returns a number in time signature digits. */
export function formatLargeNumber(number) {
  return mapCharacters(String(number), '0123456789', 0xe080);
}
