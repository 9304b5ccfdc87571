import fc from 'fast-check';

import { formatPageOrder, parsePageOrder } from '../pageOrder';

test('reads a repeat as zero-based indexes', () => {
  expect(parsePageOrder('1, 2, 3, 2, 4', 4)).toEqual({ pageOrder: [0, 1, 2, 1, 3] });
});

test('reads ranges with any dash', () => {
  expect(parsePageOrder('1 – 3 5-6', 6)).toEqual({ pageOrder: [0, 1, 2, 4, 5] });
});

test.each(['', '1-4', '1 2 3 4'])('stores no order for "%s", the printed order', (text) => {
  expect(parsePageOrder(text, 4)).toEqual({ pageOrder: null });
});

test.each([
  ['1, 9', 'There is no page 9. The last page is 4.'],
  ['0', 'There is no page 0. The last page is 4.'],
  ['3-1', 'Put the lower page first in “3-1”.'],
  ['1, coda', '“coda” is not a page. Type numbers, like 1, 2, 3, 2, 4.'],
])('explains what is wrong with "%s"', (text, errorMessage) => {
  expect(parsePageOrder(text, 4)).toEqual({ errorMessage });
});

test('a formatted order reads back unchanged', () => {
  const property = fc.property(fc.array(fc.nat(6), { minLength: 1 }), (pageOrder) => {
    expect(parsePageOrder(formatPageOrder(pageOrder), 8)).toEqual({ pageOrder });
  });
  fc.assert(property, { seed: 20270110 });
});
