import { act, renderHook } from '@testing-library/react-native';

import { NOTICE_HEIGHT, useViewerFrame } from '../useViewerFrame';

function getViewportHeight(layout, hasNotices) {
  const { result } = renderHook(() => useViewerFrame({ isSet: true, hasNotices }));
  act(() => result.current.onLayout({ nativeEvent: { layout } }));
  return result.current.viewport.height;
}

test.each([
  ['a phone', { width: 390, height: 844 }, NOTICE_HEIGHT],
  ['a tablet', { width: 834, height: 1194 }, 0],
])('on %s with %j, the notices of a set take %i points from its pages', (_, layout, expected) => {
  expect(getViewportHeight(layout, false) - getViewportHeight(layout, true)).toBe(expected);
});
