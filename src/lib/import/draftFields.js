import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { getBeatsPerMeasure, isValidTempo } from '../audio/tempo';
import {
  getMeterTicks,
  getValueTicks,
  parseMeter,
  TICKS_PER_QUARTER,
} from '../notation/notationModel';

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

/**
 * Converts quarter notes a minute to a score's tempo, which counts the beats that the metronome
 * clicks in `timeSig`. Returns null when a score cannot hold the result.
 *
 * @example convertQuarterTempo(189, '6/8') // 126
 */
export function convertQuarterTempo(quarterBpm, timeSig = '4/4') {
  const beatCount = getBeatsPerMeasure(timeSig);
  // A count of 1 also stands for a measure that is too long to accent.
  const beatTicks =
    beatCount > 1
      ? getMeterTicks(timeSig) / beatCount
      : getValueTicks(parseMeter(timeSig).beatValue);
  const tempoBpm = Math.round((quarterBpm * TICKS_PER_QUARTER) / beatTicks);
  return isValidTempo(tempoBpm) ? tempoBpm : null;
}
