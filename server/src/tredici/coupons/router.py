from fastapi import APIRouter

from tredici.access import Access
from tredici.coupons import columns, service, submission
from tredici.coupons.models import Coupon
from tredici.coupons.schemas import ColumnInput, ColumnView, CouponSummary, CouponView
from tredici.schemas import IdPath, LeagueIdQuery

router = APIRouter(prefix="/coupons", tags=["coupons"])


@router.get("")
async def list_coupons(league_id: LeagueIdQuery, access: Access) -> list[CouponSummary]:
    """List the current season's coupons, drafts included. Organizers only."""
    context = await access.require_organizer(league_id)
    return await service.list_coupon_summaries(context, Coupon.season_id == context.season_id)


@router.get("/{id}")
async def get_coupon(coupon_id: IdPath, access: Access) -> CouponView:
    context = await access.require_member(coupon_id, Coupon)
    return await service.get_visible_coupon(context, coupon_id)


@router.put("/{id}/column")
async def submit_column(coupon_id: IdPath, body: ColumnInput, access: Access) -> ColumnView:
    context = await access.lock_for_submission(coupon_id)
    return await submission.submit_column(context, coupon_id, body)


@router.get("/{id}/columns")
async def list_columns(coupon_id: IdPath, access: Access) -> list[ColumnView]:
    context = await access.require_member(coupon_id, Coupon)
    coupon = await service.get_visible_coupon(context, coupon_id)
    return await columns.list_columns(context.db, coupon)
