import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';

import { ActionButton } from '../../components/controls/ActionButton';
import { EmptyListMessage } from '../../components/feedback/EmptyListMessage';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ThemedPortalHost } from '../../components/theme/PaperThemeProvider';
import { createColors } from '../../constants/theme';
import { useStageFeedback } from '../../contexts/FeedbackContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useDatabase } from '../../contexts/StorageContext';
import { ThemeContext, useColors } from '../../contexts/ThemeContext';
import { createScoreEntry, listSetEntries } from '../../lib/viewer/songs';
import { getSetlist } from '../../storage/setlists';
import { PerformanceView } from './PerformanceView';

function ScorePerformance({ scoreId, pageIndex }) {
  const entries = useMemo(() => [createScoreEntry({ id: scoreId })], [scoreId]);
  return (
    <PerformanceView setlist={null} entries={entries} startIndex={0} startPageIndex={pageIndex} />
  );
}

function SetPerformance({ setlistId, itemId, pageIndex, onBack }) {
  const database = useDatabase();
  // The query stays subscribed under an editor, since dropping its data would end the performance.
  const query = useQuery({
    queryKey: ['performedSetlist', setlistId],
    queryFn: () => getSetlist(database, setlistId),
    gcTime: 0,
  });
  const setlist = query.data;
  const entries = useMemo(() => listSetEntries(setlist?.items ?? []), [setlist]);

  if (entries.length === 0) {
    return (
      <ScreenLayout>
        <QueryContent query={query}>
          {() => (
            <EmptyListMessage
              icon="list-outline"
              title="There is nothing to play"
              message="This setlist has no songs yet."
            />
          )}
        </QueryContent>
        {!query.isPending && <ActionButton variant="text" label="Back" onPress={onBack} />}
      </ScreenLayout>
    );
  }

  const startIndex = Math.max(
    0,
    entries.findIndex((entry) => entry.key === itemId),
  );
  return (
    <PerformanceView
      setlist={setlist}
      entries={entries}
      startIndex={startIndex}
      startPageIndex={pageIndex}
    />
  );
}

/** Shows `{ scoreId }` or `{ setlistId, itemId }` from `pageIndex`, and keeps the screen awake. */
export function ScoreViewerScreen({ navigation, route }) {
  const { scoreId, setlistId, itemId, pageIndex = 0 } = route.params;
  const { isNightMode, accent } = useSettings().settings;
  const appColors = useColors();
  const nightColors = useMemo(() => createColors('black', accent), [accent]);
  const colors = isNightMode ? nightColors : appColors;
  const isFocused = useIsFocused();

  useStageFeedback(colors, isFocused);
  // Android rejects the release when its activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <ThemeContext value={colors}>
      {isNightMode && isFocused && <StatusBar style="light" />}
      {/* Sheets render in this host, so that they are dark in night mode too. */}
      <ThemedPortalHost>
        {setlistId ? (
          <SetPerformance
            key={setlistId}
            setlistId={setlistId}
            itemId={itemId}
            pageIndex={pageIndex}
            onBack={navigation.goBack}
          />
        ) : (
          <ScorePerformance key={scoreId} scoreId={scoreId} pageIndex={pageIndex} />
        )}
      </ThemedPortalHost>
    </ThemeContext>
  );
}
