import { listRuns, measureInk } from './measureInk';

// The shadow of a scan's edge lies within this fraction of the width from each side.
const SIDE_MARGIN = 0.03;
// Fainter pixels are paper grain or compression noise.
const MIN_VISIBLE_INK = 25;
// Title and footer have tall bands beside them, so only this middle part of the height is searched.
const SEARCH_TOP = 0.2;
const SEARCH_BOTTOM = 0.8;
// A band that is less than this fraction of the tallest one lies inside a system.
const MIN_RELATIVE_HEIGHT = 0.7;

function listRowInkCounts({ ink, width, height }) {
  const margin = Math.round(width * SIDE_MARGIN);
  return Array.from({ length: height }, (_, y) => {
    let count = 0;
    for (let x = margin; x < width - margin; x++) {
      if (ink[y * width + x] >= MIN_VISIBLE_INK) count++;
    }
    return count;
  });
}

/**
 * Returns the y fractions of the tallest blank bands around the middle of a page. It estimates the
 * gaps between systems from an image that is too small for `findSplitLines` to see staves in.
 *
 * @example findBlankBands({ pixels, width: 150, height: 212 }) // [0.39, 0.67]
 */
export function findBlankBands(greyImage) {
  const image = measureInk(greyImage);
  const top = Math.round(image.height * SEARCH_TOP);
  const counts = listRowInkCounts(image).slice(top, Math.round(image.height * SEARCH_BOTTOM));
  const lowestCount = Math.min(...counts);
  const bands = listRuns(counts, (count) => count === lowestCount);
  const getHeight = ({ start, end }) => end - start + 1;
  const minHeight = Math.max(...bands.map(getHeight)) * MIN_RELATIVE_HEIGHT;
  return bands
    .filter((band) => getHeight(band) >= minHeight)
    .map(({ start, end }) => (top + (start + end + 1) / 2) / image.height);
}
