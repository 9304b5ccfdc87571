import { LETTER_KEY, parseSongDetails } from './songDetails';
import { removeListMarker } from './titleCandidates';

// A title without any separator, a key, and further words. After "in" or an article, the letter
// belongs to the title: "Study in C For You", "Air on the G String".
const INLINE_KEY_PATTERN = new RegExp(
  String.raw`^((?:(?![([\t|]| [-–—] ).)+)(?<!\b(?:[Ii]n|[Aa]n?|[Tt]he)) (${LETTER_KEY}) (\p{L}.*)`,
  'u',
);
const KEY_SUFFIX_PATTERN = /^(?:flat|sharp|min|minor|maj|major|dur|moll)\b/i;
// These are also words of titles: "Like A Virgin", "Here I Am Lord", "Johnny B Goode", "Hit Em Up".
const AMBIGUOUS_KEYS = new Set(['A', 'Am', 'B', 'Em']);
const WORD_AFTER_KEY_PATTERN = /[ (]([A-G][#b♯♭]?m?)[ ),–-]+(\p{L}+)/u;
const FIRST_WORD_PATTERN = /^\p{L}+/u;

/** Returns the lower-case words that follow an unambiguous key. Most of them name a singer. */
function findWordsAfterKeys(lines) {
  const words = lines.flatMap(({ text }) => {
    const [, key, word] = WORD_AFTER_KEY_PATTERN.exec(text) ?? [];
    return key && !AMBIGUOUS_KEYS.has(key) ? word.toLowerCase() : [];
  });
  return new Set(words);
}

function bracketKey(text, wordsAfterKeys) {
  const body = removeListMarker(text);
  const [, title, key, remark] = INLINE_KEY_PATTERN.exec(body) ?? [];
  if (!key || KEY_SUFFIX_PATTERN.test(remark) || parseSongDetails(remark).performanceKey) {
    return text;
  }
  const [firstWord] = FIRST_WORD_PATTERN.exec(remark);
  if (AMBIGUOUS_KEYS.has(key) && !wordsAfterKeys.has(firstWord.toLowerCase())) return text;
  return `${text.slice(0, -body.length)}${title} (${key}) ${remark}`;
}

/**
 * Puts brackets round a key that stands between a title and a remark with no punctuation. A library
 * title with such a letter still matches whole, because matching ignores brackets.
 *
 * @example bracketInlineKeys([{ text: 'Dinah E Joe' }, { text: 'Avalon A Joe' }])
 * // [{ text: 'Dinah (E) Joe' }, { text: 'Avalon (A) Joe' }]
 */
export function bracketInlineKeys(lines) {
  const wordsAfterKeys = findWordsAfterKeys(lines);
  return lines.map((line) =>
    line.fields || line.isHeading ? line : { ...line, text: bracketKey(line.text, wordsAfterKeys) },
  );
}
