export { CouponScreen as default } from '@/features/coupons/CouponScreen';
