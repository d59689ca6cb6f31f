import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type ApiClient, buildLeagueQueryKey, type Schemas, unwrap, useApi } from '@/api';
import { useCurrentLeague } from '@/features/shell';

export type PlayerCoupon = Schemas['PlayerCoupon'];
export type PlayerDashboard = Schemas['PlayerDashboard'];

export function buildPlayerDashboardQueryKey(leagueId: string): QueryKey {
  return buildLeagueQueryKey(leagueId, 'player-dashboard');
}

export function fetchPlayerDashboard(api: ApiClient, leagueId: string): Promise<PlayerDashboard> {
  return unwrap(api.GET('/dashboards/player', { params: { query: { leagueId } } }));
}

export function buildPlayerDashboardQueryOptions(
  api: ApiClient,
  leagueId: string,
): UseQueryOptions<PlayerDashboard> {
  return {
    queryKey: buildPlayerDashboardQueryKey(leagueId),
    queryFn: () => fetchPlayerDashboard(api, leagueId),
    meta: { isEssential: true },
  };
}

export function usePlayerDashboardQuery(): UseQueryResult<PlayerDashboard> {
  return useQuery(buildPlayerDashboardQueryOptions(useApi(), useCurrentLeague().id));
}
