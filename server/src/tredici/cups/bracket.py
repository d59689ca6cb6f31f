"""The opening round of the knockout bracket."""

from dataclasses import dataclass

from tredici.cups.rules import CupRules


@dataclass(frozen=True)
class GroupSlot:
    """The player who finishes group `group_no` at `position`."""

    group_no: int
    position: int


Pairing = tuple[GroupSlot, GroupSlot | None]
"""The higher bracket seed and the lower one, which is None for a bye."""


def count_knockout_rounds(qualifier_count: int) -> int:
    return (qualifier_count - 1).bit_length()


def count_byes(qualifier_count: int) -> int:
    bracket_size = 1 << count_knockout_rounds(qualifier_count)
    return bracket_size - qualifier_count


def build_opening_round(rules: CupRules) -> list[Pairing]:
    """Return the opening pairings top to bottom: the winners of each adjacent two meet next."""
    pairings = _pair_best_with_worst(rules)
    if rules.group_count > 1:
        pairings = _separate_group_members(pairings)
    return [pairings[index] for index in _build_bracket_order(len(pairings))]


def _pair_best_with_worst(rules: CupRules) -> list[Pairing]:
    qualifiers = [
        GroupSlot(group_no, position)
        for position in range(1, rules.qualifiers_per_group + 1)
        for group_no in rules.group_numbers
    ]
    byes = [None] * count_byes(len(qualifiers))
    tie_count = (len(qualifiers) + len(byes)) // 2
    lower_seeds = [*byes, *reversed(qualifiers[tie_count:])]
    return list(zip(qualifiers[:tie_count], lower_seeds, strict=True))


def _separate_group_members(pairings: list[Pairing]) -> list[Pairing]:
    """Swap the lower seed of a same-group pairing with that of the next pairing in seed order.

    Consecutive bracket seeds come from different groups. So the next pairing always resolves the
    conflict, and the last pairing, whose two seeds are consecutive, never has one.
    """
    separated = list(pairings)
    for index in range(len(separated) - 1):
        (higher, lower), (next_higher, next_lower) = separated[index : index + 2]
        if lower is not None and lower.group_no == higher.group_no:
            separated[index : index + 2] = [(higher, next_lower), (next_higher, lower)]
    return separated


def _build_bracket_order(tie_count: int) -> list[int]:
    """Order pairing indexes so that the best seeds meet as late as possible: 0, 3, 1, 2."""
    order = [0]
    while len(order) < tie_count:
        last_index = 2 * len(order) - 1
        order = [index for top_index in order for index in (top_index, last_index - top_index)]
    return order
