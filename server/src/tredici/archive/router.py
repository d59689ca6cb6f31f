from fastapi import APIRouter

from tredici.access import Access
from tredici.archive import matchdays, profiles
from tredici.archive.schemas import ArchiveEntry, MatchdayView, PlayerProfile
from tredici.coupons.columns import list_columns
from tredici.coupons.models import Coupon
from tredici.coupons.service import get_visible_coupon
from tredici.leagues.context import resolve_season_id
from tredici.leagues.models import Player
from tredici.schemas import IdPath, LeagueIdQuery, PlayerIdPath, SeasonIdQuery

router = APIRouter(tags=["archive"])


@router.get("/archive")
async def list_archive(
    league_id: LeagueIdQuery, access: Access, season_id: SeasonIdQuery = None
) -> list[ArchiveEntry]:
    context = await access.require_member(league_id)
    return await matchdays.list_archive(context, await resolve_season_id(context, season_id))


@router.get("/archive/{id}")
async def get_matchday(coupon_id: IdPath, access: Access) -> MatchdayView:
    """Return a closed coupon with all its columns."""
    context = await access.require_member(coupon_id, Coupon)
    coupon = await get_visible_coupon(context, coupon_id)
    return MatchdayView(coupon=coupon, columns=await list_columns(context.db, coupon))


@router.get("/players/{playerId}")
async def get_player_profile(
    player_id: PlayerIdPath, access: Access, season_id: SeasonIdQuery = None
) -> PlayerProfile:
    context = await access.require_member(player_id, Player)
    season_id = await resolve_season_id(context, season_id)
    return await profiles.get_player_profile(context, player_id, season_id)
