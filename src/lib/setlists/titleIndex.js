import { getEditDistance } from './getEditDistance';
import { normalizeTitle } from './normalizeTitle';

// A similarity of 0.8 allows one edit in five characters. Integers avoid rounding at the boundary.
const CHARACTERS_PER_EDIT = 5;

const QUALIFIER_PATTERN = /[([{~]| [-–—] /;
const BRACKETED_PATTERN = /\([^)]*\)|\[[^\]]*\]|\{[^}]*\}/g;
const SUFFIX_PATTERN = /(?<=\S)\s*(?:[([{~]| [-–—] [A-G][#b♯♭]?m?$).*/;
const PART_SEPARATOR_PATTERN = / [-–—] |[()]/;

/** Each character sets one of 32 bits. Letters of one alphabet rarely share a bit. */
function getCharacterMask(text) {
  let mask = 0;
  for (let index = 0; index < text.length; index += 1) mask |= 1 << text.charCodeAt(index);
  return mask;
}

function hasMoreBitsThan(mask, maxCount) {
  let remainingMask = mask;
  for (let count = 0; count < maxCount && remainingMask !== 0; count += 1) {
    remainingMask &= remainingMask - 1;
  }
  return remainingMask !== 0;
}

function removeSpaces(text) {
  return text.replaceAll(' ', '');
}

function addTitle(index, title, score, field) {
  const text = normalizeTitle(title);
  if (text === '') return;
  const key = removeSpaces(text);
  let entry = index.entryByKey.get(key);
  if (!entry) {
    entry = { text, mask: getCharacterMask(text), byTitle: [], byShortTitle: [], byTitlePart: [] };
    index.entryByKey.set(key, entry);
    (index.entriesByLength[text.length] ??= []).push(entry);
  }
  if (entry[field].at(-1) !== score) entry[field].push(score);
}

function addShortTitles(index, score) {
  const { title } = score;
  addTitle(index, title.replace(BRACKETED_PATTERN, ' '), score, 'byShortTitle');
  addTitle(index, title.replace(SUFFIX_PATTERN, ''), score, 'byShortTitle');
  title.split(PART_SEPARATOR_PATTERN).forEach((part, partIndex) => {
    // One word after the title is a remark, such as "(Live)".
    if (partIndex === 0 || part.trim().includes(' ')) addTitle(index, part, score, 'byTitlePart');
  });
}

/**
 * Indexes scores by normalised title. An entry lists the scores that have its text as their whole
 * title (`byTitle`), as their title without brackets or a suffix (`byShortTitle`), or as one part
 * of it, as in "Artist - Title" (`byTitlePart`).
 *
 * @example findExactEntry(createTitleIndex([score]), 'blue moon').byTitle // [score]
 */
export function createTitleIndex(scores) {
  const index = { entryByKey: new Map(), entriesByLength: [] };
  for (const score of scores) {
    addTitle(index, score.title, score, 'byTitle');
    if (QUALIFIER_PATTERN.test(score.title)) addShortTitles(index, score);
  }
  return index;
}

/** Returns the entry whose text equals the normalised `text`, spaces aside, or undefined. */
export function findExactEntry(index, text) {
  return index.entryByKey.get(removeSpaces(text));
}

/** Returns the entries that have the normalised `text` as whole words, shortest first. */
export function findEntriesContaining(index, text) {
  const mask = getCharacterMask(text);
  const paddedText = ` ${text} `;
  return index.entriesByLength
    .slice(text.length + 1)
    .flatMap((entries) =>
      entries.filter(
        (entry) => (mask & ~entry.mask) === 0 && ` ${entry.text} `.includes(paddedText),
      ),
    );
}

/**
 * Returns `{ entry, similarity }` for the entry most similar to the normalised `text`, or null when
 * no Levenshtein similarity both reaches 0.8 and exceeds `similarityToBeat`.
 *
 * The result equals that of a full scan. Two lower bounds of the distance skip most entries: the
 * difference in length, and the number of distinct characters that only one side has.
 */
export function findSimilarEntry(index, text, similarityToBeat = 0) {
  const mask = getCharacterMask(text);
  const minLength = text.length - Math.floor(text.length / CHARACTERS_PER_EDIT);
  const maxLength = text.length + Math.floor(text.length / (CHARACTERS_PER_EDIT - 1));
  let best = { entry: null, similarity: similarityToBeat };

  for (let length = minLength; length <= maxLength; length += 1) {
    const longerLength = Math.max(length, text.length);
    const maxDistance = Math.floor(
      Math.min(longerLength / CHARACTERS_PER_EDIT, longerLength * (1 - best.similarity)),
    );
    for (const entry of index.entriesByLength[length] ?? []) {
      if (hasMoreBitsThan(mask & ~entry.mask, maxDistance)) continue;
      if (hasMoreBitsThan(entry.mask & ~mask, maxDistance)) continue;
      const distance = getEditDistance(text, entry.text, maxDistance);
      const similarity = 1 - distance / longerLength;
      if (similarity > best.similarity) best = { entry, similarity };
    }
  }
  return best.entry && best;
}
