import { useEffect } from 'react';

import { useDevice } from '@/device';
import { openLeague } from '@/features/shell';
import { useUserId } from '@/store/session';

/** Opens the coupon of a tapped reminder, in its league. */
export function useReminderNavigation(): void {
  const { notifications } = useDevice();
  const isSignedIn = useUserId() !== undefined;

  useEffect(
    () =>
      notifications.addTapListener(({ leagueId, couponId }) => {
        if (!isSignedIn || typeof leagueId !== 'string' || typeof couponId !== 'string') return;
        openLeague(leagueId, { pathname: '/coupon', params: { couponId } });
      }),
    [notifications, isSignedIn],
  );
}
