import { SIZE } from '../../constants/theme';

// A key types `text` with the `spacing` of insertKeyText, and shows `label` or else its text.
// `name` is for screen readers. Keys of the `mark` tone type structure and not chords.

const createSuffixKey = (text, name = text, label = text) => ({
  text,
  name,
  label,
  spacing: 'none',
});
const createMarkKey = (text, name, label = text) => ({
  text,
  name,
  label,
  spacing: 'both',
  tone: 'mark',
});
const createDurationKey = (text, name) => ({
  text,
  name,
  label: text,
  spacing: 'before',
  tone: 'rhythm',
});

const ROOTS = [...'CDEFGAB'].map((text) => ({ text, name: text, label: text, spacing: 'root' }));
const FLAT = createSuffixKey('b', 'Flat', '♭');
const SHARP = createSuffixKey('#', 'Sharp', '♯');
const MINOR = createSuffixKey('m', 'Minor');
const SEVENTH = createSuffixKey('7');
const MAJOR_SEVENTH = createSuffixKey('maj7');
const SLASH = createSuffixKey('/', 'Slash');
const DIMINISHED = createSuffixKey('dim');
const SUSPENDED = createSuffixKey('sus4');
const BARLINE = createMarkKey('|', 'Barline');
const REPEAT_START = createMarkKey('|:', 'Start repeat');
const REPEAT_END = createMarkKey(':|', 'End repeat');
const BAR_REPEAT = createMarkKey('%', 'Repeat the bar');
const SECTION = { ...createMarkKey('[]', 'Section', '[A]'), caretBack: 1 };
const QUARTER = createDurationKey('4', 'Quarter note');
const EMPTY_BEAT = { ...createMarkKey('S', 'Empty beat'), tone: 'rhythm' };

const EXTENSIONS = [
  createSuffixKey('6'),
  createSuffixKey('9'),
  createSuffixKey('m7b5', 'Minor 7 flat 5', 'm7♭5'),
  createSuffixKey('add9'),
];
const ALTERATIONS = [createSuffixKey('alt'), createSuffixKey('+', 'Augmented')];
const CLOSING_BARLINES = [
  createMarkKey('||', 'Double barline'),
  createMarkKey('|.', 'Final barline'),
];
const ENDINGS = [
  createMarkKey('[1.]', 'First ending', '1.'),
  createMarkKey('[2.]', 'Second ending', '2.'),
];
const SIGNS = [
  createMarkKey('segno', 'Segno'),
  createMarkKey('coda', 'Coda'),
  createMarkKey('tocoda', 'To Coda'),
  createMarkKey('fine', 'Fine'),
  createMarkKey('D.C.', 'Da capo'),
  createMarkKey('D.S.', 'Dal segno'),
];
const NO_CHORD = createMarkKey('N.C.', 'No chord');
const FERMATA = createMarkKey('fermata', 'Fermata', 'hold');
const WHOLE = createDurationKey('1', 'Whole note');
const HALF = createDurationKey('2', 'Half note');
const EIGHTH = createDurationKey('8', 'Eighth note');
const SIXTEENTH = createDurationKey('16', 'Sixteenth note');
const DOT = createSuffixKey('.', 'Dot');

// A page is a list of rows. Its last row has room for the "More keys" key.
const SEVEN_COLUMN_PAGES = [
  [ROOTS, [FLAT, SHARP, MINOR, SEVENTH, SLASH, BARLINE]],
  [
    [MAJOR_SEVENTH, DIMINISHED, SUSPENDED, ...EXTENSIONS],
    [...ALTERATIONS, BAR_REPEAT, REPEAT_START, REPEAT_END, SECTION],
  ],
  [[...CLOSING_BARLINES, ...ENDINGS, NO_CHORD, FERMATA], SIGNS],
  [
    [WHOLE, HALF, QUARTER, EIGHTH],
    [SIXTEENTH, DOT, EMPTY_BEAT],
  ],
];
const EIGHT_COLUMN_PAGES = [
  [
    [...ROOTS, BARLINE],
    [FLAT, SHARP, MINOR, SEVENTH, MAJOR_SEVENTH, SLASH, BAR_REPEAT],
  ],
  [
    [DIMINISHED, SUSPENDED, ...EXTENSIONS, ...ALTERATIONS],
    [REPEAT_START, REPEAT_END, ...CLOSING_BARLINES, SECTION, ...ENDINGS],
  ],
  [
    [...SIGNS, NO_CHORD, FERMATA],
    [WHOLE, HALF, QUARTER, EIGHTH, SIXTEENTH, DOT, EMPTY_BEAT],
  ],
];
const TABLET_PAGES = [
  [
    [
      ...ROOTS,
      ...[FLAT, SHARP, MINOR, SEVENTH, MAJOR_SEVENTH, DIMINISHED, SUSPENDED, SLASH],
      ...[BARLINE, REPEAT_START, REPEAT_END, BAR_REPEAT, SECTION, QUARTER, EMPTY_BEAT],
    ],
  ],
  [[...EXTENSIONS, ...ALTERATIONS, ...CLOSING_BARLINES, ...ENDINGS, NO_CHORD]],
  [[...SIGNS, FERMATA, WHOLE, HALF, EIGHTH, SIXTEENTH, DOT]],
];

const joinRows = (pages) => pages.map((rows) => [rows.flat()]);

// From the widest to the narrowest.
const ONE_ROW_LAYOUTS = [TABLET_PAGES, joinRows(EIGHT_COLUMN_PAGES), joinRows(SEVEN_COLUMN_PAGES)];
const TWO_ROW_LAYOUTS = [EIGHT_COLUMN_PAGES, SEVEN_COLUMN_PAGES];

/** Returns the pages of keys whose rows fit in `width` points, or else the narrowest. */
export function getKeyPages(isOneRow, width) {
  const layouts = isOneRow ? ONE_ROW_LAYOUTS : TWO_ROW_LAYOUTS;
  const fitsWidth = (rows) => (rows.at(-1).length + 1) * SIZE.touchTarget <= width;
  return layouts.find((pages) => pages.every(fitsWidth)) ?? layouts.at(-1);
}
