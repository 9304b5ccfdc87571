import fc from 'fast-check';

import { createComposedPage, createScene } from '../../../../testing/viewerScenes';
import { arrangeScreen } from '../arrangeScreen';
import { planPages } from '../planPages';
import { clampPosition, createPosition, getNextPosition, getPreviousPosition } from '../positions';

const SEED = 20270110;

const sceneArbitrary = fc
  .record({
    mode: fc.constantFrom('page', 'half', 'twoPage'),
    pageCounts: fc.array(fc.integer({ min: 1, max: 6 }), { minLength: 1, maxLength: 4 }),
    viewport: fc.record({
      width: fc.integer({ min: 320, max: 1400 }),
      height: fc.integer({ min: 280, max: 1400 }),
    }),
    page: fc
      .array(
        fc.record({
          y: fc.integer({ min: 0, max: 1300 }),
          height: fc.integer({ min: 40, max: 800 }),
        }),
        { maxLength: 3 },
      )
      .map((insertions) => createComposedPage({ insertions })),
  })
  .map(createScene);

function listPositions(scene) {
  const positions = [];
  for (let position = createPosition(0); position; position = getNextPosition(scene, position)) {
    positions.push(position);
  }
  return positions;
}

function assertForEveryScene(predicate) {
  fc.assert(fc.property(sceneArbitrary, predicate), { seed: SEED });
}

test('the last page of a song turns into the next song', () => {
  const scene = createScene({ pageCounts: [2, 1] });
  expect(getNextPosition(scene, createPosition(0, 1))).toEqual(createPosition(1));
});

test('the first page of a song turns back to the last page of the song before', () => {
  const scene = createScene({ pageCounts: [4, 1] });
  expect(getPreviousPosition(scene, createPosition(1))).toEqual(createPosition(0, 3));
});

test('the last page of the set has no next position', () => {
  expect(getNextPosition(createScene({ pageCounts: [1] }), createPosition(0))).toBeNull();
});

test('a song whose page count is unknown is not skipped', () => {
  const scene = createScene({ pageCounts: [null, 1] });
  expect(getNextPosition(scene, createPosition(0))).toEqual(createPosition(0, 1));
});

test('the last page of a request turns back to the position in the set', () => {
  const returnPosition = createPosition(0, 2);
  const scene = createScene({ pageCounts: [4, 1, 1], songCount: 2, returnPosition });
  expect(getNextPosition(scene, createPosition(2))).toBe(returnPosition);
});

test('a position past the end of a shortened song moves to its last page', () => {
  expect(clampPosition(createScene(), createPosition(0, 9, 4))).toEqual(createPosition(0, 2));
});

test('a backward turn undoes a forward turn', () => {
  assertForEveryScene((scene) => {
    const positions = listPositions(scene);
    const previousPositions = positions.map((position) => getPreviousPosition(scene, position));
    expect(previousPositions).toEqual([null, ...positions.slice(0, -1)]);
  });
});

test('turning through a set shows every row of every page', () => {
  assertForEveryScene((scene) => {
    const slices = listPositions(scene).flatMap(
      (position) => arrangeScreen(scene, position).slices,
    );
    const shownBottoms = new Map();
    for (const { songIndex, pageIndex, top, bottom } of slices) {
      const key = `${songIndex}:${pageIndex}`;
      const shownBottom = shownBottoms.get(key) ?? 0;
      expect(top).toBeLessThanOrEqual(shownBottom);
      shownBottoms.set(key, Math.max(bottom, shownBottom));
    }
    const expectedBottoms = Array.from({ length: scene.songCount }).flatMap((_, songIndex) =>
      Array(scene.getPageCount(songIndex)).fill(scene.getPage().height),
    );
    expect([...shownBottoms.values()]).toEqual(expectedBottoms);
  });
});

test('every page of the next screen is already planned at the same scale', () => {
  assertForEveryScene((scene) => {
    listPositions(scene).reduce((position, nextPosition) => {
      const plannedSlices = planPages(scene, position).slices;
      for (const { songIndex, pageIndex, scale } of arrangeScreen(scene, nextPosition).slices) {
        expect(plannedSlices).toContainEqual(
          expect.objectContaining({ songIndex, pageIndex, scale }),
        );
      }
      return nextPosition;
    });
  });
});

test('the first page of the next song is planned in the middle of a long song', () => {
  const { slices } = planPages(createScene({ pageCounts: [500, 2] }), createPosition(0, 250));
  expect(slices).toContainEqual(expect.objectContaining({ songIndex: 1, pageIndex: 0 }));
});
