import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useDatabase } from '../contexts/StorageContext';

/**
 * Runs `load(database)` as a TanStack query, again after each transaction. A screen that is not
 * focused waits until it is, so the library does no work beneath the viewer.
 */
export function useDatabaseQuery(queryKey, load, options) {
  const database = useDatabase();
  const isFocused = useIsFocused();
  return useQuery({ queryKey, queryFn: () => load(database), subscribed: isFocused, ...options });
}
