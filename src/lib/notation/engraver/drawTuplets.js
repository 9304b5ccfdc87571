import { measureGlyphs } from './Drawing';
import { stackGlyphs } from './drawNoteSymbols';
import { formatTupletLabel } from './glyphs';
import { DOWN, UP } from './metrics';

const LABEL_SIZE = 34;
const BRACKET_GAP = 10;
const HOOK_LENGTH = 6;

function drawBracket(drawing, label, side, left, right) {
  const { width, ascent } = measureGlyphs(label, LABEL_SIZE);
  const y = drawing.skyline.getEdge(side, left, right) - side * BRACKET_GAP;
  const labelX = (left + right - width) / 2;
  const hookY = y + side * HOOK_LENGTH;
  drawing.addPolyline([
    [left, hookY],
    [left, y],
    [Math.max(left, labelX - 3), y],
  ]);
  drawing.addPolyline([
    [Math.min(right, labelX + width + 4), y],
    [right, y],
    [right, hookY],
  ]);
  drawing.addGlyphs(label, labelX, y + ascent / 2, LABEL_SIZE);
}

function drawTuplet({ label, hasBracket, entries }, drawings, sungRowIndexes) {
  const [first, last] = [entries[0], entries.at(-1)];
  const drawing = drawings[first.rowIndex];
  const stemBalance = entries.reduce(
    (sum, { note, stemDirection }) => sum + (note.heads ? stemDirection : 0),
    0,
  );
  const stemSide = stemBalance < 0 ? DOWN : UP;
  // Lyrics take the room under the staff.
  const side = first.voiceSide ?? (sungRowIndexes.has(first.rowIndex) ? UP : stemSide);
  const isBeamed = first.beamGroup && first.beamGroup === last.beamGroup;
  const characters = formatTupletLabel(label);
  if (hasBracket ?? !(isBeamed && side === stemSide)) {
    drawBracket(drawing, characters, side, first.x - 1, last.x + last.width + 1);
  } else {
    const stemOffset = side === stemSide ? (side * first.width) / 2 : 0;
    stackGlyphs(
      drawing,
      characters,
      (first.x + last.x + last.width) / 2 + stemOffset,
      side,
      LABEL_SIZE,
    );
  }
}

/** Draws a measure's tuplet numbers and brackets, nested ones first. */
export function drawTuplets(bar, drawings, sungRowIndexes) {
  const tuplets = [];
  for (const voiceEntries of bar.voices) {
    const mainEntries = voiceEntries.filter(({ order }) => order === 0);
    mainEntries.forEach(({ note }, index) => {
      for (const tuplet of note.tuplets ?? []) {
        tuplets.push({ ...tuplet, entries: mainEntries.slice(index, index + tuplet.noteCount) });
      }
    });
  }
  tuplets.sort((first, second) => first.noteCount - second.noteCount);
  tuplets.forEach((tuplet) => drawTuplet(tuplet, drawings, sungRowIndexes));
}
