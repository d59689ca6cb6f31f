"""What the organizer's form reads: its initial values, its options and its preview."""

from collections.abc import Sequence
from uuid import UUID

from tredici.categories.service import list_categories
from tredici.coupons.models import MAX_MATCHDAY
from tredici.cups.editing import check_category
from tredici.cups.inputs import load_published_coupons
from tredici.cups.models import Cup
from tredici.cups.presets import select_default_preset, select_presets
from tredici.cups.rules import find_rule_violation
from tredici.cups.schemas import (
    CupCategoryOption,
    CupFormOptions,
    CupFormValues,
    CupPreview,
    CupSettings,
)
from tredici.cups.summaries import build_format
from tredici.cups.timeline import PublishedCoupon, build_timeline
from tredici.leagues.context import LeagueContext
from tredici.leagues.limits import count_active_members


async def get_form_options(context: LeagueContext, cup_id: UUID | None = None) -> CupFormOptions:
    """Return the form of the cup `cup_id`, or of a new cup."""
    categories = await list_category_options(context)
    member_count = await count_active_members(context.db, context.league_id)
    initial_values = None
    if cup_id:
        initial_values = CupFormValues.model_validate(await context.db.get_one(Cup, cup_id))
    elif categories:
        initial_values = CupFormValues(
            **vars(select_default_preset(member_count)),
            name="",
            category_id=categories[0].id,
            admit_after_matchday=categories[0].suggested_matchday,
        )
    return CupFormOptions(
        initial_values=initial_values,
        categories=categories,
        presets=[build_format(rules) for rules in select_presets(member_count)],
    )


async def list_category_options(context: LeagueContext) -> list[CupCategoryOption]:
    coupons = await load_published_coupons(context.db, context.season_id)
    categories = await list_categories(context)
    return [
        CupCategoryOption(
            id=category.id,
            name=category.name,
            suggested_matchday=suggest_matchday(coupons, category.id),
        )
        for category in sorted(categories, key=lambda category: -category.coupon_count)
    ]


def suggest_matchday(coupons: Sequence[PublishedCoupon], category_id: UUID) -> int:
    """Return the category's latest matchday while it is unscored, and the next one afterwards."""
    latest = next(
        (coupon for coupon in reversed(coupons) if coupon.category_id == category_id), None
    )
    if latest is None:
        return 1
    return min(latest.matchday + 1, MAX_MATCHDAY) if latest.scored_at else latest.matchday


async def preview_cup(context: LeagueContext, settings: CupSettings) -> CupPreview:
    await check_category(context, settings.category_id)
    if violation := find_rule_violation(settings.rules):
        return CupPreview(
            violation=violation, format=None, missing_member_count=0, starts_immediately=False
        )
    cup_format = build_format(settings.rules)
    timeline = build_timeline(
        await load_published_coupons(context.db, context.season_id),
        category_id=settings.category_id,
        admit_after_matchday=settings.admit_after_matchday,
        rounds_after=context.now,
        round_count=len(cup_format.round_kinds),
    )
    member_count = await count_active_members(context.db, context.league_id)
    missing_member_count = settings.rules.count_missing_members(member_count)
    is_admission_due = timeline.resolved_admission_coupon is not None
    return CupPreview(
        violation=None,
        format=cup_format,
        missing_member_count=missing_member_count,
        starts_immediately=is_admission_due and missing_member_count == 0,
    )
