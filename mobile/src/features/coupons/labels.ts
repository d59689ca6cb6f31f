import type { Coupon, Match } from '@/api';
import { i18n } from '@/i18n';
import { getServerTime } from '@/store/serverClock';
import { formatRelativeDateTime } from '@/utils/dates';

/** "Serie A · Giornata 18" */
export function formatCouponTitle({ category, matchday }: Coupon): string {
  return i18n.t('coupons.titleWithCategory', { category: category.name, matchday });
}

/** "Inter – Milan" */
export function formatMatch({ homeTeam, awayTeam }: Match): string {
  return i18n.t('common.match', { home: homeTeam.name, away: awayTeam.name });
}

/** "Ricevuta oggi alle 14:32" */
export function formatReceipt(submittedAt: string): string {
  return i18n.t('coupons.status.received', {
    dateTime: formatRelativeDateTime(submittedAt, getServerTime()),
  });
}
