"""Column points, computed in SQL from signs and results."""

from datetime import datetime

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.coupons.models import Coupon, CouponColumn, Match
from tredici.coupons.signs import MatchResult

IS_CORRECT_PICK = func.substr(CouponColumn.signs, Match.order, 1) == Match.result
IS_BEST_OF_DAY = (CouponColumn.points > 0) & (CouponColumn.rank == 1)


async def score_columns(db: AsyncSession, coupon: Coupon) -> None:
    """Recompute `points`, `exact` and `rank` of every column of `coupon` from its results."""
    points = func.count().filter(IS_CORRECT_PICK)
    scores = (
        select(
            CouponColumn.player_id,
            points.label("points"),
            func.rank().over(order_by=points.desc()).label("rank"),
        )
        .join(Match, Match.coupon_id == CouponColumn.coupon_id)
        .where(CouponColumn.coupon_id == coupon.id)
        .group_by(CouponColumn.player_id)
        .subquery()
    )
    max_points = sum(match.result is not MatchResult.VOID for match in coupon.matches)
    has_results = any(match.result for match in coupon.matches)
    await db.execute(
        update(CouponColumn)
        .where(CouponColumn.coupon_id == coupon.id, CouponColumn.player_id == scores.c.player_id)
        .values(
            points=scores.c.points,
            exact=(scores.c.points == max_points) & (scores.c.points > 0),
            rank=scores.c.rank if has_results else None,
        )
        .execution_options(synchronize_session=False)
    )


def build_points_expression(
    known_at: datetime | SQLColumnExpression[datetime | None] | None,
) -> ColumnElement[int]:
    """Return a column's points without the late results that were entered after `known_at`."""
    late_points = select(func.count()).where(
        Match.coupon_id == CouponColumn.coupon_id, Match.late_result_at > known_at, IS_CORRECT_PICK
    )
    return CouponColumn.points - late_points.correlate_except(Match).scalar_subquery()
