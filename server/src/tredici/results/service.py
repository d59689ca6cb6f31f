from uuid import UUID

from tredici.audit.models import AuditKind
from tredici.audit.schemas import AuditDetails, AuditedResult
from tredici.coupons.history import record_coupon_event
from tredici.coupons.models import STATUSES_AFTER_DEADLINE, Coupon, CouponStatus, Match
from tredici.coupons.schemas import CouponView
from tredici.coupons.scoring import score_columns
from tredici.coupons.service import load_coupon
from tredici.cups.derivation import replay_season_cups
from tredici.errors import ConflictError, ErrorCode, InvalidInputError
from tredici.leagues.changes import publish_change
from tredici.leagues.context import LeagueContext
from tredici.realtime.events import Topic
from tredici.results.schemas import ProvisionalResultInput, ResultInput


async def save_provisional_result(
    context: LeagueContext, coupon_id: UUID, entry: ProvisionalResultInput
) -> CouponView:
    coupon = await load_closed_coupon(context, coupon_id)
    if coupon.status is CouponStatus.SCORED:
        raise ConflictError(
            ErrorCode.COUPON_SCORED, "A scored coupon changes only by confirming all results"
        )
    match = next((match for match in coupon.matches if match.id == entry.match_id), None)
    if match is None:
        raise InvalidInputError(
            ErrorCode.INVALID_REFERENCE, f"No match {entry.match_id} on this coupon", "matchId"
        )
    match.result, match.postponed = entry.result, entry.postponed
    await score_columns(context.db, coupon)
    await publish_change(context.db, context.league_id, Topic.RESULTS)
    return CouponView.model_validate(coupon)


async def confirm_results(
    context: LeagueContext, coupon_id: UUID, entries: list[ResultInput]
) -> CouponView:
    """Score a closed coupon, or correct a scored one. Repeating a request changes nothing."""
    coupon = await load_closed_coupon(context, coupon_id)
    if sorted(entry.match_id for entry in entries) != sorted(match.id for match in coupon.matches):
        raise InvalidInputError(
            ErrorCode.INVALID_RESULTS, "results must have exactly one entry per match", "results"
        )
    entries_by_match = {entry.match_id: entry for entry in entries}
    for match in coupon.matches:
        entry = entries_by_match[match.id]
        if coupon.status is CouponStatus.SCORED:
            record_correction(context, coupon, match, entry)
        match.result, match.postponed = entry.result, entry.postponed
    if coupon.status is CouponStatus.CLOSED:
        coupon.status = CouponStatus.SCORED
        coupon.scored_at = context.now
        record_coupon_event(context, AuditKind.RESULTS_CONFIRMED, coupon)
    await score_columns(context.db, coupon)
    await replay_season_cups(context.db, coupon.season_id, context.now)
    await publish_change(context.db, context.league_id, Topic.RESULTS)
    return CouponView.model_validate(coupon)


async def load_closed_coupon(context: LeagueContext, coupon_id: UUID) -> Coupon:
    coupon = await load_coupon(context.db, coupon_id)
    if coupon.status not in STATUSES_AFTER_DEADLINE:
        raise ConflictError(
            ErrorCode.COUPON_NOT_CLOSED, f"The coupon is {coupon.status}, not closed or scored"
        )
    return coupon


def record_correction(
    context: LeagueContext, coupon: Coupon, match: Match, entry: ResultInput
) -> None:
    """If `entry` changes the confirmed `match`, audit it and timestamp a late result."""
    old_result, new_result = get_audited_result(match), get_audited_result(entry)
    if old_result is new_result:
        return
    if match.postponed:
        match.late_result_at = context.now
    details = AuditDetails(
        home_team_name=match.home_team.name,
        away_team_name=match.away_team.name,
        old_result=old_result,
        new_result=new_result,
    )
    record_coupon_event(context, AuditKind.RESULT_CORRECTED, coupon, details)


def get_audited_result(source: Match | ResultInput) -> AuditedResult:
    return AuditedResult.POSTPONED if source.postponed else AuditedResult(str(source.result))
