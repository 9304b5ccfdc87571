import { MAX_CAPO_FRET, MAX_TRANSPOSE_SEMITONES } from '../../../constants/limits';
import { inferChartKey } from '../../charts/inferChartKey';
import { getKeyFifths, parseKey, transposeKey } from '../../chords/keys';
import { parseTempoBpm, normalizeTitle } from '../draftFields';

// The names that ChordPro, OnSong and typed headers use for each field, best first.
const NAMES_BY_FIELD = {
  title: ['title', 't', 'song', 'songtitle'],
  composer: ['composer', 'composedby', 'music', 'artist', 'authorartist', 'author', 'by'],
  subtitle: ['subtitle', 'st'],
  key: ['key', 'keysig', 'dbkeysig'],
  tempo: ['tempo', 'bpm'],
  timeSig: ['time', 'timesig', 'timesignature', 'meter'],
  capo: ['capo'],
  transpose: ['transpose'],
  duration: ['duration'],
  style: ['style', 'feel'],
  ignored: ['bars', 'sorttitle'],
};
// The score field that holds each value which can fail to parse.
const PARSED_FIELDS = {
  key: 'key',
  tempo: 'tempoBpm',
  timeSig: 'timeSig',
  capo: 'capoFret',
  duration: 'durationSeconds',
};
const FIELD_NAMES = new Set(Object.values(NAMES_BY_FIELD).flat());
const NOTE_NAMES = new Set(
  `album arranger book ccli copyright difficulty flow keywords lyricist notes number originalkey tag text topic
  transcribedby translation tuning words year`.split(/\s+/),
);
const CAPO_FRET_PATTERN = /^(?:(?:on|at|the|fret) )*(\d+)/i;
const ROMAN_FRETS = 'I II III IV V VI VII VIII IX X XI'.split(' ');

function normalizeName(name) {
  return name.toLowerCase().replace(/[^a-z]/g, '');
}

/** @example isFieldName('Original Key') // true */
export function isFieldName(name) {
  const normalizedName = normalizeName(name);
  return FIELD_NAMES.has(normalizedName) || NOTE_NAMES.has(normalizedName);
}

// Returns each field's text: the first value of its best name, or ''.
function findValues(tags) {
  const valuesByName = new Map(
    tags
      .filter(({ value }) => value)
      .map(({ name, value }) => [normalizeName(name), value])
      .reverse(),
  );
  return Object.fromEntries(
    Object.entries(NAMES_BY_FIELD).map(([field, names]) => [
      field,
      names.map((name) => valuesByName.get(name)).find(Boolean) ?? '',
    ]),
  );
}

function parseCapoFret(text) {
  const capoFret = Number(
    CAPO_FRET_PATTERN.exec(text)?.[1] ?? ROMAN_FRETS.indexOf(text.toUpperCase()) + 1,
  );
  return capoFret <= MAX_CAPO_FRET ? capoFret : 0;
}

function parseTimeSig(text) {
  const match = /^([1-9]|1[0-2]) *[/ ] *(2|4|8|16)\b/.exec(text);
  return match && `${match[1]}/${match[2]}`;
}

function parseDurationSeconds(text) {
  const match = /^(?:(\d{1,3}):)?(\d{1,4})$/.exec(text);
  return match && Number(match[1] ?? 0) * 60 + Number(match[2]);
}

// With a capo, some writers name the key of the shapes and others the sounding key. The chords
// show which one this file names.
function getShapeKey(namedKey, capoFret, source) {
  if (!namedKey || capoFret === 0) return namedKey;
  const loweredKey = transposeKey(namedKey, -capoFret);
  const inferredKey = inferChartKey(source);
  const isSoundingKey =
    inferredKey !== null && (getKeyFifths(inferredKey) - getKeyFifths(loweredKey)) % 12 === 0;
  return isSoundingKey ? loweredKey : namedKey;
}

// Returns whether `fields` hold what a tag says. A second key, or a tempo in words, is not held.
function isStoredInFields({ name, value }, values, fields) {
  const field = Object.keys(NAMES_BY_FIELD).find((key) =>
    NAMES_BY_FIELD[key].includes(normalizeName(name)),
  );
  if (!field) return false;
  if (field === 'composer' || field === 'subtitle')
    return normalizeTitle(value) === fields.composer;
  if (field === 'ignored') return true;
  const isParsed =
    !(field in PARSED_FIELDS) || Boolean(fields[PARSED_FIELDS[field]]) || value === '0';
  return isParsed && value === values[field];
}

function formatNotes(tags, values, fields) {
  return tags
    .filter((tag) => tag.value && !isStoredInFields(tag, values, fields))
    .map(({ name, value }) => `${name[0].toUpperCase()}${name.slice(1)}: ${value}`)
    .join('\n');
}

/**
 * Returns a chart's score fields from its header `tags`, each `{ name, value }`. Tags that fit no
 * field are kept in `notes`. `title` is '' when no tag gives one.
 *
 * @example readChartFields([{ name: 'capo', value: '2' }], '| E |').transposeSemitones // 2
 */
export function readChartFields(tags, source) {
  const values = findValues(tags);
  const composer = normalizeTitle(values.composer || values.subtitle);
  const capoFret = parseCapoFret(values.capo);
  const namedKey = parseKey(values.key.replace(/[[\]]|\(.*/g, ''));
  const semitones = capoFret + (parseInt(values.transpose, 10) || 0);
  const fields = {
    title: normalizeTitle(values.title),
    composer,
    key: getShapeKey(namedKey, capoFret, source),
    tempoBpm: parseTempoBpm(values.tempo),
    timeSig: parseTimeSig(values.timeSig),
    durationSeconds: parseDurationSeconds(values.duration),
    styleLabel: normalizeTitle(values.style),
    capoFret,
    transposeSemitones: semitones % (MAX_TRANSPOSE_SEMITONES + 1),
  };
  return { ...fields, notes: formatNotes(tags, values, fields) };
}
