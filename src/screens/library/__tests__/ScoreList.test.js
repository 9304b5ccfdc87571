import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createGeneratedLibrary } from '../../../../dev/demo/createGeneratedLibrary';
import { renderApp } from '../../../../testing/renderApp';

const VIEWPORT_LAYOUT = { nativeEvent: { layout: { height: 600 } } };

async function renderLongList() {
  await renderApp({ library: createGeneratedLibrary(100) });
  // The index appears when the whole library has loaded.
  await screen.findByLabelText('Jump to letter');
  fireEvent(screen.getByTestId('score-list'), 'layout', VIEWPORT_LAYOUT);
}

function scrollToEnd() {
  fireEvent.scroll(screen.getByTestId('score-list'), {
    nativeEvent: { contentOffset: { y: 100_000 } },
  });
  return screen.findByText('Zigzag Dawn Blues');
}

function typeQuery(query) {
  fireEvent.changeText(screen.getByPlaceholderText(/Search/), query);
}

test('drops the rows that a scroll leaves behind', async () => {
  await renderLongList();
  await scrollToEnd();
  await waitFor(() => expect(screen.queryByText('Amber Avenue Blues')).toBeNull());
});

test('returns to the top for a new search', async () => {
  await renderLongList();
  await scrollToEnd();
  typeQuery('blues');
  expect(await screen.findByText('Amber Avenue Blues')).toBeOnTheScreen();
});

test('hides the index from screen readers during a search', async () => {
  await renderLongList();
  typeQuery('amber');
  await waitFor(() => expect(screen.queryByLabelText('Jump to letter')).toBeNull());
});

test('moves the index to the next letter for a screen reader', async () => {
  await renderLongList();
  const index = screen.getByLabelText('Jump to letter');
  fireEvent(index, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await waitFor(() => expect(index).toHaveAccessibilityValue({ text: 'B' }));
});

test('shows the letter that a scroll reaches in the index', async () => {
  await renderLongList();
  await scrollToEnd();
  expect(screen.getByLabelText('Jump to letter')).toHaveAccessibilityValue({ text: 'Z' });
});

test('keeps its rows while it has no height', async () => {
  await renderLongList();
  fireEvent(screen.getByTestId('score-list'), 'layout', { nativeEvent: { layout: { height: 0 } } });
  expect(screen.getByText('Amber Avenue Blues')).toBeOnTheScreen();
});
