from datetime import datetime

import pytest

from tests.routes.catalog import (
    AUTHENTICATED_REQUESTS,
    MEMBER_REQUESTS,
    READ_ROUTES,
    REQUESTS,
    USER_REQUESTS,
)
from tredici.exports.service import ExportKind
from tredici_dev.drivers import parse_response

FINAL_TIE_NO = 2
COUPON_WRITE_ROUTES = [
    route for route in REQUESTS if "/coupons/" in route and route not in READ_ROUTES
]


def list_open_coupon_templates(route):
    """Return the route's request, aimed at the open coupon wherever it takes a choice."""
    template = REQUESTS[route]
    if template.path.get("id", "").endswith("coupon_id"):
        return [template.replace_field(("path", "id"), "$open_coupon_id")]
    if "tieNo" in template.path:
        return [template.replace_field(("path", "tieNo"), FINAL_TIE_NO)]
    if "kind" in template.path:
        return [template.replace_field(("path", "kind"), kind) for kind in ExportKind]
    return [template]


async def read_all_routes_after_pick(scenario, caller, sign, *, is_closed):
    """Let the opponent pick `sign` on the open coupon, and return every GET response by route."""
    league = scenario.league
    parse_response(await scenario.opponent.submit_column(scenario.open_coupon, sign))
    if is_closed:
        league.api.clock.freeze_time(datetime.fromisoformat(scenario.open_coupon["deadline"]))
    # A cache entry from before the submission could mask a leak.
    await scenario.invalidate_caches()
    return {
        route: [
            (await scenario.send_request(route, caller, template)).text
            for template in list_open_coupon_templates(route)
        ]
        for route in READ_ROUTES
    }


async def find_routes_revealing_the_pick(restore_scenario, caller_name, *, is_closed):
    """A route reveals the opponent's pick if its response depends on the sign."""
    responses = []
    for sign in "12":
        scenario = await restore_scenario()
        caller = getattr(scenario, caller_name)
        responses.append(
            await read_all_routes_after_pick(scenario, caller, sign, is_closed=is_closed)
        )
    first, second = responses
    return {route for route in first if first[route] != second[route]}


@pytest.mark.parametrize("caller_name", ["organizer", "player"])
async def test_no_route_reveals_a_pick_before_the_deadline(restore_scenario, caller_name):
    routes = await find_routes_revealing_the_pick(restore_scenario, caller_name, is_closed=False)

    assert routes == set()


async def test_picks_are_revealed_at_the_deadline(restore_scenario):
    assert await find_routes_revealing_the_pick(restore_scenario, "player", is_closed=True) == {
        "GET /archive/{id}",
        "GET /coupons/{id}/columns",
        "GET /cups/{id}/ties/{tieNo}",
        "GET /dashboards/player",
        "GET /players/{playerId}",
    }


@pytest.mark.parametrize("route", COUPON_WRITE_ROUTES)
async def test_no_write_to_an_open_coupon_returns_another_players_pick(scenario, route):
    [template] = list_open_coupon_templates(route)
    parse_response(await scenario.opponent.submit_column(scenario.open_coupon, "2"))

    response = await scenario.send_request(route, scenario.organizer, template)

    assert '"sign":"2"' not in response.text


@pytest.mark.parametrize("route", AUTHENTICATED_REQUESTS)
async def test_no_route_shows_another_members_email(scenario, route):
    response = await scenario.send_request(route, scenario.organizer)

    assert "@example.com" not in response.text.replace(scenario.organizer.email, "")


@pytest.mark.parametrize("route", USER_REQUESTS | MEMBER_REQUESTS)
async def test_no_route_shows_a_player_the_invite_code(scenario, route):
    response = await scenario.send_request(route, scenario.player)

    assert scenario.league.invite_code not in response.text


@pytest.mark.parametrize("route", USER_REQUESTS | MEMBER_REQUESTS)
async def test_no_route_shows_a_player_a_draft(scenario, route):
    response = await scenario.send_request(route, scenario.player)

    assert scenario.values["draft_coupon_id"] not in response.text
