"""The ranking in SQL. It serves the table, statistics, cups and exports.

Every statement takes the parameter `season_id`.
"""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    Integer,
    SQLColumnExpression,
    Subquery,
    Uuid,
    bindparam,
    func,
    or_,
    select,
)

from tredici.auth.models import User
from tredici.coupons.models import Coupon, CouponColumn, CouponStatus
from tredici.coupons.service import IS_IN_SEASON
from tredici.leagues.models import Player, Season

IS_ON_TIME = CouponColumn.carried_over.is_(False)
IS_SCORED_IN_SEASON = IS_IN_SEASON & (Coupon.status == CouponStatus.SCORED)

# The members at some time during the season. A deleted account keeps its anonymous row in the
# seasons that had already ended, so that their champions do not change.
SEASON_PLAYERS = (
    select(Player.id.label("player_id"), User.display_name, Player.active)
    .outerjoin(User)
    .join(Season, Season.league_id == Player.league_id)
    .where(
        Season.id == bindparam("season_id"),
        or_(Season.ended_at.is_(None), Player.joined_at <= Season.ended_at),
        or_(Player.user_id.is_not(None), Player.account_deleted_at >= Season.ended_at),
        or_(Player.active, Player.deactivated_at >= Season.started_at),
    )
    .subquery()
)


def build_rank_expression(
    points: ColumnElement[Any],
    on_time_count: ColumnElement[Any],
    partition_by: SQLColumnExpression[Any] | None = None,
) -> ColumnElement[int]:
    return func.rank().over(
        partition_by=partition_by, order_by=(points.desc(), on_time_count.desc())
    )


def select_player_totals(
    *conditions: ColumnElement[bool], points: SQLColumnExpression[int] = CouponColumn.points
) -> Subquery:
    """Select player_id, points, on_time_count and exact_count over the season's scored coupons.

    Deleted accounts are included; players without a column that matches `conditions` are not.
    """
    return (
        select(
            CouponColumn.player_id,
            func.sum(points).label("points"),
            func.count().filter(IS_ON_TIME).label("on_time_count"),
            func.count().filter(IS_ON_TIME, CouponColumn.exact).label("exact_count"),
        )
        .join(Coupon)
        .where(IS_SCORED_IN_SEASON, *conditions)
        .group_by(CouponColumn.player_id)
        .subquery()
    )


@cache
def build_standings_statement() -> Executable:
    """Rank the season's players over the category `category_id`, or over all for None.

    `rank_change` is the effect of the coupon `latest_coupon_id`.
    """
    category_id = func.coalesce(bindparam("category_id", type_=Uuid[UUID]()), Coupon.category_id)
    totals = select_player_totals(Coupon.category_id == category_id)
    players = SEASON_PLAYERS
    points = func.coalesce(totals.c.points, 0)
    on_time_count = func.coalesce(totals.c.on_time_count, 0)
    rank = build_rank_expression(points, on_time_count).label("rank")
    previous_rank = build_rank_expression(
        points - func.coalesce(CouponColumn.points, 0), on_time_count - IS_ON_TIME.cast(Integer)
    )
    is_latest_column = (CouponColumn.coupon_id == bindparam("latest_coupon_id")) & (
        CouponColumn.player_id == players.c.player_id
    )
    min_on_time_count = func.min(on_time_count).over(partition_by=points)
    max_on_time_count = func.max(on_time_count).over(partition_by=points)
    return (
        select(
            players,
            rank,
            (previous_rank - rank).label("rank_change"),
            points.label("points"),
            on_time_count.label("on_time_count"),
            func.coalesce(totals.c.exact_count, 0).label("exact_count"),
            (min_on_time_count != max_on_time_count).label("decided_by_on_time_count"),
        )
        .outerjoin_from(players, totals, totals.c.player_id == players.c.player_id)
        .outerjoin(CouponColumn, is_latest_column)
        .order_by(rank, players.c.display_name, players.c.player_id)
    )
