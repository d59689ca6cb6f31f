import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { buildLeagueQueryKey, type Schemas, unwrap, useApi } from '@/api';
import { useDevice } from '@/device';
import { buildCouponShareText } from '@/features/sharing/buildCouponShareText';
import { useCurrentLeague } from '@/features/shell';

export type CouponSummary = Schemas['CouponSummary'];
export type OrganizerDashboard = Schemas['OrganizerDashboard'];
export type SubmissionProgress = Schemas['SubmissionProgress'];

export function useOrganizerDashboardQuery(): UseQueryResult<OrganizerDashboard> {
  const api = useApi();
  const leagueId = useCurrentLeague().id;
  return useQuery({
    queryKey: buildLeagueQueryKey(leagueId, 'organizer-dashboard'),
    queryFn: () => unwrap(api.GET('/dashboards/organizer', { params: { query: { leagueId } } })),
  });
}

export function useCouponsQuery(): UseQueryResult<CouponSummary[]> {
  const api = useApi();
  const leagueId = useCurrentLeague().id;
  return useQuery({
    queryKey: buildLeagueQueryKey(leagueId, 'coupons'),
    queryFn: () => unwrap(api.GET('/coupons', { params: { query: { leagueId } } })),
  });
}

/** Fetches the coupon with the given id and opens the share sheet with its text. */
export function useShareCouponMutation(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const leagueName = useCurrentLeague().name;
  const { shareText } = useDevice();
  return useMutation({
    mutationFn: async (id) => {
      const coupon = await unwrap(api.GET('/coupons/{id}', { params: { path: { id } } }));
      await shareText(buildCouponShareText(coupon, leagueName));
    },
    meta: { skipInvalidation: true },
  });
}
