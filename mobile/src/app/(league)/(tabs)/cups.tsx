export { CupsScreen as default } from '@/features/cups/list/CupsScreen';
