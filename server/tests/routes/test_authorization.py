import json
from pathlib import Path

import pytest

from tests.helpers import get_error
from tests.routes.catalog import (
    AUTHENTICATED_REQUESTS,
    LEAGUE_REQUESTS,
    MEMBER_REQUESTS,
    ORGANIZER_REQUESTS,
    PUBLIC_REQUESTS,
    REQUESTS,
    USER_REQUESTS,
)

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
FOREIGN_ID_CASES = [
    pytest.param(route, location, f"$second_{suffix}", id=f"{route} {location[-1]}")
    for route, template in LEAGUE_REQUESTS.items()
    for location, value in template.list_fields()
    for suffix in ("season_id", "category_id", "team_id", "match_id")
    if location[0] != "path" and isinstance(value, str) and value.endswith(suffix)
]


def test_catalog_has_every_route_and_parameter_of_the_openapi_file():
    paths = json.loads(OPENAPI_PATH.read_bytes())["paths"]

    documented_parameters = {
        f"{method.upper()} {path}": {item["name"] for item in operation.get("parameters", [])}
        for path, operations in paths.items()
        for method, operation in operations.items()
    }

    assert documented_parameters == {
        route: {*template.path, *template.query} for route, template in REQUESTS.items()
    }


@pytest.mark.parametrize("route", PUBLIC_REQUESTS)
async def test_signed_out_caller_may_use_a_public_route(scenario, route):
    response = await scenario.send_request(route, caller=None)

    assert response.is_success, response.text


@pytest.mark.parametrize("route", AUTHENTICATED_REQUESTS)
async def test_signed_out_caller_gets_401(scenario, route):
    response = await scenario.send_request(route, caller=None)

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize("route", AUTHENTICATED_REQUESTS)
async def test_revoked_session_gets_401(scenario, route):
    await scenario.organizer.post("/auth/logout")

    response = await scenario.send_request(route, scenario.organizer)

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize("route", LEAGUE_REQUESTS)
async def test_another_leagues_organizer_gets_403(scenario, route):
    response = await scenario.send_request(route, scenario.outside_organizer)

    assert get_error(response) == (403, "not_a_member")


@pytest.mark.parametrize("route", LEAGUE_REQUESTS)
async def test_removed_member_gets_403(scenario, route):
    response = await scenario.send_request(route, scenario.removed_organizer)

    assert get_error(response) == (403, "not_a_member")


@pytest.mark.parametrize("route", ORGANIZER_REQUESTS)
async def test_player_gets_403_on_an_organizer_route(scenario, route):
    response = await scenario.send_request(route, scenario.player)

    assert get_error(response) == (403, "not_an_organizer")


@pytest.mark.parametrize("route", USER_REQUESTS)
@pytest.mark.parametrize("caller_name", ["player", "removed_organizer", "outside_organizer"])
async def test_any_user_may_use_an_account_route(scenario, route, caller_name):
    response = await scenario.send_request(route, getattr(scenario, caller_name))

    assert response.is_success, response.text


@pytest.mark.parametrize("route", MEMBER_REQUESTS)
async def test_player_may_use_a_member_route(scenario, route):
    response = await scenario.send_request(route, scenario.player)

    assert response.is_success, response.text


@pytest.mark.parametrize("route", ORGANIZER_REQUESTS)
async def test_organizer_may_use_an_organizer_route(scenario, route):
    response = await scenario.send_request(route, scenario.organizer)

    assert response.is_success, response.text


@pytest.mark.parametrize(("route", "location", "foreign_id"), FOREIGN_ID_CASES)
async def test_id_from_another_league_is_refused(scenario, route, location, foreign_id):
    """The caller organizes both leagues, so only the mismatch can cause the refusal."""
    template = REQUESTS[route].replace_field(location, foreign_id)

    response = await scenario.send_request(route, scenario.organizer, template)

    assert response.status_code == {"query": 404, "body": 422}[location[0]]
