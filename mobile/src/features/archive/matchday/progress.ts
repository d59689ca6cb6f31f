import type { Coupon } from '@/api';
import { i18n } from '@/i18n';

export function countResults(coupon: Coupon): number {
  return coupon.matches.filter((match) => match.result !== null).length;
}

/** "Provvisoria: 4 risultati su 10", or undefined before the first result and once confirmed. */
export function describeProgress(coupon: Coupon): string | undefined {
  const count = countResults(coupon);
  if (coupon.status === 'scored' || count === 0) return undefined;
  return i18n.t('archive.summary.provisional', { count, matchCount: coupon.matches.length });
}
