"""Every player's rank after each scored coupon of a season."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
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
    """Parallel lists with one item for each scored coupon, oldest first."""

    matchdays: list[int]
    ranks: list[int]


HISTORY_CACHE = RevisionCache[dict[UUID, RankHistory]](max_entries=128)


async def get_rank_history(context: LeagueContext, season_id: UUID) -> dict[UUID, RankHistory]:
    """Return the histories by player id."""
    return await HISTORY_CACHE.get_or_load(
        context.revision, season_id, lambda: load_rank_history(context.db, season_id)
    )


async def load_rank_history(db: AsyncSession, season_id: UUID) -> dict[UUID, RankHistory]:
    players = select_season_players(season_id)
    player_id = players.c.player_id
    points = func.sum(func.coalesce(CouponColumn.points, 0))
    on_time_count = func.count().filter(IS_ON_TIME)
    running_totals = (
        select(
            player_id,
            Coupon.matchday,
            func.row_number()
            .over(partition_by=player_id, order_by=COUPON_ORDER)
            .label("coupon_number"),
            points.over(partition_by=player_id, order_by=COUPON_ORDER).label("points"),
            on_time_count.over(partition_by=player_id, order_by=COUPON_ORDER).label("on_time"),
        )
        .join_from(players, Coupon, is_scored_in_season(season_id))
        .outerjoin(
            CouponColumn,
            (CouponColumn.coupon_id == Coupon.id) & (CouponColumn.player_id == player_id),
        )
        .subquery()
    )
    totals = running_totals.c
    rank = build_rank_expression(totals.points, totals.on_time, partition_by=totals.coupon_number)
    ranked = select(running_totals, rank.label("rank")).subquery().c
    rows = await db.execute(
        select(
            ranked.player_id,
            func.array_agg(aggregate_order_by(ranked.matchday, ranked.coupon_number)),
            func.array_agg(aggregate_order_by(ranked.rank, ranked.coupon_number)),
        ).group_by(ranked.player_id)
    )
    return {key: RankHistory(list(matchdays), list(ranks)) for key, matchdays, ranks in rows}
