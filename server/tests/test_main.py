"""The production entry point."""

from dataclasses import replace

import pytest
from httpx import ASGITransport, AsyncClient
from uvicorn.config import STARTUP_FAILURE

from tredici.main import create_production_app, load_settings


def get_start_up_error(capsys):
    with pytest.raises(SystemExit):
        create_production_app()
    return capsys.readouterr().err


@pytest.fixture(autouse=True)
def set_production_environment(session_api, monkeypatch):
    settings = session_api.runtime.settings
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("SECRET_KEY", settings.secret_key.get_secret_value())
    monkeypatch.setenv("SMTP_HOST", "smtp.invalid")
    monkeypatch.setenv("SMTP_SENDER", "tredici@example.com")


@pytest.fixture
async def production_client():
    """ASGITransport skips the lifespan, so no job runs and no mail is sent."""
    app = create_production_app()
    async with AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client:
        yield client
    await app.state.runtime.engine.dispose()


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "SMTP_HOST", "SMTP_SENDER"])
def test_missing_setting_stops_start_up_with_its_name(monkeypatch, capsys, name):
    monkeypatch.delenv(name)

    assert name in get_start_up_error(capsys)


def test_empty_setting_counts_as_missing(monkeypatch, capsys):
    monkeypatch.setenv("SMTP_HOST", "")

    assert "SMTP_HOST" in get_start_up_error(capsys)


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY"])
def test_invalid_setting_is_named_without_its_value(monkeypatch, capsys, name):
    monkeypatch.setenv(name, "short-secret")

    message = get_start_up_error(capsys)

    assert name in message
    assert "short-secret" not in message


def test_missing_setting_exits_with_the_code_that_stops_uvicorn(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(SystemExit) as error:
        create_production_app()

    assert error.value.code == STARTUP_FAILURE


def test_mail_is_encrypted_by_default():
    assert load_settings().smtp_security == "starttls"


@pytest.mark.parametrize(("method", "path"), [("GET", "/dev/mail"), ("POST", "/dev/clock")])
async def test_production_application_has_no_dev_route(production_client, method, path):
    assert (await production_client.request(method, path)).status_code == 404


async def test_production_editor_offers_no_import(production_client, league, organizer):
    user = replace(organizer, client=production_client)

    assert (await league.get_json("/dashboards/editor", user))["hasFixtureSource"] is False
