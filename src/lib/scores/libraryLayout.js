import { clamp } from '../numbers';
import { getIndexLetter } from './sortKeys';

const INITIAL_FIELDS = { title: 'titleInitial', composer: 'composerInitial' };

export function isAlphabetical(sort) {
  return sort in INITIAL_FIELDS;
}

function listLetterRanges(scores, initialField) {
  const ranges = [];
  for (let startIndex = 0, endIndex = 0; startIndex < scores.length; startIndex = endIndex) {
    const initial = scores[startIndex][initialField];
    while (endIndex < scores.length && scores[endIndex][initialField] === initial) endIndex += 1;
    ranges.push({ letter: getIndexLetter(initial), startIndex, endIndex });
  }
  return ranges;
}

/**
 * Divides the library list into sections: one for each letter when `sort` is alphabetical, and
 * otherwise one without a letter. A section's `offset` is that of its header, and `scoresOffset`
 * that of its first score. `scores` must not be empty.
 *
 * @example createLibraryLayout([avalon], 'title', { letter: 30, score: 60 }).sections
 * // [{ letter: 'A', startIndex: 0, endIndex: 1, offset: 0, scoresOffset: 30 }]
 */
export function createLibraryLayout(scores, sort, rowHeights) {
  const initialField = INITIAL_FIELDS[sort];
  const ranges = initialField
    ? listLetterRanges(scores, initialField)
    : [{ letter: null, startIndex: 0, endIndex: scores.length }];
  const headerHeight = initialField ? rowHeights.letter : 0;
  const sections = ranges.map((range, sectionIndex) => {
    const offset = sectionIndex * headerHeight + range.startIndex * rowHeights.score;
    return { ...range, offset, scoresOffset: offset + headerHeight };
  });
  const height = sections.length * headerHeight + scores.length * rowHeights.score;
  return { scores, sections, rowHeights, height };
}

/** Returns the section at `offset`, or the nearest one when there is none. */
export function findSection({ sections }, offset) {
  return sections.findLast((section) => section.offset <= offset) ?? sections[0];
}

/** Returns the index of the score at `offset`. A header counts as the first score below it. */
export function findScoreIndex(layout, offset) {
  const section = findSection(layout, offset);
  const rowCount = Math.floor((offset - section.scoresOffset) / layout.rowHeights.score);
  return clamp(section.startIndex + rowCount, section.startIndex, section.endIndex - 1);
}

/**
 * Returns the rows of `scoreCount` scores from `firstIndex` on, with their letter headers. A range
 * that passes an end of the list is moved inside it. `isFirst` and `isLast` mark the ends of a card.
 *
 * @example listRows(layout, 0, 1)
 * // [{ letter: 'A', offset: 0, height: 30 }, { score: avalon, offset: 30, height: 60, … }]
 */
export function listRows({ scores, sections, rowHeights }, firstIndex, scoreCount) {
  const startIndex = clamp(firstIndex, 0, Math.max(scores.length - scoreCount, 0));
  return scores.slice(startIndex, startIndex + scoreCount).flatMap((score, sliceIndex) => {
    const scoreIndex = startIndex + sliceIndex;
    const section = sections.find(({ endIndex }) => scoreIndex < endIndex);
    const row = {
      score,
      scoreIndex,
      isFirst: scoreIndex === section.startIndex,
      isLast: scoreIndex === section.endIndex - 1,
      offset: section.scoresOffset + (scoreIndex - section.startIndex) * rowHeights.score,
      height: rowHeights.score,
    };
    if (!row.isFirst || !section.letter) return [row];
    return [{ letter: section.letter, offset: section.offset, height: rowHeights.letter }, row];
  });
}
