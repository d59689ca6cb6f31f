"""A cup in full, and the columns of one of its ties."""

from dataclasses import dataclass
from uuid import UUID

from tredici.cache import RevisionCache
from tredici.coupons.columns import list_columns
from tredici.coupons.models import CouponColumn
from tredici.coupons.service import get_visible_coupon
from tredici.cups.group_table import build_group_table
from tredici.cups.progress import compute_progress
from tredici.cups.schedule import ScheduledTie, build_schedule
from tredici.cups.schemas import (
    CupEntrantView,
    CupGroup,
    CupGroupRow,
    CupTieColumns,
    CupTieResult,
    CupTieSide,
    CupTieView,
    CupView,
)
from tredici.cups.seeding import list_group_seeds
from tredici.cups.snapshots import CupSnapshot, get_snapshot
from tredici.cups.state import CupStatus, Entrant, Tie
from tredici.cups.summaries import build_round, build_summary, list_candidates
from tredici.errors import ErrorCode, NotFoundError
from tredici.leagues.context import LeagueContext
from tredici.standings.service import get_table


@dataclass(frozen=True)
class CupDraw:
    """The part of a CupView that is the same for every caller."""

    entrants: list[CupEntrantView]
    groups: list[CupGroup]
    ties: list[CupTieView]


DRAW_CACHE = RevisionCache[CupDraw](max_entries=128)


async def get_cup_view(context: LeagueContext, cup_id: UUID) -> CupView:
    cup = await get_snapshot(context, cup_id)

    async def load_draw() -> CupDraw:
        return build_draw(cup)

    draw = await DRAW_CACHE.get_or_load(context.revision, cup_id, load_draw)
    return await build_cup_view(context, cup, draw)


async def build_cup_view(context: LeagueContext, cup: CupSnapshot, draw: CupDraw) -> CupView:
    summary = await build_summary(context, cup)
    candidates = []
    if cup.state.status is CupStatus.SETUP:
        table = await get_table(context.db, context.revision, context.season_id)
        candidates = list_candidates(table)
    return CupView(
        **dict(summary),
        **vars(draw),
        candidates=candidates,
        rounds=[build_round(context, cup, index + 1) for index in range(len(summary.round_kinds))],
    )


def build_draw(cup: CupSnapshot) -> CupDraw:
    return CupDraw(
        entrants=[build_entrant_view(cup, entrant) for entrant in cup.state.entrants],
        groups=[build_group(cup, group_no) for group_no in cup.rules.group_numbers],
        ties=[
            build_tie_view(cup, tie, scheduled)
            for tie, scheduled in zip(cup.state.ties, build_schedule(cup.rules), strict=True)
        ],
    )


def build_entrant_view(cup: CupSnapshot, entrant: Entrant) -> CupEntrantView:
    return CupEntrantView(
        **vars(entrant),
        display_name=cup.players[entrant.player_id].display_name,
        progress=compute_progress(cup.state, entrant.player_id),
    )


def build_group(cup: CupSnapshot, group_no: int) -> CupGroup:
    if cup.state.status is CupStatus.SETUP:
        rows = [CupGroupRow(seed=seed) for seed in list_group_seeds(cup.rules, group_no)]
    else:
        table = build_group_table(group_no, cup.state.entrants, cup.state.ties)
        rows = [CupGroupRow.model_validate(row) for row in table]
    return CupGroup(group_no=group_no, rows=rows)


def build_tie_view(cup: CupSnapshot, tie: Tie, scheduled: ScheduledTie) -> CupTieView:
    coupon = cup.timeline.get_round_coupon(tie.round)
    return CupTieView.model_validate(
        {**vars(scheduled), **vars(tie), "coupon_id": coupon.id if coupon else None}
    )


async def get_tie_columns(context: LeagueContext, cup_id: UUID, tie_no: int) -> CupTieColumns:
    cup = await get_snapshot(context, cup_id)
    tie = next((tie for tie in cup.state.ties if tie.tie_no == tie_no), None)
    if tie is None or tie.player_a is None or tie.player_b is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, "tieNo names no tie with two known players")
    round_view = build_round(context, cup, tie.round)
    if round_view.coupon is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Round {tie.round} has no published coupon")

    coupon = await get_visible_coupon(context, round_view.coupon.id)
    is_tie_player = CouponColumn.player_id.in_([tie.player_a, tie.player_b])
    columns = {
        column.player_id: column for column in await list_columns(context.db, coupon, is_tie_player)
    }
    return CupTieColumns(
        cup_name=cup.definition.name,
        round=round_view,
        tie=CupTieResult.model_validate(tie),
        matches=coupon.matches,
        side_a=CupTieSide(player=cup.players[tie.player_a], column=columns.get(tie.player_a)),
        side_b=CupTieSide(player=cup.players[tie.player_b], column=columns.get(tie.player_b)),
    )
