import { secondsInWeek } from 'date-fns/constants';

import type { Coupon, Schemas } from '@/api/types';

import { isRecipient, requireById, requireManagedCoupon, requireOrganizer } from '../access';
import type { Handlers } from '../routes';
import type { FakeLeague, FakeState } from '../state';
import { listCategories } from './categories';
import { findColumn } from './columns';
import { buildCouponSummary, countColumns, listCoupons } from './coupons';
import { listActivePlayers } from './leagues';
import { listTeams } from './teams';

/** The deadline is always a week ahead: the league's usual weekday and hour are derived data. */
function buildSuggestion(state: FakeState, categoryId: string | null): Schemas['CouponSuggestion'] {
  const coupons = state.coupons.filter(({ category }) => category.id === categoryId);
  return {
    categoryId,
    matchday: Math.max(0, ...coupons.map(({ matchday }) => matchday)) + 1,
    deadline: state.getTimestamp(secondsInWeek),
  };
}

function listSuggestions(
  state: FakeState,
  { categories }: FakeLeague,
): Schemas['CouponSuggestion'][] {
  return [...categories.map(({ id }) => id), null].map((id) => buildSuggestion(state, id));
}

function buildSubmissionProgress(state: FakeState, coupon: Coupon): Schemas['SubmissionProgress'] {
  const recipients = state.players.filter((player) => isRecipient(player, coupon));
  return {
    coupon: buildCouponSummary(state, coupon),
    recipientCount: recipients.length,
    missingPlayers: recipients
      .filter((player) => !findColumn(state, coupon, player))
      .map(({ playerId, userId }) => ({
        playerId,
        displayName: requireById(state.users, userId).displayName,
      })),
  };
}

export const organizerDashboardHandlers: Handlers = {
  'GET /dashboards/organizer': (request) => {
    const { state, params } = request;
    const { league } = requireOrganizer(request, params.leagueId);
    const coupons = listCoupons(state, league.id);
    const summaries = coupons.map((coupon) => buildCouponSummary(state, coupon));
    return {
      inviteCode: league.inviteCode,
      seasonName: '2026/27',
      hasPublishedCoupon: coupons.some(({ status }) => status !== 'draft'),
      openCoupons: coupons
        .filter(({ status }) => status === 'open')
        .map((coupon) => buildSubmissionProgress(state, coupon)),
      awaitingResults: summaries.filter(
        ({ status, postponedCount }) => status === 'closed' || postponedCount > 0,
      ),
      drafts: summaries.filter(({ status }) => status === 'draft'),
      nextMatchday: buildSuggestion(state, league.categories[0]?.id ?? null).matchday,
      couponCount: coupons.length,
      memberCount: listActivePlayers(state, league.id).length,
      cupCount: 0,
      teamCount: league.teams.length,
      categoryCount: league.categories.length,
    };
  },

  'GET /dashboards/editor': (request) => {
    const { state, params } = request;
    const { league } = requireOrganizer(request, params.leagueId);
    return {
      teams: listTeams(state, league),
      categories: listCategories(state, league),
      suggestions: listSuggestions(state, league),
      recipientCount: listActivePlayers(state, league.id).length,
      hasFixtureSource: false,
    };
  },

  'GET /dashboards/coupons/{id}': (request) => {
    const coupon = requireManagedCoupon(request, request.params.id);
    return { coupon, columnCount: countColumns(request.state, coupon), dependentCupNames: [] };
  },
};
