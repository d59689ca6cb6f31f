"""Every player's rank after each scored coupon of a season."""

from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import (
    CTE,
    Executable,
    Integer,
    Subquery,
    false,
    func,
    literal,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.cache import RevisionCache
from tredici.coupons.models import COUPON_ORDER, Coupon, CouponColumn
from tredici.leagues.context import LeagueContext
from tredici.standings.queries import (
    IS_ON_TIME,
    IS_SCORED_IN_SEASON,
    SEASON_PLAYERS,
    build_rank_expression,
)


@dataclass(frozen=True)
class RankHistory:
    """Each list has one item for each scored coupon, oldest first."""

    matchdays: list[int]
    ranks_by_player: dict[UUID, list[int]]


HISTORY_CACHE = RevisionCache[RankHistory](max_entries=128)


async def get_rank_history(context: LeagueContext, season_id: UUID) -> RankHistory:
    return await HISTORY_CACHE.get_or_load(
        context.revision, season_id, lambda: load_rank_history(context.db, season_id)
    )


async def load_rank_history(db: AsyncSession, season_id: UUID) -> RankHistory:
    rows = (await db.execute(build_history_statement(), {"season_id": season_id})).all()
    return RankHistory(
        matchdays=rows[0].matchdays if rows else [],
        ranks_by_player={row.player_id: row.ranks for row in rows},
    )


@cache
def build_history_statement() -> Executable:
    coupon_number = func.row_number().over(order_by=COUPON_ORDER).label("number")
    coupons = select(Coupon.id, Coupon.matchday, coupon_number).where(IS_SCORED_IN_SEASON).cte()
    totals = select_running_totals(coupons).c
    rank = build_rank_expression(totals.points, totals.on_time_count, partition_by=totals.number)
    ranked = select(totals.player_id, totals.number, rank.label("rank")).subquery().c
    matchdays = select(func.array_agg(aggregate_order_by(coupons.c.matchday, coupons.c.number)))
    return select(
        ranked.player_id,
        func.array_agg(aggregate_order_by(ranked.rank, ranked.number)).label("ranks"),
        matchdays.label("matchdays"),
    ).group_by(ranked.player_id)


def select_running_totals(coupons: CTE) -> Subquery:
    """Select each player's points and on_time_count through each of the numbered `coupons`."""
    player_id = SEASON_PLAYERS.c.player_id
    columns = select(
        CouponColumn.player_id,
        coupons.c.number,
        CouponColumn.points,
        IS_ON_TIME.cast(Integer).label("on_time"),
        false().label("is_listed"),
    ).join(coupons, coupons.c.id == CouponColumn.coupon_id)
    zero_rows = select(player_id, coupons.c.number, literal(0), literal(0), true()).join(
        coupons, true()
    )
    # A union, because PostgreSQL plans the equivalent outer join as one index scan for each row.
    rows = union_all(columns, zero_rows).subquery().c
    points = func.sum(func.sum(rows.points))
    on_time_count = func.sum(func.sum(rows.on_time))
    return (
        select(
            rows.player_id,
            rows.number,
            points.over(partition_by=rows.player_id, order_by=rows.number).label("points"),
            on_time_count.over(partition_by=rows.player_id, order_by=rows.number).label(
                "on_time_count"
            ),
        )
        .group_by(rows.player_id, rows.number)
        .having(func.bool_or(rows.is_listed))
        .subquery()
    )
