import { listRuns } from './measureInk';

/** A thin line is this faint at screen resolution, on the 0 to 255 scale of measureInk. */
export const MIN_LINE_INK = 22;

// Staves are sought in narrow vertical strips, where the lines of a tilted scan are still level.
const STRIP_COUNT = 48;
const MIN_STRIP_COUNT = 3;
const LINE_COUNT = 5;
// The distance between two staff lines, as a fraction of the page width.
const MAX_LINE_SPACING = 0.025;
const LINE_SPACING_TOLERANCE = 0.25;
// A row belongs to a staff when this share of the staff's strips agree.
const MIN_VOTE_SHARE = 0.4;

/** Returns the rows where a line crosses the whole strip. Notes and letters are too narrow. */
function listLineRows({ ink, width, height }, left, right) {
  const profile = new Uint8Array(height);
  for (let y = 0; y < height; y++) {
    let lightestInk = 255;
    for (let x = left; x < right && lightestInk >= MIN_LINE_INK; x++) {
      lightestInk = Math.min(lightestInk, ink[y * width + x]);
    }
    profile[y] = lightestInk < MIN_LINE_INK ? 0 : lightestInk;
  }
  const rows = [];
  for (let y = 1; y < height - 1; y++) {
    if (profile[y] > profile[y - 1] && profile[y] >= profile[y + 1]) rows.push(y);
  }
  return rows;
}

function areEvenlySpaced(rows, maxSpacing) {
  const spacing = (rows.at(-1) - rows[0]) / (rows.length - 1);
  const tolerance = Math.max(1, spacing * LINE_SPACING_TOLERANCE);
  return (
    spacing <= maxSpacing &&
    rows.slice(1).every((row, index) => Math.abs(row - rows[index] - spacing) <= tolerance)
  );
}

function listStripStaves(image) {
  const stripWidth = Math.max(1, Math.floor(image.width / STRIP_COUNT));
  const stripStaves = [];
  for (let left = 0; left + stripWidth <= image.width; left += stripWidth) {
    const rows = listLineRows(image, left, left + stripWidth);
    for (let index = 0; index + LINE_COUNT <= rows.length; index++) {
      const lineRows = rows.slice(index, index + LINE_COUNT);
      if (!areEvenlySpaced(lineRows, image.width * MAX_LINE_SPACING)) continue;
      stripStaves.push({ top: lineRows[0], bottom: lineRows.at(-1), left });
      index += LINE_COUNT - 1;
    }
  }
  return stripStaves;
}

/** Follows a staff sideways from column `x` to the last column that has ink in its rows. */
function findStaffEnd({ ink, width }, { top, bottom }, x, direction) {
  const hasInk = (column) => {
    for (let y = top; y <= bottom; y++) {
      if (ink[y * width + column] >= MIN_LINE_INK) return true;
    }
    return false;
  };
  let endX = x;
  while (endX + direction >= 0 && endX + direction < width && hasInk(endX + direction)) {
    endX += direction;
  }
  return endX;
}

/**
 * Returns the five-line staves of a page from top to bottom, as boxes in pixels.
 *
 * @example findStaves(measureInk(image)) // [{ top: 120, bottom: 136, left: 50, right: 560 }]
 */
export function findStaves(image) {
  const stripStaves = listStripStaves(image);
  const votes = new Uint16Array(image.height);
  for (const { top, bottom } of stripStaves) {
    for (let y = top; y <= bottom; y++) votes[y]++;
  }

  return listRuns(votes, (count) => count >= MIN_STRIP_COUNT).flatMap(({ start, end }) => {
    const runVotes = votes.subarray(start, end + 1);
    const minCount = Math.max(...runVotes) * MIN_VOTE_SHARE;
    return listRuns(runVotes, (count) => count >= minCount).map((run) => {
      const rows = { top: start + run.start, bottom: start + run.end };
      const columns = stripStaves
        .filter(({ top, bottom }) => top <= rows.bottom && bottom >= rows.top)
        .map(({ left }) => left);
      return {
        ...rows,
        left: findStaffEnd(image, rows, Math.min(...columns), -1),
        right: findStaffEnd(image, rows, Math.max(...columns), 1),
      };
    });
  });
}
