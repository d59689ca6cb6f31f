from collections.abc import Sequence


def compute_percentages(counts: Sequence[int]) -> list[int]:
    """Round by the largest remainder method, so that the percentages sum to 100."""
    total = sum(counts)
    if total == 0:
        return [0] * len(counts)
    percentages = [100 * count // total for count in counts]
    indexes = sorted(range(len(counts)), key=lambda index: -(100 * counts[index] % total))
    for index in indexes[: 100 - sum(percentages)]:
        percentages[index] += 1
    return percentages
