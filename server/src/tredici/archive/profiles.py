"""A player's page: statistics and rank history over the season's scored coupons."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.archive.matchdays import list_player_matchdays
from tredici.archive.schemas import PlayerProfile, PlayerStatistics, RankPoint
from tredici.auth.models import User
from tredici.coupons.models import Coupon, CouponColumn, Match
from tredici.coupons.scoring import IS_BEST_OF_DAY
from tredici.coupons.signs import MatchResult
from tredici.leagues.context import LeagueContext
from tredici.leagues.models import Player
from tredici.standings.history import get_rank_history
from tredici.standings.position import find_position
from tredici.standings.queries import IS_SCORED_IN_SEASON
from tredici.standings.service import get_table

SELECT_PLAYER = (
    select(Player.active, User.display_name)
    .outerjoin(User)
    .where(Player.id == bindparam("player_id"))
)
DECIDED_PICK_COUNT = select(func.count()).where(
    Match.coupon_id == CouponColumn.coupon_id,
    Match.order <= func.length(CouponColumn.signs),
    Match.result != MatchResult.VOID,
)
SELECT_STATISTICS = (
    select(
        func.sum(CouponColumn.points),
        func.sum(DECIDED_PICK_COUNT.scalar_subquery()),
        func.max(CouponColumn.points),
        func.count().filter(IS_BEST_OF_DAY),
    )
    .join_from(CouponColumn, Coupon)
    .where(CouponColumn.player_id == bindparam("player_id"), IS_SCORED_IN_SEASON)
)


async def get_player_profile(
    context: LeagueContext, player_id: UUID, season_id: UUID
) -> PlayerProfile:
    players = await context.db.execute(SELECT_PLAYER, {"player_id": player_id})
    active, display_name = players.one()
    position = find_position(await get_table(context.db, context.revision, season_id), player_id)
    return PlayerProfile(
        player_id=player_id,
        display_name=display_name,
        active=active,
        rank=position.rank if position else None,
        points=position.points if position else 0,
        statistics=await compute_statistics(context.db, player_id, season_id),
        rank_history=await list_rank_points(context, player_id, season_id),
        matchdays=await list_player_matchdays(context, player_id, season_id),
    )


async def compute_statistics(
    db: AsyncSession, player_id: UUID, season_id: UUID
) -> PlayerStatistics:
    totals = await db.execute(SELECT_STATISTICS, {"player_id": player_id, "season_id": season_id})
    points, pick_count, best_points, matchdays_won = totals.one()
    return PlayerStatistics(
        hit_rate=round(100 * points / pick_count) if pick_count else None,
        best_points=best_points,
        matchdays_won=matchdays_won,
    )


async def list_rank_points(
    context: LeagueContext, player_id: UUID, season_id: UUID
) -> list[RankPoint]:
    history = await get_rank_history(context, season_id)
    caller_ranks = history.ranks_by_player.get(context.player_id)
    return [
        RankPoint(
            matchday=history.matchdays[index],
            rank=rank,
            caller_rank=caller_ranks[index] if caller_ranks else None,
        )
        for index, rank in enumerate(history.ranks_by_player.get(player_id, []))
    ]
