import { normalizeText, findChild, getChildText, isPrinted, getOwnValue } from './elements';

const BARLINES_BY_STYLE = {
  'light-light': 'double',
  'light-heavy': 'final',
  'heavy-heavy': 'final',
  'heavy-light': 'double',
  heavy: 'final',
  dashed: 'dashed',
  dotted: 'dashed',
  none: 'none',
};

function readEnding(element, state) {
  const { type, number = '' } = element.attributes;
  const { measure } = state;
  if (type === 'start' && isPrinted(element)) {
    const numbers = number.match(/\d+/g)?.map((digits) => `${digits}.`);
    const text = normalizeText(element.text);
    measure.ending = { label: (/^\d*$/.test(text) && numbers?.join(' ')) || text || ' ' };
  } else if (type === 'stop' && measure.ending) {
    measure.ending.isClosed = true;
  }
  state.isInEnding = type === 'start' && isPrinted(element);
}

function readRepeat({ attributes }, { measure }) {
  if (attributes.direction === 'forward') {
    measure.repeatStart = true;
    return;
  }
  measure.barline = 'repeatEnd';
  const playCount = Number.parseInt(attributes.times, 10);
  if (playCount > 2 && !measure.ending)
    measure.marks.push({ type: 'jump', tick: 0, text: `${playCount}×` });
}

/** Reads a `barline` element into the current measure of a PartState. */
export function readBarline(element, state) {
  const { measure } = state;
  const location = element.attributes.location ?? 'right';
  const barline = getOwnValue(BARLINES_BY_STYLE, getChildText(element, 'bar-style'));
  const repeat = findChild(element, 'repeat');
  const ending = findChild(element, 'ending');
  if (location === 'middle') state.warnings.addOmission('barlines inside a bar');
  if (findChild(element, 'fermata')) state.warnings.addOmission('fermatas on barlines');
  if (location === 'right' && barline) measure.barline ??= barline;
  if (location === 'left' && barline === 'double' && !repeat) measure.opensWithDoubleBarline = true;
  if (repeat) readRepeat(repeat, state);
  if (ending) readEnding(ending, state);
  for (const type of ['segno', 'coda'].filter((name) => findChild(element, name))) {
    measure.marks.push({ type, tick: state.getTick() });
  }
}
