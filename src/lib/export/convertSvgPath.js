const ARGUMENT_COUNTS = { M: 2, L: 2, H: 1, V: 1, C: 6, Q: 4, A: 7, Z: 0 };
const COMMAND_PATTERN = /([a-df-z])([^a-df-z]*)/gi;
const NUMBER_PATTERN = /-?(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?/g;
const QUARTER_TURN = Math.PI / 2;

/**
 * Formats operands for a PDF content stream, which has no exponent notation.
 *
 * @example formatNumbers([1 / 3, 2e-9]) // '0.3333 0'
 */
export function formatNumbers(values) {
  return values.map((value) => Math.round(value * 1e4) / 1e4).join(' ');
}

function convertQuadraticCurve([startX, startY], [controlX, controlY, endX, endY]) {
  const blendCoordinate = (value, control) => value + ((control - value) * 2) / 3;
  const firstControl = [blendCoordinate(startX, controlX), blendCoordinate(startY, controlY)];
  return [
    ...firstControl,
    blendCoordinate(endX, controlX),
    blendCoordinate(endY, controlY),
    endX,
    endY,
  ];
}

/** Returns the cubic curves of a circular arc, one for each quarter turn. */
function convertArc([startX, startY], [endX, endY], [givenRadius, , , isLarge, isClockwise]) {
  const chordLength = Math.hypot(endX - startX, endY - startY);
  if (chordLength === 0) return [];
  const radius = Math.max(givenRadius, chordLength / 2);
  const side = isLarge === isClockwise ? -1 : 1;
  const offset = (side * Math.sqrt(radius ** 2 - (chordLength / 2) ** 2)) / chordLength;
  const centerX = (startX + endX) / 2 - (endY - startY) * offset;
  const centerY = (startY + endY) / 2 + (endX - startX) * offset;

  const smallSweep = 2 * Math.asin(chordLength / 2 / radius);
  const sweep = (isLarge ? 2 * Math.PI - smallSweep : smallSweep) * (isClockwise ? 1 : -1);
  const curveCount = Math.max(1, Math.round(Math.abs(sweep) / QUARTER_TURN));
  const step = sweep / curveCount;
  const handleLength = (4 / 3) * Math.tan(step / 4) * radius;
  const getPoint = (angle, tangentOffset) => [
    centerX + radius * Math.cos(angle) - tangentOffset * Math.sin(angle),
    centerY + radius * Math.sin(angle) + tangentOffset * Math.cos(angle),
  ];
  const startAngle = Math.atan2(startY - centerY, startX - centerX);
  return Array.from({ length: curveCount }, (_, index) => {
    const angle = startAngle + index * step;
    return [
      ...getPoint(angle, handleLength),
      ...getPoint(angle + step, -handleLength),
      ...getPoint(angle + step, 0),
    ];
  });
}

/** Returns the absolute points of a command's arguments as `[x, y, x, y, …]`. */
function resolvePoints(type, values, origin, currentPoint) {
  if (type === 'H') return [origin[0] + values[0], currentPoint[1]];
  if (type === 'V') return [currentPoint[0], origin[1] + values[0]];
  const coordinates = type === 'A' ? values.slice(-2) : values;
  return coordinates.map((value, index) => value + origin[index % 2]);
}

function listCurves(type, currentPoint, points, values) {
  if (type === 'A') return convertArc(currentPoint, points, values);
  return [type === 'Q' ? convertQuadraticCurve(currentPoint, points) : points];
}

/**
 * Converts SVG path data to PDF path operators. Arcs must be circular. pdf-lib's `drawSvgPath` is
 * not used, because it writes a quadratic curve with the `v` operator, which distorts it.
 *
 * @example convertSvgPath('M0 0h4v2z') // '0 0 m\n4 0 l\n4 2 l\nh'
 */
export function convertSvgPath(pathData) {
  const operators = [];
  let currentPoint = [0, 0];
  let contourStart = currentPoint;

  for (const [, command, argumentText] of pathData.matchAll(COMMAND_PATTERN)) {
    const type = command.toUpperCase();
    const argumentCount = ARGUMENT_COUNTS[type];
    if (argumentCount === undefined) {
      throw new RangeError(`pathData command must be one of MLHVCQAZ, received ${command}`);
    }
    if (type === 'Z') {
      operators.push('h');
      currentPoint = contourStart;
      continue;
    }
    const numbers = (argumentText.match(NUMBER_PATTERN) ?? []).map(Number);
    for (let offset = 0; offset < numbers.length; offset += argumentCount) {
      const values = numbers.slice(offset, offset + argumentCount);
      const origin = command === type ? [0, 0] : currentPoint;
      const points = resolvePoints(type, values, origin, currentPoint);
      if (type === 'M' && offset === 0) {
        operators.push(`${formatNumbers(points)} m`);
        contourStart = points;
      } else if (argumentCount <= 2) {
        operators.push(`${formatNumbers(points)} l`);
      } else {
        for (const curve of listCurves(type, currentPoint, points, values)) {
          operators.push(`${formatNumbers(curve)} c`);
        }
      }
      currentPoint = points.slice(-2);
    }
  }
  return operators.join('\n');
}
