import { UP } from './metrics';

const MID_THICKNESS = 2.1;
const END_THICKNESS = 0.6;
const OUTLINE_STEP_COUNT = 10;

// A cubic whose control points rise by `height` peaks at this fraction of it.
const CURVE_PEAK_RATIO = 0.75;

/**
 * Draws a tie or slur from `start` to `end` ([x, y]), bulging toward `side`. Its control points lie
 * `height` from the straight line, and `shoulder` (a fraction of the length) from each end.
 */
export function drawCurve(drawing, { start, end, side, height, shoulder, color }) {
  const getPoint = (fraction, offset) => [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction - side * offset,
  ];
  const listControlPoints = (endOffset, midOffset) => [
    getPoint(0, endOffset),
    getPoint(shoulder, height + midOffset),
    getPoint(1 - shoulder, height + midOffset),
    getPoint(1, endOffset),
  ];
  const inner = listControlPoints(0, 0);
  const outer = listControlPoints(END_THICKNESS, MID_THICKNESS / CURVE_PEAK_RATIO);
  // The upper edge runs left to right, so that the path winds clockwise like a beam.
  const [upper, lower] = side === UP ? [outer, inner] : [inner, outer];
  const segments = [
    ['M', ...upper[0]],
    ['C', ...upper[1], ...upper[2], ...upper[3]],
    ['L', ...lower[3]],
    ['C', ...lower[2], ...lower[1], ...lower[0]],
    ['Z'],
  ];
  const outline = [];
  for (let step = 0; step <= OUTLINE_STEP_COUNT; step += 1) {
    const t = step / OUTLINE_STEP_COUNT;
    const bulge = 3 * t * (1 - t);
    const fraction = bulge * ((1 - t) * shoulder + t * (1 - shoulder)) + t ** 3;
    outline.push(getPoint(fraction, bulge * height + MID_THICKNESS));
  }
  drawing.addFilledPath(segments, outline, color);
}
