import { foldText } from '../../lib/text/foldText';
import { getSetlist } from '../../storage/setlists';
import { categoryTable, setlistItemTable, setlistTable } from '../../storage/tables';

function isSameCategory(first, second) {
  const hasSameName = first.kind === second.kind && foldText(first.name) === foldText(second.name);
  return first.id === second.id || hasSameName;
}

/** Adds the categories that the library lacks, and resolves to the library's id for each. */
export async function restoreCategories(transaction, categories) {
  const libraryCategories = await categoryTable.selectRows(transaction);
  const categoryIdMap = new Map();
  for (const category of categories) {
    const match = libraryCategories.find((other) => isSameCategory(category, other));
    if (!match) await categoryTable.insertRows(transaction, [category]);
    categoryIdMap.set(category.id, match?.id ?? category.id);
  }
  return categoryIdMap;
}

function describeItems(items) {
  return JSON.stringify(
    items.map((item) => [
      item.scoreId ?? item.title,
      item.performanceKey,
      item.capoFret,
      item.performanceNote,
    ]),
  );
}

function createCopy(setlist, backupCreatedAt) {
  const deriveId = (id) => `${backupCreatedAt}:${id}`;
  return {
    ...setlist,
    id: deriveId(setlist.id),
    name: `${setlist.name} (restored)`,
    items: setlist.items.map((item) => ({ ...item, id: deriveId(item.id) })),
  };
}

async function insertMissingSetlist(transaction, setlist) {
  if (await setlistTable.getRow(transaction, setlist.id)) return false;
  await setlistTable.insertRows(transaction, [setlist]);
  const itemRows = setlist.items.map((item, position) => ({
    ...item,
    setlistId: setlist.id,
    position,
    placeholderTitle: item.scoreId ? null : item.title,
  }));
  await setlistItemTable.insertRows(transaction, itemRows);
  return true;
}

/**
 * Adds a backup's setlists and resolves to how many were added. One that has changed since the
 * backup stays as it is, and the backup's version is added beside it.
 */
export async function restoreSetlists(transaction, { setlists, createdAt }, scoreIdMap) {
  let addedCount = 0;
  for (const archiveSetlist of setlists) {
    const items = archiveSetlist.items.map((item) => ({
      ...item,
      scoreId: scoreIdMap.get(item.scoreId) ?? null,
    }));
    const setlist = { ...archiveSetlist, items };
    const librarySetlist = await getSetlist(transaction, setlist.id);
    const hasChanged =
      librarySetlist && describeItems(librarySetlist.items) !== describeItems(items);
    const candidate = hasChanged ? createCopy(setlist, createdAt) : setlist;
    if (await insertMissingSetlist(transaction, candidate)) addedCount += 1;
  }
  return addedCount;
}
