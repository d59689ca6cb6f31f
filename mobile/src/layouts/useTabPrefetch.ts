import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi, useIsInForeground, useIsOnline } from '@/api';
import { buildArchiveQueryOptions } from '@/features/archive/queries';
import { buildPlayerDashboardQueryOptions } from '@/features/coupons/queries';
import { buildCupsQueryOptions } from '@/features/cups/queries';
import { buildAccountQueryOptions } from '@/features/profile/queries';
import { buildStandingsQueryOptions } from '@/features/standings/queries';

/** Caches every tab of `leagueId`, so that a tab that was never opened still works offline. */
export function useTabPrefetch(leagueId: string): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isOnline || !isInForeground) return;
    void queryClient.prefetchQuery(buildPlayerDashboardQueryOptions(api, leagueId));
    void queryClient.prefetchQuery(buildAccountQueryOptions(api));
    void queryClient.prefetchQuery(buildStandingsQueryOptions(api, leagueId));
    void queryClient.prefetchQuery(buildCupsQueryOptions(api, leagueId));
    void queryClient.prefetchQuery(buildArchiveQueryOptions(api, leagueId));
  }, [api, queryClient, leagueId, isOnline, isInForeground]);
}
