import { classifyLine } from '../classifyLine';
import { inferChartKey } from '../inferChartKey';
import { listChartAnchorTexts } from '../listChartAnchorTexts';
import { parseChart } from '../parseChart';

const parseBars = (source, options) => parseChart(source, options).bars;
const listSlotTexts = (source) =>
  parseBars(source).map(({ slots }) => slots.map(({ text }) => text).join(' '));
const listMarkTexts = (bar) => bar.marks.map(({ token }) => token.label ?? token.text);
const listLyricMarks = (source) =>
  parseChart(source)
    .lines.at(-1)
    .marks.map(({ text, offset }) => [text, offset]);

describe('classifyLine', () => {
  test.each([
    ['   ', 'blank'],
    ['> A | B', 'lyric'],
    ['e|--0--2h3--|', 'tablature'],
    ['B|-0-1-3-1-|', 'tablature'],
    ['|C-7|F-7|G-7|A-7|', 'bars'],
    ['[A]', 'section'],
    ['[Intro] Am G x2', 'chords'],
    ['A', 'chords'],
    ['G "hold"', 'chords'],
    ['G|-2 h4 p2--0--|', 'tablature'],
    ['Am I blue', 'lyric'],
    ['A day', 'lyric'],
    ['[G] [C]', 'lyric'],
  ])('finds that "%s" is %s', (line, expected) => {
    expect(classifyLine(line)).toBe(expected);
  });
});

describe('bars', () => {
  test.each([
    ['needs no spaces around barlines', '|C|Am G|', ['C', 'Am G']],
    ['needs no outer barlines', 'C | G', ['C', 'G']],
    ['reads two spaced barlines as an empty bar', '| C | | G |', ['C', '', 'G']],
    ['makes no bar between two repeats', '|: C :| |: G :|', ['C', 'G']],
    ['gives each chord of a chord line its own bar', 'C Am / F', ['C', 'Am /', 'F']],
    ['reads CRLF line ends', '| C |\r\n| G |\r\n', ['C', 'G']],
    ['keeps a barline inside staff text', '| "a | b" C |', ['C']],
  ])('%s', (_, source, expected) => {
    expect(listSlotTexts(source)).toEqual(expected);
  });

  test('reads each kind of barline, longest match first', () => {
    const bars = parseBars('|: C :|: D :|x3 E || F |.');
    expect(bars.map((bar) => [bar.opensRepeat, bar.endStyle, bar.playCount])).toEqual([
      [true, 'repeat', null],
      [true, 'repeat', '3'],
      [false, 'double', null],
      [false, 'final', null],
    ]);
  });

  test.each([
    ['S', { kind: 'space' }],
    ['16', { kind: 'rest', duration: { value: 16, isDotted: false } }],
    ['4.D7', { kind: 'chord', chord: { root: 'D' }, duration: { value: 4, isDotted: true } }],
    ['8/', { kind: 'slash', duration: { value: 8 } }],
    ['%%', { kind: 'barRepeat', barCount: 2 }],
    ['NC', { kind: 'noChord' }],
  ])('reads the slot %s', (text, expected) => {
    expect(parseBars(`| ${text} |`)[0].slots).toMatchObject([expected]);
  });

  test('shares the remaining beats between chords without a duration', () => {
    expect(parseBars('| 2C F G |')[0].slotStarts).toEqual([0, 0.5, 0.75]);
  });

  test('gives an alternate chord no beats', () => {
    expect(parseBars('| C (Am7 D7) G |')[0].slotStarts).toEqual([0, 0.5]);
  });

  test('keeps a time signature change for the lines after it', () => {
    expect(parseBars('| C | 3/4 G |\n| F |').map(({ timeSig }) => timeSig)).toEqual([
      '4/4',
      '3/4',
      '3/4',
    ]);
  });

  test('gives a section alone on a line to the next bar', () => {
    expect(listMarkTexts(parseBars('[Verse 2]\n\n| C |')[0])).toEqual(['Verse 2']);
  });

  test('gives a jump after the last barline to the bar before it', () => {
    expect(parseBars('| C | d.s. al coda\n| G |').map(listMarkTexts)).toEqual([
      ['D.S. al Coda'],
      [],
    ]);
  });

  test('tells an ending from a section', () => {
    expect(parseBars('| [1., 2.] C | [2] G |').map(({ endingLabel }) => endingLabel)).toEqual([
      '1., 2.',
      null,
    ]);
  });
});

describe('problems', () => {
  test('reports an unknown token with its line', () => {
    expect(parseChart('| C |\n| Fmja7 |').problems).toMatchObject([
      { kind: 'unknown', text: 'Fmja7', lineNumber: 2 },
    ]);
  });

  test('reports an overfull bar', () => {
    expect(parseChart('| C | 2C 2G |', { timeSig: '3/4' }).problems).toMatchObject([
      { kind: 'overfull', barNumber: 2 },
    ]);
  });

  test('accepts a short bar', () => {
    expect(parseChart('| 4G7 S |').problems).toEqual([]);
  });

  test('accepts a whole rest in 3/4', () => {
    expect(parseChart('| 1 |', { timeSig: '3/4' }).problems).toEqual([]);
  });

  test('reports a mistyped chord in a lyric, but not a remark', () => {
    expect(parseChart('[Fmja7]la [Bridge]la [*Dm or F]la').unknownTokens).toEqual(['Fmja7']);
  });
});

describe('lyrics', () => {
  test('puts a bracketed chord over the syllable after it', () => {
    expect(listLyricMarks('A[G]mazing [C]grace')).toEqual([
      ['G', 1],
      ['C', 8],
    ]);
  });

  test('puts a chord line over the same columns of the lyric', () => {
    expect(listLyricMarks(' G\tC\nAmazing grace')).toEqual([
      ['G', 1],
      ['C', 8],
    ]);
  });

  test('keeps "A" and "Am" in a lyric as words', () => {
    expect(listLyricMarks('Am I not A fool')).toEqual([]);
  });

  test('reads a chord line as bars when the lyric below has its own chords', () => {
    expect(parseChart('C G\n[F]la la').measureCount).toBe(2);
  });

  test('labels lyrics with the section before them', () => {
    expect(parseChart('[Chorus] G C\nla la la la la la la').lines).toMatchObject([
      { kind: 'section', label: 'Chorus' },
      { kind: 'lyric' },
    ]);
  });

  test('infers the key from chords in lyrics', () => {
    expect(inferChartKey('[D]la [G]la [A7]la [D]la')).toBe('D');
  });
});

test('listChartAnchorTexts gives one text for each bar and each line of words', () => {
  expect(listChartAnchorTexts('[A]\n| C G7 | % |\n\nA[G]mazing')).toEqual([
    '| C G7',
    '| %',
    'Amazing',
  ]);
});
