import { createGreyImage, listStaffBoxes } from '../../../../testing/greyImages';
import { findBlankBands } from '../findBlankBands';

const findBandRows = (boxes) =>
  findBlankBands(createGreyImage(boxes)).map((fraction) => Math.round(fraction * 800));
const listStaves = (tops) => tops.flatMap((top) => listStaffBoxes(top));

test('finds the middle of each band between systems', () => {
  expect(findBandRows(listStaves([150, 389, 630]))).toEqual([280, 520]);
});

test('finds no band between staves that a system line joins', () => {
  expect(findBandRows([...listStaves([150, 389, 630]), [50, 150, 1, 260]])).toEqual([520]);
});

test('finds no band between staves that are closer than the systems', () => {
  expect(findBandRows(listStaves([150, 359, 420, 629]))).toEqual([265, 535]);
});

test('ignores the black edge of a scan', () => {
  expect(findBandRows([...listStaves([150, 389, 630]), [0, 0, 10, 400]])).toEqual([280, 520]);
});
