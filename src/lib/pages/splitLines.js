import {
  createStoredAnchor,
  findNearestAnchor,
  followAnchorY,
  getMarkPageIndex,
} from '../annotations/anchors';
import { findNearest, getCenter } from '../annotations/geometry';

// A split line within this many source page units of a gap counts as being in it.
const GAP_TOLERANCE = 1;
// From the last anchor on a page to the split line below it, in page units.
const BOTTOM_GAP_OFFSET = 24;

/**
 * Returns the y of each line where a generated page splits cleanly, from top to bottom: the gaps
 * between its systems, and one below the last.
 *
 * @example listGeneratedSplitLines(threeRowChartPage) // [260, 400, 540]
 */
export function listGeneratedSplitLines({ anchors = [], systemGaps = [], height }) {
  if (anchors.every((box) => getCenter(box).y < systemGaps.at(-1))) return systemGaps;
  const musicBottom = Math.max(...anchors.map((box) => box.y + box.height));
  return [...systemGaps, Math.min(height, musicBottom + BOTTOM_GAP_OFFSET)];
}

/** Returns the last measure above a split line, or the first on the page when none is above it. */
function findSplitAnchor(page, y) {
  const anchorsAbove = (page.anchors ?? []).filter((anchor) => getCenter(anchor).y < y);
  const lastIndex = Math.max(...anchorsAbove.map((anchor) => anchor.index));
  const lastAnchors = anchorsAbove.filter((anchor) => anchor.index === lastIndex);
  return findNearest(lastAnchors, (anchor) => y - anchor.y) ?? findNearestAnchor(page, { x: 0, y });
}

/**
 * Returns the fields that store a split line at `y`, in source page units, on an insertion.
 *
 * @example createSplitFields({ page: pdfPage, pageIndex: 0 }, 350, null)
 * // { page: 0, yOffset: 0.25, anchor: null }
 */
export function createSplitFields({ page, pageIndex }, y, revision) {
  const anchor = createStoredAnchor(page, findSplitAnchor(page, y), revision);
  const isInGap = listGeneratedSplitLines(page).some(
    (lineY) => Math.abs(lineY - y) < GAP_TOLERANCE,
  );
  return {
    page: getMarkPageIndex(page, pageIndex),
    yOffset: y / page.height,
    anchor: anchor && { ...anchor, isInGap },
  };
}

/**
 * Returns the split line of an insertion in source page units. On a generated page, `pageAnchor` is
 * the current box of its measure, and a line that was in a gap stays in the gap beside that measure.
 *
 * @example getSplitY({ yOffset: 0.25, anchor: null }, { height: 1400 }) // 350
 */
export function getSplitY({ yOffset, anchor }, page, pageAnchor) {
  if (!pageAnchor) return yOffset * page.height;
  const y = followAnchorY(yOffset * anchor.pageHeight, anchor.box, pageAnchor);
  const anchorY = getCenter(pageAnchor).y;
  if (!anchor.isInGap || y < anchorY) return y;

  return listGeneratedSplitLines(page).find((lineY) => lineY > anchorY);
}

/**
 * Returns the gap nearest to `y`, or `y` itself when no gap is within `maxDistance`.
 *
 * @example snapToGap(380, [400, 800], 50) // 400
 */
export function snapToGap(y, gaps, maxDistance) {
  'worklet';
  let snappedY = y;
  let nearestDistance = maxDistance;
  for (const gapY of gaps) {
    if (Math.abs(gapY - y) <= nearestDistance) {
      snappedY = gapY;
      nearestDistance = Math.abs(gapY - y);
    }
  }
  return snappedY;
}
