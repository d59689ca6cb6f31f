import { i18n } from '@/i18n';
import { formatDate } from '@/utils/dates';

import type { Member } from './queries';

/** "uno", "otto" and "undici" start with a vowel, which elides the preceding article. */
const ELIDING_DAY_PATTERN = /^(1|8|11) /;

/** "Giocatore · dal 12 settembre 2026" */
export function formatMembership({ role, joinedAt }: Pick<Member, 'role' | 'joinedAt'>): string {
  const date = formatDate(joinedAt);
  const key = ELIDING_DAY_PATTERN.test(date) ? 'members.membershipElided' : 'members.membership';
  return i18n.t(key, { role: i18n.t(`common.roles.${role}`), date });
}

/** "24 attivi", or "23 attivi su 24" when a member is inactive. */
export function formatMemberCount(members: Member[]): string {
  const count = members.filter(({ active }) => active).length;
  const key = count === members.length ? 'members.activeCount' : 'members.activeCountOfTotal';
  return i18n.t(key, { count, total: members.length });
}
