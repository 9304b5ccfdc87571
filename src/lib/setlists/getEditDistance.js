/**
 * Returns the Levenshtein distance, or Infinity when it exceeds `maxDistance`. Only the cells within
 * `maxDistance` of the diagonal are computed, and the first row without a viable cell ends the work.
 *
 * @example getEditDistance('valarie', 'valerie', 1) // 1
 */
export function getEditDistance(first, second, maxDistance) {
  if (Math.abs(first.length - second.length) > maxDistance) return Infinity;

  const overLimit = maxDistance + 1;
  const row = new Array(second.length + 1).fill(overLimit);
  for (let column = 0; column <= maxDistance; column += 1) row[column] = column;

  for (let rowIndex = 1; rowIndex <= first.length; rowIndex += 1) {
    const character = first[rowIndex - 1];
    const firstColumn = Math.max(1, rowIndex - maxDistance);
    const lastColumn = Math.min(second.length, rowIndex + maxDistance);
    let diagonal = row[firstColumn - 1];
    let left = firstColumn === 1 ? rowIndex : overLimit;
    let rowMinimum = left;
    row[firstColumn - 1] = left;

    for (let column = firstColumn; column <= lastColumn; column += 1) {
      const above = row[column];
      left = character === second[column - 1] ? diagonal : Math.min(diagonal, above, left) + 1;
      row[column] = left;
      diagonal = above;
      if (left < rowMinimum) rowMinimum = left;
    }
    if (rowMinimum > maxDistance) return Infinity;
  }
  return row[second.length] <= maxDistance ? row[second.length] : Infinity;
}
