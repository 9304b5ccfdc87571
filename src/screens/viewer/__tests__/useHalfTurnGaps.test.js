import { act, renderHook } from '@testing-library/react-native';

import { createGreyImage, listStaffBoxes } from '../../../../testing/greyImages';
import { useHalfTurnGaps } from '../useHalfTurnGaps';

const PAGE = { kind: 'pdf', height: 800 };
const IMAGE = createGreyImage([150, 389, 630].flatMap((top) => listStaffBoxes(top)));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function showWholePage({ mode = 'half' } = {}) {
  const setPdfGaps = jest.fn();
  let finishCapture;
  const capturePixels = jest.fn(
    () => new Promise((resolve) => (finishCapture = () => resolve(IMAGE))),
  );
  const scene = { mode, getSystemGaps: () => undefined };
  const slices = [{ isVisible: true, composedPage: { page: PAGE } }];
  const { rerender } = renderHook(
    (dividerY) => useHalfTurnGaps({ scene, plan: { slices, dividerY }, setPdfGaps }, capturePixels),
    { initialProps: null },
  );
  return {
    setPdfGaps,
    capturePixels,
    turnHalfPage: () => rerender(400),
    finishCapture: () => act(async () => finishCapture()),
  };
}

test('reports the gaps of a page that stays on screen', async () => {
  const { setPdfGaps, finishCapture } = showWholePage();
  jest.runOnlyPendingTimers();
  await finishCapture();
  expect(setPdfGaps).toHaveBeenCalledWith(PAGE, [expect.closeTo(280), expect.closeTo(520)]);
});

test('does not capture a page that is turned at once', () => {
  const { capturePixels, turnHalfPage } = showWholePage();
  turnHalfPage();
  jest.runOnlyPendingTimers();
  expect(capturePixels).not.toHaveBeenCalled();
});

test('drops gaps that are found after the turn', async () => {
  const { setPdfGaps, turnHalfPage, finishCapture } = showWholePage();
  jest.runOnlyPendingTimers();
  turnHalfPage();
  await finishCapture();
  expect(setPdfGaps).not.toHaveBeenCalled();
});

test('captures nothing in another layout', () => {
  const { capturePixels } = showWholePage({ mode: 'page' });
  jest.runOnlyPendingTimers();
  expect(capturePixels).not.toHaveBeenCalled();
});
