import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener, NetInfoStateType } from '@react-native-community/netinfo';
import { act, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { useSessionStore } from '@/store/session';

import type { FakeApi } from '../../../dev/fake-api';

/** Takes the phone off the network. */
export async function goOffline(fakeApi: FakeApi): Promise<void> {
  const listener = jest.mocked(addEventListener).mock.lastCall?.[0];
  await act(async () => {
    fakeApi.disconnect();
    listener?.({
      type: NetInfoStateType.none,
      isConnected: false,
      isInternetReachable: false,
      details: null,
    });
  });
}

export async function goOnline(fakeApi: FakeApi): Promise<void> {
  const listener = jest.mocked(addEventListener).mock.lastCall?.[0];
  await act(async () => {
    fakeApi.reconnect();
    listener?.({
      type: NetInfoStateType.other,
      isConnected: true,
      isInternetReachable: true,
      details: { isConnectionExpensive: false },
    });
  });
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  await act(async () => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (eventName === 'change') listener(status);
    }
  });
}

/**
 * Waits until the signed-in user's persisted cache contains `text`. Writes are throttled, so the
 * stored cache can still be that of the previous test.
 */
export async function waitForPersistedCache(text: string): Promise<void> {
  await waitFor(async () => {
    const storedCache = await AsyncStorage.getItem('query-cache');
    expect(storedCache).toContain(useSessionStore.getState().session?.userId);
    expect(storedCache).toContain(text);
  });
}

/** Moves the phone's and the fake server's clocks for the rest of the file. No timer fires. */
export function skipTime(seconds: number): void {
  const readPreviousTime = Date.now;
  Date.now = () => readPreviousTime() + seconds * 1000;
}
