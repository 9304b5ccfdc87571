import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../components/theme/ThemedText';
import { SPACE } from '../../constants/theme';
import { formatCount } from '../../lib/text/formatValues';
import { FilterChips } from './FilterChips';
import { SortButton } from './SortButton';
import { useLibraryPanes } from './useLibraryPanes';

export function FilterBar({ resultCount, ...chipProps }) {
  const { hasSidebar, isSpacious } = useLibraryPanes();
  return (
    <View style={styles.bar}>
      <FilterChips {...chipProps} />
      {isSpacious && (
        <View style={styles.summary}>
          {hasSidebar && resultCount !== null && (
            <ThemedText testID="result-count" variant="detail" color="tertiaryTextColor" isTabular>
              {formatCount(resultCount, 'score')}
            </ThemedText>
          )}
          <SortButton showsLabel />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACE.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
  },
});
