from contextlib import AsyncExitStack
from datetime import timedelta

import pytest
from httpx import AsyncClient

from tests.faults.support import WorkerDriver
from tests.helpers import TIMEOUT_SECONDS
from tredici_dev.workers import run_worker


@pytest.fixture
def api(api):
    """Arranges data a week ago, so a default deadline has already passed for the workers."""
    api.clock.advance_time(-timedelta(weeks=1))
    return api


@pytest.fixture
async def start_worker(api):
    """Starts production worker processes on the database that `api` arranges."""
    async with AsyncExitStack() as stack:

        async def start_process():
            worker = stack.enter_context(run_worker(api.runtime.settings))
            client = await stack.enter_async_context(
                AsyncClient(base_url=worker.url, timeout=TIMEOUT_SECONDS)
            )
            return WorkerDriver(worker.process, client)

        yield start_process


@pytest.fixture
async def workers(start_worker):
    return [await start_worker(), await start_worker()]
