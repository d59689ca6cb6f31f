from dataclasses import replace

from tests.cups.builders import build_entrants, build_rules, get_player_id
from tredici.cups.group_table import build_group_table
from tredici.cups.state import CupStage, Tie

ENTRANTS = build_entrants(build_rules(1, 4, 2))


def build_tie(seeds: tuple[int, int], points: tuple[int, int]) -> Tie:
    return Tie(1, CupStage.GROUP, 1, 1, get_player_id(seeds[0]), get_player_id(seeds[1]), *points)


def list_table_seeds(ties: list[Tie]) -> list[int]:
    return [row.seed for row in build_group_table(1, ENTRANTS, ties)]


def test_win_gives_three_points_and_draw_one() -> None:
    ties = [build_tie((1, 4), (2, 5)), build_tie((2, 3), (4, 4))]

    table = build_group_table(1, ENTRANTS, ties)

    assert {row.seed: row.tie_points for row in table} == {1: 0, 2: 1, 3: 1, 4: 3}


def test_tie_points_outrank_coupon_points() -> None:
    assert list_table_seeds([build_tie((1, 4), (0, 1)), build_tie((2, 3), (9, 9))]) == [4, 2, 3, 1]


def test_coupon_points_separate_equal_tie_points() -> None:
    assert list_table_seeds([build_tie((1, 4), (5, 4)), build_tie((2, 3), (1, 8))]) == [3, 1, 4, 2]


def test_seed_separates_equal_coupon_points() -> None:
    assert list_table_seeds([build_tie((4, 1), (5, 5)), build_tie((3, 2), (5, 5))]) == [1, 2, 3, 4]


def test_knockout_ties_do_not_count() -> None:
    final = replace(build_tie((1, 2), (0, 9)), stage=CupStage.FINAL, group_no=None)

    assert list_table_seeds([final]) == [1, 2, 3, 4]
