import { MAX_CAPO_FRET } from '../../constants/limits';
import { parseKey } from '../chords/keys';

const ROMAN_FRETS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi'];

const FIELD_SEPARATOR_PATTERN =
  /[()[\]{}（）【】~|\t,;–—•·]|\s[-/=:]+(?=\s|$)|^\s*[-/=:：]+|\s-(?=\S)/;
const CAPO_PATTERN =
  /\b(?:[ck]apo|cejilla)\s*(?:on|at|:|=)?\s*(?:fret\s*)?(\d{1,2}|[ivx]{1,4}\b)(?:st|nd|rd|th)?(?:\s*fret)?/i;
const KEY_LABEL = String.raw`(?:in\s+(?:the\s+key\s+of\s+)?|(?:key|tonart|tono|tom)\s*(?:of\s|[:=-]|\s)\s*)`;
const LETTER_KEY = String.raw`[A-G](?:[#b♯♭]|[ -]?(?:flat|sharp))?(?:\s?(?:minor|major|min|maj|m))?`;
const KEY_LABEL_PATTERN = new RegExp(`^${KEY_LABEL}`, 'i');
const LETTER_KEY_PATTERN = new RegExp(`^${KEY_LABEL}?${LETTER_KEY}$`, 'i');
// Beside other words, a bare letter is an initial or an article, so a key needs a label or a sign.
const SIGNED_KEY = '[A-G](?:[#b♯♭]m?|m)';
const EMBEDDED_KEY_PATTERN = new RegExp(
  String.raw`^(${SIGNED_KEY})\s|\s(${SIGNED_KEY})$|\s(?:in|key:?(?: of)?) (${LETTER_KEY})$|^in (${SIGNED_KEY})\s`,
);
// Tempo and duration belong to the score, a row number to the list, and ", The" to the title.
const IGNORED_FIELD_PATTERN =
  /^(?:\d{1,2}:\d\d(?::\d\d)?|\d+|(?:♩\s*=\s*)?\d{2,3}\s*bpm|the|\P{L}*)$/iu;
const ARTIST_PATTERN = /^by\s+(.+)/i;

/**
 * Reads a fret number, in digits or Roman numerals.
 *
 * @example parseCapoFret('III') // 3
 */
export function parseCapoFret(text) {
  const fret =
    Number(/\d+/.exec(text.normalize('NFKC'))?.[0]) || ROMAN_FRETS.indexOf(text.toLowerCase()) + 1;
  return fret >= 1 && fret <= MAX_CAPO_FRET ? fret : null;
}

function splitFields(text) {
  return text
    .split(FIELD_SEPARATOR_PATTERN)
    .map((field) => field.trim().replace(/^["“]|["”]$/g, ''))
    .filter(Boolean);
}

function extractKey(field) {
  const wholeKey = parseKey(field.replace(KEY_LABEL_PATTERN, '').replace(/[.!?]+$/, ''));
  if (wholeKey) return { key: wholeKey, remainder: '' };
  const match = EMBEDDED_KEY_PATTERN.exec(field);
  const key = match && parseKey(match.slice(1).find(Boolean));
  return key ? { key, remainder: field.replace(match[0], '').trim() } : { key, remainder: field };
}

/**
 * Reads the text beside a title. What is not a key, a capo or an artist is a remark.
 *
 * @example parseSongDetails('(Eb, capo 3) - Ines')
 * // { performanceKey: 'Eb', capoFret: 3, artist: null, remarks: ['Ines'] }
 */
export function parseSongDetails(text) {
  const details = { performanceKey: null, capoFret: null, artist: null, remarks: [] };
  for (const field of splitFields(text)) {
    let remainder = field;
    const capoMatch = CAPO_PATTERN.exec(field);
    if (capoMatch && parseCapoFret(capoMatch[1])) {
      details.capoFret = parseCapoFret(capoMatch[1]);
      remainder = field.replace(capoMatch[0], '').trim();
    }
    if (!details.performanceKey) {
      ({ key: details.performanceKey, remainder } = extractKey(remainder));
    }
    const artistMatch = ARTIST_PATTERN.exec(remainder);
    if (artistMatch) details.artist = artistMatch[1];
    else if (!IGNORED_FIELD_PATTERN.test(remainder)) details.remarks.push(remainder);
  }
  return details;
}

/**
 * Tells whether `text` opens with a key in letters, a capo, a tempo or a duration, so that a title
 * can end before it without any punctuation.
 *
 * @example startsWithSongDetail('in Bb - Ines') // true
 */
export function startsWithSongDetail(text) {
  const [field = ''] = splitFields(text);
  const withoutCapo = field.replace(CAPO_PATTERN, '').trim();
  return (
    field.search(CAPO_PATTERN) === 0 ||
    LETTER_KEY_PATTERN.test(withoutCapo) ||
    /^(?:(?:in )?[A-G][#b♯♭]m?\s|\d{2,3} ?bpm\b|\d{1,2}:\d\d$)/.test(field)
  );
}
