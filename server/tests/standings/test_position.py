import pytest

from tests.helpers import list_values


async def list_positions(league, scores):
    """Give Olga, Piero, Rita, Sara and Ugo the points in `scores`, and return their positions."""
    names = ["Piero", "Rita", "Sara", "Ugo"][: len(scores) - 1]
    users = [league.organizer, *[await league.add_player(name) for name in names]]
    columns = [("1" * points).ljust(10, "2") for points in scores]
    await league.play_matchday(dict(zip(users, columns, strict=True)), "1" * 10)
    return [(await league.get_json("/standings", user))["position"] for user in users]


@pytest.mark.parametrize(
    ("scores", "expected_gaps"),
    [
        ([10, 9, 7, 5], [None, None, None, 3]),
        ([10, 10, 7, 6, 0], [None, None, None, 2, 8]),
        ([10, 9, 7, 7, 5], [None, None, None, None, 3]),
        ([8, 8, 8, 8, 5], [None, None, None, None, 4]),
        ([4, 0], [None, None]),
    ],
)
async def test_podium_gap_is_the_third_rows_lead_plus_one(league, scores, expected_gaps):
    assert list_values(await list_positions(league, scores), "podiumGap") == expected_gaps


async def test_position_has_the_callers_rank_and_points(league):
    positions = await list_positions(league, [7, 9, 7])

    assert list_values(positions, "rank", "points") == [(2, 7), (1, 9), (2, 7)]


async def test_neighbours_are_the_adjacent_rows_even_on_equal_points(league):
    [_, middle, _] = await list_positions(league, [7, 7, 5])

    neighbours = [middle["above"], middle["below"]]
    assert list_values(neighbours, "displayName", "points") == [("Olga", 7), ("Rita", 5)]


async def test_first_and_last_rows_have_no_outer_neighbour(league):
    [first, last] = await list_positions(league, [7, 5])

    assert (first["above"], last["below"]) == (None, None)


async def test_there_is_no_position_before_the_first_scored_coupon(league, closed_coupon):
    standings = await league.get_json("/standings")

    assert (standings["position"], standings["scoredCouponCount"]) == (None, 0)
