import asyncio
from collections import Counter
from datetime import timedelta
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient

from tests.helpers import get_error
from tredici.app import create_app
from tredici.settings import Settings
from tredici_dev.drivers import PASSWORD, open_api_driver


async def log_in(api, email, password=PASSWORD):
    return await api.post("/auth/login", email=email, password=password)


async def fail_logins(api, email, attempt_count):
    for _ in range(attempt_count):
        await log_in(api, email, "wrong-password")


@pytest.fixture
async def post_from_address(api):
    """Posts as a given IP address to an application that allows 2 attempts for each."""
    settings = api.runtime.settings.model_copy(update={"ip_attempt_limit": 2})
    app = create_app(settings, api.mailer, api.clock, None)

    async def post_request(ip_address, path):
        body = {"email": f"{uuid4().hex}@example.com", "password": PASSWORD, "displayName": "Anna"}
        transport = ASGITransport(app, client=(ip_address, 1))
        async with AsyncClient(transport=transport, base_url="http://localhost") as client:
            return await client.post(path, json=body)

    yield post_request
    await app.state.runtime.engine.dispose()


@pytest.mark.parametrize(
    ("failure_count", "expected_error"), [(9, (200, None)), (10, (429, "too_many_attempts"))]
)
async def test_account_allows_10_failed_logins(api, organizer, failure_count, expected_error):
    await fail_logins(api, organizer.email, failure_count)

    assert get_error(await log_in(api, organizer.email)) == expected_error


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 429), (15, 200)])
async def test_failed_logins_count_for_15_minutes(api, organizer, elapsed_minutes, expected_status):
    await fail_logins(api, organizer.email, 10)

    api.clock.advance_time(timedelta(minutes=elapsed_minutes))

    assert (await log_in(api, organizer.email)).status_code == expected_status


async def test_failed_logins_do_not_limit_another_account(api, organizer):
    await fail_logins(api, "nessuno@example.com", 10)

    assert (await log_in(api, organizer.email)).status_code == 200


async def test_unknown_address_is_limited_like_an_account(api):
    await fail_logins(api, "nessuno@example.com", 10)

    assert (await log_in(api, "nessuno@example.com")).status_code == 429


async def test_successful_logins_are_not_limited(api, organizer):
    statuses = {(await log_in(api, organizer.email)).status_code for _ in range(11)}

    assert statuses == {200}


async def test_concurrent_failed_logins_do_not_exceed_the_limit(api, organizer):
    attempts = [log_in(api, organizer.email, "wrong-password") for _ in range(15)]

    responses = await asyncio.gather(*attempts)

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 5}


async def test_failed_logins_count_across_application_instances(api, organizer):
    await fail_logins(api, organizer.email, 10)

    async with open_api_driver(api.runtime.settings) as second_api:
        assert (await log_in(second_api, organizer.email)).status_code == 429


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 200), (10, 429)])
async def test_account_allows_10_failed_invite_codes(api, league, failure_count, expected_status):
    user = await api.create_user("Anna")
    for _ in range(failure_count):
        await user.post("/leagues/join", code="000000")

    response = await user.post("/leagues/join", code=league.invite_code)

    assert response.status_code == expected_status


@pytest.mark.parametrize("path", ["/auth/login", "/auth/signup", "/auth/forgot-password"])
async def test_ip_address_is_limited_across_accounts(post_from_address, path):
    responses = [await post_from_address("192.0.2.1", path) for _ in range(3)]

    assert [response.status_code == 429 for response in responses] == [False, False, True]


async def test_ip_limit_does_not_affect_another_address(post_from_address):
    for _ in range(3):
        await post_from_address("192.0.2.1", "/auth/signup")

    assert (await post_from_address("192.0.2.2", "/auth/signup")).status_code == 202


def test_default_ip_limit_leaves_100_people_room_for_two_resends():
    assert Settings.model_fields["ip_attempt_limit"].default >= 100 * 3
