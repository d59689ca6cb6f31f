import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { computeBackoffDelay, retryWithBackoff } from './backoff';
import { type ApiClient, unwrap, useApi } from './client';

// NetInfo's own reachability test polls a Google address. The app probes its own server instead.
configure({ reachabilityShouldRun: () => false });

/** Returns false from a failed request or a lost network until the server's next response. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** If the app is offline, checks the server now instead of at the next scheduled probe. */
export function probeServer(api: ApiClient): void {
  if (!onlineManager.isOnline()) void Promise.allSettled([api.GET('/health')]);
}

/** Tracks the network and the app state, and probes the server with backoff while offline. */
export function useConnectivityMonitor(): void {
  const api = useApi();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      // iOS reports "inactive" under system dialogs, while the app is still visible.
      focusManager.setFocused(status !== 'background');
      if (status === 'active') probeServer(api);
    });
    const removeNetworkListener = addEventListener(({ isConnected }) => {
      if (isConnected === false) onlineManager.setOnline(false);
      else probeServer(api);
    });
    return () => {
      appStateSubscription.remove();
      removeNetworkListener();
    };
  }, [api]);

  useEffect(() => {
    if (isOnline || !isInForeground) return;
    return retryWithBackoff(() => unwrap(api.GET('/health')), computeBackoffDelay(1));
  }, [api, isOnline, isInForeground]);
}
