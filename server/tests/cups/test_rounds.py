from datetime import timedelta

from tests.cups.readers import get_cup, get_name, get_points_by_name, list_round_matchdays
from tests.helpers import save_result
from tredici_dev.drivers import parse_response
from tredici_dev.seed.cups import create_cup


async def test_cup_is_played_to_its_champion(league, four_players):
    anna, bruno, carla, olga = four_players
    cup = await create_cup(league, "Coppa", group_count=2, group_size=2, after_matchday=1)

    for _ in range(4):
        await league.play_matchday({anna: "1XX", bruno: "111", carla: "11X", olga: "XXX"}, "111")

    cup = await get_cup(bruno, cup)
    assert (cup["status"], cup["champion"]["displayName"]) == ("finished", "Bruno")
    assert get_points_by_name(cup, cup["ties"][-1]) == {"Bruno": 3, "Carla": 2}


async def test_odd_group_takes_one_round_for_each_player(league, four_players):
    anna, bruno, carla, olga = four_players
    cup = await create_cup(league, "Coppa", group_count=1, group_size=3, after_matchday=1)

    for _ in range(4):
        await league.play_matchday({anna: "111", bruno: "11X", carla: "1XX"}, "111")

    cup = await get_cup(olga, cup)
    table = [(get_name(cup, row["playerId"]), row["tiePoints"]) for row in cup["groups"][0]["rows"]]
    assert (cup["status"], table) == ("knockout", [("Anna", 6), ("Bruno", 3), ("Carla", 0)])


async def test_top_seed_of_three_qualifiers_gets_a_bye(league, four_players):
    anna, *_ = four_players
    cup = await create_cup(
        league, "Coppa", group_count=1, group_size=3, qualifiers_per_group=3, after_matchday=1
    )

    for _ in range(4):
        await league.play_matchday({anna: "111"}, "111")

    bye = (await get_cup(anna, cup))["ties"][3]
    anna_id = await league.get_player_id(anna)
    assert (bye["playerA"], bye["playerB"], bye["winner"]) == (anna_id, None, anna_id)


async def test_published_coupon_is_assigned_to_the_next_round(league, organizer, player, cup):
    await league.play_matchday({}, "111")
    await league.create_draft()

    coupon = await league.publish_coupon()

    ties = (await get_cup(organizer, cup))["ties"]
    assert [tie["couponId"] for tie in ties] == [coupon["id"], None]


async def test_rounds_take_coupons_in_deadline_order(api, league, organizer, player, cup):
    await league.play_matchday({}, "111")

    await league.publish_coupon(deadline=(api.clock.now() + timedelta(days=7)).isoformat())
    await league.publish_coupon()

    assert list_round_matchdays(await get_cup(organizer, cup)) == [3, 2]


async def test_withdrawn_coupon_leaves_its_round_to_the_next(league, organizer, player, cup):
    await league.play_matchday({}, "111")
    withdrawn_coupon = await league.publish_coupon()
    await league.publish_coupon()

    await organizer.post(f"/coupons/{withdrawn_coupon['id']}/withdraw")

    assert list_round_matchdays(await get_cup(organizer, cup)) == [3, None]


async def test_rounds_skip_a_coupon_that_closed_before_the_cup_was_created(league, player):
    await league.play_matchday({}, "111")
    await league.play_matchday({}, "111")
    await league.publish_coupon()

    cup = await create_cup(league, "Coppa", group_count=1, group_size=2, after_matchday=1)

    assert list_round_matchdays(cup) == [3, None]


async def test_round_scored_out_of_order_awaits_the_earlier_coupon(league, player, cup):
    await league.play_matchday({}, "111")
    group_coupon = await league.publish_coupon()

    await league.play_matchday({player: "111"}, "111")

    cup = await get_cup(player, cup)
    assert (cup["status"], cup["awaitedCoupon"]["id"]) == ("groups", group_coupon["id"])
    assert [tie["pointsA"] for tie in cup["ties"]] == [None, None]


async def test_scoring_the_awaited_coupon_resolves_the_later_rounds_too(league, player, cup):
    await league.play_matchday({}, "111")
    group_coupon = await league.publish_coupon()
    await league.play_matchday({player: "111"}, "111")

    await league.confirm_results(group_coupon, "111")

    assert (await get_cup(player, cup))["me"]["progress"] == "champion"


async def test_provisional_result_does_not_decide_a_tie(league, player, cup):
    await league.play_matchday({player: "1"}, "1")
    coupon = await league.publish_coupon(match_count=1)
    league.pass_deadline(coupon)

    parse_response(await save_result(league, coupon, 0, "1"))

    [tie, _] = (await get_cup(player, cup))["ties"]
    assert (tie["pointsA"], tie["winner"]) == (None, None)


async def test_carried_over_column_counts_in_a_tie(league, organizer, player, cup):
    await league.play_matchday({player: "11X"}, "111")
    await league.play_matchday({organizer: "1XX"}, "111")

    cup = await get_cup(player, cup)

    assert get_points_by_name(cup, cup["ties"][0]) == {"Piero": 2, "Olga": 1}


async def test_missing_column_scores_zero_in_a_tie(league, player, cup):
    await league.play_matchday({}, "111")
    await league.play_matchday({player: "11X"}, "111")

    cup = await get_cup(player, cup)

    assert get_points_by_name(cup, cup["ties"][0]) == {"Piero": 2, "Olga": 0}


async def test_drawn_final_goes_to_the_better_rank_at_the_time(league, organizer, player, cup):
    await league.play_matchday({organizer: "1XX", player: "XXX"}, "111")
    await league.play_matchday({organizer: "XXX", player: "11X"}, "111")
    await league.play_matchday({organizer: "111", player: "111"}, "111")

    await league.play_matchday({organizer: "111", player: "XXX"}, "111")

    cup = await get_cup(player, cup)
    assert (cup["champion"]["displayName"], cup["ties"][-1]["tiebreak"]) == ("Piero", "rank")


async def test_drawn_final_at_equal_rank_goes_to_the_better_seed(league, organizer, player, cup):
    await league.play_matchday({organizer: "XXX", player: "1XX"}, "111")
    await league.play_matchday({organizer: "1XX", player: "XXX"}, "111")

    await league.play_matchday({organizer: "111", player: "111"}, "111")

    cup = await get_cup(player, cup)
    assert (cup["champion"]["displayName"], cup["ties"][-1]["tiebreak"]) == ("Piero", "seed")


async def test_list_shows_the_next_opponent(league, player, cup):
    await league.play_matchday({}, "111")

    [summary] = await league.get_json("/cups", player)

    assert summary["me"]["progress"] == "playing"
    assert summary["me"]["tie"]["opponent"]["displayName"] == "Olga"


async def test_player_dashboard_names_the_opponent_on_a_coupon(league, player, cup):
    await league.play_matchday({}, "111")
    await league.publish_coupon()

    dashboard = await league.get_json("/dashboards/player", player)

    [tie] = dashboard["coupons"][0]["cupTies"]
    assert (tie["cupName"], tie["opponent"]["displayName"]) == ("Coppa", "Olga")


async def test_player_dashboard_has_no_tie_for_a_bye(league, four_players):
    anna, *_ = four_players
    await create_cup(
        league, "Coppa", group_count=1, group_size=3, qualifiers_per_group=3, after_matchday=1
    )
    for _ in range(4):
        await league.play_matchday({anna: "111"}, "111")
    await league.publish_coupon()

    [entry] = (await league.get_json("/dashboards/player", anna))["coupons"]

    assert entry["cupTies"] == []


async def test_organizer_dashboard_counts_the_cups(league, cup):
    assert (await league.get_json("/dashboards/organizer"))["cupCount"] == 1
