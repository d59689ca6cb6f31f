import re

import pytest

from tests.helpers import get_error, get_field_error, list_values
from tredici.leagues.service import INVITE_CODE_ALPHABET


async def test_creator_is_the_organizer_of_the_new_league(organizer):
    response = await organizer.post("/leagues", name="Bar dello Sport")

    assert response.status_code == 201
    leagues = await organizer.get_json("/leagues")
    assert list_values(leagues, "name", "role") == [("Bar dello Sport", "organizer")]


@pytest.mark.parametrize("path", ["/teams", "/categories"])
async def test_new_league_has_no_teams_or_categories(organizer, path):
    league = (await organizer.post("/leagues", name="Bar dello Sport")).json()

    assert await organizer.get_json(path, leagueId=league["id"]) == []


@pytest.mark.parametrize("name", ["", "   ", "a" * 41, "Bar\x07Sport"])
async def test_invalid_league_name_returns_422(organizer, name):
    assert get_field_error(await organizer.post("/leagues", name=name)) == (422, "name")


async def test_new_league_name_reaches_members(league, organizer, player):
    await organizer.patch(f"/leagues/{league.id}", name="Circolo")

    assert list_values(await player.get_json("/leagues"), "name") == ["Circolo"]


async def test_invite_code_has_6_characters_of_the_alphabet(league):
    assert re.fullmatch(f"[{INVITE_CODE_ALPHABET}]{{6}}", league.invite_code)


def test_invite_code_alphabet_has_no_look_alike_characters():
    assert set(INVITE_CODE_ALPHABET).isdisjoint("0O1IL")


async def test_regenerated_invite_code_admits_a_user(api, league, organizer):
    user = await api.create_user("Anna")
    code = (await organizer.post(f"/leagues/{league.id}/invite-code")).json()["inviteCode"]

    assert (await user.post("/leagues/join", code=code)).status_code == 200


async def test_replaced_invite_code_returns_404(api, league, organizer):
    user = await api.create_user("Anna")
    await organizer.post(f"/leagues/{league.id}/invite-code")

    response = await user.post("/leagues/join", code=league.invite_code)

    assert get_error(response) == (404, "invalid_invite_code")
