from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.auth.models import User
from tredici.auth.sessions import InvalidSessionError
from tredici.database import count_rows
from tredici.errors import ConflictError, ErrorCode
from tredici.leagues.models import Player

MAX_MEMBERS_PER_LEAGUE = 1000
MAX_LEAGUES_PER_USER = 50


async def count_active_members(db: AsyncSession, league_id: UUID) -> int:
    return await count_rows(db, Player.league_id == league_id, Player.active.is_(True))


async def check_member_limit(db: AsyncSession, league_id: UUID) -> None:
    """Raise unless the league can take one more member. The caller holds the league's lock."""
    if await count_active_members(db, league_id) >= MAX_MEMBERS_PER_LEAGUE:
        raise ConflictError(
            ErrorCode.MEMBER_LIMIT_REACHED, f"A league has at most {MAX_MEMBERS_PER_LEAGUE} members"
        )


async def check_league_limit(db: AsyncSession, user_id: UUID) -> None:
    """Raise unless the user can enter one more league. Locks the user against concurrent joins."""
    locked_user = select(User.id).where(User.id == user_id).with_for_update(key_share=True)
    if await db.scalar(locked_user) is None:
        raise InvalidSessionError
    league_count = await count_rows(db, Player.user_id == user_id, Player.active.is_(True))
    if league_count >= MAX_LEAGUES_PER_USER:
        raise ConflictError(
            ErrorCode.LEAGUE_LIMIT_REACHED, f"A user has at most {MAX_LEAGUES_PER_USER} leagues"
        )
