"""Every round and tie of a cup, with placeholders for players. It depends on the rules alone."""

from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum
from functools import lru_cache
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
    """The winner of the tie at `position`, from the top, in the round `round_kind`."""

    round_kind: CupRoundKind
    position: int


Slot = SeedSlot | GroupSlot | WinnerSlot


@dataclass(frozen=True)
class ScheduledTie:
    """`tie_no` and `round` count from 1 through the whole cup.

    `slot_b` is None for a bye. `winner_slot` is None for a group tie.
    """

    tie_no: int
    stage: CupStage
    round: int
    group_no: int | None
    slot_a: Slot
    slot_b: Slot | None
    winner_slot: WinnerSlot | None = None


def list_round_kinds(rules: CupRules) -> list[CupRoundKind]:
    group_rounds = [CupRoundKind.GROUP] * count_group_rounds(rules.group_size)
    return group_rounds + KNOCKOUT_ROUND_KINDS[-count_knockout_rounds(rules.qualifier_count) :]


@lru_cache(maxsize=32)
def build_schedule(rules: CupRules) -> tuple[ScheduledTie, ...]:
    """Return all ties in playing order; the final is the last."""
    tie_numbers = count(1)
    return (*_schedule_groups(rules, tie_numbers), *_schedule_knockout(rules, tie_numbers))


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
    group_round_count = count_group_rounds(rules.group_size)
    kinds = list_round_kinds(rules)[group_round_count:]
    pairings: list[tuple[Slot, Slot | None]] = list(build_opening_round(rules))
    for round_no, kind in enumerate(kinds, start=group_round_count + 1):
        winner_slots = [WinnerSlot(kind, index + 1) for index in range(len(pairings))]
        for (slot_a, slot_b), winner_slot in zip(pairings, winner_slots, strict=True):
            yield ScheduledTie(
                tie_no=next(tie_numbers),
                stage=CupStage.FINAL if kind is CupRoundKind.FINAL else CupStage.KNOCKOUT,
                round=round_no,
                group_no=None,
                slot_a=slot_a,
                slot_b=slot_b,
                winner_slot=winner_slot,
            )
        pairings = list(zip(winner_slots[::2], winner_slots[1::2], strict=False))
