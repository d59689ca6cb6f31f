from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.cache import RevisionCache
from tredici.categories.models import Category
from tredici.categories.schemas import CategoryView
from tredici.coupons.models import COUPON_ORDER, Coupon
from tredici.errors import ErrorCode, NotFoundError
from tredici.leagues.context import LeagueContext, belongs_to_league
from tredici.standings.position import find_position
from tredici.standings.queries import IS_SCORED_IN_SEASON, build_standings_statement
from tredici.standings.schemas import StandingRow, StandingsTable, StandingsView

TABLE_CACHE = RevisionCache[StandingsTable](max_entries=256)

SELECT_SCORED_COUPONS = (
    select(Coupon.id, Coupon.category_id, Category.name.label("category_name"))
    .join(Coupon.category)
    .where(IS_SCORED_IN_SEASON)
    .order_by(*COUPON_ORDER)
)


async def get_standings(
    context: LeagueContext, season_id: UUID, category_id: UUID | None
) -> StandingsView:
    if category_id and not await belongs_to_league(context, Category, category_id):
        raise NotFoundError(ErrorCode.NOT_FOUND, f"No category {category_id} in this league")
    table = await get_table(context.db, context.revision, season_id, category_id)
    return StandingsView(**dict(table), position=find_position(table, context.player_id))


async def get_table(
    db: AsyncSession, revision: UUID, season_id: UUID, category_id: UUID | None = None
) -> StandingsTable:
    return await TABLE_CACHE.get_or_load(
        revision, (season_id, category_id), lambda: load_table(db, season_id, category_id)
    )


async def load_table(db: AsyncSession, season_id: UUID, category_id: UUID | None) -> StandingsTable:
    season_coupons = (await db.execute(SELECT_SCORED_COUPONS, {"season_id": season_id})).all()
    category_names = {coupon.category_id: coupon.category_name for coupon in season_coupons}
    coupons = [coupon for coupon in season_coupons if category_id in (None, coupon.category_id)]

    # Nobody has a rank before the first coupon, so that coupon shows no movement.
    latest_coupon_id = coupons[-1].id if len(coupons) > 1 else None
    rows = await db.execute(
        build_standings_statement(),
        {"season_id": season_id, "category_id": category_id, "latest_coupon_id": latest_coupon_id},
    )
    return StandingsTable(
        rows=[StandingRow.model_validate(row._asdict()) for row in rows],
        scored_coupon_count=len(coupons),
        categories=[CategoryView(id=key, name=name) for key, name in category_names.items()],
    )
