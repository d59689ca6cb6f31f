import pytest

from tests.helpers import close_and_get_signs, get_error, list_standings, list_values


async def start_season(league):
    return await league.organizer.post("/seasons", leagueId=league.id, name="Seconda")


@pytest.fixture
async def past_season(league, closed_coupon):
    """Olga won it by 3 points to Piero's 2, on matchday 1."""
    await league.confirm_results(closed_coupon, "1X2")
    await start_season(league)
    [season] = (await league.get_json("/seasons"))["past"]
    return season


async def test_new_season_with_an_open_coupon_returns_409(league):
    await league.play_matchday({}, "1")
    await league.publish_coupon()

    assert get_error(await start_season(league)) == (409, "season_has_unscored_coupons")


async def test_new_season_with_a_closed_coupon_returns_409(league, closed_coupon):
    await league.play_matchday({}, "1")

    assert get_error(await start_season(league)) == (409, "season_has_unscored_coupons")


async def test_repeated_request_does_not_start_a_third_season(league, past_season):
    assert get_error(await start_season(league)) == (409, "season_empty")


async def test_overview_says_why_a_season_cannot_start(league, open_coupon):
    assert (await league.get_json("/seasons"))["blocker"] == "season_has_unscored_coupons"


async def test_suggested_name_differs_from_the_current_name(league):
    overview = await league.get_json("/seasons")

    assert overview["suggestedName"] != overview["current"]["name"]


async def test_new_season_becomes_the_current_one(league, past_season):
    assert (await league.get_json("/seasons"))["current"]["name"] == "Seconda"


@pytest.mark.parametrize("path", ["/members", "/teams", "/categories"])
async def test_new_season_keeps_members_teams_and_categories(league, player, path):
    await league.play_matchday({}, "1")
    resources = await league.get_json(path)

    response = await start_season(league)

    assert response.status_code == 201
    assert await league.get_json(path) == resources


async def test_new_season_restarts_points(league, past_season):
    rows = await list_standings(league, "points", "onTimeCount")

    assert rows == [("Olga", 0, 0), ("Piero", 0, 0)]


async def test_new_season_has_an_empty_archive(league, past_season):
    assert await league.get_json("/archive") == []


async def test_new_season_has_no_latest_closed_coupon(league, past_season):
    assert (await league.get_json("/dashboards/player"))["latestClosed"] is None


@pytest.mark.parametrize("kind", ["coupons", "scores"])
async def test_export_of_a_new_season_has_only_the_header(league, organizer, past_season, kind):
    response = await organizer.get(f"/export/{kind}", leagueId=league.id)

    assert (response.status_code, len(response.text.splitlines())) == (200, 1)


async def test_new_season_may_reuse_a_matchday_number(league, past_season):
    await league.create_draft(matchday=1)

    assert list_values(await league.get_json("/coupons"), "matchday", "status") == [(1, "draft")]


async def test_new_season_suggests_matchday_1(league, past_season):
    assert (await league.get_json("/dashboards/organizer"))["nextMatchday"] == 1


async def test_new_season_restarts_carry_over(league, past_season):
    assert await close_and_get_signs(league, await league.publish_coupon()) == {}


async def test_draft_moves_to_the_new_season(league):
    await league.play_matchday({}, "1")
    draft = await league.create_draft()

    await start_season(league)

    assert list_values(await league.get_json("/coupons"), "id") == [draft["id"]]


async def test_moved_drafts_are_numbered_from_1_in_each_category(league):
    await league.play_matchday({}, "1")
    category = await league.create_resource("/categories", name="Serie B")
    await league.create_draft(matchday=19)
    await league.create_draft(matchday=20)
    await league.create_draft(matchday=7, categoryId=category["id"])

    await start_season(league)

    drafts = list_values(await league.get_json("/coupons"), "categoryName", "matchday")
    assert sorted(drafts) == [("Serie A", 1), ("Serie A", 2), ("Serie B", 1)]


async def test_late_result_counts_only_in_the_season_of_its_coupon(league, organizer):
    coupon = await league.play_matchday({organizer: "1"}, ["postponed"])
    past_season_id = (await league.get_json("/seasons"))["current"]["id"]
    await start_season(league)

    await league.confirm_results(coupon, "1")

    assert await list_standings(league, "points", seasonId=past_season_id) == [("Olga", 1)]
    assert await list_standings(league, "points") == [("Olga", 0)]


async def test_member_removed_in_a_past_season_has_no_row_in_the_new_one(league, player):
    await league.play_matchday({player: "1"}, "1")
    await league.update_member(player, active=False)

    await start_season(league)

    assert await list_standings(league) == ["Olga"]


async def test_past_standings_ignore_the_new_seasons_members_and_points(
    league, player, past_season
):
    await league.add_player("Anna")
    await league.play_matchday({player: "111"}, "111")

    rows = await list_standings(league, "points", seasonId=past_season["id"])

    assert rows == [("Olga", 3), ("Piero", 2)]


async def test_past_archive_stays_readable(league, player, past_season):
    archive = await league.get_json("/archive", player, seasonId=past_season["id"])

    assert list_values(archive, "matchday", "points") == [(1, 2)]


async def test_past_season_stays_exportable(league, organizer, past_season):
    response = await organizer.get(
        "/export/standings", leagueId=league.id, seasonId=past_season["id"]
    )

    assert response.text.splitlines()[1].startswith("1;Olga;3;")


async def test_hall_of_fame_lists_the_rows_ranked_1_to_3(league, organizer, player):
    anna = await league.add_player("Anna")
    await league.add_player("Bruno")
    await league.play_matchday({organizer: "11", player: "11", anna: "1X"}, "11")
    await start_season(league)

    [season] = (await league.get_json("/seasons", player))["past"]

    podium = list_values(season["podium"], "displayName", "rank")
    assert podium == [("Olga", 1), ("Piero", 1), ("Anna", 3)]


async def test_champion_who_deletes_their_account_stays_as_an_anonymous_row(
    league, organizer, player, past_season
):
    await organizer.delete("/me")

    [season] = (await league.get_json("/seasons", player))["past"]
    assert list_values(season["podium"], "rank", "displayName") == [(1, None), (2, "Piero")]


async def test_account_deleted_during_a_season_has_no_row_after_its_end(
    league, player, closed_coupon
):
    await league.confirm_results(closed_coupon, "1X2")
    await player.delete("/me")

    await start_season(league)

    [season] = (await league.get_json("/seasons"))["past"]
    assert list_values(season["podium"], "displayName") == ["Olga"]


async def test_league_in_a_new_season_has_published_a_coupon(league, past_season):
    assert (await league.get_json("/dashboards/organizer"))["hasPublishedCoupon"] is True
