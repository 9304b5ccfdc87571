// The lines of a system: staves, barlines, braces and brackets, and the part names before them.
import { measureText } from '../../glyphs/measureText';
import { measureGlyphs } from './Drawing';
import { GLYPHS } from './glyphs';
import { STAFF_HEIGHT, STAFF_LINE_THICKNESS, STAFF_SPACE } from './metrics';
import { wrapParagraphs } from './stackText';

const THIN_WIDTH = 1.6;
const THICK_WIDTH = 5;
const LINE_GAP = 4;
const DOT_WIDTH = 4;
const BRACE_WIDTH = 12;
const PART_NAME_SIZE = 16;
const PART_NAME_GAP = 22;
const MAX_PART_NAME_WIDTH = 110;
// Some files repeat the full name as the abbreviation, which would narrow every system.
const MAX_ABBREVIATION_LENGTH = 10;

// With more parts than this, a staff cannot be told by its position alone.
const MAX_UNNAMED_PART_COUNT = 4;
const MAX_SHORT_NAME_LENGTH = 12;

// The strokes of each barline, from left to right.
const BARLINE_STROKES = {
  single: ['thin'],
  double: ['thin', 'thin'],
  final: ['thin', 'thick'],
  repeatEnd: ['dots', 'thin', 'thick'],
  repeatStart: ['thick', 'thin', 'dots'],
  dashed: ['dashed'],
  none: [],
};
const STROKE_WIDTHS = { thin: THIN_WIDTH, thick: THICK_WIDTH, dots: DOT_WIDTH, dashed: THIN_WIDTH };

/** Returns the width of a model barline, or of 'repeatStart'. */
export function getBarlineWidth(barline = 'single') {
  const strokes = BARLINE_STROKES[barline];
  return Math.max(
    0,
    strokes.reduce((sum, stroke) => sum + STROKE_WIDTHS[stroke] + LINE_GAP, -LINE_GAP),
  );
}

/** Returns the runs of neighbouring rows that share a key, each with its `top` and `bottom`. */
function groupRows(rows, rowYs, getKey) {
  const groups = [];
  rows.forEach(({ part }, rowIndex) => {
    const key = getKey(part);
    if (groups.length === 0 || groups.at(-1).key !== key)
      groups.push({ key, part, top: rowYs[rowIndex], rowYs: [] });
    groups.at(-1).bottom = rowYs[rowIndex] + STAFF_HEIGHT;
    groups.at(-1).rowYs.push(rowYs[rowIndex]);
  });
  return groups;
}

/** Returns the [top, bottom] pieces of a vertical line at `x` that pass no text. */
function splitAroundText(x, top, bottom, textBoxes) {
  const pieces = [];
  let y = top;
  for (const box of textBoxes) {
    if (box.left > x + THICK_WIDTH || box.right < x || box.top < top || box.bottom > bottom)
      continue;
    if (box.top > y) pieces.push([y, box.top]);
    y = Math.max(y, box.bottom);
  }
  return [...pieces, [y, bottom]];
}

function drawStroke(drawing, stroke, x, { top, bottom, rowYs, textBoxes = [] }) {
  if (stroke === 'dots') {
    for (const y of rowYs.flatMap((rowY) => [rowY + 1.5 * STAFF_SPACE, rowY + 2.5 * STAFF_SPACE])) {
      drawing.addGlyphs(GLYPHS.repeatDot, x, y);
    }
  } else if (stroke === 'dashed') {
    for (let y = top + 2; y < bottom; y += STAFF_SPACE) drawing.addRect(x, y, THIN_WIDTH, 6);
  } else {
    const overshoot = STAFF_LINE_THICKNESS / 2;
    for (const [startY, endY] of splitAroundText(
      x,
      top - overshoot,
      bottom + overshoot,
      textBoxes,
    )) {
      drawing.addRect(x, startY, STROKE_WIDTHS[stroke], endY - startY);
    }
  }
}

function drawBarline(drawing, barline, startX, partGroups) {
  let x = startX;
  for (const stroke of BARLINE_STROKES[barline]) {
    for (const group of partGroups) drawStroke(drawing, stroke, x, group);
    x += STROKE_WIDTHS[stroke] + LINE_GAP;
  }
}

function drawBarlines(drawing, bars, partGroups) {
  bars.forEach((bar, index) => {
    const { barline = 'single', measure, signatures, notesX, x, endX } = bar;
    // A repeat that opens on a barline shares its thick stroke with it, or replaces a thin one.
    const isOnBarline = index > 0 && signatures.width === 0;
    if (measure.repeatStart) {
      const repeatX = isOnBarline ? x - THICK_WIDTH : notesX - getBarlineWidth('repeatStart');
      drawBarline(drawing, 'repeatStart', repeatX, partGroups);
    }
    const nextBar = bars[index + 1];
    const isReplaced =
      nextBar?.measure.repeatStart && nextBar.signatures.width === 0 && barline !== 'repeatEnd';
    if (!isReplaced) drawBarline(drawing, barline, endX, partGroups);
  });
}

function drawBrace(drawing, { top, bottom }) {
  const size = bottom - top;
  const scaleX = BRACE_WIDTH / measureGlyphs(GLYPHS.brace, size).width;
  drawing.addShape({
    type: 'glyph',
    font: 'music',
    character: GLYPHS.brace,
    x: -BRACE_WIDTH - 3,
    y: bottom,
    size,
    scaleX,
  });
}

function drawBracket(drawing, { top, bottom }, x) {
  drawing.addRect(x, top - 3, THICK_WIDTH, bottom - top + 6);
  drawing.addGlyphs(GLYPHS.bracketTop, x, top - 2);
  drawing.addGlyphs(GLYPHS.bracketBottom, x, bottom + 2);
}

/** Returns a name's first word and its final number: 'Clarinet 2' for 'Clarinet in A 2'. */
function shortenName(name) {
  return name.split(' ')[0] + (/ (?:\d+|[IVX]+)$/.exec(name)?.[0] ?? '');
}

function getShortName(view, { name, abbreviation }) {
  if (abbreviation?.length <= MAX_ABBREVIATION_LENGTH) return abbreviation;
  if (view.parts.length <= MAX_UNNAMED_PART_COUNT) return '';
  return name.length <= MAX_SHORT_NAME_LENGTH ? name : shortenName(name);
}

/** Full names open the score and short ones follow. A single part needs neither. */
function layoutPartName(view, part, isFirstSystem) {
  const shownName = isFirstSystem ? part.name : getShortName(view, part);
  const name = view.parts.length > 1 ? shownName : '';
  const lines = wrapParagraphs(name, 'regular', PART_NAME_SIZE, MAX_PART_NAME_WIDTH).slice(0, 3);
  const width = Math.max(0, ...lines.map((line) => measureText(line, 'regular', PART_NAME_SIZE)));
  const size = PART_NAME_SIZE * Math.min(1, MAX_PART_NAME_WIDTH / width);
  return { lines, size, width: Math.min(width, MAX_PART_NAME_WIDTH) };
}

/** Returns the room that part names take before a system. */
export function getIndent(view, isFirstSystem) {
  const width = Math.max(
    ...view.parts.map((part) => layoutPartName(view, part, isFirstSystem).width),
  );
  return width > 0 ? width + PART_NAME_GAP : 0;
}

function drawPartName(drawing, { lines, size }, { top, bottom }) {
  lines.forEach((line, index) => {
    const x = -PART_NAME_GAP - measureText(line, 'regular', size);
    const y = (top + bottom) / 2 + size * (0.35 + 1.15 * (index - (lines.length - 1) / 2));
    drawing.addText(line, x, y, size, 'regular');
  });
}

/**
 * Draws the frame of a system whose rows lie at `rowYs`. Barlines run through each part,
 * and break for `textBoxes`, which are sorted from the top.
 */
export function drawFrame({ view, bars, rowYs, staffWidth, textBoxes }, drawing) {
  for (const rowY of rowYs) {
    for (let y = rowY; y <= rowY + STAFF_HEIGHT + 1; y += STAFF_SPACE) {
      drawing.addRect(0, y - STAFF_LINE_THICKNESS / 2, staffWidth, STAFF_LINE_THICKNESS);
    }
  }
  const partGroups = groupRows(view.rows, rowYs, (part) => part.id);
  drawBarlines(
    drawing,
    bars,
    partGroups.map((group) => ({ ...group, textBoxes })),
  );
  if (rowYs.length > 1)
    drawStroke(drawing, 'thin', 0, { top: 0, bottom: rowYs.at(-1) + STAFF_HEIGHT });

  const brackets = groupRows(view.rows, rowYs, (part) =>
    part.staffCount > 1 ? undefined : part.bracketIndex,
  );
  for (const group of brackets) {
    if (group.key !== undefined && group.rowYs.length > 1)
      drawBracket(drawing, group, -THICK_WIDTH - LINE_GAP);
  }
  for (const group of partGroups) {
    if (group.rowYs.length > 1) drawBrace(drawing, group);
    drawPartName(drawing, layoutPartName(view, group.part, bars[0].measureIndex === 0), group);
  }
}
