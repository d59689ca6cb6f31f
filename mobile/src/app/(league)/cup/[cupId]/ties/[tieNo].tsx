export { TieScreen as default } from '@/features/cups/tie/TieScreen';
