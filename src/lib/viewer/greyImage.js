// A capture whose lightest and darkest pixels differ by less than this holds no music.
const MIN_CONTRAST = 16;

/**
 * Converts RGBA bytes to one grey byte for each pixel. Transparent pixels count as white paper.
 *
 * @example convertToGreyImage(new Uint8Array([0, 0, 0, 255]), 1, 1).pixels // Uint8Array [0]
 */
export function convertToGreyImage(rgbaBytes, width, height) {
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index += 1) {
    const offset = index * 4;
    const grey = (rgbaBytes[offset] + 2 * rgbaBytes[offset + 1] + rgbaBytes[offset + 2]) / 4;
    pixels[index] = 255 - ((255 - grey) * rgbaBytes[offset + 3]) / 255;
  }
  return { pixels, width, height };
}

/**
 * Returns whether an image is one flat colour, as a failed screen capture is.
 *
 * @example isUniformImage({ pixels: new Uint8Array([255, 254]) }) // true
 */
export function isUniformImage({ pixels }) {
  return !pixels.some((grey) => Math.abs(grey - pixels[0]) >= MIN_CONTRAST);
}
