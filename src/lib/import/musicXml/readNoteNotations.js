import { getDiatonicIndex, getMidiNumber, getPitchAtDiatonicIndex } from '../../notation/pitches';
import { clamp } from '../../numbers';
import {
  normalizeText,
  findChild,
  getChildNumber,
  isPrinted,
  listChildren,
  getOwnValue,
  readIsBelow,
} from './elements';
import { readDynamicText } from './readDirection';

const SYMBOLS_BY_ELEMENT = {
  accent: ['accent'],
  'strong-accent': ['marcato'],
  staccato: ['staccato'],
  staccatissimo: ['staccatissimo'],
  spiccato: ['staccatissimo'],
  tenuto: ['tenuto'],
  'detached-legato': ['staccato', 'tenuto'],
  'breath-mark': ['breath'],
  caesura: ['caesura'],
  fermata: ['fermata'],
  'trill-mark': ['trill'],
  turn: ['turn'],
  'delayed-turn': ['turn'],
  'inverted-turn': ['invertedTurn'],
  'delayed-inverted-turn': ['invertedTurn'],
  mordent: ['mordent'],
  'inverted-mordent': ['shortTrill'],
  shake: ['shortTrill'],
  'up-bow': ['upBow'],
  'down-bow': ['downBow'],
  harmonic: ['harmonic'],
  'open-string': ['harmonic'],
  open: ['harmonic'],
  stopped: ['stopped'],
  'snap-pizzicato': ['snapPizzicato'],
};
const ALTERS_BY_ACCIDENTAL = { 'flat-flat': -2, flat: -1, natural: 0, sharp: 1, 'double-sharp': 2 };
const GROUP_NAMES = ['articulations', 'ornaments', 'technical'];

function addSymbols(note, symbols) {
  note.symbols = [...new Set([...(note.symbols ?? []), ...symbols])];
}

// The location is shared by the note's spans, and is filled in when the measure is complete.
function addSpanEvent(type, element, item, state) {
  const { type: action, number = '1' } = element.attributes;
  const fields = { type, isBelow: readIsBelow(element) };
  state.spanEvents.push({ kind: type, action, number, fields, item, location: item.location });
}

function readTuplet(element, item) {
  const { type, number = '1', bracket, 'show-number': showNumber } = element.attributes;
  const readCount = (name) => getChildNumber(findChild(element, name), 'tuplet-number');
  const counts = [readCount('tuplet-actual') ?? item.ratio?.actual];
  if (showNumber === 'both') counts.push(readCount('tuplet-normal') ?? item.ratio?.normal);
  const isShown =
    showNumber !== 'none' && counts.every((count) => Number.isSafeInteger(count) && count > 0);
  const hasBracket = bracket ? bracket === 'yes' : undefined;
  item.tupletEvents.push({
    type,
    number,
    hasBracket,
    label: isShown ? counts.join(':') : undefined,
  });
}

function readFingering({ text }, { note }) {
  if (normalizeText(text)) note.fingerings = [...(note.fingerings ?? []), normalizeText(text)];
}

/** Where a file does not say, a turn's accidental is the lower note's if it makes a leading note. */
function isLowerAuxiliary({ heads, symbols = [] }, alter) {
  const { pitch } = heads.at(-1);
  const lowerPitch = getPitchAtDiatonicIndex(getDiatonicIndex(pitch) - 1, alter);
  const isLeadingNote = getMidiNumber(pitch) - getMidiNumber(lowerPitch) === 1;
  return symbols.includes('mordent') || (symbols.includes('turn') && isLeadingNote);
}

const NOTATION_READERS = {
  // readNote reads a tie with its head.
  tied() {},
  slur: (element, item, state) => addSpanEvent('slur', element, item, state),
  slide: (element, item, state) => addSpanEvent('glissando', element, item, state),
  glissando: (element, item, state) => addSpanEvent('glissando', element, item, state),
  'wavy-line': (element, item, state) => addSpanEvent('trill', element, item, state),
  tuplet: readTuplet,
  fingering: readFingering,
  pluck: readFingering,
  arpeggiate(element, { note }) {
    note.isArpeggio = true;
  },
  tremolo({ attributes, text }, item, { warnings }) {
    item.note.tremolo = clamp(Math.round(Number(text)) || 3, 1, 8);
    item.isPairedTremolo = attributes.type === 'start' || attributes.type === 'stop';
    if (item.isPairedTremolo) warnings.addSubstitution('tremolo');
  },
  dynamics(element, item, state) {
    const mark = {
      type: 'dynamic',
      tick: item.tick,
      text: readDynamicText(element),
      isBelow: readIsBelow(element),
    };
    if (mark.text) state.staves[item.staffIndex].marks.push(mark);
  },
  'accidental-mark'(element, { note }, { warnings }) {
    const alter = getOwnValue(ALTERS_BY_ACCIDENTAL, element.text);
    if (alter === undefined || !note.heads) {
      warnings.addOmission(element.name);
      return;
    }
    const isBelow = readIsBelow(element) ?? isLowerAuxiliary(note, alter);
    note.auxiliaries = [...(note.auxiliaries ?? []), isBelow ? { alter, isBelow } : { alter }];
  },
};

/** Applies the `notations` of a note element to its item. */
export function readNoteNotations(noteElement, item, state) {
  const elements = listChildren(noteElement, 'notations')
    .filter(isPrinted)
    .flatMap(({ children }) => children)
    .flatMap((child) => (GROUP_NAMES.includes(child.name) ? child.children : [child]));
  for (const element of elements) {
    const symbols = getOwnValue(SYMBOLS_BY_ELEMENT, element.name);
    const readElement = getOwnValue(NOTATION_READERS, element.name);
    if (symbols) addSymbols(item.note, symbols);
    else if (readElement) readElement(element, item, state);
    else state.warnings.addOmission(element.name);
  }
}
