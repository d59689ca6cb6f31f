import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { usePendingInviteStore } from '@/store/pendingInvite';
import { useSessionStore } from '@/store/session';
import { getUnconfirmedEmail } from '@/store/unconfirmedSignup';

export function IndexRedirect(): ReactElement {
  const { session, selectedLeagueId } = useSessionStore();
  const inviteCode = usePendingInviteStore((state) => state.code);

  if (session === null) return <Redirect href={getUnconfirmedEmail() ? '/confirm' : '/sign-in'} />;
  if (inviteCode !== null) {
    return <Redirect href={{ pathname: '/join/[code]', params: { code: inviteCode } }} />;
  }
  return <Redirect href={selectedLeagueId === null ? '/leagues' : '/coupon'} />;
}
