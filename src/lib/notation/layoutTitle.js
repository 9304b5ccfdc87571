import { measureText } from '../glyphs/measureText';
import { wrapParagraphs } from './engraver/stackText';

const TITLE_SIZE = 32;
const CREDIT_SIZE = 15;
const LINE_SPACING = 1.25;

function layoutLines(text, { x, top, maxWidth, size, font, align }) {
  const lines = wrapParagraphs(text, font, size, maxWidth);
  const width = Math.max(0, ...lines.map((line) => measureText(line, font, size)));
  const fittedSize = size * Math.min(1, maxWidth / width);
  const shapes = lines.map((line, index) => {
    const y = top + fittedSize * (1 + index * LINE_SPACING);
    return { type: 'text', text: line, x, y, size: fittedSize, font, align };
  });
  return { shapes, bottom: top + lines.length * fittedSize * LINE_SPACING };
}

/**
 * Lays out the heading of a first page: the title centred, then the style at the left and the
 * composer at the right.
 *
 * @example layoutTitle({ title: 'Air' }, { left: 50, right: 950, top: 40 }).bottom // 86
 */
export function layoutTitle({ title, composer, styleLabel }, { left, right, top }) {
  const width = right - left;
  const heading = layoutLines(title ?? '', {
    x: left + width / 2,
    top,
    maxWidth: width,
    size: TITLE_SIZE,
    font: 'bold',
    align: 'center',
  });
  const credit = { top: heading.bottom + 6, maxWidth: width * 0.48, size: CREDIT_SIZE };
  const style = layoutLines(styleLabel ?? '', {
    ...credit,
    x: left,
    font: 'italic',
    align: 'left',
  });
  const author = layoutLines(composer ?? '', {
    ...credit,
    x: right,
    font: 'regular',
    align: 'right',
  });
  return {
    shapes: [...heading.shapes, ...style.shapes, ...author.shapes],
    bottom: Math.max(style.bottom, author.bottom),
  };
}
