"""No input causes a 500. Each request is a valid one with a single part replaced."""

import json
from base64 import urlsafe_b64encode

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from tests.helpers import get_error
from tests.routes.catalog import READ_ROUTES, REQUESTS

ROUTES_WITH_INPUT = [route for route, template in REQUESTS.items() if template.list_fields()]
ROUTES_WITH_BODY = [route for route, template in REQUESTS.items() if template.body]

EXTREME_VALUES = [
    *(None, True, [], {}, [None], json.loads("[" * 100 + "]" * 100)),
    *(0, -1, 2**31, 2**63, 10**400, 1.5, float("nan"), float("inf")),
    *("", "a" * 10_000, "ab\0cdefgh", "ab\ud800cdefgh", "İß\u202e😀%_\\'", "a\0@example.com"),
    "\udfff@example.com",
    "00000000-0000-0000-0000-000000000000",
    *("2030-01-01T12:00:00", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"),
    *("1970-01-01T00:00:00+23:59", "2199-12-31T23:59:59-23:59"),
]
MALFORMED_BODIES = [
    *(b"", b"null", b"[]", b'"text"', b'{"name":', b"\xff\xfe\x00", b'{"\\ud800": 1}'),
    b"[" * 100_000 + b"]" * 100_000,
    b'{"matchday": ' + b"9" * 10_000 + b"}",
]
MALFORMED_TOKENS = {
    "no segments": b"token",
    "non-ASCII": b"\xe8.\xe8.\xe8",
    "list header": urlsafe_b64encode(b"[]") + b".e30.",
    "list algorithm": urlsafe_b64encode(b'{"alg": ["HS256"]}') + b".e30.",
    "no algorithm": urlsafe_b64encode(b'{"alg": "none"}') + b".e30.",
    "deep nesting": urlsafe_b64encode(b"[" * 20_000) + b".e30.",
}

JSON_VALUES = st.recursive(
    st.one_of(
        st.text(st.characters(exclude_categories=())),
        st.text(st.characters(categories=["L", "M", "N", "S", "Zs"]), min_size=2, max_size=40),
        st.integers(),
        st.floats(),
        st.uuids().map(str),
        st.emails(),
        st.builds("{}{}".format, st.datetimes(), st.sampled_from(["", "Z", "+23:59", "-23:59"])),
        st.sampled_from(EXTREME_VALUES),
    ),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=4,
)


async def send_replaced_field(restore_scenario, scenario, route, location, value):
    template = REQUESTS[route].replace_field(location, value)
    response = await scenario.send_request(route, scenario.organizer, template)
    # Schema validation fails before a route runs, so it leaves no change to undo.
    if route not in READ_ROUTES and "invalid_input" not in response.text:
        await restore_scenario()
    return response


@pytest.mark.parametrize("route", ROUTES_WITH_INPUT)
async def test_extreme_value_in_any_field_never_returns_500(restore_scenario, scenario, route):
    for location, _ in REQUESTS[route].list_fields():
        for value in EXTREME_VALUES:
            response = await send_replaced_field(restore_scenario, scenario, route, location, value)

            assert response.status_code < 500, (location, value)


@pytest.mark.parametrize("route", ROUTES_WITH_INPUT)
@seed(13)
@settings(
    max_examples=20, deadline=None, database=None, suppress_health_check=[HealthCheck.too_slow]
)
@given(data=st.data(), value=JSON_VALUES)
async def test_generated_value_never_returns_500(restore_scenario, route, data, value):
    location, _ = data.draw(st.sampled_from(REQUESTS[route].list_fields()))
    template = REQUESTS[route].replace_field(location, value)
    scenario = await restore_scenario()

    response = await scenario.send_request(route, scenario.organizer, template)

    assert response.status_code < 500


@pytest.mark.parametrize("route", ROUTES_WITH_BODY)
async def test_malformed_body_never_returns_500(scenario, route):
    for content in MALFORMED_BODIES:
        response = await scenario.send_request(route, scenario.organizer, content=content)

        assert response.status_code < 500, content[:20]


@pytest.mark.parametrize("token", MALFORMED_TOKENS.values(), ids=MALFORMED_TOKENS)
async def test_malformed_token_returns_401(api, token):
    response = await api.client.get("/me", headers={"Authorization": b"Bearer " + token})

    assert get_error(response) == (401, "unauthenticated")
