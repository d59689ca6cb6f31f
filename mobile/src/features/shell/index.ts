export { openLeague, useCurrentLeague } from './currentLeague';
export { DestructiveButton } from './DestructiveButton';
export { LeagueHeader } from './LeagueHeader';
export { MutationDialog } from './MutationDialog';
export { useLeaguesQuery } from './queries';
export { QueryBoundary } from './QueryBoundary';
