import { convertSvgPath, formatNumbers } from '../convertSvgPath';

test('makes relative commands absolute', () => {
  expect(convertSvgPath('M1 2h4v2l-1-1z')).toBe('1 2 m\n5 2 l\n5 4 l\n4 3 l\nh');
});

test('continues from the start of a closed contour', () => {
  expect(convertSvgPath('M1 1h4zm1 1')).toMatch(/2 2 m$/);
});

test('reads further points of a move as lines', () => {
  expect(convertSvgPath('M0 0 1 1')).toBe('0 0 m\n1 1 l');
});

test('raises a quadratic curve to the same cubic curve', () => {
  expect(convertSvgPath('M0 0Q3 3 6 0')).toBe('0 0 m\n2 2 4 2 6 0 c');
});

test('rounds a corner clockwise', () => {
  expect(convertSvgPath('M0 0a10 10 0 0 1 10 10')).toBe('0 0 m\n5.5228 0 10 4.4772 10 10 c');
});

test('draws a half circle as two curves', () => {
  expect(convertSvgPath('M0 0a5 5 0 1 0 10 0')).toMatch(/ 5 5 c\n.* 10 0 c$/);
});

test('rejects an unsupported command', () => {
  expect(() => convertSvgPath('M0 0T1 1')).toThrow('received T');
});

test('never writes an exponent', () => {
  expect(formatNumbers([2e-9, 1 / 3])).toBe('0 0.3333');
});
