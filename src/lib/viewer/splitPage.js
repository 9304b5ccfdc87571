import { PAGE_WIDTH } from '../../constants/pageColors';

// A page that its insertions would shrink further than this continues on another screen.
const MIN_SCALE_RATIO = 0.8;

/**
 * Returns the scale, in points for each page unit, at which `height` units fit `area`.
 *
 * @example getFitScale(2000, { width: 800, height: 1000 }) // 0.5
 */
export function getFitScale(height, area) {
  return Math.min(area.width / PAGE_WIDTH, area.height / height);
}

/**
 * Returns the height of a composed page without its insertions.
 *
 * @example getMusicHeight({ height: 1500, segments: [{ kind: 'insertion', height: 200 }] }) // 1300
 */
export function getMusicHeight({ height, segments }) {
  return segments
    .filter((segment) => segment.kind === 'insertion')
    .reduce((musicHeight, segment) => musicHeight - segment.height, height);
}

function groupSegments(segments, maxHeight) {
  const parts = [];
  for (const segment of segments) {
    const bottom = segment.top + segment.height;
    const lastPart = parts.at(-1);
    if (lastPart && bottom - lastPart.top <= maxHeight) {
      lastPart.bottom = bottom;
    } else {
      parts.push({ top: segment.top, bottom });
    }
  }
  return parts;
}

/**
 * Divides a composed page into the parts that each fill one screen, with their common scale.
 * A part ends only at the edge of an insertion, so no system is cut.
 *
 * @example splitPage(composedPage, viewport) // { scale: 0.8, parts: [{ top: 0, bottom: 1300 }] }
 */
export function splitPage(composedPage, viewport) {
  const minScale = MIN_SCALE_RATIO * getFitScale(getMusicHeight(composedPage), viewport);
  const parts = groupSegments(composedPage.segments, viewport.height / minScale);
  const maxPartHeight = Math.max(...parts.map((part) => part.bottom - part.top));
  const scale = getFitScale(Math.max(maxPartHeight, getMusicHeight(composedPage)), viewport);
  return { scale, parts };
}
