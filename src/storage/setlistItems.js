import { createId } from './createId';
import { IN_LIST } from './defineTable';
import { scoreTable, setlistItemTable } from './tables';

function createItem({ placeholderTitle, ...row }, score = null) {
  return { ...row, title: score?.title ?? placeholderTitle, score };
}

/**
 * Returns a setlist's items in order. `score` is the Score row without its content, or null for a
 * heading or a placeholder. A null `performanceKey` or `capoFret` means the score's own.
 */
export async function listSetlistItems(reader, setlistId) {
  const rows = await setlistItemTable.selectRows(reader, 'setlistId = ? ORDER BY position', [
    setlistId,
  ]);
  const scores = await scoreTable.selectRows(reader, `id ${IN_LIST}`, [
    JSON.stringify(rows.map(({ scoreId }) => scoreId)),
  ]);
  const scoreById = new Map(scores.map((score) => [score.id, score]));
  return rows.map((row) => createItem(row, scoreById.get(row.scoreId)));
}

/**
 * Inserts item drafts at `position`, by default the end, and returns their ids. A draft whose score
 * has been deleted meanwhile becomes a placeholder.
 */
export async function insertSetlistItems(transaction, setlistId, drafts, position) {
  const [{ endPosition }] = await transaction.getAll(
    'SELECT coalesce(max(position) + 1, 0) AS endPosition FROM SetlistItem WHERE setlistId = ?',
    [setlistId],
  );
  const firstPosition = position ?? endPosition;
  await transaction.run(
    'UPDATE SetlistItem SET position = position + ? WHERE setlistId = ? AND position >= ?',
    [drafts.length, setlistId, firstPosition],
  );

  const scoreRows = await transaction.getAll(`SELECT id FROM Score WHERE id ${IN_LIST}`, [
    JSON.stringify(drafts.map(({ scoreId }) => scoreId)),
  ]);
  const scoreIds = new Set(scoreRows.map(({ id }) => id));
  const rows = drafts.map((draft, index) => ({
    ...draft,
    id: createId(),
    setlistId,
    position: firstPosition + index,
    kind: draft.kind ?? 'song',
    scoreId: scoreIds.has(draft.scoreId) ? draft.scoreId : null,
    placeholderTitle: scoreIds.has(draft.scoreId) ? null : draft.title,
  }));
  await setlistItemTable.insertRows(transaction, rows);
  return rows.map(({ id }) => id);
}

/** Gives each item the position of its id in `itemIds`. */
export async function updateItemPositions(transaction, itemIds) {
  await transaction.run(
    `UPDATE SetlistItem SET position = ordered.key
     FROM json_each(?) AS ordered WHERE SetlistItem.id = ordered.value`,
    [JSON.stringify(itemIds)],
  );
}
