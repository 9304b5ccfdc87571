import { BAR_HEIGHT } from './pageMetrics';
import { createDot, createRect, createSymbol, measureSymbol } from './primitives';
import { SYMBOLS, TIME_SIG_DIGITS } from './symbols';

const THIN_WIDTH = 2.2;
const THICK_WIDTH = 6;
const LINE_GAP = 4;
const DOT_RADIUS = 3.8;
const DOT_OFFSET_X = 19;
const DOT_OFFSET_Y = 12;
const WING_SIZE = 38;

const TIME_SIG_SIZE = 72;
const MAX_TIME_SIG_WIDTH = 44;

/** How far each barline style reaches into its bar. */
export const BARLINE_WIDTHS = { single: 0, double: 7, final: 11, repeat: 21 };

/**
 * Appends a barline at `x`. It grows into the bar that it belongs to: `direction` is 1 at the
 * bar's start and -1 at its end.
 */
export function drawBarline(shapes, style, x, direction, scale) {
  const height = BAR_HEIGHT * scale;
  const outerEdge = x - (direction * THIN_WIDTH) / 2;
  const drawLine = (offset, width) => {
    const left = direction > 0 ? outerEdge + offset : outerEdge - offset - width;
    shapes.push(createRect(left, 0, width, height));
  };

  const outerWidth = style === 'repeat' || style === 'final' ? THICK_WIDTH : THIN_WIDTH;
  drawLine(0, outerWidth);
  if (style !== 'single') drawLine(outerWidth + LINE_GAP, THIN_WIDTH);
  if (style !== 'repeat') return;

  const dotX = outerEdge + direction * DOT_OFFSET_X;
  shapes.push(
    createDot(dotX, height / 2 - DOT_OFFSET_Y * scale, DOT_RADIUS),
    createDot(dotX, height / 2 + DOT_OFFSET_Y * scale, DOT_RADIUS),
  );
  const wingSize = WING_SIZE * Math.min(scale, 1);
  const createWing = (character, y) => createSymbol(character, outerEdge, y, wingSize, direction);
  // A negative scaleX mirrors the wings of a closing repeat.
  shapes.push(
    createWing(SYMBOLS.repeatWingTop, 1),
    createWing(SYMBOLS.repeatWingBottom, height - 1),
  );
}

function listDigitSymbols(numberText) {
  return [...numberText].map((digit) => TIME_SIG_DIGITS[digit]);
}

function measureDigits(symbols, size) {
  return symbols.reduce((width, symbol) => width + measureSymbol(symbol, size), 0);
}

/** Returns `{ shapes, width }` for a time signature that starts at x = 0. */
export function layoutTimeSig(timeSig, scale) {
  const size = TIME_SIG_SIZE * scale;
  const rows = timeSig.split('/').map(listDigitSymbols);
  const naturalWidth = Math.max(...rows.map((symbols) => measureDigits(symbols, size)));
  const scaleX = Math.min(1, MAX_TIME_SIG_WIDTH / naturalWidth);
  const shapes = rows.flatMap((symbols, rowIndex) => {
    const y = BAR_HEIGHT * scale * (0.25 + rowIndex / 2);
    const left = (naturalWidth - measureDigits(symbols, size)) / 2;
    return symbols.map((symbol, index) => {
      const x = left + measureDigits(symbols.slice(0, index), size);
      return createSymbol(symbol, x * scaleX, y, size, scaleX);
    });
  });
  return { shapes, width: naturalWidth * scaleX };
}
