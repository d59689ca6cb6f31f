"""Creating, changing and deleting a cup."""

from uuid import UUID

from sqlalchemy import delete

from tredici.categories.models import Category
from tredici.cups.derivation import replay_cup
from tredici.cups.inputs import load_published_coupons
from tredici.cups.models import Cup
from tredici.cups.rules import find_rule_violation
from tredici.cups.schemas import (
    CupInput,
    CupSettings,
    CupUpdate,
    CupView,
)
from tredici.cups.snapshots import load_snapshots
from tredici.cups.state import CupStatus
from tredici.cups.views import build_cup_view, build_draw
from tredici.database import count_rows
from tredici.errors import ConflictError, ErrorCode, InvalidInputError
from tredici.leagues.changes import publish_change
from tredici.leagues.context import LeagueContext, belongs_to_league
from tredici.realtime.events import Topic

# Every confirmation of results replays all of them.
MAX_CUPS_PER_SEASON = 50


async def create_cup(context: LeagueContext, body: CupInput) -> CupView:
    await validate_settings(context, body)
    if await count_rows(context.db, Cup.season_id == context.season_id) >= MAX_CUPS_PER_SEASON:
        raise ConflictError(
            ErrorCode.CUP_LIMIT_REACHED, f"A season has at most {MAX_CUPS_PER_SEASON} cups"
        )
    cup = Cup(
        **dict(body), season_id=context.season_id, rounds_after=context.now, created_at=context.now
    )
    context.db.add(cup)
    return await save_cup(context, cup)


async def update_cup(context: LeagueContext, cup_id: UUID, body: CupUpdate) -> CupView:
    cup = await context.db.get_one(Cup, cup_id)
    if cup.status is not CupStatus.SETUP:
        raise ConflictError(ErrorCode.CUP_STARTED, f"The cup's status is {cup.status}, not setup")
    await validate_settings(context, body)
    for field_name, value in body:
        setattr(cup, field_name, value)
    return await save_cup(context, cup)


async def delete_cup(context: LeagueContext, cup_id: UUID) -> None:
    await context.db.execute(delete(Cup).where(Cup.id == cup_id))
    await publish_change(context.db, context.league_id, Topic.CUPS)


async def validate_settings(context: LeagueContext, settings: CupSettings) -> None:
    if violation := find_rule_violation(settings.rules):
        raise InvalidInputError(ErrorCode.INVALID_CUP_RULES, f"Invalid cup rules: {violation}")
    await check_category(context, settings.category_id)


async def check_category(context: LeagueContext, category_id: UUID) -> None:
    if not await belongs_to_league(context, Category, category_id):
        raise InvalidInputError(
            ErrorCode.INVALID_REFERENCE, f"No category {category_id} in this league", "categoryId"
        )


async def save_cup(context: LeagueContext, cup: Cup) -> CupView:
    await context.db.flush()
    season_coupons = await load_published_coupons(context.db, cup.season_id)
    await replay_cup(context.db, cup, season_coupons, context.now)
    await publish_change(context.db, context.league_id, Topic.CUPS)
    snapshot = (await load_snapshots(context, cup.season_id))[cup.id]
    return await build_cup_view(context, snapshot, build_draw(snapshot))
