import { Stem } from 'vexflow/core';

import { getGlyph } from '../../glyphs/getGlyph';
import { formatSimultaneousEntries } from './createVexNotes';
import { measureGlyphs } from './Drawing';
import { formatLargeNumber, GLYPHS } from './glyphs';
import { isCrossStaff } from './listEntries';
import { DOWN, getPositionY, STAFF_HEIGHT, STAFF_SPACE, THIN_LINE_THICKNESS, UP } from './metrics';
import { createStave, drawElement } from './vexflowContext';

const NOTEHEAD_PATTERN = /[\uE0A0-\uE0F4\uE100-\uE10A]/;
const MAX_BEAM_SLOPE = 0.22;
const MAX_BEAM_RISE = STAFF_SPACE;
const MULTI_REST_MARGIN = 16;

/** A beam follows its outer notes, and lies flat when an inner note is nearer to it than both. */
function getBeamSlope(group) {
  const direction = group[0].stemDirection;
  const heights = group
    .filter(({ note }) => note.heads)
    .map(({ positions }) => Math.max(...positions.map((position) => position * direction)));
  const [first, last] = [heights[0], heights.at(-1)];
  if (heights.slice(1, -1).some((height) => height >= Math.max(first, last))) return 0;
  const width = Math.max(1, group.at(-1).column.x - group[0].column.x);
  const rise = Math.min((Math.abs(last - first) * STAFF_SPACE) / 4, MAX_BEAM_RISE);
  return -direction * Math.sign(last - first) * Math.min(rise / width, MAX_BEAM_SLOPE);
}

function setBeamSlope(vexBeam, slope) {
  Object.assign(vexBeam.renderOptions, { minSlope: slope, maxSlope: slope, contourSlope: true });
}

function getGlyphBox({ font, character, x, y, size }) {
  const { xMin, xMax, yMin, yMax } = getGlyph(font, character);
  return {
    x: x + xMin * size,
    y: y - yMax * size,
    width: (xMax - xMin) * size,
    height: (yMax - yMin) * size,
  };
}

/** Sets `x`, `width`, `top`, `bottom` (with the stem), `headTop` and `headBottom` on an entry. */
function measureEntry(entry) {
  const { vexNote, note, positions } = entry;
  entry.x = vexNote.getNoteHeadBeginX();
  entry.width = vexNote.getGlyphWidth();
  if (note.heads) {
    entry.headTop = getPositionY(Math.max(...positions) + 1);
    entry.headBottom = getPositionY(Math.min(...positions) - 1);
  } else {
    const { ascent, descent } = measureGlyphs(vexNote.getGlyphProps().codeHead);
    entry.headTop = vexNote.getYs()[0] - ascent;
    entry.headBottom = vexNote.getYs()[0] + descent;
  }
  entry.hasStem = Boolean(note.heads) && note.value > 1 && note.stem !== 'none';
  entry.stemTipY = entry.hasStem ? vexNote.getStemExtents().topY : entry.headTop;
  entry.top = Math.min(entry.headTop, entry.stemTipY);
  entry.bottom = Math.max(entry.headBottom, entry.stemTipY);
}

function centerMeasureRest(entry, { notesX, endX }) {
  const { tickContext } = formatSimultaneousEntries([entry]);
  tickContext.setX((notesX + endX - entry.vexNote.getGlyphWidth()) / 2);
}

function drawMultiRest({ notesX, endX, mergedCount }, drawing) {
  const [left, right] = [notesX + MULTI_REST_MARGIN, endX - MULTI_REST_MARGIN];
  const digits = formatLargeNumber(mergedCount);
  drawing.addRect(left, STAFF_HEIGHT / 2 - 4, right - left, 8);
  for (const x of [left, right])
    drawing.addRect(x, STAFF_SPACE, THIN_LINE_THICKNESS, 2 * STAFF_SPACE);
  drawing.addGlyphs(digits, (left + right - measureGlyphs(digits).width) / 2, -1.6 * STAFF_SPACE);
}

function drawMeasureRepeat({ notesX, endX }, drawing) {
  const { width } = measureGlyphs(GLYPHS.measureRepeat);
  drawing.addGlyphs(GLYPHS.measureRepeat, (notesX + endX - width) / 2, STAFF_HEIGHT / 2);
}

/** Draws a positioned measure's notes, rests, clef changes and the beams that stay on one staff. */
export function drawNotes(bar, drawings) {
  for (const { x, tickContexts, clefs } of bar.columns) {
    tickContexts.forEach((tickContext) => tickContext.setX(x));
    for (const { rowIndex, signature } of clefs) {
      signature.shapes.forEach((shape) => drawings[rowIndex].addShape(shape, x));
    }
  }
  for (const { group, vexBeam } of bar.beams.filter((beam) => !isCrossStaff(beam.group))) {
    setBeamSlope(vexBeam, getBeamSlope(group));
    drawElement(vexBeam, drawings[group[0].rowIndex]);
  }
  for (const entry of bar.entries) {
    const { vexNote, note, rowIndex } = entry;
    if (note.isMeasureRest) centerMeasureRest(entry, bar);
    measureEntry(entry);
    if (!note.isHidden) drawElement(vexNote, drawings[rowIndex], note.color);
  }
  bar.measure.staves.forEach(({ repeatsMeasure }, rowIndex) => {
    if (bar.mergedCount > 1) drawMultiRest(bar, drawings[rowIndex]);
    else if (repeatsMeasure) drawMeasureRepeat(bar, drawings[rowIndex]);
  });
}

/** Draws the beams that join two staves, level between them, once `rowYs` are known. */
export function drawCrossStaffBeams(bar, rowYs, drawing) {
  for (const { group, vexBeam } of bar.beams.filter((beam) => isCrossStaff(beam.group))) {
    const getHeadY = ({ rowIndex, stemDirection, headTop, headBottom }) =>
      rowYs[rowIndex] + (stemDirection === UP ? headTop : headBottom);
    const listHeadYs = (direction) =>
      group.filter(({ stemDirection }) => stemDirection === direction).map(getHeadY);
    const beamY = (Math.max(...listHeadYs(DOWN)) + Math.min(...listHeadYs(UP))) / 2;
    for (const { vexNote, rowIndex, stemDirection } of group) {
      const stem = vexNote.setStave(createStave(rowYs[rowIndex])).getStem();
      stem.setExtension(0);
      const headY = stem.getExtents().topY + stemDirection * Stem.HEIGHT;
      stem.setExtension((headY - beamY) * stemDirection - Stem.HEIGHT);
    }
    setBeamSlope(vexBeam, 0);
    vexBeam.renderOptions.contourSlope = false;
    drawElement(vexBeam, drawing);
  }
}

/** Returns the boxes of the noteheads among `shapes`. */
export function listNoteheads(shapes) {
  return shapes
    .filter(({ font, character }) => font === 'music' && NOTEHEAD_PATTERN.test(character))
    .map(getGlyphBox);
}
