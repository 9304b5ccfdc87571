// Marks stand in lanes above a row of bars. A lane is a list of the `{ left, right }` spans taken.
import { layoutAlternateChords } from './alternateChords';
import { createTextMarks, createTokenMarks } from './marks';
import { CONTENT_LEFT, CONTENT_RIGHT, CONTENT_WIDTH } from './pageMetrics';
import { createRect, translateShape } from './primitives';

const LANE_HEIGHT = 38;
const LANE_BOTTOM = 13;
const MARK_GAP = 9;
// A mark moves this far to the right, at most, to stay in a lower lane.
const MAX_MARK_SHIFT = 36;

const BRACKET_WIDTH = 2;
const BRACKET_HEIGHT = 30;
const OPEN_BRACKET_INSET = 36;

// Returns the slot that a mark stands over, or 'start' or 'end' of the bar. A fermata and staff
// text precede their slot in the source.
function getMarkTarget({ token: { kind }, slotIndex }, slotCount) {
  if (kind === 'jump') return 'end';
  if (kind === 'section' || kind === 'sign' || slotCount === 0) return 'start';
  if (kind === 'fermata') return Math.min(slotIndex, slotCount - 1);
  if (slotIndex === slotCount) return 'end';
  return slotIndex === 0 ? 'start' : slotIndex;
}

function isAlternate({ token }) {
  return token.kind === 'alternate';
}

function measureMarks(marks) {
  return marks.reduce((width, mark) => width + mark.width + MARK_GAP, -MARK_GAP);
}

// Returns the bar's marks, except alternate chords, in groups that are each set side by side from their `x`.
function listMarkGroups({ bar, left, right, slotPositions }, scale) {
  const marksByTarget = new Map();
  const addMarks = (target, marks) =>
    marksByTarget.set(target, [...(marksByTarget.get(target) ?? []), ...marks]);

  for (const mark of bar.marks.filter((other) => !isAlternate(other))) {
    addMarks(getMarkTarget(mark, bar.slots.length), createTokenMarks(mark.token, scale));
  }
  if (bar.playCount) addMarks('end', createTextMarks(`×${bar.playCount}`, 'bold', scale));

  // A repeat's wing and an ending's hook need room at the bar's end.
  const endX = right - (bar.endStyle === 'repeat' ? 10 : 0);
  return [...marksByTarget].map(([target, marks]) => {
    if (target === 'start') return { marks, x: left - 1 };
    return { marks, x: target === 'end' ? endX - measureMarks(marks) : slotPositions[target] };
  });
}

function listAlternateGroups(cell, context) {
  const alternates = cell.bar.marks.filter(isAlternate);
  if (alternates.length === 0) return [];
  const { mark, x } = layoutAlternateChords(alternates, cell, context);
  return [{ marks: [mark], x }];
}

function findCollision(lane, left, right) {
  return lane.find((span) => left < span.right + MARK_GAP / 2 && right > span.left - MARK_GAP / 2);
}

function findFreeX(lane, x, width) {
  const collision = findCollision(lane, x, x + width);
  if (!collision) return x;
  const shiftedX = collision.right + MARK_GAP;
  const canShift = shiftedX - x <= MAX_MARK_SHIFT && shiftedX + width <= CONTENT_RIGHT;
  return canShift && !findCollision(lane, shiftedX, shiftedX + width) ? shiftedX : null;
}

// Takes the lowest lane with room for the span, and returns the lane's index and the span's x.
function reserveSpan(lanes, preferredX, width) {
  const clampedX = Math.max(CONTENT_LEFT - 1, Math.min(preferredX, CONTENT_RIGHT - width));
  for (let laneIndex = 0; ; laneIndex += 1) {
    lanes[laneIndex] ??= [];
    const x = findFreeX(lanes[laneIndex], clampedX, width);
    if (x !== null) {
      lanes[laneIndex].push({ left: x, right: x + width });
      return { laneIndex, x };
    }
  }
}

function getLaneY(laneIndex, scale) {
  return -(LANE_BOTTOM + laneIndex * LANE_HEIGHT) * scale;
}

function drawMarks(shapes, marks, left, y) {
  let x = left;
  for (const mark of marks) {
    for (const shape of mark.shapes) shapes.push(translateShape(shape, x, y));
    x += mark.width + MARK_GAP;
  }
}

function drawMarkGroup(shapes, lanes, { marks, x: preferredX }, scale) {
  const width = measureMarks(marks);
  if (width > CONTENT_WIDTH && marks.length > 1) {
    for (const mark of marks) drawMarkGroup(shapes, lanes, { marks: [mark], x: preferredX }, scale);
    return;
  }
  const { laneIndex, x } = reserveSpan(lanes, preferredX, width);
  drawMarks(shapes, marks, x, getLaneY(laneIndex, scale));
}

// Returns the y of the brackets' line. They share the highest lane that has marks under them,
// unless a label or a hook would touch one of those marks.
function drawEndingBrackets(shapes, lanes, cells, scale) {
  const brackets = cells.map(({ bar, ending, left, right }) => {
    const label = bar.endingLabel ? createTextMarks(bar.endingLabel, 'bold', scale) : [];
    const hooks = [];
    if (bar.endingLabel) hooks.push({ x: left, labelWidth: measureMarks(label) + MARK_GAP });
    if (ending.isLast && ending.isClosed) hooks.push({ x: right, labelWidth: 0 });
    const inset = ending.isLast && !ending.isClosed ? OPEN_BRACKET_INSET : 0;
    return { label, hooks, left, right: right - inset };
  });
  const markLaneIndex = lanes.findLastIndex((lane) =>
    brackets.some(({ left, right }) => findCollision(lane, left, right)),
  );
  const touchesMark = ({ x, labelWidth }) => findCollision(lanes[markLaneIndex], x, x + labelWidth);
  const sharesLane = markLaneIndex >= 0 && !brackets.some(({ hooks }) => hooks.some(touchesMark));
  const lineY = sharesLane
    ? getLaneY(markLaneIndex + 1, scale)
    : getLaneY(markLaneIndex + 1, scale) - BRACKET_HEIGHT * scale;

  const hookHeight = (BRACKET_HEIGHT - 3) * scale;
  for (const { label, hooks, left, right } of brackets) {
    shapes.push(createRect(left - 1, lineY, right - left + BRACKET_WIDTH, BRACKET_WIDTH));
    for (const { x } of hooks) shapes.push(createRect(x - 1, lineY, BRACKET_WIDTH, hookHeight));
    drawMarks(shapes, label, left + MARK_GAP, lineY + hookHeight);
  }
  return lineY;
}

/** Appends the marks and ending brackets above a row's cells, and returns their top y. */
export function drawRowMarks(shapes, cells, context) {
  const { scale } = context;
  const lanes = [];
  const groups = cells
    .filter(({ bar }) => bar.marks.length > 0 || bar.playCount)
    .flatMap((cell) => [...listMarkGroups(cell, scale), ...listAlternateGroups(cell, context)]);
  // Staff text is placed last, so that chords and signs get the lane nearest to their bar.
  const hasStaffText = ({ marks }) => marks.some(({ isStaffText }) => isStaffText);
  for (const group of [
    ...groups.filter((other) => !hasStaffText(other)),
    ...groups.filter(hasStaffText),
  ]) {
    drawMarkGroup(shapes, lanes, group, scale);
  }

  const lanesTop = getLaneY(lanes.length, scale);
  const endingCells = cells.filter((cell) => cell.ending);
  if (endingCells.length === 0) return lanesTop;
  return Math.min(lanesTop, drawEndingBrackets(shapes, lanes, endingCells, scale) - BRACKET_WIDTH);
}
