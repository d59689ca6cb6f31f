import {
  buildCup,
  buildCupCoupon,
  buildCupFinal,
  buildCupTie,
  CUP_ME,
  CUP_OPPONENT,
} from '@/testing/cupData';

import { buildRoundViews, describeTie } from './roundViews';
import type { Cup, CupCoupon } from './types';

function describeTies(overrides: Partial<Cup>): string[] {
  return buildRoundViews(buildCup(overrides)).flatMap((round) => round.ties.map(describeTie));
}

it('names unknown players by their slots', () => {
  const slotB = { kind: 'winner', roundKind: 'semifinal', position: 2 } as const;
  const ties = [buildCupFinal({ playerA: null, playerB: null, slotB })];

  expect(describeTies({ ties })).toEqual(['1° girone A contro Vincente semifinale 2']);
});

it('describes a bye', () => {
  const ties = [buildCupFinal({ playerB: null, slotB: null, winner: CUP_ME.playerId })];

  expect(describeTies({ ties })).toEqual(['Luca Ferri passa il turno']);
});

it('names the winner of a tiebreak', () => {
  const ties = [
    buildCupFinal({ pointsA: 6, pointsB: 6, winner: CUP_OPPONENT.playerId, tiebreak: 'rank' }),
  ];

  expect(describeTies({ ties })[0]).toContain('6 a 6. A parità di punti vince Giulia Riva');
});

it('calls a deleted account a former player', () => {
  const entrants = buildCup().entrants.map((entrant) => ({ ...entrant, displayName: null }));

  expect(describeTies({ entrants, ties: [buildCupTie()] })).toEqual([
    'Ex giocatore contro Ex giocatore, 7 a 5',
  ]);
});

it.each<[Partial<CupCoupon>, boolean]>([
  [{ status: 'open' }, false],
  [{ status: 'closed' }, true],
  [{ status: 'scored', visible: false }, false],
])('with the coupon %j, hasVisibleColumns is %s', (coupon, expected) => {
  const cup = buildCup({ rounds: [{ round: 1, kind: 'group', coupon: buildCupCoupon(coupon) }] });

  expect(buildRoundViews(cup)[0]?.ties[0]?.hasVisibleColumns).toBe(expected);
});
