import { router } from 'expo-router';

import type { CouponSummary } from './queries';

/** Opens the editor before the coupon's deadline, and its results afterwards. */
export function openCoupon({ id, status }: CouponSummary): void {
  const isEditable = status === 'draft' || status === 'open';
  router.push(isEditable ? `/organizer/coupons/${id}` : `/organizer/results/${id}`);
}

export function openNewCoupon(): void {
  router.push('/organizer/coupons/new');
}
