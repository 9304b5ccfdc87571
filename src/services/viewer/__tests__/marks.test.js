import { createTestStorage } from '../../../../testing/createTestStorage';
import { drawStroke, insertAt, PDF_PAGE } from '../../../../testing/markFixtures';
import { createMarkChange, EMPTY_MARKS, invertMarkChange } from '../../../lib/annotations/marks';
import { layoutChart } from '../../../lib/charts/layoutChart';
import { createManuscript } from '../../../lib/manuscripts/manuscriptModel';
import { selectMarks } from '../../../storage/marks';
import { createScore, deleteScores } from '../../scores';
import { copyMarks, loadScoreMarks } from '../marks';
import { getMarkSaveQueue } from '../markSaveQueue';

const CHART_DRAFT = { type: 'chart', title: 'Tune', source: '| C | F |\n| G | C |' };

async function createScene() {
  const storage = await createTestStorage();
  const score = await createScore(storage.database, CHART_DRAFT);
  const saveQueue = getMarkSaveQueue(storage.database);
  const page = layoutChart(score, {}).pages[0];
  const markedPage = await drawStroke([[100, 200]], { score, page });
  const withInsertion = await insertAt(400, { score, page, marks: markedPage });
  const marks = await drawStroke([[100, 450]], { score, page, marks: withInsertion });
  const save = (sides) => saveQueue.save(score.id, createMarkChange(sides));
  return { ...storage, storage, score, saveQueue, marks, save };
}

function failNextWrite(connection) {
  jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full'));
}

async function copyToNewScore(database, fields) {
  const copy = await createScore(database, CHART_DRAFT);
  await database.runTransaction((transaction) =>
    copyMarks(transaction, { toScoreId: copy.id, ...fields }),
  );
  return selectMarks(database, copy.id);
}

test('stores marks without changing them', async () => {
  const { database, score, marks, save } = await createScene();
  await save({ after: marks });
  expect(await selectMarks(database, score.id)).toEqual(marks);
});

test('keeps the annotations of an insertion whose notes are updated', async () => {
  const { database, score, marks, save } = await createScene();
  const insertions = [{ ...marks.insertions[0], ...createManuscript({ isMinor: true }) }];
  await save({ after: marks });
  await save({ before: { insertions: marks.insertions }, after: { insertions } });
  expect(await selectMarks(database, score.id)).toEqual({ ...marks, insertions });
});

test('removes what a change added when its inverse is saved', async () => {
  const { database, score, marks, save } = await createScene();
  await save({ after: marks });
  await save(invertMarkChange(createMarkChange({ after: marks })));
  expect(await selectMarks(database, score.id)).toEqual(EMPTY_MARKS);
});

test('loads a change whose save failed', async () => {
  const { connection, database, score, marks, save } = await createScene();
  failNextWrite(connection);
  await save({ after: marks });
  expect(await loadScoreMarks(database, score)).toEqual(marks);
});

test('stores a failed change on retry', async () => {
  const { connection, database, score, saveQueue, marks, save } = await createScene();
  failNextWrite(connection);
  await save({ after: marks });
  await saveQueue.flush();
  expect(await selectMarks(database, score.id)).toEqual(marks);
});

test('drops a failed change once its score is deleted', async () => {
  const { connection, storage, score, saveQueue, marks, save } = await createScene();
  failNextWrite(connection);
  await save({ after: marks });
  await deleteScores(storage, [score.id]);
  await saveQueue.flush();
  expect(saveQueue.getError()).toBeNull();
});

test('points copied annotations at the copied revision and insertion', async () => {
  const { database, score, marks, save } = await createScene();
  await save({ after: marks });
  const copy = await copyToNewScore(database, { fromScoreId: score.id });
  expect(copy.annotations).toMatchObject([
    { anchor: { revisionId: copy.revisions[0].id } },
    { insertionId: copy.insertions[0].id },
  ]);
});

test('copies only the marks in filePageRange', async () => {
  const { database, score, save } = await createScene();
  for (const filePageIndex of [1, 2, 3, 4]) {
    const page = { ...PDF_PAGE, filePageIndex };
    await save({
      after: await drawStroke([[100, 100]], { page, score: { ...score, type: 'pdf' } }),
    });
  }
  const filePageRange = { firstPageIndex: 2, pageCount: 2 };
  const copy = await copyToNewScore(database, { fromScoreId: score.id, filePageRange });
  expect(copy.annotations.map(({ page }) => page)).toEqual([2, 3]);
});
