import { PAGE_WIDTH } from '../../constants/pageColors';
import { findSourceSegment, mapSourceToSegment } from '../pages/pagePositions';
import { followAnchor } from './anchors';
import { getBounds, splitStroke } from './geometry';
import { layoutCue } from './layoutCue';
import { createStrokeShapes } from './strokeShapes';

function placeOnInsertion(annotation, segment) {
  const points = annotation.points.map(([x, y, pressure]) => [x, y + segment.top, pressure]);
  return [{ points, scale: 1 }];
}

function placeOnSource(annotation, { page, segments, pageAnchor }) {
  const pageHeight = annotation.anchor?.pageHeight ?? page.height;
  const drawnPoints = annotation.points.map(([x, y, pressure]) => [
    x * PAGE_WIDTH,
    y * pageHeight,
    pressure,
  ]);
  const sourcePoints = pageAnchor
    ? followAnchor(drawnPoints, annotation.anchor.box, pageAnchor)
    : drawnPoints;

  return splitStroke(sourcePoints, (point) => findSourceSegment(segments, point[1]))
    .filter((piece) => piece.region)
    .map(({ region: segment, points }) => ({
      scale: segment.scale,
      points: points.map((point) => {
        const { x, y } = mapSourceToSegment(segment, { x: point[0], y: point[1] });
        return [x, y, point[2]];
      }),
    }));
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
  return { annotation, pieces, width, bounds: getBounds(pieces.flat()), shapes };
}
