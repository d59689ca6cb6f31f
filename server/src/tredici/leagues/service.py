import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.database import count_rows
from tredici.errors import ConflictError, ErrorCode
from tredici.leagues.changes import publish_change
from tredici.leagues.context import LeagueContext
from tredici.leagues.limits import check_league_limit, count_active_members
from tredici.leagues.models import League, Player, Role, Season
from tredici.leagues.season_names import build_season_name
from tredici.realtime.events import AccessEvent, Topic, emit_event

# Excludes the look-alike groups 0/O, 1/I/L, 2/Z, 5/S and 8/B.
INVITE_CODE_ALPHABET = "34679ACDEFGHJKMNPQRTUVWXY"
INVITE_CODE_LENGTH = 6


async def generate_invite_code(db: AsyncSession) -> str:
    while True:
        code = "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))
        if await count_rows(db, League.invite_code == code) == 0:
            return code


async def create_league(db: AsyncSession, user_id: UUID, name: str, now: datetime) -> League:
    await check_league_limit(db, user_id)
    invite_code = await generate_invite_code(db)
    league = League(name=name, invite_code=invite_code, created_by=user_id, created_at=now)
    db.add(league)
    await db.flush()
    db.add(Season(league_id=league.id, name=build_season_name(now), started_at=now))
    db.add(Player(league_id=league.id, user_id=user_id, role=Role.ORGANIZER, joined_at=now))
    await emit_event(db, AccessEvent(user_id=user_id))
    return league


async def rename_league(context: LeagueContext, name: str) -> League:
    league = await context.db.get_one(League, context.league_id)
    league.name = name
    await publish_change(context.db, league.id, Topic.LEAGUE)
    return league


async def regenerate_invite_code(context: LeagueContext) -> League:
    league = await context.db.get_one(League, context.league_id)
    league.invite_code = await generate_invite_code(context.db)
    await publish_change(context.db, league.id, Topic.LEAGUE)
    return league


async def delete_league(context: LeagueContext) -> None:
    """Only the last active member may, so no one loses a league that they still play in."""
    if await count_active_members(context.db, context.league_id) > 1:
        raise ConflictError(ErrorCode.LEAGUE_HAS_MEMBERS, "The league has other active members")
    await publish_change(context.db, context.league_id, Topic.LEAGUE)
    await delete_league_rows(context.db, context.league_id)


async def delete_league_rows(db: AsyncSession, league_id: UUID) -> None:
    # Seasons go first: their coupons and cups reference the league's teams and categories.
    await db.execute(delete(Season).where(Season.league_id == league_id))
    await db.execute(delete(League).where(League.id == league_id))
