"""The ranking in SQL. It serves the table, statistics, cups and exports."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    Integer,
    SQLColumnExpression,
    Subquery,
    func,
    or_,
    select,
    tuple_,
)

from tredici.auth.models import User
from tredici.coupons.models import COUPON_ORDER, Coupon, CouponColumn, CouponStatus
from tredici.coupons.scoring import build_points_expression
from tredici.leagues.models import Player, Season

IS_ON_TIME = CouponColumn.carried_over.is_(False)


def is_scored_in_season(season_id: UUID) -> ColumnElement[bool]:
    return (Coupon.season_id == season_id) & (Coupon.status == CouponStatus.SCORED)


def build_rank_expression(
    points: ColumnElement[Any],
    on_time_count: ColumnElement[Any],
    partition_by: SQLColumnExpression[Any] | None = None,
) -> ColumnElement[int]:
    return func.rank().over(
        partition_by=partition_by, order_by=(points.desc(), on_time_count.desc())
    )


def select_season_players(season_id: UUID) -> Subquery:
    """Select the players with an account who were members at some time during the season."""
    return (
        select(Player.id.label("player_id"), User.display_name, Player.active)
        .join(User)
        .join(Season, Season.league_id == Player.league_id)
        .where(
            Season.id == season_id,
            or_(Season.ended_at.is_(None), Player.joined_at <= Season.ended_at),
            or_(Player.active, Player.deactivated_at >= Season.started_at),
        )
        .subquery()
    )


def select_player_totals(
    season_id: UUID,
    *,
    category_id: UUID | None = None,
    through: Coupon | None = None,
    known_at: datetime | None = None,
) -> Subquery:
    """Select player_id, points, on_time_count and exact_count over the season's scored coupons.

    `through` leaves out later coupons. `known_at` leaves out late results entered after it.
    Deleted accounts are included; players without a column are not.
    """
    points = CouponColumn.points if known_at is None else build_points_expression(known_at)
    statement = (
        select(
            CouponColumn.player_id,
            func.sum(points).label("points"),
            func.count().filter(IS_ON_TIME).label("on_time_count"),
            func.count().filter(IS_ON_TIME, CouponColumn.exact).label("exact_count"),
        )
        .join(Coupon)
        .where(is_scored_in_season(season_id))
        .group_by(CouponColumn.player_id)
    )
    if category_id is not None:
        statement = statement.where(Coupon.category_id == category_id)
    if through is not None:
        bound = (through.deadline, through.published_at, through.id)
        statement = statement.where(tuple_(*COUPON_ORDER) <= bound)
    return statement.subquery()


def select_standing_rows(
    season_id: UUID, category_id: UUID | None, latest_coupon_id: UUID | None
) -> Executable:
    """Rank the season's players. `rank_change` is the effect of the coupon `latest_coupon_id`."""
    totals = select_player_totals(season_id, category_id=category_id)
    players = select_season_players(season_id)
    points = func.coalesce(totals.c.points, 0)
    on_time_count = func.coalesce(totals.c.on_time_count, 0)
    rank = build_rank_expression(points, on_time_count).label("rank")
    previous_rank = build_rank_expression(
        points - func.coalesce(CouponColumn.points, 0), on_time_count - IS_ON_TIME.cast(Integer)
    )
    is_latest_column = (CouponColumn.coupon_id == latest_coupon_id) & (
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
