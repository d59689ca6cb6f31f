import type { Coupon, Schemas } from '@/api/types';

import type { Backend } from './backends';
import {
  buildIdParams,
  type ContractLeague,
  createDraft,
  createLeague,
  DEADLINE_LEAD_SECONDS,
  describeOutcome,
  publishCoupon,
  requireData,
  signUp,
  submitColumn,
} from './steps';

export function defineCouponTests(getBackend: () => Backend): void {
  let league: ContractLeague;
  let coupon: Coupon;
  let params: { path: { id: string } };

  async function fetchDashboard(client = league.player): Promise<Schemas['PlayerDashboard']> {
    return requireData(
      await client.GET('/dashboards/player', { params: { query: { leagueId: league.leagueId } } }),
    );
  }

  function passDeadline(): Promise<void> {
    return getBackend().advanceClock(DEADLINE_LEAD_SECONDS);
  }

  beforeEach(async () => {
    league = await createLeague(getBackend());
    coupon = await publishCoupon(league);
    params = buildIdParams(coupon);
  });

  it('rejects a second coupon with the same matchday', async () => {
    expect(describeOutcome(await createDraft(league))).toBe('409 duplicate_matchday matchday');
  });

  it('does not publish a coupon that closes within 15 minutes', async () => {
    const draft = requireData(await createDraft(league, { matchday: 2, leadSeconds: 600 }));

    const result = await league.organizer.POST('/coupons/{id}/publish', {
      params: buildIdParams(draft),
    });

    expect(describeOutcome(result)).toBe('422 deadline_too_soon deadline');
  });

  it('tells a late joiner that they start from the next coupon', async () => {
    const lateJoiner = await signUp(getBackend());
    await lateJoiner.POST('/leagues/join', { body: { code: league.inviteCode } });

    expect(await fetchDashboard(lateJoiner)).toEqual({
      coupons: [],
      latestClosed: null,
      startsFromNextCoupon: true,
    });
  });

  it('shows a submitted column on the dashboard', async () => {
    const column = requireData(await submitColumn(league.player, coupon, ['1', 'X']));

    expect((await fetchDashboard()).coupons).toMatchObject([
      { coupon: { id: coupon.id, status: 'open' }, column, splits: [] },
    ]);
  });

  it('rejects an incomplete column', async () => {
    expect(describeOutcome(await submitColumn(league.player, coupon, ['1']))).toBe(
      '422 invalid_picks picks',
    );
  });

  it.each([
    ['an older', '2020-01-01T10:00:00.000Z', '409 column_outdated'],
    ['an equal', '2020-01-01T11:00:00.000Z', '200'],
  ])('answers a column with %s editedAt (%s) with %s', async (_, editedAt, expectedOutcome) => {
    await submitColumn(league.player, coupon, ['1', '1'], '2020-01-01T11:00:00.000Z');

    const result = await submitColumn(league.player, coupon, ['2', '2'], editedAt);

    expect(describeOutcome(result)).toBe(expectedOutcome);
  });

  it('rejects a column after the deadline', async () => {
    await passDeadline();

    expect(describeOutcome(await submitColumn(league.player, coupon, ['1', 'X']))).toBe(
      '409 deadline_passed',
    );
  });

  it('rejects a column on a withdrawn coupon', async () => {
    await league.organizer.POST('/coupons/{id}/withdraw', { params });

    expect(describeOutcome(await submitColumn(league.player, coupon, ['1', 'X']))).toBe(
      '403 coupon_not_visible',
    );
  });

  it('keeps the matches once a column has arrived', async () => {
    await submitColumn(league.player, coupon, ['1', 'X']);

    const result = await league.organizer.PATCH('/coupons/{id}', {
      params,
      body: { matches: [{ homeTeamName: 'Como', awayTeamName: 'Parma' }] },
    });

    expect(describeOutcome(result)).toBe('409 coupon_has_columns matches');
  });

  it('hides columns from the organizer before the deadline', async () => {
    expect(describeOutcome(await league.organizer.GET('/coupons/{id}/columns', { params }))).toBe(
      '403 picks_hidden',
    );
  });

  it('splits the picks of a closed coupon', async () => {
    await submitColumn(league.player, coupon, ['1', 'X']);
    await submitColumn(league.organizer, coupon, ['1', '2']);
    await passDeadline();

    expect((await fetchDashboard()).coupons[0]?.splits).toMatchObject([
      { home: 100, draw: 0, away: 0 },
      { home: 0, draw: 50, away: 50 },
    ]);
  });

  it('carries the previous column over at the deadline', async () => {
    await submitColumn(league.player, coupon, ['1', 'X']);
    await passDeadline();
    await publishCoupon(league, 2);
    await passDeadline();

    expect((await fetchDashboard()).latestClosed).toMatchObject({
      coupon: { matchday: 2, status: 'closed' },
      column: { carriedOver: true, submittedAt: null, picks: [{ sign: '1' }, { sign: 'X' }] },
    });
  });

  it('rejects results before the deadline', async () => {
    const result = await league.organizer.POST('/coupons/{id}/results', {
      params,
      body: { results: [] },
    });

    expect(describeOutcome(result)).toBe('409 coupon_not_closed');
  });

  it('scores columns when results are confirmed', async () => {
    await submitColumn(league.player, coupon, ['1', 'X']);
    await passDeadline();
    const results = coupon.matches.map(({ id }) => ({
      matchId: id,
      result: '1' as const,
      postponed: false,
    }));

    await league.organizer.POST('/coupons/{id}/results', { params, body: { results } });

    expect(await fetchDashboard()).toMatchObject({
      coupons: [],
      latestClosed: {
        coupon: { status: 'scored' },
        column: { points: 1, picks: [{ outcome: 'correct' }, { outcome: 'wrong' }] },
      },
    });
  });
}
