from collections import Counter

import pytest

from tredici_dev.seed.main import seed_empty_database


@pytest.fixture
async def main_login(api):
    await seed_empty_database(api.runtime.settings)
    return await api.log_in("luca@example.com")


async def test_seed_leaves_17_scored_one_closed_and_one_open_coupon(main_login):
    [league, *_] = await main_login.get_json("/leagues")

    coupons = await main_login.get_json("/coupons", leagueId=league["id"])

    statuses = Counter(coupon["status"] for coupon in coupons)
    assert statuses == {"scored": 17, "closed": 1, "open": 1}


async def test_seed_leaves_a_database_with_users_unchanged(api, organizer):
    await seed_empty_database(api.runtime.settings)

    response = await api.post("/auth/login", email="luca@example.com", password="tredici13")

    assert response.status_code == 401
