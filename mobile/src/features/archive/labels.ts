import type { Coupon, MatchResult } from '@/api';
import { i18n } from '@/i18n';

const ABBREVIATION_LENGTH = 3;

/** "Migliore di giornata", or "In testa" until the results are confirmed. */
export function getBestOfDayTitle(status: Coupon['status'], playerCount: number): string {
  return status === 'scored'
    ? i18n.t('archive.summary.best', { count: playerCount })
    : i18n.t('archive.summary.leading');
}

/** "1", "X", "2", "Nulla" or "Rinviata" */
export function formatResult(result: MatchResult | 'postponed'): string {
  return result === 'void' || result === 'postponed' ? i18n.t(`common.${result}`) : result;
}

/** "MIL" for "Milan". A prefix shorter than the abbreviation, as in "A.C. Milan", is skipped. */
export function abbreviateTeamName(name: string): string {
  const word = name.split(/[\s.'’-]+/).find(({ length }) => length >= ABBREVIATION_LENGTH) ?? name;
  return Array.from(word).slice(0, ABBREVIATION_LENGTH).join('').toUpperCase();
}
