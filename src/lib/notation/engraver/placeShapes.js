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
  if (shape.type === 'rect') return { ...shape, ...placeBox(shape, origin) };
  return {
    ...shape,
    x: roundCoordinate(x + shape.x * scale),
    y: roundCoordinate(y + shape.y * scale),
    size: roundCoordinate(shape.size * scale),
  };
}

/** Converts a Drawing's shapes to page shapes. `origin` is `{ x, y, scale }`. */
export function placeShapes(shapes, origin) {
  return shapes.map((shape) => placeShape(shape, origin));
}
