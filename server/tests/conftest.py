import os
from datetime import UTC, datetime

import asyncpg
import pytest

from tredici.database import Model, open_transaction
from tredici_dev import databases
from tredici_dev.app import create_dev_settings
from tredici_dev.drivers import open_api_driver
from tredici_dev.league_driver import create_league


@pytest.fixture(scope="session")
async def database_url():
    """A migrated database of this test run, beside the one that DATABASE_URL names."""
    base_url = databases.get_database_url()
    name = f"{databases.get_database_name(base_url)}_pytest_{os.getpid()}"
    url = databases.replace_database_name(base_url, name)
    try:
        await databases.prepare_database(url)
    except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        pytest.exit(databases.describe_connection_error(error), returncode=1)
    yield url
    await databases.drop_database(url)


@pytest.fixture(scope="session")
async def session_api(database_url):
    async with open_api_driver(create_dev_settings(database_url)) as driver:
        yield driver


@pytest.fixture
async def api(session_api):
    """The application on empty tables, with an empty outbox and the clock at the real time."""
    async with open_transaction(session_api.runtime.engine) as db:
        for table in reversed(Model.metadata.sorted_tables):
            await db.execute(table.delete())
    session_api.clock.set_time(datetime.now(UTC))
    session_api.mailer.outbox.clear()
    session_api.mailer.is_available = True
    return session_api


@pytest.fixture
async def organizer(api):
    return await api.create_user("Olga")


@pytest.fixture
async def league(api, organizer):
    return await create_league(api, organizer)


@pytest.fixture
async def player(league):
    return await league.add_player("Piero")


@pytest.fixture
async def other_league(api):
    return await create_league(api, await api.create_user("Ettore"), "Altra lega")
