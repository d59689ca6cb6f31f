"""Reading cups, for the Cups tab and for the packages above this one."""

from collections import defaultdict
from uuid import UUID

from tredici.coupons.models import Coupon
from tredici.cups.schemas import CupSummary, CupWinner, OwnCupTie
from tredici.cups.snapshots import get_snapshots
from tredici.cups.state import CupStatus
from tredici.cups.summaries import build_own_tie, build_summary
from tredici.leagues.context import LeagueContext

LIST_ORDER = (CupStatus.KNOCKOUT, CupStatus.GROUPS, CupStatus.SETUP, CupStatus.FINISHED)


async def list_cups(context: LeagueContext, season_id: UUID) -> list[CupSummary]:
    snapshots = await get_snapshots(context, season_id)
    cups = sorted(snapshots.values(), key=lambda cup: LIST_ORDER.index(cup.state.status))
    return [await build_summary(context, cup) for cup in cups]


async def get_own_ties(context: LeagueContext) -> defaultdict[UUID, list[OwnCupTie]]:
    """Return the caller's ties of the current season by coupon id. A bye is not played."""
    ties = defaultdict(list)
    for cup in (await get_snapshots(context, context.season_id)).values():
        for tie in cup.state.ties:
            coupon = cup.timeline.get_round_coupon(tie.round)
            if coupon and tie.has_player(context.player_id) and not tie.is_bye:
                ties[coupon.id].append(build_own_tie(context, cup, tie))
    return ties


async def list_dependent_cup_names(context: LeagueContext, coupon_id: UUID) -> list[str]:
    """Return the cups with a decision that correcting the results of `coupon_id` can change."""
    coupon = await context.db.get_one(Coupon, coupon_id)
    return [
        cup.definition.name
        for cup in (await get_snapshots(context, coupon.season_id)).values()
        if cup.state.status is not CupStatus.SETUP
        and any(input_coupon.id == coupon.id for input_coupon in cup.timeline.input_coupons)
    ]


async def list_cup_winners(context: LeagueContext, season_id: UUID) -> list[CupWinner]:
    return [
        CupWinner(cup_id=cup.definition.id, cup_name=cup.definition.name, champion=champion)
        for cup in (await get_snapshots(context, season_id)).values()
        if (champion := cup.get_player(cup.state.champion))
    ]
