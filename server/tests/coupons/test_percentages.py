import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tredici.coupons.percentages import compute_percentages


@pytest.mark.parametrize(
    ("counts", "expected_percentages"),
    [([0, 0, 0], [0, 0, 0]), ([1, 1, 1], [34, 33, 33]), ([1, 0, 2], [33, 0, 67])],
)
def test_largest_remainder_is_rounded_up(counts, expected_percentages):
    assert compute_percentages(counts) == expected_percentages


@settings(derandomize=True, deadline=None)
@given(st.lists(st.integers(0, 1000), min_size=3, max_size=3).filter(any))
def test_percentages_sum_to_100(counts):
    assert sum(compute_percentages(counts)) == 100
