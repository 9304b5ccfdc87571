import { StyleSheet, View } from 'react-native';

import { PAGE_COLORS } from '../../../constants/pageColors';
import { useSettings } from '../../../contexts/SettingsContext';
import { CueLayer } from './CueLayer';
import { EraserLayer } from './EraserLayer';
import { InkLayer } from './InkLayer';
import { InsertionLayer } from './InsertionLayer';
import { SplitLayer } from './SplitLayer';

const TOOL_LAYERS = { pen: InkLayer, highlighter: InkLayer, cue: CueLayer, eraser: EraserLayer };

/**
 * Takes the touches on one page in annotate mode, and fills the view that shows that page.
 *
 * `top` and `height` are the visible slice of `composedPage`. `scale` is the view's points for each
 * page unit, and `zoomScale` is the transform over that. `capturePixels(page)` resolves to the grey
 * pixels of an uncropped PDF page, or to null.
 */
export function MarkupOverlay({
  markup,
  composedPage,
  top = 0,
  height = composedPage.height,
  scale,
  zoomScale = 1,
  simultaneousGestures,
  capturePixels,
}) {
  const { settings } = useSettings();
  const layerProps = {
    markup,
    composedPage,
    view: { top, height, zoomScale, pointsPerUnit: scale * zoomScale },
    pageColors: PAGE_COLORS[settings.isNightMode ? 'night' : 'day'],
    simultaneousGestures,
  };
  const ToolLayer = TOOL_LAYERS[markup.tool];

  return (
    <View style={styles.overlay}>
      {markup.pendingInsertionKind ? (
        <SplitLayer {...layerProps} capturePixels={capturePixels} />
      ) : (
        <>
          <ToolLayer {...layerProps} isStylusOnly={settings.isStylusOnly} />
          <InsertionLayer {...layerProps} capturePixels={capturePixels} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
