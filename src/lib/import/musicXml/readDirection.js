import {
  normalizeText,
  findChild,
  getChildText,
  isPrinted,
  listChildren,
  getOwnValue,
  readIsBelow,
} from './elements';
import { getTypeValue } from './noteValues';

const JUMP_PATTERN = /^(?:D\. ?[CS]\b|da capo|dal segno|fine\.?$|(?:to|al) coda)/i;
const TEMPO_PATTERN =
  /^(?:grave|larg(?:o|hetto)|lento|adagi|andant|moderat|allegr|vivace|vivo|prest(?:o|issimo)|tempo (?:di|I|primo))/i;
// In tenths of a staff space from the top line: the middle of the staff.
const STAFF_MIDDLE_Y = -20;
const OCTAVES_BY_SIZE = { 15: 2, 22: 2 };

/** Returns the letters of a `dynamics` element. */
export function readDynamicText({ children }) {
  return normalizeText(
    children.map(({ name, text }) => (name === 'other-dynamics' ? text : name)).join(' '),
  );
}

function readSide(direction, element) {
  const y = Number.parseFloat(element.attributes['default-y']);
  return readIsBelow(direction) ?? (Number.isNaN(y) ? undefined : y < STAFF_MIDDLE_Y);
}

function readMetronome(element, warnings) {
  const beatValue = getTypeValue(getChildText(element, 'beat-unit'));
  const bpm = normalizeText(getChildText(element, 'per-minute') ?? '');
  if (beatValue && bpm)
    return { beatValue, beatDots: listChildren(element, 'beat-unit-dot').length, bpm };
  warnings.addOmission('tempo equations');
  return undefined;
}

/** The words and metronome mark of one direction make one mark. */
function addWords(direction, elements, { tick, staff }, state) {
  const wordElements = elements.filter(({ name }) => name === 'words');
  const text = normalizeText(wordElements.map((element) => element.text).join(' '));
  const metronomeElement = elements.find(({ name }) => name === 'metronome');
  const metronome = metronomeElement && readMetronome(metronomeElement, state.warnings);
  if (!text && !metronome) return;
  const isBelow = readSide(direction, wordElements[0] ?? metronomeElement);
  const setsTempo = findChild(direction, 'sound')?.attributes.tempo && /^\p{Lu}/u.test(text);
  if (metronome) {
    // The words may bracket the mark, or repeat it with a font's note, which is not kept.
    const tempoText = text
      .replace(/\(\s*\)?$|\(?\s*=.*$/, '')
      .replaceAll('\n', ' ')
      .trim();
    // Its offset only moves it past the tempo's words, which it joins here.
    state.measure.marks.push({
      type: 'tempo',
      tick: state.getTick(),
      text: tempoText,
      ...metronome,
    });
  } else if (JUMP_PATTERN.test(text)) {
    state.measure.marks.push({ type: 'jump', tick: 0, text });
  } else if (!isBelow && (setsTempo || TEMPO_PATTERN.test(text))) {
    state.measure.marks.push({ type: 'tempo', tick, text });
  } else {
    staff.marks.push({ type: 'words', tick, text, isBelow });
  }
}

function addSpanEvent(event, element, { tick, staffIndex }, state) {
  const location = {
    measureIndex: state.measureIndex,
    staffIndex: state.firstStaffIndex + staffIndex,
    tick,
  };
  state.spanEvents.push({ ...event, number: element.attributes.number ?? '1', location });
}

function readSign({ name }, { tick }, state) {
  state.measure.marks.push({ type: name, tick });
}

const DIRECTION_READERS = {
  // addWords reads these two together.
  words() {},
  metronome() {},
  segno: readSign,
  coda: readSign,
  rehearsal(element, { tick }, state) {
    const text = normalizeText(element.text).replaceAll('\n', ' ');
    if (text) state.measure.marks.push({ type: 'rehearsal', tick, text });
  },
  dynamics(element, { tick, staff, isBelow }) {
    const text = readDynamicText(element);
    if (text) staff.marks.push({ type: 'dynamic', tick, text, isBelow });
  },
  pedal({ attributes }, { tick, staff }) {
    if (['stop', 'change'].includes(attributes.type)) staff.marks.push({ type: 'pedalUp', tick });
    if (['start', 'change'].includes(attributes.type)) staff.marks.push({ type: 'pedal', tick });
  },
  wedge(element, position, state) {
    const { type } = element.attributes;
    const isStart = type === 'crescendo' || type === 'diminuendo';
    const fields = { type, isBelow: position.isBelow };
    addSpanEvent(
      { kind: 'wedge', action: isStart ? 'start' : type, fields },
      element,
      position,
      state,
    );
  },
  'octave-shift'(element, position, state) {
    const { type, size } = element.attributes;
    // "down" moves the printed notes down, which is an 8va. A printing offset must not move notes.
    const octaves = (type === 'down' ? 1 : -1) * (getOwnValue(OCTAVES_BY_SIZE, size) ?? 1);
    const action = type === 'up' || type === 'down' ? 'start' : type;
    const event = { kind: 'octave', action, fields: { type: 'octave', octaves } };
    addSpanEvent(event, element, { ...position, tick: state.getTick() }, state);
  },
};

/** Reads a `direction` element into the current measure of a PartState. */
export function readDirection(direction, state) {
  const staffIndex = state.readStaffIndex(direction);
  const tick = state.getTick(state.readTicks(direction, 'offset'));
  const position = { tick, staffIndex, staff: state.staves[staffIndex] };
  const elements = listChildren(direction, 'direction-type')
    .flatMap(({ children }) => children)
    .filter(isPrinted);
  addWords(direction, elements, position, state);
  for (const element of elements) {
    const readElement = getOwnValue(DIRECTION_READERS, element.name);
    if (readElement)
      readElement(element, { ...position, isBelow: readSide(direction, element) }, state);
    else state.warnings.addOmission(element.name);
  }
}
