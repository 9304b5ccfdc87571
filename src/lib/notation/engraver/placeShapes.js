function roundCoordinate(value) {
  return Math.round(value * 100) / 100;
}

function formatSegments(segments, { x, y, scale }) {
  let pathData = '';
  for (const segment of segments) {
    pathData += segment[0];
    for (let index = 1; index < segment.length; index += 2) {
      const pointX = roundCoordinate(x + segment[index] * scale);
      const pointY = roundCoordinate(y + segment[index + 1] * scale);
      pathData += `${index > 1 ? ' ' : ''}${pointX} ${pointY}`;
    }
  }
  return pathData;
}

/** Converts a box in engraver units to page units. `origin` is `{ x, y, scale }`. */
export function placeBox(box, { x, y, scale }) {
  return {
    x: roundCoordinate(x + box.x * scale),
    y: roundCoordinate(y + box.y * scale),
    width: roundCoordinate(box.width * scale),
    height: roundCoordinate(box.height * scale),
  };
}

function placeShape(shape, origin) {
  const { x, y, scale } = origin;
  if (shape.type === 'path') {
    const path = { type: 'path', d: formatSegments(shape.segments, origin), color: shape.color };
    if (shape.strokeWidth) path.strokeWidth = roundCoordinate(shape.strokeWidth * scale);
    return path;
  }
  const { type, font, color } = shape;
  const placedX = roundCoordinate(x + shape.x * scale);
  const placedY = roundCoordinate(y + shape.y * scale);
  if (type === 'rect') {
    const width = roundCoordinate(shape.width * scale);
    return {
      type,
      x: placedX,
      y: placedY,
      width,
      height: roundCoordinate(shape.height * scale),
      color,
    };
  }
  const size = roundCoordinate(shape.size * scale);
  return type === 'text'
    ? { type, text: shape.text, x: placedX, y: placedY, size, font, color }
    : {
        type,
        font,
        character: shape.character,
        x: placedX,
        y: placedY,
        size,
        scaleX: shape.scaleX,
        color,
      };
}

/** Converts a Drawing's shapes to page shapes. `origin` is `{ x, y, scale }`. */
export function placeShapes(shapes, origin) {
  return shapes.map((shape) => placeShape(shape, origin));
}
