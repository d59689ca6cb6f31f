"""One player's columns across a season."""

from collections import defaultdict
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from tredici.archive.schemas import ArchiveEntry, PlayerMatchday, ScoredSign
from tredici.auth.models import User
from tredici.categories.models import Category
from tredici.coupons.models import (
    REVERSE_COUPON_ORDER,
    STATUSES_AFTER_DEADLINE,
    Coupon,
    CouponColumn,
    CouponStatus,
    Match,
)
from tredici.coupons.scoring import IS_BEST_OF_DAY
from tredici.coupons.service import is_received
from tredici.coupons.signs import MatchResult, Sign, get_outcome
from tredici.leagues.context import LeagueContext
from tredici.leagues.models import Player
from tredici.leagues.schemas import PlayerReference

IS_PAST_DEADLINE = Coupon.status.in_(STATUSES_AFTER_DEADLINE)


@cache
def get_scored_sign(sign: str, result: MatchResult | None) -> ScoredSign:
    return ScoredSign(sign=Sign(sign), outcome=get_outcome(sign, result))


async def list_player_matchdays(
    context: LeagueContext, player_id: UUID, season_id: UUID, *conditions: ColumnElement[bool]
) -> list[PlayerMatchday]:
    """Return the column of `player_id` on each coupon that the caller received, latest first."""
    is_caller = player_id == context.player_id
    is_readable = (CouponColumn.coupon_id == Coupon.id) & (CouponColumn.player_id == player_id)
    if not is_caller:
        is_readable &= IS_PAST_DEADLINE
    results = select(func.array_agg(aggregate_order_by(Match.result, Match.order))).where(
        Match.coupon_id == Coupon.id
    )
    rows = await context.db.execute(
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
        .where(Coupon.season_id == season_id, is_received(context), *conditions)
        .order_by(*REVERSE_COUPON_ORDER)
    )
    return [
        PlayerMatchday(
            **row._asdict(),
            match_count=len(row.results),
            hidden=row.status is CouponStatus.OPEN and not is_caller,
            picks=list(map(get_scored_sign, row.signs, row.results)),
        )
        for row in rows
    ]


async def list_archive(context: LeagueContext, season_id: UUID) -> list[ArchiveEntry]:
    matchdays = await list_player_matchdays(context, context.player_id, season_id, IS_PAST_DEADLINE)
    best_columns = await context.db.execute(
        select(CouponColumn.coupon_id, CouponColumn.points, Player.id, User.display_name)
        .join_from(CouponColumn, Coupon)
        .join_from(CouponColumn, Player)
        .outerjoin(User)
        .where(Coupon.season_id == season_id, IS_BEST_OF_DAY)
        .order_by(User.display_name)
    )
    best_points: dict[UUID, int] = defaultdict(int)
    best_players: dict[UUID, list[PlayerReference]] = defaultdict(list)
    for coupon_id, points, player_id, name in best_columns:
        best_points[coupon_id] = points
        best_players[coupon_id].append(PlayerReference(player_id=player_id, display_name=name))
    return [
        ArchiveEntry(
            **dict(matchday),
            best_points=best_points[matchday.coupon_id],
            best_players=best_players[matchday.coupon_id],
        )
        for matchday in matchdays
    ]
