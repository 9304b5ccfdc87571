import { parseChart } from './parseChart';

function listLineAnchorTexts(line) {
  if (line.kind === 'bars') {
    return line.bars.map(({ slots }) => `| ${slots.map(({ text }) => text).join(' ')}`);
  }
  if (line.kind !== 'lyric' && line.kind !== 'tablature') return [];
  // A lyric is known by its words, so changing one of its chords does not detach its annotations.
  return [line.text.trim() || (line.marks ?? []).map(({ text }) => text).join(' ')];
}

/**
 * Returns one comparable string for each bar, lyric line and tablature line, in the order of the
 * pages' `anchor.index`.
 *
 * @example listChartAnchorTexts('| C G7 |\nA[G]mazing') // ['| C G7', 'Amazing']
 */
export function listChartAnchorTexts(source) {
  return parseChart(source).lines.flatMap(listLineAnchorTexts);
}
