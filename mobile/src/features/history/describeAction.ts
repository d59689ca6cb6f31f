import { i18n } from '@/i18n';
import { formatPlayerName } from '@/utils/labels';

import type { AuditEvent } from './queries';

/** "ha rimosso Zio Nino dalla lega": the text that follows the actor's name. */
export function describeAction({ kind, actor, subject, details }: AuditEvent): string {
  if (kind === 'member_demoted' && subject?.playerId === actor.playerId) {
    return i18n.t('history.selfDemotion');
  }
  if (details.oldResult === 'postponed') return i18n.t('history.lateResult');
  return i18n.t(`history.events.${kind}`, {
    subject: subject ? formatPlayerName(subject) : '',
    seasonName: details.seasonName ?? '',
  });
}
