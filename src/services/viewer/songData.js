import { hasPdfPages } from '../../lib/pages/pdfPages';
import { getScoreWithoutNotation } from '../../storage/scores';
import { scoreTable } from '../../storage/tables';
import { loadScoreMarks } from './marks';

async function isUnchanged(database, { score, isFileMissing }) {
  const row = await scoreTable.getRow(database, score.id);
  return !isFileMissing && row?.updatedAt === score.updatedAt && row.fileId === score.fileId;
}

/**
 * Resolves to `{ score, marks, isFileMissing }`, or to null when the score does not exist. The
 * score lacks its notation, which `createStoredPageSource` reads when a page needs it.
 *
 * It runs again after every transaction, each pen stroke included. So it returns `previousData`
 * while the score is unchanged, and keeps its marks, which only the viewer edits.
 */
export async function loadSongData({ database, files }, scoreId, previousData) {
  if (previousData && (await isUnchanged(database, previousData))) return previousData;

  const score = await getScoreWithoutNotation(database, scoreId);
  if (!score) return null;
  const [marks, isFileMissing] = await Promise.all([
    previousData?.marks ?? loadScoreMarks(database, score),
    hasPdfPages(score) && files.getSize(score.relativePath).then((byteCount) => byteCount === null),
  ]);
  return { score, marks, isFileMissing };
}

/** Records times for the "Recently opened" order, from a Map. It does not count as an edit. */
export function markScoresOpened(database, openedAtByScoreId) {
  return database.runTransaction(async (transaction) => {
    for (const [scoreId, lastOpenedAt] of openedAtByScoreId) {
      await scoreTable.updateRow(transaction, scoreId, { lastOpenedAt });
    }
  });
}
