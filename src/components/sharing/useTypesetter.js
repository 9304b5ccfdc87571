import { useEffect, useRef, useState } from 'react';

import { FONT_ASSETS } from '../../constants/fontAssets';
import { FONTS } from '../../constants/theme';
import { useAdapters } from '../../contexts/AdaptersContext';

const CAPTURE_TIMEOUT_MS = 10_000;

/**
 * Returns the `typesetter` of the PDF services, and a `captureElement` that the caller must render
 * while they run. They request one capture at a time.
 */
export function useTypesetter() {
  const { typesetting } = useAdapters();
  const [capture, setCapture] = useState(null);
  const captureCountRef = useRef(0);

  useEffect(() => {
    if (!capture) return undefined;
    const error = new Error(`TextCapture did not finish within ${CAPTURE_TIMEOUT_MS} ms`);
    const timer = setTimeout(capture.props.onError, CAPTURE_TIMEOUT_MS, error);
    return () => clearTimeout(timer);
  }, [capture]);

  function captureText({ font, ...style }) {
    captureCountRef.current += 1;
    const key = captureCountRef.current;
    return new Promise((onCapture, onError) => {
      setCapture({ key, props: { ...style, fontFamily: FONTS[font], onCapture, onError } });
    }).finally(() => setCapture(null));
  }

  return {
    typesetter: { readFont: (font) => typesetting.readFont(FONT_ASSETS[FONTS[font]]), captureText },
    captureElement: capture && <typesetting.TextCapture key={capture.key} {...capture.props} />,
  };
}
