import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { buildLeagueQueryKey, type Schemas, type Team, unwrap, useApi } from '@/api';
import { useCurrentLeague } from '@/features/shell';

export type TeamListItem = Schemas['TeamListItem'];

export function useTeamsQuery(): UseQueryResult<TeamListItem[]> {
  const api = useApi();
  const leagueId = useCurrentLeague().id;
  return useQuery({
    queryKey: buildLeagueQueryKey(leagueId, 'teams'),
    queryFn: () => unwrap(api.GET('/teams', { params: { query: { leagueId } } })),
  });
}

export function useCreateTeamMutation(): UseMutationResult<Team, Error, string> {
  const api = useApi();
  const leagueId = useCurrentLeague().id;
  return useMutation({
    mutationFn: (name) => unwrap(api.POST('/teams', { body: { leagueId, name } })),
    meta: { skipErrorToast: true },
  });
}

export function useUpdateTeamMutation(
  id: string,
): UseMutationResult<Team, Error, Schemas['TeamUpdate']> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => unwrap(api.PATCH('/teams/{id}', { params: { path: { id } }, body })),
    meta: { skipErrorToast: true },
  });
}

export function useDeleteTeamMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => unwrap(api.DELETE('/teams/{id}', { params: { path: { id } } })),
    meta: { skipErrorToast: true },
  });
}
