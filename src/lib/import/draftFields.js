import { MAX_TEMPO_BPM, MAX_TITLE_LENGTH, MIN_TEMPO_BPM } from '../../constants/limits';

/** @example toTitle('  Blue \t Moon ') // 'Blue Moon' */
export function toTitle(text) {
  return text.replace(/\s+/g, ' ').trim().normalize('NFC').slice(0, MAX_TITLE_LENGTH);
}

/** @example restoreLeadingArticle('Man I Love, The') // 'The Man I Love' */
export function restoreLeadingArticle(title) {
  return title.replace(/^(.+), (The|An?)$/, '$2 $1');
}

/**
 * Returns the last number in `text` when it is a tempo that a score can hold, otherwise null.
 *
 * @example parseTempoBpm('1/4 = 96 bpm') // 96
 */
export function parseTempoBpm(text) {
  const number = text.match(/\d+(?:[.,]\d+)?/g)?.at(-1) ?? '';
  const tempoBpm = Math.round(Number(number.replace(',', '.')));
  return tempoBpm >= MIN_TEMPO_BPM && tempoBpm <= MAX_TEMPO_BPM ? tempoBpm : null;
}
