import { getMeterTicks, TICKS_PER_QUARTER } from '../notation/notationModel';
import { clamp } from '../numbers';

// Lengths without a unit are in staff spaces.
const SPACES_ABOVE_MIDDLE_LINE = 7.5;
const SPACES_BELOW_MIDDLE_LINE = 6.5;
const CLEF_AND_KEY_SPACES = 8;
const SPACES_PER_QUARTER = 4.4;
const MIN_MEASURE_SPACES = 11;
const MAX_MEASURES_PER_SYSTEM = 4;

// In points. A line and the space above it are half of this apart, which a finger can tell apart.
const NARROW_STAFF_SPACE = 14;
const WIDE_STAFF_SPACE = 13;
const WIDE_MIN_WIDTH = 700;

/**
 * Returns the size, in points, of the editor's systems at `width`. They all have one height and
 * one number of bars, so that no edit moves another system or makes it break differently.
 *
 * @example getSystemGeometry(1100, '4/4').measuresPerSystem // 4
 */
export function getSystemGeometry(width, timeSig) {
  const isWide = width >= WIDE_MIN_WIDTH;
  const staffSpace = isWide ? WIDE_STAFF_SPACE : NARROW_STAFF_SPACE;
  const margin = isWide ? 2 * staffSpace : staffSpace / 2;
  const quarterCount = getMeterTicks(timeSig) / TICKS_PER_QUARTER;
  const measureSpaces = Math.max(quarterCount * SPACES_PER_QUARTER, MIN_MEASURE_SPACES);
  const noteSpaces = (width - 2 * margin) / staffSpace - CLEF_AND_KEY_SPACES;
  const fittingCount = Math.floor(noteSpaces / measureSpaces);
  return {
    width,
    height: (SPACES_ABOVE_MIDDLE_LINE + SPACES_BELOW_MIDDLE_LINE) * staffSpace,
    middleLineY: SPACES_ABOVE_MIDDLE_LINE * staffSpace,
    margin,
    staffSpace,
    measuresPerSystem: clamp(fittingCount, 1, MAX_MEASURES_PER_SYSTEM),
  };
}

function countPickups(manuscript) {
  return manuscript.pickupTicks > 0 ? 1 : 0;
}

/** Returns the system that holds a measure. A pickup joins the bars of the first one. */
export function getSystemIndex(manuscript, measureIndex, measuresPerSystem) {
  return Math.floor(Math.max(measureIndex - countPickups(manuscript), 0) / measuresPerSystem);
}

/** Returns the number of systems that the measures fill. */
export function countSystems(manuscript, measuresPerSystem) {
  return getSystemIndex(manuscript, manuscript.measures.length - 1, measuresPerSystem) + 1;
}

/** Returns the measures of a system as `{ startIndex, endIndex }`, the end exclusive. */
export function getSystemRange(manuscript, systemIndex, measuresPerSystem) {
  const firstFullIndex = systemIndex * measuresPerSystem + countPickups(manuscript);
  return {
    startIndex: systemIndex === 0 ? 0 : firstFullIndex,
    endIndex: Math.min(firstFullIndex + measuresPerSystem, manuscript.measures.length),
  };
}
