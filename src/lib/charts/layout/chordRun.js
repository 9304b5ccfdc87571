// A run is a chord symbol set at size 1 on a baseline at y = 0: `{ glyphs, width }`. It is
// measured once and then drawn at any position, size and condensation.
import { isMinorQuality } from '../../chords/parseChord';
import { getGlyph } from '../../glyphs/getGlyph';
import { SYMBOLS } from './symbols';

// `size` is relative to the root, and `rise` is the height of the part's baseline.
const STYLES = {
  root: { size: 1, rise: 0, accidentalSize: 0.62, accidentalRise: 0.33 },
  minor: { size: 0.72, rise: 0 },
  extension: { size: 0.6, rise: 0.28, accidentalSize: 0.5, accidentalRise: 0.28 },
  bass: { size: 0.8, rise: -0.13, accidentalSize: 0.5, accidentalRise: 0.13 },
  word: { size: 0.8, rise: 0 },
};

// Bravura's chord glyphs have no side bearings.
const MUSIC_GLYPH_PADDING = 0.022;

const ACCIDENTALS = { b: SYMBOLS.flat, '#': SYMBOLS.sharp };
// Each of these qualities has several typed forms and one drawn form.
const QUALITY_SYMBOLS = [
  [/^[o°º]/, 'o'],
  [/^[øØh]/, 'ø'],
  [/[\^Δ△∆]/g, '∆'],
];

function appendGlyph(run, font, character, size, rise) {
  const padding = font === 'music' ? MUSIC_GLYPH_PADDING : 0;
  run.glyphs.push({ font, character, x: run.width + padding, y: -rise, size });
  run.width += getGlyph(font, character).advance * size + 2 * padding;
}

function appendText(run, text, style) {
  for (const character of text) {
    if (ACCIDENTALS[character]) {
      appendGlyph(run, 'music', ACCIDENTALS[character], style.accidentalSize, style.accidentalRise);
    } else {
      appendGlyph(run, 'chord', character, style.size, style.rise);
    }
  }
}

// An alteration straight after the root gets parentheses, so that B(b9) cannot be read as Bb9.
function formatExtension(extension, isMinor) {
  const text = isMinor ? extension : extension.replace(/^[b#]\d+/, '($&)');
  return QUALITY_SYMBOLS.reduce(
    (result, [pattern, symbol]) => result.replace(pattern, symbol),
    text,
  );
}

/**
 * Sets a parsed chord, whose notes may be Nashville numbers.
 *
 * @example createChordRun({ root: 'C', quality: '7', bass: null }).glyphs.length // 2
 */
export function createChordRun({ root, quality, bass }) {
  const run = { glyphs: [], width: 0 };
  const isMinor = isMinorQuality(quality);
  if (root) appendText(run, root, STYLES.root);
  if (isMinor) appendText(run, 'm', STYLES.minor);
  appendText(run, formatExtension(isMinor ? quality.slice(1) : quality, isMinor), STYLES.extension);
  if (bass) appendText(run, `/${bass}`, STYLES.bass);
  return run;
}

/** Returns a copy of `run` with an opening parenthesis, a closing one, or both. */
export function addParentheses(run, { isOpening = true, isClosing = true } = {}) {
  const result = { glyphs: [], width: 0 };
  if (isOpening) appendText(result, '(', STYLES.root);
  result.glyphs.push(...run.glyphs.map((glyph) => ({ ...glyph, x: glyph.x + result.width })));
  result.width += run.width;
  if (isClosing) appendText(result, ')', STYLES.root);
  return result;
}

/** Sets "N.C." like a chord. */
export function createNoChordRun() {
  const run = { glyphs: [], width: 0 };
  appendText(run, 'N.C.', STYLES.word);
  return run;
}

/** Appends a run's glyph shapes to `shapes`, starting at `x` on the baseline `y`. */
export function drawRun(shapes, run, { x, y, size, scaleX = 1, color = 'foreground' }) {
  for (const glyph of run.glyphs) {
    shapes.push({
      type: 'glyph',
      font: glyph.font,
      character: glyph.character,
      x: x + glyph.x * size * scaleX,
      y: y + glyph.y * size,
      size: glyph.size * size,
      scaleX,
      color,
    });
  }
}
