import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.database import count_rows
from tredici.errors import ErrorCode, ForbiddenError, NotFoundError
from tredici.leagues.changes import lock_league, publish_change
from tredici.leagues.context import LeagueContext
from tredici.leagues.limits import check_league_limit, check_member_limit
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


async def get_league_by_invite_code(db: AsyncSession, code: str) -> League:
    league = await db.scalar(select(League).where(League.invite_code == code))
    if league is None:
        raise NotFoundError(ErrorCode.INVALID_INVITE_CODE, "No league has this invite code", "code")
    return league


async def join_league(db: AsyncSession, user_id: UUID, code: str, now: datetime) -> League:
    league = await get_league_by_invite_code(db, code)
    await lock_league(db, league.id)
    # The league can be deleted, or its code replaced, while the lock is awaited.
    await get_league_by_invite_code(db, code)
    player = await db.scalar(
        select(Player).where(Player.league_id == league.id, Player.user_id == user_id)
    )
    if player is None:
        player = Player(league_id=league.id, user_id=user_id, role=Role.PLAYER, joined_at=now)
    elif player.removed:
        raise ForbiddenError(
            ErrorCode.MEMBER_REMOVED, "Only an organizer can readmit a removed member", "code"
        )
    elif player.active:
        return league
    await activate_player(db, player, user_id)
    await publish_change(db, league.id, Topic.MEMBERS)
    return league


async def activate_player(db: AsyncSession, player: Player, user_id: UUID) -> None:
    """Make a new or inactive `player` an active member. The caller holds the league's lock."""
    await check_member_limit(db, player.league_id)
    await check_league_limit(db, user_id)
    player.active = True
    player.removed = False
    player.deactivated_at = None
    db.add(player)
    await emit_event(db, AccessEvent(user_id=user_id))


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
