import { getValueTicks } from '../../notation/notationModel';
import { getOwnValue } from './elements';

const VALUES_BY_TYPE = {
  maxima: 0.125,
  long: 0.25,
  breve: 0.5,
  whole: 1,
  half: 2,
  quarter: 4,
  eighth: 8,
  '16th': 16,
  '32nd': 32,
  '64th': 64,
  '128th': 128,
  '256th': 256,
  '512th': 512,
  '1024th': 1024,
};

/** Returns the model value of a `type` or `beat-unit`. */
export function getTypeValue(type) {
  return getOwnValue(VALUES_BY_TYPE, type);
}

/** Returns the longest value, with up to two dots, that a note without a `type` can fill. */
export function inferValue(ticks) {
  const value =
    Object.values(VALUES_BY_TYPE).find((candidate) => getValueTicks(candidate) <= ticks + 1) ?? 8;
  return { value, dots: [1, 2].find((dots) => Math.abs(getValueTicks(value, dots) - ticks) <= 1) };
}
