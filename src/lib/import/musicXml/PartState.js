import { TICKS_PER_QUARTER, TICKS_PER_WHOLE } from '../../notation/notationModel';
import { clamp } from '../../numbers';
import { ImportError } from '../ImportError';
import { getChildNumber } from './elements';

// Room for an unbarred cadenza or chant.
const MAX_MEASURE_TICKS = 500 * TICKS_PER_WHOLE;

/** What is in force while one part is read, and what the current measure has collected. */
export class PartState {
  divisions = 1;
  timeSig = undefined;
  isMinor = undefined;
  writtenOffset = undefined;
  hasExplicitBeams = false;
  isInEnding = false;
  measureIndex = -1;
  verseNames = [];
  spanEvents = [];

  constructor({ staffCount, firstStaffIndex, warnings }) {
    this.firstStaffIndex = firstStaffIndex;
    this.warnings = warnings;
    this.staves = Array.from({ length: staffCount }, (_, index) => ({
      clef: index === 0 ? 'treble' : 'bass',
      keyFifths: 0,
    }));
  }

  startMeasure() {
    this.measureIndex += 1;
    this.measure = { duration: 0, marks: [], ending: this.isInEnding ? {} : undefined };
    // The position is kept unrounded, so that tuplets add up to whole beats.
    this.position = 0;
    this.voices = new Map();
    this.lastItem = undefined;
    this.staves.forEach((staff) =>
      Object.assign(staff, { marks: [], clefChanges: [], keyChanges: [] }),
    );
  }

  /** Returns the ticks of an element's `duration` or `offset` child. */
  readTicks(element, name) {
    return ((getChildNumber(element, name) ?? 0) * TICKS_PER_QUARTER) / this.divisions;
  }

  /** Returns the index within the part of an element's `staff`. */
  readStaffIndex(element) {
    const staffNumber = Math.round(getChildNumber(element, 'staff') ?? 1);
    return Math.max(1, Math.min(this.staves.length, staffNumber)) - 1;
  }

  getTick(offsetTicks = 0) {
    return clamp(Math.round(this.position + offsetTicks), 0, MAX_MEASURE_TICKS);
  }

  advance(ticks) {
    this.position = Math.max(0, this.position + ticks);
    if (this.position > MAX_MEASURE_TICKS) {
      const message = `measure ${this.measureIndex + 1} must last at most ${MAX_MEASURE_TICKS} ticks`;
      throw new ImportError('damaged', message);
    }
    this.measure.duration = Math.max(this.measure.duration, this.getTick());
  }
}
