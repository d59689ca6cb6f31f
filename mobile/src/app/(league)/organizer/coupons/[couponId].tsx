export { EditCouponScreen as default } from '@/features/coupon-editor/EditCouponScreen';
