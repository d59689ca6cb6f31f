import { formatPlayerName } from '@/utils/labels';

import type { RoundView, TieView } from '../roundViews';
import type { Cup } from '../types';

export type ScheduleItem = { key: string } & (
  | { type: 'round'; round: RoundView }
  | { type: 'tie'; tie: TieView }
  | { type: 'rest'; names: string[] }
);

function buildRoundItems(cup: Cup, round: RoundView, isOwnOnly: boolean): ScheduleItem[] {
  const items: ScheduleItem[] = round.ties
    .filter((tie) => tie.isOwn || !isOwnOnly)
    .map((tie) => ({ key: `tie-${tie.tieNo}`, type: 'tie', tie }));

  const playingIds = new Set(round.ties.flatMap((tie) => [tie.playerA, tie.playerB]));
  const names = cup.entrants
    .filter(({ playerId }) => !playingIds.has(playerId))
    .filter(({ playerId }) => playerId === cup.me.playerId || !isOwnOnly)
    .map((entrant) => formatPlayerName(entrant));
  if (round.kind === 'group' && names.length > 0) {
    items.push({ key: `rest-${round.round}`, type: 'rest', names });
  }

  return items.length > 0 ? [{ key: `round-${round.round}`, type: 'round', round }, ...items] : [];
}

/** Flattens `rounds` for a virtualized list: each round's header, its ties, then who rests. */
export function buildScheduleItems(
  cup: Cup,
  rounds: RoundView[],
  isOwnOnly: boolean,
): ScheduleItem[] {
  return rounds.flatMap((round) => buildRoundItems(cup, round, isOwnOnly));
}
