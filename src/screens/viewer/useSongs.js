import { useIsFocused, useRoute } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useStorage } from '../../contexts/StorageContext';
import { createSong, splitSongChanges } from '../../lib/viewer/songs';
import { updateScore } from '../../services/scores';
import { updateSetlistItem } from '../../services/setlists';
import { loadSongData } from '../../services/viewer/songData';

// A song that the set has moved away from stays in memory this long.
const SONG_CACHE_MS = 30_000;
const NO_CHANGES = { items: {}, scores: {} };

const selectLoadStates = (results) => results.map(({ data, error }) => ({ data, error }));

function mergeChanges(changesById, id, changes) {
  return id ? { ...changesById, [id]: { ...changesById[id], ...changes } } : changesById;
}

function useLoadStates(scoreIds) {
  const storage = useStorage();
  const route = useRoute();
  return useQueries({
    subscribed: useIsFocused(),
    combine: selectLoadStates,
    queries: scoreIds.map((scoreId) => ({
      // Marks are read once, so the key keeps them from reaching another visit to the viewer.
      queryKey: ['songData', route.key, scoreId],
      queryFn: ({ client, queryKey }) =>
        loadSongData(storage, scoreId, client.getQueryData(queryKey)),
      gcTime: SONG_CACHE_MS,
    })),
  });
}

/**
 * Returns a song (`createSong`) for each entry, with the content of those at `loadedIndexes`.
 *
 * `changeSong(song, changes)` and `setMarks(scoreId, marks)` show at once and outlast a failed
 * save, so the page never goes back to another key in the middle of a song.
 */
export function useSongs(entries, loadedIndexes, chartPageHeight) {
  const { database } = useStorage();
  const { runAction } = useFeedback();
  const { settings } = useSettings();
  const [changes, setChanges] = useState(NO_CHANGES);
  const [marksByScoreId, setMarksByScoreId] = useState({});

  // Sorted, so that a turn to a loaded song leaves the queries as they are.
  const scoreIds = [
    ...new Set(loadedIndexes.flatMap((index) => entries[index]?.scoreId ?? [])),
  ].sort();
  const loadStates = useLoadStates(scoreIds);
  const scoreIdsKey = scoreIds.join();

  const songs = useMemo(() => {
    const loadedIds = scoreIdsKey.split(',');
    return entries.map((entry) =>
      createSong(entry, {
        ...loadStates[loadedIds.indexOf(entry.scoreId)],
        itemChanges: changes.items[entry.item?.id],
        scoreChanges: changes.scores[entry.scoreId],
        editedMarks: marksByScoreId[entry.scoreId],
        settings,
        chartPageHeight,
      }),
    );
  }, [entries, scoreIdsKey, loadStates, changes, marksByScoreId, settings, chartPageHeight]);

  function changeSong(song, songChanges) {
    const { itemChanges, scoreChanges } = splitSongChanges(song, songChanges);
    setChanges(({ items, scores }) => ({
      items: mergeChanges(items, song.item?.id, itemChanges),
      scores: mergeChanges(scores, song.scoreId, scoreChanges),
    }));
    return runAction(() =>
      itemChanges
        ? updateSetlistItem(database, song.item.id, itemChanges)
        : updateScore(database, song.scoreId, scoreChanges),
    );
  }

  const setMarks = useCallback((scoreId, marks) => {
    setMarksByScoreId((previous) => ({ ...previous, [scoreId]: marks }));
  }, []);

  // An editor may change the same fields, and then its stored values count.
  const forgetChanges = useCallback(() => setChanges(NO_CHANGES), []);

  return { songs, changeSong, setMarks, forgetChanges };
}
