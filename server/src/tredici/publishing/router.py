from fastapi import APIRouter

from tredici.access import Access
from tredici.coupons.models import Coupon
from tredici.coupons.schemas import CouponView
from tredici.publishing import editing, publication
from tredici.publishing.schemas import CouponInput, CouponUpdate, PublishedCouponView
from tredici.schemas import IdPath

router = APIRouter(prefix="/coupons", tags=["publishing"])


@router.post("", status_code=201)
async def create_draft(body: CouponInput, access: Access) -> CouponView:
    return await editing.create_draft(await access.lock_as_organizer(body.league_id), body)


@router.patch("/{id}")
async def update_coupon(coupon_id: IdPath, body: CouponUpdate, access: Access) -> CouponView:
    context = await access.lock_as_organizer(coupon_id, Coupon)
    return await editing.update_coupon(context, coupon_id, body)


@router.delete("/{id}", status_code=204)
async def delete_draft(coupon_id: IdPath, access: Access) -> None:
    await editing.delete_draft(await access.lock_as_organizer(coupon_id, Coupon), coupon_id)


@router.post("/{id}/publish")
async def publish_coupon(coupon_id: IdPath, access: Access) -> PublishedCouponView:
    context = await access.lock_as_organizer(coupon_id, Coupon)
    return await publication.publish_coupon(context, coupon_id)


@router.post("/{id}/withdraw")
async def withdraw_coupon(coupon_id: IdPath, access: Access) -> CouponView:
    """Turn an open coupon back into a draft and delete its columns."""
    context = await access.lock_as_organizer(coupon_id, Coupon)
    return await publication.withdraw_coupon(context, coupon_id)
