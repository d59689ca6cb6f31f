from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.auth.models import AuthSession, User
from tredici.auth.tokens import TokenClaims, encode_token
from tredici.errors import ErrorCode, UnauthorizedError
from tredici.realtime.events import AccessEvent, emit_event
from tredici.runtime import Runtime

SESSION_LIFETIME = timedelta(days=90)
MIN_EXTENSION_INTERVAL = timedelta(days=1)


class InvalidSessionError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.UNAUTHENTICATED, "The session is expired or revoked")


async def create_session(db: AsyncSession, runtime: Runtime, user_id: UUID) -> str:
    """Store a session and return its bearer token."""
    session = AuthSession(user_id=user_id, expires_at=runtime.clock.now() + SESSION_LIFETIME)
    db.add(session)
    await db.flush()
    return encode_token(runtime.settings, TokenClaims(user_id, session.id))


async def authenticate_user(db: AsyncSession, session_id: UUID, now: datetime) -> User:
    rows = await db.execute(
        select(User, AuthSession.expires_at)
        .join(AuthSession)
        .where(AuthSession.id == session_id, AuthSession.expires_at > now)
    )
    row = rows.one_or_none()
    if row is None:
        raise InvalidSessionError
    user, expires_at = row
    await extend_session_if_due(db, session_id, expires_at, now)
    return user


async def extend_session_if_due(
    db: AsyncSession, session_id: UUID, expires_at: datetime, now: datetime
) -> None:
    new_expires_at = now + SESSION_LIFETIME
    if new_expires_at - expires_at < MIN_EXTENSION_INTERVAL:
        return
    # SKIP LOCKED: waiting for a concurrent request's extension could deadlock on a league lock.
    unlocked_session = (
        select(AuthSession.id).where(AuthSession.id == session_id).with_for_update(skip_locked=True)
    )
    await db.execute(
        update(AuthSession)
        .where(AuthSession.id.in_(unlocked_session))
        .values(expires_at=new_expires_at)
    )


async def revoke_sessions(
    db: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
) -> None:
    """Delete the user's sessions that match `conditions` (default: all) and close their sockets."""
    await db.execute(delete(AuthSession).where(AuthSession.user_id == user_id, *conditions))
    await emit_event(db, AccessEvent(user_id=user_id))
