from tests.helpers import join_signs, list_values


async def test_archive_lists_closed_and_scored_matchdays_latest_first(league, player):
    await league.play_matchday({}, "1X2")
    league.pass_deadline(await league.publish_coupon())
    await league.publish_coupon()
    await league.create_draft()

    archive = await league.get_json("/archive", player)

    assert list_values(archive, "matchday", "status") == [(2, "closed"), (1, "scored")]


async def test_archive_shows_the_callers_points_and_rank_of_the_day(league, player, closed_coupon):
    await league.confirm_results(closed_coupon, "1X2")

    archive = await league.get_json("/archive", player)

    assert list_values(archive, "couponId", "points", "rank") == [(closed_coupon["id"], 2, 2)]


async def test_matchday_without_a_column_has_0_points_and_no_rank(league, organizer, player):
    await league.play_matchday({organizer: "1X2"}, "1X2")

    archive = await league.get_json("/archive", player)

    assert list_values(archive, "points", "rank", "picks") == [(0, None, [])]


async def test_archive_marks_a_carried_over_column(league, player, closed_coupon):
    await league.play_matchday({}, "1X2")

    assert list_values(await league.get_json("/archive", player), "carriedOver") == [True, False]


async def test_archive_names_every_best_player_of_the_day(league, closed_coupon):
    await league.confirm_results(closed_coupon, "112")

    [entry] = await league.get_json("/archive")

    assert entry["bestPoints"] == 2
    assert list_values(entry["bestPlayers"], "displayName") == ["Olga", "Piero"]


async def test_best_players_exclude_a_lower_score(league, closed_coupon):
    await league.confirm_results(closed_coupon, "122")

    [entry] = await league.get_json("/archive")

    assert list_values(entry["bestPlayers"], "displayName") == ["Piero"]


async def test_correction_replaces_the_cached_best_players(league, closed_coupon):
    await league.confirm_results(closed_coupon, "122")
    await league.get_json("/archive")

    await league.confirm_results(closed_coupon, "1X2")

    [entry] = await league.get_json("/archive")
    assert list_values(entry["bestPlayers"], "displayName") == ["Olga"]


async def test_deleted_account_stays_the_best_player_without_a_name(league, player, closed_coupon):
    await league.confirm_results(closed_coupon, "122")
    await player.delete("/me")

    [entry] = await league.get_json("/archive")

    assert list_values(entry["bestPlayers"], "displayName") == [None]


async def test_matchday_on_which_nobody_scores_has_no_best_player(league, closed_coupon):
    await league.confirm_results(closed_coupon, "X11")

    assert list_values(await league.get_json("/archive"), "bestPlayers") == [[]]


async def test_archive_omits_coupons_published_before_the_caller_joined(league, closed_coupon):
    late_joiner = await league.add_player("Tardivo")
    await league.play_matchday({}, "1X2")

    assert list_values(await league.get_json("/archive", late_joiner), "matchday") == [2]


async def test_matchday_grid_has_every_column_best_first(league, player, closed_coupon):
    await league.confirm_results(closed_coupon, "122")

    columns = (await player.get_json(f"/archive/{closed_coupon['id']}"))["columns"]

    assert list_values(columns, "displayName", "isBest") == [("Piero", True), ("Olga", False)]
    assert [join_signs(column) for column in columns] == ["122", "1X2"]
