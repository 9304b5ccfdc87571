import { foldText } from '../text/foldText';

const PUNCTUATION_PATTERN = /[^a-z\d ]| {2}/;
const TRAILING_ARTICLE_PATTERN = /, *(?:the|an?) *(?=$|\()/;
const APOSTROPHE_PATTERN = /['`ʼ]/g;
const AND_PATTERN = /[&+]| n /g;
// A sharp after a note name stays, so that "Prelude in C#" differs from "Prelude in C".
const SEPARATOR_PATTERN = /(?:[^\p{L}\p{M}\p{N}#]|(?<![a-g])#)+/gu;
const ARTICLE_PATTERN = /\b(?:the|an?) /g;
const INITIALS_PATTERN = /\b(?:[a-z]\.){2,}/g;

function removePunctuation(text) {
  return text
    .replace(INITIALS_PATTERN, (initials) => `${initials.replaceAll('.', '')} `)
    .replace(TRAILING_ARTICLE_PATTERN, ' ')
    .replace(APOSTROPHE_PATTERN, '')
    .replace(AND_PATTERN, ' and ')
    .replace(SEPARATOR_PATTERN, ' ');
}

/**
 * Removes case, accents, punctuation and articles. A final "A" without a comma stays, because it
 * may be a key.
 *
 * @example normalizeTitle('Girl From Ipanema, The') // 'girl from ipanema'
 */
export function normalizeTitle(title) {
  const foldedTitle = foldText(title);
  const words = PUNCTUATION_PATTERN.test(foldedTitle)
    ? removePunctuation(foldedTitle)
    : foldedTitle.replace(' n ', ' and ');
  return words.trim().replace(ARTICLE_PATTERN, '');
}
