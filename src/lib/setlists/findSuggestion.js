import { hasSearchesLeft } from './createMatchIndex';
import { listOtherSpellings } from './listOtherSpellings';
import { normalizeTitle } from './normalizeTitle';
import { parseSongDetails } from './songDetails';
import { listTitleCandidates } from './titleCandidates';
import { findEntriesContaining } from './titleIndex';

const MAX_SUGGESTED_SCORE_COUNT = 5;
// Shorter texts, such as "you", are part of too many titles.
const MIN_TEXT_LENGTH = 4;

function findScoresContaining(index, title) {
  const text = normalizeTitle(title);
  if (text.length < MIN_TEXT_LENGTH || !hasSearchesLeft(index)) return [];
  index.searchCount += 1;
  return [text, ...listOtherSpellings(text)]
    .flatMap((spelling) => findEntriesContaining(index, spelling))
    .flatMap(({ byTitle }) => byTitle)
    .slice(0, MAX_SUGGESTED_SCORE_COUNT);
}

/**
 * For a line that matches no score, returns `{ scores, details }`: the scores whose titles contain
 * the line's title, shortest first, and the details beside that title. Without such scores the
 * details are those of the shortest reading. `index` comes from `createMatchIndex`.
 *
 * @example findSuggestion(index, 'Ipanema - F').scores[0].title // 'The Girl from Ipanema'
 */
export function findSuggestion(index, line) {
  const candidates = listTitleCandidates(line).filter(
    ({ isFirstField, isCertain }) => isFirstField && isCertain,
  );
  for (const { title, detailText } of candidates) {
    const scores = findScoresContaining(index, title);
    if (scores.length > 0) return { scores, details: parseSongDetails(detailText) };
  }
  return { scores: [], details: parseSongDetails(candidates.at(-1).detailText) };
}
