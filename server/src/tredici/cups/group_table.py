"""The table of a group."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from tredici.cups.state import Entrant, Tie

WIN_POINTS = 3
DRAW_POINTS = 1


@dataclass
class GroupRow:
    player_id: UUID
    seed: int
    win_count: int = 0
    draw_count: int = 0
    loss_count: int = 0
    coupon_points: int = 0

    @property
    def tie_points(self) -> int:
        return self.win_count * WIN_POINTS + self.draw_count * DRAW_POINTS

    def record_tie(self, own_points: int, opponent_points: int) -> None:
        self.coupon_points += own_points
        if own_points > opponent_points:
            self.win_count += 1
        elif own_points == opponent_points:
            self.draw_count += 1
        else:
            self.loss_count += 1


def build_group_table(
    group_no: int, entrants: Sequence[Entrant], ties: Sequence[Tie]
) -> list[GroupRow]:
    """Order group `group_no` by tie points, then coupon points in its ties, then seed."""
    rows = {
        entrant.player_id: GroupRow(entrant.player_id, entrant.seed)
        for entrant in entrants
        if entrant.group_no == group_no
    }
    for tie in ties:
        if tie.group_no != group_no or tie.player_a is None or tie.player_b is None:
            continue
        if tie.points_a is not None and tie.points_b is not None:
            rows[tie.player_a].record_tie(tie.points_a, tie.points_b)
            rows[tie.player_b].record_tie(tie.points_b, tie.points_a)
    return sorted(rows.values(), key=lambda row: (-row.tie_points, -row.coupon_points, row.seed))
