import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { ValueSlider } from '../../components/controls/ValueSlider';
import { PdfPagePreview } from '../../components/pages/PdfPagePreview';
import { ThemedText } from '../../components/theme/ThemedText';
import { SPACE } from '../../constants/theme';
import { createPdfPage } from '../../lib/pages/pdfPages';

/** One page of the book, with the controls that move through it. Pages are counted from 1. */
export function BookPreview({ book, pageNumber, onShowPage, style }) {
  const [area, setArea] = useState(null);
  const [scrubbedPageNumber, setScrubbedPageNumber] = useState(null);
  const page = useMemo(
    () => ({ ...createPdfPage(book, book.firstPageIndex + pageNumber - 1), cropBox: null }),
    [book, pageNumber],
  );
  const width = area && Math.floor(Math.min(area.width, (area.height * page.width) / page.height));

  function finishScrub(nextPageNumber) {
    setScrubbedPageNumber(null);
    onShowPage(nextPageNumber);
  }

  return (
    <View style={[styles.preview, style]}>
      <View
        collapsable={false}
        style={styles.area}
        onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
      >
        {area && <PdfPagePreview page={page} width={Math.max(width, 1)} />}
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="chevron-back"
          label="Previous page"
          disabled={pageNumber === 1}
          onPress={() => onShowPage(pageNumber - 1)}
        />
        <ValueSlider
          label="Page"
          min={1}
          max={Math.max(book.pageCount, 2)}
          step={1}
          value={pageNumber}
          onSlidingStart={setScrubbedPageNumber}
          onValueChange={(value) => setScrubbedPageNumber((current) => current && value)}
          onSlidingComplete={finishScrub}
          style={styles.slider}
        />
        <ThemedText variant="label" isTabular>
          {`${scrubbedPageNumber ?? pageNumber} / ${book.pageCount}`}
        </ThemedText>
        <IconButton
          icon="chevron-forward"
          label="Next page"
          disabled={pageNumber === book.pageCount}
          onPress={() => onShowPage(pageNumber + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: SPACE.md },
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  slider: { flex: 1 },
});
