import { decodeText } from '../../lib/text/decodeText';
import { getScore, insertScores } from '../../storage/scores';
import { scoreTable } from '../../storage/tables';
import { readAllBytes } from '../files/fileBytes';
import { runReleasingTransaction } from '../files/storedFiles';
import { copyMarks } from '../viewer/marks';
import { inspectPickedFile } from './importFile';

/** Resolves to the index in a picked file (see `parseBookIndex`), or null. Deletes the file. */
export async function readBookIndex(files, pickedFile) {
  try {
    if ((await inspectPickedFile(files, pickedFile)).kind !== 'text') return null;
    const { parseBookIndex } = await import('../../lib/import/bookIndex/parseBookIndex');
    const bytes = await readAllBytes(await files.openUri(pickedFile.uri));
    return parseBookIndex(decodeText(bytes), { isIndexExpected: true });
  } finally {
    await files.deleteUri(pickedFile.uri);
  }
}

function containsPage({ firstPageIndex, pageCount }, filePageIndex) {
  return filePageIndex >= firstPageIndex && filePageIndex < firstPageIndex + pageCount;
}

function createSongDraft(book, { title, composer, key, startPage, endPage }) {
  const range = {
    firstPageIndex: book.firstPageIndex + startPage - 1,
    pageCount: endPage - startPage + 1,
  };
  const cropEntries = Object.entries(book.cropBoxes ?? {}).filter(([filePageIndex]) =>
    containsPage(range, Number(filePageIndex)),
  );
  return {
    ...range,
    type: book.type,
    title,
    composer,
    key,
    notes: `From ${book.title}`,
    fileId: book.fileId,
    cropBoxes: cropEntries.length > 0 ? Object.fromEntries(cropEntries) : null,
  };
}

/**
 * Creates one score for each of `songs` (see `planBookSongs`). They share the book's file and get
 * copies of the annotations, insertions and crop boxes on their pages. Resolves to the scores.
 */
export function splitBook(storage, bookId, { songs, keepsBook }) {
  return runReleasingTransaction(storage, async (transaction) => {
    const book = await getScore(transaction, bookId);
    const drafts = songs.map((song) => createSongDraft(book, song));
    const scores = await insertScores(transaction, drafts);
    for (const { id, firstPageIndex, pageCount } of scores) {
      const filePageRange = { firstPageIndex, pageCount };
      await copyMarks(transaction, { fromScoreId: bookId, toScoreId: id, filePageRange });
    }
    if (!keepsBook) await scoreTable.deleteRows(transaction, [bookId]);
    return scores;
  });
}
