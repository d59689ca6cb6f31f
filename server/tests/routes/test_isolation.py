"""No response about a league depends on the data of another."""

from tests.routes.catalog import READ_ROUTES, REQUESTS
from tests.routes.scenario import create_scenario
from tredici.exports.service import ExportKind

EXPORT_ROUTE = "GET /export/{kind}"


async def read_routes_and_exports(scenario):
    await scenario.invalidate_caches()
    bodies = await scenario.read_routes(READ_ROUTES, scenario.organizer)
    for kind in ExportKind:
        template = REQUESTS[EXPORT_ROUTE].replace_field(("path", "kind"), kind)
        response = await scenario.send_request(EXPORT_ROUTE, scenario.organizer, template)
        bodies[kind] = response.text
    return bodies


async def test_data_of_another_league_changes_no_response(scenario):
    api = scenario.league.api
    frozen_time = api.clock.now()
    expected_bodies = await read_routes_and_exports(scenario)

    await create_scenario(api)
    api.clock.freeze_time(frozen_time)

    assert await read_routes_and_exports(scenario) == expected_bodies
