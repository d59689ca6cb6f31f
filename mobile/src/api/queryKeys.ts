import type { QueryClient, QueryKey } from '@tanstack/react-query';

export const LEAGUES_QUERY_KEY = ['leagues'];

/** Builds the key of any query that reads data of one league, such as `(id, 'cups', cupId)`. */
export function buildLeagueQueryKey(leagueId: string, ...parts: unknown[]): QueryKey {
  return ['league', leagueId, ...parts];
}

/** Refetches the league's mounted queries and the league list, and marks the others stale. */
export async function invalidateLeague(queryClient: QueryClient, leagueId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: buildLeagueQueryKey(leagueId) }),
    queryClient.invalidateQueries({ queryKey: LEAGUES_QUERY_KEY }),
  ]);
}
