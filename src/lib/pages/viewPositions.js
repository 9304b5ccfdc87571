/**
 * A page view shows the slice of a composed page from `top` to `top + height`, in page units, at
 * `pointsPerUnit` screen points for each unit, zoom included.
 */

/**
 * Maps a position in a page view, in points, to composed page units.
 *
 * @example mapViewToComposed({ top: 600, pointsPerUnit: 0.5 }, { x: 10, y: 10 }) // { x: 20, y: 620 }
 */
export function mapViewToComposed({ top, pointsPerUnit }, { x, y }) {
  'worklet';
  return { x: x / pointsPerUnit, y: top + y / pointsPerUnit };
}

/**
 * The inverse of mapViewToComposed.
 *
 * @example mapComposedToView({ top: 600, pointsPerUnit: 0.5 }, { x: 20, y: 620 }) // { x: 10, y: 10 }
 */
export function mapComposedToView({ top, pointsPerUnit }, { x, y }) {
  'worklet';
  return { x: x * pointsPerUnit, y: (y - top) * pointsPerUnit };
}
