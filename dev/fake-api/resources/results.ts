import type { Coupon, Schemas } from '@/api/types';

import { requireManagedCoupon } from '../access';
import { type Handlers, HttpError, type RequestContext } from '../routes';
import { isPastDeadline, sortByMatch } from './columns';

function requireClosedCoupon(context: RequestContext, couponId: string): Coupon {
  const coupon = requireManagedCoupon(context, couponId);
  if (!isPastDeadline(coupon)) throw new HttpError(409, 'coupon_not_closed');
  return coupon;
}

function saveResult(coupon: Coupon, entry: Schemas['ProvisionalResultInput']): void {
  const match = coupon.matches.find(({ id }) => id === entry.matchId);
  if (!match) throw new HttpError(422, 'invalid_reference', 'matchId');
  match.result = entry.result;
  match.postponed = entry.postponed ?? false;
}

export const resultHandlers: Handlers = {
  'PATCH /coupons/{id}/results': (request) => {
    const coupon = requireClosedCoupon(request, request.params.id);
    if (coupon.status === 'scored') throw new HttpError(409, 'coupon_scored');
    saveResult(coupon, request.body);
    return coupon;
  },

  'POST /coupons/{id}/results': (request) => {
    const coupon = requireClosedCoupon(request, request.params.id);
    for (const entry of sortByMatch(coupon, request.body.results, 'invalid_results', 'results')) {
      saveResult(coupon, entry);
    }
    coupon.status = 'scored';
    return coupon;
  },
};
