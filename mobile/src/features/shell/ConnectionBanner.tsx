import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api';
import { OfflineBanner } from '@/components';
import { useQueuedColumnCount } from '@/store/session';
import { joinLabels } from '@/utils/labels';

import { describeDataAge } from './describeDataAge';

/** Returns when the oldest data of the mounted screens was fetched, or null if one has none. */
function useOldestDataUpdatedAt(): number | null {
  const queryCache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (listener: () => void) => queryCache.subscribe(notifyManager.batchCalls(listener)),
    [queryCache],
  );
  return useSyncExternalStore(subscribe, () => {
    const states = queryCache.findAll({ type: 'active' }).map(({ state }) => state);
    if (states.length === 0 || states.some(({ data }) => data === undefined)) return null;
    return Math.min(...states.map(({ dataUpdatedAt }) => dataUpdatedAt));
  });
}

function OfflineStatusBanner(): ReactElement {
  const { t } = useTranslation();
  const dataUpdatedAt = useOldestDataUpdatedAt();
  const queuedCount = useQueuedColumnCount();
  const message = joinLabels([
    t('offline.banner'),
    dataUpdatedAt !== null && describeDataAge(dataUpdatedAt),
    queuedCount > 0 && t('offline.queuedColumns', { count: queuedCount }),
  ]);
  return <OfflineBanner message={message} />;
}

export function ConnectionBanner(): ReactElement | null {
  return useIsOnline() ? null : <OfflineStatusBanner />;
}
