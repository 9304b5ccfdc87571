import { MAX_XML_DEPTH } from '../../../constants/limits';
import { parseKey } from '../../chords/keys';
import { isGigset, parseGigset } from '../../setlists/gigset';
import { assertItemCountLimit } from '../../setlists/parseSetlistText';
import { ImportError } from '../ImportError';

const LIST_FIELD_PATTERN = /song|item|track|tune|title|score|entries|^set(?:list)?s?$/i;

function isObject(value) {
  return typeof value === 'object' && value !== null;
}

function getTextField(object, pattern) {
  const field = Object.keys(object).find(
    (name) => pattern.test(name) && typeof object[name] === 'string',
  );
  return field && object[field];
}

function getTitle(object) {
  return (
    getTextField(object, /^(?:song_?)?title$/i) ?? getTextField(object, /^(?:song_?)?(?:name)?$/i)
  );
}

/** An element of an array is a song, unless it holds a list of songs itself. */
function extractItems(value, { isInList, depth }) {
  if (depth > MAX_XML_DEPTH) {
    throw new ImportError('tooLarge', `JSON depth must be at most ${MAX_XML_DEPTH}`);
  }
  if (typeof value === 'string') return isInList ? [{ kind: 'song', title: value }] : [];
  if (!isObject(value)) return [];
  if (Array.isArray(value)) {
    assertItemCountLimit(value.length);
    return value.flatMap((element) => extractItems(element, { isInList: true, depth: depth + 1 }));
  }

  const title = getTitle(value);
  const isListElement = isInList && Boolean(title);
  const nestedItems = Object.entries(value)
    .filter(
      ([name, child]) =>
        isObject(child) && (LIST_FIELD_PATTERN.test(name) || (!title && !Array.isArray(child))),
    )
    .flatMap(([, child]) =>
      extractItems(child, { isInList: isInList && !title, depth: depth + 1 }),
    );
  if (!isListElement) return nestedItems;
  if (nestedItems.length > 0) return [{ kind: 'heading', title }, ...nestedItems];
  const composer = getTextField(value, /^(?:composer|artist|author)$/i) ?? '';
  return [
    { kind: 'song', title, composer, performanceKey: parseKey(getTextField(value, /^key$/i)) },
  ];
}

/**
 * Reads a .gigset, or the titles of other JSON, as a setlist draft. Throws an `ImportError`.
 *
 * @example readJsonSetlist('{"songs":["Avalon"]}').items // [{ kind: 'song', title: 'Avalon' }]
 */
export function readJsonSetlist(text) {
  let value;
  try {
    value = JSON.parse(text);
  } catch (cause) {
    throw new ImportError('damaged', `JSON is invalid: ${cause.message}`, { cause });
  }
  if (isGigset(value)) return parseGigset(value);
  return { name: getTitle(value) ?? '', items: extractItems(value, { isInList: false, depth: 0 }) };
}
