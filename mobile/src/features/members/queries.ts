import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { buildLeagueQueryKey, type Schemas, unwrap, useApi } from '@/api';
import { useCurrentLeague } from '@/features/shell';

export type Member = Schemas['MemberView'];
export type MemberUpdate = Schemas['MemberUpdate'];
type ManagedLeague = Schemas['ManagedLeagueView'];

export function useMembersQuery(): UseQueryResult<Member[]> {
  const api = useApi();
  const leagueId = useCurrentLeague().id;
  return useQuery({
    queryKey: buildLeagueQueryKey(leagueId, 'members'),
    queryFn: () => unwrap(api.GET('/members', { params: { query: { leagueId } } })),
  });
}

export function useUpdateMemberMutation(
  playerId: string,
): UseMutationResult<Member, Error, MemberUpdate> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) =>
      unwrap(api.PATCH('/members/{playerId}', { params: { path: { playerId } }, body })),
    meta: { skipErrorToast: true },
  });
}

export function useRenameLeagueMutation(): UseMutationResult<ManagedLeague, Error, string> {
  const api = useApi();
  const { id } = useCurrentLeague();
  return useMutation({
    mutationFn: (name) =>
      unwrap(api.PATCH('/leagues/{id}', { params: { path: { id } }, body: { name } })),
    meta: { skipErrorToast: true },
  });
}

export function useRegenerateInviteCodeMutation(): UseMutationResult<ManagedLeague, Error, void> {
  const api = useApi();
  const { id } = useCurrentLeague();
  return useMutation({
    mutationFn: () => unwrap(api.POST('/leagues/{id}/invite-code', { params: { path: { id } } })),
    meta: { skipErrorToast: true },
  });
}
