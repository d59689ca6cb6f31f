export { CouponListScreen as default } from '@/features/organizer/coupon-list/CouponListScreen';
