/**
 * Where pages lie on the screen.
 *
 * A `scene` is `{ mode, fit, viewport, getPage, getPageCount, getSystemGaps }`.
 * `getPage(songIndex, pageIndex)` returns a composed page, and `getPageCount(songIndex)` returns
 * null while the count is unknown. `getSystemGaps(page)` returns undefined while those are unknown.
 *
 * A `position` is `{ songIndex, pageIndex, stepIndex, pageTop }`. `stepIndex` counts the screens of
 * one page. `pageTop` is the page's y in continuous scroll, and 0 otherwise.
 *
 * A `slice` is the shown part of one page: `{ songIndex, pageIndex, x, y, scale, top, bottom }`.
 * It shows page units `top` to `bottom` with its top left corner at `x`, `y`, before zoom. Its
 * `rasterScale` is the scale to draw a PDF at, which an insertion leaves alone where it can.
 */
import { PAGE_WIDTH } from '../../constants/pageColors';
import { mapSourceToComposed } from '../pages/pagePositions';
import { getFitScale, getMusicHeight, splitPage } from './splitPage';

const STANDARD_PAGE_HEIGHT = 1300;
const PAGE_GAP = 8;
const MIN_WHOLE_PAGE_HEIGHT = 400;
// Continuous scroll keeps this many viewport heights of pages ready below the current page.
const SCROLL_AHEAD_SCREENS = 1.5;

/** Has the size of a page that is not loaded, cannot be drawn, or is a title card. */
export const BLANK_PAGE = {
  page: null,
  width: PAGE_WIDTH,
  height: STANDARD_PAGE_HEIGHT,
  segments: [{ kind: 'blank', top: 0, height: STANDARD_PAGE_HEIGHT }],
};

/**
 * Returns the mode that `viewport` can show: two pages need landscape, and a half-page turn needs
 * the height for a whole page.
 *
 * @example resolveViewMode('twoPage', { width: 400, height: 800 }) // 'page'
 */
export function resolveViewMode(viewMode, viewport) {
  if (viewMode === 'half' && requiresFitWidth(viewport)) {
    return 'page';
  }
  return viewMode === 'twoPage' && viewport.width <= viewport.height ? 'page' : viewMode;
}

/**
 * Returns whether `viewport` is too short to read a whole page in, as on a phone in landscape.
 *
 * @example requiresFitWidth({ width: 844, height: 334 }) // true
 */
export function requiresFitWidth({ width, height }) {
  return width > height && height < MIN_WHOLE_PAGE_HEIGHT;
}

/** Returns whether the song has, or may still have, a page at `pageIndex`. */
export function hasPage(scene, songIndex, pageIndex) {
  return pageIndex >= 0 && pageIndex < (scene.getPageCount(songIndex) ?? Infinity);
}

/** Returns the y of the lower edge of `slice`, before zoom. */
export function getSliceBottom(slice) {
  return slice.y + (slice.bottom - slice.top) * slice.scale;
}

function createSlice(scene, songIndex, pageIndex, geometry) {
  const { scale, rasterScale = scale, x, y = 0, top = 0, bottom } = geometry;
  const page = scene.getPage(songIndex, pageIndex);
  return {
    songIndex,
    pageIndex,
    x: x ?? (scene.viewport.width - PAGE_WIDTH * scale) / 2,
    y,
    scale,
    rasterScale,
    top,
    bottom: bottom ?? page.height,
  };
}

function listPartSlices(scene, songIndex, pageIndex) {
  if (scene.mode === 'page' && scene.fit === 'width') {
    return [createSlice(scene, songIndex, pageIndex, { scale: scene.viewport.width / PAGE_WIDTH })];
  }
  const page = scene.getPage(songIndex, pageIndex);
  const { scale, parts } = splitPage(page, scene.viewport);
  const rasterScale = getFitScale(getMusicHeight(page), scene.viewport);
  return parts.map((part) =>
    createSlice(scene, songIndex, pageIndex, { scale, rasterScale, ...part }),
  );
}

function findHalfwayY(scene, { songIndex, pageIndex, top, bottom }) {
  const { page, segments } = scene.getPage(songIndex, pageIndex);
  const middleY = (top + bottom) / 2;
  const getDistance = (y) => Math.abs(y - middleY);
  const nearGaps = ((page && scene.getSystemGaps(page)) ?? [])
    .flatMap((y) => mapSourceToComposed(segments, { x: 0, y })?.y ?? [])
    .filter((y) => getDistance(y) < (bottom - top) / 4)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return nearGaps[0] ?? middleY;
}

function arrangeHalfTurn(scene, slice) {
  const { songIndex, pageIndex } = slice;
  const halfwayY = findHalfwayY(scene, slice);
  const dividerY = (halfwayY - slice.top) * slice.scale;
  const [nextSlice] = listPartSlices(scene, songIndex, pageIndex + 1);
  const slices = [
    { ...slice, y: dividerY, top: halfwayY },
    { ...nextSlice, bottom: Math.min(nextSlice.bottom, dividerY / nextSlice.scale) },
  ];
  return { slices, dividerY };
}

function arrangeSinglePage(scene, { songIndex, pageIndex, stepIndex }) {
  const partSlices = listPartSlices(scene, songIndex, pageIndex);
  const clampedStepIndex = Math.min(stepIndex, getStepCount(scene, songIndex, pageIndex) - 1);
  return clampedStepIndex < partSlices.length
    ? { slices: [partSlices[clampedStepIndex]] }
    : arrangeHalfTurn(scene, partSlices.at(-1));
}

function arrangeSpread(scene, { songIndex, pageIndex }) {
  const { width, height } = scene.viewport;
  const halfArea = { width: (width - PAGE_GAP) / 2, height };
  const getScale = (index, area) => getFitScale(scene.getPage(songIndex, index).height, area);
  if (scene.getPageCount(songIndex) === 1) {
    return { slices: [createSlice(scene, songIndex, 0, { scale: getScale(0, scene.viewport) })] };
  }
  const leftIndex = pageIndex - (pageIndex % 2);
  const slices = [leftIndex, leftIndex + 1]
    .filter((index) => hasPage(scene, songIndex, index))
    .map((index) => {
      const scale = getScale(index, halfArea);
      const x = index === leftIndex ? halfArea.width - PAGE_WIDTH * scale : width - halfArea.width;
      return createSlice(scene, songIndex, index, { scale, x });
    });
  return { slices };
}

function arrangeScroll(scene, { songIndex, pageIndex, pageTop }) {
  const { viewport } = scene;
  const createScrollSlice = (index, y) => {
    const scale =
      scene.fit === 'width'
        ? viewport.width / PAGE_WIDTH
        : getFitScale(getMusicHeight(scene.getPage(songIndex, index)), viewport);
    return createSlice(scene, songIndex, index, { scale, y });
  };

  const currentSlice = createScrollSlice(pageIndex, pageTop);
  const slices = [currentSlice];
  const maxY = getSliceBottom(currentSlice) + SCROLL_AHEAD_SCREENS * viewport.height;
  for (let index = pageIndex + 1; hasPage(scene, songIndex, index); index += 1) {
    const y = getSliceBottom(slices.at(-1)) + PAGE_GAP;
    if (y > maxY) {
      break;
    }
    slices.push(createScrollSlice(index, y));
  }
  const lastSlice = slices.at(-1);

  let topY = pageTop;
  for (let index = pageIndex - 1; index >= 0 && topY > pageTop - viewport.height; index -= 1) {
    const slice = createScrollSlice(index, 0);
    topY -= getSliceBottom(slice) + PAGE_GAP;
    slices.push({ ...slice, y: topY });
  }
  // A short last page can be dragged to the top, where it becomes the current page.
  return { slices, minScrollBottom: lastSlice.y + viewport.height };
}

/**
 * Returns the number of screens that one page takes.
 *
 * @example getStepCount(halfPageScene, 0, 0) // 2: the whole page, then its lower half
 */
export function getStepCount(scene, songIndex, pageIndex) {
  if (scene.mode === 'scroll' || scene.mode === 'twoPage') {
    return 1;
  }
  const hasHalfTurn = scene.mode === 'half' && hasPage(scene, songIndex, pageIndex + 1);
  return listPartSlices(scene, songIndex, pageIndex).length + (hasHalfTurn ? 1 : 0);
}

// Returns the y at which the content of `slice` ends, so no turn scrolls through blank paper.
function getContentBottomY(scene, slice) {
  const { contentBottom = Infinity } = scene.getPage(slice.songIndex, slice.pageIndex);
  return slice.y + (Math.min(slice.bottom, contentBottom) - slice.top) * slice.scale;
}

const ARRANGERS = {
  page: arrangeSinglePage,
  half: arrangeSinglePage,
  twoPage: arrangeSpread,
  scroll: arrangeScroll,
};

/**
 * Returns what the screen shows at `position`: its `slices`, the most urgent first; `dividerY`
 * between the halves of a half-page turn, or null; and `bounds`. `bounds.top` and `bounds.bottom`
 * enclose the content of the slices, and a drag may go on to `bounds.scrollBottom`.
 *
 * @example arrangeScreen(scene, { songIndex: 0, pageIndex: 2, stepIndex: 0, pageTop: 0 })
 */
export function arrangeScreen(scene, position) {
  const { slices, dividerY = null, minScrollBottom } = ARRANGERS[scene.mode](scene, position);
  const top = Math.min(...slices.map((slice) => slice.y));
  const paperBottom = Math.max(...slices.map(getSliceBottom));
  const bottom = scene.mode === 'page' ? getContentBottomY(scene, slices[0]) : paperBottom;
  const scrollBottom = Math.max(paperBottom, minScrollBottom ?? paperBottom);
  return { slices, dividerY, bounds: { top, bottom, scrollBottom } };
}
