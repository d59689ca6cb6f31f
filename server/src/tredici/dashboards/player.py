from uuid import UUID

from sqlalchemy import select

from tredici.coupons.columns import get_own_columns
from tredici.coupons.models import COUPON_ORDER, Coupon, CouponStatus
from tredici.coupons.service import IS_IN_SEASON, IS_RECEIVED, get_visible_coupon
from tredici.coupons.splits import get_sign_splits
from tredici.cups.service import get_own_ties
from tredici.dashboards.schemas import PlayerCoupon, PlayerDashboard
from tredici.leagues.context import LeagueContext

SELECT_PUBLISHED_COUPONS = (
    select(Coupon.id, Coupon.status, IS_RECEIVED.label("is_received"))
    .where(IS_IN_SEASON, Coupon.status != CouponStatus.DRAFT)
    .order_by(*COUPON_ORDER)
)


async def get_player_dashboard(context: LeagueContext) -> PlayerDashboard:
    parameters = {"season_id": context.season_id, "joined_at": context.joined_at}
    published = (await context.db.execute(SELECT_PUBLISHED_COUPONS, parameters)).all()
    received = [coupon for coupon in published if coupon.is_received]
    open_ids = [coupon.id for coupon in received if coupon.status is CouponStatus.OPEN]
    closed_ids = [coupon.id for coupon in received if coupon.status is CouponStatus.CLOSED]
    current_ids = [*open_ids, *reversed(closed_ids)]
    latest_closed_ids = [received[-1].id] if received and not open_ids else []

    coupons = await get_player_coupons(context, {*current_ids, *latest_closed_ids})
    return PlayerDashboard(
        coupons=[coupons[coupon_id] for coupon_id in current_ids],
        latest_closed=coupons[latest_closed_ids[0]] if latest_closed_ids else None,
        starts_from_next_coupon=bool(published) and not received,
    )


async def get_player_coupons(
    context: LeagueContext, coupon_ids: set[UUID]
) -> dict[UUID, PlayerCoupon]:
    coupons = [await get_visible_coupon(context, coupon_id) for coupon_id in coupon_ids]
    columns = await get_own_columns(context, coupons)
    cup_ties = await get_own_ties(context)
    return {
        coupon.id: PlayerCoupon(
            coupon=coupon,
            column=columns.get(coupon.id),
            splits=await get_sign_splits(context, coupon),
            cup_ties=cup_ties[coupon.id],
        )
        for coupon in coupons
    }
