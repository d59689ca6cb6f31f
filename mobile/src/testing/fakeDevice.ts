import {
  type Device,
  type LocalNotification,
  type LocalNotifications,
  nativeDevice,
  type NotificationData,
  type NotificationPermission,
} from '@/device';

class FakeNotifications implements LocalNotifications {
  permission: NotificationPermission = 'requestable';
  /** What the user answers to the system's permission prompt. */
  promptAnswer: NotificationPermission = 'granted';
  promptCount = 0;
  readonly scheduled = new Map<string, LocalNotification>();
  private tapListener?: (data: NotificationData) => void;
  private launchData?: NotificationData;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'requestable') {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async schedule(notification: LocalNotification): Promise<void> {
    this.scheduled.set(notification.id, notification);
  }

  async cancel(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.scheduled.keys()];
  }

  addTapListener(listener: (data: NotificationData) => void): () => void {
    if (this.launchData) listener(this.launchData);
    this.launchData = undefined;
    this.tapListener = listener;
    return () => {
      this.tapListener = undefined;
    };
  }

  /** While the app is not running, the tap is reported at the next launch. */
  tapNotification(id: string): void {
    const notification = this.scheduled.get(id);
    if (!notification) throw new Error(`No scheduled notification has the id ${id}`);
    if (this.tapListener) this.tapListener(notification.data);
    else this.launchData = notification.data;
  }
}

export interface FakeDevice extends Device {
  shareText: jest.MockedFunction<Device['shareText']>;
  shareCsv: jest.MockedFunction<Device['shareCsv']>;
  shareView: jest.MockedFunction<Device['shareView']>;
  notifications: FakeNotifications;
}

export function createFakeDevice(): FakeDevice {
  return {
    ...nativeDevice,
    apiUrl: 'https://api.example.com',
    appVersion: '1.0.0',
    shareText: jest.fn().mockResolvedValue(undefined),
    shareCsv: jest.fn().mockResolvedValue(undefined),
    shareView: jest.fn().mockResolvedValue(undefined),
    notifications: new FakeNotifications(),
  };
}
