import { getSystemRange } from './editorSystems';
import { engraveMeasures } from './engraveMeasures';
import { describeMeasures } from './selection';

// The share of a full system's width that its clef and key take, for sizing a short last one.
const SIGNATURE_WIDTH_FRACTION = 0.1;

function getStaffWidth({ startIndex, endIndex }, { width, margin, measuresPerSystem }) {
  const fillFraction = Math.min((endIndex - startIndex) / measuresPerSystem, 1);
  const widthFraction = SIGNATURE_WIDTH_FRACTION + (1 - SIGNATURE_WIDTH_FRACTION) * fillFraction;
  return (width - 2 * margin) * widthFraction;
}

/** A system whose notes or chords reach beyond its height is engraved again, smaller. */
function engraveToFit(manuscript, range, geometry, selection) {
  const { height, middleLineY, margin } = geometry;
  const engraveAtSize = (staffSpace) =>
    engraveMeasures(manuscript, range, {
      x: margin,
      y: middleLineY - 2 * staffSpace,
      width: getStaffWidth(range, geometry),
      staffSpace,
      fillerFields: { color: 'faint' },
      selection,
    });
  const engraved = engraveAtSize(geometry.staffSpace);
  const overflowRatio = Math.max(
    (middleLineY - engraved.top) / middleLineY,
    (engraved.bottom - middleLineY) / (height - middleLineY),
  );
  return overflowRatio > 1 ? engraveAtSize(geometry.staffSpace / overflowRatio) : engraved;
}

function engraveEditorSystem(manuscript, range, geometry, selection) {
  const { shapes, staves, measures } = engraveToFit(manuscript, range, geometry, selection);
  const [{ topY, bottomY }] = staves;
  return {
    shapes,
    width: geometry.width,
    height: geometry.height,
    staffSpace: (bottomY - topY) / 4,
    middleLineY: (topY + bottomY) / 2,
    description: describeMeasures(manuscript, range),
    measures: measures.map(({ x, width, notesX, notes }, offset) => {
      const measureIndex = range.startIndex + offset;
      const writtenCount = manuscript.measures[measureIndex].notes.length;
      const noteBoxes = notes.filter(({ noteIndex }) => noteIndex < writtenCount);
      const fillerBox = notes.find(({ noteIndex }) => noteIndex === writtenCount);
      return { measureIndex, x, width, notesX, noteBoxes, fillerBox };
    }),
  };
}

/** Returns everything that the picture of a system depends on, for comparison by identity. */
function listDependencies(manuscript, { startIndex, endIndex }) {
  const { clef, keyFifths, timeSig, pickupTicks, measures } = manuscript;
  const isTiedInto = Boolean(measures[startIndex - 1]?.notes.at(-1)?.tieNext);
  const context = [clef, keyFifths, timeSig, pickupTicks, isTiedInto, measures[endIndex]?.barline];
  return [...context, ...measures.slice(startIndex, endIndex)];
}

function hasSameItems(first, second) {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/**
 * Returns `engrave(manuscript, systemIndex, selection)` for the editor, at a geometry from
 * getSystemGeometry. `selection` is given only for the system that holds it.
 * It returns the same object as before for a system that no edit has changed:
 *
 * `{ shapes, width, height, staffSpace, middleLineY, description, measures }`, in points, where a
 * measure is `{ measureIndex, x, width, notesX, noteBoxes, fillerBox }`. `fillerBox` is the first
 * grey rest, if the bar has one.
 */
export function createSystemEngraver(geometry) {
  const cache = new Map();
  return (manuscript, systemIndex, selection = null) => {
    const range = getSystemRange(manuscript, systemIndex, geometry.measuresPerSystem);
    const dependencies = [
      ...listDependencies(manuscript, range),
      selection?.measureIndex,
      selection?.noteIndex,
    ];
    const cached = cache.get(systemIndex);
    if (cached && hasSameItems(cached.dependencies, dependencies)) return cached.system;
    const system = engraveEditorSystem(manuscript, range, geometry, selection);
    cache.set(systemIndex, { dependencies, system });
    return system;
  };
}
