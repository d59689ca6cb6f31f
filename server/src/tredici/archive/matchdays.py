"""One player's columns across a season."""

from functools import cache
from uuid import UUID

from sqlalchemy import Executable, bindparam, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from tredici.archive.best_of_day import BestOfDay, get_best_of_day_by_coupon
from tredici.archive.schemas import ArchiveEntry, PlayerMatchday, ScoredSign
from tredici.categories.models import Category
from tredici.coupons.models import (
    REVERSE_COUPON_ORDER,
    STATUSES_AFTER_DEADLINE,
    Coupon,
    CouponColumn,
    CouponStatus,
    Match,
)
from tredici.coupons.service import IS_IN_SEASON, IS_RECEIVED
from tredici.coupons.signs import MatchResult, Sign, get_outcome
from tredici.leagues.context import LeagueContext


@cache
def get_scored_sign(sign: str, result: MatchResult | None) -> ScoredSign:
    return ScoredSign(sign=Sign(sign), outcome=get_outcome(sign, result))


@cache
def build_matchdays_statement() -> Executable:
    """Before the deadline, the column of `player_id` is selected only if that is `caller_id`."""
    is_readable = (
        (CouponColumn.coupon_id == Coupon.id)
        & (CouponColumn.player_id == bindparam("player_id"))
        & (
            Coupon.status.in_(STATUSES_AFTER_DEADLINE)
            | (CouponColumn.player_id == bindparam("caller_id"))
        )
    )
    results = select(func.array_agg(aggregate_order_by(Match.result, Match.order))).where(
        Match.coupon_id == Coupon.id
    )
    return (
        select(
            Coupon.id.label("coupon_id"),
            Category.name.label("category_name"),
            Coupon.matchday,
            Coupon.status,
            Coupon.deadline,
            results.label("results"),
            func.coalesce(CouponColumn.signs, "").label("signs"),
            func.coalesce(CouponColumn.points, 0).label("points"),
            CouponColumn.rank,
            CouponColumn.carried_over.is_(True).label("carried_over"),
        )
        .join(Coupon.category)
        .outerjoin(CouponColumn, is_readable)
        .where(IS_IN_SEASON, IS_RECEIVED)
        .order_by(*REVERSE_COUPON_ORDER)
    )


async def list_player_matchdays(
    context: LeagueContext, player_id: UUID, season_id: UUID
) -> list[PlayerMatchday]:
    """Return the column of `player_id` on each coupon that the caller received, latest first."""
    parameters = {
        "season_id": season_id,
        "player_id": player_id,
        "caller_id": context.player_id,
        "joined_at": context.joined_at,
    }
    rows = await context.db.execute(build_matchdays_statement(), parameters)
    return [
        PlayerMatchday(
            **row._asdict(),
            match_count=len(row.results),
            hidden=row.status is CouponStatus.OPEN and player_id != context.player_id,
            picks=list(map(get_scored_sign, row.signs, row.results)),
        )
        for row in rows
    ]


async def list_archive(context: LeagueContext, season_id: UUID) -> list[ArchiveEntry]:
    best_by_coupon = await get_best_of_day_by_coupon(context, season_id)
    return [
        ArchiveEntry(**vars(matchday), **vars(best_by_coupon.get(matchday.coupon_id, BestOfDay())))
        for matchday in await list_player_matchdays(context, context.player_id, season_id)
        if matchday.status in STATUSES_AFTER_DEADLINE
    ]
