from typing import Annotated

from fastapi import APIRouter, Query

from tredici.access import Access
from tredici.audit import service
from tredici.audit.schemas import AuditPage
from tredici.schemas import LeagueIdQuery

router = APIRouter(tags=["history"])


@router.get("/history")
async def list_history(
    league_id: LeagueIdQuery,
    access: Access,
    cursor: Annotated[int | None, Query(ge=1, le=2**53)] = None,
) -> AuditPage:
    return await service.list_events(await access.require_member(league_id), cursor)
