export { LeagueLayout as default } from '@/layouts/LeagueLayout';
