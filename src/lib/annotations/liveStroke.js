import { formatStrokeCurve, formatStrokeEnd, formatStrokeStart } from './strokeShapes';

// These functions are worklets: they run on the UI thread while a stroke is being drawn.

// How far each point's pressure moves from the previous one to the measured one.
const PRESSURE_RESPONSE = 0.5;

/**
 * Starts a stroke in progress: its points, and the path through all but the last of them.
 *
 * @example startLiveStroke({ x: 10, y: 20, pressure: 0.5 }).points // [[10, 20, 0.5]]
 */
export function startLiveStroke({ x, y, pressure }) {
  'worklet';
  const point = [x, y, pressure];
  return { points: [point], d: formatStrokeStart(point) };
}

/**
 * Adds a pointer position to a stroke, unless it is within `minDistance` of the last point.
 *
 * @example extendLiveStroke(stroke, { x: 30, y: 20, pressure: 0.5 }, 2).points.length // 2
 */
export function extendLiveStroke(stroke, { x, y, pressure }, minDistance) {
  'worklet';
  const lastPoint = stroke.points[stroke.points.length - 1];
  if (Math.hypot(x - lastPoint[0], y - lastPoint[1]) < minDistance) return stroke;
  const point = [x, y, lastPoint[2] + (pressure - lastPoint[2]) * PRESSURE_RESPONSE];
  return { points: [...stroke.points, point], d: stroke.d + formatStrokeCurve(lastPoint, point) };
}

/**
 * Returns the path of a stroke in progress. It is the curve that the saved stroke will have.
 *
 * @example formatLiveStroke(stroke) // 'M10 20l0.1 0Q10 20 20 20L30 20'
 */
export function formatLiveStroke({ points, d }) {
  'worklet';
  return d + formatStrokeEnd(points[points.length - 1]);
}
