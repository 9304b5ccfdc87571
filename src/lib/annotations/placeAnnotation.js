import { PAGE_WIDTH } from '../../constants/pageColors';
import { findSourceSegment, mapSourceToSegment } from '../pages/pagePositions';
import { followAnchor } from './anchors';
import { getBounds, splitStroke } from './geometry';
import { layoutCue } from './layoutCue';
import { createStrokeShapes } from './strokeShapes';

// This runs for every point on a page. Indexing is several times faster than destructuring in an
// interpreter.
function transformPoints(points, { scaleX = 1, scaleY = 1, offset = { x: 0, y: 0 } }) {
  return points.map((point) => [
    point[0] * scaleX + offset.x,
    point[1] * scaleY + offset.y,
    point[2],
  ]);
}

function splitAtSourceSegments(points, segments) {
  const { y, height } = getBounds(points);
  const region = findSourceSegment(segments, y);
  return region && region === findSourceSegment(segments, y + height)
    ? [{ region, points }]
    : splitStroke(points, (point) => findSourceSegment(segments, point[1]));
}

function placeOnInsertion({ points }, segment) {
  return [{ points: transformPoints(points, { offset: { x: 0, y: segment.top } }), scale: 1 }];
}

function placeOnSource(annotation, { page, segments, pageAnchor }) {
  const drawnPoints = transformPoints(annotation.points, {
    scaleX: PAGE_WIDTH,
    scaleY: annotation.anchor?.pageHeight ?? page.height,
  });
  const sourcePoints = pageAnchor
    ? followAnchor(drawnPoints, annotation.anchor.box, pageAnchor)
    : drawnPoints;

  return splitAtSourceSegments(sourcePoints, segments)
    .filter((piece) => piece.region)
    .map(({ region: segment, points }) => {
      const { scale } = segment;
      const offset = mapSourceToSegment(segment, { x: 0, y: 0 });
      return { scale, points: transformPoints(points, { scaleX: scale, scaleY: scale, offset }) };
    });
}

/**
 * Positions an annotation on a composed page. A stroke that an insertion cuts becomes two pieces, so
 * that each stays on its music. Returns null when the crop hides the whole annotation.
 *
 * `insertionSegment` is the segment of the annotation's insertion, and `pageAnchor` is the current
 * box of its anchor. Each is absent when the annotation has none.
 *
 * @example placeAnnotation(stroke, { page, segments })
 * // { annotation, pieces: [[[x, y, pressure]]], width, bounds, shapes }, in composed page units
 */
export function placeAnnotation(annotation, { page, segments, insertionSegment, pageAnchor }) {
  const scaledPieces = insertionSegment
    ? placeOnInsertion(annotation, insertionSegment)
    : placeOnSource(annotation, { page, segments, pageAnchor });
  if (scaledPieces.length === 0) return null;

  const pieces = scaledPieces.map((piece) => piece.points);
  if (annotation.tool === 'cue') {
    const [x, y] = pieces[0][0];
    return { annotation, pieces, width: 0, ...layoutCue(annotation, { x, y }) };
  }
  const width = annotation.width * scaledPieces[0].scale;
  const style = { tool: annotation.tool, color: annotation.color, width };
  const shapes = pieces.flatMap((points) => createStrokeShapes(points, style));
  return { annotation, pieces, width, bounds: getBounds([].concat(...pieces)), shapes };
}
