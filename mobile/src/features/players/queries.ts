import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { buildLeagueQueryKey, type Schemas, unwrap, useApi } from '@/api';
import { useCurrentLeague } from '@/features/shell';

export type PlayerProfile = Schemas['PlayerProfile'];

export function usePlayerProfileQuery(
  playerId: string,
  seasonId?: string,
): UseQueryResult<PlayerProfile> {
  const api = useApi();
  const params = { path: { playerId }, query: { seasonId } };
  return useQuery({
    queryKey: buildLeagueQueryKey(useCurrentLeague().id, 'player', playerId, { seasonId }),
    queryFn: () => unwrap(api.GET('/players/{playerId}', { params })),
  });
}
