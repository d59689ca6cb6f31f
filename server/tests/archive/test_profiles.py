from tests.helpers import join_signs, list_values, save_result


async def get_profile(league, user, caller=None):
    path = f"/players/{await league.get_player_id(user)}"
    return await (caller or league.organizer).get_json(path)


async def get_statistics(league, user):
    return (await get_profile(league, user))["statistics"]


async def list_rank_history(league, user):
    return list_values((await get_profile(league, user))["rankHistory"], "matchday", "rank")


async def test_another_players_open_column_is_hidden(league, player, open_coupon):
    await player.submit_column(open_coupon, "1X2")

    profile = await get_profile(league, player)

    assert list_values(profile["matchdays"], "hidden", "picks") == [(True, [])]


async def test_own_open_column_is_visible(league, player, open_coupon):
    await player.submit_column(open_coupon, "1X2")

    [matchday] = (await get_profile(league, player, caller=player))["matchdays"]

    assert (matchday["hidden"], join_signs(matchday)) == (False, "1X2")


async def test_another_players_closed_column_is_visible(league, player, closed_coupon):
    [matchday] = (await get_profile(league, player))["matchdays"]

    assert (matchday["hidden"], join_signs(matchday)) == (False, "122")


async def test_each_pick_has_the_outcome_of_its_match(league, player, closed_coupon):
    await league.confirm_results(closed_coupon, ["1", "X", "void"])

    [matchday] = (await get_profile(league, player))["matchdays"]

    assert list_values(matchday["picks"], "outcome") == ["correct", "wrong", "void"]


async def test_late_joiner_sees_no_column_of_an_earlier_coupon(league, player, closed_coupon):
    profile = await get_profile(league, player, caller=await league.add_player("Tardivo"))

    assert profile["matchdays"] == []


async def test_hit_rate_ignores_void_matches(league, player):
    await league.play_matchday({player: "1111"}, ["1", "1", "2", "void"])

    assert (await get_statistics(league, player))["hitRate"] == 67


async def test_hit_rate_ignores_empty_picks(league, player):
    await league.play_matchday({player: "1"}, "2")
    await league.play_matchday({}, "111")

    assert (await get_statistics(league, player))["hitRate"] == 50


async def test_record_is_the_highest_score_of_a_matchday(league, player):
    for signs in ("1XX", "111", "11X"):
        await league.play_matchday({player: signs}, "111")

    assert (await get_statistics(league, player))["bestPoints"] == 3


async def test_matchdays_won_include_shared_wins_with_a_point(league, organizer, player):
    for player_sign, organizer_sign in ("1X", "11", "X1", "XX"):
        await league.play_matchday({player: player_sign, organizer: organizer_sign}, "1")

    assert (await get_statistics(league, player))["matchdaysWon"] == 2


async def test_statistics_ignore_provisional_results(league, player, closed_coupon):
    await save_result(league, closed_coupon, 0, "1")

    statistics = await get_statistics(league, player)

    assert statistics == {"hitRate": None, "bestPoints": None, "matchdaysWon": 0}


async def test_rank_history_has_the_players_rank_beside_the_callers(league, organizer, player):
    await league.play_matchday({player: "1", organizer: "X"}, "1")
    await league.play_matchday({player: "X", organizer: "1"}, "1")
    await league.play_matchday({organizer: "X"}, "1")

    history = (await get_profile(league, player))["rankHistory"]

    expected_points = [(1, 1, 2), (2, 1, 1), (3, 2, 1)]
    assert list_values(history, "matchday", "rank", "callerRank") == expected_points


async def test_rank_history_is_in_deadline_order(league, organizer, player):
    await league.play_matchday({player: "1", organizer: "X"}, "1", matchday=9)
    await league.play_matchday({player: "XX", organizer: "11"}, "11", matchday=2)

    assert await list_rank_history(league, player) == [(9, 1), (2, 2)]


async def test_rank_history_includes_matchdays_without_a_column(league, organizer, player):
    await league.play_matchday({organizer: "1"}, "1")
    await league.play_matchday({player: "11", organizer: "XX"}, "11")

    assert await list_rank_history(league, player) == [(1, 2), (2, 1)]


async def test_rank_history_ignores_a_deleted_account(league, organizer, player):
    await league.play_matchday({player: "1", organizer: "X"}, "1")

    await player.delete("/me")

    assert await list_rank_history(league, organizer) == [(1, 1)]
