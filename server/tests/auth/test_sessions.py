from datetime import timedelta

import pytest
from jose import jwt

from tests.helpers import get_error
from tredici_dev.drivers import PASSWORD


@pytest.fixture
async def user(api, league, organizer):
    """A session of `organizer` that starts at the frozen current time."""
    api.clock.freeze_time(api.clock.now())
    return await api.log_in(organizer.email)


@pytest.fixture(params=["/me", "/standings"])
def get_status_after(request, api, league, user):
    """Account routes and league routes check the session in different statements."""

    async def get_status(**duration):
        api.clock.freeze_time(api.clock.now() + timedelta(**duration))
        return (await user.get(request.param, leagueId=league.id)).status_code

    return get_status


async def test_login_with_a_wrong_password_returns_401(api, organizer):
    response = await api.post("/auth/login", email=organizer.email, password="wrong-password")

    assert get_error(response) == (401, "invalid_credentials")


async def test_login_answers_alike_for_a_wrong_password_and_an_unknown_address(api, organizer):
    known = await api.post("/auth/login", email=organizer.email, password="wrong-password")
    unknown = await api.post("/auth/login", email="nessuno@example.com", password=PASSWORD)

    assert (known.status_code, known.text) == (unknown.status_code, unknown.text)


async def test_token_signed_with_another_key_returns_401(api, organizer):
    token = jwt.encode(jwt.get_unverified_claims(organizer.token), "k" * 32)

    response = await api.client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "unauthenticated")


async def test_logout_revokes_the_session(user, get_status_after):
    response = await user.post("/auth/logout")

    assert response.status_code == 204
    assert await get_status_after(seconds=0) == 401


async def test_logout_keeps_other_sessions(organizer, user):
    await user.post("/auth/logout")

    assert (await organizer.get("/me")).status_code == 200


async def test_unused_session_is_valid_until_90_days(get_status_after):
    assert await get_status_after(days=90, seconds=-1) == 200


async def test_unused_session_expires_at_90_days(get_status_after):
    assert await get_status_after(days=90) == 401


async def test_use_extends_the_session(get_status_after):
    await get_status_after(days=89)

    assert await get_status_after(days=89) == 200


async def test_use_within_a_day_does_not_extend_the_session(get_status_after):
    await get_status_after(hours=23)

    assert await get_status_after(days=89, hours=1) == 401
