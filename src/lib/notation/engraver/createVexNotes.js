import {
  Accidental,
  Beam,
  Dot,
  GraceNote,
  ModifierContext,
  StaveNote,
  TickContext,
} from 'vexflow/core';

import { getDiatonicIndex } from '../pitches';
import { NOTEHEAD_WIDTH, UP } from './metrics';
import { originStave } from './vexflowContext';

const HEAD_CODES = {
  x: 'x',
  circleX: 'cx',
  diamond: 'di',
  triangle: 'tu',
  square: 'sq',
  slash: 's',
};
const MIDDLE_LINE_INDEX = getDiatonicIndex('B4');
const FLAG_WIDTH = 9;
const DOT_WIDTH = 5;
const TREMOLO_STEM_LENGTH = 48;
const ARPEGGIO_WIDTH = 13;

// How many positions a rest's centre keeps from a head of another voice.
const REST_CLEARANCE = 5;

// VexFlow gets every note as the treble-clef pitch at the same staff position.
function formatKey(position, shape) {
  const diatonicIndex = MIDDLE_LINE_INDEX + position;
  const octave = Math.floor(diatonicIndex / 7);
  const key = `${'cdefgab'[diatonicIndex - octave * 7]}/${octave}`;
  return shape ? `${key}/${HEAD_CODES[shape]}` : key;
}

/** Returns a rest's staff position. It leaves the middle to clear the notes of another voice. */
function getRestPosition(entry, rowEntries) {
  const { note, voiceSide, restPosition, tick } = entry;
  // A whole rest hangs from the line above the middle one.
  const defaultPosition = note.value === 1 ? 2 : 0;
  if (!voiceSide) return restPosition ?? defaultPosition;
  const otherPositions = rowEntries
    .filter(
      (other) => note.isMeasureRest || (other.tick <= tick && tick < other.tick + other.duration),
    )
    .flatMap((other) => other.positions.map((position) => position * voiceSide));
  const distance = Math.max(
    otherPositions.length > 0 ? 2 : 4,
    Math.max(...otherPositions) + REST_CLEARANCE,
  );
  return voiceSide * 2 * Math.ceil(distance / 2);
}

/** A note without two measurements: its box for mouse events, and its own text, which is empty. */
class PrintedNote extends StaveNote {
  drawPointerRect() {}

  measureText() {}
}

function isSmallEntry({ order, note }) {
  return order < 0 || note.isCue === true;
}

/** Sets `vexNote` on an entry. */
export function createVexNote(entry, rowEntries) {
  const { note, positions, stemDirection } = entry;
  const duration = note.value < 1 ? '1/2' : String(note.value);
  const vexNote = new (isSmallEntry(entry) ? GraceNote : PrintedNote)({
    keys: note.heads?.map(({ shape }, index) => formatKey(positions[index], shape)) ?? [
      formatKey(getRestPosition(entry, rowEntries)),
    ],
    duration: note.heads ? duration : `${duration}r`,
    slash: note.hasSlash && note.value > 1,
    stemDirection,
  });
  entry.accidentals.forEach((sign, headIndex) => {
    if (!sign) return;
    const accidental = new Accidental(sign);
    if (note.heads[headIndex].accidental === 'parenthesized') accidental.setAsCautionary();
    vexNote.addModifier(accidental, headIndex);
  });
  for (let count = 0; count < (note.dots ?? 0); count += 1) {
    Dot.buildAndAttach([vexNote], { all: true });
  }
  if (note.stem === 'none') vexNote.getStem().setVisibility(false);
  if (note.tremolo && note.value >= 8) vexNote.setStemLength(TREMOLO_STEM_LENGTH);
  entry.vexNote = vexNote;
}

/** VexFlow looks for notes on all nine beam levels; this stops at the group's shortest value. */
class GroupBeam extends Beam {
  getBeamLines(duration) {
    return Number(duration) < this.shortestValue ? super.getBeamLines(duration) : [];
  }
}

/** Returns the VexFlow beam of a group of entries. */
export function createBeam(group) {
  const beam = new GroupBeam(group.map(({ vexNote }) => vexNote));
  beam.shortestValue = Math.max(...group.map(({ note }) => note.value));
  if (group.every(isSmallEntry)) {
    Object.assign(beam.renderOptions, { beamWidth: 3.2, partialBeamLength: 6 });
  }
  return beam;
}

function canShareHead(first, second) {
  const getHeadStyle = ({ note }) =>
    `${Math.min(note.value, 4)} ${note.dots} ${note.heads[0].shape}`;
  return first.note.value > 1 && getHeadStyle(first) === getHeadStyle(second);
}

function isColliding(placed, entry) {
  const gapBelow = Math.min(...placed.positions) - Math.max(...entry.positions);
  if (placed.stemDirection !== entry.stemDirection) {
    return gapBelow === 0 ? !canShareHead(placed, entry) : gapBelow < 2;
  }
  const gapAbove = Math.min(...entry.positions) - Math.max(...placed.positions);
  return Math.max(gapBelow, gapAbove) < 2;
}

/** Returns how far right `placed` blocks `entry`. Its flag counts when the voices cross. */
function getBlockingEdge({ vexNote, positions, stemDirection }, entry) {
  const isUnderFlag =
    stemDirection === UP &&
    vexNote.hasFlag() &&
    Math.max(...entry.positions) > Math.max(...positions);
  return vexNote.getXShift() + vexNote.getVoiceShiftWidth() + (isUnderFlag ? FLAG_WIDTH + 3 : 0);
}

/** Moves a voice right where its heads would touch another's. Up stems keep the left column. */
function separateVoices(entries) {
  const placedEntries = [];
  const notes = entries.filter(({ note }) => note.heads);
  for (const entry of notes.sort((first, second) => second.stemDirection - first.stemDirection)) {
    const { vexNote } = entry;
    const rightEdges = placedEntries
      .filter((placed) => isColliding(placed, entry))
      .map((placed) => getBlockingEdge(placed, entry));
    if (rightEdges.length > 0) {
      vexNote.setXShift(Math.max(...rightEdges) + vexNote.getLeftDisplacedHeadPx() + 0.5);
    }
    placedEntries.push(entry);
  }
}

/** Lets VexFlow stack the accidentals and dots of notes that sound together. Returns the accidentals' width. */
function formatModifiers(entries) {
  if (entries.every(({ vexNote }) => vexNote.getModifiers().length === 0)) return 0;
  const modifiers = entries.flatMap(({ vexNote }) => vexNote.getModifiers());
  const modifierContext = new ModifierContext();
  entries.forEach(({ vexNote }) => vexNote.setModifierContext(modifierContext));
  modifiers.forEach((modifier) => modifierContext.addMember(modifier));
  modifierContext.preFormat();

  // Every dot goes right of the last voice's heads.
  const maxShift = Math.max(...entries.map(({ vexNote }) => vexNote.getXShift()));
  for (const { vexNote } of maxShift > 0 ? entries : []) {
    for (const dot of Dot.getDots(vexNote))
      dot.setXShift(dot.getXShift() + maxShift - vexNote.getXShift());
  }
  return modifierContext.getLeftShift();
}

/**
 * Arranges the entries of one row that start together. Returns their TickContext, and how far their
 * ink reaches to the `left` and `right` of it.
 */
export function formatSimultaneousEntries(entries) {
  if (entries.length > 1) separateVoices(entries);
  const tickContext = new TickContext();
  const accidentalsWidth = formatModifiers(entries);
  let displacedHeadWidth = 0;
  let right = 0;
  for (const { vexNote, note, stemDirection } of entries) {
    vexNote.setTickContext(tickContext).setStave(originStave).preFormat();
    const hasUpFlag = stemDirection === UP && vexNote.hasFlag();
    const width = vexNote.getGlyphWidth();
    const flagWidth = hasUpFlag ? FLAG_WIDTH * Math.min(1, width / NOTEHEAD_WIDTH) : 0;
    const dotsWidth = note.dots ? note.dots * DOT_WIDTH + 2 : 0;
    const headsRight = vexNote.getXShift() + width + vexNote.getRightDisplacedHeadPx();
    displacedHeadWidth = Math.max(
      displacedHeadWidth,
      vexNote.getLeftDisplacedHeadPx() - vexNote.getXShift(),
    );
    right = Math.max(right, headsRight + flagWidth + dotsWidth);
  }
  const arpeggioWidth = entries.some(({ note }) => note.isArpeggio) ? ARPEGGIO_WIDTH : 0;
  return { tickContext, left: arpeggioWidth + accidentalsWidth + displacedHeadWidth, right };
}
