import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type ApiClient, buildLeagueQueryKey, unwrap, useApi } from '@/api';
import { useCurrentLeague } from '@/features/shell';

import type {
  Cup,
  CupFormOptions,
  CupPreview,
  CupSettings,
  CupSummary,
  CupTieColumns,
  CupUpdate,
} from './types';

export function buildCupsQueryOptions(
  api: ApiClient,
  leagueId: string,
): UseQueryOptions<CupSummary[]> {
  return {
    queryKey: buildLeagueQueryKey(leagueId, 'cups'),
    queryFn: () => unwrap(api.GET('/cups', { params: { query: { leagueId } } })),
  };
}

export function useCupsQuery(): UseQueryResult<CupSummary[]> {
  return useQuery(buildCupsQueryOptions(useApi(), useCurrentLeague().id));
}

export function useCupQuery(id: string): UseQueryResult<Cup> {
  const api = useApi();
  return useQuery({
    queryKey: buildLeagueQueryKey(useCurrentLeague().id, 'cups', id),
    queryFn: () => unwrap(api.GET('/cups/{id}', { params: { path: { id } } })),
  });
}

export function useCupTieQuery(id: string, tieNo: number): UseQueryResult<CupTieColumns> {
  const api = useApi();
  return useQuery({
    queryKey: buildLeagueQueryKey(useCurrentLeague().id, 'cups', id, 'ties', tieNo),
    queryFn: () => unwrap(api.GET('/cups/{id}/ties/{tieNo}', { params: { path: { id, tieNo } } })),
  });
}

/** The form of the cup `id`, or of a new cup when `id` is undefined. */
export function useCupFormOptionsQuery(id: string | undefined): UseQueryResult<CupFormOptions> {
  const api = useApi();
  const leagueId = useCurrentLeague().id;
  return useQuery({
    queryKey: buildLeagueQueryKey(leagueId, 'cups', 'options', id),
    queryFn: () =>
      id === undefined
        ? unwrap(api.GET('/cups/options', { params: { query: { leagueId } } }))
        : unwrap(api.GET('/cups/{id}/options', { params: { path: { id } } })),
  });
}

export function useCupPreviewQuery(settings: CupSettings): UseQueryResult<CupPreview> {
  const api = useApi();
  const leagueId = useCurrentLeague().id;
  return useQuery({
    queryKey: buildLeagueQueryKey(leagueId, 'cups', 'preview', settings),
    queryFn: () => unwrap(api.POST('/cups/preview', { body: { ...settings, leagueId } })),
    placeholderData: keepPreviousData,
    // Every stepper tap makes a new key, and none is worth persisting.
    gcTime: 0,
  });
}

/** Updates the cup `id`, or creates a cup when `id` is undefined. */
export function useSaveCupMutation(
  id: string | undefined,
): UseMutationResult<Cup, Error, CupUpdate> {
  const api = useApi();
  const leagueId = useCurrentLeague().id;
  return useMutation({
    mutationFn: (body) =>
      id === undefined
        ? unwrap(api.POST('/cups', { body: { ...body, leagueId } }))
        : unwrap(api.PUT('/cups/{id}', { params: { path: { id } }, body })),
    meta: { skipErrorToast: true },
  });
}

export function useDeleteCupMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => unwrap(api.DELETE('/cups/{id}', { params: { path: { id } } })),
    meta: { skipErrorToast: true },
  });
}
