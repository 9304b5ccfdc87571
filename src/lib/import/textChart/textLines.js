import { expandTabs } from '../../charts/parseLyrics';
import { parseChord } from '../../chords/parseChord';

const SECTION_WORDS =
  'intro|verse|pre[- ]?chorus|chorus|refrain|bridge|interlude|instrumental|solo|tag|turnaround|vamp|outro|ending|coda';
const SECTION_LABEL = `(?:${SECTION_WORDS})(?: ?\\d{1,2}[a-z]?)?`;
const PLAY_COUNT = '\\(?(?:x ?\\d|\\d ?x|twice|repeat)\\)?';
const BARE_LABEL_PATTERN = new RegExp(`^\\(?(${SECTION_LABEL})\\)?:?$`, 'i');
const REPEATED_LABEL_PATTERN = new RegExp(
  `^[[(]?(${SECTION_LABEL})[\\])]?:? +(${PLAY_COUNT})[)\\]]?:?$`,
  'i',
);
const LEADING_LABEL_PATTERN = new RegExp(`^(${SECTION_LABEL}\\b[^:|[\\]]{0,30}): +(.+)$`, 'i');
// These are labels only before music: "Intro G C D", "Solo - G C", "A: | C | G |".
const MUSIC_LABEL_PATTERN = new RegExp(
  `^(?:(${SECTION_LABEL})(?: +[-–])?|([A-Z]\\d?):) +(.+)$`,
  'i',
);
// OnSong allows any label. A lyric that ends with a colon has more words.
const COLON_LABEL_PATTERN = /^((?:[^\s:|[\]]+ ){0,2}[^\s:|[\]]+):$/;

/**
 * Splits a chart into lines whose columns are those that its writer saw: tabs are expanded, and
 * Ultimate Guitar's [ch] and [tab] markup is removed.
 *
 * @example splitLines('[ch]C[/ch]\tG\r\nla') // ['C       G', 'la']
 */
export function splitLines(text) {
  return text
    .normalize('NFC')
    .replace(/\[\/?(?:ch|tab)\]|[\u200B\u200E\u200F\uFEFF\x1A]/g, '')
    .replace(/[\u00A0\u2000-\u200A\u202F\u3000]/g, ' ')
    .split(/\r\n|[\r\n\f\u2028\u2029]/)
    .map((line) => expandTabs(line).trimEnd());
}

function readMusicLabel(text) {
  const [, word, letter, rest] = MUSIC_LABEL_PATTERN.exec(text) ?? [];
  // Before chords, "coda" is the sign.
  if (!rest || /^coda$/i.test(word)) return null;
  const words = listWords(rest);
  const chordCount = countChords(words);
  const isMusic = rest.includes('|') ? chordCount > 0 : word && chordCount > words.length / 2;
  return isMusic ? { label: word ?? letter, rest } : null;
}

/**
 * Returns `{ label, rest }` when `line` starts with a section label, otherwise null.
 *
 * @example readSectionLabel('Intro: G C') // { label: 'Intro', rest: 'G C' }
 */
export function readSectionLabel(line) {
  const text = line.trim();
  const [, repeatedLabel, playCount] = REPEATED_LABEL_PATTERN.exec(text) ?? [];
  if (repeatedLabel) return { label: `${repeatedLabel} ${playCount}`, rest: '' };
  const match =
    COLON_LABEL_PATTERN.exec(text) ??
    BARE_LABEL_PATTERN.exec(text) ??
    LEADING_LABEL_PATTERN.exec(text);
  return match ? { label: match[1], rest: match[2] ?? '' } : readMusicLabel(text);
}

/** @example listWords('|G  C|D|') // ['G', 'C', 'D'] */
export function listWords(line) {
  return line.split(/[\s|]+/).filter(Boolean);
}

/** @example countChords(['G', 'x2', 'D/F#']) // 2 */
export function countChords(words) {
  return words.filter((word) => parseChord(word.replace(/^[[(:]+|[\]:]+$/g, ''))).length;
}

/**
 * Returns whether `line` has a bracketed chord on a syllable, or several bracketed chords.
 *
 * @example hasInlineChords('Blue Moon [Eb]') // false
 */
export function hasInlineChords(line) {
  const chords = Array.from(line.matchAll(/\[([^[\]]{1,32})\](?=(\S)?)/g)).filter(([, symbol]) =>
    parseChord(symbol),
  );
  return chords.length > 1 || chords.some(([, , nextCharacter]) => nextCharacter !== undefined);
}
