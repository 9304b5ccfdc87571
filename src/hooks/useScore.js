import { getScoreWithoutNotation } from '../storage/scores';
import { useDatabaseQuery } from './useDatabaseQuery';

/**
 * Queries one score with its editable content. `data` is null when the score does not exist.
 * Nothing is cached between mounts, so an editor that seeds its state from `data` never starts from
 * old text.
 */
export function useScore(scoreId) {
  return useDatabaseQuery(
    ['score', scoreId],
    (database) => getScoreWithoutNotation(database, scoreId ?? null),
    {
      gcTime: 0,
    },
  );
}
