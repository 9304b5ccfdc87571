import { keepPreviousData } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { listSearchWords } from '../lib/scores/searchText';
import { findScoreIds, listScoreSummaries } from '../storage/scoreSearch';
import { useDatabaseQuery } from './useDatabaseQuery';

// More than the tallest screen shows.
const FIRST_SCREEN_SCORE_COUNT = 30;
// Long enough that deleting a letter returns to earlier results without a query.
const RESULT_CACHE_MS = 30_000;

async function loadScoresById(database, scoreIds) {
  const summaries = await listScoreSummaries(database, scoreIds);
  return new Map(summaries.map((summary) => [summary.id, summary]));
}

async function loadMatches(database, filter) {
  return {
    scoreIds: await findScoreIds(database, filter),
    isRanked: listSearchWords(filter.query ?? '').length > 0,
  };
}

function joinResults(scoresById, { scoreIds, isRanked }) {
  // The two queries finish separately, so either may be one change ahead.
  const scores = scoreIds.map((id) => scoresById.get(id)).filter(Boolean);
  return { scoresById, scores, isRanked };
}

async function loadFirstScreen(database, filter) {
  const matches = await loadMatches(database, { ...filter, limit: FIRST_SCREEN_SCORE_COUNT });
  const scoresById = await loadScoresById(database, matches.scoreIds);
  const isPartial = scoresById.size === FIRST_SCREEN_SCORE_COUNT;
  return { ...joinResults(scoresById, matches), isPartial };
}

/**
 * Searches the library. Summaries load once for each change of the library, and a keystroke
 * fetches only ids. `filter` is the argument of `findScoreIds`. `data` is
 * `{ scores, scoresById, isRanked, isPartial }`. `isRanked` means that a query ordered the scores,
 * and `isPartial` that only the first screenful has loaded so far.
 */
export function useScoreSearch(filter) {
  const [initialFilter] = useState(filter);
  const firstScreenQuery = useDatabaseQuery(
    ['firstScreenScores', initialFilter],
    (database) => loadFirstScreen(database, initialFilter),
    { staleTime: 'static', gcTime: 0 },
  );

  // The connection runs one statement at a time, so the long queries wait for the short one.
  const enabled = firstScreenQuery.isFetched;
  const summaryQuery = useDatabaseQuery(['scoreSummaries'], loadScoresById, { enabled });
  const matchQuery = useDatabaseQuery(
    ['scoreIds', filter],
    (database) => loadMatches(database, filter),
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
