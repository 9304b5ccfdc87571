import { createGreyImage, listStaffBoxes } from '../../../../testing/greyImages';
import { findContentBox } from '../findContentBox';

const MUSIC = [200, 580].flatMap((top) => listStaffBoxes(top, { left: 120, width: 360 }));
const MUSIC_BOX = findContentBox(createGreyImage(MUSIC));

test('encloses the music with a small margin', () => {
  expect(MUSIC_BOX).toEqual({ left: 0.185, top: 0.23875, right: 0.815, bottom: 0.76625 });
});

test('returns null for a blank page', () => {
  expect(findContentBox(createGreyImage([]))).toBeNull();
});

test('ignores dust', () => {
  const dust = [
    [20, 30, 2, 2],
    [560, 700, 3, 2],
  ];
  expect(findContentBox(createGreyImage([...MUSIC, ...dust]))).toEqual(MUSIC_BOX);
});

test('ignores the shadow along the edge of a scan', () => {
  expect(findContentBox(createGreyImage([...MUSIC, [0, 0, 12, 800]]))).toEqual(MUSIC_BOX);
});

test('ignores grey paper', () => {
  expect(findContentBox(createGreyImage(MUSIC, () => 150))).toEqual(MUSIC_BOX);
});

test('keeps a small mark that is far from the music', () => {
  expect(findContentBox(createGreyImage([...MUSIC, [300, 740, 8, 10]])).bottom).toBeGreaterThan(
    0.93,
  );
});
