import { StyleSheet, View } from 'react-native';

import { ValueSlider } from '../../../components/controls/ValueSlider';
import { ThemedText } from '../../../components/theme/ThemedText';
import { SPACE } from '../../../constants/theme';
import { formatPageRange } from '../../../lib/viewer/formatPageRange';

/** Moves through the pages of the song while it is dragged. */
export function PageScrubber({ pageIndex, pageRange, onChange }) {
  return (
    <View style={styles.row}>
      <ThemedText variant="sectionLabel" color="tertiaryTextColor" aria-hidden>
        Page
      </ThemedText>
      <ValueSlider
        label="Page"
        focusable={false}
        value={pageIndex + 1}
        min={1}
        max={pageRange.pageCount}
        step={1}
        onValueChange={(pageNumber) => pageNumber - 1 !== pageIndex && onChange(pageNumber - 1)}
        style={styles.slider}
      />
      <ThemedText variant="detail" color="secondaryTextColor" isTabular style={styles.value}>
        {formatPageRange(pageRange, ' / ')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.xs },
  slider: { flex: 1 },
  // Room for the longest number keeps the track still under the finger.
  value: { minWidth: 64, textAlign: 'right' },
});
