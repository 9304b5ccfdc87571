import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listSearchWords } from '../lib/scores/searchText';
import { findScoreIds, listScoreSummaries } from '../storage/scoreSearch';
import { useDatabaseQuery } from './useDatabaseQuery';

async function loadScoresById(database) {
  const summaries = await listScoreSummaries(database);
  return new Map(summaries.map((summary) => [summary.id, summary]));
}

/**
 * Searches the library. Summaries load once for each change of the library, and a keystroke
 * fetches only ids. `filter` is the argument of `findScoreIds`. `data` is
 * `{ scores, scoresById, isRanked }`, where `isRanked` means that a query ordered the scores.
 */
export function useScoreSearch(filter) {
  const summaryQuery = useDatabaseQuery(['scoreSummaries'], loadScoresById);
  const idQuery = useDatabaseQuery(
    ['scoreIds', filter],
    async (database) => ({
      scoreIds: await findScoreIds(database, filter),
      isRanked: listSearchWords(filter.query ?? '').length > 0,
    }),
    { placeholderData: keepPreviousData, structuralSharing: false, gcTime: 0 },
  );

  const scoresById = summaryQuery.data;
  const { scoreIds, isRanked } = idQuery.data ?? {};
  const data = useMemo(() => {
    if (!scoresById || !scoreIds) return undefined;
    // The two queries finish separately, so either may be one change ahead.
    return {
      scoresById,
      isRanked,
      scores: scoreIds.map((id) => scoresById.get(id)).filter(Boolean),
    };
  }, [scoresById, scoreIds, isRanked]);

  return {
    data,
    error: summaryQuery.error ?? idQuery.error,
    refetch: () => Promise.all([summaryQuery.refetch(), idQuery.refetch()]),
  };
}
