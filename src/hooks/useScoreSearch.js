import { keepPreviousData } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { Dimensions } from 'react-native';

import { findScoreIds, listFirstScoreSummaries, listScoreSummaries } from '../storage/scoreSearch';
import { useDatabaseQuery } from './useDatabaseQuery';

const MIN_ROW_HEIGHT = 56;
// Long enough that deleting a letter returns to earlier results without a query.
const RESULT_CACHE_MS = 30_000;

function indexById(scores) {
  return new Map(scores.map((score) => [score.id, score]));
}

async function loadFirstScreen(database, filter) {
  const limit = Math.ceil(Dimensions.get('window').height / MIN_ROW_HEIGHT);
  const scores = await listFirstScoreSummaries(database, filter, limit);
  return { scores, scoresById: indexById(scores), filter, isPartial: scores.length === limit };
}

function joinResults(scoresById, { filter, scoreIds }) {
  // The two queries finish separately, so either may be one change ahead.
  const scores = scoreIds.map((id) => scoresById.get(id)).filter(Boolean);
  return { scores, scoresById, filter, isPartial: false };
}

/**
 * Searches the library. Summaries load once for each change of the library, and a keystroke
 * fetches only ids. `filter` is the argument of `findScoreIds`. `data` is
 * `{ scores, scoresById, filter, isPartial }`, and stays until the next result has loaded, so its
 * `filter` may be an earlier one. `isPartial` means that only the first screenful has loaded.
 */
export function useScoreSearch(filter) {
  const [initialFilter] = useState(filter);
  // The first screen is not ranked, so it cannot stand in for the results of a query.
  const hasFirstScreen = !initialFilter.query;
  const firstScreenQuery = useDatabaseQuery(
    ['firstScreenScores', initialFilter],
    (database) => loadFirstScreen(database, initialFilter),
    { enabled: hasFirstScreen, staleTime: 'static', gcTime: 0 },
  );

  // The connection runs one statement at a time, so the long queries wait for the short one.
  const enabled = !hasFirstScreen || firstScreenQuery.isFetched;
  const summaryQuery = useDatabaseQuery(
    ['scoreSummaries'],
    async (database) => indexById(await listScoreSummaries(database)),
    { enabled },
  );
  const matchQuery = useDatabaseQuery(
    ['scoreIds', filter],
    async (database) => ({ filter, scoreIds: await findScoreIds(database, filter) }),
    {
      enabled,
      placeholderData: keepPreviousData,
      structuralSharing: false,
      gcTime: RESULT_CACHE_MS,
    },
  );

  const scoresById = summaryQuery.data;
  const matches = matchQuery.data;
  const results = useMemo(
    () => scoresById && matches && joinResults(scoresById, matches),
    [scoresById, matches],
  );
  const error = summaryQuery.error ?? matchQuery.error;

  return {
    data: results ?? (error ? undefined : firstScreenQuery.data),
    error,
    refetch: () => Promise.all([summaryQuery.refetch(), matchQuery.refetch()]),
  };
}
