import { createComposedPage, createScene } from '../../../../testing/viewerScenes';
import {
  arrangeScreen,
  getSliceBottom,
  getStepCount,
  requiresFitWidth,
  resolveViewMode,
} from '../arrangeScreen';
import { createPosition } from '../positions';

const LANDSCAPE = { width: 1208, height: 650 };
const listPageIndexes = (screen) => screen.slices.map((slice) => slice.pageIndex);

describe('page view', () => {
  test('fits the width on a phone in landscape', () => {
    expect(requiresFitWidth({ width: 844, height: 334 })).toBe(true);
  });

  test('centres a whole page in a wide viewport', () => {
    const { slices } = arrangeScreen(createScene({ viewport: LANDSCAPE }), createPosition(0));
    expect(slices).toMatchObject([{ x: 354, y: 0, scale: 0.5, top: 0, bottom: 1300 }]);
  });

  test('lets the page run below the viewport at fit width', () => {
    const scene = createScene({ viewport: { width: 1000, height: 600 }, fit: 'width' });
    expect(arrangeScreen(scene, createPosition(0)).bounds.bottom).toBe(1300);
  });

  test('ends turns at the content of a page, and drags at its paper', () => {
    const page = { ...createComposedPage(), contentBottom: 400 };
    const scene = createScene({ page, viewport: { width: 1000, height: 600 }, fit: 'width' });
    expect(arrangeScreen(scene, createPosition(0)).bounds).toMatchObject({
      bottom: 400,
      scrollBottom: 1300,
    });
  });

  test('shrinks a page with an insertion while it keeps 80% of its size', () => {
    const page = createComposedPage({ insertions: [{ y: 600, height: 300 }] });
    const { slices } = arrangeScreen(createScene({ page }), createPosition(0));
    expect(slices).toMatchObject([{ scale: 1300 / 1600, bottom: 1600 }]);
  });

  test('continues a page on another screen at its insertion below 80%', () => {
    const page = createComposedPage({ insertions: [{ y: 600, height: 400 }] });
    const { slices } = arrangeScreen(createScene({ page }), createPosition(0, 0, 1));
    expect(slices).toMatchObject([{ y: 0, scale: 1, top: 1000, bottom: 1700 }]);
  });
});

describe('half-page turns', () => {
  const halfPosition = createPosition(0, 0, 1);

  test('shows the top of the next page over the bottom of the current one', () => {
    expect(arrangeScreen(createScene({ mode: 'half' }), halfPosition).slices).toMatchObject([
      { pageIndex: 0, y: 650, top: 650, bottom: 1300 },
      { pageIndex: 1, y: 0, top: 0, bottom: 650 },
    ]);
  });

  test('divides at the gap between systems that is nearest the middle', () => {
    const page = createComposedPage({ systemGaps: [300, 590, 880] });
    expect(arrangeScreen(createScene({ mode: 'half', page }), halfPosition).dividerY).toBe(590);
  });

  test('falls back to whole turns on a phone in landscape', () => {
    expect(resolveViewMode('half', { width: 844, height: 334 })).toBe('page');
  });

  test('has no half turn from the last page of a song', () => {
    expect(getStepCount(createScene({ mode: 'half' }), 0, 2)).toBe(1);
  });
});

describe('two pages', () => {
  const scene = createScene({ mode: 'twoPage', viewport: LANDSCAPE });

  test('pairs an even page with the page before it', () => {
    expect(listPageIndexes(arrangeScreen(scene, createPosition(0, 1)))).toEqual([0, 1]);
  });

  test('shows an odd last page alone', () => {
    expect(listPageIndexes(arrangeScreen(scene, createPosition(0, 2)))).toEqual([2]);
  });

  test('falls back to one page in portrait', () => {
    expect(resolveViewMode('twoPage', { width: 800, height: 1200 })).toBe('page');
  });
});

describe('continuous scroll', () => {
  const scene = createScene({ mode: 'scroll', pageCounts: [500] });

  test('arranges only the pages near the current one', () => {
    const screen = arrangeScreen(scene, createPosition(0, 250));
    expect(listPageIndexes(screen)).toEqual([250, 251, 252, 249]);
  });

  test('keeps every page still when the next one becomes current', () => {
    const [, second, third] = arrangeScreen(scene, createPosition(0, 7)).slices;
    const { slices } = arrangeScreen(scene, { ...createPosition(0, 8), pageTop: second.y });
    expect(slices.slice(0, 2)).toEqual([second, third]);
  });

  test('leaves a gap between pages', () => {
    const [first, second] = arrangeScreen(scene, createPosition(0)).slices;
    expect(second.y).toBeGreaterThan(getSliceBottom(first));
  });
});
