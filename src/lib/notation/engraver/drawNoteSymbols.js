import { measureText } from '../../glyphs/measureText';
import { measureGlyphs, TEXT_ASCENT } from './Drawing';
import {
  ARTICULATION_GLYPHS,
  AUXILIARY_GLYPHS,
  FERMATA_GLYPHS,
  OUTER_SYMBOL_GLYPHS,
  PAUSE_GLYPHS,
  TREMOLO_GLYPHS,
} from './glyphs';
import { DOWN, getOutermostY, MUSIC_FONT_SIZE, STAFF_HEIGHT, STAFF_SPACE, UP } from './metrics';

const SYMBOL_GAP = 4;
const FINGERING_SIZE = 12;
const ORNAMENT_ACCIDENTAL_SIZE = 22;
const ARPEGGIO_HALF_WAVE = 5;

function listSymbolNames(glyphsByName, symbols) {
  return Object.keys(glyphsByName).filter((name) => symbols.includes(name));
}

/** Moves a y that lies within the staff outward to the centre of a space. */
function snapToSpace(y, side) {
  if (y < -SYMBOL_GAP || y > STAFF_HEIGHT + SYMBOL_GAP) return y;
  const round = side === UP ? Math.floor : Math.ceil;
  return (round(y / STAFF_SPACE - 0.5) + 0.5) * STAFF_SPACE;
}

/** Articulations go by the head, or by the stem where voices share the staff. */
function drawArticulations(entry, drawing) {
  const side = entry.voiceSide ?? -entry.stemDirection;
  const edge = side === UP ? 'top' : 'bottom';
  const isAtStem = entry.hasStem && side === entry.stemDirection;
  const centerX = entry.x + (entry.width / 2) * (isAtStem ? 1 + side * 0.9 : 1);
  for (const name of listSymbolNames(ARTICULATION_GLYPHS, entry.note.symbols)) {
    const character = ARTICULATION_GLYPHS[name][side === UP ? 0 : 1];
    const { width, ascent, descent } = measureGlyphs(character);
    const halfHeight = (ascent + descent) / 2;
    const fitsInSpace = halfHeight < STAFF_SPACE / 4;
    const staffY = side === UP ? 0 : STAFF_HEIGHT;
    const edgeY = fitsInSpace ? entry[edge] : getOutermostY(side, entry[edge], staffY);
    const freeY = edgeY - side * (3 + halfHeight);
    const centerY = fitsInSpace ? snapToSpace(freeY, side) : freeY;
    drawing.addGlyphs(character, centerX - width / 2, centerY + (ascent - descent) / 2);
    entry[edge] = centerY - side * halfHeight;
  }
}

function drawTremolo(
  { note, x, width, hasStem, stemDirection, stemTipY, headTop, headBottom },
  drawing,
) {
  const character = TREMOLO_GLYPHS[Math.min(note.tremolo, TREMOLO_GLYPHS.length) - 1];
  const headY = stemDirection === UP ? headTop : headBottom;
  if (hasStem)
    drawing.addGlyphs(character, stemDirection === UP ? x + width : x, (headY + stemTipY) / 2);
  else drawing.addGlyphs(character, x + width / 2, headY - stemDirection * 1.5 * STAFF_SPACE);
}

function drawArpeggio({ column, leftExtent, headTop, headBottom }, drawing) {
  const x = column.x - leftExtent + 5;
  const segments = [['M', x, headTop - 2]];
  for (let y = headTop - 2; y < headBottom; y += ARPEGGIO_HALF_WAVE) {
    const controlX = x + (segments.length % 2 === 0 ? 4 : -4);
    segments.push(['Q', controlX, y + ARPEGGIO_HALF_WAVE / 2, x, y + ARPEGGIO_HALF_WAVE]);
  }
  drawing.shapes.push({ type: 'path', segments, strokeWidth: 1.7 });
}

/** Draws the signs that touch a note, before slurs are fitted around them. */
export function drawInnerSymbols(entry, drawing) {
  const { symbols, tremolo, isArpeggio, heads } = entry.note;
  if (symbols) drawArticulations(entry, drawing);
  if (tremolo) drawTremolo(entry, drawing);
  if (isArpeggio && heads) drawArpeggio(entry, drawing);
}

/** Draws glyphs centred on `centerX`, just outside the ink on `side`. */
export function stackGlyphs(drawing, characters, centerX, side, size = MUSIC_FONT_SIZE) {
  const { width, ascent, descent } = measureGlyphs(characters, size);
  const edgeY = drawing.skyline.getEdge(side, centerX - width / 2, centerX + width / 2);
  const y = side === UP ? edgeY - SYMBOL_GAP - descent : edgeY + SYMBOL_GAP + ascent;
  drawing.addGlyphs(characters, centerX - width / 2, y, size);
}

function drawFingerings(entry, side, drawing) {
  const { fingerings } = entry.note;
  for (const text of side === UP ? fingerings : [...fingerings].reverse()) {
    const width = measureText(text, 'bold', FINGERING_SIZE);
    const x = entry.x + (entry.width - width) / 2;
    const edgeY = drawing.skyline.getEdge(side, x, x + width);
    const y = side === UP ? edgeY - SYMBOL_GAP : edgeY + 2 + FINGERING_SIZE * TEXT_ASCENT;
    drawing.addText(text, x, y, FINGERING_SIZE, 'bold');
  }
}

/** Draws fingerings, ornaments, bowings, fermatas and breaths outside the staff and its slurs. */
export function drawOuterSymbols(entry, drawing, isLowerStaff) {
  const { symbols = [], auxiliaries = [], fingerings } = entry.note;
  const side = entry.voiceSide ?? UP;
  if (fingerings) drawFingerings(entry, entry.voiceSide ?? (isLowerStaff ? DOWN : UP), drawing);
  const stackSymbol = (character, size) =>
    stackGlyphs(drawing, character, entry.x + entry.width / 2, side, size);
  const stackAuxiliaries = (isLower) =>
    auxiliaries
      .filter(({ isBelow = false }) => isBelow === isLower)
      .forEach(({ alter }) => stackSymbol(AUXILIARY_GLYPHS[alter], ORNAMENT_ACCIDENTAL_SIZE));
  const sideIndex = side === UP ? 0 : 1;
  stackAuxiliaries(side === UP);
  for (const name of listSymbolNames(OUTER_SYMBOL_GLYPHS, symbols))
    stackSymbol(OUTER_SYMBOL_GLYPHS[name][sideIndex]);
  stackAuxiliaries(side === DOWN);
  if (symbols.includes('fermata')) stackSymbol(FERMATA_GLYPHS[sideIndex]);
  for (const name of listSymbolNames(PAUSE_GLYPHS, symbols)) {
    stackGlyphs(drawing, PAUSE_GLYPHS[name], entry.x + entry.width + STAFF_SPACE, UP);
  }
}
