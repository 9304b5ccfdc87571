import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';

import { typesetting } from '../typesetting';

const HIDDEN = { includeHiddenElements: true };

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (id) => ({ downloadAsync: async () => ({ localUri: `file:///${id}.ttf` }) }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: async () => `bytes of ${uri}` })),
}));

function renderCapture() {
  const callbacks = { onCapture: jest.fn(), onError: jest.fn() };
  render(<typesetting.TextCapture text="さくら" color="#000000" pixelSize={60} {...callbacks} />);
  fireEvent(screen.getByTestId('text-capture', HIDDEN), 'layout', {
    nativeEvent: { layout: { height: 40 } },
  });
  return callbacks;
}

function reportTextLayout() {
  const lines = [{ y: 0, ascender: 30 }];
  fireEvent(screen.getByText('さくら', HIDDEN), 'textLayout', { nativeEvent: { lines } });
}

beforeEach(() => captureRef.mockReset());

test('reads a bundled font from its local file', async () => {
  expect(await typesetting.readFont(7)).toBe('bytes of file:///7.ttf');
});

test('waits for the baseline before it captures', () => {
  renderCapture();
  expect(captureRef).not.toHaveBeenCalled();
});

test('reports the image with its baseline', async () => {
  captureRef.mockResolvedValue('cG5n');
  const { onCapture } = renderCapture();
  reportTextLayout();
  await waitFor(() =>
    expect(onCapture).toHaveBeenCalledWith({ pngBase64: 'cG5n', baselineFraction: 0.75 }),
  );
});

test('reports a failed capture', async () => {
  captureRef.mockRejectedValue(new Error('capture failed'));
  const { onError } = renderCapture();
  reportTextLayout();
  await waitFor(() => expect(onError).toHaveBeenCalled());
});
