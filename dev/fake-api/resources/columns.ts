import type { Column, Coupon, ErrorCode, Match, Schemas, Sign } from '@/api/types';

import { isRecipient, requireMember, requireVisibleCoupon } from '../access';
import { type Handlers, HttpError } from '../routes';
import type { FakeColumn, FakePlayer, FakeState } from '../state';

function getOutcome(sign: Sign, { result }: Match): Schemas['Outcome'] {
  if (result === null) return 'pending';
  if (result === 'void') return 'void';
  return sign === result ? 'correct' : 'wrong';
}

export function isPastDeadline({ status }: Coupon): boolean {
  return status === 'closed' || status === 'scored';
}

export function findColumn(
  state: FakeState,
  coupon: Coupon,
  player: FakePlayer,
): FakeColumn | undefined {
  return state.columns.find(
    ({ couponId, playerId }) => couponId === coupon.id && playerId === player.playerId,
  );
}

export function buildColumnView(state: FakeState, coupon: Coupon, column: FakeColumn): Column {
  const { playerId, submittedAt, rank } = column;
  const userId = state.players.find((player) => player.playerId === playerId)?.userId;
  const picks = coupon.matches.flatMap((match, index) => {
    const sign = column.signs[index];
    return sign ? [{ matchId: match.id, sign, outcome: getOutcome(sign, match) }] : [];
  });
  const points = picks.filter(({ outcome }) => outcome === 'correct').length;
  return {
    playerId,
    displayName: state.users.find(({ id }) => id === userId)?.displayName ?? null,
    submittedAt,
    carriedOver: submittedAt === null,
    points,
    rank,
    isBest: rank === 1 && points > 0,
    picks,
  };
}

/** Returns `entries` in match order. Throws 422 unless there is exactly one for each match. */
export function sortByMatch<Entry extends { matchId: string }>(
  coupon: Coupon,
  entries: Entry[],
  errorCode: ErrorCode,
  field: string,
): Entry[] {
  return coupon.matches.map((match) => {
    const entry = entries.find(({ matchId }) => matchId === match.id);
    if (!entry || entries.length !== coupon.matches.length)
      throw new HttpError(422, errorCode, field);
    return entry;
  });
}

export const columnHandlers: Handlers = {
  'PUT /coupons/{id}/column': (request) => {
    const { state, params, body } = request;
    const coupon = requireVisibleCoupon(request, params.id);
    const { player } = requireMember(request, coupon.leagueId);
    if (!isRecipient(player, coupon)) throw new HttpError(403, 'coupon_not_visible');
    if (isPastDeadline(coupon)) throw new HttpError(409, 'deadline_passed');

    const signs = sortByMatch(coupon, body.picks, 'invalid_picks', 'picks').map(({ sign }) => sign);
    const submittedAt = state.getTimestamp();
    const editedAt = body.editedAt && body.editedAt < submittedAt ? body.editedAt : submittedAt;
    const stored = findColumn(state, coupon, player);
    if (stored?.editedAt && stored.editedAt > editedAt) throw new HttpError(409, 'column_outdated');

    const column = {
      couponId: coupon.id,
      playerId: player.playerId,
      signs,
      submittedAt,
      editedAt,
      rank: null,
    };
    state.columns = [...state.columns.filter((other) => other !== stored), column];
    return buildColumnView(state, coupon, column);
  },

  'GET /coupons/{id}/columns': (request) => {
    const { state, params } = request;
    const coupon = requireVisibleCoupon(request, params.id);
    if (!isPastDeadline(coupon)) throw new HttpError(403, 'picks_hidden');
    return state.columns
      .filter(({ couponId }) => couponId === coupon.id)
      .map((column) => buildColumnView(state, coupon, column))
      .sort((first, second) => second.points - first.points);
  },
};
