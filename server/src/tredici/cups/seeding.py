"""Admission of the top of the standings, and snake seeding into groups."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from tredici.cups.rules import CupRules
from tredici.cups.state import Entrant


def compute_group_no(seed: int, group_count: int) -> int:
    """Assign seeds to groups 1..`group_count`, reversing direction after every pass."""
    pass_index, offset = divmod(seed - 1, group_count)
    return offset + 1 if pass_index % 2 == 0 else group_count - offset


def list_group_seeds(rules: CupRules, group_no: int) -> list[int]:
    seeds = range(1, rules.admit_top_n + 1)
    return [seed for seed in seeds if compute_group_no(seed, rules.group_count) == group_no]


def seed_entrants(
    rules: CupRules, eligible_player_ids: Sequence[UUID], ranks: Mapping[UUID, int]
) -> list[Entrant]:
    """Admit the best `admit_top_n` players. Equal ranks keep the order of `eligible_player_ids`."""
    ranked_player_ids = sorted(eligible_player_ids, key=lambda player_id: ranks[player_id])
    return [
        Entrant(player_id, seed, compute_group_no(seed, rules.group_count))
        for seed, player_id in enumerate(ranked_player_ids[: rules.admit_top_n], start=1)
    ]
