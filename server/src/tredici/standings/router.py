from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tredici.access import Access
from tredici.leagues.context import resolve_season_id
from tredici.schemas import LeagueIdQuery, SeasonIdQuery
from tredici.standings import service
from tredici.standings.schemas import StandingsView

router = APIRouter(tags=["standings"])


@router.get("/standings")
async def get_standings(
    league_id: LeagueIdQuery,
    access: Access,
    season_id: SeasonIdQuery = None,
    category_id: Annotated[UUID | None, Query(alias="categoryId")] = None,
) -> StandingsView:
    context = await access.require_member(league_id)
    season_id = await resolve_season_id(context, season_id)
    return await service.get_standings(context, season_id, category_id)
