export { LeagueLayout as default } from '@/features/shell/layouts/LeagueLayout';
