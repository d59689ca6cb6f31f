import { nativeApplicationVersion } from 'expo-application';
import { createContext, use } from 'react';

import { DateTimePicker } from './DateTimePicker';
import { notifications } from './notifications';
import { shareCsv, shareText, shareView } from './sharing';
import type { Device } from './types';

export const nativeDevice: Device = {
  // app.config.ts stops a build in which the variable is not an https URL.
  apiUrl: (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, ''),
  appVersion: nativeApplicationVersion ?? '',
  shareText,
  shareCsv,
  shareView,
  DateTimePicker,
  notifications,
};

export const DeviceContext = createContext(nativeDevice);

export function useDevice(): Device {
  return use(DeviceContext);
}
