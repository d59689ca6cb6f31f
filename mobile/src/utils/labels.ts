import type { Match, MatchResult, PlayerReference } from '@/api/types';
import { i18n } from '@/i18n';

import { formatList } from './text';

const MAX_NAME_COUNT = 2;

/** "Serie A · 8 gen". Skips the labels that are absent, empty or `false`. */
export function joinLabels(
  labels: (string | false | null | undefined)[],
  separator = ' · ',
): string {
  return labels.filter(Boolean).join(separator);
}

/** "Giulia Riva", "Luca Ferri (tu)", or "Ex giocatore" for a deleted account. */
export function formatPlayerName({ displayName }: PlayerReference, { isOwn = false } = {}): string {
  const name = displayName ?? i18n.t('common.formerPlayer');
  return isOwn ? `${name} ${i18n.t('common.you')}` : name;
}

/** "Giulia Riva e Marco Sala", or "Giulia Riva e altri 3". */
export function formatPlayerNames(players: PlayerReference[]): string {
  return formatList(
    players.map((player) => formatPlayerName(player)),
    MAX_NAME_COUNT,
  );
}

/** "Inter – Milan" */
export function formatMatch({ homeTeam, awayTeam }: Match): string {
  return i18n.t('common.match', { home: homeTeam.name, away: awayTeam.name });
}

/** "Serie A · Giornata 18" */
export function formatCouponTitle(categoryName: string, matchday: number): string {
  return joinLabels([categoryName, i18n.t('common.matchday', { matchday })]);
}

/** "1", "X", "2", "Nulla" or "Rinviata" */
export function formatResult(result: MatchResult | 'postponed'): string {
  return result === 'void' || result === 'postponed' ? i18n.t(`common.${result}`) : result;
}
