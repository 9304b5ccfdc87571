import { findStaves, MIN_LINE_INK } from './findStaves';
import { listRuns, measureInk } from './measureInk';

// A barline may have breaks in a scan.
const MIN_BARLINE_COVERAGE = 0.92;
// As a fraction of the width of a full staff.
const MAX_OSSIA_WIDTH = 0.33;
// Fainter pixels are paper grain or compression noise.
const MIN_VISIBLE_INK = 60;
// The split lines above and below the music lie within this fraction of the page width from it.
const OUTER_GAP_RANGE = 0.07;
// Between lines of text, as fractions of the page width.
const MIN_TEXT_GAP_HEIGHT = 0.008;
const MAX_BLANK_ROW_INK = 0.004;
const TEXT_MARGIN = 0.04;

/** Returns whether a near-vertical line runs down column `x` from row `top` to row `bottom`. */
function hasVerticalLine({ ink, width }, x, top, bottom) {
  let allowedMissCount = (bottom - top + 1) * (1 - MIN_BARLINE_COVERAGE);
  for (let y = top; y <= bottom; y++) {
    const index = y * width + x;
    const hasInk = Math.max(ink[index - 1], ink[index], ink[index + 1]) >= MIN_LINE_INK;
    if (!hasInk && --allowedMissCount < 0) return false;
  }
  return true;
}

/** A barline, or the line at the start of a system, joins the staves that are played together. */
function areInOneSystem(image, upperStaff, lowerStaff) {
  const left = Math.max(1, Math.min(upperStaff.left, lowerStaff.left));
  const right = Math.min(image.width - 2, Math.max(upperStaff.right, lowerStaff.right));
  for (let x = left; x <= right; x++) {
    const isJoined =
      hasVerticalLine(image, x, upperStaff.bottom, lowerStaff.top) &&
      hasVerticalLine(image, x, upperStaff.top, lowerStaff.bottom);
    if (isJoined) return true;
  }
  return false;
}

function countRowInk({ ink, width }, { top, bottom, left, right }) {
  return Array.from({ length: bottom - top + 1 }, (_, rowOffset) => {
    const rowStart = (top + rowOffset) * width;
    let count = 0;
    for (let x = left; x <= right; x++) if (ink[rowStart + x] >= MIN_VISIBLE_INK) count++;
    return count;
  });
}

/** Returns the middle of the tallest band of the lightest rows, as a fraction of the page height. */
function findLightestRow(image, box) {
  const counts = countRowInk(image, box);
  const lowestCount = Math.min(...counts);
  const { start, end } = listRuns(counts, (count) => count === lowestCount).reduce(
    (tallest, run) => (run.end - run.start > tallest.end - tallest.start ? run : tallest),
  );
  return (box.top + Math.floor((start + end) / 2) + 0.5) / image.height;
}

/** An ossia is a short staff, away from the left margin, that belongs to the system beside it. */
function removeOssias(staves) {
  const marginX = Math.min(...staves.map(({ left }) => left));
  const fullWidth = Math.max(...staves.map(({ right }) => right)) - marginX;
  const limit = fullWidth * MAX_OSSIA_WIDTH;
  return staves.filter(({ left, right }) => right - left > limit || left - marginX < limit);
}

function findGapsBetweenStaves(image, allStaves) {
  const staves = removeOssias(allStaves);
  return staves.slice(1).flatMap((lowerStaff, upperIndex) => {
    const upperStaff = staves[upperIndex];
    if (areInOneSystem(image, upperStaff, lowerStaff)) return [];
    return findLightestRow(image, {
      top: upperStaff.bottom,
      bottom: lowerStaff.top,
      left: Math.min(upperStaff.left, lowerStaff.left),
      right: Math.max(upperStaff.right, lowerStaff.right),
    });
  });
}

function findGapsBetweenTextLines(image) {
  const margin = Math.round(image.width * TEXT_MARGIN);
  const box = { top: 0, bottom: image.height - 1, left: margin, right: image.width - 1 - margin };
  return listRuns(countRowInk(image, box), (count) => count <= image.width * MAX_BLANK_ROW_INK)
    .filter(({ start, end }) => start > 0 && end - start >= image.width * MIN_TEXT_GAP_HEIGHT)
    .map(({ start, end }) => {
      const offset = Math.min(end - start, image.width * OUTER_GAP_RANGE) / 2;
      return (start + offset) / image.height;
    });
}

/**
 * Returns, for each gap between two systems, the y fraction of its lightest row. `pixels` has one
 * grey byte for each pixel, and 0 is black. A page without staves has no systems.
 *
 * @example findSystemGaps({ pixels, width: 600, height: 777 }) // [0.39, 0.67]
 */
export function findSystemGaps(greyImage) {
  const image = measureInk(greyImage);
  return findGapsBetweenStaves(image, findStaves(image));
}

/**
 * Returns the y fractions where a page can be split without cutting through anything: the gaps
 * between systems, and one above and one below the music. On a page without staves, such as a
 * lyric sheet, they are the gaps between its lines.
 *
 * @example findSplitLines({ pixels, width: 600, height: 777 }) // [0.15, 0.39, 0.67, 0.92]
 */
export function findSplitLines(greyImage) {
  const image = measureInk(greyImage);
  const staves = findStaves(image);
  if (staves.length === 0) return findGapsBetweenTextLines(image);

  const range = Math.round(image.width * OUTER_GAP_RANGE);
  const [firstStaff, lastStaff] = [staves[0], staves.at(-1)];
  return [
    findLightestRow(image, {
      ...firstStaff,
      top: Math.max(0, firstStaff.top - range),
      bottom: firstStaff.top,
    }),
    ...findGapsBetweenStaves(image, staves),
    findLightestRow(image, {
      ...lastStaff,
      top: lastStaff.bottom,
      bottom: Math.min(image.height - 1, lastStaff.bottom + range),
    }),
  ];
}
