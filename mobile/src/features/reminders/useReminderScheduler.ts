import { useEffect, useRef } from 'react';

import { type LocalNotification, type LocalNotifications, useDevice } from '@/device';
import { useLeaguesQuery } from '@/features/shell';
import { useQueuedColumns } from '@/store/columnQueue';
import { usePreferencesStore } from '@/store/preferences';
import { useServerClockStore } from '@/store/serverClock';
import { useUserId } from '@/store/session';

import { buildReminders } from './buildReminders';
import { useNotificationPermission } from './permission';

async function replaceScheduledReminders(
  notifications: LocalNotifications,
  reminders: LocalNotification[],
): Promise<void> {
  const scheduledIds = await notifications.listScheduledIds();
  const obsoleteIds = scheduledIds.filter(
    (id) => !reminders.some((reminder) => reminder.id === id),
  );
  await Promise.all([
    ...obsoleteIds.map((id) => notifications.cancel(id)),
    ...reminders.map((reminder) => notifications.schedule(reminder)),
  ]);
}

/** Keeps the phone's scheduled notifications equal to what the user's open coupons call for. */
export function useReminderScheduler(): void {
  const { notifications } = useDevice();
  const userId = useUserId();
  const leagues = useLeaguesQuery().data;
  const queuedColumns = useQueuedColumns(userId);
  const serverOffsetMs = useServerClockStore((state) => state.offsetMs);
  const isEnabled = usePreferencesStore((state) => state.isLocalReminderEnabled);
  const permission = useNotificationPermission();
  const lastUpdate = useRef(Promise.resolve());

  useEffect(() => {
    // Updates run one at a time, so an earlier one cannot schedule what a later one cancelled.
    function enqueueUpdate(reminders: LocalNotification[]): void {
      lastUpdate.current = Promise.allSettled([lastUpdate.current]).then(() =>
        replaceScheduledReminders(notifications, reminders),
      );
    }

    if (userId === undefined || !isEnabled) enqueueUpdate([]);
    else if (leagues && permission === 'granted') {
      enqueueUpdate(buildReminders(leagues, queuedColumns, serverOffsetMs));
    }
  }, [notifications, userId, leagues, queuedColumns, serverOffsetMs, isEnabled, permission]);
}
