export { ManageCupsScreen as default } from '@/features/cups/organizer/ManageCupsScreen';
