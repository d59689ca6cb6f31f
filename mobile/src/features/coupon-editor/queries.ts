import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { buildLeagueQueryKey, type Coupon, unwrap, useApi } from '@/api';
import { useCurrentLeague } from '@/features/shell';

import type {
  CouponDashboard,
  CouponInput,
  EditorDashboard,
  FixtureList,
  PublishedCoupon,
} from './types';

interface SaveCouponVariables extends Omit<CouponInput, 'leagueId'> {
  /** Undefined creates a draft. */
  couponId: string | undefined;
}

export function useEditorQuery(): UseQueryResult<EditorDashboard> {
  const api = useApi();
  const leagueId = useCurrentLeague().id;
  return useQuery({
    queryKey: buildLeagueQueryKey(leagueId, 'editor'),
    queryFn: () => unwrap(api.GET('/dashboards/editor', { params: { query: { leagueId } } })),
  });
}

export function buildCouponDashboardQueryKey(leagueId: string, couponId: string): QueryKey {
  return buildLeagueQueryKey(leagueId, 'coupon-dashboard', couponId);
}

export function useCouponDashboardQuery(id: string): UseQueryResult<CouponDashboard> {
  const api = useApi();
  return useQuery({
    queryKey: buildCouponDashboardQueryKey(useCurrentLeague().id, id),
    queryFn: () => unwrap(api.GET('/dashboards/coupons/{id}', { params: { path: { id } } })),
  });
}

export function useSaveCouponMutation(): UseMutationResult<Coupon, Error, SaveCouponVariables> {
  const api = useApi();
  const leagueId = useCurrentLeague().id;
  return useMutation({
    mutationFn: ({ couponId, ...body }) =>
      couponId === undefined
        ? unwrap(api.POST('/coupons', { body: { ...body, leagueId } }))
        : unwrap(api.PATCH('/coupons/{id}', { params: { path: { id: couponId } }, body })),
    meta: { skipErrorToast: true },
  });
}

export function usePublishCouponMutation(): UseMutationResult<PublishedCoupon, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => unwrap(api.POST('/coupons/{id}/publish', { params: { path: { id } } })),
    meta: { skipErrorToast: true },
  });
}

export function useWithdrawCouponMutation(): UseMutationResult<Coupon, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => unwrap(api.POST('/coupons/{id}/withdraw', { params: { path: { id } } })),
    meta: { skipErrorToast: true },
  });
}

export function useDeleteDraftMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => unwrap(api.DELETE('/coupons/{id}', { params: { path: { id } } })),
    meta: { skipErrorToast: true },
  });
}

export function useParseFixturesMutation(): UseMutationResult<FixtureList, Error, string> {
  const api = useApi();
  const leagueId = useCurrentLeague().id;
  return useMutation({
    mutationFn: (text) => unwrap(api.POST('/fixtures/parse', { body: { leagueId, text } })),
    meta: { skipErrorToast: true, skipInvalidation: true },
  });
}

/** A mutation, because the result is read once on a press and must not be cached. */
export function useImportFixturesMutation(): UseMutationResult<FixtureList, Error, number> {
  const api = useApi();
  const leagueId = useCurrentLeague().id;
  return useMutation({
    mutationFn: (matchday) =>
      unwrap(api.GET('/fixtures', { params: { query: { leagueId, matchday } } })),
    meta: { skipInvalidation: true },
  });
}
