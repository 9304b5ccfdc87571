import { sumValues } from '../../numbers';

const MIN_CONDENSATION = 0.7;
// Scales are rounded down to a step, so that crowded bars share cached glyph outlines.
const SCALE_STEP = 0.02;

function roundScaleDown(scale) {
  return scale < SCALE_STEP ? scale : Math.floor(scale / SCALE_STEP + 1e-9) * SCALE_STEP;
}

/**
 * Returns the `scale` and `scaleX` at which items of `naturalWidths`, `naturalGap` apart, fit in
 * `span`, and their `widths` and `gap` at that size. They are condensed to 70% before they shrink.
 *
 * @example fitWidths([125], 12, { left: 0, right: 100 }, 1).scaleX // 0.8
 */
export function fitWidths(naturalWidths, naturalGap, span, maxScale) {
  const naturalWidth = sumValues(naturalWidths) + naturalGap * (naturalWidths.length - 1);
  const fit = Math.min(1, (span.right - span.left) / (naturalWidth * maxScale));
  const scaleX = fit === 1 ? 1 : Math.max(MIN_CONDENSATION, roundScaleDown(fit));
  const scale = maxScale * (fit >= scaleX ? 1 : roundScaleDown(fit / scaleX));
  const widths = naturalWidths.map((width) => width * scale * scaleX);
  return { scale, scaleX, widths, gap: naturalGap * scale * scaleX };
}

/**
 * Returns the x of each item from `fitWidths`. An item starts at its preferred x, moves right to
 * clear the one before, and then left to stay in `span`.
 *
 * @example getFittedPositions({ widths: [60, 30], gap: 5 }, [0, 50], { left: 0, right: 100 }) // [0, 65]
 */
export function getFittedPositions({ widths, gap }, preferredPositions, span) {
  let nextFreeX = span.left;
  const positions = widths.map((width, index) => {
    const x = Math.max(nextFreeX, preferredPositions[index]);
    nextFreeX = x + width + gap;
    return x;
  });
  let limitX = span.right;
  for (let index = widths.length - 1; index >= 0; index -= 1) {
    positions[index] = Math.min(positions[index], limitX - widths[index]);
    limitX = positions[index] - gap;
  }
  return positions;
}
