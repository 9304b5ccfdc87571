const CELLS_PER_ROW = 16;

// A token's type, the characters that it can start with, and what follows them. Size marks (s, l),
// commas and the playback end (U) have no equivalent in a chart, so they are not tokens.
const TOKEN_FORMS = [
  ['empty', ' '],
  ['barline', '|[]{}Z'],
  // iReal Pro never writes maj, min, dim, aug or m, but links that are typed by hand do.
  [
    'chord',
    'ABCDEFGW',
    /[b#]?(?:\*[^*|[\]{}]{1,16}\*|(?:sus|alt|add|maj|min|dim|aug|m|[\d^h+#bo-])*)(?:\/[A-G][b#]?)?/,
  ],
  ['symbol', 'xrpn'],
  ['sign', 'SQf'],
  ['rowGap', 'Y'],
  ['text', '<', /[^<>]*>/],
  ['alternate', '(', /[^()|]*\)/],
  ['section', '*', /[A-Za-z]/],
  ['timeSig', 'T', /\d\d/],
  ['ending', 'N', /\d/],
];
const TOKEN_PATTERN = new RegExp(
  TOKEN_FORMS.map(
    ([, initials, rest]) => `[${initials.replace(']', '\\]')}]${rest?.source ?? ''}`,
  ).join('|'),
  'g',
);
const TOKEN_TYPES_BY_INITIAL = Object.fromEntries(
  TOKEN_FORMS.flatMap(([type, initials]) => [...initials].map((initial) => [initial, type])),
);

const BLANK_MUSIC_PATTERN = /^(?:[ |[\]Z]|T\d\d)+$/;
const OPENING_BARLINES = '|[{';
const CLOSING_BARLINES = '|]}Z';
const PLAYED_TYPES = new Set(['chord', 'symbol']);
const FORWARD_TYPES = new Set(['timeSig', 'section', 'ending']);
export const CELL_TYPES = new Set([...PLAYED_TYPES, 'empty']);

/** Splits the music at its barlines. A span is a measure, or padding that aligns the next row. */
function listSpans(music) {
  let span = { start: '', end: '', tokens: [], cellCount: 0 };
  const spans = [span];
  for (const value of music.match(TOKEN_PATTERN) ?? []) {
    const type = TOKEN_TYPES_BY_INITIAL[value[0]];
    if (type === 'barline') {
      if (CLOSING_BARLINES.includes(value)) span.end = value;
      const start = OPENING_BARLINES.includes(value) ? value : '';
      span = { start, end: '', tokens: [], cellCount: 0 };
      spans.push(span);
    } else {
      span.tokens.push({ type, value });
      if (CELL_TYPES.has(type)) span.cellCount += 1;
    }
  }
  return spans;
}

// A time signature, section mark or ending after a bar's last cell is written for the next bar.
function splitForwardTokens(tokens) {
  const lastCellIndex = tokens.findLastIndex(({ type }) => CELL_TYPES.has(type));
  if (lastCellIndex === tokens.length - 1) return { ownTokens: tokens, forwardTokens: [] };
  const isForward = ({ type }, index) => index > lastCellIndex && FORWARD_TYPES.has(type);
  return {
    ownTokens: tokens.filter((token, index) => !isForward(token, index)),
    forwardTokens: tokens.filter(isForward),
  };
}

function isMeasure(span) {
  if (span.tokens.some((token) => PLAYED_TYPES.has(token.type))) return true;
  return span.start !== '' && span.end !== '' && span.cellCount > 0;
}

/**
 * Parses unscrambled iReal Pro music into measures of `{ start, end, tokens, cellCount, startsRow,
 * followsGap }`. `start` and `end` are iReal's barline characters, and a token is `{ type, value }`.
 *
 * @example parseIrealMeasures('{C   |G7   }').map(({ end }) => end) // ['|', '}']
 */
export function parseIrealMeasures(music) {
  const spans = listSpans(music);
  const measures = [];
  let pending = { tokens: [], start: '', followsGap: false };
  let cellIndex = 0;

  spans.forEach((span, spanIndex) => {
    const previousMeasure = measures.at(-1);
    if (isMeasure(span)) {
      const { ownTokens, forwardTokens } = splitForwardTokens(span.tokens);
      measures.push({
        start: pending.start || span.start,
        end: span.end,
        tokens: [...pending.tokens, ...ownTokens],
        cellCount: span.cellCount,
        startsRow: cellIndex % CELLS_PER_ROW === 0,
        followsGap: pending.followsGap,
      });
      pending = { tokens: forwardTokens, start: '', followsGap: false };
    } else {
      // Text in padding annotates the measure before it. Other marks belong to the next measure.
      const isTrailing = span.cellCount > 0 || spanIndex === spans.length - 1;
      for (const token of span.tokens) {
        if (token.type === 'text' && isTrailing && previousMeasure) {
          previousMeasure.tokens.push(token);
        } else if (token.type !== 'empty') {
          pending.tokens.push(token);
        }
      }
      if (span.start === '{' || span.start === '[') pending.start = span.start;
      if (previousMeasure && span.end && span.end !== '|' && previousMeasure.end !== '}') {
        previousMeasure.end = span.end;
      }
      pending.followsGap ||= span.cellCount > 1;
    }
    cellIndex += span.cellCount;
  });

  // Bands keep songs with only a title, key and style, or a note. Those get one empty measure.
  const hasNote = pending.tokens.some(({ type }) => type === 'text');
  const isUnwritten = measures.length === 0 && (hasNote || BLANK_MUSIC_PATTERN.test(music));
  return isUnwritten ? [{ ...pending, end: '|', cellCount: 0, startsRow: true }] : measures;
}
