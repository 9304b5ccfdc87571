import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { getBackingTrack } from '../../storage/backingTracks';

/** Returns the backing tracks that the scores have. The list is empty while it loads. */
export function useBackingTracks(scoreIds) {
  const { data: tracks = [] } = useDatabaseQuery(['backingTracks', scoreIds], async (database) => {
    const loadTrack = (scoreId) => getBackingTrack(database, scoreId);
    return (await Promise.all([...new Set(scoreIds)].map(loadTrack))).filter(Boolean);
  });
  return tracks;
}
