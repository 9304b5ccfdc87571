import { MAX_CAPO_FRET } from '../../constants/limits';
import { parseKey } from '../chords/keys';
import { parseKeyName } from './keyNames';

const ROMAN_FRETS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi'];
const WORD_FRETS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven'];

export const LETTER_KEY = String.raw`[A-G](?:[#b♯♭]|[ -]?(?:flat|sharp))?(?:\s?(?:minor|major|min|maj|m))?`;
const SHORT_KEY = '[A-G][#b♯♭]?m?';
const FIELD_SEPARATOR_PATTERN = new RegExp(
  String.raw`[()[\]{}（）【】~|\t,;–—•·]|<(?=\w)|(?<=\w)>|\s[-/=:]+(?=\s|$)|^\s*[-/=:：_]+|\s-(?=\S)|/(?<=\b${SHORT_KEY}/)(?=\w{3})`,
);
const CAPO_WORD = '(?:\\b(?:[ck]apo(?:traste|dastre)?|cejilla|cp)|капо)';
const FRET = String.raw`(\d{1,2}|(?:[ivx]{1,4}|${WORD_FRETS.join('|')})\b)(?:st|nd|rd|th|\.)?`;
const CAPO_PATTERN = new RegExp(
  String.raw`${CAPO_WORD}\s*(?:on|at|[:=#-])?\s*(?:fret\s*)?${FRET}(?:\s*(?:fret|bund))?|\b${FRET} fret capo`,
  'i',
);
// Beside other words, a bare letter is an initial or an article, so a key needs a label or a sign.
const SIGNED_KEY = '[A-G](?:[#b♯♭]m?|m)';
const EMBEDDED_KEY_PATTERN = new RegExp(
  String.raw`^(${SIGNED_KEY})\s|\s(${SIGNED_KEY})$|\s(?:in|key:?(?: of)?) (${LETTER_KEY})$|^in (${SIGNED_KEY}|[B-G])\s`,
);
const KEY_CHANGE_PATTERN = new RegExp(`^(${SHORT_KEY}) ?(?:-?>|[-/→]|to) ?${SHORT_KEY}$`);
// With a capo, the shapes are not the sounding key.
const SHAPES_PATTERN = /\bshapes?\b/i;
const TEMPO_OR_DURATION = String.raw`\d{2,3} ?bpm\b|\d{1,2}[:'’]\d\d(?::\d\d)?$`;
// Tempo and duration belong to the score, a row number to the list, and ", The" to the title. A
// signed number is a transposition.
const IGNORED_FIELD_PATTERN = new RegExp(
  String.raw`^(?![-+]\d$)(?:${TEMPO_OR_DURATION}|the|true|false|\P{L}*)$`,
  'iu',
);
const DETAIL_START_PATTERN = new RegExp(
  String.raw`^(?:(?:in )?[A-G][#b♯♭]m?\s|${TEMPO_OR_DURATION}|[x×]\d$|p(?:g|age)?\.? ?\d+$|w/|@)`,
);
// One bare word, such as "Sol" or "As", ends many titles.
const BARE_WORD_PATTERN = /^(?![A-G](?:[b调調키]|m|bm|min|maj)?$)\p{L}+$/iu;
const ARTIST_PATTERN = /^by\s+(.+)/i;

/**
 * Reads a fret number, in digits, Roman numerals or a word.
 *
 * @example parseCapoFret('III') // 3
 */
export function parseCapoFret(text) {
  const name = text.toLowerCase();
  const fret =
    Number(/\d+/.exec(text.normalize('NFKC'))?.[0]) ||
    Math.max(ROMAN_FRETS.indexOf(name), WORD_FRETS.indexOf(name)) + 1;
  return fret >= 1 && fret <= MAX_CAPO_FRET ? fret : null;
}

function splitFields(text) {
  return text
    .split(FIELD_SEPARATOR_PATTERN)
    .map((field) => field.trim().replace(/^["“]|["”]$/g, ''))
    .filter(Boolean);
}

function extractKey(field) {
  const wholeKey = parseKeyName(field);
  if (wholeKey) return { key: wholeKey, remainder: '' };
  const openingKey = KEY_CHANGE_PATTERN.exec(field)?.[1];
  if (openingKey) return { key: parseKey(openingKey), remainder: field };
  const match = !SHAPES_PATTERN.test(field) && EMBEDDED_KEY_PATTERN.exec(field);
  const key = match ? parseKey(match.slice(1).find(Boolean)) : null;
  return { key, remainder: key ? field.replace(match[0], '').trim() : field };
}

/**
 * Reads the text beside a title. What is not a key, a capo or an artist is a remark.
 *
 * @example parseSongDetails('(Eb, capo 3) - Ines')
 * // { performanceKey: 'Eb', capoFret: 3, artist: null, remarks: ['Ines'] }
 */
export function parseSongDetails(text) {
  const details = { performanceKey: null, capoFret: null, artist: null, remarks: [] };
  const fields = splitFields(text);
  // In "Sol (Eb)" the letters are the key, and Sol is a singer.
  const letterKeyField = fields.find(parseKey);
  for (const field of fields) {
    let remainder = field;
    const capoMatch = CAPO_PATTERN.exec(field);
    const capoFret = capoMatch && parseCapoFret(capoMatch[1] ?? capoMatch[2]);
    if (capoFret) {
      details.capoFret = capoFret;
      remainder = field.replace(capoMatch[0], '').trim();
    }
    const isNameBesideKey = letterKeyField && BARE_WORD_PATTERN.test(field) && !parseKey(field);
    if (!details.performanceKey && !isNameBesideKey) {
      ({ key: details.performanceKey, remainder } = extractKey(remainder));
    }
    const artistMatch = ARTIST_PATTERN.exec(remainder);
    if (artistMatch) details.artist = artistMatch[1];
    else if (!IGNORED_FIELD_PATTERN.test(remainder)) details.remarks.push(remainder);
  }
  return details;
}

/**
 * Returns an item's `performanceKey`, `capoFret` and `performanceNote`. The `fields` of a table row
 * come before the `details` beside its title.
 */
export function getItemDetails({ performanceKey, capoFret, remarks }, fields) {
  return {
    performanceKey: fields?.performanceKey ?? performanceKey,
    capoFret: fields?.capoFret ?? capoFret,
    performanceNote: fields?.performanceNote ?? (remarks.join(', ') || null),
  };
}

/**
 * Tells whether `text` opens with a key, a capo, a tempo, a duration or a page number, so that a
 * title can end before it without any punctuation.
 *
 * @example startsWithSongDetail('in Bb - Ines') // true
 */
export function startsWithSongDetail(text) {
  const fields = text.split(FIELD_SEPARATOR_PATTERN, 4);
  const field = fields.find((part) => part.trim() !== '')?.trim() ?? '';
  const capoMatch = CAPO_PATTERN.exec(field);
  if (capoMatch?.index === 0 || DETAIL_START_PATTERN.test(field)) return true;
  const keyText = capoMatch ? field.slice(0, capoMatch.index).trim() : field;
  return parseKeyName(keyText) !== null && !BARE_WORD_PATTERN.test(keyText);
}
