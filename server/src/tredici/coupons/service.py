"""Reading coupons, and who may read them."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from tredici.cache import RevisionCache
from tredici.categories.models import Category
from tredici.coupons.models import REVERSE_COUPON_ORDER, Coupon, CouponColumn, Match
from tredici.coupons.schemas import CouponSummary, CouponView
from tredici.errors import ErrorCode, ForbiddenError, NotFoundError
from tredici.leagues.context import LeagueContext

COUPON_CACHE = RevisionCache[CouponView](max_entries=512)

IS_IN_SEASON = Coupon.season_id == bindparam("season_id")
# The SQL form of `has_received`.
IS_RECEIVED = Coupon.published_at >= bindparam("joined_at")

SELECT_COUPON_WITH_MATCHES = (
    select(Coupon)
    .options(
        joinedload(Coupon.category),
        joinedload(Coupon.matches).options(
            joinedload(Match.home_team), joinedload(Match.away_team)
        ),
    )
    .where(Coupon.id == bindparam("coupon_id"))
)
SELECT_COUPON_SUMMARIES = (
    select(
        Coupon.id,
        Category.name.label("category_name"),
        Coupon.matchday,
        Coupon.status,
        Coupon.deadline,
        func.count().label("match_count"),
        func.count(Match.result).label("result_count"),
        func.count().filter(Match.postponed).label("postponed_count"),
        select(func.count()).where(CouponColumn.coupon_id == Coupon.id).label("column_count"),
    )
    .join(Coupon.category)
    .join(Coupon.matches)
    .group_by(Coupon.id, Category.id)
    .order_by(*REVERSE_COUPON_ORDER)
)


class CouponNotVisibleError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.COUPON_NOT_VISIBLE,
            "The coupon is a draft or was published before the caller joined",
        )


def has_received(context: LeagueContext, coupon: CouponView) -> bool:
    """Return whether the caller plays `coupon`."""
    return coupon.published_at is not None and coupon.published_at >= context.joined_at


async def load_coupon(db: AsyncSession, coupon_id: UUID) -> Coupon:
    """Load a coupon with its category, matches and teams."""
    coupons = await db.scalars(SELECT_COUPON_WITH_MATCHES, {"coupon_id": coupon_id})
    coupon = coupons.unique().one_or_none()
    if coupon is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"No Coupon with id {coupon_id}")
    return coupon


async def get_visible_coupon(context: LeagueContext, coupon_id: UUID) -> CouponView:
    async def load_view() -> CouponView:
        return CouponView.model_validate(await load_coupon(context.db, coupon_id))

    coupon = await COUPON_CACHE.get_or_load(context.revision, coupon_id, load_view)
    if not (context.is_organizer or has_received(context, coupon)):
        raise CouponNotVisibleError
    return coupon


async def list_coupon_summaries(
    context: LeagueContext, condition: ColumnElement[bool]
) -> list[CouponSummary]:
    """Return the league's coupons that match `condition`, latest deadline first."""
    rows = await context.db.execute(
        SELECT_COUPON_SUMMARIES.where(Coupon.league_id == context.league_id, condition)
    )
    return [CouponSummary.model_validate(row._asdict()) for row in rows]
