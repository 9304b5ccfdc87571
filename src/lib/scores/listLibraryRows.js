import { getIndexLetter } from './sortKeys';

const INITIAL_FIELDS = { title: 'titleInitial', composer: 'composerInitial' };

/**
 * Returns the rows of the library list with their positions: a header before each letter's scores
 * when `sort` is alphabetical. `isFirst` and `isLast` mark the ends of a card.
 *
 * @example listLibraryRows([avalon], 'title', { letter: 30, score: 60 }).rows
 * // [{ letter: 'A', offset: 0, height: 30 }, { score: avalon, offset: 30, height: 60, … }]
 */
export function listLibraryRows(scores, sort, rowHeights) {
  const initialField = INITIAL_FIELDS[sort];
  const rows = [];
  const offsetByLetter = {};
  let offset = 0;

  scores.forEach((score, scoreIndex) => {
    const initial = score[initialField];
    const isFirst = scoreIndex === 0 || scores[scoreIndex - 1][initialField] !== initial;
    const isLast =
      scoreIndex === scores.length - 1 || scores[scoreIndex + 1][initialField] !== initial;
    if (isFirst && initialField) {
      const letter = getIndexLetter(initial);
      offsetByLetter[letter] = offset;
      rows.push({ letter, offset, height: rowHeights.letter });
      offset += rowHeights.letter;
    }
    rows.push({ score, scoreIndex, isFirst, isLast, offset, height: rowHeights.score });
    offset += rowHeights.score;
  });

  return { rows, offsetByLetter };
}

/**
 * Returns the index of the row at `offset`, or of the nearest row when there is none.
 *
 * @example findRowIndex([{ offset: 0 }, { offset: 30 }, { offset: 90 }], 45) // 1
 */
export function findRowIndex(rows, offset) {
  let lowIndex = 0;
  let highIndex = rows.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (rows[middleIndex].offset <= offset) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}
