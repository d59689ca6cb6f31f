"""The transitions between draft and open."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete

from tredici.audit.models import AuditKind
from tredici.coupons.columns import count_columns
from tredici.coupons.history import record_coupon_event
from tredici.coupons.models import Coupon, CouponColumn, CouponStatus
from tredici.coupons.schemas import CouponView
from tredici.coupons.service import load_coupon
from tredici.errors import ConflictError, ErrorCode, InvalidInputError
from tredici.leagues.changes import publish_change
from tredici.leagues.context import LeagueContext
from tredici.leagues.limits import count_active_members
from tredici.publishing.schemas import PublishedCouponView
from tredici.realtime.events import Topic
from tredici.reminders.scheduling import cancel_reminders, schedule_reminders

MIN_DEADLINE_LEAD_MINUTES = 15


def check_draft(coupon: Coupon) -> None:
    if coupon.status is not CouponStatus.DRAFT:
        raise ConflictError(ErrorCode.COUPON_NOT_DRAFT, f"The coupon is {coupon.status}, not draft")


def check_open(coupon: Coupon) -> None:
    if coupon.status is not CouponStatus.OPEN:
        raise ConflictError(ErrorCode.COUPON_NOT_OPEN, f"The coupon is {coupon.status}, not open")


def check_deadline(deadline: datetime, now: datetime) -> None:
    if deadline < now + timedelta(minutes=MIN_DEADLINE_LEAD_MINUTES):
        raise InvalidInputError(
            ErrorCode.DEADLINE_TOO_SOON,
            f"deadline must be at least {MIN_DEADLINE_LEAD_MINUTES} minutes ahead",
            "deadline",
        )


async def publish_coupon_change(context: LeagueContext) -> None:
    """The last step of every write in this package."""
    await publish_change(context.db, context.league_id, Topic.COUPONS)


async def publish_coupon(context: LeagueContext, coupon_id: UUID) -> PublishedCouponView:
    coupon = await load_coupon(context.db, coupon_id)
    check_draft(coupon)
    check_deadline(coupon.deadline, context.now)
    coupon.status = CouponStatus.OPEN
    coupon.published_at = context.now
    await schedule_reminders(context.db, coupon, context.now)
    record_coupon_event(context, AuditKind.COUPON_PUBLISHED, coupon)
    await publish_coupon_change(context)
    return PublishedCouponView(
        **dict(CouponView.model_validate(coupon)),
        recipient_count=await count_active_members(context.db, context.league_id),
    )


async def withdraw_coupon(context: LeagueContext, coupon_id: UUID) -> CouponView:
    coupon = await load_coupon(context.db, coupon_id)
    check_open(coupon)
    record_coupon_event(context, AuditKind.COUPON_WITHDRAWN, coupon)
    coupon.status = CouponStatus.DRAFT
    coupon.published_at = None
    if await count_columns(context.db, coupon.id) > 0:
        coupon.has_discarded_columns = True
    await context.db.execute(delete(CouponColumn).where(CouponColumn.coupon_id == coupon.id))
    await cancel_reminders(context.db, coupon.id)
    await publish_coupon_change(context)
    return CouponView.model_validate(coupon)
