import UPNG from '@cantoo/pdf-lib/upng';
import { render } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { pdf } from '../pdf';

const mockFileBytes = new Map();

jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
    }

    async bytes() {
      return mockFileBytes.get(this.uri);
    }
  },
}));

const IS_IOS = Platform.OS === 'ios';
const VIEW = {};
const PIXEL_SIZE = { width: 600, height: 840 };
const PAGE = {
  relativePath: 'files/book.pdf',
  filePageIndex: 1,
  pageSizes: [
    { width: 600, height: 800 },
    { width: 800, height: 600 },
  ],
};

function renderPageView(props) {
  const view = render(<pdf.PageView page={PAGE} onLoad={() => {}} onError={() => {}} {...props} />);
  return { ...view, nativeProps: Pdf.mock.calls[0][0] };
}

function queueCapture(path, greys) {
  const rgbaBytes = new Uint8Array(greys.flatMap((grey) => [grey, grey, grey, 255]));
  const pngBytes = new Uint8Array(UPNG.encode([rgbaBytes.buffer], greys.length / 8, 8, 0));
  mockFileBytes.set(`file://${path}`, pngBytes);
  captureRef.mockResolvedValueOnce(IS_IOS ? path : `file://${path}`);
}

const BLANK_GREYS = Array(64).fill(255);
const MUSIC_GREYS = BLANK_GREYS.map((grey, index) => (index < 8 ? 0 : grey));

beforeEach(() => {
  Pdf.mockClear();
  captureRef.mockReset();
  releaseCapture.mockClear();
});

afterEach(() => jest.useRealTimers());

describe('PageView', () => {
  test('opens one page of the stored file by its one-based number', () => {
    expect(renderPageView().nativeProps).toMatchObject({
      source: { uri: 'file:///documents/files/book.pdf' },
      page: 2,
      singlePage: true,
      fitPolicy: 0,
      spacing: 0,
    });
  });

  test('corrects the scale for mixed page sizes on iOS only', () => {
    const scale = IS_IOS ? 0.75 : 1;
    expect(renderPageView().nativeProps).toMatchObject({ scale, minScale: scale, maxScale: scale });
  });

  test('never passes new props to the native view', () => {
    const { rerender } = renderPageView();
    rerender(<pdf.PageView page={{ ...PAGE }} onLoad={() => {}} onError={() => {}} />);
    expect(Pdf).toHaveBeenCalledTimes(1);
  });

  test('reports a load without the page count and size', () => {
    const onLoad = jest.fn();
    renderPageView({ onLoad }).nativeProps.onLoadComplete(1, 'book.pdf', { width: 1, height: 1 });
    expect(onLoad).toHaveBeenCalledWith();
  });

  test('reports an error', () => {
    const onError = jest.fn();
    const error = new Error('Load pdf failed');
    renderPageView({ onError }).nativeProps.onError(error);
    expect(onError).toHaveBeenCalledWith(error);
  });
});

test('views must settle before they unmount on Android only', () => {
  expect(pdf.mustSettleBeforeUnmount).toBe(!IS_IOS);
});

describe('capturePixels', () => {
  test('returns grey pixels at the size in the PNG header', async () => {
    queueCapture('/tmp/page.png', MUSIC_GREYS);
    const { pixels, ...size } = await pdf.capturePixels(VIEW, PIXEL_SIZE);
    expect({ ...size, greys: [...pixels] }).toEqual({ width: 8, height: 8, greys: MUSIC_GREYS });
  });

  test('asks for points on iOS and for pixels on Android', async () => {
    queueCapture('/tmp/page.png', MUSIC_GREYS);
    await pdf.capturePixels(VIEW, PIXEL_SIZE);
    const width = IS_IOS ? Math.round(600 / PixelRatio.get()) : 600;
    expect(captureRef).toHaveBeenCalledWith(
      VIEW,
      expect.objectContaining({ format: 'png', width }),
    );
  });

  test('releases a capture that does not decode', async () => {
    mockFileBytes.set('file:///tmp/damaged.png', new Uint8Array(16));
    captureRef.mockResolvedValueOnce('file:///tmp/damaged.png');
    await expect(pdf.capturePixels(VIEW, PIXEL_SIZE)).rejects.toBeDefined();
    expect(releaseCapture).toHaveBeenCalledWith('file:///tmp/damaged.png');
  });

  test('returns null for a blank capture', async () => {
    queueCapture('/tmp/page.png', BLANK_GREYS);
    expect(await pdf.capturePixels(VIEW, PIXEL_SIZE)).toBeNull();
  });

  test('rejects when the capture times out', async () => {
    jest.useFakeTimers();
    captureRef.mockReturnValueOnce(new Promise(() => {}));
    const capture = pdf.capturePixels(VIEW, PIXEL_SIZE);
    jest.advanceTimersByTime(5000);
    await expect(capture).rejects.toThrow('did not finish');
  });
});
