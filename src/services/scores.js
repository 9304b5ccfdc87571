import { insertScores, updateScoreRow } from '../storage/scores';
import { scoreTable } from '../storage/tables';
import { runReleasingTransaction } from './files/storedFiles';

/** Stores a draft that has no file, and resolves to the score. */
export async function createScore(database, draft) {
  const [score] = await database.runTransaction((transaction) =>
    insertScores(transaction, [draft]),
  );
  return score;
}

/** Changes any fields of a score, `source` and `manuscript` included, and resolves to the score. */
export function updateScore(database, scoreId, changes) {
  return database.runTransaction((transaction) => updateScoreRow(transaction, scoreId, changes));
}

/** Deletes scores with their marks. Setlist items become placeholders; a shared file stays. */
export function deleteScores(storage, scoreIds) {
  return runReleasingTransaction(storage, (transaction) =>
    scoreTable.deleteRows(transaction, scoreIds),
  );
}
