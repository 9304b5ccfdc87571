import { wrapText } from '../charts/layout/primitives';

export const PAGE_MARGIN = 60;

const LINE_SPACING = 1.2;
// The baseline of a line lies this many em under its top.
const BASELINE_OFFSET = 0.96;

/** Returns the baseline of the first line of a text block. */
export function getFirstBaseline(top, size) {
  return top + size * BASELINE_OFFSET;
}

/**
 * Wraps `text` to `maxWidth` from `top` down, and returns `{ shapes, bottom }`. Empty text takes no
 * height. The remaining options are fields of a text shape.
 *
 * @example layoutTextBlock('Avalon', { x: 0, top: 0, maxWidth: 500, font: 'bold', size: 50 }).bottom // 60
 */
export function layoutTextBlock(text, { top, maxWidth, ...style }) {
  const lines = text ? wrapText(text.trim(), { ...style, maxWidth }) : [];
  const lineHeight = style.size * LINE_SPACING;
  const shapes = lines.map((line, index) => ({
    type: 'text',
    text: line,
    y: getFirstBaseline(top + index * lineHeight, style.size),
    ...style,
  }));
  return { shapes, bottom: top + lines.length * lineHeight };
}
