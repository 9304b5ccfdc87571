import { useColors } from '../../contexts/ThemeContext';
import { SYMBOLS } from '../../lib/charts/layout/symbols';
import { getGlyph } from '../../lib/glyphs/getGlyph';
import { ShapeCanvas } from '../pages/ShapeCanvas';

const CHARACTERS = { '♭': SYMBOLS.flat, '♯': SYMBOLS.sharp };
const GLYPH_SIZE = 1000;

/** A large '♭' or '♯' from the music font, because the text font's fallback is too thin. */
export function AccidentalSign({ accidental, height, color }) {
  const colors = useColors();
  const character = CHARACTERS[accidental];
  const { xMin, xMax, yMin, yMax } = getGlyph('music', character);
  const viewBox = {
    x: xMin * GLYPH_SIZE,
    y: -yMax * GLYPH_SIZE,
    width: (xMax - xMin) * GLYPH_SIZE,
    height: (yMax - yMin) * GLYPH_SIZE,
  };

  return (
    <ShapeCanvas
      shapes={[{ type: 'glyph', font: 'music', character, x: 0, y: 0, size: GLYPH_SIZE }]}
      viewBox={viewBox}
      width={(height * viewBox.width) / viewBox.height}
      height={height}
      colors={{ foreground: colors[color] }}
    />
  );
}
