from tests.cups.readers import get_cup, list_entrant_names, list_round_matchdays
from tredici_dev.drivers import parse_response
from tredici_dev.seed.cups import create_cup


async def test_scoring_the_matchday_admits_the_top_of_the_standings(league, four_players, cup):
    anna, bruno, carla, olga = four_players

    await league.play_matchday({anna: "1XX", bruno: "11X", carla: "111"}, "111")

    cup = await get_cup(olga, cup)
    assert (cup["status"], list_entrant_names(cup)) == ("groups", ["Carla", "Bruno"])


async def test_on_time_count_orders_entrants_with_equal_points(league, organizer, player, cup):
    await league.play_matchday({organizer: "111", player: "111"}, "111", matchday=9)
    await league.play_matchday({player: "111"}, "111", matchday=1)

    assert list_entrant_names(await get_cup(organizer, cup)) == ["Piero", "Olga"]


async def test_players_tied_at_the_cutoff_are_admitted_alphabetically(league, organizer, cup):
    for name in ("Zeno", "Èlia", "andrea"):
        await league.add_player(name)

    await league.play_matchday({}, "111")

    assert list_entrant_names(await get_cup(organizer, cup)) == ["andrea", "Èlia"]


async def test_admission_ignores_coupons_after_its_matchday(league, four_players):
    anna, bruno, carla, _ = four_players
    await league.play_matchday({anna: "11X", bruno: "1XX"}, "111")
    await league.play_matchday({carla: "222"}, "222")

    cup = await create_cup(league, "Coppa", group_count=1, group_size=2, after_matchday=1)

    assert list_entrant_names(cup) == ["Anna", "Bruno"]


async def test_admission_counts_an_earlier_coupon_with_a_higher_matchday(league, player, cup):
    await league.play_matchday({player: "111"}, "111", matchday=9)
    await league.play_matchday({league.organizer: "1XX", player: "XXX"}, "111", matchday=1)

    assert list_entrant_names(await get_cup(player, cup)) == ["Piero", "Olga"]


async def test_admission_counts_earlier_coupons_of_other_categories(league, four_players, cup):
    anna, _, carla, olga = four_players
    category = await league.create_resource("/categories", name="Serie B")
    await league.play_matchday({carla: "111"}, "111", matchday=1, categoryId=category["id"])

    await league.play_matchday({anna: "1XX", olga: "11X"}, "111", matchday=1)

    assert list_entrant_names(await get_cup(olga, cup)) == ["Carla", "Olga"]


async def test_admission_awaits_an_earlier_unscored_coupon(league, organizer, player, cup):
    earlier_coupon = await league.publish_coupon(matchday=9)

    await league.play_matchday({}, "111", matchday=1)

    cup = await get_cup(organizer, cup)
    assert (cup["status"], cup["awaitedCoupon"]["id"]) == ("setup", earlier_coupon["id"])


async def test_member_removed_before_admission_is_not_admitted(league, four_players, cup):
    _, _, carla, olga = four_players
    await league.play_matchday({carla: "111"}, "111", matchday=9)
    await league.update_member(carla, active=False)

    await league.play_matchday({}, "111", matchday=1)

    assert list_entrant_names(await get_cup(olga, cup)) == ["Anna", "Bruno"]


async def test_cup_with_too_few_members_stays_in_setup_and_says_why(league, organizer, cup):
    await league.play_matchday({}, "111")

    cup = await get_cup(organizer, cup)
    assert cup["status"] == "setup"
    assert (cup["setupReason"], cup["missingMemberCount"]) == ("too_few_members", 1)


async def test_cup_that_gains_enough_members_awaits_a_confirmation(league, organizer, cup):
    await league.play_matchday({}, "111")

    await league.add_player("Piero")

    assert (await get_cup(organizer, cup))["setupReason"] == "awaiting_confirmation"


async def test_cup_that_gained_enough_members_starts_at_a_confirmation(league, organizer, cup):
    coupon = await league.play_matchday({}, "111")
    await league.add_player("Piero")

    await league.confirm_results(coupon, "111")

    assert list_entrant_names(await get_cup(organizer, cup)) == ["Olga", "Piero"]


async def test_late_admission_skips_the_coupons_that_closed_meanwhile(league, organizer, cup):
    await league.play_matchday({organizer: "111"}, "111")
    await league.play_matchday({organizer: "111"}, "111")
    await league.add_player("Piero")

    await league.play_matchday({organizer: "111"}, "111")
    await league.publish_coupon()

    cup = await get_cup(organizer, cup)
    assert (cup["status"], list_round_matchdays(cup)) == ("groups", [4, None])


async def test_edit_to_a_scored_matchday_decides_no_round(league, organizer, player):
    cup = await create_cup(league, "Coppa", group_count=1, group_size=2, after_matchday=9)
    await league.play_matchday({organizer: "111"}, "111")
    await league.play_matchday({organizer: "111"}, "111")
    options = await organizer.get_json(f"/cups/{cup['id']}/options")
    settings = {**options["initialValues"], "admitAfterMatchday": 1}

    cup = parse_response(await organizer.put(f"/cups/{cup['id']}", **settings))

    assert (cup["status"], list_round_matchdays(cup)) == ("groups", [None, None])


async def test_matchday_scored_after_the_next_one_keeps_that_round(league, player, cup):
    admission_coupon = await league.publish_coupon()
    await league.play_matchday({player: "111"}, "111")

    await league.confirm_results(admission_coupon, "111")

    assert list_round_matchdays(await get_cup(player, cup)) == [2, None]


async def test_setup_shows_the_provisional_seeds(league, four_players, cup):
    anna, bruno, carla, _ = four_players

    await league.play_matchday({anna: "1XX", bruno: "11X", carla: "111"}, "111", matchday=9)

    cup = await get_cup(anna, cup)
    assert [row["displayName"] for row in cup["candidates"]] == ["Carla", "Bruno", "Anna", "Olga"]
    assert (cup["me"]["progress"], cup["me"]["provisionalSeed"]) == ("would_not_qualify", 3)


async def test_setup_has_no_seeds_before_the_first_scored_coupon(organizer, player, cup):
    cup = await get_cup(organizer, cup)

    assert (cup["candidates"], cup["me"]["progress"]) == ([], "unranked")
