import type { Coupon } from '@/api/types';

import { isRecipient } from '../access';
import type { FakeState } from '../state';
import { findColumn, isPastDeadline } from './columns';
import { listCoupons } from './coupons';

function carryOverColumns(state: FakeState, coupon: Coupon): void {
  const earlierCoupons = listCoupons(state, coupon.leagueId).filter(
    (other) => other.category === coupon.category && isPastDeadline(other),
  );
  for (const player of state.players) {
    if (!isRecipient(player, coupon) || findColumn(state, coupon, player)) continue;
    const source = earlierCoupons.flatMap((other) => findColumn(state, other, player) ?? []).at(-1);
    if (!source) continue;
    state.columns.push({
      couponId: coupon.id,
      playerId: player.playerId,
      signs: source.signs.slice(0, coupon.matches.length),
      submittedAt: null,
      editedAt: null,
      rank: null,
    });
  }
}

export function closeOverdueCoupons(state: FakeState): void {
  const now = Date.parse(state.getTimestamp());
  for (const coupon of state.leagues.flatMap(({ id }) => listCoupons(state, id))) {
    if (coupon.status !== 'open' || Date.parse(coupon.deadline) > now) continue;
    carryOverColumns(state, coupon);
    coupon.status = 'closed';
  }
}
