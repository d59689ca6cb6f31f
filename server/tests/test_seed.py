from collections import Counter
from unittest.mock import AsyncMock

import pytest

from tests.helpers import count_table_rows, list_values
from tredici.auth.models import User
from tredici_dev.seed.main import seed_empty_database

SAMPLE_EVENT_KINDS = {"coupon_withdrawn", "deadline_moved", "member_promoted", "result_corrected"}


@pytest.fixture
async def seeded_organizer(api):
    await seed_empty_database(api.runtime.settings)
    return await api.log_in("luca@example.com")


async def test_seed_has_sample_data_for_every_screen(seeded_organizer):
    """One test for all resources, because each run of the seed sends hundreds of requests."""
    [league, *_] = await seeded_organizer.get_json("/leagues")

    coupons, cups, members, history, seasons = [
        await seeded_organizer.get_json(path, leagueId=league["id"])
        for path in ("/coupons", "/cups", "/members", "/history", "/seasons")
    ]

    assert Counter(list_values(coupons, "status")) == {"scored": 17, "closed": 1, "open": 1}
    assert sum(list_values(coupons, "postponedCount")) == 1
    assert list_values(cups, "status") == ["groups", "finished"]
    assert max(list_values(members, "carriedOverStreak")) > 1
    assert set(list_values(history["events"], "kind")) >= SAMPLE_EVENT_KINDS
    assert [len(season["cupWinners"]) for season in seasons["past"]] == [1]


async def test_seed_leaves_a_database_with_users_unchanged(api, organizer):
    await seed_empty_database(api.runtime.settings)

    assert await count_table_rows(api, User) == 1


async def test_interrupted_seed_leaves_no_user(api, monkeypatch):
    monkeypatch.setattr(
        "tredici_dev.seed.main.play_past_season", AsyncMock(side_effect=InterruptedError)
    )

    with pytest.raises(InterruptedError):
        await seed_empty_database(api.runtime.settings)

    assert await count_table_rows(api, User) == 0
