// Responses for the routes that the fake API does not derive from its state.
import type { Schemas } from '@/api';

type StandingRow = Schemas['StandingRow'];

export function buildStandingRow(
  rank: number,
  displayName: string,
  points: number,
  overrides: Partial<StandingRow> = {},
): StandingRow {
  return {
    playerId: displayName.toLowerCase().replaceAll(' ', '-'),
    displayName,
    active: true,
    rank,
    points,
    onTimeCount: 2,
    exactCount: 0,
    decidedByOnTimeCount: false,
    rankChange: 0,
    ...overrides,
  };
}

export function buildStandings(
  overrides: Partial<Schemas['StandingsView']> = {},
): Schemas['StandingsView'] {
  return {
    rows: [buildStandingRow(1, 'Giulia Riva', 10), buildStandingRow(2, 'Marco Sala', 9)],
    scoredCouponCount: 2,
    categories: [{ id: 'serie-a', name: 'Serie A' }],
    position: null,
    ...overrides,
  };
}

export function buildPlayerMatchday(
  overrides: Partial<Schemas['PlayerMatchday']> = {},
): Schemas['PlayerMatchday'] {
  return {
    couponId: 'coupon-1',
    categoryName: 'Serie A',
    matchday: 1,
    status: 'scored',
    deadline: '2026-09-12T13:00:00Z',
    matchCount: 2,
    hidden: false,
    picks: [
      { sign: '1', outcome: 'correct' },
      { sign: 'X', outcome: 'wrong' },
    ],
    points: 1,
    rank: 2,
    carriedOver: false,
    ...overrides,
  };
}

export function buildArchiveEntry(
  overrides: Partial<Schemas['ArchiveEntry']> = {},
): Schemas['ArchiveEntry'] {
  return {
    ...buildPlayerMatchday(),
    bestPoints: 2,
    bestPlayers: [{ playerId: 'giulia-riva', displayName: 'Giulia Riva' }],
    ...overrides,
  };
}

export function buildPastSeason(
  overrides: Partial<Schemas['PastSeason']> = {},
): Schemas['PastSeason'] {
  return {
    id: 'past-season',
    name: '2025/26',
    startedAt: '2025-08-20T10:00:00Z',
    endedAt: '2026-06-01T10:00:00Z',
    podium: buildStandings().rows,
    cupWinners: [],
    ...overrides,
  };
}

export function buildSeasonOverview(
  overrides: Partial<Schemas['SeasonOverview']> = {},
): Schemas['SeasonOverview'] {
  return {
    current: {
      id: 'current-season',
      name: '2026/27',
      startedAt: '2026-06-01T10:00:00Z',
      endedAt: null,
    },
    past: [buildPastSeason()],
    suggestedName: '2027/28',
    blocker: null,
    ...overrides,
  };
}
