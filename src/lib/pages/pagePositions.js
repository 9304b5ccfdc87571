import { PAGE_WIDTH } from '../../constants/pageColors';
import { clamp } from '../numbers';

const WHOLE_PAGE = { left: 0, top: 0, right: 1, bottom: 1 };
// A split line closer than this to the previous one, in source page units, joins it.
const MIN_SOURCE_HEIGHT = 0.5;

/**
 * Stacks the cropped source page and its insertions. Each of `splits` is `{ y, insertion }`, with
 * `y` in source page units. A split outside the crop moves to the crop's edge.
 *
 * @example createSegments(page, [{ y: 400, insertion }]).map((segment) => segment.kind)
 * // ['source', 'insertion', 'source']
 */
export function createSegments(page, splits) {
  const crop = page.cropBox ?? WHOLE_PAGE;
  const x = crop.left * PAGE_WIDTH;
  const width = (crop.right - crop.left) * PAGE_WIDTH;
  const scale = PAGE_WIDTH / width;
  const sourceBottom = crop.bottom * page.height;

  const segments = [];
  let sourceY = crop.top * page.height;
  let top = 0;
  const appendSegment = (segment) => {
    segments.push({ ...segment, top });
    top += segment.height;
  };
  const appendSource = (endY) => {
    const height = Math.min(endY, sourceBottom) - sourceY;
    if (height < MIN_SOURCE_HEIGHT) return;
    const sourceBox = { x, y: sourceY, width, height };
    appendSegment({ kind: 'source', height: height * scale, scale, sourceBox });
    sourceY += height;
  };

  const sortedSplits = [...splits].sort(
    (first, second) => first.y - second.y || first.insertion.createdAt - second.insertion.createdAt,
  );
  for (const { y, insertion } of sortedSplits) {
    appendSource(y);
    appendSegment({ kind: 'insertion', height: insertion.height, insertion });
  }
  appendSource(sourceBottom);
  return segments;
}

/**
 * Returns the segment at a composed `y`. The first and last segments extend past the page.
 *
 * @example findSegment(segments, 450).kind // 'insertion'
 */
export function findSegment(segments, y) {
  return segments.findLast((segment) => segment.top <= y) ?? segments[0];
}

/**
 * Returns the segment that shows source page row `sourceY`, or null when the crop hides that row.
 *
 * @example findSourceSegment(segments, 500).top // 550
 */
export function findSourceSegment(segments, sourceY) {
  for (let index = segments.length - 1; index >= 0; index--) {
    const { sourceBox } = segments[index];
    if (sourceBox && sourceY >= sourceBox.y && sourceY <= sourceBox.y + sourceBox.height) {
      return segments[index];
    }
  }
  return null;
}

/**
 * Maps a position in source page units through one source segment to composed page units.
 *
 * @example mapSourceToSegment(segmentBelowInsertion, { x: 10, y: 500 }) // { x: 10, y: 650 }
 */
export function mapSourceToSegment({ top, scale, sourceBox }, { x, y }) {
  return { x: (x - sourceBox.x) * scale, y: top + (y - sourceBox.y) * scale };
}

/**
 * The inverse of mapSourceToSegment.
 *
 * @example mapSegmentToSource(segmentBelowInsertion, { x: 10, y: 650 }) // { x: 10, y: 500 }
 */
export function mapSegmentToSource({ top, scale, sourceBox }, { x, y }) {
  return { x: sourceBox.x + x / scale, y: sourceBox.y + (y - top) / scale };
}

/**
 * Maps a position from source page units to composed page units. Returns null when the crop hides
 * its row.
 *
 * @example mapSourceToComposed(segments, { x: 10, y: 500 }) // { x: 10, y: 650 }
 */
export function mapSourceToComposed(segments, position) {
  const segment = findSourceSegment(segments, position.y);
  return segment && mapSourceToSegment(segment, position);
}

/**
 * Maps a position from composed page units to source page units. A position on an insertion maps
 * to that insertion's split line.
 *
 * @example mapComposedToSource(segments, { x: 10, y: 650 }) // { x: 10, y: 500 }
 */
export function mapComposedToSource(segments, { x, y }) {
  const sourceSegments = segments.filter((segment) => segment.kind === 'source');
  const segment = findSegment(sourceSegments, y);
  return mapSegmentToSource(segment, { x, y: clamp(y, segment.top, segment.top + segment.height) });
}
