from typing import Annotated

from fastapi import APIRouter, Path

from tredici.access import Access
from tredici.cups import editing, form, service, views
from tredici.cups.models import Cup
from tredici.cups.schemas import (
    CupFormOptions,
    CupInput,
    CupPreview,
    CupPreviewInput,
    CupSummary,
    CupTieColumns,
    CupUpdate,
    CupView,
)
from tredici.leagues.context import resolve_season_id
from tredici.schemas import IdPath, LeagueIdQuery, SeasonIdQuery

router = APIRouter(prefix="/cups", tags=["cups"])


@router.get("")
async def list_cups(
    league_id: LeagueIdQuery, access: Access, season_id: SeasonIdQuery = None
) -> list[CupSummary]:
    """List the season's cups: those under way, then those in setup, then the finished ones."""
    context = await access.require_member(league_id)
    return await service.list_cups(context, await resolve_season_id(context, season_id))


@router.post("", status_code=201)
async def create_cup(body: CupInput, access: Access) -> CupView:
    return await editing.create_cup(await access.lock_as_organizer(body.league_id), body)


@router.get("/options")
async def get_new_cup_form_options(league_id: LeagueIdQuery, access: Access) -> CupFormOptions:
    return await form.get_form_options(await access.require_organizer(league_id))


@router.post("/preview")
async def preview_cup(body: CupPreviewInput, access: Access) -> CupPreview:
    """Describe the cup that these settings would give, or why they are invalid. Writes nothing."""
    return await form.preview_cup(await access.require_organizer(body.league_id), body)


@router.get("/{id}")
async def get_cup(cup_id: IdPath, access: Access) -> CupView:
    return await views.get_cup_view(await access.require_member(cup_id, Cup), cup_id)


@router.get("/{id}/options")
async def get_cup_form_options(cup_id: IdPath, access: Access) -> CupFormOptions:
    return await form.get_form_options(await access.require_organizer(cup_id, Cup), cup_id)


@router.put("/{id}")
async def update_cup(cup_id: IdPath, body: CupUpdate, access: Access) -> CupView:
    return await editing.update_cup(await access.lock_as_organizer(cup_id, Cup), cup_id, body)


@router.delete("/{id}", status_code=204)
async def delete_cup(cup_id: IdPath, access: Access) -> None:
    await editing.delete_cup(await access.lock_as_organizer(cup_id, Cup), cup_id)


@router.get("/{id}/ties/{tieNo}")
async def get_cup_tie_columns(
    cup_id: IdPath, tie_no: Annotated[int, Path(alias="tieNo")], access: Access
) -> CupTieColumns:
    """Return the two columns of a tie whose coupon has closed."""
    return await views.get_tie_columns(await access.require_member(cup_id, Cup), cup_id, tie_no)
