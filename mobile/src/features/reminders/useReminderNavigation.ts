import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';

import { useDevice } from '@/device';
import { selectLeague, useUserId } from '@/store/session';

/** Opens the coupon of a tapped reminder, in its league. */
export function useReminderNavigation(): void {
  const { notifications } = useDevice();
  const isSignedIn = useUserId() !== undefined;
  const segments: string[] = useSegments();
  const isAtIndex = segments.length === 0;
  const isInTabs = segments.includes('(tabs)');

  useEffect(() => {
    // The tap that launched the app waits for the index route's redirect, which would override it.
    if (isAtIndex) return;
    return notifications.addTapListener(({ leagueId, couponId }) => {
      if (!isSignedIn || typeof leagueId !== 'string' || typeof couponId !== 'string') return;
      const href = { pathname: '/coupon', params: { couponId } };
      selectLeague(leagueId);
      // The tab navigator does not handle dismissTo.
      if (isInTabs) router.navigate(href);
      else router.dismissTo(href);
    });
  }, [notifications, isSignedIn, isAtIndex, isInTabs]);
}
