from fastapi import APIRouter, Response

from tredici.access import Access
from tredici.exports.service import ExportKind, build_export
from tredici.leagues.context import resolve_season_id
from tredici.schemas import LeagueIdQuery, SeasonIdQuery

router = APIRouter(tags=["exports"])


@router.get(
    "/export/{kind}",
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_csv(
    kind: ExportKind, league_id: LeagueIdQuery, access: Access, season_id: SeasonIdQuery = None
) -> Response:
    """Return a CSV file. Content-Disposition holds its name."""
    context = await access.require_organizer(league_id)
    file = await build_export(context, kind, await resolve_season_id(context, season_id))
    headers = {"Content-Disposition": f'attachment; filename="{file.name}"'}
    return Response(file.content, media_type="text/csv", headers=headers)
