from fastapi import APIRouter

from tredici.access import Access
from tredici.schemas import IdPath, LeagueIdQuery
from tredici.teams import service
from tredici.teams.models import Team
from tredici.teams.schemas import TeamInput, TeamListItem, TeamUpdate, TeamView

router = APIRouter(prefix="/teams", tags=["teams"])


@router.get("")
async def list_teams(league_id: LeagueIdQuery, access: Access) -> list[TeamListItem]:
    return await service.list_teams(await access.require_member(league_id))


@router.post("", status_code=201)
async def create_team(body: TeamInput, access: Access) -> TeamView:
    context = await access.lock_as_organizer(body.league_id)
    [team] = await service.create_teams(context, [body.name])
    return TeamView.model_validate(team)


@router.patch("/{id}")
async def update_team(team_id: IdPath, body: TeamUpdate, access: Access) -> TeamView:
    context = await access.lock_as_organizer(team_id, Team)
    return TeamView.model_validate(await service.update_team(context, team_id, body))


@router.delete("/{id}", status_code=204)
async def delete_team(team_id: IdPath, access: Access) -> None:
    await service.delete_team(await access.lock_as_organizer(team_id, Team), team_id)
