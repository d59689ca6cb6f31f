"""Submissions and closing in a fixed interleaving: an open transaction blocks the other side."""

import asyncio
from datetime import datetime
from uuid import UUID

import pytest
from sqlalchemy import select

from tests.helpers import (
    close_and_get_signs,
    get_columns_by_name,
    get_error,
    join_signs,
    query_value,
    wait_until,
)
from tredici.coupons.closing import close_overdue_coupons, close_overdue_coupons_in_all_leagues
from tredici.database import open_transaction
from tredici.leagues.changes import lock_league
from tredici.leagues.models import Player

COUNT_BLOCKED_CONNECTIONS = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


async def run_until_blocked(api, coroutine):
    """Return the task of `coroutine` once it waits for a database lock or has finished."""
    initial_count = await query_value(api, COUNT_BLOCKED_CONNECTIONS)
    task = asyncio.create_task(coroutine)

    async def is_blocked_or_done():
        return task.done() or await query_value(api, COUNT_BLOCKED_CONNECTIONS) > initial_count

    await wait_until(is_blocked_or_done)
    return task


@pytest.fixture
async def coupon(league, player):
    """An open coupon to which closing would carry over the column 111 of `player`."""
    await league.play_matchday({player: "111"}, "111")
    return await league.publish_coupon()


async def test_second_closing_waits_for_the_first_and_copies_nothing(api, league, coupon):
    league.pass_deadline(coupon)

    async with open_transaction(api.runtime.engine) as db:
        await close_overdue_coupons(db, UUID(league.id), api.clock.now())
        closing = await run_until_blocked(api, close_overdue_coupons_in_all_leagues(api.runtime))
    await closing

    assert await close_and_get_signs(league, coupon) == {"Piero": "111"}


async def test_submission_during_closing_returns_409(api, league, player, coupon):
    async with open_transaction(api.runtime.engine) as db:
        await close_overdue_coupons(db, UUID(league.id), datetime.fromisoformat(coupon["deadline"]))
        submission = await run_until_blocked(api, player.submit_column(coupon, "222"))

    assert get_error(await submission) == (409, "deadline_passed")


async def test_submission_reads_the_clock_under_the_lock(api, league, player, coupon):
    async with open_transaction(api.runtime.engine) as db:
        await lock_league(db, UUID(league.id))
        submission = await run_until_blocked(api, player.submit_column(coupon, "222"))
        league.pass_deadline(coupon)

    assert get_error(await submission) == (409, "deadline_passed")


async def test_closing_waits_for_a_submission_that_passed_the_deadline_check(
    api, league, player, coupon
):
    async with open_transaction(api.runtime.engine) as db:
        # Blocks the submission at the foreign key check of its INSERT.
        await db.execute(select(Player.id).with_for_update())
        submission = await run_until_blocked(api, player.submit_column(coupon, "222"))
        league.pass_deadline(coupon)
        closing = await run_until_blocked(api, close_overdue_coupons_in_all_leagues(api.runtime))
    await asyncio.gather(submission, closing)

    column = (await get_columns_by_name(league, coupon))["Piero"]
    assert (join_signs(column), column["carriedOver"]) == ("222", False)
