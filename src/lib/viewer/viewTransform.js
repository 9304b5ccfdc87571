import { clamp } from '../numbers';

/**
 * Zoom and scroll. A `transform` is `{ zoom, x, y }`: a point of an arranged screen shows at
 * `point * zoom + (x, y)`. Gestures call the functions marked as worklets on the UI thread.
 */

const MAX_ZOOM = 4;
// A smaller zoom is hard to see, yet it would stop swipes and spend a pedal press on a scroll.
const MIN_SETTLED_ZOOM = 1.1;
// A turn scrolls by this fraction of the viewport, so the last system read stays in sight.
const TURN_SCROLL_FRACTION = 0.85;
// A remainder of fewer points is only margin, and is not worth a press of the pedal.
const MIN_TURN_SCROLL = 12;

/**
 * Returns the lowest and highest `x` and `y` that keep the viewport inside `bounds` at `zoom`.
 *
 * @example getOffsetLimits(2, { top: 0, scrollBottom: 800 }, { width: 600, height: 800 }).minY // -800
 */
export function getOffsetLimits(zoom, bounds, viewport) {
  'worklet';
  const maxY = 0 - bounds.top * zoom;
  const minY = Math.min(maxY, viewport.height - bounds.scrollBottom * zoom);
  return { minX: viewport.width * (1 - zoom), maxX: 0, minY, maxY };
}

/** Returns `transform` moved so that the viewport stays inside `bounds`. */
export function clampTransform({ zoom, x, y }, bounds, viewport) {
  'worklet';
  const { minX, maxX, minY, maxY } = getOffsetLimits(zoom, bounds, viewport);
  return { zoom, x: clamp(x, minX, maxX), y: clamp(y, minY, maxY) };
}

/**
 * Returns `transform` zoomed by `factor`, with the same music still under `focalPoint`.
 *
 * @example zoomTransform({ zoom: 1, x: 0, y: 0 }, 2, { x: 100, y: 50 }) // { zoom: 2, x: -100, y: -50 }
 */
export function zoomTransform(transform, factor, focalPoint) {
  'worklet';
  const zoom = clamp(transform.zoom * factor, 1, MAX_ZOOM);
  const ratio = zoom / transform.zoom;
  return {
    zoom,
    x: focalPoint.x - (focalPoint.x - transform.x) * ratio,
    y: focalPoint.y - (focalPoint.y - transform.y) * ratio,
  };
}

/**
 * Returns the transform that a finished pinch leaves: unzoomed when it is nearly so.
 *
 * @example settlePinch({ zoom: 1.04, x: 0, y: 0 }, { x: 0, y: 0 }).zoom // 1
 */
export function settlePinch(transform, focalPoint) {
  'worklet';
  return transform.zoom < MIN_SETTLED_ZOOM ? zoomTransform(transform, 0, focalPoint) : transform;
}

/**
 * Returns the `y` after a turn that scrolls to the rest of the screen's music, or null when there
 * is none in `direction` (1 or -1) and the turn goes to another position.
 *
 * @example getTurnScrollY({ zoom: 1, y: 0 }, 1, { top: 0, bottom: 1000 }, { height: 800 }) // -200
 */
export function getTurnScrollY({ zoom, y }, direction, bounds, viewport) {
  const hiddenHeight =
    direction > 0 ? bounds.bottom * zoom + y - viewport.height : -(bounds.top * zoom + y);
  if (hiddenHeight < MIN_TURN_SCROLL) {
    return null;
  }
  // The last step may use the whole viewport, which saves a press for a sliver of margin.
  const distance =
    hiddenHeight <= viewport.height ? hiddenHeight : TURN_SCROLL_FRACTION * viewport.height;
  return y - direction * distance;
}

/**
 * Returns the page under the top edge of the viewport, from `pageTops`, which holds
 * `{ pageIndex, y }` for each page of a continuous scroll in page order.
 */
export function findTopPage(pageTops, { zoom, y }) {
  'worklet';
  // One point of tolerance absorbs the rounding of a scroll that ends exactly on a page's edge.
  const viewTop = 1 - y / zoom;
  return pageTops.findLast((pageTop) => pageTop.y <= viewTop) ?? pageTops[0];
}

/**
 * Returns the magnification at which to draw pages again after a pinch. It moves in halves, so a
 * small adjustment replaces no view.
 *
 * @example getRasterZoom(1.8) // 2
 */
export function getRasterZoom(zoom) {
  return Math.round(zoom * 2) / 2;
}
