import { formatCupOutline, formatCupStage } from '../labels';
import { buildRoundViews, describeTie } from '../roundViews';
import type { Cup } from '../types';

/** Returns a message for the group chat: the format, the current round's ties, or the final. */
export function buildShareText(cup: Cup): string {
  const round = buildRoundViews(cup).at(cup.currentRound ? cup.currentRound.round - 1 : -1);
  const details =
    round && cup.status !== 'setup' ? round.ties.map(describeTie) : [formatCupOutline(cup)];
  return [`🏆 ${cup.name}`, formatCupStage(cup), '', ...details].join('\n');
}
