import type { PlayerReference } from '@/api';
import { i18n } from '@/i18n';
import { formatPlayerName } from '@/utils/labels';

import { formatGroupLetter } from './labels';
import type { Cup, CupRound, CupSlot, CupTie } from './types';

export interface SideView {
  /** Undefined while a placeholder stands for the player. */
  player: PlayerReference | undefined;
  /** The player's name, or the placeholder. */
  label: string;
  points: number | null;
  isOwn: boolean;
  /** Undefined for a draw and for a tie that is not decided. */
  outcome: 'won' | 'lost' | undefined;
}

export interface TieView extends CupTie {
  sideA: SideView;
  /** Null for a bye. */
  sideB: SideView | null;
  isOwn: boolean;
  hasVisibleColumns: boolean;
}

export interface RoundView extends CupRound {
  ties: TieView[];
}

export function getOutcome(
  tie: Pick<CupTie, 'winner'>,
  playerId: string | null,
): SideView['outcome'] {
  if (tie.winner === null) return undefined;
  return tie.winner === playerId ? 'won' : 'lost';
}

function formatSlot(slot: CupSlot): string {
  switch (slot.kind) {
    case 'seed':
      return i18n.t('cups.slots.seed', { seed: slot.seed });
    case 'group':
      return i18n.t('cups.slots.group', {
        position: slot.position,
        letter: formatGroupLetter(slot.groupNo),
      });
    case 'winner':
      return i18n.t('cups.slots.winner', {
        tie: i18n.t(`cups.tieKinds.${slot.roundKind}`, { position: slot.position }).toLowerCase(),
      });
  }
}

function buildTieView(cup: Cup, { coupon }: CupRound, tie: CupTie): TieView {
  function buildSide(slot: CupSlot, playerId: string | null, points: number | null): SideView {
    const player = cup.entrants.find((entrant) => entrant.playerId === playerId);
    return {
      player,
      label: player ? formatPlayerName(player) : formatSlot(slot),
      points,
      isOwn: playerId === cup.me.playerId,
      outcome: getOutcome(tie, playerId),
    };
  }

  const hasBothPlayers = tie.playerA !== null && tie.playerB !== null;
  return {
    ...tie,
    sideA: buildSide(tie.slotA, tie.playerA, tie.pointsA),
    sideB: tie.slotB && buildSide(tie.slotB, tie.playerB, tie.pointsB),
    isOwn: [tie.playerA, tie.playerB].includes(cup.me.playerId),
    hasVisibleColumns:
      hasBothPlayers && coupon !== null && coupon.visible && coupon.status !== 'open',
  };
}

/** Groups the ties of `cup` by round, and resolves their player ids and placeholders to text. */
export function buildRoundViews(cup: Cup): RoundView[] {
  return cup.rounds.map((round) => ({
    ...round,
    ties: cup.ties
      .filter((tie) => tie.round === round.round)
      .map((tie) => buildTieView(cup, round, tie)),
  }));
}

/** "Anna contro Bruno, 7 a 5" */
export function describeTie({ sideA, sideB, pointsA, pointsB, tiebreak }: TieView): string {
  if (sideB === null) return i18n.t('cups.tie.bye', { name: sideA.label });
  const names = i18n.t('cups.tie.label', { nameA: sideA.label, nameB: sideB.label });
  if (pointsA === null || pointsB === null) return names;
  const result = `${names}, ${i18n.t('cups.tie.score', { pointsA, pointsB })}`;
  return tiebreak ? `${result}. ${describeTiebreak(tiebreak, sideA, sideB)}` : result;
}

export function describeTiebreak(
  tiebreak: NonNullable<CupTie['tiebreak']>,
  sideA: SideView,
  sideB: SideView,
): string {
  const winner = sideA.outcome === 'won' ? sideA : sideB;
  return i18n.t(`cups.tiebreakDetails.${tiebreak}`, { name: winner.label });
}
