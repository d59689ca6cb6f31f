import { useEffect } from 'react';
import { create } from 'zustand';

import { useIsInForeground } from '@/api';
import { type LocalNotifications, type NotificationPermission, useDevice } from '@/device';
import { markNotificationPermissionRequested, usePreferencesStore } from '@/store/preferences';

const usePermissionStore = create<{ permission: NotificationPermission | null }>(() => ({
  permission: null,
}));

/** Returns null until the permission is read. It is read again on each return to the foreground. */
export function useNotificationPermission(): NotificationPermission | null {
  const { notifications } = useDevice();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isInForeground) return;
    void notifications
      .getPermission()
      .then((permission) => usePermissionStore.setState({ permission }));
  }, [notifications, isInForeground]);

  return usePermissionStore((state) => state.permission);
}

export async function requestNotificationPermission(
  notifications: LocalNotifications,
): Promise<void> {
  markNotificationPermissionRequested();
  usePermissionStore.setState({ permission: await notifications.requestPermission() });
}

/** Returns a function that shows the system's permission prompt, once for each installation. */
export function useFirstPermissionRequest(): () => void {
  const { notifications } = useDevice();
  return () => {
    const { isLocalReminderEnabled, hasRequestedNotificationPermission } =
      usePreferencesStore.getState();
    if (isLocalReminderEnabled && !hasRequestedNotificationPermission) {
      void requestNotificationPermission(notifications);
    }
  };
}
