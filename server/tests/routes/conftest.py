import asyncpg
import pytest

from tests.routes.scenario import create_scenario
from tredici.database import Model

TABLE_NAMES = [table.name for table in Model.metadata.sorted_tables]
DELETE_ROWS = "".join(f"DELETE FROM {name};" for name in reversed(TABLE_NAMES))
SAVE_ROWS = "".join(f"CREATE TEMP TABLE saved_{name} AS TABLE {name};" for name in TABLE_NAMES)
INSERT_SAVED_ROWS = "".join(f"INSERT INTO {name} TABLE saved_{name};" for name in TABLE_NAMES)


@pytest.fixture(scope="package")
async def snapshot_connection(database_url):
    connection = await asyncpg.connect(database_url)
    yield connection
    await connection.close()


@pytest.fixture(scope="package")
async def saved_scenario(session_api, snapshot_connection):
    """The scenario is built once; each test gets a copy of its rows."""
    await snapshot_connection.execute(DELETE_ROWS)
    scenario = await create_scenario(session_api)
    await snapshot_connection.execute(SAVE_ROWS)
    return scenario


@pytest.fixture(scope="package")
def restore_scenario(session_api, snapshot_connection, saved_scenario):
    saved_time = session_api.clock.now()

    async def restore_rows():
        await snapshot_connection.execute(DELETE_ROWS + INSERT_SAVED_ROWS)
        session_api.clock.freeze_time(saved_time)
        return saved_scenario

    return restore_rows


@pytest.fixture
async def scenario(restore_scenario):
    return await restore_scenario()
