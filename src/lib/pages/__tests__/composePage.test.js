import {
  drawStroke,
  insertAt,
  listPlacedPieces,
  PDF_PAGE,
  PDF_SCORE,
} from '../../../../testing/markFixtures';
import { mergeShapes } from '../../glyphs/mergeShapes';
import { composePage } from '../composePage';

const composePdfPage = (marks, pageFields) =>
  composePage({ ...PDF_PAGE, ...pageFields }, { score: PDF_SCORE, marks });
const updateInsertion = (marks, changes) => ({
  ...marks,
  insertions: [{ ...marks.insertions[0], ...changes }],
});

test('moves the rest of the page down by the height of an insertion', async () => {
  const { segments } = await composePdfPage(await insertAt(400, { height: 200 }));
  expect(segments).toMatchObject([
    { kind: 'source', top: 0, sourceBox: { y: 0, height: 400 } },
    { kind: 'insertion', top: 400, height: 200 },
    { kind: 'source', top: 600, sourceBox: { y: 400, height: 1000 } },
  ]);
});

test('leaves out the marks of other pages in the file', async () => {
  const marks = await drawStroke([[100, 100]], { marks: await insertAt(400) });
  expect(await composePdfPage(marks, { filePageIndex: 1 })).toMatchObject({
    height: 1400,
    shapes: [],
  });
});

test('moves a stroke down with its music', async () => {
  const marks = await insertAt(400, { height: 200, marks: await drawStroke([[100, 500]]) });
  expect(listPlacedPieces(await composePdfPage(marks))).toEqual([[[100, 700]]]);
});

test('cuts a stroke at a later insertion, so that both ends stay on their music', async () => {
  const marks = await insertAt(400, {
    height: 200,
    marks: await drawStroke([
      [0, 300],
      [200, 500],
    ]),
  });
  expect(listPlacedPieces(await composePdfPage(marks))).toEqual([
    [
      [0, 300],
      [100, 400],
    ],
    [
      [100, 600],
      [200, 700],
    ],
  ]);
});

test('magnifies a stroke with the crop', async () => {
  const cropBox = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 };
  const composedPage = await composePdfPage(await drawStroke([[300, 400]]), { cropBox });
  expect(composedPage.placedAnnotations).toMatchObject([
    { width: 6, bounds: { x: expect.closeTo(100), y: expect.closeTo(100) } },
  ]);
});

test('keeps an insertion whose split line is cropped away', async () => {
  const cropBox = { left: 0, top: 0.5, right: 1, bottom: 1 };
  const { segments } = await composePdfPage(await insertAt(100), { cropBox });
  expect(segments.map(({ kind }) => kind)).toEqual(['insertion', 'source']);
});

test('moves what is written on an insertion with it', async () => {
  const marks = await drawStroke([[100, 450]], { marks: await insertAt(400) });
  const composedPage = await composePdfPage(updateInsertion(marks, { yOffset: 0.5 }));
  expect(listPlacedPieces(composedPage)).toEqual([[[100, 750]]]);
});

test('leaves the stave and its writing unchanged when an insertion is resized', async () => {
  const marks = await drawStroke(
    [
      [100, 420],
      [100, 500],
    ],
    { marks: await insertAt(400) },
  );
  const { shapes } = await composePdfPage(marks);
  expect((await composePdfPage(updateInsertion(marks, { height: 600 }))).shapes).toEqual(shapes);
});

test('gives a stem that pokes out of an insertion to that insertion', async () => {
  const stem = [
    [100, 460],
    [100, 440],
    [100, 420],
    [100, 390],
  ];
  const marks = await drawStroke(stem, { marks: await insertAt(400) });
  expect(marks.annotations).toMatchObject([{ insertionId: marks.insertions[0].id }]);
});

test('draws a highlight under earlier ink', async () => {
  const inkMarks = await drawStroke([[100, 100]]);
  const marks = await drawStroke([[100, 100]], {
    tool: 'highlighter',
    color: 'green',
    marks: inkMarks,
  });
  expect((await composePdfPage(marks)).shapes.map(({ color }) => color)).toEqual(['green', 'red']);
});

test('merges the strokes of one pen into one path', async () => {
  const marks = await drawStroke([[300, 300]], { marks: await drawStroke([[100, 100]]) });
  expect(mergeShapes((await composePdfPage(marks)).shapes).paths).toHaveLength(1);
});

test('reuses the placement of earlier strokes when a stroke is added', async () => {
  const marks = await drawStroke([[100, 100]]);
  const [placement] = (await composePdfPage(marks)).placedAnnotations;
  const composedPage = await composePdfPage(await drawStroke([[300, 300]], { marks }));
  expect(composedPage.placedAnnotations[0]).toBe(placement);
});
