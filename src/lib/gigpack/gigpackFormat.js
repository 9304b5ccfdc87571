import * as v from 'valibot';

import { ImportError } from '../import/ImportError';
import { capoFretSchema, optionalKey, scoreRecordSchema } from './scoreRecord';

const FORMAT_NAME = 'gigpack';
const FORMAT_VERSION = 1;

export const MANIFEST_ENTRY_NAME = 'gigpack.json';

export function getScoreEntryName(batchIndex) {
  return `scores/${batchIndex}.json`;
}

export function getFileEntryName(file, fileIndex) {
  return `files/${fileIndex}.${file.extension}`;
}

const fileSchema = v.object({
  id: v.string(),
  // The only part of an archive that reaches a stored file's name.
  extension: v.pipe(v.string(), v.regex(/^[a-z\d]{1,8}$/i)),
  byteCount: v.number(),
  contentHash: v.string(),
  pageSizes: v.nullable(v.array(v.object({ width: v.number(), height: v.number() }))),
  isMissing: v.boolean(),
});

const setlistSchema = v.object({
  id: v.string(),
  name: v.string(),
  eventDate: v.nullable(v.pipe(v.string(), v.isoDate())),
  createdAt: v.number(),
  items: v.array(
    v.object({
      id: v.string(),
      kind: v.picklist(['song', 'heading']),
      title: v.string(),
      scoreId: v.nullable(v.string()),
      performanceKey: optionalKey,
      capoFret: v.nullable(capoFretSchema),
      performanceNote: v.nullable(v.string()),
    }),
  ),
});

const manifestSchema = v.object({
  format: v.literal(FORMAT_NAME),
  version: v.literal(FORMAT_VERSION),
  kind: v.picklist(['backup', 'share']),
  createdAt: v.number(),
  scoreIds: v.array(v.string()),
  files: v.array(fileSchema),
  // A shared set: the .gigset value, and the score of each of its items.
  gigset: v.optional(v.looseObject({})),
  itemScoreIds: v.optional(v.array(v.nullable(v.string())), []),
  // A backup.
  setlists: v.optional(v.array(setlistSchema), []),
  categories: v.optional(
    v.array(
      v.object({
        id: v.string(),
        name: v.string(),
        kind: v.picklist(['genre', 'style', 'custom']),
      }),
    ),
    [],
  ),
  settings: v.optional(v.looseObject({})),
});

function parseValue(schema, value) {
  const { success, output, issues } = v.safeParse(schema, value, { abortEarly: true });
  if (!success) throw new ImportError('damaged', `gigpack is invalid: ${v.summarize(issues)}`);
  return output;
}

/** Returns the value of gigpack.json. Fields that the format does not have are left out. */
export function createManifest(fields) {
  const header = { format: FORMAT_NAME, version: FORMAT_VERSION, createdAt: Date.now() };
  return parseValue(manifestSchema, { ...header, ...fields });
}

/** Validates the value of gigpack.json. Throws an `ImportError`. */
export function parseManifest(value) {
  if (value?.format === FORMAT_NAME && value.version > FORMAT_VERSION) {
    const message = `version must be at most ${FORMAT_VERSION}, received ${value.version}`;
    throw new ImportError('newerVersion', message);
  }
  return parseValue(manifestSchema, value);
}

/** Validates one score, and leaves out the fields that the format does not have. */
export function parseScoreRecord(value) {
  return parseValue(scoreRecordSchema, value);
}
