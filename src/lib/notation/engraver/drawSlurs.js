import { drawCurve } from './drawCurve';
import { DOWN, getOutermostY, getPositionY, STAFF_HEIGHT, UP } from './metrics';

const END_GAP = 3.5;
const CLEARANCE = 4;
const SHOULDER = 0.25;

/** Returns the entries that a slur covers in this system, with its end entries. */
export function listSlurredEntries(slur, bars) {
  const { startEntry, endEntry, rowIndex, start } = slur;
  const [left, right] = [startEntry?.x ?? slur.left, endEntry?.x ?? slur.right];
  const { homeRowIndex = rowIndex, voiceIndex = start.voiceIndex } = startEntry ?? endEntry ?? {};
  return bars
    .flatMap(({ entries }) => entries)
    .filter(
      (entry) =>
        entry === startEntry ||
        entry === endEntry ||
        (entry.x > left &&
          entry.x < right &&
          entry.homeRowIndex === homeRowIndex &&
          entry.voiceIndex === voiceIndex &&
          !entry.note.isHidden),
    );
}

function chooseSide({ isBelow, startEntry, startsHere, endsHere }, entries, usesStoredDirections) {
  const voiceSide = entries.find((entry) => entry.voiceSide)?.voiceSide;
  if (isBelow !== undefined && (voiceSide || usesStoredDirections)) return isBelow ? DOWN : UP;
  if (startEntry?.order < 0 && entries.length <= 4) return -startEntry.stemDirection;
  if (voiceSide) return voiceSide;
  // The pieces of a slur must lie on one side, and a system knows only its own stems.
  if (!startsHere || !endsHere) return UP;
  const notes = entries.filter(({ note, order }) => note.heads && order === 0);
  return notes.length > 0 && notes.every(({ stemDirection }) => stemDirection === UP) ? DOWN : UP;
}

function getEdgeY(entry, side, rowYs) {
  return rowYs[entry.rowIndex] + (side === UP ? entry.top : entry.bottom);
}

/** A slur ends over the head. On the stem's side it ends at the tip, or beside a free stem. */
function getSlurEnd(entry, side, isStart, rowYs) {
  const { x, width, hasStem, stemDirection, beamGroup, headTop, headBottom, note } = entry;
  const edgeY = getEdgeY(entry, side, rowYs) - side * END_GAP;
  if (!hasStem || stemDirection !== side) return [x + width / 2, edgeY];
  const stemX = side === UP ? x + width : x;
  const isBeamOutside = beamGroup?.[isStart ? beamGroup.length - 1 : 0] === entry;
  const hasFlagInside = !beamGroup && note.value >= 8 && isStart;
  if ((beamGroup && !isBeamOutside) || hasFlagInside || note.symbols) return [stemX, edgeY];
  const headY = rowYs[entry.rowIndex] + (side === UP ? headTop : headBottom);
  const isHeadInside = (side === UP) !== isStart;
  if (isHeadInside) return [x + width / 2, headY - side * 2 * END_GAP];
  return [stemX + (isStart ? END_GAP : -END_GAP), (headY + edgeY) / 2];
}

/** Returns the boxes that a slur must pass: inner notes, and the accidentals before them. */
function listObstacles({ startEntry, endEntry }, entries, side, rowYs) {
  return entries.flatMap((entry) => {
    const obstacles = [];
    if (entry !== startEntry && entry !== endEntry) {
      const y = getEdgeY(entry, side, rowYs);
      obstacles.push([entry.x, y], [entry.x + entry.width, y]);
    }
    entry.accidentals.forEach((sign, headIndex) => {
      if (!sign || entry === startEntry) return;
      const y = rowYs[entry.rowIndex] + getPositionY(entry.positions[headIndex]) - side * 11;
      obstacles.push([entry.x - 8, y]);
    });
    return obstacles;
  });
}

/** Raises the curve over every obstacle, and its ends too where that would be too steep. */
function fitCurve(start, end, side, obstacles) {
  const length = Math.max(1, end[0] - start[0]);
  const maxHeight = Math.min(44, 6 + length * 0.22);
  let height = Math.min(22, 3.5 + length * 0.1);
  const clearances = obstacles
    .map(([x, y]) => {
      const fraction = (x - start[0]) / length;
      const lineY = start[1] + (end[1] - start[1]) * fraction;
      return {
        fraction,
        bulge: 3 * fraction * (1 - fraction),
        distance: (lineY - y) * side + CLEARANCE,
      };
    })
    .filter(({ bulge }) => bulge > 0);
  for (const { bulge, distance } of clearances) {
    height = Math.min(maxHeight, Math.max(height, distance / bulge));
  }
  let [startLift, endLift] = [0, 0];
  for (const { fraction, bulge, distance } of clearances) {
    const missing = distance - bulge * height - startLift * (1 - fraction) - endLift * fraction;
    if (missing <= 0) continue;
    // The nearer end rises more. Together the two lifts move this point by `missing`.
    const weight = missing / ((1 - fraction) ** 2 + fraction ** 2);
    startLift += weight * (1 - fraction);
    endLift += weight * fraction;
  }
  return {
    start: [start[0], start[1] - side * startLift],
    end: [end[0], end[1] - side * endLift],
    height,
  };
}

/** Draws a slur over `entries`. `rowYs` gives each row's offset within `drawing`. */
export function drawSlur(slur, entries, { drawing, rowYs, usesStoredDirections }) {
  const { startEntry, endEntry } = slur;
  const side = chooseSide(slur, entries, usesStoredDirections);
  // An end that continues on another system stays level with its nearest note, outside the staff.
  const getOpenEndY = (entry) => {
    const staffY = rowYs[entry?.rowIndex ?? slur.rowIndex] + (side === UP ? 0 : STAFF_HEIGHT);
    return (
      getOutermostY(side, staffY, entry ? getEdgeY(entry, side, rowYs) : staffY) -
      side * 2 * END_GAP
    );
  };
  const start = startEntry
    ? getSlurEnd(startEntry, side, true, rowYs)
    : [slur.left + 1, getOpenEndY(entries[0])];
  const end = endEntry
    ? getSlurEnd(endEntry, side, false, rowYs)
    : [slur.right - 2, getOpenEndY(entries.at(-1))];
  // A slur from a grace note goes head to head, whichever way the main stem points.
  if (startEntry?.order < 0 && endEntry?.order === 0 && endEntry.stemDirection === side) {
    end[0] = endEntry.x - 1;
    end[1] = rowYs[endEntry.rowIndex] + (side === UP ? endEntry.headTop : endEntry.headBottom);
  }
  if (end[0] <= start[0]) return;
  const curve = fitCurve(start, end, side, listObstacles(slur, entries, side, rowYs));
  drawCurve(drawing, { ...curve, side, shoulder: SHOULDER });

  // A longer slur, drawn later, then passes outside this one.
  for (const entry of entries.filter((other) => other !== startEntry && other !== endEntry)) {
    const fraction = (entry.x - start[0]) / (end[0] - start[0]);
    const lineY =
      curve.start[1] + (curve.end[1] - curve.start[1]) * fraction - rowYs[entry.rowIndex];
    const curveY = lineY - side * 3 * fraction * (1 - fraction) * curve.height;
    entry[side === UP ? 'top' : 'bottom'] = curveY;
  }
}

/** Draws a straight slide between the top heads of two notes on one staff. */
export function drawGlissando({ startEntry, endEntry, right, left }, drawing) {
  const [from, to] = [startEntry ?? endEntry, endEntry ?? startEntry];
  if (!from?.note.heads || !to.note.heads) return;
  const getY = ({ positions }) => getPositionY(Math.max(...positions));
  const startX = startEntry ? from.x + from.rightExtent + 3 : left;
  const endX = endEntry ? to.x - to.leftExtent - 3 : right;
  drawing.addPolyline(
    [
      [startX, getY(from)],
      [endX, getY(to)],
    ],
    1.4,
  );
}
