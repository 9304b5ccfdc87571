import { compactCropBoxes, fitCropBox, moveCropEdge, WHOLE_PAGE_BOX } from '../cropBoxes';

test('an edge stays inside the page', () => {
  expect(moveCropEdge(WHOLE_PAGE_BOX, 'top', -0.3).top).toBe(0);
});

test('an edge stops before the opposite edge', () => {
  expect(moveCropEdge(WHOLE_PAGE_BOX, 'left', 0.95).left).toBeCloseTo(0.8);
});

test('the crop around a single line of music keeps a readable size', () => {
  expect(fitCropBox({ left: 0.1, top: 0.1, right: 0.9, bottom: 0.15 }).bottom).toBeCloseTo(0.3);
});

test('a blank page is not cropped', () => {
  expect(fitCropBox(null)).toEqual(WHOLE_PAGE_BOX);
});

test('whole pages are not stored', () => {
  const box = { ...WHOLE_PAGE_BOX, left: 0.1 };
  expect(compactCropBoxes({ 0: WHOLE_PAGE_BOX, 1: box })).toEqual({ 1: box });
});
