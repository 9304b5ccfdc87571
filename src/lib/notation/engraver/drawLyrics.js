import { TEXT_ASCENT } from './Drawing';
import { DOWN, LYRIC_SIZE, STAFF_HEIGHT } from './metrics';

const LINE_HEIGHT = LYRIC_SIZE * 1.22;
const MIN_STAFF_GAP = 12;
const INK_GAP = 4;
const HYPHEN_WIDTH = 5.5;
const HYPHEN_INTERVAL = 90;
const LINE_THICKNESS = 1.2;

function drawHyphens(drawing, left, right, baselineY) {
  const count = Math.max(1, Math.round((right - left) / HYPHEN_INTERVAL));
  for (let index = 0; index < count; index += 1) {
    const x = left + ((right - left) * (index + 0.5)) / count - HYPHEN_WIDTH / 2;
    drawing.addRect(x, baselineY - LYRIC_SIZE * 0.32, HYPHEN_WIDTH, LINE_THICKNESS);
  }
}

/** Returns the x at which a held syllable ends: its voice's last note before a rest or a word. */
function findMelismaEnd(entry, entries) {
  const voiceEntries = entries.filter(
    ({ voiceIndex, order }) => voiceIndex === entry.voiceIndex && order === 0,
  );
  let lastEntry = entry;
  for (const nextEntry of voiceEntries.slice(voiceEntries.indexOf(entry) + 1)) {
    if (!nextEntry.note.heads || nextEntry.syllables) break;
    lastEntry = nextEntry;
  }
  return lastEntry.x + lastEntry.width;
}

function drawLine(drawing, syllables, baselineY, entries, systemEndX) {
  syllables.forEach(({ text, x, width, hasHyphen, hasExtender, entry }, index) => {
    const right = x + width;
    drawing.addText(text, x, baselineY, LYRIC_SIZE, 'regular');
    if (hasHyphen) {
      drawHyphens(
        drawing,
        right,
        syllables[index + 1]?.x ?? Math.min(systemEndX, right + 24),
        baselineY,
      );
    } else if (hasExtender) {
      const length = findMelismaEnd(entry, entries) - right - 2;
      if (length > HYPHEN_WIDTH) drawing.addRect(right + 2, baselineY, length, LINE_THICKNESS);
    }
  });
}

/** Draws a row's lyrics, each verse on one baseline below everything else on that staff. */
export function drawLyrics(bars, rowIndex, drawing) {
  const entries = bars.flatMap((bar) =>
    bar.entries.filter(({ homeRowIndex }) => homeRowIndex === rowIndex),
  );
  const syllables = entries.flatMap(
    (entry) =>
      entry.syllables?.map((syllable) => ({
        ...syllable,
        entry,
        x: entry.column.x + syllable.offsetX,
      })) ?? [],
  );
  if (syllables.length === 0) return;

  const inkY = drawing.skyline.getEdge(DOWN, syllables[0].x, bars.at(-1).endX);
  const topY = Math.max(STAFF_HEIGHT + MIN_STAFF_GAP, inkY + INK_GAP);
  const lineIndexes = [...new Set(syllables.map(({ lineIndex }) => lineIndex))];
  lineIndexes
    .sort((first, second) => first - second)
    .forEach((lineIndex, index) => {
      const lineSyllables = syllables.filter((syllable) => syllable.lineIndex === lineIndex);
      const baselineY = topY + LYRIC_SIZE * TEXT_ASCENT + index * LINE_HEIGHT;
      drawLine(drawing, lineSyllables, baselineY, entries, bars.at(-1).endX);
    });
}
