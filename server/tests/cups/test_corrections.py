"""What a replay may change (corrections) and what it must not (late results, departures)."""

import pytest

from tests.cups.readers import get_cup, get_points_by_name, list_entrant_names
from tredici_dev.seed.cups import create_cup


async def test_correction_of_a_group_round_changes_a_qualifier(league, four_players):
    anna, bruno, _, olga = four_players
    cup = await create_cup(
        league, "Coppa", group_count=2, group_size=2, qualifiers_per_group=1, after_matchday=1
    )
    await league.play_matchday({}, "111")
    group_coupon = await league.play_matchday({anna: "111", olga: "11X", bruno: "111"}, "111")
    await league.play_matchday({anna: "111", olga: "XXX", bruno: "1XX"}, "111")

    await league.confirm_results(group_coupon, "11X")

    cup = await get_cup(olga, cup)
    assert get_points_by_name(cup, cup["ties"][-1]) == {"Olga": 0, "Bruno": 1}


async def test_correction_of_the_admission_matchday_changes_an_entrant(league, four_players, cup):
    anna, bruno, carla, olga = four_players
    coupon = await league.play_matchday({anna: "112", bruno: "221", carla: "22X"}, "111")

    await league.confirm_results(coupon, "11X")

    assert list_entrant_names(await get_cup(olga, cup)) == ["Anna", "Carla"]


async def test_correction_replaces_the_cached_draw(league, organizer, player, cup):
    coupon = await league.play_matchday({organizer: "111", player: "222"}, "111")
    await get_cup(player, cup)

    await league.confirm_results(coupon, "222")

    assert list_entrant_names(await get_cup(player, cup)) == ["Piero", "Olga"]


async def test_replay_does_not_admit_a_member_who_joined_after_admission(league, player, cup):
    coupon = await league.play_matchday({}, "111")
    await league.add_player("Ada")

    await league.confirm_results(coupon, "11X")

    assert list_entrant_names(await get_cup(player, cup)) == ["Olga", "Piero"]


async def test_replay_keeps_the_alphabetical_order_of_the_admission(league, player, cup):
    coupon = await league.play_matchday({}, "111")
    await player.patch("/me", displayName="Aldo")

    await league.confirm_results(coupon, "222")

    assert list_entrant_names(await get_cup(player, cup)) == ["Olga", "Aldo"]


@pytest.fixture
async def finished_cup(league, four_players, cup):
    """Anna, the second seed, beats Bruno on rank in a drawn final."""
    anna, bruno, _, olga = four_players
    await league.play_matchday({bruno: "1XX"}, "111")
    await league.play_matchday({anna: "111", bruno: "XXX"}, "111")
    await league.play_matchday({anna: "111", bruno: "111"}, "111")
    return await get_cup(olga, cup)


async def test_removing_an_entrant_changes_no_draw_or_tie(league, four_players, finished_cup):
    anna, *_, olga = four_players

    await league.update_member(anna, active=False)
    await league.play_matchday({}, "111")

    assert await get_cup(olga, finished_cup) == finished_cup


async def test_account_deletion_changes_only_the_name(league, four_players, finished_cup):
    anna, *_, olga = four_players

    await anna.delete("/me")
    await league.play_matchday({}, "111")

    cup = await get_cup(olga, finished_cup)
    assert (cup["ties"], list_entrant_names(cup)) == (finished_cup["ties"], ["Bruno", None])


async def test_removed_entrant_scores_zero_in_later_ties(league, organizer, player, cup):
    await league.play_matchday({player: "111"}, "111")
    await league.update_member(player, active=False)

    await league.play_matchday({organizer: "1XX"}, "111")

    cup = await get_cup(organizer, cup)
    assert get_points_by_name(cup, cup["ties"][0]) == {"Piero": 0, "Olga": 1}


async def test_last_member_of_a_league_with_a_cup_can_delete_the_account(
    four_players, finished_cup
):
    responses = [await user.delete("/me") for user in four_players]

    assert [response.status_code for response in responses] == [204] * 4


async def test_late_result_does_not_rewrite_a_tie(league, organizer, player, cup):
    await league.play_matchday({}, "111")
    coupon = await league.play_matchday({organizer: "111", player: "11X"}, ["1", "1", "postponed"])

    await league.confirm_results(coupon, "111")

    cup = await get_cup(player, cup)
    assert get_points_by_name(cup, cup["ties"][0]) == {"Olga": 2, "Piero": 2}


async def test_late_result_does_not_rewrite_the_admission(league, organizer, player, cup):
    coupon = await league.play_matchday({organizer: "11X", player: "111"}, ["1", "1", "postponed"])

    await league.confirm_results(coupon, "111")

    assert list_entrant_names(await get_cup(player, cup)) == ["Olga", "Piero"]


async def test_late_result_counts_for_a_decision_confirmed_after_it(league, organizer, player, cup):
    coupon = await league.play_matchday({organizer: "11X", player: "111"}, ["1", "1", "postponed"])
    await league.confirm_results(coupon, "111")

    for _ in range(2):
        await league.play_matchday({organizer: "111", player: "111"}, "111")

    cup = await get_cup(player, cup)
    assert (cup["champion"]["displayName"], cup["ties"][-1]["tiebreak"]) == ("Piero", "rank")


async def test_corrected_late_result_keeps_its_time_of_entry(league, organizer, player, cup):
    coupon = await league.play_matchday({organizer: "1", player: "2"}, ["postponed"], matchday=9)
    await league.confirm_results(coupon, "1")
    await league.play_matchday({}, "X", matchday=1)

    await league.confirm_results(coupon, "2")

    assert list_entrant_names(await get_cup(player, cup)) == ["Piero", "Olga"]


async def test_late_result_does_not_rewrite_a_drawn_final(league, organizer, player, cup):
    coupon = await league.play_matchday({organizer: "1", player: "2"}, ["postponed"])
    for _ in range(2):
        await league.play_matchday({}, "X")

    await league.confirm_results(coupon, "2")

    cup = await get_cup(player, cup)
    assert (cup["champion"]["displayName"], cup["ties"][-1]["tiebreak"]) == ("Olga", "seed")


async def test_coupon_dashboard_names_the_cups_that_a_correction_replays(league, player, cup):
    coupon = await league.play_matchday({}, "111")

    dashboard = await league.organizer.get_json(f"/dashboards/coupons/{coupon['id']}")

    assert dashboard["dependentCupNames"] == ["Coppa"]


async def test_coupon_after_the_final_has_no_dependent_cup(league, finished_cup):
    coupon = await league.play_matchday({}, "111")

    dashboard = await league.organizer.get_json(f"/dashboards/coupons/{coupon['id']}")

    assert dashboard["dependentCupNames"] == []
