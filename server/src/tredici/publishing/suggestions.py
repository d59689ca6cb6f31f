from sqlalchemy import bindparam, func, select

from tredici.categories.models import Category
from tredici.coupons.models import MAX_MATCHDAY, Coupon
from tredici.coupons.service import IS_IN_SEASON
from tredici.leagues.context import LeagueContext
from tredici.publishing.schemas import CouponSuggestion
from tredici.publishing.usual_deadline import suggest_deadline

SELECT_CATEGORY_USAGE = (
    select(
        Category.id,
        func.max(Coupon.matchday).filter(IS_IN_SEASON),
        func.array_agg(Coupon.deadline).filter(Coupon.id.is_not(None)),
    )
    .outerjoin(Coupon)
    .where(Category.league_id == bindparam("league_id"))
    .group_by(Category.id)
    .order_by(func.count(Coupon.id).desc(), Category.name)
)


async def list_coupon_suggestions(context: LeagueContext) -> list[CouponSuggestion]:
    """Suggest the next coupon of each category, most used first, then one for a new category."""
    parameters = {"league_id": context.league_id, "season_id": context.season_id}
    rows = await context.db.execute(SELECT_CATEGORY_USAGE, parameters)
    suggestions = [
        CouponSuggestion(
            category_id=category_id,
            matchday=min((last_matchday or 0) + 1, MAX_MATCHDAY),
            deadline=suggest_deadline(deadlines or [], context.now),
        )
        for category_id, last_matchday, deadlines in rows
    ]
    default_deadline = suggest_deadline([], context.now)
    return [*suggestions, CouponSuggestion(category_id=None, matchday=1, deadline=default_deadline)]
