import { drawFrame } from './drawFrame';
import { Drawing } from './Drawing';
import { drawCrossStaffBeams, drawNotes, listNoteheads } from './drawNotes';
import { drawInnerSymbols, drawOuterSymbols } from './drawNoteSymbols';
import { drawGlissando, drawSlur, listSlurredEntries } from './drawSlurs';
import { drawStaffMarks } from './drawStaffMarks';
import { drawSystemMarks } from './drawSystemMarks';
import { drawTies } from './drawTies';
import { drawTuplets } from './drawTuplets';
import { positionBars } from './fitSystem';
import { isCrossStaff } from './listEntries';
import { DOWN, STAFF_HEIGHT, STAFF_SPACE, UP } from './metrics';
import { placeBox, placeShapes } from './placeShapes';
import { drawSignatures, getChangedSignatures } from './signatures';
import { listSystemSpans } from './systemSpans';

const MIN_ROW_DISTANCE = STAFF_HEIGHT + 6 * STAFF_SPACE;
const ROW_CLEARANCE = 1.2 * STAFF_SPACE;

/** Returns a height, in staff spaces, that no system of `rowCount` staves is under. */
export function getMinSystemSpaces(rowCount) {
  return ((rowCount - 1) * MIN_ROW_DISTANCE + STAFF_HEIGHT) / STAFF_SPACE;
}

function drawBars(view, bars, drawings) {
  for (const bar of bars) {
    drawSignatures(bar.signatures, bar.x, drawings);
    drawNotes(bar, drawings);
    bar.entries.forEach((entry) => drawInnerSymbols(entry, drawings[entry.rowIndex]));
  }
  const { measureIndex, mergedCount, x, width } = bars.at(-1);
  drawSignatures(getChangedSignatures(view, measureIndex + mergedCount), x + width, drawings);
  drawings.forEach((drawing, rowIndex) => drawTies(bars, rowIndex, drawing));
}

/** Returns the system's slurs, shortest first, each with the entries under it. */
function listSlurs(view, bars, spans) {
  return spans
    .filter(({ type }) => type === 'slur')
    .sort((first, second) => first.right - first.left - (second.right - second.left))
    .map((slur) => ({
      slur,
      entries: listSlurredEntries(slur, bars),
      usesStoredDirections: view.rows[slur.rowIndex].usesStoredDirections,
    }));
}

function drawMarkings(view, bars, spans, drawings, staffWidth) {
  const entries = bars.flatMap((bar) => bar.entries);
  const sungRowIndexes = new Set(
    entries.filter(({ syllables }) => syllables).map(({ homeRowIndex }) => homeRowIndex),
  );
  for (const span of spans.filter(({ type }) => type === 'glissando'))
    drawGlissando(span, drawings[span.rowIndex]);
  bars.forEach((bar) => drawTuplets(bar, drawings, sungRowIndexes));
  for (const entry of entries.filter(
    ({ note }) => note.symbols || note.auxiliaries || note.fingerings,
  )) {
    drawOuterSymbols(entry, drawings[entry.rowIndex], view.rows[entry.rowIndex].indexInPart > 0);
  }
  drawings.forEach((drawing, rowIndex) => {
    drawStaffMarks(
      { bars, spans, rowIndex, isSung: sungRowIndexes.has(rowIndex), width: staffWidth },
      drawing,
    );
  });
}

/** Keeps room between two staves for the stems and beam that will join them. */
function reserveCrossStaffSpace(bars, drawings) {
  for (const { group } of bars
    .flatMap(({ beams }) => beams)
    .filter((beam) => isCrossStaff(beam.group))) {
    const [left, right] = [group[0].x, group.at(-1).x + group.at(-1).width];
    for (const { rowIndex, top, bottom, stemDirection } of group) {
      const y = stemDirection === UP ? top + STAFF_SPACE : bottom - STAFF_SPACE;
      drawings[rowIndex].skyline.addBox(left, y, right, y);
    }
  }
}

function listTextBoxes(drawings, rowYs) {
  return drawings
    .flatMap(({ textBoxes }, index) =>
      textBoxes.map(({ left, top, right, bottom }) => ({
        left,
        right,
        top: rowYs[index] + top,
        bottom: rowYs[index] + bottom,
      })),
    )
    .sort((first, second) => first.top - second.top);
}

function stackRows(drawings) {
  const rowYs = [0];
  for (let index = 1; index < drawings.length; index += 1) {
    const distance = drawings[index - 1].skyline.getTouchingDistance(drawings[index].skyline);
    rowYs.push(rowYs[index - 1] + Math.max(MIN_ROW_DISTANCE, distance + ROW_CLEARANCE));
  }
  return rowYs;
}

/**
 * Draws built measures as one system. Each row is drawn by itself, and the rows are then stacked as
 * closely as their ink allows. `width` and the result's `top` and `bottom` are in page units, from
 * the first top line. A system whose notes cannot fit `width` is drawn smaller.
 */
export function drawSystem(view, bars, { width, staffSpace, justification, showsMeasureNumber }) {
  const nominalScale = staffSpace / STAFF_SPACE;
  const { indent, staffWidth, minWidth } = positionBars(
    view,
    bars,
    width / nominalScale,
    justification,
  );
  const drawings = view.rows.map(() => new Drawing(staffWidth));
  const spans = listSystemSpans(view, bars);

  drawBars(view, bars, drawings);
  reserveCrossStaffSpace(bars, drawings);
  const slurs = listSlurs(view, bars, spans);
  const originYs = drawings.map(() => 0);
  for (const { slur, entries, usesStoredDirections } of slurs.filter(
    (item) => !isCrossStaff(item.entries),
  )) {
    const drawing = drawings[entries[0]?.rowIndex ?? slur.rowIndex];
    drawSlur(slur, entries, { drawing, rowYs: originYs, usesStoredDirections });
  }
  drawMarkings(view, bars, spans, drawings, staffWidth);
  drawSystemMarks({ bars, width: staffWidth, showsMeasureNumber }, drawings[0]);

  const rowYs = stackRows(drawings);
  const frame = new Drawing(staffWidth);
  drawFrame({ view, bars, rowYs, staffWidth, textBoxes: listTextBoxes(drawings, rowYs) }, frame);
  bars.forEach((bar) => drawCrossStaffBeams(bar, rowYs, frame));
  for (const { slur, entries, usesStoredDirections } of slurs.filter((item) =>
    isCrossStaff(item.entries),
  )) {
    drawSlur(slur, entries, { drawing: frame, rowYs, usesStoredDirections });
  }

  const layers = [
    { drawing: frame, y: 0 },
    ...drawings.map((drawing, index) => ({ drawing, y: rowYs[index] })),
  ];
  const listEdges = (side) => layers.map(({ drawing, y }) => y + drawing.skyline.getEdge(side));
  const scale = Math.min(nominalScale, width / minWidth);
  return {
    bars,
    layers,
    rowYs,
    indent,
    scale,
    minWidth: minWidth * nominalScale,
    top: Math.min(...listEdges(UP)) * scale,
    bottom: Math.max(...listEdges(DOWN)) * scale,
  };
}

/**
 * Returns the page `shapes` and `noteheads` of a drawn system whose first top line lies at `y`, and
 * the `origin` that converts its other boxes.
 */
export function placeSystem({ layers, indent, scale }, x, y) {
  const origin = { x: x + indent * scale, y, scale };
  const getLayerOrigin = (layer) => ({ ...origin, y: y + layer.y * scale });
  return {
    origin,
    shapes: layers.flatMap((layer) => placeShapes(layer.drawing.shapes, getLayerOrigin(layer))),
    noteheads: layers.flatMap((layer) => {
      const layerOrigin = getLayerOrigin(layer);
      return listNoteheads(layer.drawing.shapes).map((box) => placeBox(box, layerOrigin));
    }),
  };
}
