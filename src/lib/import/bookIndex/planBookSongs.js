function getSongKey(title, pageIndex) {
  return `${pageIndex} ${title}`;
}

/**
 * Places `songs` in a book and returns them in page order. Each gains `startPage` and `endPage`,
 * counted from 1 in the book, and a `problem`: null, 'outsideBook' or 'inLibrary'.
 *
 * `pageOffset` is added to the pages of the songs that came from an index (`isFromIndex`).
 * `existingScores` are the scores that already share the book's file.
 *
 * @example planBookSongs([{ firstPage: 1, lastPage: 2, isFromIndex: true }], { book, pageOffset: 4, existingScores: [] })[0].startPage // 5
 */
export function planBookSongs(songs, { book, pageOffset, existingScores }) {
  const existingKeys = new Set(
    existingScores.map(({ title, firstPageIndex }) => getSongKey(title, firstPageIndex)),
  );

  function findProblem(title, startPage) {
    if (startPage < 1 || startPage > book.pageCount) return 'outsideBook';
    const isInLibrary = existingKeys.has(getSongKey(title, book.firstPageIndex + startPage - 1));
    return isInLibrary ? 'inLibrary' : null;
  }

  return songs
    .map((song) => {
      const offset = song.isFromIndex ? pageOffset : 0;
      const startPage = song.firstPage + offset;
      const endPage = Math.max(startPage, Math.min(song.lastPage + offset, book.pageCount));
      return { ...song, startPage, endPage, problem: findProblem(song.title, startPage) };
    })
    .sort((first, second) => first.startPage - second.startPage);
}
