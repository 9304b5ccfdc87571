import { IN_LIST } from './defineTable';

function sortByName(categories) {
  return categories.sort((first, second) => first.name.localeCompare(second.name));
}

/** Returns every category, ordered by name. */
export async function listCategories(reader) {
  return sortByName(await reader.getAll('SELECT * FROM Category'));
}

/** Like `listCategories`, with each `scoreCount`. Counting reads every assignment. */
export async function listCountedCategories(reader) {
  return sortByName(
    await reader.getAll(
      `SELECT *, (SELECT count(*) FROM ScoreCategory WHERE categoryId = id) AS scoreCount
       FROM Category`,
    ),
  );
}

/** Returns the ScoreCategory rows of `scoreIds`. */
export function listCategoryLinks(reader, scoreIds) {
  return reader.getAll(`SELECT * FROM ScoreCategory WHERE scoreId ${IN_LIST}`, [
    JSON.stringify(scoreIds),
  ]);
}

export function deleteCategoryLinks(transaction, categoryId, scoreIds) {
  return transaction.run(`DELETE FROM ScoreCategory WHERE categoryId = ? AND scoreId ${IN_LIST}`, [
    categoryId,
    JSON.stringify(scoreIds),
  ]);
}
