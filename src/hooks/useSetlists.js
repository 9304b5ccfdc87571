import { useQueryClient } from '@tanstack/react-query';

import { groupSetlistsByDate } from '../lib/setlists/eventDates';
import { getSetlist, listSetlists } from '../storage/setlists';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Queries every setlist, as the groups of `groupSetlistsByDate`. */
export function useSetlistGroups() {
  return useDatabaseQuery(['setlists'], listSetlists, {
    // Being inline, this runs on each render, so a gig becomes past without a new query.
    select: (setlists) => groupSetlistsByDate(setlists, new Date()),
  });
}

/** Queries a setlist with its items. `data` is null when there is none with that id. */
export function useSetlist(setlistId) {
  return useDatabaseQuery(['setlist', setlistId], (database) =>
    setlistId ? getSetlist(database, setlistId) : null,
  );
}

/**
 * Returns a function that reloads a setlist and the list of setlists. Their queries rest while
 * another screen covers them, and would otherwise show the old songs for a moment on return.
 */
export function useReloadSetlist() {
  const queryClient = useQueryClient();
  return (setlistId) =>
    Promise.all([
      queryClient.refetchQueries({ queryKey: ['setlists'] }),
      queryClient.refetchQueries({ queryKey: ['setlist', setlistId] }),
    ]);
}
