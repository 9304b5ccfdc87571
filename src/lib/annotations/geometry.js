import { clamp } from '../numbers';

const BISECTION_STEP_COUNT = 12;

/**
 * Returns the bounding box of `[x, y]` points.
 *
 * @example getBounds([[0, 5], [10, 7]]) // { x: 0, y: 5, width: 10, height: 2 }
 */
export function getBounds(points) {
  let [left, top] = points[0];
  let [right, bottom] = points[0];
  for (let index = 1; index < points.length; index++) {
    const x = points[index][0];
    const y = points[index][1];
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/**
 * Returns the centre of a box.
 *
 * @example getCenter({ x: 0, y: 0, width: 10, height: 4 }) // { x: 5, y: 2 }
 */
export function getCenter(box) {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/**
 * Returns the distance from a position to a box, which is 0 inside it.
 *
 * @example getDistanceToBox({ x: 13, y: 2 }, { x: 0, y: 0, width: 10, height: 4 }) // 3
 */
export function getDistanceToBox({ x, y }, box) {
  return Math.hypot(
    x - clamp(x, box.x, box.x + box.width),
    y - clamp(y, box.y, box.y + box.height),
  );
}

/**
 * Returns the item with the lowest `getDistance(item)`, or null for an empty list.
 *
 * @example findNearest([100, 400], (y) => Math.abs(y - 350)) // 400
 */
export function findNearest(items, getDistance) {
  let nearestItem = null;
  let nearestDistance = Infinity;
  for (const item of items) {
    const distance = getDistance(item);
    if (distance < nearestDistance) {
      nearestItem = item;
      nearestDistance = distance;
    }
  }
  return nearestItem;
}

function findBoundary(insidePoint, outsidePoint, isInside) {
  let inside = insidePoint;
  let outside = outsidePoint;
  for (let stepIndex = 0; stepIndex < BISECTION_STEP_COUNT; stepIndex++) {
    const midpoint = inside.map((value, axis) => (value + outside[axis]) / 2);
    if (isInside(midpoint)) inside = midpoint;
    else outside = midpoint;
  }
  return { inside, outside };
}

/**
 * Cuts a stroke wherever `getRegion(point)` changes, and ends each piece on the boundary.
 *
 * @example splitStroke([[0, 0, 0.5], [0, 10, 0.5]], ([, y]) => y < 5)
 * // [{ region: true, points: from y 0 to 5 }, { region: false, points: from y 5 to 10 }]
 */
export function splitStroke(points, getRegion) {
  let piece = { region: getRegion(points[0]), points: [] };
  const pieces = [piece];
  const isInPiece = (point) => getRegion(point) === piece.region;
  for (const point of points) {
    while (!isInPiece(point)) {
      const { inside, outside } = findBoundary(piece.points.at(-1), point, isInPiece);
      piece.points.push(inside);
      piece = { region: getRegion(outside), points: [outside] };
      pieces.push(piece);
    }
    piece.points.push(point);
  }
  return pieces;
}
