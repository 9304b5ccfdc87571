import { classifyLine } from './classifyLine';
import { parseLyricLine } from './parseLyrics';
import { tokenizeLine } from './tokenizeLine';

const ROLES_BY_TOKEN_KIND = {
  barline: 'barline',
  unknown: 'unknown',
  section: 'mark',
  ending: 'mark',
  timeSig: 'mark',
  sign: 'mark',
  jump: 'mark',
  fermata: 'mark',
  text: 'mark',
};

function highlightLyric(line) {
  return line
    .split(/(\[[^[\]]+\])/)
    .map((text, index) => {
      if (index % 2 === 0) return { text, role: 'plain' };
      return { text, role: parseLyricLine(text).marks[0].kind === 'unknown' ? 'unknown' : 'mark' };
    })
    .filter(({ text }) => text !== '');
}

function highlightTokens(line) {
  const spans = [];
  let column = 0;
  for (const token of tokenizeLine(line)) {
    const endColumn = token.column + token.text.length;
    const role = ROLES_BY_TOKEN_KIND[token.kind] ?? 'plain';
    spans.push({ text: line.slice(column, endColumn), role });
    column = endColumn;
  }
  if (column < line.length) spans.push({ text: line.slice(column), role: 'plain' });
  return spans;
}

/**
 * Splits a line of source into spans for the editor to colour. A `role` is `plain`, `barline`,
 * `mark` or `unknown`, and the spans' texts join to give the line.
 *
 * @example highlightLine('| C') // [{ text: '|', role: 'barline' }, { text: ' C', role: 'plain' }]
 */
export function highlightLine(line) {
  const kind = classifyLine(line);
  if (kind === 'lyric') return highlightLyric(line);
  return kind === 'tablature' ? [{ text: line, role: 'plain' }] : highlightTokens(line);
}
