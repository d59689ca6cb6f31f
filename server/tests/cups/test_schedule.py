from collections import Counter

from tests.cups.builders import build_rules
from tredici.cups.bracket import GroupSlot
from tredici.cups.schedule import CupRoundKind, WinnerSlot, build_schedule, list_round_kinds
from tredici.cups.state import CupStage


def test_two_groups_of_four_play_three_rounds_then_semifinals_and_a_final() -> None:
    schedule = build_schedule(build_rules(2, 4, 2))

    assert Counter((tie.round, tie.stage) for tie in schedule) == {
        (1, CupStage.GROUP): 4,
        (2, CupStage.GROUP): 4,
        (3, CupStage.GROUP): 4,
        (4, CupStage.KNOCKOUT): 2,
        (5, CupStage.FINAL): 1,
    }


def test_final_takes_the_winners_of_the_semifinals() -> None:
    final = build_schedule(build_rules(2, 4, 2))[-1]

    assert final.slot_a == WinnerSlot(CupRoundKind.SEMIFINAL, 1)
    assert final.slot_b == WinnerSlot(CupRoundKind.SEMIFINAL, 2)


def test_two_qualifiers_go_straight_to_the_final() -> None:
    final = build_schedule(build_rules(2, 2, 1))[-1]

    assert (final.slot_a, final.slot_b) == (GroupSlot(1, 1), GroupSlot(2, 1))


def test_round_with_byes_is_named_after_the_full_bracket() -> None:
    assert list_round_kinds(build_rules(3, 2, 2)) == [
        CupRoundKind.GROUP,
        CupRoundKind.QUARTERFINAL,
        CupRoundKind.SEMIFINAL,
        CupRoundKind.FINAL,
    ]
