/**
 * Limits `value` to the range from `min` to `max`.
 *
 * @example clamp(900, 40, 800) // 800
 */
export function clamp(value, min, max) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/**
 * Returns the sum of `items`, or of `getValue(item)` for each of them.
 *
 * @example sumValues(['ab', 'c'], (text) => text.length) // 3
 */
export function sumValues(items, getValue = (item) => item) {
  let sum = 0;
  for (let index = 0; index < items.length; index += 1) sum += getValue(items[index]);
  return sum;
}
