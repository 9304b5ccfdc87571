import { MAX_CAPO_FRET, MAX_TRANSPOSE_SEMITONES } from '../../../constants/limits';
import { inferChartKey } from '../../charts/inferChartKey';
import { getKeyFifths, parseKey, transposeKey } from '../../chords/keys';
import { parseTempoBpm, toTitle } from '../draftFields';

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
const FIELD_NAMES = new Set(Object.values(NAMES_BY_FIELD).flat());
const NOTE_NAMES = new Set(
  `album arranger book ccli copyright flow keywords lyricist notes number originalkey tag text topic
  transcribedby translation tuning words year`.split(/\s+/),
);
const ROMAN_FRETS = 'I II III IV V VI VII VIII IX X XI'.split(' ');

function normalizeName(name) {
  return name.toLowerCase().replace(/[^a-z]/g, '');
}

/** @example isFieldName('Original Key') // true */
export function isFieldName(name) {
  const normalizedName = normalizeName(name);
  return FIELD_NAMES.has(normalizedName) || NOTE_NAMES.has(normalizedName);
}

function findValue(tags, field) {
  const values = NAMES_BY_FIELD[field].map(
    (name) => tags.find((tag) => tag.value && normalizeName(tag.name) === name)?.value,
  );
  return values.find(Boolean) ?? '';
}

function parseCapoFret(text) {
  const capoFret = Number(/\d+/.exec(text)?.[0] ?? ROMAN_FRETS.indexOf(text.toUpperCase()) + 1);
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

function formatNotes(tags, composer) {
  const isNote = ({ name, value }) => {
    const normalizedName = normalizeName(name);
    const isCredit = [...NAMES_BY_FIELD.composer, ...NAMES_BY_FIELD.subtitle].includes(
      normalizedName,
    );
    return isCredit ? toTitle(value) !== composer : !FIELD_NAMES.has(normalizedName);
  };
  return tags
    .filter((tag) => tag.value && isNote(tag))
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
  const composer = toTitle(findValue(tags, 'composer') || findValue(tags, 'subtitle'));
  const capoFret = parseCapoFret(findValue(tags, 'capo'));
  const namedKey = parseKey(findValue(tags, 'key').replace(/[[\]]|\(.*/g, ''));
  const semitones = capoFret + (parseInt(findValue(tags, 'transpose'), 10) || 0);
  return {
    title: toTitle(findValue(tags, 'title')),
    composer,
    key: getShapeKey(namedKey, capoFret, source),
    tempoBpm: parseTempoBpm(findValue(tags, 'tempo')),
    timeSig: parseTimeSig(findValue(tags, 'timeSig')),
    durationSeconds: parseDurationSeconds(findValue(tags, 'duration')),
    styleLabel: toTitle(findValue(tags, 'style')),
    notes: formatNotes(tags, composer),
    capoFret,
    transposeSemitones: semitones % (MAX_TRANSPOSE_SEMITONES + 1),
  };
}
