import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { isValidTempo } from '../audio/tempo';

/** @example normalizeTitle('  Blue \t Moon ') // 'Blue Moon' */
export function normalizeTitle(text) {
  return text.replace(/\s+/g, ' ').trim().normalize('NFC').slice(0, MAX_TITLE_LENGTH);
}

/** @example restoreLeadingArticle('Man I Love, The') // 'The Man I Love' */
export function restoreLeadingArticle(title) {
  return title.replace(/^(.+), (The|An?)$/, '$2 $1');
}

/**
 * Returns the first number in `text` that is a tempo which a score can hold, or null.
 *
 * @example parseTempoBpm('1/4 = 96 bpm') // 96
 */
export function parseTempoBpm(text) {
  const numbers = (text.match(/\d+(?:[.,]\d+)?/g) ?? []).map((digits) =>
    Math.round(Number(digits.replace(',', '.'))),
  );
  return numbers.find(isValidTempo) ?? null;
}
