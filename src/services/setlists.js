import { MAX_SETLIST_NAME_LENGTH } from '../constants/limits';
import { insertSetlistItems, listSetlistItems, updateItemPositions } from '../storage/setlistItems';
import { getSetlist, insertSetlist } from '../storage/setlists';
import { setlistItemTable, setlistTable } from '../storage/tables';

const COPY_SUFFIX = ' copy';

/** Stores a draft `{ name, eventDate?, items? }` and resolves to the setlist's row. */
export function createSetlist(database, draft) {
  return database.runTransaction((transaction) => insertSetlist(transaction, draft));
}

/** Changes a setlist's `name` or `eventDate`. */
export function updateSetlist(database, id, changes) {
  return database.runTransaction((transaction) => setlistTable.updateRow(transaction, id, changes));
}

/** Copies a setlist for another gig, so without its date, and resolves to the copy's row. */
export function duplicateSetlist(database, id) {
  return database.runTransaction(async (transaction) => {
    const { name, items } = await getSetlist(transaction, id);
    const copyName = name.slice(0, MAX_SETLIST_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
    return insertSetlist(transaction, { name: copyName, items });
  });
}

export function deleteSetlist(database, id) {
  return database.runTransaction((transaction) => setlistTable.deleteRows(transaction, [id]));
}

/**
 * Adds item drafts `{ kind?, title, scoreId?, performanceKey?, capoFret?, performanceNote? }` at
 * `position`, by default the end, and resolves to their ids.
 */
export function addSetlistItems(database, setlistId, drafts, position) {
  return database.runTransaction((transaction) =>
    insertSetlistItems(transaction, setlistId, drafts, position),
  );
}

/** Replaces every item of a setlist, and resolves to the items that it had. */
export function replaceSetlistItems(database, setlistId, drafts) {
  return database.runTransaction(async (transaction) => {
    const oldItems = await listSetlistItems(transaction, setlistId);
    await setlistItemTable.deleteRows(
      transaction,
      oldItems.map(({ id }) => id),
    );
    await insertSetlistItems(transaction, setlistId, drafts);
    return oldItems;
  });
}

/**
 * Changes one item, never its score: `performanceKey`, `capoFret`, `performanceNote`, the `title` of
 * a heading or placeholder, or `scoreId` to link it to a score.
 */
export function updateSetlistItem(database, itemId, { title, ...changes }) {
  return database.runTransaction((transaction) =>
    setlistItemTable.updateRow(transaction, itemId, { ...changes, placeholderTitle: title }),
  );
}

export function removeSetlistItems(database, itemIds) {
  return database.runTransaction((transaction) =>
    setlistItemTable.deleteRows(transaction, itemIds),
  );
}

/** Stores the order of `itemIds`, which are all the items of one setlist. */
export function reorderSetlistItems(database, itemIds) {
  return database.runTransaction((transaction) => updateItemPositions(transaction, itemIds));
}
