import fc from 'fast-check';

import { drawStroke, PDF_PAGE, PDF_SCORE } from '../../../../testing/markFixtures';
import { EMPTY_MARKS } from '../../annotations/marks';
import { composePage } from '../composePage';
import { findSegment, mapComposedToSource, mapSourceToComposed } from '../pagePositions';
import { mapComposedToView, mapViewToComposed } from '../viewPositions';

const RUN_OPTIONS = { seed: 20270110, numRuns: 500 };

const createRangeArbitrary = (min, max) =>
  fc.integer({ min: 0, max: 9973 }).map((step) => min + ((max - min) * step) / 9973);
const scenes = fc.record({
  height: createRangeArbitrary(500, 2000),
  cropBox: fc.option(
    fc.record({
      left: createRangeArbitrary(0, 0.4),
      top: createRangeArbitrary(0, 0.4),
      right: createRangeArbitrary(0.6, 1),
      bottom: createRangeArbitrary(0.6, 1),
    }),
  ),
  insertions: fc.array(
    fc.record({ yOffset: createRangeArbitrary(0, 1), height: createRangeArbitrary(40, 800) }),
    {
      maxLength: 6,
    },
  ),
  view: fc.record({
    top: createRangeArbitrary(0, 1000),
    pointsPerUnit: createRangeArbitrary(0.2, 6),
  }),
  xFraction: createRangeArbitrary(0.001, 0.999),
  yFraction: createRangeArbitrary(0.001, 0.999),
});

async function composeScene({ height, cropBox, insertions }) {
  const page = { ...PDF_PAGE, height, cropBox };
  const marks = {
    ...EMPTY_MARKS,
    insertions: insertions.map((fields, index) => ({
      id: `insertion-${index}`,
      page: 0,
      staveCount: 0,
      createdAt: index,
      ...fields,
    })),
  };
  return { page, marks, composedPage: await composePage(page, { score: PDF_SCORE, marks }) };
}

function checkScenes(check) {
  const property = fc.asyncProperty(scenes, async (scene) => {
    await check({ ...scene, ...(await composeScene(scene)) });
  });
  return fc.assert(property, RUN_OPTIONS);
}

const closeTo = ({ x, y }) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });

test('maps a source position to the screen and back', () =>
  checkScenes(({ page, composedPage: { segments }, view, xFraction, yFraction }) => {
    const position = { x: xFraction * page.width, y: yFraction * page.height };
    const composedPosition = mapSourceToComposed(segments, position);
    fc.pre(composedPosition !== null);
    const screenPosition = mapComposedToView(view, composedPosition);
    const result = mapComposedToSource(segments, mapViewToComposed(view, screenPosition));
    expect(result).toEqual(closeTo(position));
  }));

test('shows a stored dot at the screen position where it was drawn', () =>
  checkScenes(async ({ page, marks, composedPage, view, xFraction, yFraction }) => {
    const touch = mapComposedToView(view, {
      x: xFraction * 1000,
      y: yFraction * composedPage.height,
    });
    const { x, y } = mapViewToComposed(view, touch);
    const newMarks = await drawStroke([[x, y]], { page, marks });
    const { placedAnnotations } = await composePage(page, { score: PDF_SCORE, marks: newMarks });
    expect(mapComposedToView(view, placedAnnotations[0].bounds)).toEqual(closeTo(touch));
  }));

test('never maps music onto an insertion', () =>
  checkScenes(({ page, composedPage: { segments }, yFraction }) => {
    const position = mapSourceToComposed(segments, { x: 0, y: yFraction * page.height });
    fc.pre(position !== null);
    expect(findSegment(segments, position.y).kind).toBe('source');
  }));

test('stacks every insertion without a gap or an overlap', () =>
  checkScenes(({ composedPage: { segments }, insertions }) => {
    const bottoms = segments.map(({ top, height }) => top + height);
    expect(segments.map(({ top }) => top)).toEqual([0, ...bottoms.slice(0, -1)]);
    expect(segments.filter(({ kind }) => kind === 'insertion')).toHaveLength(insertions.length);
  }));
