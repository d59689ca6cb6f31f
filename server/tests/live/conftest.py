from contextlib import AsyncExitStack

import pytest

from tests.live.sockets import open_authenticated_socket
from tests.servers import run_server


@pytest.fixture
async def server(api):
    """A second application instance: changes made through `api` reach it only by NOTIFY."""
    async with run_server(api) as running_server:
        yield running_server


@pytest.fixture
async def connect_user(server):
    async with AsyncExitStack() as stack:

        async def connect_socket(user):
            return await stack.enter_async_context(open_authenticated_socket(server, user))

        yield connect_socket
