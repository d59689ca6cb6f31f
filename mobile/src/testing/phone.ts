import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener, NetInfoStateType } from '@react-native-community/netinfo';
import { act, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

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

/** Waits until the persisted query cache, whose writes are throttled, contains `text`. */
export async function waitForPersistedCache(text: string): Promise<void> {
  await waitFor(async () => expect(await AsyncStorage.getItem('query-cache')).toContain(text));
}

const readRealTime = Date.now;

afterEach(() => {
  Date.now = readRealTime;
});

/** Moves the clocks of both the phone and the fake server. Timers are not affected. */
export function skipTime(seconds: number): void {
  const readPreviousTime = Date.now;
  Date.now = () => readPreviousTime() + seconds * 1000;
}
