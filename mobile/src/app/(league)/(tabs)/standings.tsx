export { StandingsScreen as default } from '@/features/standings/StandingsScreen';
