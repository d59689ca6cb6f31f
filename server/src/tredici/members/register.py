from sqlalchemy import ColumnElement, func, or_, select

from tredici.auth.models import User
from tredici.coupons.models import Coupon, CouponColumn
from tredici.leagues.context import LeagueContext
from tredici.leagues.models import Player
from tredici.members.schemas import MemberView


async def list_members(
    context: LeagueContext, *conditions: ColumnElement[bool]
) -> list[MemberView]:
    """Return the members that match `conditions`: active ones first, then by name."""
    submitted_at = func.max(CouponColumn.submitted_at).over(partition_by=CouponColumn.player_id)
    columns = (
        select(
            CouponColumn.player_id,
            CouponColumn.carried_over,
            Coupon.deadline,
            submitted_at.label("last_submitted_at"),
        )
        .join(Coupon)
        .where(Coupon.season_id == context.season_id)
        .subquery()
        .c
    )
    streaks = (
        select(columns.player_id, func.count().label("length"))
        .where(
            columns.carried_over,
            or_(columns.last_submitted_at.is_(None), columns.deadline > columns.last_submitted_at),
        )
        .group_by(columns.player_id)
        .subquery()
    )
    rows = await context.db.execute(
        select(
            Player.id.label("player_id"),
            User.display_name,
            Player.role,
            Player.active,
            Player.removed,
            Player.joined_at,
            func.coalesce(streaks.c.length, 0).label("carried_over_streak"),
        )
        .join_from(Player, User)
        .outerjoin(streaks, streaks.c.player_id == Player.id)
        .where(Player.league_id == context.league_id, *conditions)
        .order_by(Player.active.desc(), User.display_name, Player.id)
    )
    return [MemberView.model_validate(row._asdict()) for row in rows]
