import { engraveSystem } from '../notation/engraveSystem';
import { convertMeasureRange } from './convertManuscriptToNotation';
import { getNote } from './manuscriptModel';

/**
 * Engraves the measures from `startIndex` up to `endIndex` as one system, reading only those and
 * their two neighbours. `options` are those of engraveSystem, plus the `fillerFields` of
 * convertMeasureRange and a `selection` among those measures, whose note takes the accent colour.
 */
export function engraveMeasures(
  manuscript,
  { startIndex, endIndex },
  { fillerFields, selection, ...options },
) {
  const contextStartIndex = Math.max(startIndex - 1, 0);
  const notation = convertMeasureRange(manuscript, {
    startIndex: contextStartIndex,
    endIndex: Math.min(endIndex + 1, manuscript.measures.length),
    fillerFields,
  });
  if (selection && getNote(manuscript, selection)) {
    const [staff] = notation.measures[selection.measureIndex - contextStartIndex].staves;
    staff.voices[0][selection.noteIndex].color = 'accent';
  }
  return engraveSystem(notation, {
    firstMeasureIndex: startIndex - contextStartIndex,
    measureCount: endIndex - startIndex,
    hasEqualMeasureWidths: true,
    ...options,
  });
}
