import { measureText } from './measureText';

/**
 * Joins `words` into lines no wider than `maxWidth`. A wider word gets a line of its own.
 *
 * @example wrapWords(['Tiger', 'Rag'], { font: 'regular', size: 20, maxWidth: 60 }) // ['Tiger', 'Rag']
 */
export function wrapWords(words, { font, size, maxWidth }) {
  const lines = [];
  for (const word of words) {
    const joinedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && measureText(joinedLine, font, size) <= maxWidth) {
      lines[lines.length - 1] = joinedLine;
    } else {
      lines.push(word);
    }
  }
  return lines;
}
