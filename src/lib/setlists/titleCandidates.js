import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { parseSongDetails, startsWithSongDetail } from './songDetails';

const BULLET = String.raw`(?:[-*+>]+\s+|-(?=\p{L})|o (?=\p{Lu})|[•◦▪▫‣⁃∙·●○■□►▸▶➤→–—☐☑☒✓✔・]\s*)`;
const CHECKBOX = String.raw`(?:\[[ xXv✓]?\]|\([ x]?\))\s*`;
// "9.20 Special", "26-2" and "12-Bar Blues" go straight on after the punctuation.
const LIST_NUMBER = [
  String.raw`(?:#|No\.? ?)?\p{Nd}{1,3}(?!-\p{L})[a-z]?\s*(?:\.?[-–—:/.,;|．、_º°]+(?!\p{Nd})|\.?[)）\]]|\t)`,
  '[一二三四五六七八九十]{1,3}、',
  String.raw`[(\[（]\p{Nd}{1,3}[)\]）]`,
  String.raw`(?:[a-z]|[ivx]{2,5})[.)]\s|[A-Z]\)\s|[IVX]{1,5}[.)]\s(?![A-Z]\.)`,
].join('|');
const LIST_MARKER_PATTERN = new RegExp(
  String.raw`^${BULLET}?(?:${CHECKBOX})?(?:${LIST_NUMBER})?\s*`,
  'u',
);
const SENDER_PATTERN = /^[^:：([\t]{1,40}(?:：|:(?!\d\d))\s*/;
// With no library to ask, only one capitalised word counts as a sender, unless titles begin with it.
const FIRST_NAME_SENDER_PATTERN =
  /^(?!(?:Re|Suite|Medley|Hymn|Psalm|Theme|Intro|Prelude|Overture|Finale|Mission):)\p{Lu}\p{Ll}+: (?=\S)/u;
const BARE_PREFIX_PATTERN = /^(?:\d{1,3}|[A-Z]\.) +/;
const KEY_PREFIX_PATTERN = /^([A-G][#b♯♭]?m?):? +(?=[\p{L}\p{N}])/u;
const KEY_AFTER_WORD_PATTERN = /\p{L}{2}.*?(?:[([]|[-–] )[A-G][#b♯♭]?m?(?:[)\],]| [-–])/u;
const QUOTED_TITLE_PATTERN = /["“„«「『《]([^"“”»」』》]+)["“”»」』》]/;
// A start time or a rank. Titles have these too: "9:20 Special", "#9 Dream".
const SLOT_PATTERN =
  /^(?:\d{1,2}[:.]\d\d ?(?:[ap]m)?|#\d{1,3}|\d\.\d)\s+(?:[-–—]\s+)?|^\d{1,3}-(?=\p{L})/iu;

const FIELD_BREAK = String.raw`\s[-/•·=]+\s|\s*[–—|\t]\s*|\s-(?=\S)|-\s`;
const FIELD_START_PATTERN = new RegExp(String.raw`${FIELD_BREAK}|^[(\[][^)\]]*[)\]]\s*`, 'g');
// "by the Riverside" and "by Me" continue a title.
const ARTIST_BREAK = String.raw`\sby\s(?!(?:the|[Mm][ey]|[Yy]our?|a)\b)|\s(?:feat|ft)\.?\s`;
const TITLE_END_PATTERN = new RegExp(
  String.raw`^(?:${FIELD_BREAK}|\s*[(\[{<~（【]|${ARTIST_BREAK})`,
);
const BOUNDARY_PATTERN = /\s+|[-–—|,;:：/_([{<~（【]/g;
// A key that `bracketInlineKeys` leaves, because a title may go on: "Dinah B Joe", "Dinah in F Joe".
const POSSIBLE_KEY_PATTERN = /^ (?:Am|(?:in )?[B-G]m?) \p{L}/u;
const PARENTHESISED_WORDS_PATTERN = /\(([^()\s]+ [^()]+)\)/;
// "Oasis, Wonderwall". One short word after a comma is a singer.
const AFTER_ARTIST_PATTERN = /^[^,]+, ([^,]{8,})$/;

// These bound the work for a line of prose.
const MAX_FIELD_COUNT = 4;
const MAX_TITLE_END_COUNT = 6;
const MAX_DETAIL_LENGTH = 60;

/**
 * Removes one bullet, checkbox and list number.
 *
 * @example removeListMarker('1. 9 to 5') // '9 to 5'
 */
export function removeListMarker(line) {
  return line.replace(LIST_MARKER_PATTERN, '') || line;
}

/**
 * Returns the offsets where a title may end, last first. Punctuation inside titles is uncertain.
 * Only offsets whose remaining text satisfies `acceptsRemainder` are examined.
 */
function listTitleEnds(text, acceptsRemainder = () => true) {
  const ends = [];
  for (const { index } of text.matchAll(BOUNDARY_PATTERN)) {
    if (index > MAX_TITLE_LENGTH) break;
    const remainder = text.slice(index, index + MAX_DETAIL_LENGTH);
    if (!acceptsRemainder(remainder)) continue;
    const isCertain = TITLE_END_PATTERN.test(remainder) || startsWithSongDetail(remainder);
    const isEnd = isCertain || /^[,;:：]/.test(remainder) || POSSIBLE_KEY_PATTERN.test(remainder);
    if (isEnd && /[\p{L}\p{N}]/u.test(text.slice(ends[0]?.index ?? 0, index))) {
      ends.unshift({ index, isCertain });
    }
    if (ends.length === MAX_TITLE_END_COUNT) break;
  }
  return ends;
}

function createCandidate(title, { detailText = '', isCertain = true, isFirstField = true } = {}) {
  return { title, detailText, isCertain, isFirstField };
}

/** Removes the separator that ends a title. At an uncertain end, a bare letter becomes a field. */
function cleanDetailText(remainder, isCertain) {
  const detailText = remainder.replace(/^[-:：/_]/, '');
  return isCertain ? detailText : detailText.replace(/^ ([B-G]) /, '$1|');
}

function listShortenedCandidates(text, { prefix = '', isFirstField = true } = {}) {
  return listTitleEnds(text).map(({ index, isCertain }) =>
    createCandidate(text.slice(0, index), {
      detailText: `${prefix}|${cleanDetailText(text.slice(index), isCertain)}`,
      isCertain,
      isFirstField,
    }),
  );
}

function listCandidatesAfter(prefix, text) {
  return [
    createCandidate(text, { detailText: prefix, isFirstField: false }),
    ...listShortenedCandidates(text, { prefix, isFirstField: false }),
  ];
}

/** After a list marker, "First dance: Valerie" has a label to keep, and not a sender. */
function listLabelledCandidates(text) {
  const label = SENDER_PATTERN.exec(text)?.[0];
  return label ? listCandidatesAfter(label.replace(/[:：]\s*$/, ''), text.slice(label.length)) : [];
}

/** Reads the title from a later field, as in "Amy Winehouse - Valerie" or "(Eb) Valerie". */
function listLaterFieldCandidates(text) {
  return [...text.matchAll(FIELD_START_PATTERN)].slice(0, MAX_FIELD_COUNT).flatMap((match) => {
    const offset = match.index + match[0].length;
    const prefix = text.slice(0, offset);
    const candidates = listCandidatesAfter(prefix, text.slice(offset));
    // In "New Tune (Eb) - Laura" the title has ended at the key, and the rest is a singer.
    if (!KEY_AFTER_WORD_PATTERN.test(prefix)) return candidates;
    return candidates.map((candidate) => ({ ...candidate, isCertain: false }));
  });
}

/** Reads "Eb Valerie". A bare letter may be a word or an initial, and "A" is an article. */
function listKeyPrefixCandidates(text) {
  const [prefix, key] = KEY_PREFIX_PATTERN.exec(text) ?? [];
  if (!prefix || prefix === 'A ') return [];
  const isSignedKey = prefix.trim().length > 1;
  return listCandidatesAfter(key, text.slice(prefix.length)).map((candidate) => ({
    ...candidate,
    isCertain: candidate.isCertain && isSignedKey,
  }));
}

function listQuotedCandidates(text) {
  const [quotation, title] = QUOTED_TITLE_PATTERN.exec(text) ?? [];
  const isAtEdge = quotation && (text.startsWith(quotation) || text.endsWith(quotation));
  if (!isAtEdge) return [];
  return [
    createCandidate(title, { detailText: text.replace(quotation, '|'), isFirstField: false }),
  ];
}

/**
 * Returns the readings of a line, from the whole line down to the most stripped one. Each is
 * `{ title, detailText, isCertain, isFirstField }`. An uncertain one can at best be a medium match.
 *
 * @example listTitleCandidates('1. Valerie (Eb)').map(({ title }) => title)
 * // ['1. Valerie (Eb)', 'Valerie (Eb)', '1. Valerie', 'Valerie']
 */
export function listTitleCandidates(line) {
  const body = removeListMarker(line);
  const hasMarker = body !== line;
  const message = hasMarker ? body : removeListMarker(body.replace(SENDER_PATTERN, ''));
  const texts = [...new Set([line, body, body.replace(SLOT_PATTERN, ''), message])];
  const uncertainTitles = [
    BARE_PREFIX_PATTERN.test(body) && body.replace(BARE_PREFIX_PATTERN, ''),
    PARENTHESISED_WORDS_PATTERN.exec(body)?.[1],
    AFTER_ARTIST_PATTERN.exec(body)?.[1],
  ].filter(Boolean);

  const [wholeLine, ...strippedLines] = texts.map((text) => createCandidate(text));

  return [
    wholeLine,
    // Before the stripped lines, which take the key of "Eb: Valerie" for a sender.
    ...listKeyPrefixCandidates(body),
    ...strippedLines,
    ...(hasMarker ? listLabelledCandidates(body) : []),
    ...texts.flatMap((text) => listShortenedCandidates(text)),
    ...listLaterFieldCandidates(body),
    ...listQuotedCandidates(body),
    ...uncertainTitles.map((title) => createCandidate(title, { isCertain: false })),
  ];
}

function isUnambiguousDetail(remainder) {
  if (remainder.startsWith('\t')) return true;
  // "Minuet in G" and "Here I Am" end like a key. "Bb" and "capo 2" end no title.
  if (/^ [\p{L}\p{N}]/u.test(remainder)) return /^ (?:[A-G][#b♯♭]|capo|key)/i.test(remainder);
  if (/^(?:, A$|[-/]\S| ["“])/.test(remainder)) return false;
  const bracketedText = /^\s*[([][^)\]]*/.exec(remainder)?.[0];
  if (!bracketedText) return startsWithSongDetail(remainder);
  const { performanceKey, capoFret } = parseSongDetails(bracketedText);
  return Boolean(performanceKey || capoFret);
}

/**
 * Splits a line without the library's help, removing only what is rarely part of a title.
 *
 * @example splitSongLine('2. Minuet in G (F) - Ines') // { title: 'Minuet in G', detailText: ' (F) - Ines' }
 */
export function splitSongLine(line) {
  const message = line.replace(FIRST_NAME_SENDER_PATTERN, '');
  const body = removeListMarker(startsWithSongDetail(message) ? line : message);
  const end = listTitleEnds(body, isUnambiguousDetail).findLast(({ isCertain }) => isCertain);
  const index = end?.index ?? body.length;
  const title = body
    .slice(0, index)
    .trim()
    .replace(/ (?:in|key)$/, '');
  return { title: title.replace(/^["“«](.+)["”»]$/, '$1'), detailText: body.slice(index) };
}
