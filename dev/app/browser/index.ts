import type { Device } from '@/device';

import { DateTimeInput } from './DateTimeInput';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFontScaleSetter } from './fontScale';
import { downloadCsv, downloadView, showSharedText } from './sharing';

declare global {
  interface Window {
    /** Set by the end-to-end harness, whose servers run on free ports. */
    testApiUrl?: string;
    /** Lets a test, or a developer in the console, read and tap the scheduled notifications. */
    fakeNotifications: FakeNotifications;
    setFontScale: (fontScale: number) => void;
  }
}

export function createBrowserStandIns(): Omit<Device, 'apiUrl' | 'appVersion'> {
  window.fakeNotifications = createFakeNotifications();
  window.setFontScale = createFontScaleSetter();
  return {
    shareText: showSharedText,
    shareCsv: downloadCsv,
    shareView: downloadView,
    DateTimePicker: DateTimeInput,
    notifications: window.fakeNotifications,
  };
}
