import { getGlyph } from '../../glyphs/getGlyph';
import { measureText } from '../../glyphs/measureText';
import { wrapWords } from '../../glyphs/wrapWords';
import { SYMBOLS } from './symbols';

const WAVE_SIZE = 56;

/** Returns a filled rectangle shape. */
export function createRect(x, y, width, height) {
  return { type: 'rect', x, y, width, height };
}

/** Returns a filled circle shape. */
export function createDot(centerX, centerY, radius) {
  const diameter = 2 * radius;
  return { ...createRect(centerX - radius, centerY - radius, diameter, diameter), radius };
}

/** Returns a music glyph shape. */
export function createSymbol(character, x, y, size, scaleX = 1) {
  return { type: 'glyph', font: 'music', character, x, y, size, scaleX };
}

/** Returns the advance of a music glyph at `size`. */
export function measureSymbol(character, size) {
  return getGlyph('music', character).advance * size;
}

/** Returns the red wavy line that marks an unknown token. */
export function createErrorUnderline(x, y, width) {
  const naturalWidth = measureSymbol(SYMBOLS.wave, WAVE_SIZE);
  const waveCount = Math.max(1, Math.round(width / naturalWidth));
  const scaleX = Math.round((20 * width) / (waveCount * naturalWidth)) / 20;
  return Array.from({ length: waveCount }, (_, index) => ({
    ...createSymbol(SYMBOLS.wave, x + index * naturalWidth * scaleX, y, WAVE_SIZE, scaleX),
    color: 'error',
  }));
}

/** Splits `word` between characters into parts no wider than `maxWidth`. */
export function splitLongWord(word, { font, size, maxWidth }) {
  if (measureText(word, font, size) <= maxWidth) return [word];
  const parts = [''];
  let partWidth = 0;
  for (const character of word) {
    const characterWidth = measureText(character, font, size);
    if (partWidth > 0 && partWidth + characterWidth > maxWidth) {
      parts.push('');
      partWidth = 0;
    }
    parts[parts.length - 1] += character;
    partWidth += characterWidth;
  }
  return parts;
}

/** Wraps `text` at spaces into lines no wider than `style.maxWidth`. */
export function wrapText(text, style) {
  const words = text.split(/\s+/).flatMap((word) => splitLongWord(word, style));
  return wrapWords(words, style);
}

/** Returns `size`, reduced if `text` would be wider than `maxWidth`. */
export function fitTextSize(text, { font, size, maxWidth }) {
  return size * Math.min(1, maxWidth / measureText(text, font, size));
}

/** Returns a shape or an anchor moved by an offset. */
export function translateShape(shape, offsetX, offsetY) {
  return { ...shape, x: shape.x + offsetX, y: shape.y + offsetY };
}
