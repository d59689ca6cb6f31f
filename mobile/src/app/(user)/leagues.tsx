export { LeaguePickerScreen as default } from '@/features/leagues/LeaguePickerScreen';
