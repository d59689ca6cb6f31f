from datetime import timedelta

import pytest

from tests.helpers import count_table_rows
from tredici.auth.models import AttemptCounter, AuthSession, VerificationCode
from tredici.auth.service import purge_expired_rows

pytestmark = pytest.mark.parametrize(
    ("model", "lifetime"),
    [
        (VerificationCode, timedelta(minutes=15)),
        (AttemptCounter, timedelta(days=1)),
        (AuthSession, timedelta(days=90)),
    ],
)


@pytest.fixture(autouse=True)
async def create_expiring_rows(api, start_time):
    api.clock.freeze_time(start_time)
    user = await api.sign_up_user("Anna", "anna@example.com")
    await api.post("/auth/forgot-password", email=user.email)


async def test_purge_deletes_expired_rows(api, start_time, model, lifetime):
    api.clock.freeze_time(start_time + lifetime)

    await purge_expired_rows(api.runtime)

    assert await count_table_rows(api, model) == 0


async def test_purge_keeps_unexpired_rows(api, start_time, model, lifetime):
    api.clock.freeze_time(start_time + lifetime - timedelta(seconds=1))

    await purge_expired_rows(api.runtime)

    assert await count_table_rows(api, model) == 1
