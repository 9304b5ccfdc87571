// Shorter PDFs are nearly always one piece. Any PDF can be split from the library.
const MIN_BOOK_PAGE_COUNT = 10;

/** Returns whether an imported score is long enough to be a book of songs. */
export function isBook({ type, pageCount }) {
  return type === 'pdf' && pageCount >= MIN_BOOK_PAGE_COUNT;
}

/**
 * Returns `{ book, indexEntry }` when the import queue's `entries` hold exactly one new book and
 * one index, and neither has been used. Otherwise returns null.
 */
export function findBookWithIndex(entries) {
  const unusedEntries = entries.filter(
    ({ status, stepSummary }) => status === 'done' && !stepSummary,
  );
  const books = unusedEntries.flatMap(({ result }) => result.addedScores ?? []).filter(isBook);
  const indexEntries = unusedEntries.filter(({ result }) => result.kind === 'bookIndex');
  const hasUsedIndex = entries.some(
    ({ result, stepSummary }) => stepSummary && result.kind === 'bookIndex',
  );
  return books.length === 1 && indexEntries.length === 1 && !hasUsedIndex
    ? { book: books[0], indexEntry: indexEntries[0] }
    : null;
}
