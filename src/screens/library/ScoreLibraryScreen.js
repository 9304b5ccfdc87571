import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { QueryContent } from '../../components/feedback/QueryContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { SettingsButton } from '../../components/settings/SettingsButton';
import { ROUTES } from '../../constants/routes';
import { CategorySidebar } from './CategorySidebar';
import { EmptyLibrary } from './EmptyLibrary';
import { FilterBar } from './FilterBar';
import { LibraryToolbar } from './LibraryToolbar';
import { NoResultsMessage } from './NoResultsMessage';
import { ScoreActionSheet } from './ScoreActionSheet';
import { ScoreList } from './ScoreList';
import { SelectionBar } from './SelectionBar';
import { useLibraryPanes } from './useLibraryPanes';
import { useLibrarySearch } from './useLibrarySearch';
import { useSelection } from './useSelection';

export function ScoreLibraryScreen({ navigation }) {
  const { hasSidebar } = useLibraryPanes();
  const library = useLibrarySearch();
  const selection = useSelection();
  const [actionScoreId, setActionScoreId] = useState(null);
  const hasLoadFailed = Boolean(library.search.error) && !library.search.data;

  const openScore = useCallback(
    (scoreId) => {
      Keyboard.dismiss();
      navigation.navigate(ROUTES.viewer, { scoreId });
    },
    [navigation],
  );

  function renderLibrary({ scoresById, filter: resultFilter, isPartial }) {
    if (scoresById.size === 0) return <EmptyLibrary />;
    const actionScore = scoresById.get(actionScoreId);
    return (
      <View style={styles.panes}>
        {hasSidebar && (
          <CategorySidebar
            categories={library.categories}
            filter={library.filter}
            scoreCount={isPartial ? null : scoresById.size}
            onFilterChange={library.setFilter}
          />
        )}
        <View style={styles.main}>
          <LibraryToolbar query={library.query} onQueryChange={library.setQuery} />
          <FilterBar
            categories={library.categories}
            filter={library.filter}
            scoresById={scoresById}
            resultCount={isPartial ? null : library.scores.length}
            onFilterChange={library.setFilter}
          />
          {library.scores.length === 0 ? (
            <NoResultsMessage query={resultFilter.query} onClear={library.clearSearch} />
          ) : (
            <ScoreList
              scores={library.scores}
              categories={library.categories}
              filter={resultFilter}
              keyFilter={library.filter.key}
              isPartial={isPartial}
              selectedIds={selection.selectedIds}
              onPress={selection.selectedIds ? selection.toggleScore : openScore}
              onShowActions={setActionScoreId}
            />
          )}
          {selection.selectedIds && <SelectionBar selection={selection} scores={library.scores} />}
        </View>
        {actionScore && (
          <ScoreActionSheet
            score={actionScore}
            categories={library.categories}
            onSelect={selection.toggleScore}
            onClose={() => setActionScoreId(null)}
          />
        )}
      </View>
    );
  }

  return (
    <ScreenLayout edges={hasLoadFailed ? ['top'] : []}>
      {hasLoadFailed && (
        <ScreenHeader title="Library">
          <SettingsButton />
        </ScreenHeader>
      )}
      <QueryContent query={library.search}>{renderLibrary}</QueryContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
