"""Reading columns."""

from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, bindparam, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.auth.models import User
from tredici.coupons.models import STATUSES_AFTER_DEADLINE, CouponColumn
from tredici.coupons.schemas import ColumnView, CouponView, PickView
from tredici.coupons.scoring import IS_BEST_OF_DAY
from tredici.coupons.signs import MatchResult, Sign, get_outcome
from tredici.database import count_rows
from tredici.errors import ErrorCode, ForbiddenError
from tredici.leagues.context import LeagueContext
from tredici.leagues.models import Player

# The outer column is a literal because SQLAlchemy does not correlate inside RETURNING.
DISPLAY_NAME = (
    select(User.display_name)
    .join(Player)
    .where(Player.id == literal_column("coupon_columns.player_id"))
    .label("display_name")
)
COLUMN_VIEW_FIELDS = (
    *CouponColumn.__table__.columns,
    DISPLAY_NAME,
    IS_BEST_OF_DAY.label("is_best"),
)
SELECT_PLAYER_COLUMNS = select(*COLUMN_VIEW_FIELDS).where(
    CouponColumn.player_id == bindparam("player_id"),
    CouponColumn.coupon_id.in_(bindparam("coupon_ids")),
)


@lru_cache(maxsize=4096)
def get_pick_view(match_id: UUID, sign: str, result: MatchResult | None) -> PickView:
    """Memoized, because all columns of a coupon share three different picks for each match."""
    return PickView(match_id=match_id, sign=Sign(sign), outcome=get_outcome(sign, result))


def build_column_view(coupon: CouponView, row: RowMapping) -> ColumnView:
    """Build the view of a `row` of COLUMN_VIEW_FIELDS."""
    picks = [
        get_pick_view(match.id, sign, match.result)
        for match, sign in zip(coupon.matches, row["signs"], strict=False)
    ]
    return ColumnView.model_validate({**row, "picks": picks})


async def list_columns(
    db: AsyncSession, coupon: CouponView, *conditions: ColumnElement[bool]
) -> list[ColumnView]:
    """Return the columns that match `conditions`, best first. Raises before the deadline."""
    if coupon.status not in STATUSES_AFTER_DEADLINE:
        raise ForbiddenError(ErrorCode.PICKS_HIDDEN, "Columns are hidden until the deadline")
    rows = await db.execute(
        select(*COLUMN_VIEW_FIELDS)
        .where(CouponColumn.coupon_id == coupon.id, *conditions)
        .order_by(CouponColumn.points.desc(), DISPLAY_NAME, CouponColumn.player_id)
    )
    return [build_column_view(coupon, row) for row in rows.mappings()]


async def get_own_columns(
    context: LeagueContext, coupons: list[CouponView]
) -> dict[UUID, ColumnView]:
    """Return the caller's columns on `coupons` by coupon id."""
    coupons_by_id = {coupon.id: coupon for coupon in coupons}
    rows = await context.db.execute(
        SELECT_PLAYER_COLUMNS, {"player_id": context.player_id, "coupon_ids": list(coupons_by_id)}
    )
    return {
        row["coupon_id"]: build_column_view(coupons_by_id[row["coupon_id"]], row)
        for row in rows.mappings()
    }


async def count_columns(db: AsyncSession, coupon_id: UUID) -> int:
    return await count_rows(db, CouponColumn.coupon_id == coupon_id)
