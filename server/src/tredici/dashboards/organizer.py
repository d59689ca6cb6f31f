from uuid import UUID

from sqlalchemy import exists, func, or_, select

from tredici.categories.models import Category
from tredici.categories.service import list_categories
from tredici.coupons.closing import is_recipient
from tredici.coupons.columns import count_columns
from tredici.coupons.models import (
    STATUSES_AFTER_DEADLINE,
    Coupon,
    CouponColumn,
    CouponStatus,
    Match,
)
from tredici.coupons.schemas import CouponSummary
from tredici.coupons.service import get_visible_coupon, list_coupon_summaries
from tredici.cups.models import Cup
from tredici.cups.service import list_dependent_cup_names
from tredici.dashboards.schemas import (
    CouponDashboard,
    EditorDashboard,
    OrganizerDashboard,
    SubmissionProgress,
)
from tredici.leagues.context import LeagueContext
from tredici.leagues.limits import count_active_members
from tredici.leagues.models import League, Player, Season
from tredici.leagues.players import list_player_references
from tredici.publishing.suggestions import list_coupon_suggestions
from tredici.teams.models import Team
from tredici.teams.service import list_teams

NEEDS_ORGANIZER = or_(
    Coupon.status != CouponStatus.SCORED, Coupon.matches.any(Match.postponed.is_(True))
)
COUNT_CONDITIONS = {
    "coupon_count": Coupon.season_id == Season.id,
    "cup_count": Cup.season_id == Season.id,
    "member_count": (Player.league_id == League.id) & Player.active,
    "team_count": Team.league_id == League.id,
    "category_count": Category.league_id == League.id,
}
SELECT_LEAGUE_TOTALS = select(
    League.invite_code,
    Season.name.label("season_name"),
    exists()
    .where(Coupon.league_id == League.id, Coupon.status != CouponStatus.DRAFT)
    .label("has_published_coupon"),
    *(
        select(func.count()).where(condition).label(name)
        for name, condition in COUNT_CONDITIONS.items()
    ),
).join_from(League, Season)


async def get_organizer_dashboard(context: LeagueContext) -> OrganizerDashboard:
    totals = await context.db.execute(SELECT_LEAGUE_TOTALS.where(Season.id == context.season_id))
    coupons = list(reversed(await list_coupon_summaries(context, NEEDS_ORGANIZER)))
    suggestions = await list_coupon_suggestions(context)
    return OrganizerDashboard(
        **totals.one()._asdict(),
        open_coupons=[
            await get_submission_progress(context, coupon)
            for coupon in coupons
            if coupon.status is CouponStatus.OPEN
        ],
        awaiting_results=[coupon for coupon in coupons if coupon.status in STATUSES_AFTER_DEADLINE],
        drafts=[coupon for coupon in coupons if coupon.status is CouponStatus.DRAFT],
        next_matchday=suggestions[0].matchday,
    )


async def get_submission_progress(
    context: LeagueContext, summary: CouponSummary
) -> SubmissionProgress:
    coupon = await get_visible_coupon(context, summary.id)
    missing_players = await list_player_references(
        context.db,
        is_recipient(context.league_id, coupon.published_at),
        ~exists().where(CouponColumn.coupon_id == coupon.id, CouponColumn.player_id == Player.id),
    )
    return SubmissionProgress(
        coupon=summary,
        recipient_count=summary.column_count + len(missing_players),
        missing_players=missing_players,
    )


async def get_editor_dashboard(
    context: LeagueContext, *, has_fixture_source: bool
) -> EditorDashboard:
    return EditorDashboard(
        teams=await list_teams(context),
        categories=await list_categories(context),
        suggestions=await list_coupon_suggestions(context),
        recipient_count=await count_active_members(context.db, context.league_id),
        has_fixture_source=has_fixture_source,
    )


async def get_coupon_dashboard(context: LeagueContext, coupon_id: UUID) -> CouponDashboard:
    return CouponDashboard(
        coupon=await get_visible_coupon(context, coupon_id),
        column_count=await count_columns(context.db, coupon_id),
        dependent_cup_names=await list_dependent_cup_names(context, coupon_id),
    )
