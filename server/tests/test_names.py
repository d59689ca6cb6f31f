"""The naming rules that teams and categories share."""

import pytest

from tests.helpers import get_field_error, list_values

pytestmark = pytest.mark.parametrize("path", ["/teams", "/categories"])


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("  Virtus   Città \n", "Virtus Città"),
        ("Citta\u0300", "Città"),
        ("A", "A"),
        ("a" * 40, "a" * 40),
        ("<b>L'Aquila</b> ⚽", "<b>L'Aquila</b> ⚽"),
    ],
)
async def test_created_name_is_normalized(league, organizer, path, name, expected_name):
    response = await organizer.post(path, leagueId=league.id, name=name)

    assert (response.status_code, response.json()["name"]) == (201, expected_name)


@pytest.mark.parametrize("name", ["  ", "\u200b", "a" * 41, "Cit\ntà", "Cit\0tà", "Cit\x7ftà"])
async def test_invalid_name_returns_422(league, organizer, path, name):
    response = await organizer.post(path, leagueId=league.id, name=name)

    assert get_field_error(response) == (422, "name")


async def test_duplicate_name_ignoring_case_and_spaces_returns_409(league, organizer, path):
    await league.create_resource(path, name="Città")

    response = await organizer.post(path, leagueId=league.id, name=" CITTÀ ")

    assert get_field_error(response) == (409, "name")


async def test_another_league_may_use_the_same_name(league, organizer, other_league, path):
    await other_league.create_resource(path, name="Città")

    assert (await organizer.post(path, leagueId=league.id, name="Città")).status_code == 201


async def test_rename_may_change_only_the_case(league, organizer, path):
    resource = await league.create_resource(path, name="città")

    await organizer.patch(f"{path}/{resource['id']}", name="Città")

    assert "Città" in list_values(await league.get_json(path), "name")


async def test_rename_to_an_existing_name_returns_409(league, organizer, path):
    await league.create_resource(path, name="Città")
    resource = await league.create_resource(path, name="Paese")

    response = await organizer.patch(f"{path}/{resource['id']}", name="città")

    assert get_field_error(response) == (409, "name")
