import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type Schemas, unwrap, useApi } from '@/api';

export function useCreateLeagueMutation(): UseMutationResult<
  Schemas['ManagedLeagueView'],
  Error,
  Schemas['LeagueInput']
> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => unwrap(api.POST('/leagues', { body })),
    meta: { skipErrorToast: true },
  });
}

export function useJoinLeagueMutation(): UseMutationResult<
  Schemas['LeagueView'],
  Error,
  Schemas['JoinInput']
> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => unwrap(api.POST('/leagues/join', { body })),
    meta: { skipErrorToast: true },
  });
}

/** A mutation, because each refetch of a query with a wrong code would count as a failed attempt. */
export function usePreviewInviteMutation(): UseMutationResult<
  Schemas['InviteView'],
  Error,
  Schemas['JoinInput']
> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => unwrap(api.POST('/leagues/join/preview', { body })),
    meta: { skipErrorToast: true, skipInvalidation: true },
  });
}
