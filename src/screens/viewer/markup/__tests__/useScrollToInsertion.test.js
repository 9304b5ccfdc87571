import { renderHook } from '@testing-library/react-native';

import { TOOLBAR_CLEARANCE, useScrollToInsertion } from '../useScrollToInsertion';

const INSERTION = { id: 'stave' };
const TOOLBAR_TOP = 400;

/** Returns the mock that sets the scroll offset, after an insertion at `segmentBox` is selected. */
function selectInsertion(segmentBox) {
  const setY = jest.fn();
  const composedPage = { segments: [{ insertion: INSERTION, ...segmentBox }] };
  const performance = {
    plan: { slices: [{ isVisible: true, composedPage, y: 0, top: 0, scale: 1 }] },
    scene: { viewport: { height: TOOLBAR_TOP + TOOLBAR_CLEARANCE } },
    transform: { values: { read: () => ({ zoom: 1, y: 0 }), y: { set: setY } } },
  };
  renderHook(() => useScrollToInsertion(performance, INSERTION));
  return setY;
}

test('scrolls an insertion out from behind the toolbar', () => {
  expect(selectInsertion({ top: 350, height: 160 })).toHaveBeenCalledWith(-110);
});

test('leaves an insertion that is above the toolbar in place', () => {
  expect(selectInsertion({ top: 100, height: 160 })).not.toHaveBeenCalled();
});

test('keeps the top of a tall insertion in view', () => {
  expect(selectInsertion({ top: 122, height: 800 })).toHaveBeenCalledWith(-100);
});
