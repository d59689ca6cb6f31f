"""Becoming a member by invite code."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.clock import Clock
from tredici.coupons.closing import close_overdue_coupons
from tredici.errors import ErrorCode, ForbiddenError, NotFoundError
from tredici.leagues.changes import lock_league, publish_change
from tredici.leagues.limits import count_active_members
from tredici.leagues.models import League, Player, Role
from tredici.leagues.schemas import InviteView
from tredici.members.service import activate_player
from tredici.realtime.events import Topic


async def get_league_by_invite_code(db: AsyncSession, code: str) -> League:
    league = await db.scalar(select(League).where(League.invite_code == code))
    if league is None:
        raise NotFoundError(ErrorCode.INVALID_INVITE_CODE, "No league has this invite code", "code")
    return league


async def get_invite(db: AsyncSession, code: str) -> InviteView:
    league = await get_league_by_invite_code(db, code)
    return InviteView(
        league_name=league.name, member_count=await count_active_members(db, league.id)
    )


async def join_league(db: AsyncSession, clock: Clock, user_id: UUID, code: str) -> League:
    league = await get_league_by_invite_code(db, code)
    await lock_league(db, league.id)
    # The league can be deleted, or its code replaced, while the lock is awaited.
    await get_league_by_invite_code(db, code)
    now = clock.now()
    # A returning member gets no carry-over on a coupon whose deadline passed in their absence.
    await close_overdue_coupons(db, league.id, now)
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
