import { foldText } from '../text/foldText';

const LEADING_ARTICLE_PATTERN = /^(the|an?) (?=.)/;
const PUNCTUATION_PATTERN = /[!-/:-@[-`{-~“”«»¿¡…–—]/g;

// Sorts after "z", so that the # section comes last.
const OTHER_SECTION_PREFIX = '~';

const OTHER_SECTION_LETTER = '#';
export const INDEX_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ', OTHER_SECTION_LETTER];

/**
 * Returns the text that orders a title or a composer. Numbers are padded to sort by value.
 *
 * @example createSortKey('The Way') // 'way'
 */
export function createSortKey(text) {
  const sortKey = foldText(text)
    .replace(PUNCTUATION_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(LEADING_ARTICLE_PATTERN, '')
    .replace(/\d+/g, (digits) => digits.padStart(6, '0'));
  return /^[a-z]/.test(sortKey) ? sortKey : OTHER_SECTION_PREFIX + sortKey;
}

/** @example getIndexLetter(createSortKey('9 to 5')) // '#' */
export function getIndexLetter(sortKey) {
  return sortKey[0] === OTHER_SECTION_PREFIX ? OTHER_SECTION_LETTER : sortKey[0].toUpperCase();
}
