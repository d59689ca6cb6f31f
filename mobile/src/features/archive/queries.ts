import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { type ApiClient, buildLeagueQueryKey, type Schemas, unwrap, useApi } from '@/api';
import { useCurrentLeague } from '@/features/shell';

export type ArchiveEntry = Schemas['ArchiveEntry'];
export type Matchday = Schemas['MatchdayView'];

export function buildArchiveQueryOptions(
  api: ApiClient,
  leagueId: string,
  seasonId?: string,
): UseQueryOptions<ArchiveEntry[]> {
  return {
    queryKey: buildLeagueQueryKey(leagueId, 'archive', { seasonId }),
    queryFn: () => unwrap(api.GET('/archive', { params: { query: { leagueId, seasonId } } })),
  };
}

export function useArchiveQuery(seasonId?: string): UseQueryResult<ArchiveEntry[]> {
  return useQuery(buildArchiveQueryOptions(useApi(), useCurrentLeague().id, seasonId));
}

export function useMatchdayQuery(couponId: string): UseQueryResult<Matchday> {
  const api = useApi();
  return useQuery({
    queryKey: buildLeagueQueryKey(useCurrentLeague().id, 'matchday', couponId),
    queryFn: () => unwrap(api.GET('/archive/{id}', { params: { path: { id: couponId } } })),
  });
}
