/**
 * Returns the position of a song in its set.
 *
 * @example formatSetPosition({ setName: 'Set 1' }, 2, 12) // 'Set 1 · 3/12'
 */
export function formatSetPosition({ setName }, songIndex, songCount) {
  const position = `${songIndex + 1}/${songCount}`;
  return setName ? `${setName} · ${position}` : position;
}

/**
 * Returns the shown page numbers, with the count once it is known. `separator` goes before that.
 *
 * @example formatPageRange({ firstIndex: 2, lastIndex: 3, pageCount: 8 }, ' of ') // '3–4 of 8'
 */
export function formatPageRange({ firstIndex, lastIndex, pageCount }, separator) {
  const pages = lastIndex > firstIndex ? `${firstIndex + 1}–${lastIndex + 1}` : `${firstIndex + 1}`;
  return pageCount === null ? pages : `${pages}${separator}${pageCount}`;
}
