import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { showToast } from '@/components';

import { getErrorMessage, hasErrorCode, hasErrorStatus } from './errors';
import { LEAGUES_QUERY_KEY } from './queryKeys';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Evicted last when the persisted cache is full. */
      isEssential?: boolean;
    };
    mutationMeta: {
      /** The caller shows the error, for example under a field. */
      skipErrorToast?: boolean;
      /** The mutation changes nothing that a query reads. */
      skipInvalidation?: boolean;
    };
  }
}

const STALE_TIME_MS = 30_000;
/** Short, because the variables of a mutation can hold a password. */
const MUTATION_GC_TIME_MS = 500;

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // Offline, a request fails instead of pausing, and reconnecting refetches what is mounted.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
        // A garbage-collected query would also leave the persisted cache.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
    queryCache: new QueryCache({
      onError: (error) => {
        if (hasErrorCode(error, 'not_a_member', 'not_an_organizer')) {
          void queryClient.invalidateQueries({ queryKey: LEAGUES_QUERY_KEY });
        }
      },
    }),
    mutationCache: new MutationCache({
      onSettled: (_data, error, _variables, _onMutateResult, { meta }) => {
        if (error && !meta?.skipErrorToast) showToast(getErrorMessage(error), 'error');
        // These statuses mean that the screen offered the action on outdated data.
        const isCacheOutdated = !error || hasErrorStatus(error, 403, 404, 409);
        if (isCacheOutdated && !meta?.skipInvalidation) void queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}
