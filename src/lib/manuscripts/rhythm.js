import { getMeterTicks, getValueTicks, parseMeter } from '../notation/notationModel';

/**
 * The printed value of each duration. The thirty-second is not on the palette: it completes a bar
 * after a dotted sixteenth.
 */
const DURATION_VALUES = {
  whole: 1,
  half: 2,
  quarter: 4,
  eighth: 8,
  sixteenth: 16,
  thirtySecond: 32,
};

const SHORTEST_VALUE = { duration: 'thirtySecond', dotted: false };
const DESCENDING_VALUES = ['whole', 'half', 'quarter', 'eighth', 'sixteenth'].flatMap(
  (duration) => [
    { duration, dotted: true },
    { duration, dotted: false },
  ],
);

/**
 * Returns the length of a note or note value.
 *
 * @example getNoteTicks({ duration: 'quarter', dotted: true }) // 10080
 */
export function getNoteTicks({ duration, dotted }) {
  return getValueTicks(DURATION_VALUES[duration], dotted ? 1 : 0);
}

/** Returns the total length of `notes`. */
export function sumNoteTicks(notes) {
  return notes.reduce((ticks, note) => ticks + getNoteTicks(note), 0);
}

/**
 * Returns the bar and beat lengths of a time signature. A compound beat is three of its unit.
 *
 * @example getPulse('6/8') // { measureTicks: 20160, beatTicks: 10080, isCompound: true }
 */
export function getPulse(timeSig) {
  const measureTicks = getMeterTicks(timeSig);
  const { beatValue } = parseMeter(timeSig);
  const unitTicks = getValueTicks(beatValue);
  const unitCount = measureTicks / unitTicks;
  const isCompound = unitCount % 3 === 0 && (unitCount > 3 || beatValue >= 8);
  return { measureTicks, beatTicks: isCompound ? 3 * unitTicks : unitTicks, isCompound };
}

function isWithinGroup(offset, ticks, groupTicks) {
  return (offset % groupTicks) + ticks <= groupTicks;
}

/** A note may cross a beat only in the figures that a reader takes in at a glance. */
function isReadableNote(value, offset, { measureTicks, beatTicks, isCompound }) {
  const ticks = getNoteTicks(value);
  if (isWithinGroup(offset, ticks, beatTicks)) return true;
  if (offset % beatTicks === 0 && ticks % beatTicks === 0) return true;
  if (isCompound) return false;
  const groupTicks = measureTicks === 3 * beatTicks ? measureTicks : 2 * beatTicks;
  const halfBeatTicks = beatTicks / 2;
  const isOnHalfBeats = offset % halfBeatTicks === 0 && ticks % halfBeatTicks === 0;
  return isOnHalfBeats && isWithinGroup(offset, ticks, groupTicks);
}

/** A rest is never syncopated, and is dotted only to fill compound beats. */
function isReadableRest(value, offset, { measureTicks, beatTicks, isCompound }) {
  const ticks = getNoteTicks(value);
  if (ticks < beatTicks) {
    const isAligned = (offset % beatTicks) % ticks === 0;
    return !value.dotted && isAligned && isWithinGroup(offset, ticks, beatTicks);
  }
  const fillsWholeBeats = ticks % beatTicks === 0 && value.dotted === isCompound;
  return fillsWholeBeats && offset % ticks === 0 && measureTicks % ticks === 0;
}

/**
 * Returns the note values that write `ticks` from `offset` in a bar, so that the beats stay
 * visible. Both are multiples of a thirty-second note.
 *
 * @example
 * splitIntoValues({ offset: 10080, ticks: 10080, timeSig: '4/4' }) // an eighth and a quarter
 */
export function splitIntoValues({ offset, ticks, timeSig, isRest = false }) {
  const pulse = getPulse(timeSig);
  const isReadable = isRest ? isReadableRest : isReadableNote;
  const values = [];
  const end = offset + ticks;
  let position = offset;
  while (position < end) {
    const value =
      DESCENDING_VALUES.find(
        (candidate) =>
          position + getNoteTicks(candidate) <= end && isReadable(candidate, position, pulse),
      ) ?? SHORTEST_VALUE;
    values.push(value);
    position += getNoteTicks(value);
  }
  return values;
}

/**
 * Returns a note value as the notation model writes it.
 *
 * @example getPrintedValue({ duration: 'half', dotted: true }) // { value: 2, dots: 1 }
 */
export function getPrintedValue({ duration, dotted }) {
  return { value: DURATION_VALUES[duration], ...(dotted && { dots: 1 }) };
}
