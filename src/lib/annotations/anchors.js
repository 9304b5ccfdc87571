import { findNearest, getBounds, getCenter, getDistanceToBox } from './geometry';

// A stroke that covers more of its measure than this stretches with it. Handwriting keeps its shape.
const MIN_STRETCHED_WIDTH_RATIO = 0.6;

/**
 * Returns the page's anchor (the box of a measure or lyric line) that is nearest to a position in
 * source page units, or null on a page without anchors.
 *
 * @example findNearestAnchor(chartPage, { x: 300, y: 200 }).index // 1
 */
export function findNearestAnchor(page, position) {
  return findNearest(page.anchors ?? [], (anchor) => getDistanceToBox(position, anchor));
}

/**
 * Returns the anchor to store with a mark: which measure it is, and where that measure was.
 *
 * @example createStoredAnchor(page, page.anchors[0], revision)
 * // { index: 0, partId: null, revisionId, box: { x, y, width, height }, pageHeight: 1300 }
 */
export function createStoredAnchor(page, pageAnchor, revision) {
  if (!pageAnchor) return null;
  const { index, partId, x, y, width, height } = pageAnchor;
  return {
    index,
    partId,
    revisionId: revision?.id ?? null,
    box: { x, y, width, height },
    pageHeight: page.height,
  };
}

// Only the bar of a chart has `scalesVertically`, because the rows around it grow with it.
function getAnchorScaleY(oldBox, newBox) {
  return newBox.scalesVertically ? newBox.height / oldBox.height : 1;
}

/**
 * Moves a `y` that was measured against `oldBox` to the same music in `newBox`.
 *
 * @example followAnchorY(10, box, { ...box, y: box.y + 100 }) // 110
 */
export function followAnchorY(y, oldBox, newBox) {
  return getCenter(newBox).y + (y - getCenter(oldBox).y) * getAnchorScaleY(oldBox, newBox);
}

/**
 * Moves points that were drawn against `oldBox` to the same music in `newBox`, but never above the
 * top of the page.
 *
 * @example followAnchor([[10, 10, 0.5]], box, { ...box, y: box.y + 100 }) // [[10, 110, 0.5]]
 */
export function followAnchor(points, oldBox, newBox) {
  const bounds = getBounds(points);
  const boxScale = oldBox.width > 0 ? newBox.width / oldBox.width : 1;
  const strokeScale = bounds.width > oldBox.width * MIN_STRETCHED_WIDTH_RATIO ? boxScale : 1;
  const oldCenterX = getCenter(bounds).x;
  const newCenterX = newBox.x + (oldCenterX - oldBox.x) * boxScale;
  const scaleY = getAnchorScaleY(oldBox, newBox);
  const newTop = Math.max(0, followAnchorY(bounds.y, oldBox, newBox));
  return points.map(([x, y, pressure]) => [
    newCenterX + (x - oldCenterX) * strokeScale,
    newTop + (y - bounds.y) * scaleY,
    pressure,
  ]);
}

/**
 * Returns the value of `page` on the marks of a page: its index in the file for a PDF, and its
 * index in the score for a generated page.
 *
 * @example getMarkPageIndex({ kind: 'pdf', filePageIndex: 41 }, 0) // 41
 */
export function getMarkPageIndex(page, pageIndex) {
  return page.kind === 'pdf' ? page.filePageIndex : pageIndex;
}
