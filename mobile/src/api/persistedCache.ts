import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { hasErrorStatus } from './errors';

/**
 * In UTF-16 code units, each at most 3 bytes of UTF-8: 1.8 MB. Android reads rows of up to 2 MB and
 * stores 6 MB in all, and the cache is a single row, so the column queue always has room.
 */
export const MAX_CACHE_LENGTH = 600_000;

type DehydratedQuery = DehydratedState['queries'][number];

function compareByPriority(first: DehydratedQuery, second: DehydratedQuery): number {
  return (
    Number(second.meta?.isEssential ?? false) - Number(first.meta?.isEssential ?? false) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** A query whose last refetch failed is stored with its data only, because an Error is not JSON. */
function removeError(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Serializes the queries that fit in MAX_CACHE_LENGTH: essential ones, then the most recent. */
function serializeCache(client: PersistedClient): string {
  const queries: DehydratedQuery[] = [];
  const boundedClient = { ...client, clientState: { mutations: [], queries } };
  let length = JSON.stringify(boundedClient).length;
  for (const query of client.clientState.queries.map(removeError).sort(compareByPriority)) {
    const queryLength = JSON.stringify(query).length + ','.length;
    if (length + queryLength > MAX_CACHE_LENGTH) continue;
    queries.push(query);
    length += queryLength;
  }
  return JSON.stringify(boundedClient);
}

/** A stored cache is restored only for the same `userId` and `appVersion`. */
export function buildPersistOptions(
  queryClient: QueryClient,
  userId: string,
  appVersion: string,
): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'query-cache',
      serialize: serializeCache,
    }),
    buster: `${userId}:${appVersion}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state }) =>
        state.data !== undefined && !hasErrorStatus(state.error, 403, 404),
    },
  };
}
