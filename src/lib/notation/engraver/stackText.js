import { measureText } from '../../glyphs/measureText';
import { wrapWords } from '../../glyphs/wrapWords';
import { TEXT_ASCENT, TEXT_DESCENT } from './Drawing';
import { UP } from './metrics';

const TEXT_GAP = 6;
const SIDE_MARGIN = 4;

/** Breaks text at its newlines, and at spaces wherever a line would exceed `maxWidth`. */
export function wrapParagraphs(text, font, size, maxWidth) {
  return text
    .split('\n')
    .flatMap((paragraph) =>
      wrapWords(paragraph.split(' ').filter(Boolean), { font, size, maxWidth }),
    );
}

/** Returns the baseline at which a box of this ascent and descent clears the ink on `side`. */
export function findBaseline(drawing, side, { left, right, ascent, descent }) {
  const edgeY = drawing.skyline.getEdge(side, left - SIDE_MARGIN, right + SIDE_MARGIN);
  return side === UP ? edgeY - TEXT_GAP - descent : edgeY + TEXT_GAP + ascent;
}

/** Draws text outside the ink on `side`, from `x` or as far left as it takes to end by `maxX`. */
export function stackText(drawing, text, { x, maxX, side, size, font }) {
  const lines = wrapParagraphs(text, font, size, maxX);
  const widestLine = Math.max(0, ...lines.map((line) => measureText(line, font, size)));
  const fittedSize = Math.min(size, (size * maxX) / widestLine);
  const width = Math.min(widestLine, maxX);
  const left = Math.min(x, maxX - width);
  const lineHeight = fittedSize * 1.2;
  const baselineY = findBaseline(drawing, side, {
    left,
    right: left + width,
    ascent: fittedSize * TEXT_ASCENT,
    descent: fittedSize * TEXT_DESCENT + (lines.length - 1) * lineHeight,
  });
  lines.forEach((line, index) =>
    drawing.addText(line, left, baselineY + index * lineHeight, fittedSize, font),
  );
}
