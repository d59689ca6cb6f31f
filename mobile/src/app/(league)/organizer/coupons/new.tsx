export { NewCouponScreen as default } from '@/features/coupon-editor/NewCouponScreen';
