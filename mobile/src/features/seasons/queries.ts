import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { buildLeagueQueryKey, type Schemas, unwrap, useApi } from '@/api';
import { useCurrentLeague } from '@/features/shell';

export function useSeasonsQuery(): UseQueryResult<Schemas['SeasonOverview']> {
  const api = useApi();
  const leagueId = useCurrentLeague().id;
  return useQuery({
    queryKey: buildLeagueQueryKey(leagueId, 'seasons'),
    queryFn: () => unwrap(api.GET('/seasons', { params: { query: { leagueId } } })),
  });
}

export function useStartSeasonMutation(): UseMutationResult<Schemas['SeasonView'], Error, string> {
  const api = useApi();
  const leagueId = useCurrentLeague().id;
  return useMutation({
    mutationFn: (name) => unwrap(api.POST('/seasons', { body: { leagueId, name } })),
    meta: { skipErrorToast: true },
  });
}
