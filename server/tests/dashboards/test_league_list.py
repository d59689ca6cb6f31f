from tests.helpers import list_values


async def list_open_coupons(user):
    [league] = await user.get_json("/leagues")
    return list_values(league["openCoupons"], "matchday", "submitted")


async def test_new_user_has_no_leagues(api, league):
    user = await api.create_user("Anna")

    assert await user.get_json("/leagues") == []


async def test_leagues_are_listed_by_name_with_the_role_in_each(league, organizer, other_league):
    await other_league.join_league(organizer)

    assert list_values(await organizer.get_json("/leagues"), "name", "role") == [
        ("Altra lega", "player"),
        ("Bar dello Sport", "organizer"),
    ]


async def test_member_count_excludes_removed_members(league, player):
    await league.update_member(await league.add_player("Anna"), active=False)

    assert list_values(await player.get_json("/leagues"), "memberCount") == [2]


async def test_league_shows_the_callers_rank(league, player, closed_coupon):
    await league.confirm_results(closed_coupon, "1X2")

    assert list_values(await player.get_json("/leagues"), "rank") == [2]


async def test_open_coupons_show_whether_the_caller_submitted(league, player, open_coupon):
    await player.submit_column(open_coupon, "1X2")
    await league.organizer.submit_column(await league.publish_coupon(), "1X2")

    assert await list_open_coupons(player) == [(1, True), (2, False)]


async def test_overdue_coupon_is_not_listed_as_open(player, closed_coupon):
    assert await list_open_coupons(player) == []


async def test_late_joiner_has_no_open_coupon(league, open_coupon):
    assert await list_open_coupons(await league.add_player("Tardivo")) == []
