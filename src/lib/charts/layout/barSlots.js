import { measureText } from '../../glyphs/measureText';
import { drawRun } from './chordRun';
import { fitWidths, getFittedPositions } from './fitInBar';
import { BAR_HEIGHT, CHORD_BASELINE, CHORD_SIZE } from './pageMetrics';
import {
  createDot,
  createErrorUnderline,
  createRect,
  createSymbol,
  measureSymbol,
} from './primitives';
import { FLAGS, RESTS, SYMBOLS } from './symbols';

const SLOT_GAP = 12;

const SYMBOL_SIZE = 70;
const REST_SIZE = 80;
const REST_LEDGER_OVERHANG = 7;
const UNKNOWN_SIZE = 48;
const SPACE_WIDTH = 14;
const DOT_WIDTH = 12;
const DOT_RADIUS = 3;

const RHYTHM_SIZE = 46;
const RHYTHM_CENTER_Y = 86;
const STEM_LENGTH = 44;
const STEM_WIDTH = 2.2;

/** The lowest y of a rhythm slash's stem. */
export const RHYTHM_BOTTOM = RHYTHM_CENTER_Y + STEM_LENGTH;

function getRhythmHead({ value }) {
  return { 1: SYMBOLS.wholeSlash, 2: SYMBOLS.halfSlash }[value] ?? SYMBOLS.slash;
}

function getBarRepeatSymbol({ barCount }) {
  return barCount === 1 ? SYMBOLS.repeatOneBar : SYMBOLS.repeatTwoBars;
}

function measureRhythm(duration) {
  return measureSymbol(getRhythmHead(duration), RHYTHM_SIZE) + (duration.isDotted ? DOT_WIDTH : 0);
}

function measureSlot(slot, layoutChord) {
  const { kind, duration } = slot;
  switch (kind) {
    case 'chord':
    case 'noChord':
      return Math.max(
        layoutChord(slot).run.width * CHORD_SIZE,
        duration ? measureRhythm(duration) : 0,
      );
    case 'slash':
      return duration ? measureRhythm(duration) : measureSymbol(SYMBOLS.slash, SYMBOL_SIZE);
    case 'rest':
      return (
        measureSymbol(RESTS[duration.value], REST_SIZE) +
        (duration.value <= 2 ? 2 * REST_LEDGER_OVERHANG : 0) +
        (duration.isDotted ? DOT_WIDTH : 0)
      );
    case 'barRepeat':
      return measureSymbol(getBarRepeatSymbol(slot), SYMBOL_SIZE);
    case 'unknown':
      return measureText(slot.text, 'chord', UNKNOWN_SIZE);
    default:
      return SPACE_WIDTH;
  }
}

function drawRhythm(shapes, duration, { x, scale, scaleX }, rowScale) {
  const y = RHYTHM_CENTER_Y * rowScale;
  const size = RHYTHM_SIZE * scale;
  const head = getRhythmHead(duration);
  shapes.push(createSymbol(head, x, y, size, scaleX));
  if (duration.value > 1) {
    const headBottom = y + size / 4;
    const stemBottom = y + STEM_LENGTH * scale;
    shapes.push(createRect(x, headBottom - 3, STEM_WIDTH, stemBottom - headBottom + 3));
    const flag = FLAGS[duration.value];
    if (flag) shapes.push(createSymbol(flag, x, stemBottom, size * 0.7, scaleX));
  }
  if (duration.isDotted) {
    const dotX = x + (measureSymbol(head, size) + (DOT_WIDTH / 2) * scale) * scaleX;
    shapes.push(createDot(dotX, y + 3 * scale, DOT_RADIUS * scale));
  }
}

// Whole and half rests differ only by the line that they hang from or sit on.
function drawRest(shapes, duration, { x, scale, scaleX }, middleY) {
  const character = RESTS[duration.value];
  const size = REST_SIZE * scale;
  const overhang = duration.value <= 2 ? REST_LEDGER_OVERHANG * scale * scaleX : 0;
  const width = measureSymbol(character, size) * scaleX + 2 * overhang;
  shapes.push(createSymbol(character, x + overhang, middleY, size, scaleX));
  if (overhang > 0) shapes.push(createRect(x, middleY - 1, width, STEM_WIDTH));
  if (duration.isDotted) {
    const dotX = x + width + (DOT_WIDTH / 2) * scale * scaleX;
    shapes.push(createDot(dotX, middleY - 8 * scale, DOT_RADIUS * scale));
  }
}

function drawSlot(shapes, slot, placement, { scale: rowScale, layoutChord }) {
  const { kind, duration, text } = slot;
  const { x, scale, scaleX, width } = placement;
  const middleY = (BAR_HEIGHT / 2) * rowScale;
  const baseline = CHORD_BASELINE * rowScale;
  if (kind === 'chord' || kind === 'noChord') {
    drawRun(shapes, layoutChord(slot).run, { x, y: baseline, size: CHORD_SIZE * scale, scaleX });
  } else if (kind === 'rest') {
    drawRest(shapes, duration, placement, middleY);
  } else if (kind === 'unknown') {
    const size = UNKNOWN_SIZE * scale * scaleX;
    shapes.push({ type: 'text', text, x, y: baseline - 4, size, font: 'chord' });
    shapes.push(...createErrorUnderline(x, baseline + 16 * rowScale, width));
  } else if (kind === 'barRepeat' || (kind === 'slash' && !duration)) {
    const character = kind === 'slash' ? SYMBOLS.slash : getBarRepeatSymbol(slot);
    shapes.push(createSymbol(character, x, middleY, SYMBOL_SIZE * scale, scaleX));
  }
  if (hasRhythmSlash(slot)) drawRhythm(shapes, duration, placement, rowScale);
}

/** Returns whether a slot has a rhythm slash below the bar. */
export function hasRhythmSlash({ kind, duration }) {
  return Boolean(duration) && kind !== 'rest';
}

/**
 * Appends the shapes of a bar's slots between `span.left` and `span.right`, and returns each
 * slot's x. A lone repeat sign or whole rest is centred on `span.centerX`.
 */
export function drawBarSlots(shapes, { slots, slotStarts }, span, context) {
  if (slots.length === 0) return [];
  const naturalWidths = slots.map((slot) => measureSlot(slot, context.layoutChord));
  const fit = fitWidths(naturalWidths, SLOT_GAP, span, context.scale);
  const { scale, scaleX, widths, gap } = fit;
  const getBeatX = (start) => span.left + start * (span.right - span.left + gap);
  const [{ kind, duration }] = slots;
  const isCentered =
    slots.length === 1 && (kind === 'barRepeat' || (kind === 'rest' && duration.value === 1));
  const positions = isCentered
    ? [span.centerX - widths[0] / 2]
    : getFittedPositions(fit, slotStarts.map(getBeatX), span);
  slots.forEach((slot, index) => {
    drawSlot(shapes, slot, { x: positions[index], width: widths[index], scale, scaleX }, context);
  });
  return positions;
}
