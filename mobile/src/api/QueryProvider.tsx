import { QueryClientProvider } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useDevice } from '@/device';
import { useSessionStore, useUserId } from '@/store/session';

import { buildPersistOptions } from './persistedCache';
import { createQueryClient } from './queryClient';

/**
 * Provides the query cache, persists it for the signed-in user and deletes it when the session ends.
 * At launch `children` mount after the cache is restored, so their first frame has data.
 */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { appVersion } = useDevice();
  const userId = useUserId();
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(userId === undefined);

  useEffect(() => {
    if (userId === undefined) return;
    const options = buildPersistOptions(queryClient, userId, appVersion);
    const [stopPersisting, restoration] = persistQueryClient(options);
    // The library deletes a cache that it cannot parse, and the app starts without it.
    void Promise.allSettled([restoration]).then(() => {
      void queryClient.invalidateQueries({ refetchType: 'none' });
      setIsRestored(true);
    });
    const stopWatchingSession = useSessionStore.subscribe(({ session }) => {
      if (session?.userId === userId) return;
      stopPersisting();
      queryClient.clear();
      void options.persister.removeClient();
    });
    return () => {
      stopPersisting();
      stopWatchingSession();
    };
  }, [queryClient, userId, appVersion]);

  return <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>;
}
