import { engraveSystem } from '../notation/engraveSystem';
import { convertMeasureRange } from './convertManuscriptToNotation';

/**
 * Engraves the measures from `startIndex` up to `endIndex` as one system, reading only those and
 * their two neighbours. `options` are those of engraveSystem, plus `fillerFields`.
 */
export function engraveMeasures(
  manuscript,
  { startIndex, endIndex },
  { fillerFields, ...options },
) {
  const contextStartIndex = Math.max(startIndex - 1, 0);
  const notation = convertMeasureRange(manuscript, {
    startIndex: contextStartIndex,
    endIndex: Math.min(endIndex + 1, manuscript.measures.length),
    fillerFields,
  });
  return engraveSystem(notation, {
    firstMeasureIndex: startIndex - contextStartIndex,
    measureCount: endIndex - startIndex,
    hasEqualMeasureWidths: true,
    ...options,
  });
}
