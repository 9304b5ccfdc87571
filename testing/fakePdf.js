import { useEffect } from 'react';
import { View } from 'react-native';

/**
 * Returns a `pdf` adapter that draws nothing. Its views load at once, except those whose file page
 * index is in `failingPageIndexes`. `mountedPageIndexes` lists every mount in order, and
 * `capturePixels` resolves to `capturedImage`.
 */
export function createFakePdf() {
  const pdf = {
    mustSettleBeforeUnmount: false,
    failingPageIndexes: [],
    mountedPageIndexes: [],
    capturedImage: null,
    capturePixels: async () => pdf.capturedImage,
    PageView,
  };

  function PageView({ page, onLoad, onError }) {
    useEffect(() => {
      pdf.mountedPageIndexes.push(page.filePageIndex);
      if (pdf.failingPageIndexes.includes(page.filePageIndex)) {
        onError(new Error(`filePageIndex ${page.filePageIndex} is set to fail`));
      } else {
        onLoad();
      }
    }, [page, onLoad, onError]);
    return <View testID="pdf-view" />;
  }

  return pdf;
}
