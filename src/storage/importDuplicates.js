import { IN_LIST } from './defineTable';

/** Returns the `id`, `type`, `title`, `pageCount` and `source` of the charts with one of `titles`. */
export function findChartsByTitle(reader, titles) {
  return reader.getAll(
    `SELECT id, type, title, pageCount, source FROM Score JOIN ChordChart ON scoreId = id
     WHERE title ${IN_LIST} ORDER BY createdAt DESC`,
    [JSON.stringify(titles)],
  );
}

/** Returns the id of a setlist that has `name` and exactly `scoreIds` in order, or null. */
export async function findEqualSetlistId(reader, name, scoreIds) {
  const [row] = await reader.getAll(
    `SELECT id FROM Setlist WHERE name = ? AND ? = (
       SELECT json_group_array(scoreId)
       FROM (SELECT scoreId FROM SetlistItem WHERE setlistId = Setlist.id ORDER BY position))`,
    [name, JSON.stringify(scoreIds)],
  );
  return row?.id ?? null;
}

/** Returns the `title` and `firstPageIndex` of the scores that share the stored file `fileId`. */
export function listScoresOfFile(reader, fileId) {
  return reader.getAll('SELECT title, firstPageIndex FROM Score WHERE fileId = ?', [fileId]);
}
