import type { IconName } from '@/components';
import { i18n } from '@/i18n';

import type { Member, MemberUpdate } from './queries';

export const MEMBER_ACTIONS = {
  promote: { update: { role: 'organizer' }, icon: 'key-outline', destructive: false },
  demote: { update: { role: 'player' }, icon: 'person-outline', destructive: false },
  demoteSelf: { update: { role: 'player' }, icon: 'person-outline', destructive: true },
  remove: { update: { active: false }, icon: 'person-remove-outline', destructive: true },
  readmit: { update: { active: true }, icon: 'person-add-outline', destructive: false },
} satisfies Record<string, { update: MemberUpdate; icon: IconName; destructive: boolean }>;

export type MemberAction = keyof typeof MEMBER_ACTIONS;

export function listMemberActions(member: Member, ownPlayerId: string): MemberAction[] {
  if (member.playerId === ownPlayerId) return ['demoteSelf'];
  if (!member.active) return ['readmit'];
  return [member.role === 'organizer' ? 'demote' : 'promote', 'remove'];
}

/** Returns why the server would refuse `action`, so that the menu says it in advance. */
export function getDisabledReason(
  action: MemberAction,
  member: Member,
  organizerCount: number,
): string | undefined {
  if (action === 'demoteSelf' && organizerCount === 1) return i18n.t('errors.last_organizer');
  if (action === 'readmit' && !member.removed) return i18n.t('errors.member_left');
  return undefined;
}
