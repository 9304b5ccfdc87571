import { parseChord } from '../chords/parseChord';
import { measureText } from '../glyphs/measureText';
import { createChordRun, drawRun } from './layout/chordRun';

const PLAIN_TEXT_SCALE = 0.8;

/**
 * Lays out one chord symbol from `x` on the baseline `y`. `size` is the font size of the root.
 * Text that is not a chord, such as "N.C.", is set plainly in the chord font.
 *
 * @example layoutChordSymbol('Bb7', { x: 0, y: 50, size: 40 }).shapes.length // 3
 */
export function layoutChordSymbol(symbol, { x, y, size, color = 'foreground' }) {
  const chord = parseChord(symbol);
  if (!chord) {
    const textSize = size * PLAIN_TEXT_SCALE;
    return {
      shapes: [{ type: 'text', text: symbol, x, y, size: textSize, font: 'chord', color }],
      width: measureText(symbol, 'chord', textSize),
    };
  }
  const run = createChordRun(chord);
  const shapes = [];
  drawRun(shapes, run, { x, y, size, color });
  return { shapes, width: run.width * size };
}
