import { inferKey } from '../chords/inferKey';
import { parseChart } from './parseChart';

/**
 * Returns the key that best fits the chords of a parsed chart, or null when it has none.
 *
 * @example inferParsedChartKey(parseChart('| Am | E7 | Am |')) // 'Am'
 */
export function inferParsedChartKey({ lines }) {
  const chords = lines
    .flatMap((line) => line.marks ?? line.bars?.flatMap(({ slots }) => slots) ?? [])
    .filter(({ kind }) => kind === 'chord')
    .map(({ chord }) => chord);
  return inferKey(chords);
}

/**
 * Returns the key that best fits the chords of chart source, or null when it has none.
 *
 * @example inferChartKey('| C | Am | F | G7 |') // 'C'
 */
export function inferChartKey(source) {
  return inferParsedChartKey(parseChart(source));
}
