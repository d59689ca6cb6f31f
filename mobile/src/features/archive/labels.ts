import type { Coupon } from '@/api';
import { i18n } from '@/i18n';

const ABBREVIATION_LENGTH = 3;

/** "Migliore di giornata", or "In testa" until the results are confirmed. */
export function getBestOfDayTitle(status: Coupon['status'], playerCount: number): string {
  return status === 'scored'
    ? i18n.t('archive.summary.best', { count: playerCount })
    : i18n.t('archive.summary.leading');
}

/** "MIL" for "Milan". A prefix shorter than the abbreviation, as in "A.C. Milan", is skipped. */
export function abbreviateTeamName(name: string): string {
  const word = name.split(/[\s.'’-]+/).find(({ length }) => length >= ABBREVIATION_LENGTH) ?? name;
  return Array.from(word).slice(0, ABBREVIATION_LENGTH).join('').toUpperCase();
}
