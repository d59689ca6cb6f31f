from string import ascii_uppercase

from tests.cups.builders import build_rules
from tredici.cups.bracket import GroupSlot, build_opening_round
from tredici.cups.rules import CupRules


def format_slot(slot: GroupSlot | None) -> str:
    return f"{ascii_uppercase[slot.group_no - 1]}{slot.position}" if slot else "bye"


def format_opening_round(rules: CupRules) -> list[str]:
    pairings = build_opening_round(rules)
    return [f"{format_slot(higher)}-{format_slot(lower)}" for higher, lower in pairings]


def test_two_groups_of_two_qualifiers_cross() -> None:
    assert format_opening_round(build_rules(2, 4, 2)) == ["A1-B2", "B1-A2"]


def test_best_seed_meets_worst() -> None:
    assert format_opening_round(build_rules(1, 8, 8)) == ["A1-A8", "A4-A5", "A2-A7", "A3-A6"]


def test_six_qualifiers_give_two_byes_to_the_top_seeds() -> None:
    assert format_opening_round(build_rules(2, 4, 3)) == ["A1-bye", "B2-A3", "B1-bye", "A2-B3"]


def test_same_group_pairing_swaps_its_lower_seed_with_the_nearest_tie() -> None:
    assert format_opening_round(build_rules(3, 4, 2)) == ["A1-bye", "A2-C2", "B1-bye", "C1-B2"]
