import type { PlayerReference } from '@/api';
import type { IconName, Tone } from '@/components';
import { i18n } from '@/i18n';
import { formatPlayerName } from '@/utils/labels';

import { formatRound } from '../labels';
import type { CupSummary } from '../types';

interface ProgressDescription {
  title: string;
  subtitle?: string;
  tone: Tone;
  /** A description has either an icon or an opponent, whose avatar takes the icon's place. */
  icon?: IconName;
  opponent?: PlayerReference;
}

function describeNextTie({ me: { tie }, currentRound }: CupSummary): ProgressDescription {
  if (tie === null || tie.decided) {
    return { title: i18n.t('cups.me.groupCompleted'), tone: 'accent', icon: 'hourglass-outline' };
  }
  const subtitle = tie.round.round === currentRound?.round ? undefined : formatRound(tie.round);
  if (tie.opponent === null) {
    const title = i18n.t('cups.me.unknownOpponent');
    return { title, subtitle, tone: 'accent', icon: 'help-circle-outline' };
  }
  const title = i18n.t('cups.me.nextOpponent', { name: formatPlayerName(tie.opponent) });
  return { title, subtitle, tone: 'accent', opponent: tie.opponent };
}

export function describeOwnProgress(cup: CupSummary): ProgressDescription {
  const { me, admitTopN } = cup;
  const seed = me.provisionalSeed;
  const subtitle = seed === null ? undefined : i18n.t('cups.me.cut', { seed, count: admitTopN });
  switch (me.progress) {
    case 'unranked':
      return {
        title: i18n.t('cups.me.unranked', { count: admitTopN }),
        tone: 'muted',
        icon: 'podium-outline',
      };
    case 'would_qualify':
      return {
        title: i18n.t('cups.me.wouldQualify'),
        subtitle,
        tone: 'accent',
        icon: 'checkmark-circle-outline',
      };
    case 'would_not_qualify':
      return {
        title: i18n.t('cups.me.wouldNotQualify'),
        subtitle,
        tone: 'warning',
        icon: 'trending-up',
      };
    case 'not_admitted':
      return { title: i18n.t('cups.me.notAdmitted'), tone: 'muted', icon: 'eye-outline' };
    case 'playing':
      return describeNextTie(cup);
    case 'eliminated':
      return {
        title: i18n.t(`cups.me.eliminated.${me.tie?.round.kind ?? 'group'}`),
        tone: 'muted',
        icon: 'exit-outline',
      };
    case 'champion':
      return { title: i18n.t('cups.me.champion'), tone: 'accent', icon: 'sparkles' };
  }
}
