"""Behaviour that every route shares."""

import logging
import re
from dataclasses import replace
from datetime import datetime
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient

from tests.helpers import get_error
from tests.live.sockets import open_authenticated_socket
from tests.servers import run_server
from tredici.app import create_app
from tredici.database import Model
from tredici_dev.drivers import PASSWORD

MONEY_PATTERN = re.compile("amount|balance|currency|odds|pay|price|prize|stake", re.IGNORECASE)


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


async def test_logs_hold_no_password_code_or_token(api, caplog):
    caplog.set_level(logging.INFO)

    async with run_server(api) as server:
        user = await replace(api, client=server.client).sign_up_user("Anna", "anna@example.com")
        async with open_authenticated_socket(server, user):
            await user.get("/me")

    assert "POST /auth/login" in caplog.text
    secrets = [PASSWORD, api.get_mailed_code(user.email), user.token]
    assert [secret for secret in secrets if secret in caplog.text] == []


def test_no_schema_or_table_has_a_money_field(api):
    schemas = create_app(api.runtime.settings, api.mailer, api.clock, None).openapi()["components"]
    names = [
        name for schema in schemas["schemas"].values() for name in schema.get("properties", {})
    ]
    names += [column.name for table in Model.metadata.sorted_tables for column in table.columns]

    assert list(filter(MONEY_PATTERN.search, names)) == []
