from uuid import UUID

from sqlalchemy import func, select, update

from tredici.audit.models import AuditKind
from tredici.audit.schemas import AuditDetails
from tredici.audit.service import record_event
from tredici.coupons.models import Coupon, CouponStatus
from tredici.cups.models import Cup
from tredici.cups.service import list_cup_winners
from tredici.cups.state import CupStatus
from tredici.database import count_rows
from tredici.errors import ConflictError, ErrorCode
from tredici.leagues.changes import publish_change
from tredici.leagues.context import LeagueContext
from tredici.leagues.models import Season
from tredici.leagues.season_names import build_season_name
from tredici.realtime.events import Topic
from tredici.seasons.schemas import PastSeason, SeasonOverview, SeasonView
from tredici.standings.position import PODIUM_SIZE
from tredici.standings.service import get_table


async def get_season_overview(context: LeagueContext) -> SeasonOverview:
    statement = (
        select(Season)
        .where(Season.league_id == context.league_id)
        .order_by(Season.ended_at.desc().nulls_first())
    )
    seasons = [SeasonView.model_validate(season) for season in await context.db.scalars(statement)]
    suggested_name = build_season_name(context.now)
    if any(season.name == suggested_name for season in seasons):
        suggested_name = f"{suggested_name} ({len(seasons) + 1}ª)"
    current_season, *past_seasons = seasons
    return SeasonOverview(
        current=current_season,
        past=[await build_past_season(context, season) for season in past_seasons],
        suggested_name=suggested_name,
        blocker=await find_season_blocker(context),
    )


async def build_past_season(context: LeagueContext, season: SeasonView) -> PastSeason:
    table = await get_table(context.db, context.revision, season.id)
    return PastSeason(
        **dict(season),
        podium=[row for row in table.rows if row.rank <= PODIUM_SIZE],
        cup_winners=await list_cup_winners(context, season.id),
    )


async def find_season_blocker(context: LeagueContext) -> ErrorCode | None:
    statement = select(Coupon.status).where(Coupon.season_id == context.season_id).distinct()
    statuses = set(await context.db.scalars(statement))
    if statuses & {CouponStatus.OPEN, CouponStatus.CLOSED}:
        return ErrorCode.SEASON_HAS_UNSCORED_COUPONS
    if CouponStatus.SCORED not in statuses:
        return ErrorCode.SEASON_EMPTY
    is_under_way = Cup.status.in_((CupStatus.GROUPS, CupStatus.KNOCKOUT))
    if await count_rows(context.db, Cup.season_id == context.season_id, is_under_way):
        return ErrorCode.SEASON_HAS_CUP_UNDER_WAY
    return None


async def start_season(context: LeagueContext, name: str) -> SeasonView:
    """End the current season and start the next, which inherits its drafts and cups in setup."""
    if blocker := await find_season_blocker(context):
        raise ConflictError(blocker, f"The current season cannot end: {blocker}")
    db = context.db
    await db.execute(
        update(Season).where(Season.id == context.season_id).values(ended_at=context.now)
    )
    season = Season(league_id=context.league_id, name=name, started_at=context.now)
    db.add(season)
    await db.flush()
    await move_drafts(context, season.id)
    await db.execute(
        update(Cup)
        .where(Cup.season_id == context.season_id, Cup.status == CupStatus.SETUP)
        .values(season_id=season.id)
    )
    record_event(context, AuditKind.SEASON_STARTED, AuditDetails(season_name=name))
    await publish_change(db, context.league_id, Topic.LEAGUE)
    return SeasonView.model_validate(season)


async def move_drafts(context: LeagueContext, new_season_id: UUID) -> None:
    """Move the current season's drafts to `new_season_id`, numbered from 1 in each category."""
    matchday = func.row_number().over(partition_by=Coupon.category_id, order_by=Coupon.matchday)
    drafts = (
        select(Coupon.id, matchday.label("matchday"))
        .where(Coupon.season_id == context.season_id, Coupon.status == CouponStatus.DRAFT)
        .subquery()
    )
    await context.db.execute(
        update(Coupon)
        .where(Coupon.id == drafts.c.id)
        .values(season_id=new_season_id, matchday=drafts.c.matchday)
    )
