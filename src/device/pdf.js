import { File, Paths } from 'expo-file-system';
import { memo } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { convertToGreyImage, isUniformImage } from '../lib/viewer/greyImage';

const FIT_WIDTH_POLICY = 0;
const CAPTURE_TIMEOUT_MS = 5000;

const renderNothing = () => null;

// iOS fits the view to the file's first page before it moves to the requested one.
function getScale({ pageSizes, filePageIndex }) {
  return Platform.OS === 'ios' ? pageSizes[0].width / pageSizes[filePageIndex].width : 1;
}

function NativePageView({ page, onLoad, onError }) {
  const scale = getScale(page);
  return (
    <Pdf
      source={{ uri: new File(Paths.document, page.relativePath).uri }}
      page={page.filePageIndex + 1}
      singlePage
      fitPolicy={FIT_WIDTH_POLICY}
      spacing={0}
      scale={scale}
      minScale={scale}
      maxScale={scale}
      enableTextSelection={false}
      renderActivityIndicator={renderNothing}
      // Android reports a one-page subset, so the reported page count and size are dropped.
      onLoadComplete={() => onLoad()}
      onError={onError}
      style={styles.page}
    />
  );
}

/**
 * Shows `page` in a parent of the page's exact aspect ratio, which must never resize. Any native
 * prop update reopens the document, so the view ignores new props: change its key to replace it.
 */
const PageView = memo(NativePageView, () => true);

function rejectAfterTimeout(promise) {
  let timer;
  const timeout = new Promise((_, reject) => {
    const error = new Error(`captureRef did not finish within ${CAPTURE_TIMEOUT_MS} ms`);
    timer = setTimeout(reject, CAPTURE_TIMEOUT_MS, error);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

async function captureImage(view, size) {
  const path = await rejectAfterTimeout(captureRef(view, { format: 'png', ...size }));
  try {
    // iOS returns a path, and Android a URI.
    const bytes = await new File(path.startsWith('file://') ? path : `file://${path}`).bytes();
    const { default: UPNG } = await import('@cantoo/pdf-lib/upng');
    const png = UPNG.decode(bytes.slice().buffer);
    return convertToGreyImage(new Uint8Array(UPNG.toRGBA8(png)[0]), png.width, png.height);
  } finally {
    releaseCapture(path);
  }
}

/**
 * Returns `{ pixels, width, height }` of `view`, the wrapper of a settled page, at about
 * `pixelSize`. Returns null when the capture is blank, and rejects when it fails.
 */
async function capturePixels(view, pixelSize) {
  // iOS takes the size in points, and Android in pixels.
  const pixelRatio = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  // `useRenderInContext` is no fallback for a blank capture: it crops to this size, without scaling.
  const image = await captureImage(view, {
    width: Math.round(pixelSize.width / pixelRatio),
    height: Math.round(pixelSize.height / pixelRatio),
  });
  return isUniformImage(image) ? null : image;
}

export const pdf = {
  PageView,
  capturePixels,
  // Android closes the document without waiting for its render thread, which can crash the app.
  mustSettleBeforeUnmount: Platform.OS === 'android',
};

const styles = StyleSheet.create({
  // The library applies this style to two nested views, so it holds no size or offset.
  page: { flex: 1, backgroundColor: 'white' },
});
