import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ThemedText } from '../../components/theme/ThemedText';
import { SIZE, SPACE } from '../../constants/theme';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { formatCount } from '../../lib/text/formatValues';
import { FilterChips } from './FilterChips';
import { SortButton } from './SortButton';

export function FilterBar({ resultCount, ...chipProps }) {
  const isWide = useIsWideLayout();
  const showsCount = useWindowDimensions().width >= SIZE.spaciousMinWidth;
  return (
    <View style={styles.bar}>
      <FilterChips {...chipProps} />
      {isWide && (
        <View style={styles.summary}>
          {showsCount && resultCount !== null && (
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
