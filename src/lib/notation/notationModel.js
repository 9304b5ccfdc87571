import { sumValues } from '../numbers';

/**
 * The notation model. MusicXML, MIDI and manuscripts all become this JSON, and the engraver draws
 * it. It is a stored format: a field may be added, but changing one needs a new NOTATION_VERSION.
 * A field marked `?` is omitted when it does not apply.
 *
 * Notation  { version, parts, measures, spans }
 *   measuresPerSystem?  At most this many bars a system, on larger staves, as in a lead sheet.
 *
 * Part      { id, name, abbreviation?, staffCount, hasExplicitBeams? }
 *   bracketIndex?   Neighbouring parts with the same value share a bracket.
 *   writtenOffset?  Semitones from sounding to written pitch: 2 for a B-flat trumpet.
 *
 * Measure   One bar of the whole score. It states its own meter, clefs and keys, and the engraver
 *           prints one wherever it differs from the measure before.
 *   duration      Ticks. A pickup is shorter than its meter.
 *   timeSig?      '6/8', '3+2/8', 'C' or 'C|'. Absent in unmetered music.
 *   number?       Printed number. The default is the index plus 1.
 *   repeatStart?  true
 *   barline?      Right barline: 'double', 'final', 'repeatEnd', 'dashed' or 'none'.
 *   ending?       { label?, isClosed? }, on each measure under a volta. The first has the label.
 *   restCount?    A multi-bar rest of this many measures may start here.
 *   marks?        Mark[] that belong to the whole system and stay when parts are hidden.
 *   staves        Staff[]: the staves of every part, from the top.
 *
 * Staff     { clef, keyFifths, voices: Note[][], marks?, clefChanges?: [{ tick, clef }],
 *             repeatsMeasure? }. A staff without voices shows a whole-bar rest. `clef` is a key of
 *             CLEFS, and `keyFifths` is -7 to 7.
 *
 * Note      A note, chord or rest. A voice lists them in tick order and may leave gaps.
 *   tick          Onset from the start of the measure. It alone decides the horizontal position.
 *   value         Printed value: 0.5 is a breve, 1 a whole, 4 a quarter, up to 1024.
 *   dots?         1 to 4
 *   heads?        Head[]. Absent on a rest.
 *   tuplets?      [{ label: '3', noteCount, hasBracket? }], on the first note of each tuplet.
 *   graceNotes?   Note[] without ticks, before this note. The first may have `hasSlash`.
 *   lyrics?       [{ verseIndex, text, hasHyphen?, hasExtender? }]
 *   symbols?      Articulations and ornaments, named in engraver/glyphs.js: 'staccato', 'trill'.
 *   auxiliaries?  [{ alter, isBelow? }]: accidentals of the notes above and below in an ornament.
 *   fingerings?   ['1', '3']
 *   stem?         'up', 'down' or 'none'. The default follows the rules of engraving.
 *   beam?         'begin', 'continue' or 'end', in a part with hasExplicitBeams. Other parts are
 *                 beamed by their meter.
 *   staffOffset?  -1 or 1: printed on the neighbouring staff of the same part.
 *   tremolo?      Number of strokes.
 *   isArpeggio?, isCue?, isMeasureRest?   true
 *   isHidden?     true on a rest that takes room and prints nothing.
 *   color?        A page colour role, for the editor's selection.
 *   restPitch?    Staff position of a rest.
 *
 * Head      { pitch, tie?, accidental?, quarterTone?, shape? }
 *   pitch         Written pitch: 'C4', 'F#5', 'Bbb3'. Middle C is C4.
 *   tie?          true when tied to the same pitch in the following note.
 *   accidental?   The engraver prints every accidental that the key and the bar require. 'shown'
 *                 and 'parenthesized' add a courtesy one.
 *   quarterTone?  1 or -1: a quarter tone above or below `pitch`.
 *   shape?        'x', 'circleX', 'diamond', 'triangle', 'square' or 'slash'.
 *
 * Mark      { type, tick, text?, isBelow? }
 *   On a staff:   'chord' (text is a chord symbol), 'dynamic' ('mf'), 'words', 'pedal', 'pedalUp'.
 *   On a measure: 'tempo' (text, and optionally beatValue, beatDots and bpm), 'rehearsal', 'segno',
 *                 'coda' and 'jump' ('D.S. al Coda').
 *
 * Span      { type, start, end, isBelow?, octaves? }. It may cross barlines.
 *   type          'slur', 'glissando', 'crescendo', 'diminuendo', 'trill' or 'octave' (with
 *                 `octaves`: 1 for 8va, -1 for 8vb, 2 for 15ma).
 *   start, end    { measureIndex, staffIndex, tick, voiceIndex?, graceIndex? }
 */
const NOTATION_VERSION = 1;

// Divisible by 3, 5, 7 and 64, so that the usual tuplets fall on whole ticks.
export const TICKS_PER_QUARTER = 6720;
export const TICKS_PER_WHOLE = 4 * TICKS_PER_QUARTER;
export const EIGHTH_TICKS = TICKS_PER_WHOLE / 8;
export const SIXTEENTH_TICKS = TICKS_PER_WHOLE / 16;
export const THIRTY_SECOND_TICKS = TICKS_PER_WHOLE / 32;

/** The pitch on the middle line of a five-line staff, for each clef. */
export const CLEFS = {
  treble: 'B4',
  treble8vb: 'B3',
  treble8va: 'B5',
  french: 'D5',
  soprano: 'G4',
  mezzoSoprano: 'E4',
  alto: 'C4',
  tenor: 'A3',
  baritoneC: 'F3',
  baritoneF: 'F3',
  bass: 'D3',
  bass8vb: 'D2',
  bass8va: 'D4',
  subbass: 'B2',
  percussion: 'B4',
};

/**
 * Returns a notation of the current version.
 *
 * @example
 * createNotation({
 *   parts: [{ id: 'P1', name: '', staffCount: 1 }],
 *   measures: [{
 *     duration: TICKS_PER_WHOLE,
 *     timeSig: '4/4',
 *     staves: [{ clef: 'treble', keyFifths: 0, voices: [[{ tick: 0, value: 1, heads: [{ pitch: 'C4' }] }]] }],
 *   }],
 * })
 */
export function createNotation({ parts, measures, spans = [] }) {
  return { version: NOTATION_VERSION, parts, measures, spans };
}

/**
 * Returns the duration of a printed value outside a tuplet.
 *
 * @example getValueTicks(4, 1) // 10080
 */
export function getValueTicks(value, dots = 0) {
  return (TICKS_PER_WHOLE / value) * (2 - 0.5 ** dots);
}

/**
 * Returns the beat groups of a meter's numerator, and its denominator.
 *
 * @example parseMeter('3+2/8') // { beatCounts: [3, 2], beatValue: 8 }
 */
export function parseMeter(timeSig) {
  const [numerator, denominator] = ({ C: '4/4', 'C|': '2/2' }[timeSig] ?? timeSig).split('/');
  return { beatCounts: numerator.split('+').map(Number), beatValue: Number(denominator) };
}

/**
 * Returns the duration of a full measure.
 *
 * @example getMeterTicks('3/4') // 20160
 */
export function getMeterTicks(timeSig) {
  const { beatCounts, beatValue } = parseMeter(timeSig);
  return sumValues(beatCounts) * getValueTicks(beatValue);
}
