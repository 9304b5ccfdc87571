import {
  MAX_INSERTION_HEIGHT,
  MAX_INSERTION_STAVE_COUNT,
  MIN_INSERTION_HEIGHT,
} from '../../constants/limits';
import { resolveViewOptions } from '../chords/instruments';
import { getKeyFifths, isMinorKey } from '../chords/keys';
import { createManuscript } from '../manuscripts/manuscriptModel';
import { transposeManuscript } from '../manuscripts/transposeManuscript';
import { getPartSemitones } from '../notation/createScoreView';
import { clamp } from '../numbers';
import { INSERTED_STAVE } from '../pages/insertedStaves';
import { hasPdfPages } from '../pages/pdfPages';
import { createSplitFields } from '../pages/splitLines';
import { getSourceKey } from '../scores/scoreKeys';
import { listInsertionAnnotations } from './marks';

export const INSERTION_HEIGHT_STEP = 20;

const DEFAULT_HEIGHT = 160;
const NEW_MEASURES_PER_STAVE = 4;
const MAX_MEASURES_PER_STAVE = 6;
// The bottom line of the first stave, and room for one ledger line below it.
const MIN_SINGLE_STAVE_HEIGHT = INSERTED_STAVE.top + 5 * INSERTED_STAVE.lineSpacing + 6;

/**
 * Creates a blank space, or one blank stave, that splits a page at `y` in source page units.
 *
 * @example createInsertion(composedPage, { id, kind: 'stave', y: 400 },
 *   { scoreId, revision, createdAt }).staveCount // 1
 */
export function createInsertion(composedPage, { id, kind, y }, context) {
  return {
    id,
    scoreId: context.scoreId,
    kind,
    height: DEFAULT_HEIGHT,
    staveCount: kind === 'stave' ? 1 : 0,
    clef: null,
    keyFifths: null,
    isMinor: null,
    timeSig: null,
    pickupTicks: null,
    measures: null,
    writtenSemitones: null,
    createdAt: context.createdAt,
    ...createSplitFields(composedPage, y, context.revision),
  };
}

/**
 * Returns the least height that keeps an insertion's staves and annotations off the music below.
 *
 * @example getMinInsertionHeight(blankSpace, marks) // 40
 */
export function getMinInsertionHeight(insertion, marks) {
  const stavesHeight =
    insertion.staveCount > 0
      ? MIN_SINGLE_STAVE_HEIGHT + (insertion.staveCount - 1) * INSERTED_STAVE.pitch
      : MIN_INSERTION_HEIGHT;
  const inkBottom = listInsertionAnnotations(marks, insertion)
    .flatMap((annotation) => annotation.points)
    .reduce((bottom, [, y]) => Math.max(bottom, Math.ceil(y)), 0);
  return Math.max(stavesHeight, Math.min(inkBottom, insertion.height));
}

/**
 * Returns the insertion at the allowed height that is nearest to `height`.
 *
 * @example resizeInsertion(insertion, 900, marks).height // 800
 */
export function resizeInsertion(insertion, height, marks) {
  const minHeight = getMinInsertionHeight(insertion, marks);
  return { ...insertion, height: clamp(Math.round(height), minHeight, MAX_INSERTION_HEIGHT) };
}

/**
 * Returns the insertion with `staveCount` staves, taller or shorter by the staves added or removed.
 *
 * @example setStaveCount(singleStave, 2, marks).height // singleStave.height + 125
 */
export function setStaveCount(insertion, staveCount, marks) {
  const height = insertion.height + (staveCount - insertion.staveCount) * INSERTED_STAVE.pitch;
  return resizeInsertion({ ...insertion, staveCount }, height, marks);
}

/**
 * Returns how many semitones the music beside an insertion is shown from its source.
 *
 * @example getShownSemitones(insertion, chart, { instrument: 'Bb' }) // 2
 */
export function getShownSemitones(insertion, score, viewOptions) {
  if (hasPdfPages(score)) return 0;
  const part = score.parts?.find(({ id }) => id === insertion.anchor?.partId);
  return getPartSemitones(part ?? {}, resolveViewOptions(score, viewOptions));
}

function createBlankManuscript(insertion, score) {
  const key = getSourceKey(score);
  return createManuscript(
    {
      keyFifths: key && getKeyFifths(key),
      isMinor: key && isMinorKey(key),
      timeSig: score.timeSig,
    },
    insertion.staveCount * NEW_MEASURES_PER_STAVE,
  );
}

/**
 * Returns the notes of an inserted stave, transposed as the page is. A blank stave starts in the
 * key and time of the page.
 *
 * @example getInsertionManuscript(blankStave, { key: 'F#m', timeSig: '2/4' }).keyFifths // 3
 */
export function getInsertionManuscript(insertion, score, viewOptions) {
  const manuscript = insertion.measures
    ? createManuscript(insertion)
    : createBlankManuscript(insertion, score);
  return transposeManuscript(manuscript, {
    semitones: getShownSemitones(insertion, score, viewOptions) - (insertion.writtenSemitones ?? 0),
    accidentalPref: resolveViewOptions(score, viewOptions).accidentalPref,
  });
}

/**
 * Returns the insertion with the notes of `manuscript`, and with more staves if its bars need them.
 *
 * @example setInsertionManuscript(singleStave, eightBarManuscript, marks).staveCount // 2
 */
export function setInsertionManuscript(insertion, manuscript, marks) {
  const neededCount = Math.ceil(manuscript.measures.length / MAX_MEASURES_PER_STAVE);
  const staveCount = clamp(neededCount, insertion.staveCount, MAX_INSERTION_STAVE_COUNT);
  return setStaveCount({ ...insertion, ...manuscript }, staveCount, marks);
}
