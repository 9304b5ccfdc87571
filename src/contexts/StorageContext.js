import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';

const StorageContext = createContext(null);

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Data changes only through this app's transactions, and it needs no network.
      queries: { staleTime: Infinity, networkMode: 'always', retry: false },
    },
  });
}

// TanStack restarts a refetch but lets a first load finish, and would keep its outdated result.
function invalidateAllQueries(queryClient) {
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ fetchStatus: 'fetching', predicate: ({ state }) => state.data === undefined });
  queryClient.invalidateQueries();
  for (const { queryKey, promise } of firstLoads) {
    Promise.allSettled([promise]).then(() =>
      queryClient.invalidateQueries({ queryKey, exact: true }),
    );
  }
}

/** Provides the open storage, and invalidates every query after each transaction. */
export function StorageProvider({ storage, children }) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const unsubscribe = storage.database.subscribe(() => invalidateAllQueries(queryClient));
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [storage, queryClient]);

  return (
    <StorageContext value={storage}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </StorageContext>
  );
}

/** Returns `{ database, files, cacheFiles }`, the first argument of services that touch files. */
export function useStorage() {
  return useContext(StorageContext);
}

export function useDatabase() {
  return useStorage().database;
}
