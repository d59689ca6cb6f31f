import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDevice } from '@/device';
import { useSessionStore } from '@/store/session';

import { unwrap, useApi } from './client';
import { useIsInForeground, useIsOnline } from './connectivity';
import { expireSession } from './expireSession';
import { openLiveConnection } from './liveConnection';
import { invalidateLeague } from './queryKeys';
import type { LiveChange } from './types';

/** Equal messages within this window cause one refetch. Submissions come in bursts at a deadline. */
function getBatchWindowMs({ topic }: LiveChange): number {
  return topic === 'submissions' ? 1500 : 100;
}

/** Refetches a league's queries when the server reports a change in it. */
export function useLiveUpdates(): void {
  const { apiUrl } = useDevice();
  const api = useApi();
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.session?.token);
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (token === undefined || !isOnline || !isInForeground) return;
    const batchTimeouts = new Map<string, ReturnType<typeof setTimeout>>();

    function scheduleRefetch(change: LiveChange): void {
      const batchKey = `${change.leagueId}:${change.topic}`;
      if (batchTimeouts.has(batchKey)) return;
      const timeout = setTimeout(() => {
        batchTimeouts.delete(batchKey);
        void invalidateLeague(queryClient, change.leagueId);
      }, getBatchWindowMs(change));
      batchTimeouts.set(batchKey, timeout);
    }

    const closeConnection = openLiveConnection({
      apiUrl,
      token,
      onReady: () => void queryClient.invalidateQueries(),
      onChange: scheduleRefetch,
      // Some networks block only WebSockets, so an HTTP request decides whether the app is offline.
      onReconnectFailure: () => void Promise.allSettled([unwrap(api.GET('/health'))]),
      onInvalidSession: () => expireSession(token),
    });
    return () => {
      closeConnection();
      batchTimeouts.forEach((timeout) => clearTimeout(timeout));
    };
  }, [api, apiUrl, queryClient, token, isOnline, isInForeground]);
}
