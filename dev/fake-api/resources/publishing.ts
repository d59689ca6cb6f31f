import { randomUUID } from 'node:crypto';

import type { Coupon, Match, Schemas, Team } from '@/api/types';

import { requireById, requireManagedCoupon, requireOrganizer } from '../access';
import { type Handlers, HttpError } from '../routes';
import type { FakeLeague, FakeState } from '../state';
import { countColumns } from './coupons';
import { listActivePlayers } from './leagues';
import { findOrCreateTeam } from './teams';

const MIN_DEADLINE_LEAD_SECONDS = 15 * 60;

function resolveTeam(
  league: FakeLeague,
  teamId?: string | null,
  name?: string | null,
): Team | undefined {
  return !teamId && name
    ? findOrCreateTeam(league, name)
    : league.teams.find(({ id }) => id === teamId);
}

export function buildMatches(league: FakeLeague, inputs: Schemas['MatchInput'][]): Match[] {
  return inputs.map((input, index) => {
    const homeTeam = resolveTeam(league, input.homeTeamId, input.homeTeamName);
    const awayTeam = resolveTeam(league, input.awayTeamId, input.awayTeamName);
    if (!homeTeam || !awayTeam) throw new HttpError(422, 'invalid_reference', `matches.${index}`);
    if (homeTeam === awayTeam) throw new HttpError(422, 'same_teams', `matches.${index}`);
    return {
      id: randomUUID(),
      order: index + 1,
      homeTeam,
      awayTeam,
      result: null,
      postponed: false,
      externalId: input.externalId ?? null,
    };
  });
}

function serializePairings(matches: Match[]): string {
  return matches.map(({ homeTeam, awayTeam }) => `${homeTeam.id}:${awayTeam.id}`).join();
}

/** Returns the category of `categoryId`, after checking that `matchday` is unused in it. */
function resolveCategory(
  state: FakeState,
  league: FakeLeague,
  categoryId: string,
  matchday: number,
): Coupon['category'] {
  const category = league.categories.find(({ id }) => id === categoryId);
  if (!category) throw new HttpError(422, 'invalid_reference', 'categoryId');
  if (
    state.coupons.some((coupon) => coupon.category === category && coupon.matchday === matchday)
  ) {
    throw new HttpError(409, 'duplicate_matchday', 'matchday');
  }
  return category;
}

function checkDraft(coupon: Coupon): void {
  if (coupon.status !== 'draft') throw new HttpError(409, 'coupon_not_draft');
}

function checkOpen(coupon: Coupon): void {
  if (coupon.status !== 'open') throw new HttpError(409, 'coupon_not_open');
}

function checkDeadline(state: FakeState, deadline: string): void {
  if (Date.parse(deadline) < Date.parse(state.getTimestamp(MIN_DEADLINE_LEAD_SECONDS))) {
    throw new HttpError(422, 'deadline_too_soon', 'deadline');
  }
}

function updateCoupon(state: FakeState, coupon: Coupon, changes: Schemas['CouponUpdate']): Coupon {
  if (coupon.status !== 'draft') checkOpen(coupon);
  const league = requireById(state.leagues, coupon.leagueId);
  const categoryId = changes.categoryId ?? coupon.category.id;
  const matchday = changes.matchday ?? coupon.matchday;
  const deadline = changes.deadline ?? coupon.deadline;
  const matches = changes.matches ? buildMatches(league, changes.matches) : coupon.matches;
  const updated = { ...coupon, matchday, deadline };

  if (categoryId !== coupon.category.id || matchday !== coupon.matchday) {
    checkDraft(coupon);
    updated.category = resolveCategory(state, league, categoryId, matchday);
  }
  if (coupon.status === 'open' && Date.parse(deadline) !== Date.parse(coupon.deadline)) {
    checkDeadline(state, deadline);
  }
  if (serializePairings(matches) !== serializePairings(coupon.matches)) {
    if (countColumns(state, coupon) > 0) throw new HttpError(409, 'coupon_has_columns', 'matches');
    updated.matches = matches;
  }
  return Object.assign(coupon, updated);
}

export const publishingHandlers: Handlers = {
  'POST /coupons': (request) => {
    const { state, body } = request;
    const { league } = requireOrganizer(request, body.leagueId);
    const coupon: Coupon = {
      id: randomUUID(),
      leagueId: league.id,
      matches: buildMatches(league, body.matches),
      category: resolveCategory(state, league, body.categoryId, body.matchday),
      matchday: body.matchday,
      status: 'draft',
      deadline: body.deadline,
      publishedAt: null,
      hasDiscardedColumns: false,
    };
    state.coupons.push(coupon);
    return coupon;
  },

  'PATCH /coupons/{id}': (request) =>
    updateCoupon(request.state, requireManagedCoupon(request, request.params.id), request.body),

  'DELETE /coupons/{id}': (request) => {
    const { state, params } = request;
    checkDraft(requireManagedCoupon(request, params.id));
    state.coupons = state.coupons.filter(({ id }) => id !== params.id);
  },

  'POST /coupons/{id}/publish': (request) => {
    const { state, params } = request;
    const coupon = requireManagedCoupon(request, params.id);
    checkDraft(coupon);
    checkDeadline(state, coupon.deadline);
    coupon.status = 'open';
    coupon.publishedAt = state.getTimestamp();
    return { ...coupon, recipientCount: listActivePlayers(state, coupon.leagueId).length };
  },

  'POST /coupons/{id}/withdraw': (request) => {
    const { state, params } = request;
    const coupon = requireManagedCoupon(request, params.id);
    checkOpen(coupon);
    coupon.status = 'draft';
    coupon.publishedAt = null;
    coupon.hasDiscardedColumns ||= state.columns.some(({ couponId }) => couponId === coupon.id);
    state.columns = state.columns.filter(({ couponId }) => couponId !== coupon.id);
    return coupon;
  },
};
