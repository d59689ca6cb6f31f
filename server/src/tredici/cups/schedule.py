"""Every round and tie of a cup, with placeholders for players. It depends on the rules alone."""

from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum
from itertools import count

from tredici.cups.bracket import GroupSlot, build_opening_round, count_knockout_rounds
from tredici.cups.round_robin import build_round_robin, count_group_rounds
from tredici.cups.rules import CupRules
from tredici.cups.seeding import list_group_seeds
from tredici.cups.state import CupStage


class CupRoundKind(StrEnum):
    GROUP = "group"
    ROUND_OF_64 = "round_of_64"
    ROUND_OF_32 = "round_of_32"
    ROUND_OF_16 = "round_of_16"
    QUARTERFINAL = "quarterfinal"
    SEMIFINAL = "semifinal"
    FINAL = "final"


KNOCKOUT_ROUND_KINDS = [kind for kind in CupRoundKind if kind is not CupRoundKind.GROUP]


@dataclass(frozen=True)
class SeedSlot:
    """The player admitted with `seed`."""

    seed: int


@dataclass(frozen=True)
class WinnerSlot:
    """The player who wins tie `tie_no`."""

    tie_no: int


Slot = SeedSlot | GroupSlot | WinnerSlot


@dataclass(frozen=True)
class ScheduledTie:
    """`tie_no` and `round` count from 1 through the whole cup. `slot_b` is None for a bye."""

    tie_no: int
    stage: CupStage
    round: int
    group_no: int | None
    slot_a: Slot
    slot_b: Slot | None


def list_round_kinds(rules: CupRules) -> list[CupRoundKind]:
    group_rounds = [CupRoundKind.GROUP] * count_group_rounds(rules.group_size)
    return group_rounds + KNOCKOUT_ROUND_KINDS[-count_knockout_rounds(rules.qualifier_count) :]


def build_schedule(rules: CupRules) -> list[ScheduledTie]:
    """Return all ties in playing order; the final is the last."""
    tie_numbers = count(1)
    return [*_schedule_groups(rules, tie_numbers), *_schedule_knockout(rules, tie_numbers)]


def _schedule_groups(rules: CupRules, tie_numbers: Iterator[int]) -> Iterator[ScheduledTie]:
    rounds_by_group = {
        group_no: build_round_robin(list_group_seeds(rules, group_no))
        for group_no in rules.group_numbers
    }
    for round_index in range(count_group_rounds(rules.group_size)):
        for group_no, rounds in rounds_by_group.items():
            for seed_a, seed_b in rounds[round_index]:
                yield ScheduledTie(
                    tie_no=next(tie_numbers),
                    stage=CupStage.GROUP,
                    round=round_index + 1,
                    group_no=group_no,
                    slot_a=SeedSlot(seed_a),
                    slot_b=SeedSlot(seed_b),
                )


def _schedule_knockout(rules: CupRules, tie_numbers: Iterator[int]) -> Iterator[ScheduledTie]:
    opening_round = count_group_rounds(rules.group_size) + 1
    final_round = len(list_round_kinds(rules))
    pairings: list[tuple[Slot, Slot | None]] = list(build_opening_round(rules))
    for round_no in range(opening_round, final_round + 1):
        stage = CupStage.FINAL if round_no == final_round else CupStage.KNOCKOUT
        ties = [
            ScheduledTie(next(tie_numbers), stage, round_no, None, slot_a, slot_b)
            for slot_a, slot_b in pairings
        ]
        yield from ties
        winners = [WinnerSlot(tie.tie_no) for tie in ties]
        pairings = list(zip(winners[::2], winners[1::2], strict=False))
