import pytest

from tests.helpers import list_standings, list_values


@pytest.fixture
async def second_category(league, organizer, player):
    """Olga leads "Serie A" by 3 points to 0; Piero leads "Serie B" by 2 to 1."""
    category = await league.create_resource("/categories", name="Serie B")
    await league.play_matchday({organizer: "111", player: "222"}, "111")
    await league.play_matchday({organizer: "122", player: "112"}, "111", categoryId=category["id"])
    return category


async def test_points_sum_over_scored_coupons(league, organizer, player):
    await league.play_matchday({organizer: "1XX", player: "11X"}, "111")
    await league.play_matchday({organizer: "XXX", player: "111"}, "111")

    assert await list_standings(league, "rank", "points") == [("Piero", 1, 5), ("Olga", 2, 1)]


async def test_tied_players_share_a_rank_and_the_next_rank_is_skipped(league, organizer, player):
    anna = await league.add_player("Anna")

    await league.play_matchday({organizer: "11", player: "11", anna: "1X"}, "11")

    assert await list_standings(league, "rank") == [("Olga", 1), ("Piero", 1), ("Anna", 3)]


async def test_on_time_count_breaks_a_tie_on_points(league, organizer, player):
    await league.play_matchday({organizer: "1", player: "1"}, "1")
    await league.play_matchday({player: "1"}, "1")

    rows = await list_standings(league, "rank", "points", "onTimeCount")

    assert rows == [("Piero", 1, 2, 2), ("Olga", 2, 2, 1)]


async def test_points_outrank_on_time_count(league, organizer, player):
    await league.play_matchday({organizer: "X", player: "1"}, "1")
    await league.play_matchday({organizer: "1"}, "1")

    assert await list_standings(league, "onTimeCount") == [("Piero", 1), ("Olga", 2)]


async def test_table_flags_only_the_rows_separated_by_on_time_count(league, organizer, player):
    await league.add_player("Anna")
    await league.add_player("Bruno")
    await league.play_matchday({organizer: "1", player: "1"}, "1")
    await league.play_matchday({player: "1"}, "1")

    rows = await list_standings(league, "decidedByOnTimeCount")

    assert rows == [("Piero", True), ("Olga", True), ("Anna", False), ("Bruno", False)]


async def test_on_time_count_ignores_unscored_coupons(league, player, closed_coupon):
    await player.submit_column(await league.publish_coupon(), "1X2")

    assert await list_standings(league, "onTimeCount") == [("Olga", 0), ("Piero", 0)]


async def test_tied_rows_are_in_italian_alphabetical_order(league):
    for name in ("Zeno", "Èlia", "Bruno", "andrea"):
        await league.add_player(name)

    await league.play_matchday({}, "1")

    expected_names = ["andrea", "Bruno", "Èlia", "Olga", "Zeno"]
    assert await list_standings(league, "rank") == [(name, 1) for name in expected_names]


@pytest.mark.parametrize(
    ("results", "expected_count"),
    [(["1", "X"], 1), (["1", "void"], 1), (["1", "2"], 0), (["void", "void"], 0)],
)
async def test_exact_column_has_every_non_void_match_right_and_a_point(
    league, organizer, results, expected_count
):
    await league.play_matchday({organizer: "1X"}, results)

    assert await list_standings(league, "exactCount") == [("Olga", expected_count)]


async def test_carried_over_column_is_never_exact(league, organizer):
    await league.play_matchday({organizer: "1X"}, "22")

    await league.play_matchday({}, "1X")

    assert await list_standings(league, "points", "exactCount") == [("Olga", 2, 0)]


async def test_exact_count_does_not_affect_rank(league, organizer, player):
    await league.play_matchday({organizer: "1X", player: "11"}, "11")
    await league.play_matchday({organizer: "1X", player: "XX"}, "11")

    assert await list_standings(league, "rank", "exactCount") == [("Olga", 1, 0), ("Piero", 1, 1)]


async def test_main_table_sums_all_categories(league, second_category):
    assert await list_standings(league, "points") == [("Olga", 4), ("Piero", 2)]


async def test_category_filter_counts_only_that_category(league, second_category):
    await list_standings(league)

    rows = await list_standings(league, "points", categoryId=second_category["id"])

    assert rows == [("Piero", 2), ("Olga", 1)]


async def test_filter_offers_only_categories_with_a_scored_coupon(league, second_category):
    await league.create_resource("/categories", name="Amatori")

    standings = await league.get_json("/standings")

    assert list_values(standings["categories"], "name") == ["Serie A", "Serie B"]


async def test_points_in_another_league_do_not_count(league, other_league, player):
    await other_league.join_league(player)

    await other_league.play_matchday({player: "1X2"}, "1X2")

    assert await list_standings(league, "points") == [("Olga", 0), ("Piero", 0)]


async def test_late_joiner_sees_complete_standings(league, organizer):
    await league.play_matchday({organizer: "1X2"}, "1X2")
    await list_standings(league)

    standings = await league.get_json("/standings", await league.add_player("Anna"))

    assert list_values(standings["rows"], "displayName", "points") == [("Olga", 3), ("Anna", 0)]


async def test_rank_change_compares_with_the_previous_scored_coupon(league, organizer, player):
    await league.play_matchday({organizer: "X", player: "1"}, "1")
    await league.play_matchday({organizer: "11", player: "XX"}, "11")
    await league.play_matchday({organizer: "XX", player: "11"}, "11")

    assert await list_standings(league, "rankChange") == [("Piero", 1), ("Olga", -1)]


async def test_rank_change_includes_the_effect_of_on_time_count(league, organizer, player):
    await league.play_matchday({organizer: "1", player: "1"}, "1")
    await league.play_matchday({player: "1"}, "1")

    assert await list_standings(league, "rankChange") == [("Piero", 0), ("Olga", -1)]


async def test_last_player_without_a_column_has_no_rank_change(league, player):
    await league.play_matchday({player: "1"}, "1")
    await league.play_matchday({player: "1"}, "1")

    assert await list_standings(league, "rankChange") == [("Piero", 0), ("Olga", 0)]


async def test_rank_change_in_a_category_ignores_other_categories(league, organizer, player):
    category = await league.create_resource("/categories", name="Serie B")
    await league.play_matchday({organizer: "1", player: "X"}, "1")
    await league.play_matchday({organizer: "XX", player: "11"}, "11")
    await league.play_matchday({}, "1", categoryId=category["id"])

    rows = await list_standings(league, "rankChange", categoryId=league.category_id)

    assert rows == [("Piero", 1), ("Olga", -1)]


async def test_first_scored_coupon_has_no_rank_change(league, player):
    await league.play_matchday({player: "1"}, "1")

    assert await list_standings(league, "rankChange") == [("Piero", 0), ("Olga", 0)]
