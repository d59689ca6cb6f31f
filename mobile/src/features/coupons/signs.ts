import type { Column, Match } from '@/api';
import type { SignsByMatch } from '@/store/drafts';

export function getColumnSigns(column: Column | null): SignsByMatch {
  return Object.fromEntries(column?.picks.map(({ matchId, sign }) => [matchId, sign]) ?? []);
}

/** Drops the signs of matches that the organizer has replaced since they were tapped. */
export function filterSigns(signs: SignsByMatch, matches: Match[]): SignsByMatch {
  return Object.fromEntries(
    Object.entries(signs).filter(([matchId]) => matches.some(({ id }) => id === matchId)),
  );
}

/** Returns whether any of `signs` differs from the sign of the same match in `baseSigns`. */
export function hasChangedSigns(signs: SignsByMatch, baseSigns: SignsByMatch): boolean {
  return Object.entries(signs).some(([matchId, sign]) => sign !== baseSigns[matchId]);
}
