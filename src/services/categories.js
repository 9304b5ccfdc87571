import { deleteCategoryLinks } from '../storage/categories';
import { createId } from '../storage/createId';
import { categoryTable, scoreCategoryTable } from '../storage/tables';

function insertLinks(transaction, categoryId, scoreIds) {
  const links = scoreIds.map((scoreId) => ({ scoreId, categoryId }));
  return scoreCategoryTable.insertRows(transaction, links);
}

/** Creates a category and assigns it to `scoreIds`. */
export function createCategory(database, { name, kind, scoreIds = [] }) {
  return database.runTransaction(async (transaction) => {
    const id = createId();
    await categoryTable.insertRows(transaction, [{ id, name, kind }]);
    await insertLinks(transaction, id, scoreIds);
  });
}

export function renameCategory(database, categoryId, name) {
  return database.runTransaction((transaction) =>
    categoryTable.updateRow(transaction, categoryId, { name }),
  );
}

/** Deletes a category. Its scores stay. */
export function deleteCategory(database, categoryId) {
  return database.runTransaction((transaction) =>
    categoryTable.deleteRows(transaction, [categoryId]),
  );
}

export function assignCategory(database, categoryId, scoreIds) {
  return database.runTransaction((transaction) => insertLinks(transaction, categoryId, scoreIds));
}

export function unassignCategory(database, categoryId, scoreIds) {
  return database.runTransaction((transaction) =>
    deleteCategoryLinks(transaction, categoryId, scoreIds),
  );
}
