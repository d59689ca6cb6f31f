import { type Href, router } from 'expo-router';

/** Returns to the previous screen, or opens `fallbackHref` when there is no history. */
export function goBack(fallbackHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

/** Closes the screens above the tabs and shows the coupon `couponId` on the Coupon tab. */
export function openCouponTab(couponId: string): void {
  router.dismissTo({ pathname: '/coupon', params: { couponId } });
}
