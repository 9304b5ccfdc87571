import { PAGE_WIDTH } from '../../constants/pageColors';
import { measureText } from '../glyphs/measureText';
import { clamp } from '../numbers';
import { createCueSymbolShapes, findCueSymbol, measureCueSymbol } from './cueSymbols';

// Lengths are multiples of the cue's text size.
const STAMP_EM = 2.6;
const LABEL_HEIGHT = 1.9;
const LABEL_PADDING = 0.65;
const LABEL_RADIUS = 0.5;
const LABEL_SYMBOL_EM = 2.1;
const MAX_LABEL_SYMBOL_HEIGHT = 1.25;
const SYMBOL_GAP = 0.45;
const BASELINE_OFFSET = 0.36;
const POINTER_SIZE = 0.45;
const POINTER_INSET = 1.6;
const PAGE_MARGIN = 6;

function layoutStamp(symbol, { x, y }, { width: textSize, color }) {
  const size = textSize * STAMP_EM;
  const { width, height } = measureCueSymbol(symbol);
  return {
    shapes: createCueSymbolShapes(symbol, { x, y, size, color }),
    bounds: {
      x: x - (width * size) / 2,
      y: y - (height * size) / 2,
      width: width * size,
      height: height * size,
    },
  };
}

/** Returns the symbol's em and width inside a label, for a text size of 1. */
function measureLabelSymbol(symbol) {
  const { width, height } = measureCueSymbol(symbol);
  const em = Math.min(LABEL_SYMBOL_EM, MAX_LABEL_SYMBOL_HEIGHT / height);
  return { em, width: width * em };
}

function createPointer({ x, y }, bounds, size) {
  const halfWidth = POINTER_SIZE * size;
  const inset = LABEL_RADIUS * size + halfWidth;
  const baseX = clamp(x, bounds.x + inset, bounds.x + bounds.width - inset);
  const baseY = y > bounds.y ? bounds.y + bounds.height : bounds.y;
  const d = `M${baseX - halfWidth} ${baseY}L${x} ${y}L${baseX + halfWidth} ${baseY}Z`;
  return { type: 'path', d, color: 'cue' };
}

function layoutLabel(symbol, position, { text, width: textSize }) {
  const symbolSize = symbol && measureLabelSymbol(symbol);
  const textOffset = LABEL_PADDING + (symbol ? symbolSize.width + SYMBOL_GAP : 0);
  const unitWidth = textOffset + measureText(text, 'bold', 1) + LABEL_PADDING;
  const size = Math.min(textSize, (PAGE_WIDTH - 2 * PAGE_MARGIN) / unitWidth);
  const width = unitWidth * size;
  const height = LABEL_HEIGHT * size;

  const topWhenAbove = position.y - POINTER_SIZE * size - height;
  const left = position.x - Math.min(POINTER_INSET * size, width / 2);
  const bounds = {
    x: clamp(left, PAGE_MARGIN, PAGE_WIDTH - PAGE_MARGIN - width),
    y: topWhenAbove >= 0 ? topWhenAbove : position.y + POINTER_SIZE * size,
    width,
    height,
  };
  const centerY = bounds.y + height / 2;
  const symbolShapes = symbol
    ? createCueSymbolShapes(symbol, {
        x: bounds.x + (LABEL_PADDING + symbolSize.width / 2) * size,
        y: centerY,
        size: symbolSize.em * size,
        color: 'cueText',
      })
    : [];

  const shapes = [
    { type: 'rect', ...bounds, radius: LABEL_RADIUS * size, color: 'cue' },
    createPointer(position, bounds, size),
    ...symbolShapes,
    {
      type: 'text',
      text,
      x: bounds.x + textOffset * size,
      y: centerY + BASELINE_OFFSET * size,
      size,
      font: 'bold',
      color: 'cueText',
    },
  ];
  return { shapes, bounds };
}

/**
 * Lays out a cue at a position in composed page units. A symbol alone is stamped there in the cue's
 * colour. Text goes in a label that points at the position and stays on the page.
 *
 * @example layoutCue({ text: 'Watch', cueSymbol: 'glasses', width: 20 }, { x: 300, y: 400 })
 * // { shapes, bounds }
 */
export function layoutCue(cue, position) {
  const symbol = findCueSymbol(cue.cueSymbol);
  return symbol && !cue.text
    ? layoutStamp(symbol, position, cue)
    : layoutLabel(symbol, position, { ...cue, text: cue.text ?? '' });
}
