from uuid import uuid4

from tests.cups.builders import build_rules
from tredici.cups.seeding import list_group_seeds, seed_entrants

ANNA, BRUNO, CARLA = uuid4(), uuid4(), uuid4()


def test_two_groups_are_snake_seeded() -> None:
    rules = build_rules(2, 4, 2)

    assert [list_group_seeds(rules, 1), list_group_seeds(rules, 2)] == [[1, 4, 5, 8], [2, 3, 6, 7]]


def test_three_groups_are_snake_seeded() -> None:
    rules = build_rules(3, 3, 1)

    seeds = [list_group_seeds(rules, group_no) for group_no in rules.group_numbers]

    assert seeds == [[1, 6, 7], [2, 5, 8], [3, 4, 9]]


def test_admission_takes_the_best_ranks() -> None:
    ranks = {ANNA: 3, BRUNO: 2, CARLA: 1}

    entrants = seed_entrants(build_rules(1, 2, 2), [ANNA, BRUNO, CARLA], ranks)

    assert [(entrant.player_id, entrant.seed) for entrant in entrants] == [(CARLA, 1), (BRUNO, 2)]


def test_equal_ranks_keep_the_order_of_the_eligible_list() -> None:
    ranks = {CARLA: 1, BRUNO: 1, ANNA: 1}

    entrants = seed_entrants(build_rules(1, 2, 2), [ANNA, BRUNO, CARLA], ranks)

    assert [entrant.player_id for entrant in entrants] == [ANNA, BRUNO]
