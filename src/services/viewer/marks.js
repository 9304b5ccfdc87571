import { applyMarkChange, createMarkChange } from '../../lib/annotations/marks';
import { createId } from '../../storage/createId';
import { selectMarks, writeMarkChange } from '../../storage/marks';
import { getMarkSaveQueue } from './markSaveQueue';

/** Resolves to the `{ annotations, insertions, revisions }` of a score, unsaved changes included. */
export async function loadScoreMarks(database, score) {
  const saveQueue = getMarkSaveQueue(database);
  // A change can leave the queue during the read, and applying a saved change again is harmless.
  const changesAtStart = saveQueue.listPendingChanges(score.id);
  const storedMarks = await selectMarks(database, score.id);
  const changes = new Set([...changesAtStart, ...saveQueue.listPendingChanges(score.id)]);
  return [...changes].reduce(applyMarkChange, storedMarks);
}

/**
 * Copies the marks of one score to another, with new ids. `filePageRange` is
 * `{ firstPageIndex, pageCount }`, and limits the copy to those pages of a PDF file.
 */
export async function copyMarks(transaction, { fromScoreId, toScoreId, filePageRange }) {
  const { firstPageIndex = 0, pageCount = Infinity } = filePageRange ?? {};
  const isInRange = ({ page }) => page >= firstPageIndex && page < firstPageIndex + pageCount;

  const newIds = new Map([[null, null]]);
  const getNewId = (id) => {
    if (!newIds.has(id)) newIds.set(id, createId());
    return newIds.get(id);
  };
  const copyRecord = (record) => ({
    ...record,
    id: getNewId(record.id),
    scoreId: toScoreId,
    anchor: record.anchor && { ...record.anchor, revisionId: getNewId(record.anchor.revisionId) },
  });

  const marks = await selectMarks(transaction, fromScoreId);
  const after = {
    revisions: marks.revisions.map(copyRecord),
    insertions: marks.insertions.filter(isInRange).map(copyRecord),
    annotations: marks.annotations.filter(isInRange).map((annotation) => ({
      ...copyRecord(annotation),
      insertionId: getNewId(annotation.insertionId),
    })),
  };
  await writeMarkChange(transaction, createMarkChange({ after }));
}
