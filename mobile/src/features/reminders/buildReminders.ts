import { millisecondsInHour } from 'date-fns/constants';

import type { League } from '@/api';
import type { LocalNotification } from '@/device';
import { i18n } from '@/i18n';
import type { QueuedColumn } from '@/store/columnQueue';
import { formatTime } from '@/utils/dates';

/** Without the exact-alarm permission, Android 12 and later can deliver up to an hour late. */
const REMINDER_LEAD_MS = 2 * millisecondsInHour;

/**
 * Builds a reminder for each open coupon whose column the server lacks. A queued column keeps its
 * reminder, because it is sent only while the app is open.
 */
export function buildReminders(
  leagues: League[],
  queuedColumns: QueuedColumn[],
  serverOffsetMs: number,
): LocalNotification[] {
  return leagues.flatMap((league) =>
    league.openCoupons.flatMap(({ id, matchday, deadline, submitted }) => {
      const isQueued = queuedColumns.some(({ couponId }) => couponId === id);
      const phoneTime = Date.parse(deadline) - REMINDER_LEAD_MS - serverOffsetMs;
      if ((submitted && !isQueued) || phoneTime <= Date.now()) return [];
      return {
        id,
        title: i18n.t('reminders.notification.title', { leagueName: league.name, matchday }),
        body: i18n.t(`reminders.notification.${isQueued ? 'queued' : 'notSubmitted'}`, {
          time: formatTime(deadline),
        }),
        date: new Date(phoneTime),
        data: { leagueId: league.id, couponId: id },
      };
    }),
  );
}
