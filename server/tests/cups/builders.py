"""Inputs for the tests of the pure cup rules."""

from collections.abc import Mapping
from uuid import UUID

from tredici.cups.replay import RoundResult, derive_cup_state
from tredici.cups.rules import CupRules
from tredici.cups.seeding import compute_group_no
from tredici.cups.state import CupState, Entrant


def build_rules(group_count: int, group_size: int, qualifiers_per_group: int) -> CupRules:
    return CupRules(group_count * group_size, group_count, group_size, qualifiers_per_group)


def get_player_id(seed: int) -> UUID:
    return UUID(int=seed)


def build_entrants(rules: CupRules) -> list[Entrant]:
    return [
        Entrant(get_player_id(seed), seed, compute_group_no(seed, rules.group_count))
        for seed in range(1, rules.admit_top_n + 1)
    ]


def build_result(points: Mapping[int, int], ranks: Mapping[int, int] | None = None) -> RoundResult:
    """`points` and `ranks` are keyed by seed."""
    return RoundResult(
        points={get_player_id(seed): value for seed, value in points.items()},
        ranks={get_player_id(seed): rank for seed, rank in (ranks or {}).items()},
    )


BETTER_SEED_WINS = build_result({seed: 10 - seed for seed in range(1, 9)})


def play_rounds(rules: CupRules, results: list[RoundResult]) -> CupState:
    return derive_cup_state(rules, build_entrants(rules), results)
