from fastapi import APIRouter

from tredici.access import Access
from tredici.auth.dependencies import CurrentUser
from tredici.leagues import service
from tredici.leagues.schemas import LeagueInput, ManagedLeagueView
from tredici.runtime import AppRuntime, Database
from tredici.schemas import IdPath

router = APIRouter(prefix="/leagues", tags=["leagues"])


@router.post("", status_code=201)
async def create_league(
    body: LeagueInput, user: CurrentUser, db: Database, runtime: AppRuntime
) -> ManagedLeagueView:
    league = await service.create_league(db, user.id, body.name, runtime.clock.now())
    return ManagedLeagueView.model_validate(league)


@router.patch("/{id}")
async def rename_league(league_id: IdPath, body: LeagueInput, access: Access) -> ManagedLeagueView:
    context = await access.lock_as_organizer(league_id)
    return ManagedLeagueView.model_validate(await service.rename_league(context, body.name))


@router.delete("/{id}", status_code=204)
async def delete_league(league_id: IdPath, access: Access) -> None:
    """Delete a league whose only active member is the caller."""
    await service.delete_league(await access.lock_as_organizer(league_id))


@router.post("/{id}/invite-code")
async def regenerate_invite_code(league_id: IdPath, access: Access) -> ManagedLeagueView:
    context = await access.lock_as_organizer(league_id)
    return ManagedLeagueView.model_validate(await service.regenerate_invite_code(context))
