import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { PressableArea } from '../../components/controls/PressableArea';
import { ThemedText } from '../../components/theme/ThemedText';
import { RADIUS, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { fitPageSize, PageImage } from './PageImage';

const THUMBNAIL_BOUNDS = { width: 48, height: 60 };
const ITEM_WIDTH = 64;

function getItemLayout(_, index) {
  return { index, length: ITEM_WIDTH, offset: index * ITEM_WIDTH };
}

/** The draft's pages in order, and the buttons that add more. */
export function PageStrip({ pages, selectedIndex, isAdding, onSelect, onTakePhoto, onPickPhotos }) {
  const styles = useStyles(createStyles);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: Math.max(0, selectedIndex - 1) * ITEM_WIDTH });
  }, [selectedIndex]);

  function renderThumbnail({ item: page, index }) {
    const isSelected = index === selectedIndex;
    return (
      <PressableArea
        role="radio"
        aria-label={`Page ${index + 1}`}
        aria-checked={isSelected}
        onPress={() => onSelect(page.id)}
        style={[styles.item, isSelected && styles.selectedItem]}
      >
        <View style={styles.thumbnail}>
          <PageImage page={page} size={fitPageSize(page, THUMBNAIL_BOUNDS)} />
        </View>
        <ThemedText
          variant="caption"
          isTabular
          color={isSelected ? 'accentColor' : 'secondaryTextColor'}
        >
          {index + 1}
        </ThemedText>
      </PressableArea>
    );
  }

  return (
    <View style={styles.strip}>
      <FlatList
        ref={listRef}
        horizontal
        role="radiogroup"
        aria-label="Pages"
        data={pages}
        renderItem={renderThumbnail}
        getItemLayout={getItemLayout}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
      />
      <IconButton
        variant="raised"
        icon="camera-outline"
        label="Take another page"
        disabled={isAdding}
        onPress={onTakePhoto}
      />
      <IconButton
        variant="raised"
        icon="images-outline"
        label="Add from photos"
        disabled={isAdding}
        onPress={onPickPhotos}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    strip: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    item: {
      width: ITEM_WIDTH,
      alignItems: 'center',
      gap: 2,
      paddingTop: SPACE.xs + 2,
      paddingBottom: 2,
      borderColor: 'transparent',
      borderWidth: 2,
      borderRadius: RADIUS.control,
    },
    selectedItem: { borderColor: colors.accentColor, backgroundColor: colors.accentTint },
    thumbnail: { ...THUMBNAIL_BOUNDS, alignItems: 'center', justifyContent: 'center' },
  });
