// Horizontal spacing as springs and rods. A gap between two columns is a spring whose length follows
// the duration. A rod is the least distance at which two things in one lane do not touch.
import { sumValues } from '../../numbers';
import { TICKS_PER_QUARTER } from '../notationModel';

const QUARTER_NOTE_WIDTH = 35;
// Doubling a duration widens its space by about 1.5, as in traditional engraving.
const DURATION_EXPONENT = 0.56;

function getDurationWidth(duration) {
  return QUARTER_NOTE_WIDTH * (duration / TICKS_PER_QUARTER) ** DURATION_EXPONENT;
}

/** A gap takes its share of the shortest note that sounds across it. */
function listIdealWidths(columns, measureDuration) {
  let soundingEntries = [];
  return columns.map(({ tick, order, entries }, index) => {
    const gapTicks = (columns[index + 1]?.tick ?? measureDuration) - tick;
    if (order < 0 || gapTicks <= 0) return 0;
    soundingEntries = [...soundingEntries, ...entries].filter(
      (entry) => entry.tick + entry.duration >= tick + gapTicks,
    );
    const shortestDuration = Math.min(
      measureDuration,
      ...soundingEntries.map((entry) => entry.duration),
    );
    const duration = soundingEntries.length > 0 ? shortestDuration : gapTicks;
    return (getDurationWidth(duration) * gapTicks) / duration;
  });
}

/** Gap i lies before column i, and the last one before the barline. A rod covers gaps first..last. */
function listRods(columns) {
  const rods = [];
  const previousByLane = new Map();
  columns.forEach(({ lanes }, index) => {
    for (const [lane, extent] of lanes) {
      const previous = previousByLane.get(lane);
      rods.push({
        firstIndex: previous ? previous.index + 1 : 0,
        lastIndex: index,
        length: (previous ? previous.extent.right : extent.barlineGap) + extent.left,
      });
      previousByLane.set(lane, { index, extent });
    }
  });
  for (const { index, extent } of previousByLane.values()) {
    const length = extent.right + extent.barlineGap / 3;
    rods.push({ firstIndex: index + 1, lastIndex: columns.length, length });
  }
  return rods;
}

/** Returns the total width of `gaps` when their springs are scaled by `stretch`. */
export function sumGapWidths(gaps, stretch) {
  let width = 0;
  for (const { idealWidth, minWidth } of gaps) width += Math.max(minWidth, idealWidth * stretch);
  return width;
}

/** Returns the stretch at which `gaps` fill `width`, or 0 when their rods alone do. */
export function solveStretch(gaps, width) {
  let elasticGaps = gaps;
  for (let fixedWidth = 0; ;) {
    const idealWidth = sumValues(elasticGaps, (gap) => gap.idealWidth);
    if (idealWidth === 0) return 0;
    const stretch = (width - fixedWidth) / idealWidth;
    const isFixed = (gap) => gap.minWidth > gap.idealWidth * stretch;
    if (!elasticGaps.some(isFixed)) return stretch;
    fixedWidth += sumGapWidths(elasticGaps.filter(isFixed), 0);
    elasticGaps = elasticGaps.filter((gap) => !isFixed(gap));
  }
}

function applyRod(gaps, length) {
  const missingWidth = length - sumGapWidths(gaps, 0);
  if (missingWidth <= 0) return;
  const stretch = gaps.length > 1 ? solveStretch(gaps, length) : 0;
  if (stretch === 0) gaps.at(-1).minWidth += missingWidth;
  else gaps.forEach((gap) => (gap.minWidth = Math.max(gap.minWidth, gap.idealWidth * stretch)));
}

/** Returns `{ idealWidth, minWidth }` for the gap before each column and the one after the last. */
export function listGaps(columns, measureDuration) {
  const idealWidths = [0, ...listIdealWidths(columns, measureDuration)];
  const gaps = idealWidths.map((idealWidth) => ({ idealWidth, minWidth: idealWidth / 2 }));
  const getSpan = (rod) => rod.lastIndex - rod.firstIndex;
  for (const rod of listRods(columns).sort((first, second) => getSpan(first) - getSpan(second))) {
    applyRod(gaps.slice(rod.firstIndex, rod.lastIndex + 1), rod.length);
  }
  return gaps;
}
