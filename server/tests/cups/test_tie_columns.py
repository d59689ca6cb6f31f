import pytest

from tests.helpers import get_error, join_signs


@pytest.fixture
async def tie_path(league, player, cup):
    """The group tie of an admitted cup, in which Olga is player A and Piero player B."""
    await league.play_matchday({}, "111")
    return f"/cups/{cup['id']}/ties/1"


async def test_closed_tie_shows_both_columns(league, organizer, player, tie_path):
    await league.play_matchday({organizer: "1X2", player: "222"}, "111")

    tie = await player.get_json(tie_path)

    signs = [join_signs(tie[side]["column"]) for side in ("sideA", "sideB")]
    assert signs == ["1X2", "222"]


async def test_open_tie_hides_the_columns_from_the_organizer_too(league, organizer, tie_path):
    await league.publish_coupon()

    response = await organizer.get(tie_path)

    assert get_error(response) == (403, "picks_hidden")


async def test_late_joiner_cannot_read_the_columns(league, player, tie_path):
    await league.play_matchday({player: "111"}, "111")
    late_joiner = await league.add_player("Tardo")

    response = await late_joiner.get(tie_path)

    assert get_error(response) == (403, "coupon_not_visible")


async def test_late_joiner_reads_the_score(league, player, cup, tie_path):
    await league.play_matchday({player: "111"}, "111")
    late_joiner = await league.add_player("Tardo")

    cup = await late_joiner.get_json(f"/cups/{cup['id']}")

    assert (cup["ties"][0]["pointsB"], cup["rounds"][0]["coupon"]["visible"]) == (3, False)


@pytest.mark.parametrize("tie_no", [0, 1, 2, 3])
async def test_tie_without_players_or_coupon_returns_404(player, cup, tie_path, tie_no):
    response = await player.get(f"/cups/{cup['id']}/ties/{tie_no}")

    assert response.status_code == 404
