function getEdges({ x, y, width, height }) {
  return {
    left: Math.min(x, x + width),
    right: Math.max(x, x + width),
    bottom: Math.min(y, y + height),
    top: Math.max(y, y + height),
  };
}

function intersectEdges(first, second) {
  return {
    left: Math.max(first.left, second.left),
    right: Math.min(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
    top: Math.min(first.top, second.top),
  };
}

/**
 * Returns the area of a pdf-lib page that viewers show, in unrotated PDF coordinates, and the
 * clockwise rotation that they apply: 0, 90, 180 or 270.
 *
 * @example getVisibleBox(page) // { left: 0, bottom: 0, width: 595, height: 842, rotationDegrees: 0 }
 */
export function getVisibleBox(page) {
  const mediaEdges = getEdges(page.getMediaBox());
  const cropEdges = intersectEdges(mediaEdges, getEdges(page.getCropBox()));
  // Viewers ignore a CropBox that lies outside the MediaBox.
  const isCropValid = cropEdges.right > cropEdges.left && cropEdges.top > cropEdges.bottom;
  const { left, right, bottom, top } = isCropValid ? cropEdges : mediaEdges;
  if (right === left || top === bottom) throw new Error('MediaBox must have an area, received 0');
  const rotationDegrees = ((page.getRotation().angle % 360) + 360) % 360;
  return { left, bottom, width: right - left, height: top - bottom, rotationDegrees };
}
