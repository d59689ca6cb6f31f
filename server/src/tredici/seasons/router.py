from fastapi import APIRouter

from tredici.access import Access
from tredici.schemas import LeagueIdQuery
from tredici.seasons import service
from tredici.seasons.schemas import SeasonInput, SeasonOverview, SeasonView

router = APIRouter(prefix="/seasons", tags=["seasons"])


@router.get("")
async def get_season_overview(league_id: LeagueIdQuery, access: Access) -> SeasonOverview:
    return await service.get_season_overview(await access.require_member(league_id))


@router.post("", status_code=201)
async def start_season(body: SeasonInput, access: Access) -> SeasonView:
    return await service.start_season(await access.lock_as_organizer(body.league_id), body.name)
