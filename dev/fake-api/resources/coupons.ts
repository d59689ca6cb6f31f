import type { Coupon, Schemas } from '@/api/types';

import { requireOrganizer, requireVisibleCoupon } from '../access';
import type { Handlers } from '../routes';
import type { FakeState } from '../state';

/** Returns the league's coupons, earliest deadline first. */
export function listCoupons(state: FakeState, leagueId: string): Coupon[] {
  return state.coupons
    .filter((coupon) => coupon.leagueId === leagueId)
    .sort((first, second) => Date.parse(first.deadline) - Date.parse(second.deadline));
}

export function countColumns(state: FakeState, coupon: Coupon): number {
  return state.columns.filter(({ couponId }) => couponId === coupon.id).length;
}

export function buildCouponSummary(state: FakeState, coupon: Coupon): Schemas['CouponSummary'] {
  const { id, category, matchday, status, deadline, matches } = coupon;
  return {
    id,
    categoryName: category.name,
    matchday,
    status,
    deadline,
    matchCount: matches.length,
    resultCount: matches.filter(({ result }) => result !== null).length,
    postponedCount: matches.filter(({ postponed }) => postponed).length,
    columnCount: countColumns(state, coupon),
  };
}

export const couponHandlers: Handlers = {
  'GET /coupons': (request) => {
    const { league } = requireOrganizer(request, request.params.leagueId);
    return listCoupons(request.state, league.id)
      .reverse()
      .map((coupon) => buildCouponSummary(request.state, coupon));
  },

  'GET /coupons/{id}': (request) => requireVisibleCoupon(request, request.params.id),
};
