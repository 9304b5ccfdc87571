import { formatChord, parseChord } from '../../chords/parseChord';
import {
  normalizeText,
  findChild,
  getChildNumber,
  getChildText,
  isPrinted,
  listChildren,
  getOwnValue,
} from './elements';

const QUALITIES_BY_KIND = {
  major: '',
  minor: 'm',
  augmented: '+',
  diminished: 'dim',
  dominant: '7',
  'major-seventh': 'maj7',
  'minor-seventh': 'm7',
  'diminished-seventh': 'dim7',
  'augmented-seventh': '7#5',
  'half-diminished': 'm7b5',
  'major-minor': 'm(maj7)',
  'major-sixth': '6',
  'minor-sixth': 'm6',
  'dominant-ninth': '9',
  'major-ninth': 'maj9',
  'minor-ninth': 'm9',
  'dominant-11th': '11',
  'major-11th': 'maj11',
  'minor-11th': 'm11',
  'dominant-13th': '13',
  'major-13th': 'maj13',
  'minor-13th': 'm13',
  'suspended-second': 'sus2',
  'suspended-fourth': 'sus4',
  power: '5',
  // These are written as the chords that sound the same.
  Neapolitan: '',
  Italian: '7no5',
  French: '7b5',
  German: '7',
  Tristan: 'm7b5',
  pedal: '(no3,no5)',
  // Not in the standard, but early MuseScore writes them.
  'dominant-seventh': '7',
  'augmented-ninth': '9#5',
  'minor-major': 'm(maj7)',
};
const SIGNS_BY_ALTER = { '-2': 'bb', '-1': 'b', 1: '#', 2: '##' };

function readNoteName(element, prefix) {
  const step = getChildText(element, `${prefix}-step`);
  return step ? step + (SIGNS_BY_ALTER[getChildNumber(element, `${prefix}-alter`)] ?? '') : null;
}

function applyDegree(quality, element) {
  const value = getChildText(element, 'degree-value') ?? '';
  const type = getChildText(element, 'degree-type');
  const sign = SIGNS_BY_ALTER[getChildNumber(element, 'degree-alter')] ?? '';
  if (type === 'subtract') return `${quality}no${value}`;
  // An added seventh is minor by definition, though some programs also flatten it.
  if (type === 'add' && value === '7' && /^sus|^\+?$/.test(quality)) {
    return (sign === '#' ? 'maj7' : '7') + quality;
  }
  if (value === '7' && quality === 'dim7') return 'dim(maj7)';
  if (sign) return quality + sign + value;
  if (value === '9' && /^m?6$/.test(quality)) return `${quality}/9`;
  if (['9', '13'].includes(value) && /^[79]sus/.test(quality)) return value + quality.slice(1);
  return `${quality}add${value}`;
}

function readQuality(harmony, root) {
  const kind = findChild(harmony, 'kind');
  const displayText = (kind?.attributes.text ?? '').replace(/\s/g, '');
  const baseQuality = getOwnValue(QUALITIES_BY_KIND, kind?.text);
  // No kind describes an altered dominant, so programs put that in the display text.
  const isDisplayTextBetter =
    baseQuality === undefined || (/alt/.test(displayText) && parseChord(root + displayText));
  if (isDisplayTextBetter && displayText) return displayText === 'alt' ? '7alt' : displayText;
  return listChildren(harmony, 'degree')
    .reduce(applyDegree, baseQuality ?? '')
    .replace(/add([24])no3|no3add([24])/, 'sus$1$2');
}

function readSymbol(harmony) {
  const kind = findChild(harmony, 'kind');
  if (kind?.text === 'none') return normalizeText(kind.attributes.text ?? '') || 'N.C.';
  const root = readNoteName(findChild(harmony, 'root'), 'root');
  const bass = readNoteName(findChild(harmony, 'bass'), 'bass');
  return root && formatChord({ root, quality: readQuality(harmony, root), bass });
}

/** Reads a `harmony` element into the current measure of a PartState, as a chord symbol. */
export function readHarmony(harmony, state) {
  if (!isPrinted(harmony)) return;
  if (findChild(harmony, 'frame')) state.warnings.addOmission('frame');
  const text = readSymbol(harmony);
  if (!text) {
    state.warnings.addOmission('numeral');
    return;
  }
  const tick = state.getTick(state.readTicks(harmony, 'offset'));
  state.staves[state.readStaffIndex(harmony)].marks.push({ type: 'chord', tick, text });
}
