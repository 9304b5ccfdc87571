import { isEvenlySpaced } from '../isEvenlySpaced';
import { quoteStaffText } from '../quoteStaffText';

const BARLINE_PATTERN = /^(:?\|[|.:]?)(\d)?>?$/;
const STRUM_ROW_PATTERN = /^\s*\|[sS]\s/;

// A dot holds the chord before it. Dots are written out only where they change the even spacing.
function convertCells(cells) {
  const isEven = isEvenlySpaced(cells, (cell) => cell !== '.');
  return cells.flatMap((cell) => {
    if (cell === '.') return isEven ? [] : ['S'];
    return cell.split('~');
  });
}

function convertBarline(word) {
  const [, barline, endingNumber] = BARLINE_PATTERN.exec(word);
  return endingNumber ? [barline, `[${endingNumber}.]`] : [barline];
}

/**
 * Converts one row of a ChordPro grid to a line of bars. Returns null for a strum row, which has no
 * equivalent. Text in the left margin becomes a section mark, and in the right margin staff text.
 *
 * @example convertGridLine('A || G7 . | % . |') // '|| [A] G7 | % |'
 */
export function convertGridLine(line) {
  if (STRUM_ROW_PATTERN.test(line)) return null;
  const words = line.trim().split(/\s+/);
  const barlineIndexes = words.flatMap((word, index) =>
    BARLINE_PATTERN.test(word) ? [index] : [],
  );
  if (barlineIndexes.length < 2) return line.trim();

  const label = words.slice(0, barlineIndexes[0]).join(' ');
  const comment = quoteStaffText(words.slice(barlineIndexes.at(-1) + 1).join(' '));
  const measureWords = barlineIndexes
    .slice(0, -1)
    .flatMap((wordIndex, measureIndex) => [
      ...convertBarline(words[wordIndex]),
      measureIndex === 0 && label && `[${label}]`,
      ...convertCells(words.slice(wordIndex + 1, barlineIndexes[measureIndex + 1])),
    ]);
  const [lastBarline] = convertBarline(words[barlineIndexes.at(-1)]);
  return [...measureWords, comment, lastBarline].filter(Boolean).join(' ');
}
