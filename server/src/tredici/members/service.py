"""Changes of role and membership."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.audit.models import AuditKind
from tredici.audit.service import record_event
from tredici.coupons.models import Coupon, CouponColumn, CouponStatus
from tredici.database import count_rows
from tredici.errors import ConflictError, ErrorCode, NotFoundError
from tredici.leagues.changes import publish_change
from tredici.leagues.context import LeagueContext
from tredici.leagues.limits import check_league_limit, check_member_limit
from tredici.leagues.models import Player, Role
from tredici.members.register import list_members
from tredici.members.schemas import MemberUpdate, MemberView
from tredici.realtime.events import AccessEvent, Topic, emit_event

AUDIT_KINDS_BY_ROLE = {
    Role.ORGANIZER: AuditKind.MEMBER_PROMOTED,
    Role.PLAYER: AuditKind.MEMBER_DEMOTED,
}


async def update_member(
    context: LeagueContext, player_id: UUID, changes: MemberUpdate
) -> MemberView:
    player = await context.db.get_one(Player, player_id)
    if player.user_id is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Player {player_id} deleted their account")
    if changes.active is True and not player.active:
        if not player.removed:
            raise ConflictError(ErrorCode.MEMBER_LEFT, "A member who left rejoins by invite code")
        await activate_player(context.db, player, player.user_id)
        record_event(context, AuditKind.MEMBER_READMITTED, subject_id=player.id)
    if changes.role is not None and changes.role is not player.role:
        if not player.active:
            raise ConflictError(ErrorCode.MEMBER_INACTIVE, "An inactive member cannot be promoted")
        player.role = changes.role
        record_event(context, AUDIT_KINDS_BY_ROLE[changes.role], subject_id=player.id)
    if changes.active is False and player.active:
        await deactivate_player(context.db, player, context.now)
        player.removed = True
        record_event(context, AuditKind.MEMBER_REMOVED, subject_id=player.id)
    await finish_member_change(context, player)
    [member] = await list_members(context, Player.id == player.id)
    return member


async def leave_league(context: LeagueContext) -> None:
    player = await context.db.get_one(Player, context.player_id)
    await deactivate_player(context.db, player, context.now)
    record_event(context, AuditKind.MEMBER_LEFT)
    await finish_member_change(context, player)


async def activate_player(db: AsyncSession, player: Player, user_id: UUID) -> None:
    """Make a new or inactive `player` an active member. The caller holds the league's lock."""
    await check_member_limit(db, player.league_id)
    await check_league_limit(db, user_id)
    player.active = True
    player.removed = False
    player.deactivated_at = None
    db.add(player)
    await emit_event(db, AccessEvent(user_id=user_id))


async def deactivate_player(db: AsyncSession, player: Player, now: datetime) -> None:
    """End the membership and discard its columns on open coupons."""
    player.active = False
    player.deactivated_at = now
    player.role = Role.PLAYER
    open_coupon_ids = select(Coupon.id).where(
        Coupon.league_id == player.league_id, Coupon.status == CouponStatus.OPEN
    )
    await db.execute(
        delete(CouponColumn).where(
            CouponColumn.player_id == player.id, CouponColumn.coupon_id.in_(open_coupon_ids)
        )
    )


async def has_active_organizer(db: AsyncSession, league_id: UUID) -> bool:
    is_organizer = Player.active & (Player.role == Role.ORGANIZER)
    return await count_rows(db, Player.league_id == league_id, is_organizer) > 0


async def finish_member_change(context: LeagueContext, player: Player) -> None:
    """Roll the change back if it left no organizer; otherwise announce it."""
    if not await has_active_organizer(context.db, context.league_id):
        raise ConflictError(ErrorCode.LAST_ORGANIZER, "A league needs an active organizer")
    if player.user_id is not None:
        await emit_event(context.db, AccessEvent(user_id=player.user_id))
    await publish_change(context.db, context.league_id, Topic.MEMBERS)
