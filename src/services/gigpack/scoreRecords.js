import { EMPTY_MARKS } from '../../lib/annotations/marks';
import { parseScoreRecord } from '../../lib/gigpack/gigpackFormat';
import { CONTENT_FIELDS } from '../../lib/gigpack/scoreRecord';
import { listCategoryLinks } from '../../storage/categories';
import { listMarkedScoreIds } from '../../storage/marks';
import { getNotation, getScoresById } from '../../storage/scores';
import { backingTrackTable } from '../../storage/tables';
import { loadScoreMarks } from '../viewer/marks';
import { getMarkSaveQueue } from '../viewer/markSaveQueue';

const SCORES_PER_QUERY = 100;

/**
 * Awaits `onRecord(record)` for each score in order. A record is a score with everything that
 * belongs to it, as a .gigpack stores it. Notation and marks can be large, so they are read for one
 * score at a time, and the rest for many.
 */
export async function forEachScoreRecord(database, scoreIds, onRecord) {
  const saveQueue = getMarkSaveQueue(database);
  const markedIds = new Set(await listMarkedScoreIds(database));
  const tracks = await backingTrackTable.selectRows(database);

  async function createRecord(score, categoryLinks) {
    const isOwnRow = ({ scoreId }) => scoreId === score.id;
    const hasNotation = CONTENT_FIELDS[score.type] === 'notation';
    const hasMarks = markedIds.has(score.id) || saveQueue.listPendingChanges(score.id).length > 0;
    return parseScoreRecord({
      ...score,
      notation: hasNotation ? await getNotation(database, score.id) : null,
      categoryIds: categoryLinks.filter(isOwnRow).map((link) => link.categoryId),
      marks: hasMarks ? await loadScoreMarks(database, score) : EMPTY_MARKS,
      backingTrack: tracks.find(isOwnRow) ?? null,
    });
  }

  for (let startIndex = 0; startIndex < scoreIds.length; startIndex += SCORES_PER_QUERY) {
    const batchIds = scoreIds.slice(startIndex, startIndex + SCORES_PER_QUERY);
    const scoresById = await getScoresById(database, batchIds);
    const categoryLinks = await listCategoryLinks(database, batchIds);
    for (const scoreId of batchIds) {
      await onRecord(await createRecord(scoresById.get(scoreId), categoryLinks));
    }
  }
}
