"""Invariants of a cup played to its end, over all valid rules and random results."""

from collections import Counter
from itertools import combinations
from random import Random
from uuid import UUID

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.cups.builders import build_result, build_rules, play_rounds
from tredici.cups.group_table import build_group_table
from tredici.cups.rules import MAX_ENTRANT_COUNT, CupRules, find_rule_violation
from tredici.cups.schedule import list_round_kinds
from tredici.cups.state import CupStage, CupState, CupStatus, Tie

VALID_RULES = [
    rules
    for group_count in range(1, MAX_ENTRANT_COUNT + 1)
    for group_size in range(1, MAX_ENTRANT_COUNT // group_count + 1)
    for qualifier_count in range(1, group_size + 1)
    if find_rule_violation(rules := build_rules(group_count, group_size, qualifier_count)) is None
]

# One-group formats are most of VALID_RULES, so they are sampled apart from the others.
single_group_rules = st.sampled_from([rules for rules in VALID_RULES if rules.group_count == 1])
multi_group_rules = st.sampled_from([rules for rules in VALID_RULES if rules.group_count > 1])
valid_rules = single_group_rules | multi_group_rules
random_seeds = st.integers(min_value=0)
deterministic_settings = settings(derandomize=True, database=None, deadline=None)


def play_cup(rules: CupRules, random_seed: int) -> CupState:
    """Narrow ranges of points and ranks make draws and shared ranks frequent."""
    random = Random(random_seed)
    seeds = range(1, rules.admit_top_n + 1)
    results = [
        build_result(
            points={seed: random.randint(0, 3) for seed in seeds},
            ranks={seed: random.randint(1, 3) for seed in seeds},
        )
        for _ in list_round_kinds(rules)
    ]
    return play_rounds(rules, results)


def list_bracket_ties(state: CupState) -> list[Tie]:
    return [tie for tie in state.ties if tie.stage is not CupStage.GROUP]


def list_opening_ties(state: CupState) -> list[Tie]:
    ties = list_bracket_ties(state)
    return [tie for tie in ties if tie.round == ties[0].round]


def list_qualifiers(rules: CupRules, state: CupState) -> list[UUID]:
    """Return the qualifiers in bracket seed order."""
    tables = [
        build_group_table(group_no, state.entrants, state.ties) for group_no in rules.group_numbers
    ]
    return [
        table[index].player_id for index in range(rules.qualifiers_per_group) for table in tables
    ]


@deterministic_settings
@given(valid_rules, random_seeds)
def test_each_pair_in_a_group_meets_once(rules: CupRules, random_seed: int) -> None:
    state = play_cup(rules, random_seed)

    played_pairs = Counter(
        frozenset((tie.player_a, tie.player_b)) for tie in state.ties if tie.stage is CupStage.GROUP
    )

    assert played_pairs == {
        frozenset((first.player_id, second.player_id)): 1
        for first, second in combinations(state.entrants, 2)
        if first.group_no == second.group_no
    }


@deterministic_settings
@given(valid_rules, random_seeds)
def test_nobody_plays_twice_in_a_round(rules: CupRules, random_seed: int) -> None:
    appearances = Counter(
        (tie.round, player_id)
        for tie in play_cup(rules, random_seed).ties
        for player_id in (tie.player_a, tie.player_b)
        if player_id is not None
    )

    assert set(appearances.values()) == {1}


@deterministic_settings
@given(valid_rules, random_seeds)
def test_byes_go_to_the_top_seeds(rules: CupRules, random_seed: int) -> None:
    state = play_cup(rules, random_seed)
    opening_ties = list_opening_ties(state)
    bye_count = 2 * len(opening_ties) - rules.qualifier_count

    bye_winners = {tie.winner for tie in opening_ties if tie.player_b is None}

    assert bye_winners == set(list_qualifiers(rules, state)[:bye_count])


@deterministic_settings
@given(multi_group_rules, random_seeds)
def test_no_opening_tie_is_within_one_group(rules: CupRules, random_seed: int) -> None:
    state = play_cup(rules, random_seed)
    groups = {entrant.player_id: entrant.group_no for entrant in state.entrants}

    same_group_ties = [
        tie
        for tie in list_opening_ties(state)
        if tie.player_a and tie.player_b and groups[tie.player_a] == groups[tie.player_b]
    ]

    assert same_group_ties == []


@deterministic_settings
@given(valid_rules, random_seeds)
def test_top_two_seeds_start_in_opposite_halves(rules: CupRules, random_seed: int) -> None:
    state = play_cup(rules, random_seed)
    first_seed, second_seed, *_ = list_qualifiers(rules, state)

    slots = [player for tie in list_opening_ties(state) for player in (tie.player_a, tie.player_b)]

    assert slots.index(first_seed) < len(slots) // 2 <= slots.index(second_seed)


@deterministic_settings
@given(valid_rules, random_seeds)
def test_champion_is_the_only_unbeaten_qualifier(rules: CupRules, random_seed: int) -> None:
    state = play_cup(rules, random_seed)

    losers = {tie.get_opponent(tie.winner) for tie in list_bracket_ties(state) if tie.winner}

    assert state.status is CupStatus.FINISHED
    assert set(list_qualifiers(rules, state)) - losers == {state.champion}
