import { foldText } from '../text/foldText';

// People type "dont" and "st louis" for "Don't" and "St. Louis".
const IGNORED_PUNCTUATION_PATTERN = /['.,]/g;

function normalizeSearchText(text) {
  return foldText(text).replace(IGNORED_PUNCTUATION_PATTERN, '');
}

/** @example createSearchText({ title: 'Água', composer: 'Jobim', notes: '' }) // 'agua\njobim\n' */
export function createSearchText({ title, composer, notes }) {
  return [title, composer, notes].map(normalizeSearchText).join('\n');
}

/** @example listSearchWords(' Beber  ÁGUA') // ['beber', 'agua'] */
export function listSearchWords(query) {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
