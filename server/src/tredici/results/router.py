from fastapi import APIRouter

from tredici.access import Access
from tredici.coupons.models import Coupon
from tredici.coupons.schemas import CouponView
from tredici.results import service
from tredici.results.schemas import ProvisionalResultInput, ResultsInput
from tredici.schemas import IdPath

router = APIRouter(prefix="/coupons", tags=["results"])


@router.patch("/{id}/results")
async def save_provisional_result(
    coupon_id: IdPath, body: ProvisionalResultInput, access: Access
) -> CouponView:
    """Save one result of a closed coupon. It tints picks but changes no standings."""
    context = await access.lock_as_organizer(coupon_id, Coupon)
    return await service.save_provisional_result(context, coupon_id, body)


@router.post("/{id}/results")
async def confirm_results(coupon_id: IdPath, body: ResultsInput, access: Access) -> CouponView:
    """Confirm or correct all results, and recalculate standings and cups."""
    context = await access.lock_as_organizer(coupon_id, Coupon)
    return await service.confirm_results(context, coupon_id, body.results)
