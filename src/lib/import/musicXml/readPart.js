import { getMeterTicks, TICKS_PER_WHOLE } from '../../notation/notationModel';
import { ImportError } from '../ImportError';
import { findChild, getOwnValue, omitUndefined } from './elements';
import { finishVoices } from './finishVoices';
import { PartState } from './PartState';
import { readAttributes } from './readAttributes';
import { readBarline } from './readBarline';
import { readDirection } from './readDirection';
import { readHarmony } from './readHarmony';
import { readNote } from './readNote';
import { resolveSpans } from './resolveSpans';

const MAX_MEASURE_CHILD_COUNT = 3000;

function readSound(sound, state) {
  const tempoBpm = Number.parseFloat(sound?.attributes.tempo);
  if (tempoBpm > 0) state.tempoBpm ??= tempoBpm;
}

const ELEMENT_READERS = {
  note: readNote,
  attributes: readAttributes,
  harmony: readHarmony,
  barline: readBarline,
  sound: readSound,
  direction(element, state) {
    readDirection(element, state);
    readSound(findChild(element, 'sound'), state);
  },
  backup: (element, state) => state.advance(-state.readTicks(element, 'duration')),
  forward: (element, state) => state.advance(state.readTicks(element, 'duration')),
  'figured-bass': ({ name }, state) => state.warnings.addOmission(name),
};

/** Returns the model staff of the measure just read, and carries its clef and key forward. */
function finishStaff(staff, voices, { measure, warnings }) {
  const isInside = ({ tick }) => tick > 0 && tick < measure.duration;
  const clefChanges = staff.clefChanges.sort((first, second) => first.tick - second.tick);
  const clef = clefChanges.findLast(({ tick }) => tick === 0)?.clef ?? staff.clef;
  const keyFifths =
    staff.keyChanges.findLast(({ tick }) => tick === 0)?.keyFifths ?? staff.keyFifths;
  if (staff.keyChanges.some(isInside)) warnings.addSubstitution('keyInMeasure');
  staff.clef = clefChanges.at(-1)?.clef ?? clef;
  staff.keyFifths = staff.keyChanges.at(-1)?.keyFifths ?? keyFifths;

  const innerClefChanges = clefChanges.filter(isInside);
  const hasNotes = voices.some((voice) =>
    voice.some(({ heads, graceNotes }) => heads || graceNotes),
  );
  return omitUndefined({
    clef,
    keyFifths,
    voices,
    marks: staff.marks.length > 0 ? staff.marks.map(omitUndefined) : undefined,
    clefChanges: innerClefChanges.length > 0 ? innerClefChanges : undefined,
    repeatsMeasure: (staff.isRepeating && !hasNotes) || undefined,
  });
}

function readMeasure({ attributes, children }, state) {
  if (children.length > MAX_MEASURE_CHILD_COUNT) {
    const message = `a measure must have at most ${MAX_MEASURE_CHILD_COUNT} elements, received ${children.length}`;
    throw new ImportError('tooLarge', message);
  }
  state.startMeasure();
  for (const child of children) getOwnValue(ELEMENT_READERS, child.name)?.(child, state);
  const { timeSig, measure } = state;
  const voicesByStaff = finishVoices(state, timeSig ? getMeterTicks(timeSig) : TICKS_PER_WHOLE);
  const staves = state.staves.map((staff, index) =>
    finishStaff(staff, voicesByStaff[index], state),
  );
  return { ...measure, number: attributes.number, timeSig, staves };
}

/**
 * Reads the measure elements of one part. Resolves to its `measures`, which hold only its own
 * staves, its `spans`, and the final PartState. `onProgress(fraction)` is awaited.
 */
export async function readPart(measureElements, options, onProgress) {
  const state = new PartState(options);
  const measures = [];
  for (const [index, element] of measureElements.entries()) {
    await onProgress(index / measureElements.length);
    measures.push(readMeasure(element, state));
  }
  return { measures, spans: resolveSpans(state, measures), state };
}
