import { getKeyDirection, getSwipeDirection, getTapDirection } from '../turnInput';

test.each(['ArrowRight', 'ArrowDown', 'PageDown', 'Space', 'Enter'])('%s turns forward', (key) => {
  expect(getKeyDirection({ key, isRepeat: false })).toBe(1);
});

test.each(['ArrowLeft', 'ArrowUp', 'PageUp'])('%s turns back', (key) => {
  expect(getKeyDirection({ key, isRepeat: false })).toBe(-1);
});

test('the repeat of a held key does not turn', () => {
  expect(getKeyDirection({ key: 'PageDown', isRepeat: true })).toBe(0);
});

test('a letter does not turn', () => {
  expect(getKeyDirection({ key: 'KeyA', isRepeat: false })).toBe(0);
});

test('thirds leave the centre free for the controls', () => {
  expect([0.2, 0.5, 0.8].map((x) => getTapDirection(x, 'thirds'))).toEqual([-1, 0, 1]);
});

test('halves turn on every tap', () => {
  expect([0.49, 0.5].map((x) => getTapDirection(x, 'halves'))).toEqual([-1, 1]);
});

test('a swipe to the left turns forward', () => {
  expect(getSwipeDirection({ translationX: -120, translationY: 30 })).toBe(1);
});

test('a mostly vertical drag does not turn', () => {
  expect(getSwipeDirection({ translationX: -120, translationY: 300 })).toBe(0);
});
