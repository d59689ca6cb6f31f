from datetime import timedelta

import pytest
from httpx import ASGITransport, AsyncClient

from tests.helpers import count_table_rows, get_error, list_values
from tredici.coupons.models import Coupon, CouponStatus
from tredici_dev.app import create_dev_app


async def test_dev_mail_lists_the_messages_of_one_recipient(api, organizer):
    await api.post("/auth/forgot-password", email=organizer.email)
    await api.post("/auth/forgot-password", email="nessuno@example.com")

    response = await api.client.get("/dev/mail", params={"to": organizer.email})

    assert list_values(response.json(), "subject") == ["Reimposta la password di Tredici"]


async def test_dev_clock_advances_and_runs_due_jobs(api, open_coupon):
    await api.post("/dev/clock", advanceSeconds=timedelta(days=1).total_seconds())

    assert await count_table_rows(api, Coupon, Coupon.status == CouponStatus.CLOSED) == 1


async def test_dev_clock_does_not_go_back(api):
    assert (await api.post("/dev/clock", advanceSeconds=-1)).status_code == 422


@pytest.mark.parametrize(("method", "path"), [("GET", "/dev/mail?to=a"), ("POST", "/dev/clock")])
@pytest.mark.parametrize(
    ("client_address", "expected_error"), [("::1", (200, None)), ("192.0.2.1", (404, "not_found"))]
)
async def test_dev_route_answers_only_loopback(api, method, path, client_address, expected_error):
    app = create_dev_app(api.runtime.settings, api.mailer, api.clock)
    app.state.runtime = api.runtime
    transport = ASGITransport(app, client=(client_address, 1))

    async with AsyncClient(transport=transport, base_url="http://localhost") as client:
        response = await client.request(method, path, json={"advanceSeconds": 0})

    assert get_error(response) == expected_error
