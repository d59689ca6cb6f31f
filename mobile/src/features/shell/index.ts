export { openLeague, useCurrentLeague } from './currentLeague';
export { LeagueHeader } from './LeagueHeader';
export { useLeaguesQuery } from './queries';
export { QueryBoundary } from './QueryBoundary';
