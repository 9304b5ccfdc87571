import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useEditorPanes } from '../useEditorPanes';

/** Returns the panes of a new chart on a small phone whose keyboard is open. */
function renderPanesAboveKeyboard() {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } });
  const { result } = renderHook(() => useEditorPanes(true));
  act(() => result.current.onBodyLayout({ nativeEvent: { layout: { height: 240 } } }));
  return result;
}

test('hides the transpose tools while the details are typed', () => {
  expect(renderPanesAboveKeyboard().current).toMatchObject({
    showsDetails: true,
    hasToolsInBody: false,
  });
});

test('offers to hide the keyboard while the source is typed', () => {
  const panes = renderPanesAboveKeyboard();
  act(() => panes.current.onSourceFocus());
  expect(panes.current.canHideKeyboard).toBe(true);
});

test('shows the transpose tools again when the source loses the focus', () => {
  const panes = renderPanesAboveKeyboard();
  act(() => panes.current.onSourceFocus());
  act(() => panes.current.onSourceBlur());
  expect(panes.current.hasToolsInBody).toBe(true);
});
