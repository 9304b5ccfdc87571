import { getIndexLetter } from './sortKeys';

const INITIAL_FIELDS = { title: 'titleInitial', composer: 'composerInitial' };

/**
 * Returns the rows of the library list: a header before each letter's scores when `sort` is
 * alphabetical. `isFirst` and `isLast` mark the ends of a card.
 *
 * @example listLibraryRows([avalon], 'title').rows // [{ letter: 'A' }, { score: avalon, … }]
 */
export function listLibraryRows(scores, sort) {
  const initialField = INITIAL_FIELDS[sort];
  const rows = [];
  const rowIndexByLetter = {};

  scores.forEach((score, scoreIndex) => {
    const initial = score[initialField];
    const isFirst = scoreIndex === 0 || scores[scoreIndex - 1][initialField] !== initial;
    const isLast =
      scoreIndex === scores.length - 1 || scores[scoreIndex + 1][initialField] !== initial;
    if (isFirst && initialField) {
      const letter = getIndexLetter(initial);
      rowIndexByLetter[letter] = rows.length;
      rows.push({ letter });
    }
    rows.push({ score, isFirst, isLast });
  });

  return { rows, rowIndexByLetter };
}
