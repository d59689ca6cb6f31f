"""Closing at the deadline, with carry-over."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Integer, func, literal, select, true, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.coupons.models import (
    COUPON_ORDER,
    REVERSE_COUPON_ORDER,
    Coupon,
    CouponColumn,
    CouponStatus,
    Match,
)
from tredici.database import open_transaction
from tredici.leagues.changes import lock_league, publish_change
from tredici.leagues.models import Player
from tredici.realtime.events import Topic
from tredici.runtime import Runtime


def is_overdue(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    return (Coupon.status == CouponStatus.OPEN) & (Coupon.deadline <= now)


def is_recipient(league_id: UUID, published_at: datetime | None) -> ColumnElement[bool]:
    """Match the players who play a coupon that was published at `published_at`."""
    return (Player.league_id == league_id) & Player.active & (Player.joined_at <= published_at)


async def close_overdue_coupons_in_all_leagues(runtime: Runtime) -> None:
    now = runtime.clock.now()
    async with open_transaction(runtime.engine) as db:
        league_ids = set(await db.scalars(select(Coupon.league_id).where(is_overdue(now))))
    for league_id in league_ids:
        async with open_transaction(runtime.engine) as db:
            await close_overdue_coupons(db, league_id, now)


async def close_overdue_coupons(db: AsyncSession, league_id: UUID, now: datetime) -> None:
    """Close oldest first, because each coupon can be the carry-over source of the next."""
    await lock_league(db, league_id)
    coupons = await db.scalars(
        select(Coupon).where(Coupon.league_id == league_id, is_overdue(now)).order_by(*COUPON_ORDER)
    )
    for coupon in coupons.all():
        await carry_over_columns(db, coupon)
        coupon.status = CouponStatus.CLOSED
        await publish_change(db, league_id, Topic.COUPONS)


async def carry_over_columns(db: AsyncSession, coupon: Coupon) -> None:
    """Copy the latest earlier column of each recipient who has none on `coupon`."""
    latest_column = (
        select(CouponColumn.signs)
        .join(Coupon)
        .where(
            CouponColumn.player_id == Player.id,
            Coupon.season_id == coupon.season_id,
            Coupon.category_id == coupon.category_id,
            tuple_(*COUPON_ORDER) < (coupon.deadline, coupon.published_at, coupon.id),
        )
        .order_by(*REVERSE_COUPON_ORDER)
        .limit(1)
        .lateral()
    )
    match_count = select(func.count().cast(Integer)).where(Match.coupon_id == coupon.id)
    signs = func.left(latest_column.c.signs, match_count.scalar_subquery())
    submitter_ids = select(CouponColumn.player_id).where(CouponColumn.coupon_id == coupon.id)
    copies = (
        select(literal(coupon.id), Player.id, signs, true())
        .join_from(Player, latest_column, true())
        .where(is_recipient(coupon.league_id, coupon.published_at), Player.id.not_in(submitter_ids))
    )
    await db.execute(
        insert(CouponColumn).from_select(
            ["coupon_id", "player_id", "signs", "carried_over"], copies
        )
    )
