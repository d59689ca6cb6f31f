"""Behaviour that depends on Uvicorn, tested on a production worker process."""

from httpx import AsyncClient

from tests.helpers import TIMEOUT_SECONDS
from tredici_dev.drivers import PASSWORD
from tredici_dev.workers import run_worker


async def test_ip_limit_applies_to_the_address_that_the_proxy_forwards(api):
    settings = api.runtime.settings.model_copy(update={"ip_attempt_limit": 1})
    credentials = {"email": "anna@example.com", "password": PASSWORD}

    with run_worker(settings) as worker:
        async with AsyncClient(base_url=worker.url, timeout=TIMEOUT_SECONDS) as client:
            responses = [
                await client.post("/auth/login", json=credentials, headers={"X-Forwarded-For": ip})
                for ip in ("192.0.2.1", "192.0.2.1", "192.0.2.2")
            ]

    assert [response.status_code for response in responses] == [401, 429, 401]


async def test_log_holds_no_code_password_or_token(api, capfd):
    credentials = {"email": "anna@example.com", "password": PASSWORD}
    await api.post("/auth/signup", **credentials, displayName="Anna")
    code = api.get_mailed_code(credentials["email"])

    with run_worker(api.runtime.settings, log_level="info") as worker:
        async with AsyncClient(base_url=worker.url, timeout=TIMEOUT_SECONDS) as client:
            await client.post("/auth/confirm", json={**credentials, "code": code})
            token = (await client.post("/auth/login", json=credentials)).json()["token"]
            await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    log = "".join(capfd.readouterr())
    assert "POST /auth/login" in log
    assert [secret for secret in (code, PASSWORD, token) if secret in log] == []
