"""A cup as the calling member sees it in a list."""

from tredici.coupons.models import CouponStatus
from tredici.cups.bracket import count_byes
from tredici.cups.progress import compute_progress, compute_provisional_progress, find_current_tie
from tredici.cups.rules import CupRules
from tredici.cups.schedule import list_round_kinds
from tredici.cups.schemas import (
    CupCandidate,
    CupCoupon,
    CupFormat,
    CupRound,
    CupSetupReason,
    CupSummary,
    OwnCupState,
    OwnCupTie,
)
from tredici.cups.snapshots import CupSnapshot
from tredici.cups.state import CupStatus, Tie
from tredici.cups.timeline import PublishedCoupon
from tredici.leagues.context import LeagueContext
from tredici.standings.schemas import StandingsTable
from tredici.standings.service import get_table


async def build_summary(context: LeagueContext, cup: CupSnapshot) -> CupSummary:
    if cup.state.status is CupStatus.SETUP:
        table = await get_table(context.db, context.revision, context.season_id)
        return build_setup_summary(context, cup, table)
    next_tie = next((tie for tie in cup.state.ties if not tie.is_decided), None)
    own_tie = find_current_tie(cup.state, context.player_id)
    return CupSummary(
        **dict(cup.definition),
        **dict(build_format(cup.rules)),
        setup_reason=None,
        missing_member_count=0,
        current_round=build_round(context, cup, next_tie.round) if next_tie else None,
        awaited_coupon=build_coupon(context, cup.timeline.awaited_coupon),
        champion=cup.get_player(cup.state.champion),
        me=OwnCupState(
            player_id=context.player_id,
            progress=compute_progress(cup.state, context.player_id),
            provisional_seed=None,
            tie=build_own_tie(context, cup, own_tie) if own_tie else None,
        ),
    )


def build_setup_summary(
    context: LeagueContext, cup: CupSnapshot, table: StandingsTable
) -> CupSummary:
    missing_member_count = cup.rules.count_missing_members(sum(row.active for row in table.rows))
    seeds = {candidate.player_id: candidate.seed for candidate in list_candidates(table)}
    seed = seeds.get(context.player_id)
    return CupSummary(
        **dict(cup.definition),
        **dict(build_format(cup.rules)),
        setup_reason=find_setup_reason(cup, missing_member_count),
        missing_member_count=missing_member_count,
        current_round=None,
        awaited_coupon=build_coupon(context, cup.timeline.awaited_coupon),
        champion=None,
        me=OwnCupState(
            player_id=context.player_id,
            progress=compute_provisional_progress(seed, cup.rules.admit_top_n),
            provisional_seed=seed,
            tie=None,
        ),
    )


def find_setup_reason(cup: CupSnapshot, missing_member_count: int) -> CupSetupReason:
    if missing_member_count > 0:
        return CupSetupReason.TOO_FEW_MEMBERS
    if cup.timeline.resolved_admission_coupon:
        return CupSetupReason.AWAITING_CONFIRMATION
    return CupSetupReason.AWAITING_MATCHDAY


def list_candidates(table: StandingsTable) -> list[CupCandidate]:
    if table.scored_coupon_count == 0:
        return []
    active_rows = [row for row in table.rows if row.active]
    return [
        CupCandidate(
            player_id=row.player_id, display_name=row.display_name, seed=seed, points=row.points
        )
        for seed, row in enumerate(active_rows, start=1)
    ]


def build_format(rules: CupRules) -> CupFormat:
    return CupFormat(
        **vars(rules),
        round_kinds=list_round_kinds(rules),
        bye_count=count_byes(rules.qualifier_count),
    )


def build_own_tie(context: LeagueContext, cup: CupSnapshot, tie: Tie) -> OwnCupTie:
    return OwnCupTie(
        cup_id=cup.definition.id,
        cup_name=cup.definition.name,
        tie_no=tie.tie_no,
        round=build_round(context, cup, tie.round),
        opponent=cup.get_player(tie.get_opponent(context.player_id)),
        decided=tie.is_decided,
    )


def build_round(context: LeagueContext, cup: CupSnapshot, round_no: int) -> CupRound:
    return CupRound(
        round=round_no,
        kind=list_round_kinds(cup.rules)[round_no - 1],
        coupon=build_coupon(context, cup.timeline.get_round_coupon(round_no)),
    )


def build_coupon(context: LeagueContext, coupon: PublishedCoupon | None) -> CupCoupon | None:
    if coupon is None:
        return None
    return CupCoupon(
        id=coupon.id,
        category_name=coupon.category_name,
        matchday=coupon.matchday,
        deadline=coupon.deadline,
        status=get_coupon_status(context, coupon),
        visible=context.is_organizer or coupon.published_at >= context.joined_at,
    )


def get_coupon_status(context: LeagueContext, coupon: PublishedCoupon) -> CouponStatus:
    if coupon.scored_at:
        return CouponStatus.SCORED
    return CouponStatus.OPEN if context.now < coupon.deadline else CouponStatus.CLOSED
