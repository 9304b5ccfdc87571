const NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty';
const WORD_PAIRS = [
  ...NUMBER_WORDS.split(' ').map((word, number) => [word, String(number)]),
  ['first', '1st'],
  ['second', '2nd'],
  ['third', '3rd'],
  ['doctor', 'dr'],
  ['mister', 'mr'],
  ['number', 'no'],
  ['part', 'pt'],
  ['saint', 'st'],
];
const SHORT_WORD_BY_LONG_WORD = new Map(WORD_PAIRS);
const LONG_WORD_BY_SHORT_WORD = new Map(WORD_PAIRS.map(([long, short]) => [short, long]));

/**
 * Returns a normalised title with its numbers and abbreviations all shortened, and all written out,
 * where that changes it.
 *
 * @example listOtherSpellings('take 5') // ['take five']
 */
export function listOtherSpellings(text) {
  const words = text.split(' ');
  return [SHORT_WORD_BY_LONG_WORD, LONG_WORD_BY_SHORT_WORD]
    .filter((replacements) => words.some((word) => replacements.has(word)))
    .map((replacements) => words.map((word) => replacements.get(word) ?? word).join(' '));
}
