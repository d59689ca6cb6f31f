"""Loads what a replay reads: the season's coupons, column points and standings."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.categories.models import Category
from tredici.coupons.models import COUPON_ORDER, Coupon, CouponColumn, CouponStatus
from tredici.coupons.scoring import build_points_expression
from tredici.cups.models import Cup
from tredici.cups.schedule import list_round_kinds
from tredici.cups.timeline import CupTimeline, PublishedCoupon, build_timeline
from tredici.leagues.models import Player
from tredici.standings.queries import build_rank_expression, select_player_totals


async def load_published_coupons(db: AsyncSession, season_id: UUID) -> list[PublishedCoupon]:
    rows = await db.execute(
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
        .where(Coupon.season_id == season_id, Coupon.status != CouponStatus.DRAFT)
        .order_by(*COUPON_ORDER)
    )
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
    all_totals = select_player_totals(coupon.season_id, through=coupon, known_at=coupon.scored_at)
    # Filtering before the outer join lets PostgreSQL skip the other players' columns.
    totals = select(all_totals).where(all_totals.c.player_id.in_(player_ids)).subquery()
    rank = build_rank_expression(
        func.coalesce(totals.c.points, 0), func.coalesce(totals.c.on_time_count, 0)
    )
    rows = await db.execute(
        select(Player.id, rank)
        .outerjoin(totals, totals.c.player_id == Player.id)
        .where(Player.id.in_(player_ids))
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
