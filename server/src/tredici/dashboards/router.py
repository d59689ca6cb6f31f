"""Reads that combine several packages, so that each screen needs one request."""

from fastapi import APIRouter, Request

from tredici.access import Access
from tredici.auth.dependencies import CurrentUser
from tredici.coupons.models import Coupon
from tredici.dashboards import league_list, organizer, player
from tredici.dashboards.schemas import (
    CouponDashboard,
    EditorDashboard,
    LeagueListItem,
    OrganizerDashboard,
    PlayerDashboard,
)
from tredici.runtime import AppRuntime, Database
from tredici.schemas import IdPath, LeagueIdQuery

router = APIRouter(tags=["dashboards"])


@router.get("/leagues")
async def list_leagues(
    user: CurrentUser, db: Database, runtime: AppRuntime
) -> list[LeagueListItem]:
    return await league_list.list_user_leagues(db, user.id, runtime.clock.now())


@router.get("/dashboards/player")
async def get_player_dashboard(league_id: LeagueIdQuery, access: Access) -> PlayerDashboard:
    return await player.get_player_dashboard(await access.require_member(league_id))


@router.get("/dashboards/organizer")
async def get_organizer_dashboard(league_id: LeagueIdQuery, access: Access) -> OrganizerDashboard:
    return await organizer.get_organizer_dashboard(await access.require_organizer(league_id))


@router.get("/dashboards/editor")
async def get_editor_dashboard(
    league_id: LeagueIdQuery, access: Access, request: Request
) -> EditorDashboard:
    return await organizer.get_editor_dashboard(
        await access.require_organizer(league_id),
        has_fixture_source=request.app.state.fixture_source is not None,
    )


@router.get("/dashboards/coupons/{id}")
async def get_coupon_dashboard(coupon_id: IdPath, access: Access) -> CouponDashboard:
    context = await access.require_organizer(coupon_id, Coupon)
    return await organizer.get_coupon_dashboard(context, coupon_id)
