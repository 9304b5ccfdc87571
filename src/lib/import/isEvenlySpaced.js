/**
 * Returns whether the `cells` of a bar that pass `isFilled` divide it equally, as chords do in
 * chart source that has no empty beats.
 *
 * @example isEvenlySpaced(['C', '.', 'F', 'G'], (cell) => cell !== '.') // false
 */
export function isEvenlySpaced(cells, isFilled) {
  const filledCount = cells.filter(isFilled).length;
  if (filledCount === 0) return true;
  const spacing = cells.length / filledCount;
  return (
    Number.isInteger(spacing) &&
    cells.every((cell, index) => isFilled(cell) === (index % spacing === 0))
  );
}
