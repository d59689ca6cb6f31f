import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnectivityMonitor, useIsOnline } from '@/api/connectivity';
import { useLiveUpdates } from '@/api/useLiveUpdates';
import { usePendingLogoutSender } from '@/api/usePendingLogoutSender';
import { useAnnouncement } from '@/components';
import { ColumnQueueSender } from '@/features/coupons/queue/ColumnQueueSender';
import { useReminderNavigation } from '@/features/reminders/useReminderNavigation';
import { useReminderScheduler } from '@/features/reminders/useReminderScheduler';

/** Runs the work that belongs to no screen. It draws nothing, so its updates are cheap. */
export function AppServices(): ReactElement {
  const { t } = useTranslation();
  // Every mounted screen has its own offline banner, so the banner would announce this repeatedly.
  useAnnouncement(useIsOnline() ? undefined : t('offline.banner'));
  useConnectivityMonitor();
  useLiveUpdates();
  usePendingLogoutSender();
  useReminderScheduler();
  useReminderNavigation();
  return <ColumnQueueSender />;
}
