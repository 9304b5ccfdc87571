import * as v from 'valibot';

import { MAX_CAPO_FRET } from '../../constants/limits';
import { parseKey } from '../chords/keys';
import { ImportError } from '../import/ImportError';
import { assertItemCountLimit } from './parseSetlistText';
import { getItemKey } from './setlistItems';

const FORMAT_NAME = 'setlist';
const FORMAT_VERSION = 1;

const textSchema = v.nullish(v.string(), '');
const itemSchema = v.object({
  title: v.pipe(v.string(), v.trim(), v.nonEmpty()),
  composer: textSchema,
  key: textSchema,
  kind: v.nullish(v.picklist(['song', 'heading']), 'song'),
  capo: v.nullish(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_CAPO_FRET)), null),
  note: textSchema,
});
const gigsetSchema = v.object({
  format: v.literal(FORMAT_NAME),
  version: v.literal(FORMAT_VERSION),
  name: textSchema,
  date: v.nullish(v.pipe(v.string(), v.isoDate()), null),
  items: v.array(itemSchema),
});

function createGigsetItem(item) {
  if (item.kind === 'heading') return { title: item.title, kind: 'heading' };
  return {
    title: item.title,
    composer: item.score?.composer ?? '',
    key: getItemKey(item) ?? '',
    ...(Number.isInteger(item.capoFret) && { capo: item.capoFret }),
    ...(item.performanceNote && { note: item.performanceNote }),
  };
}

/**
 * Returns the JSON value of a .gigset file, with one item for each item of `setlist`. Keys are
 * concert keys.
 *
 * @example createGigset(setlist)
 * // { format: 'setlist', version: 1, name: 'Friday Gig', items: [{ title: 'Blue Moon', composer: '', key: 'F' }] }
 */
export function createGigset({ name, eventDate, items }) {
  return {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    name,
    ...(eventDate && { date: eventDate }),
    items: items.map(createGigsetItem),
  };
}

/** Tells whether a JSON value declares itself a .gigset, of any version. */
export function isGigset(value) {
  return value?.format === FORMAT_NAME;
}

/**
 * Turns the JSON value of a .gigset file into a setlist draft, item for item. Throws an
 * `ImportError`.
 *
 * @example parseGigset(JSON.parse(text)).items[0] // { kind: 'song', title: 'Blue Moon', performanceKey: 'F', … }
 */
export function parseGigset(value) {
  if (isGigset(value) && typeof value.version === 'number' && value.version > FORMAT_VERSION) {
    const message = `version must be at most ${FORMAT_VERSION}, received ${value.version}`;
    throw new ImportError('newerVersion', message);
  }
  if (Array.isArray(value?.items)) assertItemCountLimit(value.items.length);
  const { success, output, issues } = v.safeParse(gigsetSchema, value, { abortEarly: true });
  if (!success) throw new ImportError('damaged', `gigset is invalid: ${v.summarize(issues)}`);
  return {
    name: output.name,
    eventDate: output.date,
    items: output.items.map(({ kind, title, composer, key, capo, note }) => ({
      kind,
      title,
      composer,
      performanceKey: parseKey(key),
      capoFret: capo,
      performanceNote: note || null,
    })),
  };
}
