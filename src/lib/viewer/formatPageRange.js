/**
 * Returns the shown page numbers, with the count once it is known. `separator` goes before that.
 *
 * @example formatPageRange({ firstIndex: 2, lastIndex: 3, pageCount: 8 }, ' of ') // '3–4 of 8'
 */
export function formatPageRange({ firstIndex, lastIndex, pageCount }, separator) {
  const pages = lastIndex > firstIndex ? `${firstIndex + 1}–${lastIndex + 1}` : `${firstIndex + 1}`;
  return pageCount === null ? pages : `${pages}${separator}${pageCount}`;
}
