// Runs VexFlow without a DOM: it measures from the glyph table and draws into a Drawing.
import VexFlow, { Element, Font, RenderContext, Stave } from 'vexflow/core';

import { measureGlyphs } from './Drawing';
import { THIN_LINE_THICKNESS } from './metrics';

const LEDGER_LINE_THICKNESS = 1.6;

const measurementContext = {
  font: '',
  measureText(text) {
    const size = Font.convertSizeToPixelValue(/[\d.]+p[tx]/.exec(this.font)[0]);
    const { width, ascent, descent } = measureGlyphs(text || ' ', size);
    return {
      width,
      actualBoundingBoxLeft: 0,
      actualBoundingBoxRight: width,
      actualBoundingBoxAscent: ascent,
      actualBoundingBoxDescent: descent,
    };
  },
};

Element.setTextMeasurementCanvas({ getContext: () => measurementContext });
VexFlow.STEM_WIDTH = THIN_LINE_THICKNESS;

/** Implements the calls that notes, beams and signatures make. The page decides the colours. */
class RecordingContext extends RenderContext {
  drawing = null;
  color = undefined;
  fontSize = 0;
  lineWidth = 1;
  points = [];

  setFont({ size }) {
    this.fontSize = Font.convertSizeToPixelValue(size);
  }

  fillText(text, x, y) {
    this.drawing.addGlyphs(text, x, y, this.fontSize, this.color);
  }

  setLineWidth(lineWidth) {
    this.lineWidth = lineWidth;
  }

  beginPath() {
    this.points = [];
  }

  moveTo(x, y) {
    this.points.push([x, y]);
  }

  lineTo(x, y) {
    this.points.push([x, y]);
  }

  // Stems and ledger lines become rectangles, because a stroked path has round caps.
  stroke() {
    const { drawing, points, lineWidth, color } = this;
    const [[startX, startY], [endX, endY]] = points;
    if (startX === endX) {
      const top = Math.min(startY, endY);
      drawing.addRect(startX - lineWidth / 2, top, lineWidth, Math.abs(endY - startY), color);
    } else if (startY === endY) {
      drawing.addRect(startX, startY - lineWidth / 2, endX - startX, lineWidth, color);
    } else {
      drawing.addPolyline(points, lineWidth, color);
    }
  }

  // A beam. Every filled path winds clockwise, since opposite windings cancel where they overlap.
  fill() {
    const [first, second, third] = this.points;
    const isClockwise = (first[1] - second[1]) * (third[0] - second[0]) > 0;
    const points = isClockwise ? this.points : this.points.reverse();
    const segments = points.map(([x, y], index) => [index === 0 ? 'M' : 'L', x, y]);
    this.drawing.addFilledPath([...segments, ['Z']], [...points, points[0]], this.color);
  }

  closePath() {}

  save() {}

  restore() {}

  setFillStyle() {}

  setStrokeStyle() {}

  openGroup() {}

  closeGroup() {}
}

const recordingContext = new RecordingContext();

/** Returns a VexFlow stave with its top line at `y`, on which a note's x is its TickContext's. */
export function createStave(y) {
  const stave = new Stave(0, y, 0, { spaceAboveStaffLn: 0 });
  stave.setDefaultLedgerLineStyle({ lineWidth: LEDGER_LINE_THICKNESS });
  const leftPadding = Stave.defaultPadding - Stave.rightPadding;
  return stave.setNoteStartX(-leftPadding).setContext(recordingContext);
}

/** Every staff is drawn at y = 0 and moved afterwards, so one stave serves them all. */
export const originStave = createStave(0);

/** Draws a VexFlow element into `drawing`. */
export function drawElement(element, drawing, color) {
  recordingContext.drawing = drawing;
  recordingContext.color = color;
  element.setContext(recordingContext).draw();
}
