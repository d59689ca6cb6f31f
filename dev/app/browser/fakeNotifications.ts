import type {
  LocalNotification,
  LocalNotifications,
  NotificationData,
  NotificationPermission,
} from '@/device';

export interface FakeNotifications extends LocalNotifications {
  listScheduled: () => LocalNotification[];
  tap: (id: string) => void;
}

/** Keeps notifications in memory and grants permission when asked. */
export function createFakeNotifications(): FakeNotifications {
  const notificationsById = new Map<string, LocalNotification>();
  const tapListeners = new Set<(data: NotificationData) => void>();
  let permission: NotificationPermission = 'requestable';

  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = 'granted';
      return permission;
    },
    async schedule(notification) {
      notificationsById.set(notification.id, notification);
    },
    async cancel(id) {
      notificationsById.delete(id);
    },
    listScheduledIds: async () => [...notificationsById.keys()],
    addTapListener(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    listScheduled: () => [...notificationsById.values()],
    tap(id) {
      const notification = notificationsById.get(id);
      if (!notification) throw new Error(`No notification is scheduled with id "${id}".`);
      tapListeners.forEach((listener) => listener(notification.data));
    },
  };
}
