export { AccountScreen as default } from '@/features/profile/AccountScreen';
