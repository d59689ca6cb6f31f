"""Every player's rank after each scored coupon of a season."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.cache import RevisionCache
from tredici.coupons.models import COUPON_ORDER, Coupon, CouponColumn
from tredici.leagues.context import LeagueContext
from tredici.standings.queries import (
    IS_ON_TIME,
    build_rank_expression,
    is_scored_in_season,
    select_season_players,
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
    coupon_number = func.row_number().over(order_by=COUPON_ORDER).label("number")
    coupons = (
        select(Coupon.id, Coupon.matchday, coupon_number)
        .where(is_scored_in_season(season_id))
        .cte()
    )
    players = select_season_players(season_id)
    player_id, number = players.c.player_id, coupons.c.number
    points = func.sum(func.coalesce(CouponColumn.points, 0))
    on_time_count = func.count().filter(IS_ON_TIME)
    totals = (
        select(
            player_id,
            number,
            points.over(partition_by=player_id, order_by=number).label("points"),
            on_time_count.over(partition_by=player_id, order_by=number).label("on_time_count"),
        )
        .join_from(players, coupons, true())
        .outerjoin(
            CouponColumn,
            (CouponColumn.coupon_id == coupons.c.id) & (CouponColumn.player_id == player_id),
        )
        .subquery()
        .c
    )
    rank = build_rank_expression(totals.points, totals.on_time_count, partition_by=totals.number)
    ranked = select(totals.player_id, totals.number, rank.label("rank")).subquery().c
    matchdays = select(func.array_agg(aggregate_order_by(coupons.c.matchday, number)))
    statement = select(
        ranked.player_id,
        func.array_agg(aggregate_order_by(ranked.rank, ranked.number)).label("ranks"),
        matchdays.label("matchdays"),
    ).group_by(ranked.player_id)
    rows = (await db.execute(statement)).all()
    return RankHistory(
        matchdays=rows[0].matchdays if rows else [],
        ranks_by_player={row.player_id: row.ranks for row in rows},
    )
