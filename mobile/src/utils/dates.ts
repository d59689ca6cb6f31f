import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { it } from 'date-fns/locale/it';

import { i18n } from '@/i18n';

import { capitalizeFirstLetter } from './text';

/** A Date, an ISO 8601 string or epoch milliseconds. Output is in the phone's time zone. */
type DateInput = Date | string | number;

interface CountdownParts {
  days: number;
  hours: number;
  minutes: number;
  seconds: number;
}

const DAYS_IN_WEEK = 7;

function formatInItalian(date: DateInput, pattern: string): string {
  return format(date, pattern, { locale: it });
}

/** "15:00" */
export function formatTime(date: DateInput): string {
  return formatInItalian(date, 'HH:mm');
}

/** "16 gennaio 2027" */
export function formatDate(date: DateInput): string {
  return formatInItalian(date, 'd MMMM yyyy');
}

/** "16 gen" */
export function formatShortDate(date: DateInput): string {
  return formatInItalian(date, 'd MMM');
}

/** "16 gen, 15:00" */
export function formatShortDateTime(date: DateInput): string {
  return formatInItalian(date, 'd MMM, HH:mm');
}

/** "Sabato 16 gennaio, 15:00" */
export function formatLongDateTime(date: DateInput): string {
  return capitalizeFirstLetter(formatInItalian(date, 'EEEE d MMMM, HH:mm'));
}

/**
 * "ieri", "oggi", "domani", "sabato" within the coming week, otherwise "sabato 16 gennaio".
 * Every form can follow a verb without an article.
 */
export function formatRelativeDay(date: DateInput, now: DateInput): string {
  const dayOffset = differenceInCalendarDays(date, now);
  if (dayOffset === -1) return i18n.t('common.dates.yesterday');
  if (dayOffset === 0) return i18n.t('common.dates.today');
  if (dayOffset === 1) return i18n.t('common.dates.tomorrow');
  if (dayOffset > 1 && dayOffset < DAYS_IN_WEEK) return formatInItalian(date, 'EEEE');
  return formatInItalian(date, isSameYear(date, now) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}

/** "domani alle 15:00" */
export function formatRelativeDateTime(date: DateInput, now: DateInput): string {
  return i18n.t('common.dates.dayAtTime', {
    day: formatRelativeDay(date, now),
    time: formatTime(date),
  });
}

/** "alle 14:32" on the same day, otherwise "ieri alle 14:32". */
export function formatDataAge(updatedAt: DateInput, now: DateInput): string {
  return isSameDay(updatedAt, now)
    ? i18n.t('common.dates.atTime', { time: formatTime(updatedAt) })
    : formatRelativeDateTime(updatedAt, now);
}

/** Splits the time left until `deadline`. Every part is 0 from the deadline on. */
export function getCountdownParts(deadline: DateInput, now: DateInput): CountdownParts {
  const totalSeconds = Math.max(0, differenceInSeconds(deadline, now, { roundingMethod: 'ceil' }));
  return {
    days: Math.floor(totalSeconds / secondsInDay),
    hours: Math.floor((totalSeconds % secondsInDay) / secondsInHour),
    minutes: Math.floor((totalSeconds % secondsInHour) / secondsInMinute),
    seconds: totalSeconds % secondsInMinute,
  };
}
