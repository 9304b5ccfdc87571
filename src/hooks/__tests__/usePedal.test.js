import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { createFakeKeyEvents } from '../../../testing/fakeKeyEvents';
import { AdaptersContext } from '../../contexts/AdaptersContext';
import { PedalProvider } from '../../contexts/PedalContext';
import { usePedal } from '../usePedal';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

function usePageIndex() {
  const [pageIndex, setPageIndex] = useState(0);
  usePedal((direction) => setPageIndex(pageIndex + direction));
  return pageIndex;
}

function renderPageIndex() {
  const adapters = { keyEvents: createFakeKeyEvents() };
  const wrapper = ({ children }) => (
    <AdaptersContext value={adapters}>
      <PedalProvider>{children}</PedalProvider>
    </AdaptersContext>
  );
  const { result } = renderHook(usePageIndex, { wrapper });
  const pressKeys = (...keys) => act(() => keys.forEach((key) => adapters.keyEvents.pressKey(key)));
  return { result, pressKeys };
}

test('turns without waiting for a frame', () => {
  const { result, pressKeys } = renderPageIndex();
  pressKeys('PageDown');
  expect(result.current).toBe(1);
});

test('turns twice for two presses that arrive before a render', async () => {
  const { result, pressKeys } = renderPageIndex();
  pressKeys('PageDown', 'PageDown');
  await waitFor(() => expect(result.current).toBe(2));
});
