import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api';
import { OfflineBanner } from '@/components';
import { useQueuedColumnCount } from '@/store/session';

import { describeDataAge } from './describeDataAge';

/** Returns when the oldest data of the mounted screens was fetched, or null if they have none. */
function useOldestDataUpdatedAt(): number | null {
  const queryCache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (listener: () => void) => queryCache.subscribe(notifyManager.batchCalls(listener)),
    [queryCache],
  );
  return useSyncExternalStore(subscribe, () => {
    const updateTimes = queryCache
      .findAll({ type: 'active', predicate: ({ state }) => state.data !== undefined })
      .map(({ state }) => state.dataUpdatedAt);
    return updateTimes.length > 0 ? Math.min(...updateTimes) : null;
  });
}

function OfflineStatusBanner(): ReactElement {
  const { t } = useTranslation();
  const dataUpdatedAt = useOldestDataUpdatedAt();
  const queuedCount = useQueuedColumnCount();
  const parts: string[] = [t('offline.banner')];
  if (dataUpdatedAt !== null) parts.push(describeDataAge(dataUpdatedAt));
  if (queuedCount > 0) parts.push(t('offline.queuedColumns', { count: queuedCount }));
  return <OfflineBanner message={parts.join(' · ')} />;
}

export function ConnectionBanner(): ReactElement | null {
  return useIsOnline() ? null : <OfflineStatusBanner />;
}
