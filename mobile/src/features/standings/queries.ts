import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { type ApiClient, buildLeagueQueryKey, type Schemas, unwrap, useApi } from '@/api';
import { useCurrentLeague } from '@/features/shell';

export type Standings = Schemas['StandingsView'];
export type StandingRow = Schemas['StandingRow'];

/** By default, all categories of the current season. */
interface StandingsScope {
  seasonId?: string;
  categoryId?: string;
}

export function buildStandingsQueryOptions(
  api: ApiClient,
  leagueId: string,
  scope: StandingsScope = {},
): UseQueryOptions<Standings> {
  return {
    queryKey: buildLeagueQueryKey(leagueId, 'standings', scope),
    queryFn: () => unwrap(api.GET('/standings', { params: { query: { leagueId, ...scope } } })),
  };
}

export function useStandingsQuery(scope: StandingsScope): UseQueryResult<Standings> {
  return useQuery(buildStandingsQueryOptions(useApi(), useCurrentLeague().id, scope));
}
