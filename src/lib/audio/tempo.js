import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../constants/limits';
import { parseMeter } from '../notation/notationModel';
import { clamp, sumValues } from '../numbers';

export const MAX_BEATS_PER_MEASURE = 12;
const DEFAULT_BEATS_PER_MEASURE = 4;

const MAX_TAP_COUNT = 8;
// A little longer than one beat at the slowest tempo.
const MAX_TAP_INTERVAL_MS = 3200;
// An interval that differs from the last by more than this factor starts a new tempo.
const MAX_TAP_INTERVAL_RATIO = 1.6;

const TEMPO_MARKINGS = [
  { minBpm: 200, name: 'Prestissimo' },
  { minBpm: 176, name: 'Presto' },
  { minBpm: 156, name: 'Vivace' },
  { minBpm: 120, name: 'Allegro' },
  { minBpm: 108, name: 'Moderato' },
  { minBpm: 76, name: 'Andante' },
  { minBpm: 60, name: 'Adagio' },
  { minBpm: 40, name: 'Largo' },
  { minBpm: 0, name: 'Grave' },
];

/** @example isValidTempo(301) // false */
export function isValidTempo(tempoBpm) {
  return tempoBpm >= MIN_TEMPO_BPM && tempoBpm <= MAX_TEMPO_BPM;
}

/** @example clampTempo(420.4) // 300 */
export function clampTempo(tempoBpm) {
  return clamp(Math.round(tempoBpm), MIN_TEMPO_BPM, MAX_TEMPO_BPM);
}

/** @example getTempoMarking(132) // 'Allegro' */
export function getTempoMarking(tempoBpm) {
  return TEMPO_MARKINGS.find(({ minBpm }) => tempoBpm >= minBpm).name;
}

/**
 * Returns how many clicks a measure has. A compound meter is counted in dotted beats.
 *
 * @example getBeatsPerMeasure('6/8') // 2
 */
export function getBeatsPerMeasure(timeSig) {
  if (!timeSig) return DEFAULT_BEATS_PER_MEASURE;
  const { beatCounts, beatValue } = parseMeter(timeSig);
  const noteCount = sumValues(beatCounts);
  if (!(noteCount >= 1)) return DEFAULT_BEATS_PER_MEASURE;

  const isCompound =
    beatValue >= 8 && noteCount > 3 && beatCounts.every((beatCount) => beatCount % 3 === 0);
  const beatCount = isCompound ? noteCount / 3 : noteCount;
  // Equal clicks are right for a longer measure, where an accent every 12 would be wrong.
  return beatCount <= MAX_BEATS_PER_MEASURE ? beatCount : 1;
}

/**
 * Returns the recent taps of one tempo, with `timeMs` added.
 *
 * @example addTap([0, 500], 1000) // [0, 500, 1000]
 */
export function addTap(tapTimesMs, timeMs) {
  const intervalMs = timeMs - tapTimesMs.at(-1);
  if (!(intervalMs > 0 && intervalMs <= MAX_TAP_INTERVAL_MS)) return [timeMs];

  const previousIntervalMs = tapTimesMs.at(-1) - tapTimesMs.at(-2);
  const ratio = Math.max(intervalMs / previousIntervalMs, previousIntervalMs / intervalMs);
  if (ratio > MAX_TAP_INTERVAL_RATIO) return [tapTimesMs.at(-1), timeMs];
  return [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
}

/**
 * Returns the mean tempo of the taps within the tempo limits, or null before the second tap.
 *
 * @example getTapTempo([0, 500, 1000]) // 120
 */
export function getTapTempo(tapTimesMs) {
  if (tapTimesMs.length < 2) return null;
  const meanIntervalMs = (tapTimesMs.at(-1) - tapTimesMs[0]) / (tapTimesMs.length - 1);
  return clampTempo(60_000 / meanIntervalMs);
}
