/** Cup responses for `FakeApi.stub`. The fake draws no cup, so tests supply one as data. */
import type { Schemas } from '@/api';

type Cup = Schemas['CupView'];
type CupRound = Schemas['CupRound'];
type CupTie = Schemas['CupTieView'];

export const CUP_ME = { playerId: 'luca', displayName: 'Luca Ferri' };
export const CUP_OPPONENT = { playerId: 'giulia', displayName: 'Giulia Riva' };

export function buildCupFormat(
  overrides: Partial<Schemas['CupFormat']> = {},
): Schemas['CupFormat'] {
  return {
    admitTopN: 8,
    groupCount: 2,
    groupSize: 4,
    qualifiersPerGroup: 2,
    roundKinds: ['group', 'group', 'group', 'semifinal', 'final'],
    byeCount: 0,
    ...overrides,
  };
}

export function buildCupCoupon(
  overrides: Partial<Schemas['CupCoupon']> = {},
): Schemas['CupCoupon'] {
  return {
    id: 'coupon',
    categoryName: 'Serie A',
    matchday: 6,
    deadline: '2026-10-03T13:00:00Z',
    status: 'scored',
    visible: true,
    ...overrides,
  };
}

/** By default, the group tie that CUP_ME won 7 to 5. */
export function buildCupTie(overrides: Partial<CupTie> = {}): CupTie {
  return {
    tieNo: 1,
    stage: 'group',
    round: 1,
    groupNo: 1,
    couponId: 'coupon',
    slotA: { kind: 'seed', seed: 1 },
    slotB: { kind: 'seed', seed: 2 },
    playerA: CUP_ME.playerId,
    playerB: CUP_OPPONENT.playerId,
    pointsA: 7,
    pointsB: 5,
    winner: CUP_ME.playerId,
    tiebreak: null,
    ...overrides,
  };
}

/** By default, a final that is not yet played. */
export function buildCupFinal(overrides: Partial<CupTie> = {}): CupTie {
  return buildCupTie({
    tieNo: 2,
    stage: 'final',
    round: 2,
    groupNo: null,
    couponId: null,
    slotA: { kind: 'group', groupNo: 1, position: 1 },
    slotB: { kind: 'group', groupNo: 1, position: 2 },
    pointsA: null,
    pointsB: null,
    winner: null,
    ...overrides,
  });
}

/** By default, a cup of two players between its one group round and its final. */
export function buildCup(overrides: Partial<Cup> = {}): Cup {
  const id = 'cup';
  const name = 'Coppa d’inverno';
  const finalRound: CupRound = { round: 2, kind: 'final', coupon: null };
  const emptyRow = { winCount: 0, drawCount: 0, lossCount: 0, tiePoints: 0 };
  return {
    ...buildCupFormat({
      admitTopN: 2,
      groupCount: 1,
      groupSize: 2,
      roundKinds: ['group', 'final'],
    }),
    id,
    name,
    status: 'knockout',
    category: { id: 'category', name: 'Serie A' },
    admitAfterMatchday: 5,
    setupReason: null,
    missingMemberCount: 0,
    currentRound: finalRound,
    awaitedCoupon: null,
    champion: null,
    me: {
      playerId: CUP_ME.playerId,
      progress: 'playing',
      provisionalSeed: null,
      tie: {
        cupId: id,
        cupName: name,
        tieNo: 2,
        round: finalRound,
        opponent: CUP_OPPONENT,
        decided: false,
      },
    },
    candidates: [],
    entrants: [
      { ...CUP_ME, seed: 1, groupNo: 1, progress: 'playing' },
      { ...CUP_OPPONENT, seed: 2, groupNo: 1, progress: 'playing' },
    ],
    groups: [
      {
        groupNo: 1,
        rows: [
          {
            ...emptyRow,
            playerId: CUP_ME.playerId,
            seed: 1,
            winCount: 1,
            couponPoints: 7,
            tiePoints: 3,
          },
          { ...emptyRow, playerId: CUP_OPPONENT.playerId, seed: 2, lossCount: 1, couponPoints: 5 },
        ],
      },
    ],
    rounds: [{ round: 1, kind: 'group', coupon: buildCupCoupon() }, finalRound],
    ties: [buildCupTie(), buildCupFinal()],
    ...overrides,
  };
}
