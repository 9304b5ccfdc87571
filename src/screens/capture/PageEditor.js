import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { WHOLE_PAGE_BOX } from '../../lib/viewer/cropBoxes';
import { CropOverlay, HANDLE_OVERHANG } from './CropOverlay';
import { fitPageSize, PageImage } from './PageImage';

/** One draft page, as large as it fits, with its crop handles. */
export function PageEditor({ page, onCrop }) {
  const [area, setArea] = useState({ width: 0, height: 0 });
  // Handles stay clear of the screen's edges, where a drag means Back.
  const size = fitPageSize(page, {
    width: area.width - 4 * HANDLE_OVERHANG,
    height: area.height - 2 * HANDLE_OVERHANG,
  });

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <View style={styles.frame}>
        <PageImage page={page} size={size} />
        <CropOverlay box={page.cropBox ?? WHOLE_PAGE_BOX} size={size} onChange={onCrop} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', padding: HANDLE_OVERHANG },
});
