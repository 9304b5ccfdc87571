import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../constants/limits';
import { isValidTempo } from '../audio/tempo';

const DURATION_PATTERN = /^(\d{1,3})(?:[:.]([0-5]\d))?$/;

/**
 * Reads a typed tempo. Blank text is no tempo.
 *
 * @example parseTempoText('132') // { value: 132 }
 * @example parseTempoText('900') // { error: 'Tempo can be 20 to 300.' }
 */
export function parseTempoText(text) {
  if (text.trim() === '') return { value: null };
  const value = Math.round(Number(text));
  return isValidTempo(value)
    ? { value }
    : { error: `Tempo can be ${MIN_TEMPO_BPM} to ${MAX_TEMPO_BPM}.` };
}

/**
 * Reads a typed length, in minutes with optional seconds, as seconds. Blank text is no length.
 *
 * @example parseDurationText('3:40') // { value: 220 }
 */
export function parseDurationText(text) {
  if (text.trim() === '') return { value: null };
  const match = DURATION_PATTERN.exec(text.trim());
  return match
    ? { value: Number(match[1]) * 60 + Number(match[2] ?? 0) }
    : { error: 'Type it like 3:40.' };
}
