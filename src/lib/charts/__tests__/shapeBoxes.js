import { getGlyph } from '../../glyphs/getGlyph';
import { measureText } from '../../glyphs/measureText';

const CAP_HEIGHT = 0.73;
const ALIGN_FRACTIONS = { left: 0, center: 0.5, right: 1 };

/** Returns the box of a shape's ink. Text counts from its baseline to the top of its capitals. */
export function getShapeBox(shape) {
  const { type, x, y, size } = shape;
  if (type === 'rect') return { left: x, right: x + shape.width, top: y, bottom: y + shape.height };
  if (type === 'text') {
    const width = measureText(shape.text.trimEnd(), shape.font, size);
    const left = x - width * ALIGN_FRACTIONS[shape.align ?? 'left'];
    return { left, right: left + width, top: y - size * CAP_HEIGHT, bottom: y };
  }
  const { xMin, xMax, yMin, yMax } = getGlyph(shape.font, shape.character);
  const xs = [xMin, xMax].map((value) => x + value * size * shape.scaleX);
  return {
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: y - yMax * size,
    bottom: y - yMin * size,
  };
}

function isLettering({ type, font, color }) {
  return color !== 'background' && (type === 'text' || font === 'chord');
}

/** Returns each pair of a letter or text and another shape whose boxes overlap by over 2 units. */
export function findOverlaps(shapes) {
  const entries = shapes
    .filter(({ color }) => color !== 'background' && color !== 'error')
    .map((shape) => ({ shape, ...getShapeBox(shape) }));
  return entries.flatMap((first, index) =>
    entries
      .slice(index + 1)
      .filter(
        (second) =>
          (isLettering(first.shape) || isLettering(second.shape)) &&
          Math.min(first.right, second.right) - Math.max(first.left, second.left) > 2 &&
          Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > 2,
      )
      .map((second) => [first.shape, second.shape]),
  );
}
