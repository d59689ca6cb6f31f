"""Behaviour that every route shares."""

from datetime import datetime
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient

from tests.helpers import get_error
from tredici.app import create_app


async def test_health_returns_200(api):
    assert (await api.client.get("/health")).status_code == 200


@pytest.mark.parametrize("path", ["/health", "/me", "/unknown"])
async def test_response_has_the_server_time(api, start_time, path):
    api.clock.freeze_time(start_time)

    response = await api.client.get(path)

    assert datetime.fromisoformat(response.headers["X-Server-Time"]) == start_time


@pytest.mark.parametrize("path", ["/unknown", "/coupons/{id}", "/standings?leagueId={id}"])
async def test_unknown_path_or_id_returns_404(organizer, path):
    response = await organizer.send_request("GET", path.format(id=uuid4()))

    assert get_error(response) == (404, "not_found")


async def test_validation_error_does_not_echo_the_password(api):
    response = await api.post("/auth/signup", email="anna@example.com", password="segreto")

    assert get_error(response) == (422, "invalid_input")
    assert "segreto" not in response.text


async def test_unexpected_exception_returns_500_without_its_message(api):
    app = create_app(api.runtime.settings, api.mailer, api.clock, None)

    @app.get("/failure")
    async def raise_error():
        raise RuntimeError("internal detail")

    transport = ASGITransport(app, raise_app_exceptions=False)
    async with AsyncClient(transport=transport, base_url="http://localhost") as client:
        response = await client.get("/failure")

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text
