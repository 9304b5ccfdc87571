import { LANDSCAPE_JPEG_BYTES, PORTRAIT_PNG_BYTES } from '../../../../../testing/sampleImages';
import { WHOLE_PAGE_BOX } from '../../../viewer/cropBoxes';
import { chooseImageFormat, moveCorner, planImageEdit, rotatePage } from '../imageEdits';

const TOP_LEFT_CORNER = { xEdge: 'left', yEdge: 'top' };

test('moves a crop of the top left quarter to the top right with a clockwise turn', () => {
  const cropBox = { left: 0, top: 0, right: 0.5, bottom: 0.5 };
  expect(rotatePage({ rotationDegrees: 0, cropBox })).toEqual({
    rotationDegrees: 90,
    cropBox: { left: 0.5, top: 0, right: 1, bottom: 0.5 },
  });
});

test('keeps a corner inside the image', () => {
  expect(moveCorner(WHOLE_PAGE_BOX, TOP_LEFT_CORNER, { x: -1, y: -1 })).toEqual(WHOLE_PAGE_BOX);
});

test('keeps a corner from crossing the opposite one', () => {
  expect(moveCorner(WHOLE_PAGE_BOX, TOP_LEFT_CORNER, { x: 2, y: 2 })).toMatchObject({
    left: 0.9,
    top: 0.9,
  });
});

test('never enlarges an image', () => {
  const size = { width: 80, height: 40 };
  expect(planImageEdit(size, { maxSidePixels: 1000 }).outputSize).toEqual(size);
});

test('stores a PNG with an alpha channel as PNG', () => {
  expect(
    chooseImageFormat(PORTRAIT_PNG_BYTES.map((byte, index) => (index === 25 ? 6 : byte))),
  ).toBe('png');
});

test.each([
  ['an opaque PNG', PORTRAIT_PNG_BYTES],
  ['a JPEG', LANDSCAPE_JPEG_BYTES],
])('stores %s as JPEG', (_, bytes) => {
  expect(chooseImageFormat(bytes)).toBe('jpeg');
});
