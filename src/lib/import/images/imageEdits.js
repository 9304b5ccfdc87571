import { moveCropEdge, WHOLE_PAGE_BOX } from '../../viewer/cropBoxes';

// Crop boxes here are fractions of the rotated image.
const MIN_BOX_FRACTION = 0.1;
const PNG_COLOR_TYPE_INDEX = 25;
const PNG_ALPHA_FLAG = 4;

/** @example getRotatedSize({ width: 4, height: 3 }, 90) // { width: 3, height: 4 } */
export function getRotatedSize({ width, height }, rotationDegrees) {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/**
 * Returns the `rotationDegrees` and `cropBox` of a page after a clockwise quarter turn. The box
 * stays on the same part of the image.
 *
 * @example rotatePage({ rotationDegrees: 270, cropBox: null }).rotationDegrees // 0
 */
export function rotatePage({ rotationDegrees, cropBox }) {
  return {
    rotationDegrees: (rotationDegrees + 90) % 360,
    cropBox: cropBox && {
      left: 1 - cropBox.bottom,
      top: cropBox.left,
      right: 1 - cropBox.top,
      bottom: cropBox.right,
    },
  };
}

/**
 * Moves the corner where `xEdge` and `yEdge` meet. The box stays inside the image and keeps a
 * minimum size.
 *
 * @example moveCorner(WHOLE_PAGE_BOX, { xEdge: 'left', yEdge: 'top' }, { x: 0.2, y: -1 }).left // 0.2
 */
export function moveCorner(box, { xEdge, yEdge }, offset) {
  const movedBox = moveCropEdge(box, xEdge, box[xEdge] + offset.x, MIN_BOX_FRACTION);
  return moveCropEdge(movedBox, yEdge, box[yEdge] + offset.y, MIN_BOX_FRACTION);
}

/**
 * Returns the pixel operations for an image that is already rotated: the `crop`
 * rectangle, and the `outputSize`, whose longer side is at most `maxSidePixels`.
 *
 * @example planImageEdit({ width: 80, height: 40 }, { maxSidePixels: 20 }).outputSize // { width: 20, height: 10 }
 */
export function planImageEdit({ width, height }, { cropBox, maxSidePixels }) {
  const box = cropBox ?? WHOLE_PAGE_BOX;
  const originX = Math.floor(box.left * width);
  const originY = Math.floor(box.top * height);
  const crop = {
    originX,
    originY,
    width: Math.ceil(box.right * width) - originX,
    height: Math.ceil(box.bottom * height) - originY,
  };
  const scale = Math.min(1, maxSidePixels / Math.max(crop.width, crop.height));
  const scaleSide = (side) => Math.max(1, Math.round(side * scale));
  return { crop, outputSize: { width: scaleSide(crop.width), height: scaleSide(crop.height) } };
}

/**
 * Returns the format to store an image in, from its first bytes. Notation programs export black
 * notes on a transparent PNG, which would become an all-black JPEG.
 *
 * @example chooseImageFormat(jpegBytes) // 'jpeg'
 */
export function chooseImageFormat(headBytes) {
  const isPng = String.fromCharCode(...headBytes.subarray(1, 4)) === 'PNG';
  const hasAlpha = (headBytes[PNG_COLOR_TYPE_INDEX] & PNG_ALPHA_FLAG) !== 0;
  const hasTransparentColor = String.fromCharCode(...headBytes).includes('tRNS');
  return isPng && (hasAlpha || hasTransparentColor) ? 'png' : 'jpeg';
}
