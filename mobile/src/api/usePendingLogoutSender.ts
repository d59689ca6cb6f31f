import { useEffect } from 'react';

import { useDevice } from '@/device';
import { removePendingLogout, usePendingLogoutsStore } from '@/store/pendingLogouts';

import { retryWithBackoff } from './backoff';
import { createApiClient, unwrap } from './client';
import { useIsOnline } from './connectivity';
import { hasErrorStatus } from './errors';

async function revokeSession(apiUrl: string, token: string): Promise<void> {
  try {
    await unwrap(createApiClient(apiUrl, token).POST('/auth/logout'));
  } catch (error) {
    if (!hasErrorStatus(error, 401)) throw error;
  }
  removePendingLogout(token);
}

/** Revokes the sessions that were signed out on this phone, one at a time while online. */
export function usePendingLogoutSender(): void {
  const { apiUrl } = useDevice();
  const token = usePendingLogoutsStore((state) => state.tokens[0]);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (token === undefined || !isOnline) return;
    return retryWithBackoff(() => revokeSession(apiUrl, token));
  }, [apiUrl, token, isOnline]);
}
