import { createPickedPdf } from '../../../../testing/createPickedPdf';
import { createTestStorage } from '../../../../testing/createTestStorage';
import { getScore } from '../../../storage/scores';
import { annotationTable } from '../../../storage/tables';
import { deleteScores, updateScore } from '../../scores';
import { loadScoreMarks } from '../../viewer/marks';
import { importFile } from '../importFile';
import { splitBook } from '../splitBook';

const SONGS = [
  { title: 'Avalon', startPage: 2, endPage: 3 },
  { title: 'Indiana', startPage: 4, endPage: 4 },
];

let storage;
let book;
beforeEach(async () => {
  storage = await createTestStorage();
  const { addedScores } = await importFile(storage, await createPickedPdf('Book.pdf', 5));
  book = await getScore(storage.database, addedScores[0].id);
});

const runSplit = (keepsBook = true) => splitBook(storage, book.id, { songs: SONGS, keepsBook });

test('creates scores that are page ranges of the book’s file', async () => {
  expect(await runSplit()).toMatchObject([
    { title: 'Avalon', fileId: book.fileId, firstPageIndex: 1, pageCount: 2 },
    { title: 'Indiana', fileId: book.fileId, firstPageIndex: 3, pageCount: 1 },
  ]);
});

test('copies an annotation to the song on its page only', async () => {
  const stroke = { id: 'stroke', scoreId: book.id, page: 2, tool: 'pen', color: 'red', width: 2 };
  await storage.database.runTransaction((transaction) =>
    annotationTable.insertRows(transaction, [
      { ...stroke, strokeId: 'stroke', points: [[0.5, 0.5, 1]], createdAt: 1 },
    ]),
  );
  const [avalon, indiana] = await runSplit(false);
  expect((await loadScoreMarks(storage.database, avalon)).annotations).toMatchObject([{ page: 2 }]);
  expect((await loadScoreMarks(storage.database, indiana)).annotations).toEqual([]);
});

test('copies a crop box to the song on its page only', async () => {
  const cropBoxes = { 3: { left: 0.1, top: 0.1, right: 0.9, bottom: 0.9 } };
  await updateScore(storage.database, book.id, { cropBoxes });
  expect((await runSplit()).map((song) => song.cropBoxes)).toEqual([null, cropBoxes]);
});

test('deletes the file only with its last score', async () => {
  const [avalon, indiana] = await runSplit(false);
  await deleteScores(storage, [avalon.id]);
  expect(storage.files.listPaths()).toEqual([book.relativePath]);
  await deleteScores(storage, [indiana.id]);
  expect(storage.files.listPaths()).toEqual([]);
});
