export { CupScreen as default } from '@/features/cups/detail/CupScreen';
