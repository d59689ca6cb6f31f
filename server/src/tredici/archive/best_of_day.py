from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.auth.models import User
from tredici.cache import RevisionCache
from tredici.coupons.models import Coupon, CouponColumn
from tredici.coupons.scoring import IS_BEST_OF_DAY
from tredici.coupons.service import IS_IN_SEASON
from tredici.leagues.context import LeagueContext
from tredici.leagues.models import Player
from tredici.leagues.schemas import PlayerReference


@dataclass(frozen=True)
class BestOfDay:
    best_points: int = 0
    best_players: list[PlayerReference] = field(default_factory=list)


BEST_OF_DAY_CACHE = RevisionCache[dict[UUID, BestOfDay]](max_entries=256)

SELECT_BEST_COLUMNS = (
    select(CouponColumn.coupon_id, CouponColumn.points, Player.id, User.display_name)
    .join_from(CouponColumn, Coupon)
    .join_from(CouponColumn, Player)
    .outerjoin(User)
    .where(IS_IN_SEASON, IS_BEST_OF_DAY)
    .order_by(User.display_name)
)


async def get_best_of_day_by_coupon(
    context: LeagueContext, season_id: UUID
) -> dict[UUID, BestOfDay]:
    """A coupon on which nobody has scored has no entry."""
    return await BEST_OF_DAY_CACHE.get_or_load(
        context.revision, season_id, lambda: load_best_of_day_by_coupon(context.db, season_id)
    )


async def load_best_of_day_by_coupon(db: AsyncSession, season_id: UUID) -> dict[UUID, BestOfDay]:
    best_by_coupon: dict[UUID, BestOfDay] = {}
    rows = await db.execute(SELECT_BEST_COLUMNS, {"season_id": season_id})
    for coupon_id, points, player_id, name in rows:
        best = best_by_coupon.setdefault(coupon_id, BestOfDay(points))
        best.best_players.append(PlayerReference(player_id=player_id, display_name=name))
    return best_by_coupon
