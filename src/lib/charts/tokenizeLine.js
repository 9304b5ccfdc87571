import { parseChord } from '../chords/parseChord';

// Alternatives in order: staff text, a bracket, a barline (longest first), a jump, any other word.
const TOKEN_PATTERN =
  /["“][^"“”]*["”]|\[[^[\]|]+\]|:\|\|?:|:\|\|?(?:\s?[x×]\d+)?|\|\|?:|\|[|.]?|D\.[CS]\.(?:\s+al\s+(?:fine|coda)\b|(?![^\s|:]))|(?:[^\s|:]|:(?!\|))+/gi;

const DURATION_PATTERN = /^(16|[1248])(\.?)(.*)$/;
const TIME_SIGNATURE_PATTERN = /^[1-9]\d?\/(?:16|[248])$/;
const ENDING_PATTERN = /^\d+\.?(?:\s*[,–-]?\s*\d+\.?)*$/;
const PLAY_COUNT_PATTERN = /^\(?(?:[x×]\d+|\d+[x×])\)?$/;
const MAX_ENDING_LENGTH = 16;

const FIXED_TOKENS = new Map([
  ['S', { kind: 'space' }],
  ['/', { kind: 'slash' }],
  ['%', { kind: 'barRepeat', barCount: 1 }],
  ['%%', { kind: 'barRepeat', barCount: 2 }],
  ['N.C.', { kind: 'noChord' }],
  ['N.C', { kind: 'noChord' }],
  ['NC', { kind: 'noChord' }],
]);

const SIGN_TOKENS = new Map([
  ['segno', { kind: 'sign', sign: 'segno' }],
  ['coda', { kind: 'sign', sign: 'coda' }],
  ['tocoda', { kind: 'jump', label: 'To Coda', sign: 'coda' }],
  ['fine', { kind: 'jump', label: 'Fine' }],
  ['fermata', { kind: 'fermata' }],
]);

function readBarline(text) {
  const opensRepeat = text.endsWith(':');
  const playCount = /\d+$/.exec(text)?.[0] ?? null;
  let style = 'single';
  if (text.startsWith(':')) style = 'repeat';
  else if (text === '|.') style = 'final';
  else if (text.startsWith('||')) style = 'double';
  return { kind: 'barline', style, opensRepeat, playCount };
}

function readBracket(text) {
  const label = text.slice(1, -1).trim();
  const isEnding =
    label.length <= MAX_ENDING_LENGTH && label.endsWith('.') && ENDING_PATTERN.test(label);
  return { kind: isEnding ? 'ending' : 'section', label };
}

function readJump(text) {
  const target = /fine|coda/i.exec(text)?.[0].toLowerCase();
  const suffix = { fine: ' al Fine', coda: ' al Coda' }[target] ?? '';
  return { kind: 'jump', label: text.slice(0, 4).toUpperCase() + suffix };
}

function readRhythm(text) {
  const match = DURATION_PATTERN.exec(text);
  if (!match) return null;
  const [, value, dot, rest] = match;
  const duration = { value: Number(value), isDotted: dot === '.' };
  if (rest === '') return { kind: 'rest', duration };
  const fixedKind = FIXED_TOKENS.get(rest)?.kind;
  if (fixedKind === 'slash' || fixedKind === 'noChord') return { kind: fixedKind, duration };
  const chord = parseChord(rest);
  return chord && { kind: 'chord', chord, duration };
}

// The parentheses of "(Am7 D7)" are split between two words.
function readAlternate(text) {
  const opened = text.replace(/^\(/, '');
  const chord = parseChord(opened.replace(/\)$/, '')) ?? parseChord(opened);
  return chord && { kind: 'alternate', chord };
}

/**
 * Reads one word of chart source. Its `kind` is `unknown` when the syntax has no such word.
 *
 * @example readWord('4.D7') // { kind: 'chord', chord: {...}, duration: { value: 4, isDotted: true } }
 */
export function readWord(text) {
  const chord = parseChord(text);
  if (chord) return { kind: 'chord', chord };
  const fixedToken = FIXED_TOKENS.get(text) ?? SIGN_TOKENS.get(text.toLowerCase());
  if (fixedToken) return { ...fixedToken };
  if (TIME_SIGNATURE_PATTERN.test(text)) return { kind: 'timeSig' };
  if (PLAY_COUNT_PATTERN.test(text)) return { kind: 'text', label: text };
  if (/^D\.[CS]\.(?:\s|$)/i.test(text)) return readJump(text);
  return readRhythm(text) ?? readAlternate(text) ?? { kind: 'unknown' };
}

function readToken(text) {
  if (text[0] === '|' || text.startsWith(':|')) return readBarline(text);
  if (text[0] === '[' && text.length > 2 && text.endsWith(']')) return readBracket(text);
  if (/^["“].*["”]$/.test(text)) return { kind: 'text', label: text.slice(1, -1).trim() };
  return readWord(text);
}

/**
 * Splits a line of bars or chords into tokens. Each has a `kind`, its `text` and its `column`.
 *
 * @example tokenizeLine('|: C |').map((token) => token.kind) // ['barline', 'chord', 'barline']
 */
export function tokenizeLine(line) {
  const tokens = [];
  for (const match of line.matchAll(TOKEN_PATTERN)) {
    const token = readToken(match[0]);
    token.text = match[0];
    token.column = match.index;
    tokens.push(token);
  }
  return tokens;
}
