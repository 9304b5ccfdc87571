import { sumValues } from '../numbers';
import { createScoreView } from './createScoreView';
import { buildMeasure } from './engraver/buildMeasure';
import { drawSystem, placeSystem } from './engraver/drawSystem';
import { STAFF_HEIGHT, STAFF_SPACE } from './engraver/metrics';
import { placeBox } from './engraver/placeShapes';
import { TICKS_PER_WHOLE } from './notationModel';

const WHOLE_MEASURE_WIDTH = 16 * STAFF_SPACE;

/** Scales a measure's springs so that its width follows its duration and not its notes. */
function equalizeWidth({ gaps, measure }) {
  const idealWidth = sumValues(gaps, (gap) => gap.idealWidth);
  const factor = (WHOLE_MEASURE_WIDTH * measure.duration) / TICKS_PER_WHOLE / idealWidth;
  for (const gap of gaps) gap.idealWidth *= factor;
}

function describeMeasure(bar, { view, rowYs, origin }) {
  const { x, width } = placeBox({ x: bar.x, y: 0, width: bar.width, height: 0 }, origin);
  const notes = bar.entries
    .filter(
      ({ order, homeRowIndex }) =>
        order === 0 && bar.measure.staves[homeRowIndex].voices.length > 0,
    )
    .map((entry) => {
      const { voiceIndex, noteIndex, tick, headTop, headBottom } = entry;
      const box = {
        x: entry.x,
        y: rowYs[entry.rowIndex] + headTop,
        width: entry.width,
        height: headBottom - headTop,
      };
      const { staffIndex } = view.rows[entry.homeRowIndex];
      return { staffIndex, voiceIndex, noteIndex, tick, ...placeBox(box, origin) };
    });
  return {
    measureIndex: bar.measureIndex,
    x,
    width,
    notesX: origin.x + bar.notesX * origin.scale,
    notes,
  };
}

/**
 * Engraves `measureCount` measures as one system, for an editor. It reads only those measures and
 * one on each side, so its cost does not depend on the length of the score.
 *
 * (`x`, `y`) is the left end of the first staff's top line, and `staffSpace` the distance between
 * lines. `hasEqualMeasureWidths` keeps the barlines still while notes are entered. Where `width` is
 * less than the result's `minWidth`, the system is drawn smaller, as its `staves` then show.
 *
 * @returns `{ shapes, noteheads, minWidth, top, bottom, staves, measures }`. `top` and `bottom` are
 *   the outermost ink. A staff is `{ staffIndex, partId, topY, bottomY }`, a measure
 *   `{ measureIndex, x, width, notesX, notes }`, and a note
 *   `{ staffIndex, voiceIndex, noteIndex, tick, x, y, width, height }`, the box of its heads.
 * @example engraveSystem(notation, { firstMeasureIndex: 0, measureCount: 2, width: 360, staffSpace: 14 })
 */
export function engraveSystem(
  notation,
  {
    firstMeasureIndex,
    measureCount,
    x = 0,
    y = 0,
    width,
    staffSpace,
    isJustified = true,
    showsMeasureNumber = true,
    showsEmptyMeasureRests = true,
    hasEqualMeasureWidths = false,
    viewOptions = {},
  },
) {
  const view = createScoreView(notation, viewOptions);
  const bars = [];
  for (
    let index = firstMeasureIndex;
    index < firstMeasureIndex + measureCount;
    index += bars.at(-1).mergedCount
  ) {
    bars.push(buildMeasure(view, index, { showsEmptyMeasureRests }));
  }
  if (hasEqualMeasureWidths) bars.forEach(equalizeWidth);
  const justification = isJustified ? 'always' : 'never';
  const system = drawSystem(view, bars, { width, staffSpace, justification, showsMeasureNumber });
  const { rowYs, scale } = system;
  const { shapes, noteheads, origin } = placeSystem(system, x, y);
  return {
    shapes,
    noteheads,
    minWidth: system.minWidth,
    top: y + system.top,
    bottom: y + system.bottom,
    staves: view.rows.map(({ staffIndex, part }, rowIndex) => ({
      staffIndex,
      partId: part.id,
      topY: y + rowYs[rowIndex] * scale,
      bottomY: y + (rowYs[rowIndex] + STAFF_HEIGHT) * scale,
    })),
    measures: bars.map((bar) => describeMeasure(bar, { view, rowYs, origin })),
  };
}
