import { MAX_PERFORMANCE_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';

/**
 * Turns the results of `matchSetlistItems` into the rows that the user reviews. `confidence` can then
 * also become 'confirmed'. `wasDoubtful` marks a song that started without a high match.
 */
export function createReviewRows(results) {
  return results.map((result, index) => ({
    ...result,
    id: index,
    wasDoubtful: result.kind === 'song' && result.confidence !== 'high',
  }));
}

/** Returns the row with `score` as the user's choice. */
export function confirmRow(row, score = { id: row.scoreId, title: row.title }) {
  const { id: scoreId, title } = score;
  const choice = { kind: 'song', scoreId, title, confidence: 'confirmed', isDropped: false };
  return { ...row, ...row.linkedDetails, ...choice };
}

/** Returns the row without a score, as a placeholder (`kind` 'song') or a heading. */
export function unlinkRow(row, kind) {
  const title = row.placeholderTitle;
  return { ...row, kind, title, scoreId: null, confidence: 'none', isDropped: false };
}

/**
 * Counts the songs that will be saved.
 *
 * @example countReviewRows(rows) // { songCount: 6, foundCount: 5, uncertainCount: 1, missingCount: 1 }
 */
export function countReviewRows(rows) {
  const songs = rows.filter(({ kind, isDropped }) => kind === 'song' && !isDropped);
  const foundCount = songs.filter(({ scoreId }) => scoreId).length;
  return {
    songCount: songs.length,
    foundCount,
    uncertainCount: songs.filter(({ confidence }) => confidence === 'medium').length,
    missingCount: songs.length - foundCount,
  };
}

/** Returns the item drafts of the rows that were not dropped. */
export function listItemDrafts(rows) {
  return rows
    .filter(({ isDropped }) => !isDropped)
    .map(({ kind, title, scoreId, performanceKey, capoFret, performanceNote }) => ({
      kind,
      title: title.slice(0, MAX_TITLE_LENGTH),
      scoreId,
      performanceKey,
      capoFret,
      performanceNote: performanceNote?.slice(0, MAX_PERFORMANCE_NOTE_LENGTH),
    }));
}
