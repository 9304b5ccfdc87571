import { createBlankStaveShapes, INSERTED_STAVE } from '../pages/insertedStaves';
import { engraveMeasures } from './engraveMeasures';
import { createManuscript } from './manuscriptModel';

/**
 * Returns the shapes of an insertion's staves with its notes, for an insertion that starts at
 * `top`. The bars are shared out evenly, and unwritten time stays blank for handwriting.
 *
 * @example layoutInsertedStaves({ staveCount: 2, clef: 'bass', measures }, 400)
 */
export function layoutInsertedStaves(insertion, top = 0) {
  const manuscript = createManuscript(insertion);
  const { staveCount } = insertion;
  const getBreakIndex = (staveIndex) =>
    Math.ceil((staveIndex * manuscript.measures.length) / staveCount);

  return Array.from({ length: staveCount }, (_, staveIndex) => {
    const range = {
      startIndex: getBreakIndex(staveIndex),
      endIndex: getBreakIndex(staveIndex + 1),
    };
    const staveTop = top + staveIndex * INSERTED_STAVE.pitch;
    if (range.startIndex === range.endIndex) return createBlankStaveShapes(1, staveTop);
    return engraveMeasures(manuscript, range, {
      x: INSERTED_STAVE.left,
      y: staveTop + INSERTED_STAVE.top,
      width: INSERTED_STAVE.width,
      staffSpace: INSERTED_STAVE.lineSpacing,
      showsMeasureNumber: false,
      fillerFields: { isHidden: true },
    }).shapes;
  }).flat();
}
