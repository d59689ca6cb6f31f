import type { ReactElement } from 'react';

import { useConnectivityMonitor } from '@/api/connectivity';
import { useLiveUpdates } from '@/api/useLiveUpdates';
import { ColumnQueueSender } from '@/features/coupons/queue/ColumnQueueSender';
import { useReminderNavigation, useReminderScheduler } from '@/features/reminders';

/** Runs the work that belongs to no screen. It draws nothing, so its updates are cheap. */
export function AppServices(): ReactElement {
  useConnectivityMonitor();
  useLiveUpdates();
  useReminderScheduler();
  useReminderNavigation();
  return <ColumnQueueSender />;
}
