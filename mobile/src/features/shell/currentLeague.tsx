import { type Href, router } from 'expo-router';
import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';

import type { League } from '@/api';
import { selectLeague, useSessionStore, useUserId } from '@/store/session';

import { useLeaguesQuery } from './queries';

const CurrentLeagueContext = createContext<League | undefined>(undefined);

/**
 * Provides the selected league. It keeps the last one after the user leaves it or signs out,
 * because screens and sheets render once more before they unmount.
 */
export function CurrentLeagueProvider({ children }: { children: ReactNode }): ReactElement {
  const selectedLeagueId = useSessionStore((state) => state.selectedLeagueId);
  const selectedLeague = useLeaguesQuery().data?.find(({ id }) => id === selectedLeagueId);
  const userId = useUserId();
  const [last, setLast] = useState({ userId, league: selectedLeague });
  const isOtherUser = userId !== undefined && userId !== last.userId;
  if (isOtherUser || (selectedLeague && selectedLeague !== last.league)) {
    setLast({ userId, league: selectedLeague });
  }
  return <CurrentLeagueContext value={last.league}>{children}</CurrentLeagueContext>;
}

/** Returns whether `useCurrentLeague` would return the selected league. */
export function useIsCurrentLeagueLoaded(): boolean {
  const selectedLeagueId = useSessionStore((state) => state.selectedLeagueId);
  return use(CurrentLeagueContext)?.id === selectedLeagueId;
}

/** Returns the open league, with the user's `role` and `playerId` in it. */
export function useCurrentLeague(): League {
  const league = use(CurrentLeagueContext);
  if (!league) throw new Error('useCurrentLeague requires a route of the (league) group');
  return league;
}

/** Selects `leagueId` and shows `href`, closing the screens above it. */
export function openLeague(leagueId: string, href: Href = '/coupon'): void {
  selectLeague(leagueId);
  router.dismissTo(href);
}
