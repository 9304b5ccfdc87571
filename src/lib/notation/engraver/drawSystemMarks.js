import { measureText } from '../../glyphs/measureText';
import { measureGlyphs, TEXT_ASCENT, TEXT_DESCENT } from './Drawing';
import { GLYPHS, METRONOME_GLYPHS } from './glyphs';
import { UP, WORDS_SIZE } from './metrics';
import { findBaseline, stackText } from './stackText';
import { getTickX } from './systemSpans';

const MEASURE_NUMBER_SIZE = 13;
const TEMPO_SIZE = 18;
const METRONOME_NOTE_SIZE = 26;
const METRONOME_DOT_GAP = 3;
const METRONOME_DOT_WIDTH = 5;
const REHEARSAL_SIZE = 19;
const REHEARSAL_PADDING = 5;
const SIGN_SIZE = 32;
const ENDING_HEIGHT = 21;

function drawMeasureNumber({ measure, measureIndex }, drawing) {
  const text = String(measure.number ?? measureIndex + 1);
  if (measureIndex === 0 || !/^\d/.test(text)) return;
  stackText(drawing, text, {
    x: 0,
    maxX: Infinity,
    side: UP,
    size: MEASURE_NUMBER_SIZE,
    font: 'italic',
  });
}

/** Draws the voltas of a system at one height. */
function drawEndings(bars, drawing) {
  const endingBars = bars.filter(({ measure }) => measure.ending);
  const y =
    Math.min(...endingBars.map((bar) => drawing.skyline.getEdge(UP, bar.notesX, bar.endX))) -
    ENDING_HEIGHT -
    5;
  for (const bar of endingBars) {
    const { label, isClosed } = bar.measure.ending;
    const left = (bar === bars[0] ? bar.notesX : bar.x) + (label ? 2 : 0);
    const right = bar.x + bar.width - (isClosed ? 3 : 0);
    const startHook = label ? [[left, y + ENDING_HEIGHT]] : [];
    const endHook = isClosed ? [[right, y + ENDING_HEIGHT]] : [];
    drawing.addPolyline([...startHook, [left, y], [right, y], ...endHook], 1.4);
    if (label) drawing.addText(label, left + 6, y + WORDS_SIZE + 1, WORDS_SIZE, 'bold');
  }
}

function drawTempo({ text = '', beatValue = 4, beatDots = 0, bpm }, x, maxX, drawing) {
  if (!bpm) {
    stackText(drawing, text, { x, maxX, side: UP, size: TEMPO_SIZE, font: 'bold' });
    return;
  }
  const beat = METRONOME_GLYPHS[beatValue] ?? METRONOME_GLYPHS[4];
  const rate = `= ${bpm}`;
  const textWidth = text ? measureText(`${text}  `, 'bold', TEMPO_SIZE) : 0;
  const noteWidth = measureGlyphs(beat, METRONOME_NOTE_SIZE).width + METRONOME_DOT_GAP;
  const beatWidth = noteWidth + beatDots * METRONOME_DOT_WIDTH + 2;
  const width = textWidth + beatWidth + measureText(rate, 'regular', WORDS_SIZE);
  const left = Math.max(0, Math.min(x, maxX - width));
  const extent = { left, right: left + width, ascent: 0, descent: TEMPO_SIZE * TEXT_DESCENT + 2 };
  const baselineY = findBaseline(drawing, UP, extent);
  if (text) drawing.addText(text, left, baselineY, TEMPO_SIZE, 'bold');
  drawing.addGlyphs(beat, left + textWidth, baselineY - 3, METRONOME_NOTE_SIZE);
  for (let index = 0; index < beatDots; index += 1) {
    const dotX = left + textWidth + noteWidth + index * METRONOME_DOT_WIDTH;
    drawing.addGlyphs(GLYPHS.metronomeDot, dotX, baselineY - 3, METRONOME_NOTE_SIZE);
  }
  drawing.addText(rate, left + textWidth + beatWidth, baselineY, WORDS_SIZE, 'regular');
}

function drawRehearsalMark({ text }, x, maxX, drawing) {
  const width = measureText(text, 'bold', REHEARSAL_SIZE) + 2 * REHEARSAL_PADDING;
  const left = Math.max(0, Math.min(x, maxX - width));
  const right = left + width;
  const bottom = findBaseline(drawing, UP, { left, right, ascent: 0, descent: 2 });
  const top = bottom - REHEARSAL_SIZE * TEXT_ASCENT - 2 * REHEARSAL_PADDING;
  drawing.addPolyline(
    [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
      [left, top],
    ],
    1.6,
  );
  drawing.addText(
    text,
    left + REHEARSAL_PADDING,
    bottom - REHEARSAL_PADDING - 0.5,
    REHEARSAL_SIZE,
    'bold',
  );
}

function drawSign({ type }, x, maxX, drawing) {
  const { width, ascent, descent } = measureGlyphs(GLYPHS[type], SIGN_SIZE);
  const left = Math.min(x, maxX - width);
  const baselineY = findBaseline(drawing, UP, { left, right: left + width, ascent, descent });
  drawing.addGlyphs(GLYPHS[type], left, baselineY, SIGN_SIZE);
}

function drawJump({ text }, endX, maxX, drawing) {
  const x = Math.max(0, endX - measureText(text, 'bold', WORDS_SIZE));
  stackText(drawing, text, { x, maxX, side: UP, size: WORDS_SIZE, font: 'bold' });
}

function getMarkX({ type, tick }, bar, isFirstBar) {
  if (type === 'jump') return bar.endX;
  if (tick > 0) return getTickX(bar, tick);
  if (type === 'tempo') return isFirstBar ? bar.notesX - 20 : bar.notesX + 4;
  return isFirstBar ? bar.notesX - 12 : bar.x - 6;
}

// In the order of drawing, which is from the staff outward.
const MARK_DRAWERS = {
  jump: drawJump,
  segno: drawSign,
  coda: drawSign,
  rehearsal: drawRehearsalMark,
  tempo: drawTempo,
};

/** Draws what belongs to the whole system above its top staff. */
export function drawSystemMarks({ bars, width, showsMeasureNumber }, drawing) {
  if (showsMeasureNumber) drawMeasureNumber(bars[0], drawing);
  drawEndings(bars, drawing);
  for (const [type, drawMark] of Object.entries(MARK_DRAWERS)) {
    for (const bar of bars) {
      for (const mark of bar.measure.marks?.filter((other) => other.type === type) ?? []) {
        drawMark(mark, getMarkX(mark, bar, bar === bars[0]), width, drawing);
      }
    }
  }
}
