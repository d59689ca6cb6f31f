import pytest

from tests.helpers import get_columns_by_name, get_error, list_standings, list_values
from tredici_dev.league_driver import build_results


async def post_results(organizer, coupon, entries):
    return await organizer.post(f"/coupons/{coupon['id']}/results", results=entries)


async def test_confirm_marks_the_coupon_scored(league, closed_coupon):
    coupon = await league.confirm_results(closed_coupon, ["1", "X", "void"])

    assert coupon["status"] == "scored"
    assert list_values(coupon["matches"], "result") == ["1", "X", "void"]


async def test_each_correct_pick_scores_one_point(league, closed_coupon):
    await league.confirm_results(closed_coupon, "1X2")

    column = (await get_columns_by_name(league, closed_coupon))["Piero"]

    assert list_values(column["picks"], "outcome") == ["correct", "wrong", "correct"]
    assert column["points"] == 2


async def test_confirm_replaces_the_cached_standings(league, closed_coupon):
    await list_standings(league)

    await league.confirm_results(closed_coupon, "1X2")

    assert await list_standings(league, "points") == [("Olga", 3), ("Piero", 2)]


@pytest.mark.parametrize("result", ["void", "postponed"])
async def test_void_match_is_neutral_and_scores_0(league, closed_coupon, result):
    await league.confirm_results(closed_coupon, [result, "X", "2"])

    column = (await get_columns_by_name(league, closed_coupon))["Olga"]

    assert list_values(column["picks"], "outcome") == ["void", "correct", "correct"]
    assert column["points"] == 2


async def test_correction_recalculates_points_and_ranks(league, closed_coupon):
    await league.confirm_results(closed_coupon, "1X2")
    await list_standings(league)

    await league.confirm_results(closed_coupon, "122")

    assert await list_standings(league, "rank", "points") == [("Piero", 1, 3), ("Olga", 2, 2)]


async def test_repeated_confirm_counts_once(league, closed_coupon):
    await league.confirm_results(closed_coupon, "1X2")

    await league.confirm_results(closed_coupon, "1X2")

    assert await list_standings(league, "points") == [("Olga", 3), ("Piero", 2)]


async def test_late_result_of_a_postponed_match_counts_at_once(league, closed_coupon):
    await league.confirm_results(closed_coupon, ["1", "postponed", "2"])

    await league.confirm_results(closed_coupon, "1X2")

    assert await list_standings(league, "points") == [("Olga", 3), ("Piero", 2)]


@pytest.mark.parametrize("match_indexes", [[], [0, 1], [0, 1, 1], [0, 1, 2, 2]])
async def test_confirm_without_one_result_per_match_returns_422(
    organizer, closed_coupon, match_indexes
):
    entries = build_results(closed_coupon, "1X2")

    response = await post_results(
        organizer, closed_coupon, [entries[index] for index in match_indexes]
    )

    assert get_error(response) == (422, "invalid_results")


@pytest.mark.parametrize("changes", [{"result": None}, {"result": "3"}, {"postponed": True}])
async def test_invalid_result_returns_422(organizer, closed_coupon, changes):
    entries = build_results(closed_coupon, "1X2")
    entries[0].update(changes)

    response = await post_results(organizer, closed_coupon, entries)

    assert get_error(response) == (422, "invalid_input")


async def test_confirm_before_the_deadline_returns_409(organizer, open_coupon):
    response = await post_results(organizer, open_coupon, build_results(open_coupon, "1X2"))

    assert get_error(response) == (409, "coupon_not_closed")


async def test_confirm_on_a_draft_past_its_deadline_returns_409(league, organizer):
    draft = await league.create_draft()
    league.pass_deadline(draft)

    response = await post_results(organizer, draft, build_results(draft, "1X2"))

    assert get_error(response) == (409, "coupon_not_closed")
