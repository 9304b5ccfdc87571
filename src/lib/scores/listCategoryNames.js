/** Returns the names of the categories of a score summary, in the order of `categories`. */
export function listCategoryNames(score, categories) {
  return categories.filter(({ id }) => score.categoryIds.includes(id)).map(({ name }) => name);
}
