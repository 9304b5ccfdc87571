/** The pressure of a finger, and of a stylus that reports none. It draws the nominal width. */
export const DEFAULT_PRESSURE = 0.5;
export const HIGHLIGHTER_OPACITY = 0.34;

// Widths come in steps, so that all the strokes of a page merge into a few paths.
const PRESSURE_STEPS = [0, 0.25, 0.5, 0.75, 1];
const WIDTH_STEP = 0.25;
const PRESSURE_WIDTH_RANGE = 0.9;

function formatPoint(x, y) {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

function formatMidpoint(first, second) {
  'worklet';
  return formatPoint((first[0] + second[0]) / 2, (first[1] + second[1]) / 2);
}

/**
 * Returns the path command that starts a stroke. Its short line draws a tap as a dot.
 *
 * @example formatStrokeStart([10, 20]) // 'M10 20l0.1 0'
 */
export function formatStrokeStart(point) {
  'worklet';
  return `M${formatPoint(point[0], point[1])}l0.1 0`;
}

/**
 * Returns the curve that bends at `point` and ends halfway to `nextPoint`. Consecutive curves share
 * a tangent, which smooths the stroke.
 *
 * @example formatStrokeCurve([10, 20], [20, 20]) // 'Q10 20 15 20'
 */
export function formatStrokeCurve(point, nextPoint) {
  'worklet';
  return `Q${formatPoint(point[0], point[1])} ${formatMidpoint(point, nextPoint)}`;
}

/**
 * Returns the line from the last curve to the last point.
 *
 * @example formatStrokeEnd([20, 20]) // 'L20 20'
 */
export function formatStrokeEnd(point) {
  'worklet';
  return `L${formatPoint(point[0], point[1])}`;
}

function getStrokeWidth(tool, width, pressure) {
  const factor = tool === 'pen' ? 1 + (pressure - DEFAULT_PRESSURE) * PRESSURE_WIDTH_RANGE : 1;
  return Math.max(1, Math.round((width * factor) / WIDTH_STEP)) * WIDTH_STEP;
}

/**
 * Returns the smoothed paths of a stroke: one for each run of points with the same pen pressure.
 *
 * @example createStrokeShapes([[0, 0, 0.5], [10, 0, 0.5]], { tool: 'pen', color: 'red', width: 3 })
 * // [{ type: 'path', d: 'M0 0l0.1 0Q0 0 5 0L10 0', strokeWidth: 3, color: 'red', ... }]
 */
export function createStrokeShapes(points, { tool, color, width }) {
  const opacity = tool === 'highlighter' ? HIGHLIGHTER_OPACITY : 1;
  const widths = PRESSURE_STEPS.map((pressure) => getStrokeWidth(tool, width, pressure));
  const shapes = [];
  let shape = null;
  points.forEach((point, index) => {
    const strokeWidth = widths[Math.round(point[2] * (widths.length - 1))];
    if (shape?.strokeWidth !== strokeWidth) {
      const d = shape ? `M${formatMidpoint(points[index - 1], point)}` : formatStrokeStart(point);
      shape = { type: 'path', d, strokeWidth, color, opacity };
      shapes.push(shape);
    }
    const nextPoint = points[index + 1];
    shape.d += nextPoint ? formatStrokeCurve(point, nextPoint) : formatStrokeEnd(point);
  });
  return shapes;
}
