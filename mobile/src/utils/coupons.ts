import type { Coupon } from '@/api/types';

export const MAX_MATCHDAY = 999;

export function countResults(coupon: Coupon): number {
  return coupon.matches.filter((match) => match.result !== null).length;
}
