import {
  EIGHTH_TICKS,
  SIXTEENTH_TICKS,
  THIRTY_SECOND_TICKS,
  TICKS_PER_QUARTER,
} from '../../notation/notationModel';
import { sumValues } from '../../numbers';

const TRIPLET_TICKS = TICKS_PER_QUARTER / 3;

// A finer subdivision must lower the mean onset error by its penalty to be chosen.
const SUBDIVISIONS = [
  { stepTicks: SIXTEENTH_TICKS, penaltyTicks: 0 },
  { stepTicks: TRIPLET_TICKS, penaltyTicks: 0.02 * TICKS_PER_QUARTER, isTriplet: true },
  { stepTicks: TRIPLET_TICKS / 2, penaltyTicks: 0.03 * TICKS_PER_QUARTER, isTriplet: true },
  { stepTicks: THIRTY_SECOND_TICKS, penaltyTicks: 0.03 * TICKS_PER_QUARTER },
];

const ON_GRID_TOLERANCE_TICKS = TICKS_PER_QUARTER / 20;
// About 40% of random onsets miss the grid, and under 10% of those played to a click.
const MAX_OFF_GRID_FRACTION = 0.25;

function roundToStep(ticks, stepTicks) {
  return Math.round(ticks / stepTicks) * stepTicks;
}

function getStepError(ticks, stepTicks) {
  return Math.abs(ticks - roundToStep(ticks, stepTicks));
}

function isOnGrid({ start }) {
  return (
    getStepError(start, SIXTEENTH_TICKS) <= ON_GRID_TOLERANCE_TICKS ||
    getStepError(start, TRIPLET_TICKS) <= ON_GRID_TOLERANCE_TICKS ||
    start % THIRTY_SECOND_TICKS === 0 ||
    start % (TRIPLET_TICKS / 2) === 0
  );
}

/** Returns whether `notes` were played without regard to the file's beat. */
export function isFreelyPlayed(notes) {
  return notes.filter((note) => !isOnGrid(note)).length > MAX_OFF_GRID_FRACTION * notes.length;
}

function chooseStepTicks(cell, onsets, isApproximate) {
  const offsets = [...onsets].map((onset) => onset - cell.start);
  // In free playing a fit to triplets is chance, and thirty-seconds serve only to fit more notes.
  if (isApproximate) {
    const isCrowded = offsets.length > cell.ticks / SIXTEENTH_TICKS;
    return isCrowded ? THIRTY_SECOND_TICKS : SIXTEENTH_TICKS;
  }
  const getCost = ({ stepTicks, penaltyTicks }) =>
    penaltyTicks + sumValues(offsets, (offset) => getStepError(offset, stepTicks)) / offsets.length;
  return SUBDIVISIONS.filter(
    ({ isTriplet }) => !isTriplet || cell.ticks === TICKS_PER_QUARTER,
  ).reduce((best, candidate) => (getCost(candidate) < getCost(best) ? candidate : best)).stepTicks;
}

/** Returns the step of each cell that has an onset, by the cell's start. */
function chooseSteps(notes, findCell, isApproximate) {
  const onsetsByCell = new Map();
  for (const { start } of notes) {
    const cellStart = findCell(start).start;
    onsetsByCell.set(cellStart, (onsetsByCell.get(cellStart) ?? new Set()).add(start));
  }
  return new Map(
    [...onsetsByCell].map(([cellStart, onsets]) => [
      cellStart,
      chooseStepTicks(findCell(cellStart), onsets, isApproximate),
    ]),
  );
}

/**
 * Moves the notes of one staff, in onset order, to the best subdivision of each cell.
 *
 * Players release early, so a note that ends shortly before an eighth or the next onset is written
 * up to it. A drum stroke lasts until the next one, or to the end of its cell.
 */
export function quantizeNotes(notes, { findCell, isApproximate, isDrums }) {
  const steps = chooseSteps(notes, findCell, isApproximate);
  const getStepTicks = (tick) => steps.get(findCell(tick).start) ?? SIXTEENTH_TICKS;
  const snapTick = (tick) => {
    const { start } = findCell(tick);
    return start + roundToStep(tick - start, getStepTicks(tick));
  };
  const starts = notes.map(({ start }) => snapTick(start));
  const onsets = [...new Set(starts)];
  const nextOnsets = new Map(onsets.map((onset, index) => [onset, onsets[index + 1] ?? Infinity]));

  function quantizeEnd(playedEnd, start) {
    const nextOnset = nextOnsets.get(start);
    if (isDrums) return Math.min(nextOnset, findCell(start).start + findCell(start).ticks);
    const stepTicks = getStepTicks(start);
    const end = Math.max(snapTick(playedEnd), start + stepTicks);
    if (end < nextOnset && nextOnset - playedEnd <= (playedEnd - start) / 2) return nextOnset;
    const endsOffEighth = getStepTicks(end) === SIXTEENTH_TICKS && end % EIGHTH_TICKS !== 0;
    return endsOffEighth && end < nextOnset ? end + SIXTEENTH_TICKS : end;
  }

  return notes.map(({ noteNumber, end }, index) => ({
    noteNumber,
    start: starts[index],
    end: quantizeEnd(end, starts[index]),
  }));
}
