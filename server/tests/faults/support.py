from contextlib import asynccontextmanager
from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from subprocess import Popen

from httpx import AsyncClient
from sqlalchemy import text

from tests.helpers import query_value, wait_until
from tredici.database import open_transaction


@dataclass(frozen=True)
class WorkerDriver:
    process: Popen
    client: AsyncClient

    def connect_user(self, user):
        """Return a driver that sends the requests of `user` to this worker."""
        return replace(user, client=self.client)


async def publish_coupon_due_in(league, seconds, match_count=3):
    """Publish a coupon whose deadline is `seconds` from the real time, which workers use."""
    deadline = datetime.now(UTC) + timedelta(seconds=seconds)
    return await league.publish_coupon(match_count, deadline=deadline.isoformat())


@asynccontextmanager
async def block_commits(api):
    """Block every league write at its last statement. Yields a function that waits for one."""

    async def wait_for_blocked_write():
        await wait_until(
            lambda: query_value(
                api,
                "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database()"
                " AND wait_event_type = 'Lock' AND query LIKE 'UPDATE leagues%'",
            )
        )

    async with open_transaction(api.runtime.engine) as db:
        await db.execute(text("SELECT FROM leagues FOR NO KEY UPDATE"))
        yield wait_for_blocked_write
