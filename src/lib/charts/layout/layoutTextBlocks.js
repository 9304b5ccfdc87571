import { measureText } from '../../glyphs/measureText';
import { clamp } from '../../numbers';
import { createSectionMark } from './marks';
import { CONTENT_LEFT, CONTENT_WIDTH } from './pageMetrics';
import { translateShape } from './primitives';

const TABLATURE_SIZE = 24;
const MIN_TABLATURE_SIZE = 16;
const MIN_COLUMNS_PER_SYSTEM = 12;
const TABLATURE_LINE_SPACING = 1.2;
const TABLATURE_PADDING = 8;
const SECTION_HEIGHT = 46;
const SECTION_BOTTOM_PADDING = 4;

/** Lays out the label above lyrics or tablature as a block. */
export function layoutSectionLabel({ label }, { textScale }) {
  const baseline = (SECTION_HEIGHT - SECTION_BOTTOM_PADDING) * textScale;
  const { shapes } = createSectionMark(label, textScale);
  return {
    kind: 'section',
    shapes: shapes.map((shape) => translateShape(shape, CONTENT_LEFT, baseline)),
    top: 0,
    bottom: SECTION_HEIGHT * textScale,
    description: `[${label}]`,
    anchors: [],
  };
}

/**
 * Lays out consecutive tablature lines as one monospaced block. Lines that are too wide even at
 * the smallest size are all cut at the same column and continue below.
 */
export function layoutTablature(lines, { textScale }) {
  const columnCount = lines.reduce((count, { text }) => Math.max(count, text.length), 1);
  const columnAdvance = measureText('-', 'mono', 1);
  // A remark beside the frets can hold characters that are wider than a column.
  const extraAdvance = lines.reduce(
    (advance, { text }) =>
      Math.max(advance, measureText(text, 'mono', 1) - text.length * columnAdvance),
    0,
  );
  const fittingSize = CONTENT_WIDTH / (columnCount * columnAdvance + extraAdvance);
  const size = textScale * clamp(fittingSize / textScale, MIN_TABLATURE_SIZE, TABLATURE_SIZE);
  const columnsPerSystem = Math.max(
    MIN_COLUMNS_PER_SYSTEM,
    Math.floor((CONTENT_WIDTH / size - extraAdvance) / columnAdvance + 1e-6),
  );
  const lineHeight = size * TABLATURE_LINE_SPACING;

  const shapes = [];
  let bottom = TABLATURE_PADDING;
  for (let column = 0; column < columnCount; column += columnsPerSystem) {
    if (column > 0) bottom += lineHeight;
    for (const line of lines) {
      const text = line.text.slice(column, column + columnsPerSystem);
      shapes.push({ type: 'text', text, x: CONTENT_LEFT, y: bottom + size, size, font: 'mono' });
      bottom += lineHeight;
    }
  }
  return {
    kind: 'tablature',
    shapes,
    top: 0,
    bottom: bottom + TABLATURE_PADDING,
    description: lines.map(({ text }) => text).join('\n'),
    anchors: lines.map(({ sourceStart, sourceEnd }, index) => ({
      x: CONTENT_LEFT,
      y: TABLATURE_PADDING + index * lineHeight,
      width: CONTENT_WIDTH,
      height: lineHeight,
      sourceStart,
      sourceEnd,
    })),
  };
}
