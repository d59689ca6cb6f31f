from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.accounts.schemas import AccountUpdate, PasswordChangeInput
from tredici.auth.hashing import hash_password, verify_password
from tredici.auth.models import AuthSession, User
from tredici.auth.sessions import revoke_sessions
from tredici.errors import ErrorCode, InvalidInputError
from tredici.leagues.changes import lock_league, publish_change
from tredici.leagues.models import Player
from tredici.realtime.events import Topic
from tredici.settings import Settings


async def lock_user_leagues(db: AsyncSession, user_id: UUID) -> Sequence[UUID]:
    """Lock every league in which the user has a row, in id order to avoid deadlocks."""
    statement = select(Player.league_id).where(Player.user_id == user_id).order_by(Player.league_id)
    league_ids = (await db.scalars(statement)).all()
    for league_id in league_ids:
        await lock_league(db, league_id)
    return league_ids


async def update_account(db: AsyncSession, user: User, changes: AccountUpdate) -> None:
    if changes.display_name is not None:
        for league_id in await lock_user_leagues(db, user.id):
            await publish_change(db, league_id, Topic.MEMBERS)
    for field, value in changes.model_dump(by_alias=False, exclude_none=True).items():
        setattr(user, field, value)


async def change_password(
    db: AsyncSession, settings: Settings, user: User, session_id: UUID, change: PasswordChangeInput
) -> None:
    """Set the new password and revoke every session but `session_id`."""
    if not await verify_password(change.current_password, user.password_hash):
        raise InvalidInputError(
            ErrorCode.WRONG_PASSWORD, "currentPassword is wrong", "currentPassword"
        )
    user.password_hash = await hash_password(settings, change.new_password)
    await revoke_sessions(db, user.id, AuthSession.id != session_id)
