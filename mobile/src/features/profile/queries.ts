import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type ApiClient,
  getErrorMessage,
  hasErrorCode,
  type League,
  type Schemas,
  unwrap,
  useApi,
  type User,
} from '@/api';
import { showToast } from '@/components';
import { i18n } from '@/i18n';
import { clearUserData, selectLeague, useUserId } from '@/store/session';

const ACCOUNT_QUERY_KEY = ['account'];

export function buildAccountQueryOptions(api: ApiClient): UseQueryOptions<User> {
  return {
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => unwrap(api.GET('/me')),
    meta: { isEssential: true },
  };
}

export function useAccountQuery(): UseQueryResult<User> {
  return useQuery(buildAccountQueryOptions(useApi()));
}

export function useUpdateAccountMutation(): UseMutationResult<
  User,
  Error,
  Schemas['AccountUpdate']
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => unwrap(api.PATCH('/me', { body })),
    // A response that arrives after signing out must not put this account back into the cache.
    onSuccess: (account) =>
      queryClient.setQueryData<User>(ACCOUNT_QUERY_KEY, (cached) =>
        cached?.id === account.id ? account : cached,
      ),
    // Quick successive changes are sent one at a time, so the last one is the one that is saved.
    scope: { id: 'account' },
    meta: { skipErrorToast: true },
  });
}

export function useChangePasswordMutation(): UseMutationResult<
  unknown,
  Error,
  Schemas['PasswordChangeInput']
> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => unwrap(api.PUT('/me/password', { body })),
    meta: { skipErrorToast: true, skipInvalidation: true },
  });
}

export function useDeleteAccountMutation(): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const userId = useUserId();
  return useMutation({
    mutationFn: async () => {
      await unwrap(api.DELETE('/me'));
      // The live socket can end the session before the response arrives.
      if (userId !== undefined) clearUserData(userId);
    },
    onSuccess: () => showToast(i18n.t('profile.deletion.success')),
    meta: { skipErrorToast: true, skipInvalidation: true },
  });
}

/** How a membership ends: the league's only member deletes it, and any other member leaves. */
export type LeagueExit = 'leave' | 'leagueDeletion';

/** On success the route guards return to the league picker. */
export function useExitLeagueMutation(
  { id, name }: League,
  exit: LeagueExit,
): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const params = { path: { id } };

  return useMutation({
    mutationFn: () =>
      exit === 'leave'
        ? unwrap(api.POST('/leagues/{id}/leave', { params }))
        : unwrap(api.DELETE('/leagues/{id}', { params })),
    onSuccess: () => {
      selectLeague(null);
      showToast(i18n.t(`profile.${exit}.success`, { name }));
    },
    onError: (error) => {
      // The refetched member count closes the dialog that would show this error.
      if (hasErrorCode(error, 'league_has_members')) showToast(getErrorMessage(error), 'error');
    },
    meta: { skipErrorToast: true },
  });
}
