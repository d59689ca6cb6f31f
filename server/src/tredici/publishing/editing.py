"""Creating, changing and deleting coupons."""

from datetime import datetime
from uuid import UUID

from tredici.audit.models import AuditKind
from tredici.audit.schemas import AuditDetails
from tredici.categories.models import Category
from tredici.coupons.columns import count_columns
from tredici.coupons.history import record_coupon_event
from tredici.coupons.models import Coupon, CouponStatus
from tredici.coupons.schemas import CouponView
from tredici.coupons.service import load_coupon
from tredici.database import translate_integrity_error
from tredici.errors import ConflictError, ErrorCode, InvalidInputError
from tredici.leagues.context import LeagueContext
from tredici.publishing.matches import build_matches, list_pairings, reuse_match_ids
from tredici.publishing.publication import (
    check_deadline,
    check_draft,
    check_open,
    publish_coupon_change,
)
from tredici.publishing.schemas import CouponInput, CouponUpdate, MatchInput
from tredici.reminders.scheduling import reschedule_deadline_reminders


async def create_draft(context: LeagueContext, draft: CouponInput) -> CouponView:
    coupon = Coupon(
        league_id=context.league_id,
        season_id=context.season_id,
        deadline=draft.deadline,
        matches=await build_matches(context, draft.matches),
    )
    await assign_matchday(context, coupon, draft.category_id, draft.matchday)
    await publish_coupon_change(context)
    return CouponView.model_validate(coupon)


async def update_coupon(
    context: LeagueContext, coupon_id: UUID, changes: CouponUpdate
) -> CouponView:
    """A draft can change entirely; an open coupon only its deadline and matches."""
    coupon = await load_coupon(context.db, coupon_id)
    if coupon.status is not CouponStatus.DRAFT:
        check_open(coupon)
    category_id = changes.category_id or coupon.category_id
    matchday = changes.matchday or coupon.matchday
    if (category_id, matchday) != (coupon.category_id, coupon.matchday):
        check_draft(coupon)
        await assign_matchday(context, coupon, category_id, matchday)
    if changes.deadline and changes.deadline != coupon.deadline:
        await move_deadline(context, coupon, changes.deadline)
    if changes.matches:
        await replace_matches(context, coupon, changes.matches)
    await publish_coupon_change(context)
    return CouponView.model_validate(coupon)


async def delete_draft(context: LeagueContext, coupon_id: UUID) -> None:
    coupon = await context.db.get_one(Coupon, coupon_id)
    check_draft(coupon)
    await context.db.delete(coupon)
    await publish_coupon_change(context)


async def assign_matchday(
    context: LeagueContext, coupon: Coupon, category_id: UUID, matchday: int
) -> None:
    category = await context.db.get(Category, category_id)
    if category is None or category.league_id != context.league_id:
        raise InvalidInputError(
            ErrorCode.INVALID_REFERENCE, f"No category {category_id} in this league", "categoryId"
        )
    coupon.category = category
    coupon.matchday = matchday
    context.db.add(coupon)
    duplicate = ConflictError(
        ErrorCode.DUPLICATE_MATCHDAY,
        f"Matchday {matchday} exists in this category and season",
        "matchday",
    )
    with translate_integrity_error(duplicate):
        await context.db.flush()


async def move_deadline(context: LeagueContext, coupon: Coupon, deadline: datetime) -> None:
    details = AuditDetails(old_deadline=coupon.deadline, new_deadline=deadline)
    coupon.deadline = deadline
    if coupon.status is CouponStatus.OPEN:
        check_deadline(deadline, context.now)
        await reschedule_deadline_reminders(context.db, coupon, context.now)
        record_coupon_event(context, AuditKind.DEADLINE_MOVED, coupon, details)


async def replace_matches(context: LeagueContext, coupon: Coupon, inputs: list[MatchInput]) -> None:
    """Changed matches get new ids, so a column made for the old ones is refused, not misread."""
    matches = await build_matches(context, inputs)
    if list_pairings(matches) == list_pairings(coupon.matches):
        return
    if await count_columns(context.db, coupon.id) > 0:
        raise ConflictError(
            ErrorCode.COUPON_HAS_COLUMNS, "Matches cannot change after the first column", "matches"
        )
    reuse_match_ids(coupon.matches, matches)
    # A single flush would insert before deleting and violate the unique (coupon_id, order).
    coupon.matches = []
    await context.db.flush()
    coupon.matches = matches
    if coupon.status is CouponStatus.OPEN:
        record_coupon_event(context, AuditKind.MATCHES_CHANGED, coupon)
