import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { getBackingTrack } from '../../storage/backingTracks';

/** Queries the track of a score. `data` is null when it has none. */
export function useBackingTrack(scoreId) {
  return useDatabaseQuery(
    ['backingTrack', scoreId],
    (database) => getBackingTrack(database, scoreId ?? null),
    // A cached track may have been replaced since, and its file deleted.
    { gcTime: 0 },
  );
}
