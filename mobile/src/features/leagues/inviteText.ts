import { createURL } from 'expo-linking';

import { i18n } from '@/i18n';

/** The message has the plain code too, because the link works only where the app is installed. */
export function buildInviteText(leagueName: string, inviteCode: string): string {
  const link = createURL(`join/${inviteCode}`);
  return i18n.t('leagues.inviteText', { leagueName, inviteCode, link });
}
