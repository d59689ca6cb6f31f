import asyncio
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta

from tests.faults.support import block_commits, publish_coupon_due_in
from tests.helpers import get_error, query_value, wait_until
from tredici_dev.databases import execute_maintenance_statement

TERMINATE_CONNECTIONS = "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
IS_OWN_CONNECTION = "usename = current_user AND backend_type = 'client backend'"


@asynccontextmanager
async def stop_database(api):
    """Drop every connection to the test database and refuse new ones during the block."""
    url = api.runtime.settings.database_url
    await api.runtime.engine.dispose()
    await execute_maintenance_statement(url, "ALTER DATABASE %I ALLOW_CONNECTIONS false")
    try:
        await execute_maintenance_statement(
            url, f"{TERMINATE_CONNECTIONS} WHERE datname = %L AND {IS_OWN_CONNECTION}"
        )
        yield
    finally:
        await execute_maintenance_statement(url, "ALTER DATABASE %I ALLOW_CONNECTIONS true")


async def test_workers_answer_503_while_the_database_is_down(api, organizer, workers):
    async with stop_database(api):
        # The first requests meet dropped connections; the later ones fail to connect.
        responses = [await worker.connect_user(organizer).get("/leagues") for worker in workers * 3]

    errors = {get_error(response) for response in responses}
    assert errors == {(503, "database_unavailable")}


async def test_workers_accept_a_retried_column_after_an_outage(api, league, player, workers):
    coupon = await publish_coupon_due_in(league, seconds=3600)
    async with stop_database(api):
        pass

    for worker in workers:
        user = worker.connect_user(player)
        first_attempt = await user.submit_column(coupon, "1X2")
        retry = await user.submit_column(coupon, "1X2")

        assert (first_attempt.status_code, retry.status_code) in {(200, 200), (503, 200)}


async def test_connection_dropped_during_a_write_answers_503(api, league, organizer, start_worker):
    user = (await start_worker()).connect_user(organizer)
    async with block_commits(api) as wait_for_blocked_write:
        request = asyncio.create_task(user.post("/teams", leagueId=league.id, name="Inter"))
        await wait_for_blocked_write()

        await query_value(
            api,
            f"{TERMINATE_CONNECTIONS} WHERE datname = current_database()"
            " AND wait_event_type = 'Lock'",
        )

    assert (await request).status_code == 503


async def test_publishing_with_smtp_down_keeps_the_reminder(api, league, organizer, workers):
    deadline = datetime.now(UTC) + timedelta(days=1)
    draft = await league.create_draft(deadline=deadline.isoformat())

    response = await workers[0].connect_user(organizer).post(f"/coupons/{draft['id']}/publish")
    await wait_until(lambda: query_value(api, "SELECT bool_and(due_at > now()) FROM reminders"))

    assert response.status_code == 200
    assert await query_value(api, "SELECT count(*) FROM reminders WHERE kind = 'published'") == 1
