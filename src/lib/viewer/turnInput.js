const KEY_DIRECTIONS = {
  ArrowRight: 1,
  ArrowDown: 1,
  PageDown: 1,
  Space: 1,
  Enter: 1,
  NumpadEnter: 1,
  ArrowLeft: -1,
  ArrowUp: -1,
  PageUp: -1,
};
const MIN_SWIPE_DISTANCE = 40;

/**
 * Returns 1 for a key that turns forward, -1 for one that turns back, and 0 for any other key or
 * for the repeats of a held key.
 *
 * @example getKeyDirection({ key: 'PageDown', isRepeat: false }) // 1
 */
export function getKeyDirection({ key, isRepeat }) {
  return isRepeat ? 0 : (KEY_DIRECTIONS[key] ?? 0);
}

/**
 * Returns the turn for a tap at `xFraction` of the width, or 0 in the centre third.
 *
 * @example getTapDirection(0.6, 'halves') // 1
 */
export function getTapDirection(xFraction, turnZones) {
  const zoneWidth = turnZones === 'halves' ? 1 / 2 : 1 / 3;
  if (xFraction < zoneWidth) {
    return -1;
  }
  return xFraction >= 1 - zoneWidth ? 1 : 0;
}

/**
 * Returns the turn for a finished drag, or 0 when it was short or mostly vertical.
 *
 * @example getSwipeDirection({ translationX: -120, translationY: 10 }) // 1
 */
export function getSwipeDirection({ translationX, translationY }) {
  'worklet';
  const distance = Math.abs(translationX);
  const isSwipe = distance >= MIN_SWIPE_DISTANCE && distance > Math.abs(translationY);
  return isSwipe ? -Math.sign(translationX) : 0;
}
