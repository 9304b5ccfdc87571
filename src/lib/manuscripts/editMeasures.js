import { EMPTY_MEASURE, isPickupMeasure, removeBrokenTies, updateMeasure } from './manuscriptModel';

/** Returns whether a measure's `barline` opens a repeat. */
export function startsRepeat(barline) {
  return barline === 'repeatStart' || barline === 'repeatBoth';
}

/** Returns the barline at the end of a measure: 'single', 'double', 'final' or 'repeatEnd'. */
export function getEndBarline(barline) {
  if (barline === 'repeatBoth') return 'repeatEnd';
  return barline === 'repeatStart' ? 'single' : barline;
}

/**
 * Returns the barline of a measure that has `current` and is given `added`.
 *
 * @example combineBarlines('repeatStart', 'repeatEnd') // 'repeatBoth'
 */
export function combineBarlines(current, added) {
  const isRepeatedAlone =
    (added === 'repeatEnd' && startsRepeat(current)) ||
    (added === 'repeatStart' && getEndBarline(current) === 'repeatEnd');
  return isRepeatedAlone ? 'repeatBoth' : added;
}

/** Gives a measure one of the five barlines. 'single' also clears a repeat that it opens. */
export function setBarline(manuscript, measureIndex, barline) {
  const current = manuscript.measures[measureIndex].barline;
  const combined = combineBarlines(current, barline);
  if (combined === current) return manuscript;
  return updateMeasure(manuscript, measureIndex, { barline: combined });
}

/** Returns whether a measure has `barline`. A bar that is repeated alone has both repeats. */
export function hasBarline(measure, barline) {
  return barline === 'repeatStart'
    ? startsRepeat(measure.barline)
    : getEndBarline(measure.barline) === barline;
}

/** Gives a measure `barline`, or removes it when it has it. Its other repeat sign stays. */
export function toggleBarline(manuscript, measureIndex, barline) {
  const measure = manuscript.measures[measureIndex];
  if (!hasBarline(measure, barline)) return setBarline(manuscript, measureIndex, barline);
  if (measure.barline !== 'repeatBoth') return setBarline(manuscript, measureIndex, 'single');
  const otherRepeat = barline === 'repeatStart' ? 'repeatEnd' : 'repeatStart';
  return updateMeasure(manuscript, measureIndex, { barline: otherRepeat });
}

/** Adds empty bars at the end, and moves a final barline after them. */
export function appendMeasures(manuscript, count) {
  const measures = [...manuscript.measures, ...Array(count).fill(EMPTY_MEASURE)];
  const lastIndex = manuscript.measures.length - 1;
  if (measures[lastIndex].barline === 'final') {
    measures[lastIndex] = { ...measures[lastIndex], barline: 'single' };
    measures[measures.length - 1] = { notes: [], barline: 'final' };
  }
  return { ...manuscript, measures };
}

/** Inserts an empty bar at `measureIndex`. A pickup stays first. */
export function insertMeasure(manuscript, measureIndex) {
  const index = isPickupMeasure(manuscript, measureIndex) ? 1 : measureIndex;
  if (index === manuscript.measures.length) return appendMeasures(manuscript, 1);
  const measures = [...manuscript.measures];
  measures.splice(index, 0, EMPTY_MEASURE);
  return removeBrokenTies({ ...manuscript, measures }, index);
}

/** Deletes a bar with its notes. The only full bar is emptied, so that one always remains. */
export function deleteMeasure(manuscript, measureIndex) {
  const isPickup = isPickupMeasure(manuscript, measureIndex);
  const minMeasureCount = manuscript.pickupTicks > 0 ? 2 : 1;
  if (!isPickup && manuscript.measures.length <= minMeasureCount) {
    return removeBrokenTies(updateMeasure(manuscript, measureIndex, { notes: [] }), measureIndex);
  }
  const measures = [...manuscript.measures];
  const [deleted] = measures.splice(measureIndex, 1);
  const previous = measures[measureIndex - 1];
  if (previous) {
    const endsPiece = deleted.barline === 'final' && previous.barline === 'single';
    measures[measureIndex - 1] = endsPiece ? { ...previous, barline: 'final' } : previous;
  }
  const pickupTicks = isPickup ? 0 : manuscript.pickupTicks;
  return removeBrokenTies({ ...manuscript, pickupTicks, measures }, measureIndex);
}
