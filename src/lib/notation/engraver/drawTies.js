import { sumValues } from '../../numbers';
import { getMidiNumber } from '../pitches';
import { drawCurve } from './drawCurve';
import { DOWN, getPositionY, UP } from './metrics';

const HALF_TIE_LENGTH = 18;
const SLUR_CLEARANCE = 3;

/** A tie curves away from the stem. In a chord the upper ties curve up and the lower ones down. */
function getTieSide({ positions, stemDirection, voiceSide }, headIndex) {
  if (voiceSide) return voiceSide;
  const position = positions[headIndex];
  const balance = sumValues(positions, (other) => Math.sign(position - other));
  if (balance === 0) return -stemDirection;
  return balance > 0 ? UP : DOWN;
}

/** An outer tie starts over its head; one inside a chord or on the stem's side starts beside it. */
function getTieEnd(entry, headIndex, side, isStart) {
  const { positions, x, width, note, stemDirection, hasStem } = entry;
  const position = positions[headIndex];
  const isOuter = positions.every((other) => (position - other) * side >= 0);
  const isBlocked = hasStem && stemDirection === side && (side === UP) === isStart;
  if (isOuter && !isBlocked) {
    return [x + width / 2 + (isStart ? 2 : -2), getPositionY(position) - side * 7];
  }
  const endX = isStart ? x + width + (note.dots && !isOuter ? 9 : 2) : x - 2;
  return [endX, getPositionY(position) - side * (isOuter ? 5 : 2)];
}

function drawTie(drawing, from, to, edgeX) {
  const side = getTieSide(...(from ?? to));
  let start = from && getTieEnd(...from, side, true);
  let end = to && getTieEnd(...to, side, false);
  start ??= [Math.min(edgeX, end[0] - HALF_TIE_LENGTH * 0.75), end[1]];
  end ??= [Math.max(edgeX, start[0] + HALF_TIE_LENGTH * 0.6), start[1]];
  if (Math.abs(start[1] - end[1]) <= 5) {
    start[1] = end[1] = side === UP ? Math.min(start[1], end[1]) : Math.max(start[1], end[1]);
  }
  const length = end[0] - start[0];
  const height = Math.min(9, 2.5 + length * 0.09);
  drawCurve(drawing, { start, end, side, height, shoulder: length > 60 ? 0.16 : 0.25 });

  // A slur on the same note must start outside the tie.
  for (const [entry] of [from, to].filter(Boolean)) {
    if (side === UP) entry.top = Math.min(entry.top, start[1] - SLUR_CLEARANCE);
    else entry.bottom = Math.max(entry.bottom, start[1] + SLUR_CLEARANCE);
  }
}

/** Draws the ties of one row. A tie that crosses a system break is drawn in two halves. */
export function drawTies(bars, rowIndex, drawing) {
  const openTies = new Map();
  const drawUnendedTie = (from) => {
    const [{ x, tick, duration, measureIndex }] = from;
    const lastBar = bars.at(-1);
    const endsSystem =
      measureIndex === lastBar.measureIndex && tick + duration >= lastBar.measure.duration;
    drawTie(drawing, from, null, endsSystem ? lastBar.endX - 2 : x + 1.5 * HALF_TIE_LENGTH);
  };
  for (const entry of bars.flatMap((bar) => bar.entriesByRow[rowIndex])) {
    entry.note.heads?.forEach(({ pitch, tie }, headIndex) => {
      const isTied = entry.tiedHeadFlags[headIndex];
      if (!tie && !isTied) return;
      const midiNumber = getMidiNumber(pitch);
      if (isTied) {
        drawTie(
          drawing,
          openTies.get(midiNumber),
          [entry, headIndex],
          entry.x - HALF_TIE_LENGTH / 2,
        );
        openTies.delete(midiNumber);
      }
      const unendedTie = openTies.get(midiNumber);
      if (tie && unendedTie && unendedTie[0].column !== entry.column) drawUnendedTie(unendedTie);
      if (tie) openTies.set(midiNumber, [entry, headIndex]);
    });
  }
  openTies.forEach(drawUnendedTie);
}
