import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { DeviceContext } from '@/device';
import { selectLeague, startSession } from '@/store/session';

import { createSession, type FakeApi } from '../../../dev/fake-api';
import { createFakeDevice, type FakeDevice } from './fakeDevice';

const ROUTES_DIRECTORY = path.join(__dirname, '../app');

interface AppOptions {
  fakeApi: FakeApi;
  /** A FakePlayer, or `{ userId }` for no open league. Without it, the stored session applies. */
  signedInAs?: { userId: string; leagueId?: string };
  device?: FakeDevice;
}

export interface RenderedApp {
  device: FakeDevice;
  getPathname: () => string;
  getSearchParams: () => Record<string, string | string[]>;
  /** Unmounts the app and launches it again with only what AsyncStorage holds. */
  restart: () => Promise<RenderedApp>;
}

configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => AsyncStorage.clear());

/** Launches the real app at `url` against `fakeApi`, and waits for its first screen. */
export async function renderApp(
  url: string,
  { fakeApi, signedInAs, device = createFakeDevice() }: AppOptions,
): Promise<RenderedApp> {
  Object.assign(globalThis, {
    fetch: fakeApi.fetch,
    WebSocket: jest.fn((socketUrl: string) => fakeApi.live.openSocket(socketUrl)),
    // The app runs on real timers, so the countdown and retries update it outside `act`.
    IS_REACT_ACT_ENVIRONMENT: false,
  });
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  // With microtasks instead of timers, an awaited `act` also covers the refetches that it causes.
  notifyManager.setScheduler(queueMicrotask);

  if (signedInAs) {
    const { userId, leagueId = null } = signedInAs;
    startSession({ userId, token: createSession(fakeApi.state, userId) });
    selectLeague(leagueId);
  }

  const { getPathname, getSearchParams } = renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>,
  });
  // renderRouter switches to fake timers.
  jest.useRealTimers();
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  await waitFor(() => screen.getAllByTestId('screen'));

  async function restart(): Promise<RenderedApp> {
    screen.unmount();
    return renderApp('/', { fakeApi, device });
  }

  return { device, getPathname, getSearchParams, restart };
}
