// A wider image is reduced by a whole factor: more pixels add time and no accuracy.
const MAX_WIDTH = 1300;
// Paper brightness is measured in tiles, because a photo is not lit evenly.
const TILES_PER_ROW = 12;
const PAPER_SAMPLE_STEP = 3;
const PAPER_PERCENTILE = 0.85;

function reduceImage({ pixels, width, height }) {
  const factor = Math.ceil(width / MAX_WIDTH);
  if (factor <= 1) return { pixels, width, height };
  const reducedWidth = Math.floor(width / factor);
  const reducedHeight = Math.floor(height / factor);
  const sums = new Float32Array(reducedWidth * reducedHeight);
  for (let y = 0; y < reducedHeight * factor; y++) {
    const rowStart = Math.floor(y / factor) * reducedWidth;
    for (let x = 0; x < reducedWidth * factor; x++) {
      sums[rowStart + Math.floor(x / factor)] += pixels[y * width + x] / (factor * factor);
    }
  }
  return { pixels: sums, width: reducedWidth, height: reducedHeight };
}

function measurePaperBrightness({ pixels, width }, { left, top, right, bottom }) {
  const histogram = new Uint32Array(256);
  let sampleCount = 0;
  for (let y = top; y < bottom; y += PAPER_SAMPLE_STEP) {
    for (let x = left; x < right; x += PAPER_SAMPLE_STEP) {
      histogram[Math.floor(pixels[y * width + x])]++;
      sampleCount++;
    }
  }
  let brightness = 0;
  for (let count = histogram[0]; count < sampleCount * PAPER_PERCENTILE;) {
    count += histogram[++brightness];
  }
  return Math.max(1, brightness);
}

/**
 * Converts grey pixels (0 is black) to ink: 0 for the paper around a pixel, up to 255 for black.
 * A large image is reduced, so use the returned size.
 *
 * @example measureInk({ pixels, width: 600, height: 800 }) // { ink, width: 600, height: 800 }
 */
export function measureInk(sourceImage) {
  const image = reduceImage(sourceImage);
  const { pixels, width, height } = image;
  const ink = new Uint8ClampedArray(width * height);
  const tileSize = Math.max(1, Math.ceil(width / TILES_PER_ROW));
  for (let top = 0; top < height; top += tileSize) {
    for (let left = 0; left < width; left += tileSize) {
      const right = Math.min(width, left + tileSize);
      const bottom = Math.min(height, top + tileSize);
      const gain = 255 / measurePaperBrightness(image, { left, top, right, bottom });
      for (let y = top; y < bottom; y++) {
        for (let index = y * width + left, end = y * width + right; index < end; index++) {
          ink[index] = 255 - pixels[index] * gain;
        }
      }
    }
  }
  return { ink, width, height };
}

/**
 * Returns each run of consecutive values that satisfy `isIncluded`. `end` is inclusive.
 *
 * @example listRuns([0, 3, 4, 0], (value) => value > 0) // [{ start: 1, end: 2 }]
 */
export function listRuns(values, isIncluded) {
  const runs = [];
  for (let index = 0; index < values.length; index++) {
    if (!isIncluded(values[index])) continue;
    const lastRun = runs.at(-1);
    if (lastRun?.end === index - 1) lastRun.end = index;
    else runs.push({ start: index, end: index });
  }
  return runs;
}
