import { engraveSystem } from '../engraveSystem';

export function engraveAllMeasures(notation, options) {
  const measureCount = notation.measures.length;
  return engraveSystem(notation, {
    firstMeasureIndex: 0,
    measureCount,
    width: 800,
    staffSpace: 10,
    ...options,
  });
}

export function listGlyphs({ shapes }, pattern) {
  return shapes
    .filter(({ type, character }) => type === 'glyph' && pattern.test(character))
    .sort((first, second) => first.x - second.x);
}

function countFilledPaths({ shapes }, isCurved) {
  return shapes.filter(
    ({ type, d, strokeWidth }) => type === 'path' && !strokeWidth && d.includes('C') === isCurved,
  ).length;
}

export function countBeams(system) {
  return countFilledPaths(system, false);
}

export function countCurves(system) {
  return countFilledPaths(system, true);
}

export function findText({ shapes }, text) {
  return shapes.find((shape) => shape.text === text);
}
