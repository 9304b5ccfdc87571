import { clamp } from '../numbers';

/** A crop box holds its edges as fractions of the page. */
export const WHOLE_PAGE_BOX = { left: 0, top: 0, right: 1, bottom: 1 };

// A smaller box would be magnified beyond what a PDF view draws sharply.
const MIN_CROP_SIZE = 0.2;

/**
 * Returns `box` with `edge` at `value`, kept inside the page and `minSize` from the opposite edge.
 *
 * @example moveCropEdge(WHOLE_PAGE_BOX, 'left', 0.95).left // 0.8
 */
export function moveCropEdge(box, edge, value, minSize = MIN_CROP_SIZE) {
  const [min, max] = {
    left: [0, box.right - minSize],
    top: [0, box.bottom - minSize],
    right: [box.left + minSize, 1],
    bottom: [box.top + minSize, 1],
  }[edge];
  return { ...box, [edge]: clamp(clamp(value, min, max), 0, 1) };
}

/**
 * Returns the crop box around `contentBox`, which is null for a blank page.
 *
 * @example fitCropBox({ left: 0.1, top: 0.1, right: 0.9, bottom: 0.15 }).bottom // 0.3
 */
export function fitCropBox(contentBox) {
  return Object.entries(contentBox ?? {}).reduce(
    (box, [edge, value]) => moveCropEdge(box, edge, value),
    WHOLE_PAGE_BOX,
  );
}

/**
 * Returns the form in which a score stores `cropBoxes`: without whole pages, and null when empty.
 *
 * @example compactCropBoxes({ 0: WHOLE_PAGE_BOX }) // null
 */
export function compactCropBoxes(cropBoxes) {
  const entries = Object.entries(cropBoxes).filter(([, box]) =>
    Object.keys(box).some((edge) => box[edge] !== WHOLE_PAGE_BOX[edge]),
  );
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}
