const LINE_SPACING = 5;

/**
 * Returns a 600 × 800 grey page, `{ pixels, width, height }`, with black `[x, y, width, height]`
 * boxes on it. `getPaper(x, y)` gives the paper's brightness.
 */
export function createGreyImage(boxes, getPaper = () => 255) {
  const [width, height] = [600, 800];
  const pixels = Uint8Array.from({ length: width * height }, (_, index) =>
    getPaper(index % width, Math.floor(index / width)),
  );
  for (const [x, y, boxWidth, boxHeight] of boxes) {
    for (let row = y; row < y + boxHeight; row++) {
      pixels.fill(0, row * width + x, row * width + x + boxWidth);
    }
  }
  return { pixels, width, height };
}

/** Returns the boxes of a staff that is 21 pixels tall. */
export function listStaffBoxes(top, { left = 50, width = 500 } = {}) {
  return [0, 1, 2, 3, 4].map((lineIndex) => [left, top + lineIndex * LINE_SPACING, width, 1]);
}
