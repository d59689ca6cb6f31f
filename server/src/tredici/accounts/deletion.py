from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.accounts.service import lock_user_leagues
from tredici.audit.models import AuditEvent, AuditKind
from tredici.auth.codes import delete_codes
from tredici.auth.models import User
from tredici.auth.sessions import revoke_sessions
from tredici.clock import Clock
from tredici.coupons.closing import close_overdue_coupons
from tredici.leagues.changes import publish_change
from tredici.leagues.models import Player, Role
from tredici.leagues.service import delete_league_rows
from tredici.members.service import deactivate_player, has_active_organizer
from tredici.realtime.events import AccessEvent, Topic, emit_event


async def delete_account(db: AsyncSession, clock: Clock, user: User) -> None:
    """Erase the user. Their Player rows stay, anonymous, to own past columns and cup ties."""
    await lock_user_leagues(db, user.id)
    # Joining locks the user too, so no membership can appear after this statement.
    await db.execute(select(User.id).where(User.id == user.id).with_for_update())
    now = clock.now()
    for player in (await db.scalars(select(Player).where(Player.user_id == user.id))).all():
        await close_overdue_coupons(db, player.league_id, now)
        player.account_deleted_at = now
        if player.active:
            await deactivate_player(db, player, now)
        if not await has_active_organizer(db, player.league_id):
            await replace_last_organizer(db, player, now)
        await publish_change(db, player.league_id, Topic.MEMBERS)
    await delete_codes(db, user.email)
    await revoke_sessions(db, user.id)
    await db.execute(delete(User).where(User.id == user.id))


async def replace_last_organizer(db: AsyncSession, organizer: Player, now: datetime) -> None:
    """Promote the longest-standing active member, or delete the league if there is none."""
    league_id = organizer.league_id
    successor = await db.scalar(
        select(Player)
        .where(Player.league_id == league_id, Player.active)
        .order_by(Player.joined_at)
        .limit(1)
    )
    if successor is None or successor.user_id is None:
        await delete_league_rows(db, league_id)
        return
    successor.role = Role.ORGANIZER
    db.add(
        AuditEvent(
            league_id=league_id,
            kind=AuditKind.MEMBER_PROMOTED,
            actor_id=organizer.id,
            subject_id=successor.id,
            details={},
            created_at=now,
        )
    )
    await emit_event(db, AccessEvent(user_id=successor.user_id))
