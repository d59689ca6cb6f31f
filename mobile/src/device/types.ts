import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';

export interface DateTimePickerProps {
  /** The accessible name. */
  label: string;
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
  /** Called when Android's dialogs close. On iOS the picker is inline and stays until unmounted. */
  onClose: () => void;
}

/** `blocked` means that the system shows no prompt, so only its settings can grant permission. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export type NotificationData = Record<string, unknown>;

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** When to show the notification, by the phone's clock. */
  date: Date;
  /** Passed to the tap listener. Must be serializable as JSON. */
  data: NotificationData;
}

export interface LocalNotifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Replaces a scheduled notification that has the same `id`. */
  schedule: (notification: LocalNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  /** Also reports the tap that launched the app. Returns a function that removes the listener. */
  addTapListener: (listener: (data: NotificationData) => void) => () => void;
}

/** What the app needs from the phone and from its build. */
export interface Device {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  shareText: (text: string) => Promise<void>;
  /** `content` is bytes, because decoding a response as text drops the BOM that Excel needs. */
  shareCsv: (fileName: string, content: ArrayBuffer) => Promise<void>;
  /** Shares a PNG. The view needs `collapsable={false}` and an opaque background. */
  shareView: (fileName: string, view: RefObject<View | null>) => Promise<void>;
  /** Render it below its field, and only while the user is choosing. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  notifications: LocalNotifications;
}
