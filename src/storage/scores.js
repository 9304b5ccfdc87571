import { completeScore } from '../lib/scores/completeScore';
import { createId } from './createId';
import { IN_LIST } from './defineTable';
import {
  chordChartTable,
  manuscriptTable,
  notationTable,
  scoreTable,
  storedFileTable,
} from './tables';

const CONTENT_TABLES = [chordChartTable, manuscriptTable, notationTable];
const JOINED_TABLES = [scoreTable, storedFileTable, ...CONTENT_TABLES];

async function selectScores(reader, scoreIds, contentColumns) {
  const rows = await reader.getAll(
    `SELECT Score.*, ${contentColumns}, relativePath, pageSizes, contentHash
     FROM Score
     LEFT JOIN ChordChart ON ChordChart.scoreId = Score.id
     LEFT JOIN Manuscript ON Manuscript.scoreId = Score.id
     LEFT JOIN Notation ON Notation.scoreId = Score.id
     LEFT JOIN StoredFile ON StoredFile.id = Score.fileId
     WHERE Score.id ${IN_LIST}`,
    [JSON.stringify(scoreIds)],
  );
  return rows.map((row) => JOINED_TABLES.reduce((score, table) => table.parseRow(score), row));
}

/** Returns a score with its content and its file's path and page sizes, or null. */
export async function getScore(reader, scoreId) {
  const [score] = await selectScores(reader, [scoreId], ['source', 'manuscript', 'notation']);
  return score ?? null;
}

/** Returns a Map by id of the scores that `getScoreWithoutNotation` finds, from one query. */
export async function getScoresById(reader, scoreIds) {
  const scores = await selectScores(reader, scoreIds, ['source', 'manuscript']);
  return new Map(scores.map((score) => [score.id, score]));
}

/** Like `getScore`, but omits `notation`, which can take megabytes. The score keeps its `parts`. */
export async function getScoreWithoutNotation(reader, scoreId) {
  return (await getScoresById(reader, [scoreId])).get(scoreId) ?? null;
}

/** Returns the imported notation of a score, or null. */
export async function getNotation(reader, scoreId) {
  return (await notationTable.getRow(reader, scoreId))?.notation ?? null;
}

/** Stores drafts and returns the scores. A draft keeps its `id` and timestamps if it has them. */
export async function insertScores(transaction, drafts) {
  const now = Date.now();
  const scores = drafts.map((draft) =>
    completeScore({ createdAt: now, updatedAt: now, ...draft, id: draft.id ?? createId() }),
  );
  await scoreTable.insertRows(transaction, scores);
  for (const table of CONTENT_TABLES) {
    const [, contentColumn] = table.columns;
    const contentRows = scores
      .filter((score) => (score[contentColumn] ?? null) !== null)
      .map((score) => ({ scoreId: score.id, [contentColumn]: score[contentColumn] }));
    await table.insertRows(transaction, contentRows);
  }
  return scores;
}

/** Applies `changes` to a score and its content, and returns the score without its notation. */
export async function updateScoreRow(transaction, scoreId, changes) {
  const storedScore = await getScoreWithoutNotation(transaction, scoreId);
  if (!storedScore) throw new Error(`scoreId ${scoreId} does not exist`);
  const score = completeScore({ ...storedScore, ...changes, id: scoreId, updatedAt: Date.now() });
  await scoreTable.updateRow(transaction, scoreId, score);
  for (const table of CONTENT_TABLES) await table.updateRow(transaction, scoreId, changes);
  return score;
}

/** Points every score that uses the file `oldFileId` at the file `newFileId`. */
export async function replaceScoreFile(transaction, oldFileId, newFileId) {
  await transaction.run('UPDATE Score SET fileId = ? WHERE fileId = ?', [newFileId, oldFileId]);
}

/** Returns the rows of `table` that belong to the score. */
export function listScoreRows(reader, table, scoreId) {
  return table.selectRows(reader, 'scoreId = ?', [scoreId]);
}

/** Returns the Score rows whose stored file has `contentHash`. */
export function findScoresByFileHash(reader, contentHash) {
  return scoreTable.selectRows(
    reader,
    'fileId IN (SELECT id FROM StoredFile WHERE contentHash = ?) ORDER BY firstPageIndex',
    [contentHash],
  );
}

/** Returns what tells the library's scores apart: id, type, names, file hash and page range. */
export function listScoreIdentities(reader) {
  return reader.getAll(
    `SELECT Score.id, type, title, composer, contentHash, firstPageIndex, pageCount
     FROM Score LEFT JOIN StoredFile ON StoredFile.id = fileId ORDER BY Score.rowid`,
  );
}
