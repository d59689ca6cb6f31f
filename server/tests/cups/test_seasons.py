import pytest

from tests.cups.readers import get_cup
from tests.helpers import get_error
from tredici_dev.seed.cups import create_cup


async def test_cup_under_way_blocks_a_new_season(league, organizer, player, cup):
    await league.play_matchday({}, "111")

    response = await organizer.post("/seasons", leagueId=league.id, name="Seconda")

    assert get_error(response) == (409, "season_has_cup_under_way")


async def test_cup_in_setup_moves_to_the_new_season(league, player, cup):
    await league.play_matchday({}, "111", matchday=38)

    await league.create_resource("/seasons", name="Seconda")

    assert [summary["id"] for summary in await league.get_json("/cups")] == [cup["id"]]


async def test_matchday_of_a_past_season_does_not_start_a_cup(league, player):
    await league.play_matchday({}, "111", matchday=1)
    await league.create_resource("/seasons", name="Seconda")

    cup = await create_cup(league, "Coppa", group_count=1, group_size=2, after_matchday=1)

    assert (cup["status"], cup["setupReason"]) == ("setup", "awaiting_matchday")


async def test_correction_replays_a_cup_of_a_past_season(league, organizer, player, cup):
    await league.play_matchday({}, "111")
    await league.play_matchday({}, "111")
    final_coupon = await league.play_matchday({organizer: "222", player: "111"}, "111")
    await league.create_resource("/seasons", name="Seconda")

    await league.confirm_results(final_coupon, "222")

    assert (await get_cup(player, cup))["champion"]["displayName"] == "Olga"


@pytest.fixture
async def past_cup(league, player, cup):
    """Piero won it in the previous season."""
    for _ in range(3):
        await league.play_matchday({player: "111"}, "111")
    await league.create_resource("/seasons", name="Seconda")
    return cup


async def test_new_season_lists_no_finished_cup(league, past_cup):
    assert await league.get_json("/cups") == []


async def test_past_cup_stays_readable(player, past_cup):
    assert (await get_cup(player, past_cup))["status"] == "finished"


async def test_hall_of_fame_lists_the_cup_winner(league, past_cup):
    [season] = (await league.get_json("/seasons"))["past"]

    [winner] = season["cupWinners"]
    assert (winner["cupName"], winner["champion"]["displayName"]) == ("Coppa", "Piero")
