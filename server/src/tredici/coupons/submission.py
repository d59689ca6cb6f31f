from uuid import UUID

from sqlalchemy import Executable
from sqlalchemy.dialects.postgresql import insert

from tredici.coupons.columns import COLUMN_VIEW_FIELDS, build_column_view
from tredici.coupons.models import CouponColumn, CouponStatus
from tredici.coupons.schemas import ColumnInput, ColumnView, CouponView, PickInput
from tredici.coupons.service import CouponNotVisibleError, get_visible_coupon, has_received
from tredici.errors import ConflictError, ErrorCode, InvalidInputError
from tredici.leagues.context import LeagueContext
from tredici.realtime.events import LeagueEvent, Topic, emit_event


def build_upsert_statement() -> Executable:
    """The statement returns no row when the stored column has a later `edited_at`."""
    statement = insert(CouponColumn)
    new = statement.excluded
    return statement.on_conflict_do_update(
        index_elements=[CouponColumn.coupon_id, CouponColumn.player_id],
        set_={"signs": new.signs, "submitted_at": new.submitted_at, "edited_at": new.edited_at},
        where=CouponColumn.edited_at <= new.edited_at,
    ).returning(*COLUMN_VIEW_FIELDS)


UPSERT_STATEMENT = build_upsert_statement()


def encode_picks(coupon: CouponView, picks: list[PickInput]) -> str:
    """Return the signs of `picks` in match order."""
    if sorted(pick.match_id for pick in picks) != sorted(match.id for match in coupon.matches):
        raise InvalidInputError(
            ErrorCode.INVALID_PICKS, "picks must have exactly one pick for each match", "picks"
        )
    signs_by_match = {pick.match_id: pick.sign for pick in picks}
    return "".join(signs_by_match[match.id] for match in coupon.matches)


async def submit_column(context: LeagueContext, coupon_id: UUID, column: ColumnInput) -> ColumnView:
    """Store the caller's column. No cache holds open columns, so the revision stays unchanged."""
    coupon = await get_visible_coupon(context, coupon_id)
    if not has_received(context, coupon):
        raise CouponNotVisibleError
    if coupon.status is not CouponStatus.OPEN or context.now >= coupon.deadline:
        raise ConflictError(
            ErrorCode.DEADLINE_PASSED, f"The deadline was {coupon.deadline.isoformat()}"
        )
    values = {
        "coupon_id": coupon.id,
        "player_id": context.player_id,
        "signs": encode_picks(coupon, column.picks),
        "submitted_at": context.now,
        "edited_at": min(column.edited_at or context.now, context.now),
    }
    connection = await context.db.connection()
    row = (await connection.execute(UPSERT_STATEMENT, values)).mappings().one_or_none()
    if row is None:
        raise ConflictError(ErrorCode.COLUMN_OUTDATED, "The stored column has a later editedAt")
    event = LeagueEvent(
        league_id=context.league_id, topic=Topic.SUBMISSIONS, submitter_id=context.player_id
    )
    await emit_event(context.db, event)
    return build_column_view(coupon, row)
