import { drawStroke, insertAt, PDF_PAGE, PDF_SCORE } from '../../../../testing/markFixtures';
import { composePage } from '../../pages/composePage';
import { findErasedAnnotations, listWholeStrokes } from '../hitTesting';

const CORNER = [
  [100, 100],
  [300, 100],
  [300, 300],
];

async function findErasedMarks(marks, start, end = start) {
  const composedPage = await composePage(PDF_PAGE, { score: PDF_SCORE, marks });
  return findErasedAnnotations(composedPage, { start, end, radius: 10 });
}

test('hits a stroke between two of its points', async () => {
  expect(await findErasedMarks(await drawStroke(CORNER), { x: 200, y: 108 })).toHaveLength(1);
});

test('misses a stroke from inside its bounding box', async () => {
  expect(await findErasedMarks(await drawStroke(CORNER), { x: 200, y: 200 })).toEqual([]);
});

test('hits a stroke that a fast sweep jumps over', async () => {
  const marks = await drawStroke(CORNER);
  expect(await findErasedMarks(marks, { x: 200, y: 10 }, { x: 200, y: 200 })).toHaveLength(1);
});

test('hits the edge of a wide highlight', async () => {
  const marks = await drawStroke(CORNER, { tool: 'highlighter', width: 44 });
  expect(await findErasedMarks(marks, { x: 200, y: 130 })).toHaveLength(1);
});

test('erases every piece of a stroke that was drawn across an insertion', async () => {
  const marks = await drawStroke(
    [
      [100, 300],
      [100, 900],
    ],
    { marks: await insertAt(400) },
  );
  expect(listWholeStrokes(marks, await findErasedMarks(marks, { x: 100, y: 310 }))).toHaveLength(3);
});
