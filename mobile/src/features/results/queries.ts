import {
  type MutationScope,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { type Coupon, type Schemas, unwrap, useApi } from '@/api';
import { buildCouponDashboardQueryKey } from '@/features/coupon-editor/queries';

/** Mutations that share a scope run one at a time, so the server receives them in tap order. */
function buildMutationScope(couponId: string): MutationScope {
  return { id: `results:${couponId}` };
}

export function useSaveResultMutation(
  id: string,
): UseMutationResult<Coupon, Error, Schemas['ProvisionalResultInput']> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    scope: buildMutationScope(id),
    mutationFn: (body) =>
      unwrap(api.PATCH('/coupons/{id}/results', { params: { path: { id } }, body })),
    // Without this, the previous result would show again until the refetch completes.
    onSuccess: (coupon) => {
      queryClient.setQueryData<Schemas['CouponDashboard']>(
        buildCouponDashboardQueryKey(coupon.leagueId, id),
        (dashboard) => dashboard && { ...dashboard, coupon },
      );
    },
    meta: { skipErrorToast: true },
  });
}

export function useConfirmResultsMutation(
  id: string,
): UseMutationResult<Coupon, Error, Schemas['ResultInput'][]> {
  const api = useApi();
  return useMutation({
    scope: buildMutationScope(id),
    mutationFn: (results) =>
      unwrap(api.POST('/coupons/{id}/results', { params: { path: { id } }, body: { results } })),
    meta: { skipErrorToast: true },
  });
}
