import { getPulse } from '../../manuscripts/rhythm';
import { getMeterTicks, SIXTEENTH_TICKS, TICKS_PER_QUARTER } from '../../notation/notationModel';
import { assertMidiLimits } from './midiLimits';

const DENOMINATORS = [1, 2, 4, 8, 16];
const MAX_NUMERATOR = 32;

function listMeterChanges(timeSignatureEvents) {
  return timeSignatureEvents
    .filter(({ numerator }) => numerator >= 1 && numerator <= MAX_NUMERATOR)
    .filter(({ denominator }) => DENOMINATORS.includes(denominator))
    .map(({ tick, numerator, denominator }) => ({
      tick: Math.round(tick / SIXTEENTH_TICKS) * SIXTEENTH_TICKS,
      timeSig: `${numerator}/${denominator}`,
    }));
}

/**
 * Returns the bars `{ start, end, timeSig }` from tick 0 to beyond `endTick`. The meter is 4/4
 * until the file states one, and a change in the middle of a bar cuts that bar short.
 */
export function createMeasureGrid(timeSignatureEvents, endTick) {
  const changes = listMeterChanges(timeSignatureEvents);
  const measures = [];
  let timeSig = '4/4';
  let changeIndex = 0;
  let start = 0;
  while (start <= endTick) {
    for (; changes[changeIndex]?.tick <= start; changeIndex += 1) {
      timeSig = changes[changeIndex].timeSig;
    }
    const end = Math.min(start + getMeterTicks(timeSig), changes[changeIndex]?.tick ?? Infinity);
    measures.push({ start, end, timeSig });
    assertMidiLimits({ measureCount: measures.length });
    start = end;
  }
  return measures;
}

/** Returns the index of the bar that holds `tick`, or of the last bar. */
export function findMeasureIndex(measures, tick) {
  let low = 0;
  let high = measures.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (measures[middle].end <= tick) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns one array for each bar, with the `items` that start in it. */
export function groupByMeasure(measures, items) {
  const groups = measures.map(() => []);
  for (const item of items) groups[findMeasureIndex(measures, item.start)].push(item);
  return groups;
}

/**
 * Returns a function that gives the cell `{ start, ticks }` around a tick. A cell has one
 * subdivision. It is a quarter note, or the beat of a meter in eighths or sixteenths.
 */
export function createCellFinder(measures) {
  const cellTicks = measures.map(({ timeSig }) => {
    const { beatTicks } = getPulse(timeSig);
    return beatTicks % TICKS_PER_QUARTER === 0 ? TICKS_PER_QUARTER : beatTicks;
  });
  // Notes come in time order, so most look-ups are in the previous cell.
  let cell = { start: 0, ticks: 0 };
  return (tick) => {
    if (tick >= cell.start && tick < cell.start + cell.ticks) return cell;
    const measureIndex = findMeasureIndex(measures, tick);
    const measure = measures[measureIndex];
    const start = tick - ((tick - measure.start) % cellTicks[measureIndex]);
    cell = { start, ticks: Math.min(cellTicks[measureIndex], measure.end - start) };
    return cell;
  };
}
