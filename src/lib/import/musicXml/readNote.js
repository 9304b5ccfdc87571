import { formatPitch } from '../../notation/pitches';
import { ImportError } from '../ImportError';
import {
  findChild,
  getChildNumber,
  getChildText,
  isPrinted,
  listChildren,
  getOwnValue,
  omitUndefined,
} from './elements';
import { getTypeValue, inferValue } from './noteValues';
import { readLyrics } from './readLyrics';
import { readNoteNotations } from './readNoteNotations';

const BREVE = 0.5;
const MAX_DOT_COUNT = 4;
const MAX_ALTER = 3;
const SHAPES_BY_NOTEHEAD = {
  x: 'x',
  cross: 'x',
  'circle-x': 'circleX',
  diamond: 'diamond',
  triangle: 'triangle',
  square: 'square',
  rectangle: 'square',
  slash: 'slash',
};
const UNUSUAL_ACCIDENTAL_PATTERN = /-(?:up|down|\d)$|^arrow|slash|sori|koron|other/;

function readValue(element, ticks, ratio, warnings) {
  const typeValue = getTypeValue(getChildText(element, 'type'));
  const { value, dots } = typeValue
    ? { value: typeValue, dots: Math.min(MAX_DOT_COUNT, listChildren(element, 'dot').length) }
    : inferValue(ratio ? (ticks * ratio.actual) / ratio.normal : ticks);
  if (value < BREVE) warnings.addSubstitution('longNote');
  return { value: Math.max(BREVE, value), dots: dots || undefined };
}

function readPitch(step, alter, octave) {
  if (!/^[A-G]$/.test(step) || !/^\d$/.test(octave) || Math.abs(alter) > MAX_ALTER) {
    throw new ImportError(
      'damaged',
      `pitch is invalid: step ${step}, alter ${alter}, octave ${octave}`,
    );
  }
  return formatPitch({ step, alter, octave });
}

// Noteworthy Composer writes nonsense here for a rest in its default position.
function readDisplayPitch(element) {
  const pitch = `${getChildText(element, 'display-step')}${getChildText(element, 'display-octave')}`;
  return /^[A-G]\d$/.test(pitch) ? pitch : undefined;
}

function readAccidental(element, warnings) {
  if (!element) return undefined;
  if (UNUSUAL_ACCIDENTAL_PATTERN.test(element.text)) warnings.addSubstitution('accidental');
  const { parentheses, bracket } = element.attributes;
  return parentheses === 'yes' || bracket === 'yes' ? 'parenthesized' : 'shown';
}

function readShape(element, warnings) {
  if (!element) return undefined;
  const shape = getOwnValue(SHAPES_BY_NOTEHEAD, element.text);
  if ((!shape && element.text !== 'normal') || element.attributes.parentheses === 'yes') {
    warnings.addSubstitution('notehead');
  }
  return shape;
}

function hasTieStart(element) {
  const tieElements = listChildren(element, 'notations').flatMap((notations) =>
    listChildren(notations, 'tied'),
  );
  return [...tieElements, ...listChildren(element, 'tie')].some(({ attributes }) =>
    ['start', 'continue', 'let-ring'].includes(attributes.type),
  );
}

function readHead(element, staff, warnings) {
  const pitchElement = findChild(element, 'pitch');
  const exactAlter = getChildNumber(pitchElement, 'alter') ?? 0;
  const roundedAlter = Math.round(exactAlter * 2) / 2;
  if (roundedAlter !== exactAlter) warnings.addSubstitution('accidental');
  const alter = Math.trunc(roundedAlter);
  return omitUndefined({
    pitch: pitchElement
      ? readPitch(getChildText(pitchElement, 'step'), alter, getChildText(pitchElement, 'octave'))
      : (readDisplayPitch(findChild(element, 'unpitched')) ?? 'B4'),
    tie: hasTieStart(element) || undefined,
    accidental: readAccidental(findChild(element, 'accidental'), warnings),
    quarterTone: Math.sign(roundedAlter - alter) || undefined,
    shape: staff.isSlashed ? 'slash' : readShape(findChild(element, 'notehead'), warnings),
  });
}

function readRatio(element) {
  const modification = findChild(element, 'time-modification');
  const actual = getChildNumber(modification, 'actual-notes');
  const normal = getChildNumber(modification, 'normal-notes');
  return actual > 0 && normal > 0 && actual !== normal ? { actual, normal } : undefined;
}

/**
 * An *item* is a model note while its measure is read: `{ note, tick, ticks, staffIndex, voiceId,
 * isGrace, ratio, tupletEvents, location }`. A note that is not printed starts as a hidden rest.
 */
function createItem(element, { tick, staffIndex, voiceId }, state) {
  const grace = findChild(element, 'grace');
  const rest = findChild(element, 'rest');
  const ticks = grace ? 0 : Math.max(0, state.readTicks(element, 'duration'));
  const ratio = readRatio(element);
  const stem = getChildText(element, 'stem');
  const beam = listChildren(element, 'beam').find(
    ({ attributes }) => (attributes.number ?? '1') === '1',
  )?.text;
  if (beam && !grace) state.hasExplicitBeams = true;
  const note = omitUndefined({
    tick: grace ? undefined : tick,
    ...readValue(element, ticks, ratio, state.warnings),
    stem: !rest && ['up', 'down', 'none'].includes(stem) ? stem : undefined,
    beam: !grace && ['begin', 'continue', 'end'].includes(beam) ? beam : undefined,
    hasSlash: grace?.attributes.slash === 'yes' || undefined,
    isCue:
      Boolean(findChild(element, 'cue')) ||
      findChild(element, 'type')?.attributes.size === 'cue' ||
      undefined,
    isHidden: !isPrinted(element) || undefined,
    isMeasureRest: rest?.attributes.measure === 'yes' || undefined,
    restPitch: readDisplayPitch(rest),
  });
  return {
    note,
    tick,
    ticks,
    staffIndex,
    voiceId,
    isGrace: Boolean(grace),
    ratio,
    tupletEvents: [],
    location: {},
  };
}

/** Adds an item to its voice, or to a spare one when that voice has already passed its tick. */
function addToVoice(item, state) {
  let items = state.voices.get(item.voiceId);
  const isOverlapping = () => items?.findLast(({ isGrace }) => !isGrace)?.tick >= item.tick;
  while (isOverlapping()) {
    item.voiceId += '+';
    items = state.voices.get(item.voiceId);
  }
  if (items) items.push(item);
  else state.voices.set(item.voiceId, [item]);
  return item;
}

/** Returns the item that a `chord` note joins. Heads on another staff form a chord of their own. */
function getChordItem(element, staffIndex, state) {
  const { lastItem } = state;
  if (lastItem.staffIndex === staffIndex) return lastItem;
  if (lastItem.otherStaffItem?.staffIndex !== staffIndex) {
    const voiceId = `${lastItem.voiceId} on ${staffIndex}`;
    const item = createItem(element, { tick: lastItem.tick, staffIndex, voiceId }, state);
    if (lastItem.note.beam) item.note.beam = lastItem.note.beam;
    lastItem.otherStaffItem = addToVoice({ ...item, ratio: undefined }, state);
  }
  return lastItem.otherStaffItem;
}

/** Reads a `note` element into the current measure of a PartState. */
export function readNote(element, state) {
  const staffIndex = state.readStaffIndex(element);
  let item;
  if (state.lastItem && findChild(element, 'chord')) {
    item = getChordItem(element, staffIndex, state);
  } else {
    const voiceId = getChildText(element, 'voice') ?? `${staffIndex + 1}`;
    item = addToVoice(
      createItem(element, { tick: state.getTick(), staffIndex, voiceId }, state),
      state,
    );
    state.lastItem = item;
    state.advance(item.ticks);
  }
  const { note } = item;
  if (isPrinted(element) && !findChild(element, 'rest')) {
    note.heads = [
      ...(note.heads ?? []),
      readHead(element, state.staves[staffIndex], state.warnings),
    ];
    if (note.isHidden) delete note.isHidden;
    if (note.isMeasureRest) delete note.isMeasureRest;
  }
  readNoteNotations(element, item, state);
  readLyrics(element, note, state);
}
