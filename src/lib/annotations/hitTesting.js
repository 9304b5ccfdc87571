import { clamp } from '../numbers';
import { findNearest, getBounds, getDistanceToBox } from './geometry';

function getDistanceToLine([x, y], start, end) {
  const lineX = end[0] - start[0];
  const lineY = end[1] - start[1];
  const squaredLength = lineX * lineX + lineY * lineY;
  const projection = (x - start[0]) * lineX + (y - start[1]) * lineY;
  const fraction = squaredLength === 0 ? 0 : clamp(projection / squaredLength, 0, 1);
  return Math.hypot(x - start[0] - fraction * lineX, y - start[1] - fraction * lineY);
}

/** Returns points along a line, at most `spacing` apart, so that a fast swipe skips nothing. */
function sampleLine(start, end, spacing) {
  const stepCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / spacing) || 1;
  return Array.from({ length: stepCount + 1 }, (_, stepIndex) => [
    start.x + ((end.x - start.x) * stepIndex) / stepCount,
    start.y + ((end.y - start.y) * stepIndex) / stepCount,
  ]);
}

function areBoxesWithin(first, second, distance) {
  return (
    first.x - distance <= second.x + second.width &&
    second.x - distance <= first.x + first.width &&
    first.y - distance <= second.y + second.height &&
    second.y - distance <= first.y + first.height
  );
}

function isHit({ annotation, pieces, bounds }, sample, distance) {
  if (getDistanceToBox({ x: sample[0], y: sample[1] }, bounds) > distance) return false;
  if (annotation.tool === 'cue') return true;
  return pieces.some((points) =>
    points.some(
      (point, index) => getDistanceToLine(sample, point, points[index + 1] ?? point) <= distance,
    ),
  );
}

/**
 * Returns the annotations that an eraser of `radius` touches on its way from `start` to `end`, all
 * in composed page units.
 *
 * @example findErasedAnnotations(composedPage, { start, end, radius: 10 }) // [annotation]
 */
export function findErasedAnnotations({ placedAnnotations }, { start, end, radius }) {
  const samples = sampleLine(start, end, radius);
  const eraserBounds = getBounds(samples);
  return placedAnnotations
    .filter((placement) => {
      const distance = radius + placement.width / 2;
      return (
        areBoxesWithin(placement.bounds, eraserBounds, distance) &&
        samples.some((sample) => isHit(placement, sample, distance))
      );
    })
    .map((placement) => placement.annotation);
}

/**
 * Returns the annotations of `marks` that make up the same strokes or cues as `annotations`.
 *
 * @example listWholeStrokes(marks, [firstPiece]) // [firstPiece, secondPiece]
 */
export function listWholeStrokes(marks, annotations) {
  const getStrokeId = (annotation) => annotation.strokeId ?? annotation.id;
  const strokeIds = new Set(annotations.map(getStrokeId));
  return marks.annotations.filter((annotation) => strokeIds.has(getStrokeId(annotation)));
}

/**
 * Returns the placement of the cue nearest to a position, or null when none is within `radius`.
 *
 * @example findCueAt(composedPage, { x: 300, y: 400 }, 10).annotation.text // 'Watch'
 */
export function findCueAt({ placedAnnotations }, position, radius) {
  const getDistance = (placement) => getDistanceToBox(position, placement.bounds);
  const nearbyCues = placedAnnotations.filter(
    (placement) => placement.annotation.tool === 'cue' && getDistance(placement) <= radius,
  );
  return findNearest(nearbyCues.reverse(), getDistance);
}
