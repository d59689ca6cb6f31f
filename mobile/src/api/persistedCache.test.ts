import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { ApiError, ConnectionError } from './errors';
import { buildPersistOptions, MAX_CACHE_LENGTH } from './persistedCache';
import { createQueryClient } from './queryClient';

const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;
/** Two of these fit in the cache. The character takes three bytes in UTF-8. */
const LARGE_DATA = '€'.repeat(MAX_CACHE_LENGTH * 0.49);

let queryClient: QueryClient;

beforeEach(() => {
  queryClient = createQueryClient();
});

async function saveAndRestoreKeys(restoringAppVersion = '1.0.0'): Promise<unknown[]> {
  await persistQueryClientSave(buildPersistOptions(queryClient, 'user', '1.0.0'));
  const restoredClient = createQueryClient();
  await persistQueryClientRestore(buildPersistOptions(restoredClient, 'user', restoringAppVersion));
  return restoredClient.getQueriesData({}).flatMap(([queryKey]) => queryKey);
}

function cacheLargeQueries(keysOldestFirst: string[]): void {
  keysOldestFirst.forEach((key, index) =>
    queryClient.setQueryData([key], LARGE_DATA, { updatedAt: index + 1 }),
  );
}

async function failRefetch(error: Error): Promise<void> {
  queryClient.setQueryData(['standings'], 'rows', { updatedAt: 1 });
  await queryClient.prefetchQuery({
    queryKey: ['standings'],
    queryFn: () => Promise.reject(error),
  });
}

it('stays within the row size that Android can read', async () => {
  cacheLargeQueries(['first', 'second', 'third', 'fourth']);

  await saveAndRestoreKeys();

  const storedCache = (await AsyncStorage.getItem('query-cache')) ?? '';
  expect(new TextEncoder().encode(storedCache).length).toBeLessThan(ANDROID_MAX_ROW_BYTES);
});

it('evicts the least recently updated query', async () => {
  cacheLargeQueries(['oldest', 'middle', 'newest']);

  expect(await saveAndRestoreKeys()).toEqual(['newest', 'middle']);
});

it('keeps an essential query before newer ones', async () => {
  queryClient.setQueryDefaults(['oldest'], { meta: { isEssential: true } });
  cacheLargeQueries(['oldest', 'middle', 'newest']);

  expect(await saveAndRestoreKeys()).toEqual(['oldest', 'newest']);
});

it('keeps data whose refetch failed offline', async () => {
  await failRefetch(new ConnectionError());

  expect(await saveAndRestoreKeys()).toEqual(['standings']);
});

it('drops data that the server now forbids', async () => {
  await failRefetch(new ApiError(403, { code: 'not_a_member', detail: '', field: null }));

  expect(await saveAndRestoreKeys()).toEqual([]);
});

it('discards the cache of another app version', async () => {
  queryClient.setQueryData(['standings'], 'rows');

  expect(await saveAndRestoreKeys('1.1.0')).toEqual([]);
});
