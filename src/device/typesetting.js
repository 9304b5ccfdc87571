import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

// Wider than any line of a page, so the text never wraps.
const STAGE_WIDTH = 8000;

/** Resolves to the bytes of a font that is bundled with the app. */
async function readFont(fontAsset) {
  const { localUri } = await Asset.fromModule(fontAsset).downloadAsync();
  return new File(localUri).bytes();
}

/**
 * Draws one line of text out of sight, with the system's fallback fonts, at `pixelSize` pixels an
 * em. Calls `onCapture({ pngBase64, baselineFraction })` or `onError` once.
 */
function TextCapture({ text, fontFamily, color, pixelSize, onCapture, onError }) {
  const viewRef = useRef(null);
  const [height, setHeight] = useState(null);
  const [baseline, setBaseline] = useState(null);

  useEffect(() => {
    if (height === null || baseline === null) return;
    // On iOS the default method captures only what is on the screen.
    captureRef(viewRef, { format: 'png', result: 'base64', useRenderInContext: true }).then(
      (pngBase64) => onCapture({ pngBase64, baselineFraction: baseline / height }),
      onError,
    );
  }, [height, baseline, onCapture, onError]);

  function recordBaseline({ nativeEvent: { lines } }) {
    setBaseline(lines[0].y + lines[0].ascender);
  }

  return (
    <View aria-hidden collapsable={false} style={styles.stage}>
      <View
        ref={viewRef}
        collapsable={false}
        testID="text-capture"
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={styles.line}
      >
        <Text
          allowFontScaling={false}
          onTextLayout={recordBaseline}
          style={{ color, fontFamily, fontSize: pixelSize / PixelRatio.get() }}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

export const typesetting = { readFont, TextCapture };

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    left: -2 * STAGE_WIDTH,
    width: STAGE_WIDTH,
    alignItems: 'flex-start',
  },
  // A view without an area cannot be captured, and some characters have no width.
  line: { minWidth: 1 },
});
