"""Pairings within a group, by the circle method."""

from collections.abc import Sequence


def count_group_rounds(group_size: int) -> int:
    """An odd group needs one more round than an even one, because each player rests once."""
    return group_size - 1 if group_size % 2 == 0 else group_size


def build_round_robin(seeds: Sequence[int]) -> list[list[tuple[int, int]]]:
    """Return the pairs of `seeds` that meet in each round, better seed first."""
    circle: list[int | None] = list(seeds)
    if len(circle) % 2 == 1:
        circle.append(None)  # The seed paired with None rests.

    rounds = []
    for _ in range(count_group_rounds(len(seeds))):
        rounds.append(_pair_opposite_seeds(circle))
        circle = [circle[0], circle[-1], *circle[1:-1]]
    return rounds


def _pair_opposite_seeds(circle: Sequence[int | None]) -> list[tuple[int, int]]:
    half = len(circle) // 2
    return [
        (min(first, second), max(first, second))
        for first, second in zip(circle[:half], reversed(circle[half:]), strict=True)
        if first is not None and second is not None
    ]
