import type { Coupon } from '@/api/types';

import { HttpError, type RequestContext } from './routes';
import type { FakeLeague, FakePlayer, FakeUser } from './state';

interface Membership {
  league: FakeLeague;
  player: FakePlayer;
}

export function requireFound<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new HttpError(404, 'not_found');
  return row;
}

export function requireById<Row extends { id: string }>(rows: Row[], id: string): Row {
  return requireFound(rows.find((row) => row.id === id));
}

export function requireUser({ state, token }: RequestContext): FakeUser {
  const user = state.users.find(({ id }) => id === state.userIdsByToken.get(token ?? ''));
  if (!user) throw new HttpError(401, 'unauthenticated');
  return user;
}

export function listMemberships(context: RequestContext): FakePlayer[] {
  const user = requireUser(context);
  return context.state.players.filter(({ userId, active }) => userId === user.id && active);
}

export function requireMember(context: RequestContext, leagueId: string): Membership {
  const player = listMemberships(context).find((membership) => membership.leagueId === leagueId);
  const league = requireById(context.state.leagues, leagueId);
  if (!player) throw new HttpError(403, 'not_a_member');
  return { league, player };
}

export function requireOrganizer(context: RequestContext, leagueId: string): Membership {
  const membership = requireMember(context, leagueId);
  if (membership.player.role !== 'organizer') throw new HttpError(403, 'not_an_organizer');
  return membership;
}

/** Returns whether `player` plays `coupon`: it was published in their league after they joined. */
export function isRecipient(player: FakePlayer, coupon: Coupon): boolean {
  return (
    player.active &&
    player.leagueId === coupon.leagueId &&
    coupon.publishedAt !== null &&
    coupon.publishedAt >= player.joinedAt
  );
}

export function requireVisibleCoupon(context: RequestContext, couponId: string): Coupon {
  const coupon = requireById(context.state.coupons, couponId);
  const { player } = requireMember(context, coupon.leagueId);
  if (player.role !== 'organizer' && !isRecipient(player, coupon)) {
    throw new HttpError(403, 'coupon_not_visible');
  }
  return coupon;
}

export function requireManagedCoupon(context: RequestContext, couponId: string): Coupon {
  const coupon = requireById(context.state.coupons, couponId);
  requireOrganizer(context, coupon.leagueId);
  return coupon;
}
