/**
 * The staves of an insertion, in page units from its top left. They keep these positions at any
 * height, so that resizing never moves them away from what is written on them.
 */
export const INSERTED_STAVE = {
  left: 60,
  width: 880,
  lineSpacing: 12,
  /** The top line of the first stave. */
  top: 54,
  /** From the top line of one stave to the top line of the next. */
  pitch: 125,
};

const LINE_COUNT = 5;
const LINE_THICKNESS = 1.2;

/**
 * Returns the shapes of `staveCount` empty staves on an insertion that starts at `insertionTop`.
 *
 * @example createBlankStaveShapes(1, 400).length // 7: five lines and two barlines
 */
export function createBlankStaveShapes(staveCount, insertionTop) {
  const { left, width, lineSpacing, top, pitch } = INSERTED_STAVE;
  const barlineHeight = (LINE_COUNT - 1) * lineSpacing;
  const createRect = (box) => ({ type: 'rect', ...box, color: 'muted' });

  return Array.from({ length: staveCount }, (_, staveIndex) => {
    const y = insertionTop + top + staveIndex * pitch - LINE_THICKNESS / 2;
    const lines = Array.from({ length: LINE_COUNT }, (_, lineIndex) =>
      createRect({ x: left, y: y + lineIndex * lineSpacing, width, height: LINE_THICKNESS }),
    );
    const barlines = [left, left + width - LINE_THICKNESS].map((x) =>
      createRect({ x, y, width: LINE_THICKNESS, height: barlineHeight }),
    );
    return [...lines, ...barlines];
  }).flat();
}
