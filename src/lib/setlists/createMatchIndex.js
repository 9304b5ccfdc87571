import { normalizeTitle } from './normalizeTitle';
import { removeListMarker } from './titleCandidates';
import { createTitleIndex, findExactEntry } from './titleIndex';

const NAME_SEPARATOR_PATTERN = / [-–—|] |[\t:()[\]]/;
const MAX_FIELD_COUNT = 4;
// Enough for hundreds of misspelt or missing songs. A pasted chat export would take minutes.
const MAX_SEARCH_COUNT = 1500;

/**
 * Returns the normalised library titles that the list uses as names. "Laura" is a singer when it is
 * on several lines, and beside another library title on one of them.
 */
function findSingerNames(index, items) {
  const lineCounts = new Map();
  const pairedTitles = new Set();
  for (const { line } of items) {
    const fields = removeListMarker(line?.text ?? '').split(
      NAME_SEPARATOR_PATTERN,
      MAX_FIELD_COUNT,
    );
    const titles = fields.map(normalizeTitle).filter((text) => findExactEntry(index, text));
    titles.forEach((title) => lineCounts.set(title, (lineCounts.get(title) ?? 0) + 1));
    if (titles.length > 1) titles.forEach((title) => pairedTitles.add(title));
  }
  return new Set([...pairedTitles].filter((title) => lineCounts.get(title) > 1));
}

/**
 * Returns the title index of `scores` for one run over `items`, with the list's `singerNames` and a
 * `searchCount` of the searches for a similar or a partial title.
 *
 * @example findScoreMatch(createMatchIndex(scores, items), 'Avalon').confidence // 'high'
 */
export function createMatchIndex(scores, items) {
  const titleIndex = createTitleIndex(scores);
  return { ...titleIndex, singerNames: findSingerNames(titleIndex, items), searchCount: 0 };
}

/** Tells whether the run may still search for similar and partial titles. */
export function hasSearchesLeft({ searchCount }) {
  return searchCount < MAX_SEARCH_COUNT;
}
