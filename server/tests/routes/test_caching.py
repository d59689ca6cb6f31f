import pytest

from tests.routes.catalog import AUTHENTICATED_REQUESTS, MEMBER_REQUESTS, READ_ROUTES
from tredici.cache import RevisionCache

MEMBER_READ_ROUTES = [route for route in READ_ROUTES if route in MEMBER_REQUESTS]
WRITE_ROUTES = [route for route in AUTHENTICATED_REQUESTS if route not in READ_ROUTES]


async def load_without_cache(_cache, _revision, _key, load_value):
    return await load_value()


@pytest.mark.parametrize("route", WRITE_ROUTES)
async def test_write_leaves_no_stale_cache_entry(scenario, monkeypatch, route):
    await scenario.read_routes(MEMBER_READ_ROUTES, scenario.player)
    await scenario.send_request(route, scenario.organizer)

    cached_bodies = await scenario.read_routes(MEMBER_READ_ROUTES, scenario.player)

    monkeypatch.setattr(RevisionCache, "get_or_load", load_without_cache)
    assert cached_bodies == await scenario.read_routes(MEMBER_READ_ROUTES, scenario.player)
