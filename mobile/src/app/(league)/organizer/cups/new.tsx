export { CupFormScreen as default } from '@/features/cups/organizer/CupFormScreen';
