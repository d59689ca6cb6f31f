from datetime import timedelta

from tests.helpers import join_signs, list_values, publish_coupon_closing_in

PATH = "/dashboards/player"


async def test_open_coupons_come_by_nearest_deadline_then_unscored_closed_ones(league, player):
    await league.play_matchday({}, "1", matchday=1)
    league.pass_deadline(await league.publish_coupon(matchday=2))
    await publish_coupon_closing_in(league, timedelta(days=2), matchday=3)
    await publish_coupon_closing_in(league, timedelta(days=1), matchday=4)
    await league.create_draft(matchday=5)

    dashboard = await league.get_json(PATH, player)

    assert [entry["coupon"]["matchday"] for entry in dashboard["coupons"]] == [4, 3, 2]


async def test_unscored_closed_coupons_come_latest_first(league, player, closed_coupon):
    league.pass_deadline(await league.publish_coupon())

    dashboard = await league.get_json(PATH, player)

    assert [entry["coupon"]["matchday"] for entry in dashboard["coupons"]] == [2, 1]


async def test_open_coupon_has_the_callers_own_column(league, organizer, player, open_coupon):
    await player.submit_column(open_coupon, "1X2")
    await organizer.submit_column(open_coupon, "222")

    [entry] = (await league.get_json(PATH, player))["coupons"]

    assert join_signs(entry["column"]) == "1X2"


async def test_latest_closed_coupon_has_its_tints_when_none_is_open(league, player):
    await league.play_matchday({player: "11"}, "11")
    await league.play_matchday({player: "1X"}, "12")

    column = (await league.get_json(PATH, player))["latestClosed"]["column"]

    assert list_values(column["picks"], "outcome") == ["correct", "wrong"]


async def test_latest_closed_coupon_is_absent_while_one_is_open(league, player, closed_coupon):
    await league.publish_coupon()

    assert (await league.get_json(PATH, player))["latestClosed"] is None


async def test_league_with_no_published_coupon_has_an_empty_dashboard(league, player):
    await league.create_draft()

    dashboard = await league.get_json(PATH, player)

    assert dashboard == {"coupons": [], "latestClosed": None, "startsFromNextCoupon": False}


async def test_late_joiner_starts_from_the_next_coupon(league, closed_coupon):
    await league.publish_coupon()

    dashboard = await league.get_json(PATH, await league.add_player("Tardivo"))

    assert dashboard == {"coupons": [], "latestClosed": None, "startsFromNextCoupon": True}


async def test_late_joiner_has_started_once_the_next_coupon_is_published(league, closed_coupon):
    late_joiner = await league.add_player("Tardivo")
    await league.publish_coupon()

    assert (await league.get_json(PATH, late_joiner))["startsFromNextCoupon"] is False


async def test_late_organizer_is_not_offered_an_earlier_coupon(league, open_coupon):
    late_joiner = await league.add_player("Tardivo")
    await league.update_member(late_joiner, role="organizer")

    assert (await league.get_json(PATH, late_joiner))["coupons"] == []


async def test_closed_coupon_shows_how_the_league_split(league, player, closed_coupon):
    [entry] = (await league.get_json(PATH, player))["coupons"]

    splits = list_values(entry["splits"], "home", "draw", "away")

    assert splits == [(100, 0, 0), (0, 50, 50), (0, 0, 100)]


async def test_split_counts_carried_over_picks_but_not_empty_ones(league, organizer, player):
    await league.play_matchday({player: "1"}, "1")
    await league.play_matchday({organizer: "XX"}, "11")

    entry = (await league.get_json(PATH, player))["latestClosed"]

    assert list_values(entry["splits"], "home", "draw", "away") == [(50, 50, 0), (0, 100, 0)]


async def test_open_coupon_has_no_split(league, player, open_coupon):
    await player.submit_column(open_coupon, "1X2")

    assert list_values((await league.get_json(PATH))["coupons"], "splits") == [[]]
