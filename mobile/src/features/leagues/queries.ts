import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type League, type Schemas, unwrap, useApi } from '@/api';
import { showToast } from '@/components';
import { i18n } from '@/i18n';
import { selectLeague } from '@/store/session';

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

/** On success the route guards return to the league picker. */
export function useLeaveLeagueMutation({
  id,
  name,
}: League): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => unwrap(api.POST('/leagues/{id}/leave', { params: { path: { id } } })),
    onSuccess: () => {
      selectLeague(null);
      showToast(i18n.t('profile.leave.success', { name }));
    },
    meta: { skipErrorToast: true },
  });
}
