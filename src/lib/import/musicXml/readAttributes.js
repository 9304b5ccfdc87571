import { MAX_KEY_FIFTHS } from '../../chords/keys';
import { ImportError } from '../ImportError';
import {
  findChild,
  getChildNumber,
  getChildText,
  isPrinted,
  listChildren,
  getOwnValue,
} from './elements';

const CLEFS_BY_SIGN_AND_LINE = {
  G: 'treble',
  G1: 'french',
  F: 'bass',
  F3: 'baritoneF',
  F5: 'subbass',
  C: 'alto',
  C1: 'soprano',
  C2: 'mezzoSoprano',
  C4: 'tenor',
  C5: 'baritoneC',
  percussion: 'percussion',
  TAB: 'treble8vb',
};

function readClef(element, warnings) {
  const sign = getChildText(element, 'sign');
  if (sign === 'TAB') warnings.addSubstitution('tablature');
  const clef =
    getOwnValue(CLEFS_BY_SIGN_AND_LINE, `${sign}${getChildText(element, 'line')}`) ??
    getOwnValue(CLEFS_BY_SIGN_AND_LINE, sign) ??
    'treble';
  const octaveChange = getChildNumber(element, 'clef-octave-change');
  if (!octaveChange || (clef !== 'treble' && clef !== 'bass')) return clef;
  return clef + (octaveChange < 0 ? '8vb' : '8va');
}

function readKeyFifths(element, warnings) {
  const fifths = getChildNumber(element, 'fifths');
  if (Number.isInteger(fifths) && Math.abs(fifths) <= MAX_KEY_FIFTHS) return fifths;
  if (element.children.length > 0) warnings.addSubstitution('key');
  return Math.sign(fifths ?? 0) * MAX_KEY_FIFTHS;
}

/** Returns the model's meter. The parts of a composite one, 3/8 + 2/4, take the shortest value. */
function readTimeSig(element) {
  const numerators = listChildren(element, 'beats').map(({ text }) => text.replace(/\s/g, ''));
  const denominators = listChildren(element, 'beat-type').map(({ text }) => Number(text));
  const isValid = (numerator, index) =>
    /^[1-9]\d{0,2}(?:\+[1-9]\d?){0,7}$/.test(numerator) &&
    Number.isInteger(denominators[index]) &&
    denominators[index] > 0 &&
    denominators[index] <= 128;
  if (numerators.length === 0 || !numerators.every(isValid)) return undefined;
  const beatValue = Math.max(...denominators.slice(0, numerators.length));
  const beatCounts = numerators.flatMap((numerator, index) =>
    numerator.split('+').map((count) => Math.round((count * beatValue) / denominators[index])),
  );
  const timeSig = `${beatCounts.join('+')}/${beatValue}`;
  return (
    getOwnValue(
      { 'common 4/4': 'C', 'cut 2/2': 'C|' },
      `${element.attributes.symbol} ${timeSig}`,
    ) ?? timeSig
  );
}

/** Returns the staves that an element's `number` selects: one, or all when it has none. */
function selectStaves({ attributes }, staves) {
  return attributes.number
    ? staves.filter((_, index) => index + 1 === Number(attributes.number))
    : staves;
}

function applyMeasureStyle(element, state) {
  const restCount = getChildNumber(element, 'multiple-rest');
  if (restCount > 1) state.measure.restCount = Math.round(restCount);
  const isStart = (name, wasStarted) => {
    const type = findChild(element, name)?.attributes.type;
    return type ? type === 'start' : wasStarted;
  };
  for (const staff of selectStaves(element, state.staves)) {
    staff.isRepeating = isStart('measure-repeat', staff.isRepeating);
    staff.isSlashed = isStart('slash', staff.isSlashed);
  }
}

const ATTRIBUTE_READERS = {
  divisions({ text }, state) {
    state.divisions = Number(text);
    if (!(state.divisions > 0 && Number.isFinite(state.divisions))) {
      throw new ImportError('damaged', `divisions must be positive, received ${text}`);
    }
  },
  key(element, state) {
    const keyFifths = readKeyFifths(element, state.warnings);
    state.isMinor ??= /^(?:minor|aeolian)$/.test(getChildText(element, 'mode'));
    for (const staff of selectStaves(element, state.staves)) {
      staff.keyChanges.push({ tick: state.getTick(), keyFifths });
    }
  },
  time(element, state) {
    if (isPrinted(element)) state.timeSig = readTimeSig(element);
  },
  clef(element, state) {
    const [staff] = selectStaves(element, state.staves);
    staff?.clefChanges.push({ tick: state.getTick(), clef: readClef(element, state.warnings) });
  },
  transpose(element, state) {
    const semitones =
      (getChildNumber(element, 'chromatic') ?? 0) +
      12 * (getChildNumber(element, 'octave-change') ?? 0);
    state.writtenOffset ??= -Math.round(semitones);
  },
  'staff-details'(element, state) {
    const lineCount = getChildNumber(element, 'staff-lines') ?? 5;
    if (lineCount !== 5) state.warnings.addSubstitution('staffLines');
  },
  'measure-style': applyMeasureStyle,
};

/** Applies an `attributes` element to a PartState. */
export function readAttributes(element, state) {
  for (const child of element.children) getOwnValue(ATTRIBUTE_READERS, child.name)?.(child, state);
}
