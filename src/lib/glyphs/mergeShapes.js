import { getGlyph, GLYPH_UNITS_PER_EM } from './getGlyph';

const DEFAULT_COLOR = 'foreground';
const STEPS_PER_UNIT = 100;
const MAX_CACHED_OUTLINE_COUNT = 2000;

const scaledOutlineCache = new Map();

function roundCoordinate(value) {
  return Math.round(value * STEPS_PER_UNIT) / STEPS_PER_UNIT;
}

// Relative commands let one string serve at every position. Points are rounded before they are
// subtracted, so rounding errors do not add up along a contour.
function scaleOutline(outline, scaleX, scaleY) {
  const scales = [scaleX * STEPS_PER_UNIT, scaleY * STEPS_PER_UNIT];
  let currentPoint = [0, 0];
  let contourStart = currentPoint;
  return outline.replace(/([A-Z])([^A-Z]*)/g, (_, command, argumentText) => {
    if (command === 'Z') {
      currentPoint = contourStart;
      return 'z';
    }
    const coordinates = argumentText
      .split(' ')
      .map((value, index) => Math.round(value * scales[index % 2]));
    const offsets = coordinates.map(
      (value, index) => (value - currentPoint[index % 2]) / STEPS_PER_UNIT,
    );
    currentPoint = coordinates.slice(-2);
    if (command === 'M') contourStart = currentPoint;
    return command.toLowerCase() + offsets.join(' ');
  });
}

function getGlyphPathData({ font, character, x, y, size, scaleX = 1 }) {
  const cacheKey = `${font} ${character} ${size} ${scaleX}`;
  let outline = scaledOutlineCache.get(cacheKey);
  if (outline === undefined) {
    const scale = size / GLYPH_UNITS_PER_EM;
    outline = scaleOutline(getGlyph(font, character)?.outline ?? '', scale * scaleX, scale);
    if (scaledOutlineCache.size >= MAX_CACHED_OUTLINE_COUNT) scaledOutlineCache.clear();
    scaledOutlineCache.set(cacheKey, outline);
  }
  return outline && `M${roundCoordinate(x)} ${roundCoordinate(y)}${outline}`;
}

function getRectPathData(rect) {
  const width = roundCoordinate(Math.abs(rect.width));
  const height = roundCoordinate(Math.abs(rect.height));
  const left = roundCoordinate(Math.min(rect.x, rect.x + rect.width));
  const top = roundCoordinate(Math.min(rect.y, rect.y + rect.height));
  if (!rect.radius) return `M${left} ${top}h${width}v${height}h${-width}z`;

  const radius = roundCoordinate(Math.min(rect.radius, width / 2, height / 2));
  const innerWidth = roundCoordinate(width - 2 * radius);
  const innerHeight = roundCoordinate(height - 2 * radius);
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${roundCoordinate(left + radius)} ${top}h${innerWidth}${arc} ${radius} ${radius}` +
    `v${innerHeight}${arc} ${-radius} ${radius}h${-innerWidth}${arc} ${-radius} ${-radius}` +
    `v${-innerHeight}${arc} ${radius} ${-radius}z`
  );
}

function getPathData(shape) {
  if (shape.type === 'glyph') return getGlyphPathData(shape);
  return shape.type === 'rect' ? getRectPathData(shape) : shape.d;
}

/**
 * Merges a display list into a few SVG paths, because each drawn element is a native view.
 *
 * `paths` are `{ d, color, opacity, strokeWidth }`, to be painted in order: shapes of one style
 * share the path of the first of them. A path with a `strokeWidth` is stroked with round caps and
 * joins, and any other is filled. `texts` are the text shapes with `color` and `align` filled in,
 * to be painted over the paths. A glyph that the table lacks draws nothing.
 *
 * @example mergeShapes([{ type: 'rect', x: 0, y: 0, width: 4, height: 2 }]).paths[0].d // 'M0 0h4v2h-4z'
 */
export function mergeShapes(shapes) {
  const pathsByStyle = new Map();
  const texts = [];
  for (const shape of shapes) {
    const { type, font, color = DEFAULT_COLOR, opacity = 1, strokeWidth } = shape;
    if (type === 'text') {
      texts.push({ ...shape, color, align: shape.align ?? 'left' });
      continue;
    }
    // Fonts and rectangles wind in different directions. In one path their overlap would be a hole.
    const styleKey = `${font ?? type} ${color} ${opacity} ${strokeWidth}`;
    const path = pathsByStyle.get(styleKey);
    if (path) path.d += getPathData(shape);
    else pathsByStyle.set(styleKey, { d: getPathData(shape), color, opacity, strokeWidth });
  }
  return { paths: [...pathsByStyle.values()].filter(({ d }) => d), texts };
}
