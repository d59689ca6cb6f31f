"""Loads what a replay reads: the season's coupons, column points and standings."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, func, literal, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.categories.models import Category
from tredici.coupons.models import COUPON_ORDER, Coupon, CouponColumn, CouponStatus
from tredici.coupons.scoring import build_points_expression
from tredici.coupons.service import IS_IN_SEASON
from tredici.cups.models import Cup
from tredici.cups.schedule import list_round_kinds
from tredici.cups.timeline import CupTimeline, PublishedCoupon, build_timeline
from tredici.leagues.models import Player
from tredici.standings.queries import build_rank_expression, select_player_totals

SELECT_PUBLISHED_COUPONS = (
    select(
        Coupon.id,
        Coupon.category_id,
        Category.name.label("category_name"),
        Coupon.matchday,
        Coupon.deadline,
        Coupon.published_at,
        Coupon.scored_at,
    )
    .join(Coupon.category)
    .where(IS_IN_SEASON, Coupon.status != CouponStatus.DRAFT)
    .order_by(*COUPON_ORDER)
)


async def load_published_coupons(db: AsyncSession, season_id: UUID) -> list[PublishedCoupon]:
    rows = await db.execute(SELECT_PUBLISHED_COUPONS, {"season_id": season_id})
    return [PublishedCoupon(**row._asdict()) for row in rows]


def build_cup_timeline(cup: Cup, season_coupons: Sequence[PublishedCoupon]) -> CupTimeline:
    return build_timeline(
        season_coupons,
        category_id=cup.category_id,
        admit_after_matchday=cup.admit_after_matchday,
        rounds_after=cup.rounds_after,
        round_count=len(list_round_kinds(cup.rules)),
    )


async def load_ranks(
    db: AsyncSession, coupon_id: UUID, player_ids: Sequence[UUID]
) -> dict[UUID, int]:
    """Rank `player_ids`, deleted accounts too, by the standings through `coupon_id`.

    Late results entered after that coupon's first confirmation do not count.
    """
    coupon = await db.get_one(Coupon, coupon_id)
    # PostgreSQL joins a subquery, but would compare every column with each item of a list.
    selected_ids = select(func.unnest(literal(player_ids, ARRAY(Uuid))))
    totals = select_player_totals(
        CouponColumn.player_id.in_(selected_ids),
        tuple_(*COUPON_ORDER) <= (coupon.deadline, coupon.published_at, coupon.id),
        points=build_points_expression(known_at=coupon.scored_at),
    )
    rank = build_rank_expression(
        func.coalesce(totals.c.points, 0), func.coalesce(totals.c.on_time_count, 0)
    )
    rows = await db.execute(
        select(Player.id, rank)
        .outerjoin(totals, totals.c.player_id == Player.id)
        .where(Player.id.in_(selected_ids)),
        {"season_id": coupon.season_id},
    )
    return dict(rows.all())


async def load_points(
    db: AsyncSession, coupons: Sequence[PublishedCoupon], player_ids: Sequence[UUID]
) -> dict[UUID, dict[UUID, int]]:
    """Return column points by coupon id and player id, without late results."""
    points: dict[UUID, dict[UUID, int]] = {coupon.id: {} for coupon in coupons}
    rows = await db.execute(
        select(Coupon.id, CouponColumn.player_id, build_points_expression(Coupon.scored_at))
        .join_from(Coupon, CouponColumn)
        .where(Coupon.id.in_(list(points)), CouponColumn.player_id.in_(player_ids))
    )
    for coupon_id, player_id, column_points in rows:
        points[coupon_id][player_id] = column_points
    return points
