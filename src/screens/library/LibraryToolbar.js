import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchField } from '../../components/controls/SearchField';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SPACE } from '../../constants/theme';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { LibraryActions } from './LibraryActions';
import { SortButton } from './SortButton';
import { useLibraryPanes } from './useLibraryPanes';

export const LibraryToolbar = memo(function LibraryToolbar({ query, onQueryChange }) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const { isSpacious } = useLibraryPanes();
  return (
    <View style={{ paddingTop: insets.top }}>
      {!isWide && (
        <ScreenHeader title="Library">
          <LibraryActions />
        </ScreenHeader>
      )}
      <View style={[styles.row, isWide && styles.wideRow]}>
        <SearchField value={query} onChangeText={onQueryChange} style={styles.search} />
        {!isSpacious && <SortButton />}
        {isWide && <LibraryActions />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.md },
  wideRow: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingTop: SPACE.md },
  search: { flex: 1 },
});
