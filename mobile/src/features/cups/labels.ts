import { i18n } from '@/i18n';
import { formatPlayerName, joinLabels } from '@/utils/labels';
import { formatList } from '@/utils/text';

import type { CupFormat, CupRound, CupSummary } from './types';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** "A" to "Z", then "AA". */
export function formatGroupLetter(groupNo: number): string {
  const index = groupNo - 1;
  const prefix = ALPHABET.charAt(Math.floor(index / ALPHABET.length) - 1);
  return prefix + ALPHABET.charAt(index % ALPHABET.length);
}

export function formatGroupName(groupNo: number): string {
  return i18n.t('cups.group', { letter: formatGroupLetter(groupNo) });
}

/** "2° turno" or "Semifinali" */
export function formatRoundName({ kind, round }: CupRound): string {
  return kind === 'group'
    ? i18n.t('cups.groupRound', { round })
    : i18n.t(`cups.roundKinds.${kind}`);
}

export function formatRoundMatchday({ coupon }: CupRound): string {
  return coupon
    ? i18n.t('common.matchday', { matchday: coupon.matchday })
    : i18n.t('cups.unassignedMatchday');
}

/** "Semifinali · Giornata 19" */
export function formatRound(round: CupRound): string {
  return joinLabels([formatRoundName(round), formatRoundMatchday(round)]);
}

/** Returns what happens next in `cup`, or who won it. */
export function formatCupStage(cup: CupSummary): string {
  if (cup.champion) return i18n.t('cups.championNamed', { name: formatPlayerName(cup.champion) });
  if (cup.currentRound) return formatRound(cup.currentRound);
  return i18n.t('cups.startsAfter', { matchday: cup.admitAfterMatchday });
}

/** "8 ammessi · 2 gironi da 4 · 3 turni, semifinali e finale" */
export function formatCupOutline(format: CupFormat): string {
  const knockoutNames = format.roundKinds
    .filter((kind) => kind !== 'group')
    .map((kind) => i18n.t(`cups.roundKinds.${kind}`).toLowerCase());
  const groupRoundCount = format.roundKinds.length - knockoutNames.length;
  return joinLabels([
    i18n.t('cups.outline.entrants', { count: format.admitTopN }),
    i18n.t('cups.outline.groups', { count: format.groupCount, size: format.groupSize }),
    formatList([i18n.t('cups.outline.rounds', { count: groupRoundCount }), ...knockoutNames]),
  ]);
}
