// Typed charts have habits that chart source lacks, or reads as something else.
import { classifyLine } from '../../charts/classifyLine';
import { readWord, tokenizeLine } from '../../charts/tokenizeLine';
import { parseChord } from '../../chords/parseChord';

const REMARK_PATTERN = /(?<=^|[\s|])\(([^()|"]+)\)(?=$|[\s|])/g;
const SEPARATOR_PATTERN = /(?<= )(?:->|[-–—→])(?= )|,(?= )/g;
const BAR_CONTENT_PATTERN = /[^|]+/g;
const SLASHED_CHORD_PATTERN = /^([^/]+(?:\/[^/]+)?)(\/+)$|^(\/{2,})$/;
const FIRST_ENDING_PATTERN = /(?:^|\|) *1[.)] *[A-G]/;
const ENDING_PATTERN = /(^|\|) *([1-3])[.)] *(?=[A-G])/g;
const DASH_PATTERN = /^[-–]$/;

// Quotes replace the parentheses, so every column stays where it is.
function quoteRemarks(line) {
  return line.replace(REMARK_PATTERN, (remark, text) => {
    const isMusic = text.split(' ').every((word) => readWord(word).kind !== 'unknown');
    return isMusic ? remark : `"${text}"`;
  });
}

// "D///" is a chord and three beat slashes.
function splitSlashes(word) {
  const [, symbol, chordSlashes, slashes] = SLASHED_CHORD_PATTERN.exec(word) ?? [];
  if (slashes) return [...slashes];
  return parseChord(symbol) ? [symbol, ...chordSlashes] : [word];
}

// The dash in "C - G" separates two chords. In "C - G -" and "C - - G" a dash is a beat.
function convertBarContent(content) {
  if (content.includes('"') || content.includes('[')) return content;
  const words = content.split(' ');
  const dashFlags = words.filter(Boolean).map((word) => DASH_PATTERN.test(word));
  const hasSeparators =
    !dashFlags.at(-1) && dashFlags.every((isDash, index) => isDash === (index % 2 === 1));
  return words
    .flatMap((word, index) => {
      if (DASH_PATTERN.test(word)) return hasSeparators ? [] : ['/'];
      // A dot straight after the barline completes "|.".
      if (word === '.' && index > 0) return ['/'];
      return word === './.' ? ['%'] : splitSlashes(word);
    })
    .join(' ');
}

/**
 * Returns whether `line` numbers a first ending without brackets. Chart source reads that as a rest.
 *
 * @example hasBareFirstEnding('|1. G7 :|2. C ||') // true
 */
export function hasBareFirstEnding(line) {
  return line.includes(':|') && FIRST_ENDING_PATTERN.test(line);
}

/**
 * Rewrites the shorthand in a line with barlines.
 *
 * @example convertBarShorthand('| G . . . | ./. | (softly)') // '| G / / / | % | "softly"'
 */
export function convertBarShorthand(line, { usesBareEndings = false } = {}) {
  const convertedLine = quoteRemarks(line.replace(BAR_CONTENT_PATTERN, convertBarContent)).replace(
    /(?<=[\s|])to coda(?=$|[\s|])/gi,
    'tocoda',
  );
  return usesBareEndings ? convertedLine.replace(ENDING_PATTERN, '$1 [$2.] ') : convertedLine;
}

/**
 * Rewrites the remarks and separators in a line of chords, and keeps its columns. Returns any other
 * line as it is.
 *
 * @example convertChordShorthand('G - D (let ring)') // 'G   D "let ring"'
 */
export function convertChordShorthand(line) {
  const convertedLine = quoteRemarks(line).replace(SEPARATOR_PATTERN, (separator) =>
    ' '.repeat(separator.length),
  );
  if (convertedLine === line || classifyLine(convertedLine) !== 'chords') return line;
  // "A, B, C, it's easy" is a lyric.
  return tokenizeLine(convertedLine).some(({ kind }) => kind === 'unknown') ? line : convertedLine;
}
