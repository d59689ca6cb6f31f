import { randomUUID } from 'node:crypto';

import { secondsInDay } from 'date-fns/constants';

import type { Coupon, MatchResult, Sign } from '@/api/types';

import { FakeApi } from './FakeApi';
import { createUser } from './resources/accounts';
import { findOrCreateCategory } from './resources/categories';
import { createLeague, createPlayer } from './resources/leagues';
import { buildMatches } from './resources/publishing';
import type { FakeColumn, FakeLeague, FakePlayer, FakeUser } from './state';

export const TEST_PASSWORD = 'forza-tredici';

const DEFAULT_MATCHES: [string, string][] = [
  ['Inter', 'Milan'],
  ['Napoli', 'Juventus'],
  ['Roma', 'Lazio'],
];

export interface LeagueFixture {
  fakeApi: FakeApi;
  league: FakeLeague;
  organizer: FakePlayer;
  player: FakePlayer;
}

type LeagueContext = Pick<LeagueFixture, 'fakeApi' | 'league'>;

interface CouponOptions extends Partial<Pick<Coupon, 'status' | 'matchday' | 'deadline'>> {
  categoryName?: string;
  /** Home and away team names. Missing teams are created. */
  matches?: [string, string][];
  /** In match order. */
  results?: (MatchResult | 'postponed' | null)[];
}

/** "Luca Ferri" gets the address luca.ferri@example.com and TEST_PASSWORD. */
export function addUser({ state }: FakeApi, displayName: string): FakeUser {
  const email = `${displayName.toLowerCase().replace(/\W+/g, '.')}@example.com`;
  return createUser(state, { displayName, email, password: TEST_PASSWORD });
}

/** Adds a user who joined the league a year ago, unless `overrides` says otherwise. */
export function addPlayer(
  { fakeApi, league }: LeagueContext,
  displayName: string,
  overrides: Partial<FakePlayer> = {},
): FakePlayer {
  return createPlayer(fakeApi.state, {
    leagueId: league.id,
    userId: overrides.userId ?? addUser(fakeApi, displayName).id,
    joinedAt: fakeApi.state.getTimestamp(-365 * secondsInDay),
    ...overrides,
  });
}

export function addLeague({ state }: FakeApi, name: string): FakeLeague {
  return createLeague(state, name);
}

/** By default: the next matchday of "Serie A", open for one more day, with three matches. */
export function addCoupon(
  { fakeApi: { state }, league }: LeagueContext,
  options: CouponOptions = {},
): Coupon {
  const {
    status = 'open',
    categoryName = 'Serie A',
    matches = DEFAULT_MATCHES,
    results = [],
  } = options;
  const isPastDeadline = status === 'closed' || status === 'scored';
  const matchInputs = matches.map(([homeTeamName, awayTeamName]) => ({
    homeTeamName,
    awayTeamName,
  }));
  const coupon: Coupon = {
    id: randomUUID(),
    leagueId: league.id,
    category: findOrCreateCategory(league, categoryName),
    matchday: options.matchday ?? state.coupons.length + 1,
    status,
    deadline: options.deadline ?? state.getTimestamp(isPastDeadline ? -secondsInDay : secondsInDay),
    hasDiscardedColumns: false,
    publishedAt: status === 'draft' ? null : state.getTimestamp(-2 * secondsInDay),
    matches: buildMatches(league, matchInputs).map((match, index) => {
      const result = results[index] ?? null;
      return result === 'postponed'
        ? { ...match, result: 'void', postponed: true }
        : { ...match, result };
    }),
  };
  state.coupons.push(coupon);
  return coupon;
}

/** Pass `{ submittedAt: null }` as `overrides` for a carried-over column. */
export function addColumn(
  { fakeApi: { state } }: LeagueContext,
  coupon: Coupon,
  { playerId }: FakePlayer,
  signs: Sign[],
  overrides: Partial<FakeColumn> = {},
): FakeColumn {
  const submittedAt = coupon.publishedAt;
  const column = {
    couponId: coupon.id,
    playerId,
    signs,
    submittedAt,
    editedAt: submittedAt,
    rank: null,
    ...overrides,
  };
  state.columns.push(column);
  return column;
}

/** A new FakeApi with the league "Bar dello Sport", organizer Giulia Riva and player Luca Ferri. */
export function createLeagueFixture(): LeagueFixture {
  const fakeApi = new FakeApi();
  const context = { fakeApi, league: addLeague(fakeApi, 'Bar dello Sport') };
  return {
    ...context,
    organizer: addPlayer(context, 'Giulia Riva', { role: 'organizer' }),
    player: addPlayer(context, 'Luca Ferri'),
  };
}
