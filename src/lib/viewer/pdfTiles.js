/**
 * A tile is one native PDF view, clipped to one source segment of a page:
 * `{ key, page, pixelWidth, isVisible, clip, pageFrame }`. `clip` is the shown rectangle on the
 * arranged screen, and `pageFrame` is `{ x, y, width }` of the whole PDF page relative to `clip`.
 */
import { PAGE_WIDTH } from '../../constants/pageColors';

// Android draws at most 120 tiles of 256 pixels in one PDF view and leaves the rest blurred. This
// area is 2,300 pixels wide for A4. It also keeps the bitmap of an Svg far below Android's limit.
const MAX_RASTER_PIXEL_COUNT = 2300 * 3250;

/**
 * Returns the width in pixels at which to draw a box that is shown `shownPixelWidth` wide.
 *
 * @example getRasterPixelWidth(5000, { width: 1000, height: 1414 }) // 2299
 */
export function getRasterPixelWidth(shownPixelWidth, { width, height }) {
  const maxPixelWidth = Math.floor(Math.sqrt((MAX_RASTER_PIXEL_COUNT * width) / height));
  return Math.min(Math.round(shownPixelWidth), maxPixelWidth);
}

/**
 * Returns the tiles of a slice of a composed PDF page, one for each source segment, drawn at
 * `pixelRatio` pixels for each point. A segment outside the slice is hidden.
 *
 * @example listPdfTiles(slice, composedPage, { pageKey: 'song:0', pixelRatio: 2 })
 */
export function listPdfTiles(slice, { page, segments }, { pageKey, pixelRatio }) {
  return segments
    .filter((segment) => segment.kind === 'source')
    .map(({ top, height, scale: cropScale, sourceBox }, segmentIndex) => {
      const shownTop = Math.max(top, slice.top);
      const shownBottom = Math.min(top + height, slice.bottom);
      const sourceScale = cropScale * slice.scale;
      const pixelWidth = getRasterPixelWidth(
        PAGE_WIDTH * cropScale * slice.rasterScale * pixelRatio,
        page,
      );
      return {
        key: [pageKey, page.relativePath, page.filePageIndex, pixelWidth, segmentIndex].join(':'),
        page,
        pixelWidth,
        isVisible: slice.isVisible && shownBottom > shownTop,
        clip: {
          x: slice.x,
          y: slice.y + (shownTop - slice.top) * slice.scale,
          width: PAGE_WIDTH * slice.scale,
          // A view without area would not paint, so a hidden segment keeps its own height.
          height: (shownBottom > shownTop ? shownBottom - shownTop : height) * slice.scale,
        },
        pageFrame: {
          x: -sourceBox.x * sourceScale,
          y: (top - shownTop) * slice.scale - sourceBox.y * sourceScale,
          width: PAGE_WIDTH * sourceScale,
        },
      };
    });
}

/**
 * Returns the tile that shows the whole of `page`, uncropped, `width` points wide.
 *
 * @example createWholePageTile(page, 300, 2).pixelWidth // 600
 */
export function createWholePageTile(page, width, pixelRatio) {
  const pixelWidth = getRasterPixelWidth(width * pixelRatio, page);
  return {
    key: [page.relativePath, page.filePageIndex, pixelWidth].join(':'),
    page,
    pixelWidth,
    isVisible: true,
    clip: { x: 0, y: 0, width, height: (width * page.height) / page.width },
    pageFrame: { x: 0, y: 0, width },
  };
}
