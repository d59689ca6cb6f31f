import pytest

from tests.helpers import get_error, get_field_error, list_values


@pytest.fixture
async def team(league):
    return await league.create_resource("/teams", name="Virtus")


async def test_teams_are_listed_in_italian_alphabetical_order(league):
    for name in ("Zeta", "Èmpoli", "atalanta", "Bari"):
        await league.create_resource("/teams", name=name)

    teams = await league.get_json("/teams")

    assert list_values(teams, "name") == ["atalanta", "Bari", "Èmpoli", "Zeta"]


async def test_team_list_counts_home_and_away_matches(league, team):
    await league.create_draft(match_count=1)

    teams = await league.get_json("/teams")

    assert list_values(teams, "name", "matchCount") == [
        ("Casa 1", 1),
        ("Ospite 1", 1),
        ("Virtus", 0),
    ]


async def test_kit_colors_are_saved(league, organizer, team):
    await organizer.patch(f"/teams/{team['id']}", primaryColor="#aa0000", secondaryColor="#00BB00")

    teams = await league.get_json("/teams")

    assert list_values(teams, "primaryColor", "secondaryColor") == [("#AA0000", "#00BB00")]


@pytest.mark.parametrize("color", ["red", "#F00", "#FF0000\n"])
async def test_invalid_kit_color_returns_422(organizer, team, color):
    response = await organizer.patch(f"/teams/{team['id']}", primaryColor=color)

    assert get_field_error(response) == (422, "primaryColor")


async def test_new_team_name_replaces_the_cached_coupon(organizer, player, open_coupon):
    path = f"/coupons/{open_coupon['id']}"
    team = (await player.get_json(path))["matches"][0]["homeTeam"]

    await organizer.patch(f"/teams/{team['id']}", name="Virtus")

    assert (await player.get_json(path))["matches"][0]["homeTeam"]["name"] == "Virtus"


async def test_unused_team_is_deleted(league, organizer, team):
    response = await organizer.delete(f"/teams/{team['id']}")

    assert response.status_code == 204
    assert await league.get_json("/teams") == []


@pytest.mark.parametrize("side", ["homeTeam", "awayTeam"])
async def test_deleting_a_team_used_by_a_match_returns_409(league, organizer, side):
    draft = await league.create_draft()

    response = await organizer.delete(f"/teams/{draft['matches'][0][side]['id']}")

    assert get_error(response) == (409, "team_in_use")
