import type { Coupon, League, Schemas, Sign } from '@/api/types';

import { isRecipient, listMemberships, requireById, requireMember } from '../access';
import type { Handlers } from '../routes';
import type { FakePlayer, FakeState } from '../state';
import { buildColumnView, findColumn, isPastDeadline } from './columns';
import { listCoupons } from './coupons';
import { listActivePlayers } from './leagues';
import { sortByName } from './names';

function listReceivedCoupons(state: FakeState, player: FakePlayer): Coupon[] {
  return listCoupons(state, player.leagueId).filter((coupon) => isRecipient(player, coupon));
}

function computePercentage(signs: Sign[], sign: Sign): number {
  return Math.round((100 * signs.filter((other) => other === sign).length) / (signs.length || 1));
}

function buildSplits(state: FakeState, coupon: Coupon): Schemas['SignSplit'][] {
  const columns = state.columns.filter(({ couponId }) => couponId === coupon.id);
  return coupon.matches.map((match, index) => {
    const signs = columns.flatMap((column) => column.signs[index] ?? []);
    return {
      matchId: match.id,
      home: computePercentage(signs, '1'),
      draw: computePercentage(signs, 'X'),
      away: computePercentage(signs, '2'),
    };
  });
}

function buildPlayerCoupon(
  state: FakeState,
  player: FakePlayer,
  coupon: Coupon,
): Schemas['PlayerCoupon'] {
  const column = findColumn(state, coupon, player);
  return {
    coupon,
    column: column ? buildColumnView(state, coupon, column) : null,
    splits: isPastDeadline(coupon) ? buildSplits(state, coupon) : [],
    cupTies: [],
  };
}

function buildPlayerDashboard(state: FakeState, player: FakePlayer): Schemas['PlayerDashboard'] {
  const received = listReceivedCoupons(state, player).map((coupon) =>
    buildPlayerCoupon(state, player, coupon),
  );
  const open = received.filter(({ coupon }) => coupon.status === 'open');
  const closed = received.filter(({ coupon }) => coupon.status === 'closed');
  const hasPublished = listCoupons(state, player.leagueId).some(({ status }) => status !== 'draft');
  return {
    coupons: [...open, ...closed.reverse()],
    latestClosed: open.length > 0 ? null : (received.at(-1) ?? null),
    startsFromNextCoupon: hasPublished && received.length === 0,
  };
}

function buildLeagueListItem(state: FakeState, player: FakePlayer): League {
  const { id, name } = requireById(state.leagues, player.leagueId);
  return {
    id,
    name,
    role: player.role,
    playerId: player.playerId,
    memberCount: listActivePlayers(state, id).length,
    rank: null,
    openCoupons: listReceivedCoupons(state, player)
      .filter(({ status }) => status === 'open')
      .map((coupon) => ({
        id: coupon.id,
        matchday: coupon.matchday,
        deadline: coupon.deadline,
        submitted: findColumn(state, coupon, player) !== undefined,
      })),
  };
}

export const dashboardHandlers: Handlers = {
  'GET /leagues': (request) =>
    sortByName(
      listMemberships(request).map((player) => buildLeagueListItem(request.state, player)),
    ),

  'GET /dashboards/player': (request) =>
    buildPlayerDashboard(request.state, requireMember(request, request.params.leagueId).player),
};
