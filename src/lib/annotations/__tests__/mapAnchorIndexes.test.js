import { mapAnchorIndexes } from '../mapAnchorIndexes';

const mapBars = (oldBars, newBars) => mapAnchorIndexes(oldBars.split(' '), newBars.split(' '));

test('shifts the bars after an added bar', () => {
  expect(mapBars('C F G', 'C Am F G')).toEqual([0, 2, 3]);
});

test('keeps a bar whose chord was changed', () => {
  expect(mapBars('C F G', 'C Dm G')).toEqual([0, 1, 2]);
});

test('maps a deleted bar to the one before it', () => {
  expect(mapBars('C F G', 'C G')).toEqual([0, 0, 1]);
});

test('maps a deleted first bar to the new first bar', () => {
  expect(mapBars('C F G', 'F G')).toEqual([0, 0, 1]);
});

test('follows a passage that was cut and pasted elsewhere', () => {
  expect(mapBars('A B C D E', 'C D E A B')).toEqual([3, 4, 0, 1, 2]);
});

test('maps the surplus bars of a shortened rewrite to its last bar', () => {
  expect(mapBars('C D E F G', 'C Am G')).toEqual([0, 1, 1, 1, 2]);
});
