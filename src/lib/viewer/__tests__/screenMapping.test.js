import fc from 'fast-check';

import { createComposedPage, createScene } from '../../../../testing/viewerScenes';
import { mapComposedToSource } from '../../pages/pagePositions';
import { arrangeScreen, getStepCount } from '../arrangeScreen';
import { getRasterPixelWidth, listPdfTiles } from '../pdfTiles';
import { createPosition } from '../positions';
import { clampTransform, findTopPage, getTurnScrollY, zoomTransform } from '../viewTransform';

const SEED = 20270110;
const IDENTITY = { zoom: 1, x: 0, y: 0 };

const createRange = (min, max) => fc.double({ min, max, noNaN: true });
const pointArbitrary = fc.record({ x: createRange(0, 1000), y: createRange(0, 1000) });

const sceneArbitrary = fc
  .record({
    mode: fc.constantFrom('page', 'half', 'twoPage', 'scroll'),
    fit: fc.constantFrom('page', 'width'),
    viewport: fc.record({ width: createRange(320, 1400), height: createRange(280, 1400) }),
    page: fc
      .record({
        height: createRange(600, 1600),
        cropBox: fc.record({
          left: createRange(0, 0.3),
          top: createRange(0, 0.3),
          right: createRange(0.7, 1),
          bottom: createRange(0.7, 1),
        }),
        insertions: fc.array(fc.record({ y: createRange(0, 1600), height: createRange(40, 800) }), {
          maxLength: 4,
        }),
      })
      .map(createComposedPage),
  })
  .map(createScene);

// The path of a touch: out of the zoom, into the slice, then out of the insertions and the crop.
function mapScreenToSource(screenPoint, transform, slice, segments) {
  const x = (screenPoint.x - transform.x) / transform.zoom;
  const y = (screenPoint.y - transform.y) / transform.zoom;
  return mapComposedToSource(segments, {
    x: (x - slice.x) / slice.scale,
    y: slice.top + (y - slice.y) / slice.scale,
  });
}

// The path of a drawn note: through the PDF view's frame and clip, then into the zoom.
function mapSourceToScreen(sourcePoint, transform, { clip, pageFrame }) {
  const scale = pageFrame.width / 1000;
  return {
    x: (clip.x + pageFrame.x + sourcePoint.x * scale) * transform.zoom + transform.x,
    y: (clip.y + pageFrame.y + sourcePoint.y * scale) * transform.zoom + transform.y,
  };
}

test('a touch maps to the point of the page that is drawn under it, for any insertions, crop and zoom', () => {
  const fraction = createRange(0.01, 0.99);
  const property = fc.property(
    fc.tuple(sceneArbitrary, fc.nat(), createRange(1, 4), pointArbitrary, fraction, fraction),
    ([scene, stepSeed, zoomFactor, focalPoint, xFraction, yFraction]) => {
      const position = createPosition(0, 1, stepSeed % getStepCount(scene, 0, 1));
      const { slices, bounds } = arrangeScreen(scene, position);
      const zoomed = zoomTransform(IDENTITY, zoomFactor, focalPoint);
      const transform = clampTransform(zoomed, bounds, scene.viewport);
      const page = scene.getPage();
      for (const slice of slices) {
        const tiles = listPdfTiles({ ...slice, isVisible: true }, page, { pixelRatio: 1 });
        for (const tile of tiles.filter(({ isVisible, clip }) => isVisible && clip.height > 0.01)) {
          const touch = {
            x: (tile.clip.x + xFraction * tile.clip.width) * transform.zoom + transform.x,
            y: (tile.clip.y + yFraction * tile.clip.height) * transform.zoom + transform.y,
          };
          const sourcePoint = mapScreenToSource(touch, transform, slice, page.segments);
          const drawnPoint = mapSourceToScreen(sourcePoint, transform, tile);
          expect(drawnPoint.x).toBeCloseTo(touch.x, 4);
          expect(drawnPoint.y).toBeCloseTo(touch.y, 4);
        }
      }
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 300 });
});

test('a pinch keeps the same music under its focal point', () => {
  const property = fc.property(createRange(0.2, 8), pointArbitrary, (factor, focalPoint) => {
    const transform = zoomTransform({ zoom: 2, x: -100, y: -300 }, factor, focalPoint);
    expect((focalPoint.x - transform.x) / transform.zoom).toBeCloseTo((focalPoint.x + 100) / 2);
    expect((focalPoint.y - transform.y) / transform.zoom).toBeCloseTo((focalPoint.y + 300) / 2);
  });
  fc.assert(property, { seed: SEED });
});

test('a page that fits cannot be dragged', () => {
  const bounds = { top: 0, scrollBottom: 700 };
  const viewport = { width: 600, height: 800 };
  expect(clampTransform({ zoom: 1, x: -50, y: -90 }, bounds, viewport)).toEqual(IDENTITY);
});

describe('a turn on a page that is taller than the viewport', () => {
  const bounds = { top: 0, bottom: 2000 };
  const viewport = { height: 800 };

  test('scrolls by less than one screen', () => {
    expect(getTurnScrollY(IDENTITY, 1, bounds, viewport)).toBe(-680);
  });

  test('stops at the bottom of the page', () => {
    expect(getTurnScrollY({ zoom: 1, y: -680 }, 1, bounds, viewport)).toBe(-1200);
  });

  test('leaves the page from its bottom', () => {
    expect(getTurnScrollY({ zoom: 1, y: -1200 }, 1, bounds, viewport)).toBeNull();
  });

  test('scrolls back before it turns back', () => {
    expect(getTurnScrollY({ zoom: 1, y: -300 }, -1, bounds, viewport)).toBe(0);
  });
});

test('the current page of a scroll is the one under the top edge', () => {
  const pageTops = [0, 1000, 2000].map((y, pageIndex) => ({ pageIndex, y }));
  expect(findTopPage(pageTops, { zoom: 2, y: -2500 }).pageIndex).toBe(1);
});

test('an A4 page is drawn at most 2,300 pixels wide', () => {
  expect(getRasterPixelWidth(6000, { width: 1000, height: 1414 })).toBeLessThanOrEqual(2300);
});
