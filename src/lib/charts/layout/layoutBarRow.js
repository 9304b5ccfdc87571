import { BARLINE_WIDTHS, drawBarline, layoutTimeSig } from './barlines';
import { drawBarSlots, hasRhythmSlash, RHYTHM_BOTTOM } from './barSlots';
import { describeBars } from './describeBars';
import { BAR_HEIGHT, CONTENT_LEFT, CONTENT_WIDTH } from './pageMetrics';
import { translateShape } from './primitives';
import { drawRowMarks } from './rowMarks';

const LEFT_PADDING = 14;
const RIGHT_PADDING = 10;
const BOTTOM_PADDING = 11;
const TIME_SIG_GAP = 8;

// "| %% | |" is one sign across two bars, which replaces the barline between them.
function spansNextBar(bar, nextBar) {
  return (
    bar.slots.length === 1 &&
    bar.slots[0].barCount === 2 &&
    bar.endStyle === 'single' &&
    nextBar?.slots.length === 0 &&
    !nextBar.opensRepeat
  );
}

// Returns the width that the time signature takes inside the bar: none at the start of a row,
// where it stands in the margin.
function drawTimeSig(shapes, timeSig, { left, contentLeft, isFirstInRow }, scale) {
  const layout = layoutTimeSig(timeSig, scale);
  const x = isFirstInRow ? left - TIME_SIG_GAP - layout.width : contentLeft - TIME_SIG_GAP;
  for (const shape of layout.shapes) shapes.push(translateShape(shape, x, 0));
  return isFirstInRow ? 0 : layout.width;
}

function drawBar(shapes, row, index, context) {
  const { bar, column, startStyle, timeSig, ending } = row[index];
  const { scale, barsPerRow } = context;
  const width = CONTENT_WIDTH / barsPerRow;
  const left = CONTENT_LEFT + column * width;
  const right = left + width;
  const isFirstInRow = index === 0;
  const isSpanning = spansNextBar(bar, row[index + 1]?.bar);

  const hasStartBarline = isFirstInRow || startStyle === 'repeat';
  if (hasStartBarline) drawBarline(shapes, startStyle, left, 1, scale);
  if (!isSpanning) drawBarline(shapes, bar.endStyle, right, -1, scale);

  let contentLeft = left + LEFT_PADDING + (hasStartBarline ? BARLINE_WIDTHS[startStyle] * 0.8 : 0);
  if (timeSig)
    contentLeft += drawTimeSig(shapes, timeSig, { left, contentLeft, isFirstInRow }, scale);
  const span = {
    left: contentLeft,
    right: right - RIGHT_PADDING - BARLINE_WIDTHS[bar.endStyle],
    centerX: isSpanning ? right : left + width / 2,
  };
  const slotPositions = drawBarSlots(shapes, bar, span, context);
  return { bar, ending, left, right, span, slotPositions };
}

/** Lays out one row from `planBarRows` as a block whose y = 0 is the top of the barlines. */
export function layoutBarRow(row, context) {
  const { scale, layoutChord } = context;
  const shapes = [];
  const cells = row.map((_, index) => drawBar(shapes, row, index, context));
  const bars = row.map(({ bar }) => bar);
  const hasRhythm = bars.some(({ slots }) => slots.some(hasRhythmSlash));
  return {
    kind: 'bars',
    shapes,
    top: drawRowMarks(shapes, cells, context),
    bottom: ((hasRhythm ? RHYTHM_BOTTOM : BAR_HEIGHT) + BOTTOM_PADDING) * scale,
    description: describeBars(bars, layoutChord),
    anchors: cells.map(({ bar: { sourceStart, sourceEnd }, left, right }) => ({
      x: left,
      y: 0,
      width: right - left,
      height: BAR_HEIGHT * scale,
      sourceStart,
      sourceEnd,
    })),
  };
}
