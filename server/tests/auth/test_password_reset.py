import pytest

from tests.helpers import get_error, get_field_error
from tredici.auth.hashing import verify_password
from tredici_dev.drivers import PASSWORD

NEW_PASSWORD = "new-password"


@pytest.fixture
async def reset_body(api, organizer):
    await api.post("/auth/forgot-password", email=organizer.email)
    code = api.get_mailed_code(organizer.email)
    return {"email": organizer.email, "code": code, "password": NEW_PASSWORD}


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
async def test_reset_replaces_the_password(api, organizer, reset_body, password, expected_status):
    await api.post("/auth/reset-password", **reset_body)

    response = await api.post("/auth/login", email=organizer.email, password=password)

    assert response.status_code == expected_status


async def test_reset_revokes_every_session(api, organizer, reset_body):
    sessions = [organizer, await api.log_in(organizer.email)]

    await api.post("/auth/reset-password", **reset_body)

    assert [(await session.get("/me")).status_code for session in sessions] == [401, 401]


async def test_reset_clears_the_failed_login_limit(api, organizer, reset_body):
    for _ in range(10):
        await api.post("/auth/login", email=organizer.email, password="wrong-password")

    await api.post("/auth/reset-password", **reset_body)

    response = await api.post("/auth/login", email=organizer.email, password=NEW_PASSWORD)
    assert response.status_code == 200


async def test_reset_code_is_single_use(api, reset_body):
    await api.post("/auth/reset-password", **reset_body)

    response = await api.post("/auth/reset-password", **reset_body)

    assert get_error(response) == (422, "invalid_code")


async def test_reset_code_does_not_reset_another_account(api, player, reset_body):
    response = await api.post("/auth/reset-password", **{**reset_body, "email": player.email})

    assert get_error(response) == (422, "invalid_code")


async def test_reset_to_a_short_password_returns_422(api, reset_body):
    response = await api.post("/auth/reset-password", **{**reset_body, "password": "a" * 7})

    assert get_field_error(response) == (422, "password")


async def test_forgot_password_answers_alike_for_known_and_unknown_addresses(api, organizer):
    known = await api.post("/auth/forgot-password", email=organizer.email)
    unknown = await api.post("/auth/forgot-password", email="nessuno@example.com")

    assert (known.status_code, known.text) == (unknown.status_code, unknown.text)


async def test_second_reset_request_within_60_seconds_returns_429(api, organizer, reset_body):
    response = await api.post("/auth/forgot-password", email=organizer.email)

    assert get_error(response) == (429, "code_requested_too_soon")


async def test_reset_during_a_login_refuses_the_old_password(api, reset_body, monkeypatch):
    async def verify_password_after_reset(password, password_hash):
        await api.post("/auth/reset-password", **reset_body)
        return await verify_password(password, password_hash)

    monkeypatch.setattr("tredici.auth.service.verify_password", verify_password_after_reset)

    response = await api.post("/auth/login", email=reset_body["email"], password=PASSWORD)

    assert get_error(response) == (401, "invalid_credentials")
