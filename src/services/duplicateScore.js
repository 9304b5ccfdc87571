import { createId } from '../storage/createId';
import { getScore, insertScores, listScoreRows } from '../storage/scores';
import { backingTrackTable, scoreCategoryTable } from '../storage/tables';
import { copyMarks } from './viewer/marks';

/** Copies a score with its marks, categories and backing track. The copy shares its files. */
export function duplicateScore(database, scoreId) {
  return database.runTransaction(async (transaction) => {
    const { id, createdAt, updatedAt, lastOpenedAt, ...draft } = await getScore(
      transaction,
      scoreId,
    );
    const [copy] = await insertScores(transaction, [{ ...draft, title: `${draft.title} (copy)` }]);
    await copyMarks(transaction, { fromScoreId: scoreId, toScoreId: copy.id });
    for (const table of [scoreCategoryTable, backingTrackTable]) {
      const rows = await listScoreRows(transaction, table, scoreId);
      await table.insertRows(
        transaction,
        rows.map((row) => ({ ...row, id: createId(), scoreId: copy.id })),
      );
    }
    return copy;
  });
}
