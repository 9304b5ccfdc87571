import { layoutChordSymbol } from '../../charts/layoutChordSymbol';
import { drawDynamics } from './drawDynamics';
import { measureGlyphs } from './Drawing';
import { drawLyrics } from './drawLyrics';
import { formatDynamic, GLYPHS, OCTAVE_GLYPHS } from './glyphs';
import { CHORD_SIZE, DOWN, NOTEHEAD_WIDTH, THIN_LINE_THICKNESS, UP, WORDS_SIZE } from './metrics';
import { findBaseline, stackText } from './stackText';
import { getTickX } from './systemSpans';

const SIGN_SIZE = 32;
const DASH_LENGTH = 5;
const MIN_CHORD_BASELINE_Y = -17;

function drawOctaveLine({ octaves, left, right, endsHere }, drawing) {
  const side = octaves > 0 ? UP : DOWN;
  const label = OCTAVE_GLYPHS[octaves];
  const { width, ascent, descent } = measureGlyphs(label, SIGN_SIZE);
  const endX = Math.max(right + (endsHere ? NOTEHEAD_WIDTH + 3 : 0), left + width + DASH_LENGTH);
  const baselineY = findBaseline(drawing, side, { left, right: endX, ascent, descent });
  const lineY = side === UP ? baselineY - ascent + 2 : baselineY;
  drawing.addGlyphs(label, left - 2, baselineY, SIGN_SIZE);
  for (let x = endX - DASH_LENGTH; x >= left + width; x -= 2 * DASH_LENGTH) {
    drawing.addRect(x, lineY, DASH_LENGTH, THIN_LINE_THICKNESS);
  }
  if (endsHere) drawing.addRect(endX, side === UP ? lineY : lineY - 7, THIN_LINE_THICKNESS, 8);
}

function drawTrillLine({ left, right, startsHere, startEntry }, drawing) {
  const hasSign = startsHere && startEntry?.note.symbols?.includes('trill');
  const { width, ascent } = measureGlyphs(GLYPHS.trillWiggle);
  const startX = left + (hasSign ? 19 : 0);
  const count = Math.max(1, Math.floor((right - startX) / width));
  const endX = startX + count * width;
  // The line continues from the middle of the sign, unless a later note rises above that.
  const signY = hasSign ? drawing.skyline.getEdge(UP, left, left + NOTEHEAD_WIDTH) + 16 : Infinity;
  const freeY = findBaseline(drawing, UP, { left: startX + 6, right: endX, ascent, descent: -2 });
  drawing.addGlyphs(GLYPHS.trillWiggle.repeat(count), startX, Math.min(signY, freeY));
}

function drawPedalMarks(marks, drawing) {
  if (marks.length === 0) return;
  const { ascent, descent } = measureGlyphs(GLYPHS.pedal, SIGN_SIZE);
  const extent = { left: marks[0].x, right: marks.at(-1).x + SIGN_SIZE, ascent, descent };
  const baselineY = findBaseline(drawing, DOWN, extent);
  let freeX = 0;
  for (const { type, x } of marks) {
    const { width } = measureGlyphs(GLYPHS[type], SIGN_SIZE);
    // A release is written just before the note on which the pedal is up.
    const left = Math.max(freeX, type === 'pedal' ? x - 4 : x - width - 6);
    drawing.addGlyphs(GLYPHS[type], left, baselineY, SIGN_SIZE);
    freeX = left + width + 2;
  }
}

/** Chord symbols share one baseline along the system. */
function drawChordSymbols(marks, drawing) {
  let freeX = 0;
  const symbols = marks.map(({ text, x }) => {
    const left = Math.max(freeX, x - 1);
    const { shapes, width } = layoutChordSymbol(text, { x: left, y: 0, size: CHORD_SIZE });
    freeX = left + width + 8;
    const extent = { left, right: left + width, ascent: 0, descent: text.includes('/') ? 4 : 0 };
    return { shapes, baselineY: findBaseline(drawing, UP, extent) };
  });
  const baselineY = Math.min(MIN_CHORD_BASELINE_Y, ...symbols.map((symbol) => symbol.baselineY));
  for (const shape of symbols.flatMap(({ shapes }) => shapes)) {
    drawing.addShape({ ...shape, y: shape.y + baselineY });
  }
}

/** Returns whether a beam between this row and the one on `side` lies between `left` and `right`. */
function hasCrossStaffBeam(bars, rowIndex, side, { left, right }) {
  const otherRowIndex = side === DOWN ? rowIndex + 1 : rowIndex - 1;
  const hasRow = (group, index) => group.some((entry) => entry.rowIndex === index);
  return bars.some(({ beams }) =>
    beams.some(
      ({ group }) =>
        group[0].x <= right &&
        group.at(-1).x >= left &&
        hasRow(group, rowIndex) &&
        hasRow(group, otherRowIndex),
    ),
  );
}

/** Draws what is written around one staff, from the inside out. */
export function drawStaffMarks({ bars, spans, rowIndex, isSung, width }, drawing) {
  // A beam between two staves leaves no room there, so a dynamic goes to the other side.
  function getDynamicSide({ isBelow, x, left = x, right = x + NOTEHEAD_WIDTH }) {
    const side = (isBelow ?? !isSung) ? DOWN : UP;
    return hasCrossStaffBeam(bars, rowIndex, side, { left, right }) ? -side : side;
  }
  const marks = bars
    .flatMap(
      (bar) =>
        bar.measure.staves[rowIndex].marks?.map((mark) => ({
          ...mark,
          x: getTickX(bar, mark.tick),
        })) ?? [],
    )
    .sort((first, second) => first.x - second.x);
  const listMarks = (...types) => marks.filter(({ type }) => types.includes(type));
  const listSpans = (...types) =>
    spans.filter((span) => span.rowIndex === rowIndex && types.includes(span.type));

  listSpans('trill').forEach((span) => drawTrillLine(span, drawing));
  listSpans('octave').forEach((span) => drawOctaveLine(span, drawing));
  const dynamics = listMarks('dynamic').map((mark) => ({ ...mark, side: getDynamicSide(mark) }));
  drawDynamics(
    dynamics.filter(({ text }) => formatDynamic(text)),
    listSpans('crescendo', 'diminuendo').map((span) => ({ ...span, side: getDynamicSide(span) })),
    drawing,
  );
  drawLyrics(bars, rowIndex, drawing);
  drawChordSymbols(listMarks('chord'), drawing);
  for (const { text, x, isBelow, side } of [
    ...dynamics.filter((mark) => !formatDynamic(mark.text)),
    ...listMarks('words'),
  ]) {
    stackText(drawing, text, {
      x,
      maxX: width,
      side: side ?? (isBelow ? DOWN : UP),
      size: WORDS_SIZE,
      font: 'italic',
    });
  }
  drawPedalMarks(listMarks('pedal', 'pedalUp'), drawing);
}
