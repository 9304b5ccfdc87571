import { addParentheses, drawRun } from './chordRun';
import { fitWidths, getFittedPositions } from './fitInBar';

const ALTERNATE_SIZE = 36;
const ALTERNATE_GAP = 10;
const BASELINE_RISE = 2;

// An alternate chord follows its slot in the source. Several after one slot share its width.
function listPreferredPositions(alternates, { span, slotPositions }) {
  const slotIndexes = alternates.map(({ slotIndex }) => Math.max(0, slotIndex - 1));
  return slotIndexes.map((slotIndex, index) => {
    // A lone repeat sign is centred, but its first beat is not.
    const left = slotIndex === 0 ? span.left : slotPositions[slotIndex];
    const right = slotPositions[slotIndex + 1] ?? span.right;
    const firstIndex = slotIndexes.indexOf(slotIndex);
    const sharingCount = slotIndexes.lastIndexOf(slotIndex) - firstIndex + 1;
    return left + ((right - left) * (index - firstIndex)) / sharingCount;
  });
}

/**
 * Sets the alternate chords of a bar in one pair of parentheses, within the bar's width. Returns
 * their `mark` and its `x`.
 */
export function layoutAlternateChords(alternates, cell, { scale: rowScale, layoutChord }) {
  const runs = alternates.map(({ token }, index) =>
    addParentheses(layoutChord(token).run, {
      isOpening: index === 0,
      isClosing: index === alternates.length - 1,
    }),
  );
  const naturalWidths = runs.map(({ width }) => width * ALTERNATE_SIZE);
  const fit = fitWidths(naturalWidths, ALTERNATE_GAP, cell.span, rowScale);
  const positions = getFittedPositions(fit, listPreferredPositions(alternates, cell), cell.span);

  const [x] = positions;
  const style = {
    y: -BASELINE_RISE * rowScale,
    size: ALTERNATE_SIZE * fit.scale,
    scaleX: fit.scaleX,
  };
  const shapes = [];
  runs.forEach((run, index) => drawRun(shapes, run, { ...style, x: positions[index] - x }));
  return { x, mark: { shapes, width: positions.at(-1) + fit.widths.at(-1) - x } };
}
