from typing import Annotated

from fastapi import APIRouter, Query, Request

from tredici.access import Access
from tredici.coupons.models import MAX_MATCHDAY
from tredici.fixture_import import service
from tredici.fixture_import.schemas import FixtureListView, FixtureTextInput
from tredici.schemas import LeagueIdQuery

router = APIRouter(prefix="/fixtures", tags=["fixtures"])


@router.get("")
async def list_fixtures(
    league_id: LeagueIdQuery,
    matchday: Annotated[int, Query(ge=1, le=MAX_MATCHDAY)],
    access: Access,
    request: Request,
) -> FixtureListView:
    """Read a matchday from the fixture source. 404 when the server has none."""
    context = await access.require_organizer(league_id)
    return await service.list_fixtures(context, request.app.state.fixture_source, matchday)


@router.post("/parse")
async def parse_fixtures(body: FixtureTextInput, access: Access) -> FixtureListView:
    return await service.parse_fixtures(await access.require_organizer(body.league_id), body.text)
