import { createId } from './createId';
import { insertSetlistItems, listSetlistItems } from './setlistItems';
import { setlistTable } from './tables';

/** Returns every setlist with its `songCount`, newest first. */
export function listSetlists(reader) {
  return reader.getAll(
    `SELECT *, (SELECT count(*) FROM SetlistItem WHERE setlistId = Setlist.id AND kind = 'song')
       AS songCount
     FROM Setlist ORDER BY createdAt DESC, rowid DESC`,
  );
}

/** Returns a setlist with the `items` of `listSetlistItems`, or null when it does not exist. */
export async function getSetlist(reader, id) {
  const setlist = await setlistTable.getRow(reader, id);
  return setlist && { ...setlist, items: await listSetlistItems(reader, id) };
}

/** Stores a draft `{ name, eventDate?, items? }` and returns the setlist's row. */
export async function insertSetlist(transaction, { name, eventDate = null, items = [] }) {
  const setlist = { id: createId(), name, eventDate, createdAt: Date.now() };
  await setlistTable.insertRows(transaction, [setlist]);
  await insertSetlistItems(transaction, setlist.id, items);
  return setlist;
}
