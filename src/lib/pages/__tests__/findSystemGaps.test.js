import { createGreyImage, listStaffBoxes } from '../../../../testing/greyImages';
import { findSplitLines, findSystemGaps } from '../findSystemGaps';

const TWO_STAVES = [...listStaffBoxes(100), ...listStaffBoxes(200)];
const TEXT_LINES = [100, 140].flatMap((y) => [60, 70, 80, 90].map((x) => [x, y, 6, 12]));

const convertToRows = (fractions) => fractions.map((fraction) => Math.floor(fraction * 800));
const findGapRows = (boxes, getPaper) =>
  convertToRows(findSystemGaps(createGreyImage(boxes, getPaper)));

test('finds the middle of the gap between two systems', () => {
  expect(findGapRows(TWO_STAVES)).toEqual([160]);
});

test('finds no gap between staves that a system line joins', () => {
  expect(findGapRows([...TWO_STAVES, [50, 100, 1, 121]])).toEqual([]);
});

test('finds no gap when a scan has a break in that line', () => {
  expect(findGapRows([...TWO_STAVES, [50, 100, 1, 58], [50, 162, 1, 59]])).toEqual([]);
});

test('does not take the black edge of a scan for a system line', () => {
  expect(findGapRows([...TWO_STAVES, [10, 0, 6, 800]])).toEqual([160]);
});

test('keeps lyrics with the staff above them', () => {
  expect(findGapRows([...TWO_STAVES, [100, 130, 8, 40]])).toEqual([184]);
});

test('does not count an ossia as a system', () => {
  const ossia = listStaffBoxes(165, { left: 400, width: 100 });
  expect(findGapRows([...TWO_STAVES, ...ossia])).toEqual([142]);
});

test('finds the gap in an unevenly lit photo', () => {
  expect(findGapRows(TWO_STAVES, (x) => 110 + x / 6)).toEqual([160]);
});

test('finds no gaps on a page without staves', () => {
  expect(findGapRows(TEXT_LINES)).toEqual([]);
});

test('offers split lines above, between and below the systems', () => {
  expect(convertToRows(findSplitLines(createGreyImage(TWO_STAVES)))).toEqual([78, 160, 241]);
});

test('offers split lines under the lines of a lyric sheet', () => {
  expect(convertToRows(findSplitLines(createGreyImage(TEXT_LINES)))).toEqual([125, 173]);
});
