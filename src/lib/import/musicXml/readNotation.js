import { createNotation, getMeterTicks, TICKS_PER_WHOLE } from '../../notation/notationModel';
import { ImportError } from '../ImportError';
import { omitUndefined } from './elements';
import { listParts } from './listParts';
import { readPart } from './readPart';

/** Every part may repeat a system's marks, so one of each is kept. */
function mergeMarks(partMeasures) {
  const marksByName = new Map();
  for (const mark of partMeasures.flatMap(({ marks }) => marks)) {
    const name = `${mark.type} ${mark.tick} ${mark.type === 'tempo' ? '' : mark.text}`;
    const otherMark = marksByName.get(name);
    // A tempo's words and its metronome mark may come as two directions.
    marksByName.set(
      name,
      otherMark ? { ...mark, ...otherMark, text: otherMark.text || mark.text } : mark,
    );
  }
  return marksByName.size > 0 ? [...marksByName.values()].map(omitUndefined) : undefined;
}

/** A part that ends early is continued with empty staves. */
function listStaves({ measures }, measureIndex) {
  return (
    measures[measureIndex]?.staves ??
    measures.at(-1).staves.map(({ clef, keyFifths }) => ({ clef, keyFifths, voices: [] }))
  );
}

function mergeMeasure(partResults, measureIndex) {
  const partMeasures = partResults.flatMap(({ measures }) => measures[measureIndex] ?? []);
  const findField = (name) => partMeasures.find((measure) => measure[name])?.[name];
  const timeSig = findField('timeSig');
  const number = findField('number');
  const filledTicks = Math.max(...partMeasures.map(({ duration }) => duration));
  const isBeforeDoubleBarline = partResults[0].measures[measureIndex + 1]?.opensWithDoubleBarline;
  return omitUndefined({
    duration: filledTicks || (timeSig ? getMeterTicks(timeSig) : TICKS_PER_WHOLE),
    timeSig,
    number: number === String(measureIndex + 1) ? undefined : number,
    repeatStart: findField('repeatStart'),
    barline: findField('barline') ?? (isBeforeDoubleBarline ? 'double' : undefined),
    ending: findField('ending'),
    restCount: findField('restCount'),
    marks: mergeMarks(partMeasures),
    staves: partResults.flatMap((partResult) => listStaves(partResult, measureIndex)),
  });
}

async function readParts(parts, warnings, onProgress) {
  const partResults = [];
  let firstStaffIndex = 0;
  for (const [index, { part, measureElements }] of parts.entries()) {
    const result = await readPart(
      measureElements,
      { staffCount: part.staffCount, firstStaffIndex, warnings },
      (fraction) => onProgress((index + fraction) / parts.length),
    );
    firstStaffIndex += part.staffCount;
    const details = {
      hasExplicitBeams: result.state.hasExplicitBeams || undefined,
      writtenOffset: result.state.writtenOffset || undefined,
    };
    partResults.push({ ...result, part: omitUndefined({ ...part, ...details }) });
  }
  return partResults;
}

/** Reads a score's root element. Resolves to its `notation`, `isMinor` and first `tempoBpm`. */
export async function readNotation(root, warnings, onProgress) {
  const partResults = await readParts(listParts(root), warnings, onProgress);
  if (partResults.length === 0) throw new ImportError('damaged', 'score has no measures');

  const measureCount = Math.max(...partResults.map(({ measures }) => measures.length));
  const notation = createNotation({
    parts: partResults.map(({ part }) => part),
    measures: Array.from({ length: measureCount }, (_, index) => mergeMeasure(partResults, index)),
    spans: partResults.flatMap(({ spans }) => spans),
  });
  return {
    notation,
    isMinor: partResults.some(({ state }) => state.isMinor),
    tempoBpm: partResults.find(({ state }) => state.tempoBpm)?.state.tempoBpm,
  };
}
