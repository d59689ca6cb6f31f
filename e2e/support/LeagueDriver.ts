import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import type { Category, Column, Coupon, MatchResult, Schemas, Sign } from '@/api/types';

import { parseResponse } from './apiClient';
import type { ApiDriver, TestUser } from './ApiDriver';

interface League {
  id: string;
  name: string;
  inviteCode: string;
  categoryId: string;
}

interface CouponOptions {
  /** Default: the one after the last that this driver created. */
  matchday?: number;
  /** Default: 24 hours after the server's time. */
  deadline?: Date;
  categoryId?: string;
  matches?: [homeTeamName: string, awayTeamName: string][];
}

type CupOptions = Pick<Schemas['CupInput'], 'groupCount' | 'groupSize'> &
  Partial<Schemas['CupInput']>;

type Result = MatchResult | 'postponed';

const DEFAULT_MATCHES: [string, string][] = [
  ['Inter', 'Milan'],
  ['Roma', 'Lazio'],
  ['Napoli', 'Juventus'],
];

function getMatchId(coupon: Coupon, index: number): string {
  const match = coupon.matches[index];
  if (!match) throw new Error(`Coupon ${coupon.id} has no match at index ${index}.`);
  return match.id;
}

function buildResultInput(coupon: Coupon, index: number, result: Result): Schemas['ResultInput'] {
  const postponed = result === 'postponed';
  return { matchId: getMatchId(coupon, index), result: postponed ? 'void' : result, postponed };
}

/** Returns "Casa 1" against "Ospite 1", and so on up to `count`. */
export function buildMatches(count: number): [string, string][] {
  return Array.from({ length: count }, (_, index) => [`Casa ${index + 1}`, `Ospite ${index + 1}`]);
}

/** Arranges a league's data through the real API. Every method throws if the server refuses. */
export class LeagueDriver implements League {
  readonly id: string;
  readonly name: string;
  readonly inviteCode: string;
  readonly categoryId: string;
  private lastMatchday = 0;

  constructor(
    private readonly api: ApiDriver,
    readonly organizer: TestUser,
    league: League,
  ) {
    this.id = league.id;
    this.name = league.name;
    this.inviteCode = league.inviteCode;
    this.categoryId = league.categoryId;
  }

  /** Creates a user and makes them a member. They see only the coupons published afterwards. */
  async addPlayer(displayName: string): Promise<TestUser> {
    const user = await this.api.createUser(displayName);
    await this.joinLeague(user);
    return user;
  }

  async joinLeague(user: TestUser): Promise<void> {
    await parseResponse(user.client.POST('/leagues/join', { body: { code: this.inviteCode } }));
  }

  async getPlayerId({ displayName }: Pick<TestUser, 'displayName'>): Promise<string> {
    const params = { query: { leagueId: this.id } };
    const members = await parseResponse(this.organizer.client.GET('/members', { params }));
    const member = members.find((candidate) => candidate.displayName === displayName);
    if (!member) throw new Error(`League "${this.name}" has no member named "${displayName}".`);
    return member.playerId;
  }

  async updateMember(user: TestUser, body: Schemas['MemberUpdate']): Promise<void> {
    const params = { path: { playerId: await this.getPlayerId(user) } };
    await parseResponse(this.organizer.client.PATCH('/members/{playerId}', { params, body }));
  }

  async createCategory(name: string): Promise<Category> {
    const body = { leagueId: this.id, name };
    return parseResponse(this.organizer.client.POST('/categories', { body }));
  }

  /** By default the cup admits after matchday 1, and two players of each group qualify. */
  async createCup(options: CupOptions): Promise<Schemas['CupView']> {
    const body = {
      leagueId: this.id,
      categoryId: this.categoryId,
      name: 'Coppa d’inverno',
      admitAfterMatchday: 1,
      admitTopN: options.groupCount * options.groupSize,
      qualifiersPerGroup: 2,
      ...options,
    };
    return parseResponse(this.organizer.client.POST('/cups', { body }));
  }

  async createDraft(options: CouponOptions = {}): Promise<Coupon> {
    const { matchday, categoryId = this.categoryId, matches = DEFAULT_MATCHES } = options;
    const deadline = options.deadline ?? addHours(await this.api.getServerTime(), 24);
    this.lastMatchday = matchday ?? this.lastMatchday + 1;
    const body = {
      leagueId: this.id,
      categoryId,
      matchday: this.lastMatchday,
      deadline: deadline.toISOString(),
      matches: matches.map(([homeTeamName, awayTeamName]) => ({ homeTeamName, awayTeamName })),
    };
    return parseResponse(this.organizer.client.POST('/coupons', { body }));
  }

  async publishCoupon(options?: CouponOptions): Promise<Coupon> {
    const draft = await this.createDraft(options);
    const params = { path: { id: draft.id } };
    return parseResponse(this.organizer.client.POST('/coupons/{id}/publish', { params }));
  }

  async submitColumn(user: TestUser, coupon: Coupon, signs: Sign[]): Promise<Column> {
    const picks = signs.map((sign, index) => ({ matchId: getMatchId(coupon, index), sign }));
    const params = { path: { id: coupon.id } };
    return parseResponse(user.client.PUT('/coupons/{id}/column', { params, body: { picks } }));
  }

  /** Moves the clock just past the deadline, which closes `coupon` and carries columns over. */
  async passDeadline(coupon: Coupon): Promise<void> {
    const remainingSeconds = differenceInSeconds(coupon.deadline, await this.api.getServerTime());
    await this.api.advanceClock(Math.max(remainingSeconds + 1, 0));
  }

  /** Saves the provisional result of the match at `index`. */
  async saveResult(coupon: Coupon, index: number, result: Result): Promise<void> {
    const params = { path: { id: coupon.id } };
    const body = buildResultInput(coupon, index, result);
    await parseResponse(this.organizer.client.PATCH('/coupons/{id}/results', { params, body }));
  }

  async confirmResults(coupon: Coupon, results: Result[]): Promise<Coupon> {
    const body = {
      results: results.map((result, index) => buildResultInput(coupon, index, result)),
    };
    const params = { path: { id: coupon.id } };
    return parseResponse(this.organizer.client.POST('/coupons/{id}/results', { params, body }));
  }

  /** Publishes a coupon, submits `columns` and passes the deadline. */
  async createClosedCoupon(
    columns: [user: TestUser, signs: Sign[]][] = [],
    options?: CouponOptions,
  ): Promise<Coupon> {
    // The shortest allowed lead, so that the server's other open coupons stay open.
    const deadline = addMinutes(await this.api.getServerTime(), 16);
    const coupon = await this.publishCoupon({ deadline, ...options });
    for (const [user, signs] of columns) await this.submitColumn(user, coupon, signs);
    await this.passDeadline(coupon);
    return coupon;
  }

  /** Closes a new coupon with `columns` and confirms `results`. */
  async playMatchday(
    columns: [user: TestUser, signs: Sign[]][],
    results: Result[],
    options?: CouponOptions,
  ): Promise<Coupon> {
    return this.confirmResults(await this.createClosedCoupon(columns, options), results);
  }
}
