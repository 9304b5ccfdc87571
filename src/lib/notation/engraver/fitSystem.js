// Decides which measures share a system, and where each of their columns lies.
import { getMeterTicks } from '../notationModel';
import { getBarlineWidth, getIndent } from './drawFrame';
import { getChangedSignatures, getOpeningSignatures } from './signatures';
import { solveStretch, sumGapWidths } from './spacing';

// A system takes one more measure when its springs stay at least this long.
const MIN_STRETCH = 0.9;
// A last system that would be stretched further than this is left short.
const MAX_LAST_SYSTEM_STRETCH = 2.2;
const SHORT_SYSTEM_STRETCH = 1.35;
const REPEAT_GAP = 8;
const HALF_TIE_GAP = 8;
const COURTESY_END_GAP = 6;

function getNextMeasureIndex(bar) {
  return bar.measureIndex + bar.mergedCount;
}

/** Returns the signatures that open a measure, and the `width` from its start to its notes. */
function getOpening(view, { measureIndex, measure, entries }, isFirst) {
  const signatures = (isFirst ? getOpeningSignatures : getChangedSignatures)(view, measureIndex);
  const repeatGap = signatures.width > 0 ? REPEAT_GAP : -5;
  const repeatWidth = measure.repeatStart ? repeatGap + getBarlineWidth('repeatStart') : 0;
  const hasHalfTie =
    isFirst &&
    entries.some(({ tick, tiedHeadFlags }) => tick === 0 && tiedHeadFlags.includes(true));
  const tieWidth = hasHalfTie && !measure.repeatStart ? HALF_TIE_GAP : 0;
  return { signatures, width: signatures.width + repeatWidth + tieWidth };
}

function getCourtesyWidth(view, lastBar) {
  const { width } = getChangedSignatures(view, getNextMeasureIndex(lastBar));
  return width > 0 ? width + COURTESY_END_GAP : 0;
}

function getFixedWidth(view, bar, isFirst) {
  const indent = isFirst ? getIndent(view, bar.measureIndex === 0) : 0;
  return indent + getOpening(view, bar, isFirst).width + getBarlineWidth(bar.barline);
}

function startsWithPickup(view, firstMeasureIndex) {
  const { timeSig = '4/4', duration } = view.getMeasure(firstMeasureIndex);
  return firstMeasureIndex === 0 && duration < getMeterTicks(timeSig);
}

/** Returns the built measures that fill a system from `firstMeasureIndex`: always at least one. */
export function breakSystem(view, getBar, firstMeasureIndex, width) {
  const bars = [];
  let usedWidth = 0;
  const maxBarCount = view.measuresPerSystem + (startsWithPickup(view, firstMeasureIndex) ? 1 : 0);
  for (let index = firstMeasureIndex; index < view.measureCount && bars.length < maxBarCount;) {
    const bar = getBar(index);
    usedWidth += getFixedWidth(view, bar, bars.length === 0) + sumGapWidths(bar.gaps, MIN_STRETCH);
    if (bars.length > 0 && usedWidth + getCourtesyWidth(view, bar) > width) {
      // The last measure of the score does not stand alone.
      const isLastBar = getNextMeasureIndex(bar) === view.measureCount;
      return isLastBar && bars.length > 2 ? bars.slice(0, -Math.floor(bars.length / 3)) : bars;
    }
    bars.push(bar);
    index = getNextMeasureIndex(bar);
  }
  return bars;
}

/**
 * Sets `signatures`, `x`, `width`, `notesX` and `endX` (where the barline starts) on each measure,
 * and `x` on each column. `justification` is 'always', 'never' or 'unlessSparse'. Returns the
 * system's `indent`, `staffWidth` and `minWidth`, the least at which no notes touch.
 */
export function positionBars(view, bars, width, justification) {
  const courtesyWidth = getCourtesyWidth(view, bars.at(-1));
  const fixedWidth = bars.reduce(
    (sum, bar, index) => sum + getFixedWidth(view, bar, index === 0),
    courtesyWidth,
  );
  const gaps = bars.flatMap((bar) => bar.gaps);
  let stretch = solveStretch(gaps, width - fixedWidth);
  if (
    justification === 'never' ||
    (justification === 'unlessSparse' && stretch > MAX_LAST_SYSTEM_STRETCH)
  ) {
    stretch = Math.min(stretch, SHORT_SYSTEM_STRETCH);
  }

  let x = 0;
  bars.forEach((bar, barIndex) => {
    const opening = getOpening(view, bar, barIndex === 0);
    Object.assign(bar, { signatures: opening.signatures, x, notesX: x + opening.width });
    x = bar.notesX;
    bar.gaps.forEach((gap, index) => {
      x += sumGapWidths([gap], stretch);
      if (index < bar.columns.length) bar.columns[index].x = x;
    });
    bar.endX = x;
    x += getBarlineWidth(bar.barline);
    bar.width = x - bar.x;
  });
  const indent = getIndent(view, bars[0].measureIndex === 0);
  const staffWidth = x + courtesyWidth;
  const minWidth = fixedWidth + sumGapWidths(gaps, 0);
  return { indent, staffWidth, minWidth };
}
