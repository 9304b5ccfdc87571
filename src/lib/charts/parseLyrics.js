import { readWord } from './tokenizeLine';

const TAB_WIDTH = 8;
const LYRIC_PREFIX_PATTERN = /^\s*>/;
const INLINE_CHORD_PATTERN = /\[([^[\]]+)\]/g;
const CHORD_KINDS = new Set(['chord', 'noChord', 'alternate']);

// "Fmja7" is a mistyped chord. "Chorus" and "D major scale" are remarks.
function resemblesChord(text) {
  return /^[A-G]\S*$/.test(text) && !/^[A-G][a-z]{3,}[.:!]?$/.test(text);
}

function createLyricMark(token, text) {
  if (CHORD_KINDS.has(token.kind)) return { kind: token.kind, chord: token.chord, text };
  if (token.kind === 'unknown' && resemblesChord(text)) return { kind: 'unknown', text };
  return { kind: 'text', label: token.label ?? text.replace(/^\*/, ''), text };
}

/**
 * Replaces each tab with spaces up to the next tab stop.
 *
 * @example expandTabs('Am\tG') // 'Am      G'
 */
export function expandTabs(text) {
  if (!text.includes('\t')) return text;
  return text
    .split('\t')
    .reduce((left, right) => left + ' '.repeat(TAB_WIDTH - (left.length % TAB_WIDTH)) + right);
}

// The prefix becomes a space, so that columns stay as the editor shows them.
function removeLyricPrefix(lineText) {
  return expandTabs(lineText).replace(LYRIC_PREFIX_PATTERN, (prefix) => ' '.repeat(prefix.length));
}

/**
 * Reads a lyric line into its words and the marks above them. `offset` is an index into `text`.
 *
 * @example parseLyricLine('A[G]mazing') // { text: 'Amazing', marks: [{ kind: 'chord', offset: 1, ... }] }
 */
export function parseLyricLine(lineText) {
  const marks = [];
  let removedLength = 0;
  const text = removeLyricPrefix(lineText).replace(INLINE_CHORD_PATTERN, (bracket, name, index) => {
    const mark = createLyricMark(readWord(name.trim()), name.trim());
    mark.offset = index - removedLength;
    marks.push(mark);
    removedLength += bracket.length;
    return '';
  });
  return { text, marks };
}

/**
 * Converts the tokens of a chord line to marks over the same columns of the lyric below it.
 *
 * @example convertToLyricMarks(tokenizeLine('  G'))[0].offset // 2
 */
export function convertToLyricMarks(tokens) {
  return tokens.map((token) => {
    const mark = createLyricMark(token, token.text);
    mark.offset = token.column;
    return mark;
  });
}
