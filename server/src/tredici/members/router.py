from fastapi import APIRouter

from tredici.access import Access
from tredici.auth.dependencies import CurrentUser, Limiter
from tredici.auth.rate_limits import FAILED_INVITE_CODES
from tredici.leagues.models import Player
from tredici.leagues.schemas import InviteView, JoinInput, LeagueView
from tredici.members import joining, register, service
from tredici.members.schemas import MemberUpdate, MemberView
from tredici.runtime import AppRuntime, Database
from tredici.schemas import IdPath, LeagueIdQuery, PlayerIdPath

router = APIRouter(tags=["members"])


@router.get("/members")
async def list_members(league_id: LeagueIdQuery, access: Access) -> list[MemberView]:
    return await register.list_members(await access.require_organizer(league_id))


@router.patch("/members/{playerId}")
async def update_member(player_id: PlayerIdPath, body: MemberUpdate, access: Access) -> MemberView:
    context = await access.lock_as_organizer(player_id, Player)
    return await service.update_member(context, player_id, body)


@router.post("/leagues/join/preview")
async def preview_invite(
    body: JoinInput, user: CurrentUser, db: Database, limiter: Limiter
) -> InviteView:
    """Name the league of an invite code without joining. A POST keeps the code out of logs."""
    async with limiter.limit_failures(FAILED_INVITE_CODES, str(user.id)):
        return await joining.get_invite(db, body.code)


@router.post("/leagues/join")
async def join_league(
    body: JoinInput, user: CurrentUser, db: Database, runtime: AppRuntime, limiter: Limiter
) -> LeagueView:
    async with limiter.limit_failures(FAILED_INVITE_CODES, str(user.id)):
        league = await joining.join_league(db, runtime.clock, user.id, body.code)
    return LeagueView.model_validate(league)


@router.post("/leagues/{id}/leave", status_code=204)
async def leave_league(league_id: IdPath, access: Access) -> None:
    await service.leave_league(await access.lock_as_member(league_id))
