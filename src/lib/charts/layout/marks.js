// A mark is what stands above a row of bars: `{ shapes, width }`, drawn from x = 0 and upward from
// y = 0.
import { measureText } from '../../glyphs/measureText';
import { CONTENT_WIDTH } from './pageMetrics';
import { createRect, createSymbol, fitTextSize, measureSymbol, wrapText } from './primitives';
import { SYMBOLS } from './symbols';

const TEXT_SIZE = 21;
const TEXT_RISE = 3;
const SECTION_SIZE = 32;
const SECTION_TEXT_SIZE = 22;
const SECTION_PADDING = 9;

const SIGNS = {
  segno: { character: SYMBOLS.segno, size: 40, rise: 1 },
  coda: { character: SYMBOLS.coda, size: 35, rise: 4 },
  fermata: { character: SYMBOLS.fermata, size: 58, rise: 0 },
};

/** Returns the mark for a section label: a filled box. */
export function createSectionMark(label, scale) {
  const height = SECTION_SIZE * scale;
  const padding = 2 * SECTION_PADDING * scale;
  const size = fitTextSize(label, {
    font: 'bold',
    size: SECTION_TEXT_SIZE * scale,
    maxWidth: CONTENT_WIDTH - padding,
  });
  const width = label.length === 1 ? height : measureText(label, 'bold', size) + padding;
  const text = { type: 'text', text: label, font: 'bold', align: 'center', color: 'background' };
  return {
    width,
    shapes: [
      { ...createRect(0, -height, width, height), radius: 5 * scale },
      { ...text, size, x: width / 2, y: -height / 2 + size * 0.365 },
    ],
  };
}

/** Returns a mark for each wrapped line of text. The last is first, so it takes the lowest lane. */
export function createTextMarks(label, font, scale) {
  const size = TEXT_SIZE * scale;
  return wrapText(label, { font, size, maxWidth: CONTENT_WIDTH })
    .reverse()
    .map((text) => ({
      width: measureText(text, font, size),
      isStaffText: font === 'italic',
      shapes: [{ type: 'text', text, x: 0, y: -TEXT_RISE * scale, size, font }],
    }));
}

function createSignMark(name, scale) {
  const { character, size, rise } = SIGNS[name];
  return {
    width: measureSymbol(character, size * scale),
    shapes: [createSymbol(character, 0, -rise * scale, size * scale)],
  };
}

/** Returns the marks for a section, a sign, a fermata, a jump or staff text. */
export function createTokenMarks(token, scale) {
  switch (token.kind) {
    case 'section':
      return [createSectionMark(token.label, scale)];
    case 'sign':
      return [createSignMark(token.sign, scale)];
    case 'fermata':
      return [createSignMark('fermata', scale)];
    case 'jump':
      return [
        ...createTextMarks(token.label, 'bold', scale),
        ...(token.sign ? [createSignMark(token.sign, scale)] : []),
      ];
    default:
      return createTextMarks(token.label, 'italic', scale);
  }
}
