import * as v from 'valibot';

import { MAX_CAPO_FRET, MAX_TRANSPOSE_SEMITONES } from '../../constants/limits';
import { SCORE_TYPES } from '../../constants/scoreTypes';
import { parseKey } from '../chords/keys';

function defineInteger(min, max = Number.MAX_SAFE_INTEGER) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

const optionalText = v.nullish(v.string(), null);
const optionalNumber = v.nullish(v.number(), null);
const optionalObject = v.nullish(v.looseObject({}), null);

export const optionalKey = v.nullish(
  v.pipe(
    v.string(),
    v.check((key) => parseKey(key) !== null, 'key must be a key name'),
  ),
  null,
);
export const capoFretSchema = defineInteger(0, MAX_CAPO_FRET);

const markFields = {
  id: v.string(),
  page: v.number(),
  anchor: optionalObject,
  createdAt: v.number(),
};

const marksSchema = v.object({
  revisions: v.array(v.object({ id: v.string(), anchorTexts: v.array(v.string()) })),
  insertions: v.array(
    v.looseObject({
      ...markFields,
      kind: v.picklist(['space', 'stave']),
      yOffset: v.number(),
      height: v.number(),
      staveCount: defineInteger(0),
      writtenSemitones: v.nullish(defineInteger(-11, 11)),
    }),
  ),
  annotations: v.array(
    v.looseObject({
      ...markFields,
      insertionId: optionalText,
      tool: v.picklist(['pen', 'highlighter', 'cue']),
      color: v.string(),
      width: v.number(),
      points: v.pipe(v.array(v.array(v.number())), v.nonEmpty()),
    }),
  ),
});

/** The field that holds the music of each score type. */
export const CONTENT_FIELDS = {
  chart: 'source',
  manuscript: 'manuscript',
  pdf: 'fileId',
  image: 'fileId',
  musicxml: 'notation',
  midi: 'notation',
};

/** One score of a .gigpack, with everything that belongs to it. */
export const scoreRecordSchema = v.pipe(
  v.object({
    id: v.string(),
    type: v.picklist(Object.keys(SCORE_TYPES)),
    title: v.string(),
    composer: v.string(),
    notes: v.string(),
    styleLabel: v.string(),
    key: optionalKey,
    tempoBpm: optionalNumber,
    timeSig: optionalText,
    durationSeconds: optionalNumber,
    transposeSemitones: defineInteger(-MAX_TRANSPOSE_SEMITONES, MAX_TRANSPOSE_SEMITONES),
    accidentalPref: v.picklist(['auto', 'sharp', 'flat']),
    capoFret: capoFretSchema,
    source: optionalText,
    manuscript: optionalObject,
    notation: optionalObject,
    visiblePartIds: v.nullish(v.array(v.string()), null),
    fileId: optionalText,
    pageCount: defineInteger(0),
    firstPageIndex: defineInteger(0),
    pageOrder: v.nullish(v.array(defineInteger(0)), null),
    cropBoxes: optionalObject,
    createdAt: v.number(),
    updatedAt: v.number(),
    lastOpenedAt: optionalNumber,
    categoryIds: v.array(v.string()),
    marks: marksSchema,
    backingTrack: v.nullable(
      v.object({
        fileId: v.string(),
        fileName: v.string(),
        durationSeconds: v.number(),
        volume: v.number(),
      }),
    ),
  }),
  v.check((record) => record[CONTENT_FIELDS[record.type]] !== null, 'score has no content'),
);

/**
 * Returns `record` as it is when its first page is page `firstPageIndex` of a file. Marks and crop
 * boxes are keyed by the page's index in the file, so they move with it.
 *
 * @example moveRecordPages({ firstPageIndex: 40, … }, 0).marks.annotations[0].page // was 41, is 1
 */
export function moveRecordPages(record, firstPageIndex) {
  const pageShift = firstPageIndex - record.firstPageIndex;
  if (pageShift === 0) return record;
  const moveMark = (mark) => ({ ...mark, page: mark.page + pageShift });
  const cropEntries = Object.entries(record.cropBoxes ?? {}).map(([filePageIndex, cropBox]) => [
    Number(filePageIndex) + pageShift,
    cropBox,
  ]);
  return {
    ...record,
    firstPageIndex,
    cropBoxes: record.cropBoxes && Object.fromEntries(cropEntries),
    marks: {
      revisions: record.marks.revisions,
      insertions: record.marks.insertions.map(moveMark),
      annotations: record.marks.annotations.map(moveMark),
    },
  };
}

/** Tells whether `record` uses only some pages of `file`, which is undefined for a chart. */
export function isPartOfBook(record, file) {
  return record.pageCount < (file?.pageSizes?.length ?? 0);
}
