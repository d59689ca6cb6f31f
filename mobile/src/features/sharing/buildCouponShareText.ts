import type { Coupon } from '@/api';
import { i18n } from '@/i18n';
import { formatLongDateTime } from '@/utils/dates';
import { formatCouponTitle, formatMatch } from '@/utils/labels';

/** Builds the message that announces a published coupon in a group chat. It holds no picks. */
export function buildCouponShareText(coupon: Coupon, leagueName: string): string {
  return [
    i18n.t('coupons.share.heading', { leagueName }),
    formatCouponTitle(coupon.category.name, coupon.matchday),
    '',
    ...coupon.matches.map((match, index) => `${index + 1}. ${formatMatch(match)}`),
    '',
    i18n.t('coupons.share.deadline', {
      dateTime: formatLongDateTime(coupon.deadline).toLowerCase(),
    }),
    i18n.t('coupons.share.footer'),
  ].join('\n');
}
