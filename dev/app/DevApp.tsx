import Constants from 'expo-constants';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { type Device, DeviceContext, nativeDevice } from '@/device';

import { createBrowserStandIns } from './browser';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

/** The API runs on the computer that serves the bundle, unless an end-to-end test names another. */
function getApiUrl(): string {
  if (Platform.OS === 'web') {
    return window.testApiUrl ?? `http://${window.location.hostname}:${API_PORT}`;
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${API_PORT}`;
}

const device: Device = {
  ...nativeDevice,
  ...(Platform.OS === 'web' ? createBrowserStandIns() : {}),
  apiUrl: getApiUrl(),
  // The native version would be that of Expo Go.
  appVersion: Constants.expoConfig?.version ?? '',
};

const routes = require.context('../../mobile/src/app', true, /\.tsx?$/);

export function DevApp(): ReactElement {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}
