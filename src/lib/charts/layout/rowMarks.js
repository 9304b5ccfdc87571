// Marks are what stands above a row of bars. A mark is `{ shapes, width }`, drawn from x = 0 and
// upward from y = 0. Marks that would collide go in separate lanes.
import { measureText } from '../../glyphs/measureText';
import { drawRun } from './chordRun';
import { CONTENT_LEFT, CONTENT_RIGHT, CONTENT_WIDTH } from './pageMetrics';
import {
  createRect,
  createSymbol,
  fitTextSize,
  measureSymbol,
  translateShape,
  wrapText,
} from './primitives';
import { SYMBOLS } from './symbols';

const LANE_HEIGHT = 38;
const LANE_BOTTOM = 11;
const MARK_GAP = 9;
const TEXT_SIZE = 21;
const TEXT_RISE = 3;
const ALTERNATE_SIZE = 34;
const SECTION_SIZE = 32;
const SECTION_TEXT_SIZE = 22;
const SECTION_PADDING = 9;
const BRACKET_WIDTH = 2;
const OPEN_BRACKET_INSET = 36;

const SIGNS = {
  segno: { character: SYMBOLS.segno, size: 40, rise: 1 },
  coda: { character: SYMBOLS.coda, size: 35, rise: 4 },
  fermata: { character: SYMBOLS.fermata, size: 58, rise: 0 },
};

/** Returns the mark for a section label: a filled box. */
export function createSectionMark(label, scale) {
  const height = SECTION_SIZE * scale;
  const padding = 2 * SECTION_PADDING * scale;
  const size = fitTextSize(label, {
    font: 'bold',
    size: SECTION_TEXT_SIZE * scale,
    maxWidth: CONTENT_WIDTH - padding,
  });
  const width = label.length === 1 ? height : measureText(label, 'bold', size) + padding;
  const text = { type: 'text', text: label, font: 'bold', align: 'center', color: 'background' };
  return {
    width,
    shapes: [
      { ...createRect(0, -height, width, height), radius: 5 * scale },
      { ...text, size, x: width / 2, y: -height / 2 + size * 0.365 },
    ],
  };
}

// The last line comes first, so that it takes the lowest lane.
function createTextMarks(label, font, scale) {
  const size = TEXT_SIZE * scale;
  return wrapText(label, { font, size, maxWidth: CONTENT_WIDTH })
    .reverse()
    .map((text) => ({
      width: measureText(text, font, size),
      shapes: [{ type: 'text', text, x: 0, y: -TEXT_RISE * scale, size, font }],
    }));
}

function createSignMark(name, scale) {
  const { character, size, rise } = SIGNS[name];
  return {
    width: measureSymbol(character, size * scale),
    shapes: [createSymbol(character, 0, -rise * scale, size * scale)],
  };
}

function createTokenMarks(token, { scale, setChord }) {
  switch (token.kind) {
    case 'section':
      return [createSectionMark(token.label, scale)];
    case 'sign':
      return [createSignMark(token.sign, scale)];
    case 'fermata':
      return [createSignMark('fermata', scale)];
    case 'jump':
      return [
        ...createTextMarks(token.label, 'bold', scale),
        ...(token.sign ? [createSignMark(token.sign, scale)] : []),
      ];
    case 'alternate': {
      const { run } = setChord(token);
      const shapes = [];
      drawRun(shapes, run, { x: 0, y: -2 * scale, size: ALTERNATE_SIZE * scale });
      return [{ shapes, width: run.width * ALTERNATE_SIZE * scale }];
    }
    default:
      return createTextMarks(token.label, 'italic', scale);
  }
}

// Returns the slot that a mark stands over, or 'start' or 'end' of the bar. An alternate chord
// follows its slot in the source, while a fermata and staff text precede theirs.
function getMarkTarget({ token: { kind }, slotIndex }, slotCount) {
  if (kind === 'jump') return 'end';
  if (kind === 'section' || kind === 'sign' || slotCount === 0) return 'start';
  if (kind === 'alternate') return Math.max(0, slotIndex - 1);
  if (kind === 'fermata') return Math.min(slotIndex, slotCount - 1);
  if (slotIndex === slotCount) return 'end';
  return slotIndex === 0 ? 'start' : slotIndex;
}

function measureMarks(marks) {
  return marks.reduce((width, mark) => width + mark.width + MARK_GAP, -MARK_GAP);
}

// Returns the bar's marks in groups that are each set side by side from their `x`.
function listMarkGroups({ bar, left, right, slotPositions }, context) {
  const marksByTarget = new Map([['start', []]]);
  const addMarks = (target, marks) =>
    marksByTarget.set(target, [...(marksByTarget.get(target) ?? []), ...marks]);

  if (bar.endingLabel) {
    const spacer = { shapes: [], width: 0 };
    addMarks('start', [spacer, ...createTextMarks(bar.endingLabel, 'bold', context.scale)]);
  }
  for (const mark of bar.marks) {
    addMarks(getMarkTarget(mark, bar.slots.length), createTokenMarks(mark.token, context));
  }
  if (bar.playCount) addMarks('end', createTextMarks(`×${bar.playCount}`, 'bold', context.scale));

  // A repeat's wing and an ending's hook need room at the bar's end.
  const endX = right - (bar.endStyle === 'repeat' ? 10 : 0);
  return [...marksByTarget].map(([target, marks]) => {
    if (target === 'start') return { marks, x: left - 1 };
    return { marks, x: target === 'end' ? endX - measureMarks(marks) : slotPositions[target] };
  });
}

// Takes the lowest lane with room for the span, and returns the lane's index and the span's x.
function reserveSpan(lanes, preferredX, width) {
  const x = Math.max(CONTENT_LEFT - 1, Math.min(preferredX, CONTENT_RIGHT - width));
  const isClear = (span) => x >= span.right + MARK_GAP / 2 || x + width <= span.left - MARK_GAP / 2;
  let laneIndex = lanes.findIndex((spans) => spans.every(isClear));
  if (laneIndex < 0) laneIndex = lanes.push([]) - 1;
  lanes[laneIndex].push({ left: x, right: x + width });
  return { laneIndex, x };
}

function drawMarkGroup(shapes, lanes, { marks, x: preferredX }, scale) {
  const width = measureMarks(marks);
  if (width > CONTENT_WIDTH + 1 && marks.length > 1) {
    for (const mark of marks) drawMarkGroup(shapes, lanes, { marks: [mark], x: preferredX }, scale);
    return;
  }
  const span = reserveSpan(lanes, preferredX, width);
  const y = -(LANE_BOTTOM + span.laneIndex * LANE_HEIGHT) * scale;
  let { x } = span;
  for (const mark of marks) {
    for (const shape of mark.shapes) shapes.push(translateShape(shape, x, y));
    x += mark.width + MARK_GAP;
  }
}

function drawEndingBracket(shapes, { bar, ending, left, right }, y, scale) {
  const isOpenEnd = ending.isLast && !ending.isClosed;
  const hookHeight = -y - (LANE_BOTTOM + 4) * scale;
  const width = right - left + BRACKET_WIDTH - (isOpenEnd ? OPEN_BRACKET_INSET : 0);
  shapes.push(createRect(left - 1, y, width, BRACKET_WIDTH));
  if (bar.endingLabel) shapes.push(createRect(left - 1, y, BRACKET_WIDTH, hookHeight));
  if (ending.isLast && ending.isClosed) {
    shapes.push(createRect(right - 1, y, BRACKET_WIDTH, hookHeight));
  }
}

/** Appends the marks and ending brackets above a row's cells, and returns their top y. */
export function drawRowMarks(shapes, cells, context) {
  const { scale } = context;
  const lanes = [];
  for (const cell of cells) {
    const { marks, endingLabel, playCount } = cell.bar;
    if (marks.length === 0 && !endingLabel && !playCount) continue;
    for (const group of listMarkGroups(cell, context)) {
      if (group.marks.length > 0) drawMarkGroup(shapes, lanes, group, scale);
    }
  }

  const endingCells = cells.filter((cell) => cell.ending);
  const laneCount = Math.max(lanes.length, endingCells.length > 0 ? 1 : 0);
  const top = -(LANE_BOTTOM + laneCount * LANE_HEIGHT) * scale;
  const hasMarksInBracket = endingCells.some(({ bar }) => bar.marks.length > 0);
  const bracketY = top + (hasMarksInBracket ? 0 : 9 * scale);
  for (const cell of endingCells) drawEndingBracket(shapes, cell, bracketY, scale);
  return top;
}
